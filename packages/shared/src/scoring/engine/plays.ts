import type { PitchEntry, ResultEntry } from '../../schemas/playEvent';
import { isBall, isThrown } from '../countRules';
import { getBatterId, getBattingTeam, getFieldingTeam, getHalfInningRuns, getPitcherId, getRunCap } from '../gameQueries';
import { getHitBaseCount, HOME_BASE, isBaseAward, isHit, isWalk, OUTS_PER_HALF, type PitchType } from '../playTypes';
import { advanceBatter } from './battingOrder';
import { creditBatting, creditPitching, setInningRuns, updatePlayer, type Draft } from './draft';
import { addPreventedOuts, chargeEarnedRuns } from './earnedRuns';
import { creditErrors, creditPutouts, recordOuts } from './fieldingCredits';
import { beginPlay, endGame, endHalf, resetPlateAppearance } from './gameFlow';
import {
    countOuts,
    findBatterAdvance,
    getWalkOffRunCount,
    resolveOutcomes,
    transferRunnerCharges,
    type MovementEntry,
    type RunnerOutcome,
} from './runnerOutcomes';
import { countRunsBattedIn } from './runsBattedIn';

function countPitch(draft: Draft, pitch: PitchType | null): void {
    if (pitch === null || !isThrown(pitch)) return;
    const team = getFieldingTeam(draft);
    const pitcherId = getPitcherId(draft);
    creditPitching(team, pitcherId, { pitchCount: 1, strikeCount: Number(pitch !== 'ball' && pitch !== 'hitByPitch') });
    if (pitcherId !== null && pitcherId !== draft.plateAppearance.lastPitcherId) {
        updatePlayer(team, pitcherId, ({ pitching }) => ({ lastBatterFirstPitchNumber: pitching.pitchCount }));
    }
    draft.plateAppearance.pitchCount += 1;
    draft.plateAppearance.lastPitcherId = pitcherId;
}

export function applyPitch(draft: Draft, { pitch, errors = [] }: PitchEntry): void {
    beginPlay(draft);
    countPitch(draft, pitch);
    if (!isBall(pitch)) draft.strikes = Math.min(2, draft.strikes + 1);
    else if (!draft.rules.isCoachPitch) draft.balls += 1;

    creditErrors(draft, errors);
    if (errors.length > 0 && !draft.plateAppearance.isProlongedByError) {
        draft.plateAppearance.isProlongedByError = true;
        addPreventedOuts(draft, 1);
    }
}

function creditPlateAppearance(draft: Draft, entry: ResultEntry, outcomes: readonly RunnerOutcome[]): void {
    const { result, hitLocation } = entry;
    const team = getBattingTeam(draft);
    const { strikeoutBatterId } = draft.plateAppearance;
    const batterId = result === 'strikeout' && strikeoutBatterId ? strikeoutBatterId : getBatterId(draft);
    const baseCount = getHitBaseCount(result);
    const sharedCounts = {
        h: Number(isHit(result)),
        bb: Number(isWalk(result)),
        so: Number(result === 'strikeout'),
        hbp: Number(result === 'hitByPitch'),
    };
    draft.lastPlay.batterId = batterId;
    draft.lastPlay.rbi = countRunsBattedIn(draft, entry, outcomes);
    creditBatting(team, batterId, {
        pa: 1,
        ab: Number(!isBaseAward(result) && result !== 'sacrificeBunt' && result !== 'sacrificeFly'),
        doubles: Number(baseCount === 2),
        triples: Number(baseCount === 3),
        hr: Number(baseCount === 4),
        sf: Number(result === 'sacrificeFly'),
        sh: Number(result === 'sacrificeBunt'),
        rbi: draft.lastPlay.rbi,
        ...sharedCounts,
    });
    creditPitching(getFieldingTeam(draft), findBatterAdvance(outcomes)?.runner.pitcherId ?? null, {
        battersFaced: 1,
        ...sharedCounts,
    });
    if (hitLocation)
        updatePlayer(team, batterId, ({ battedBalls }) => ({ battedBalls: [...battedBalls, { ...hitLocation, result }] }));
}

function moveRunners(draft: Draft, outcomes: readonly RunnerOutcome[]): void {
    const team = getBattingTeam(draft);
    for (const { runner, reason, isRun } of outcomes) {
        if (reason === 'stolenBase') creditBatting(team, runner.playerId, { sb: 1 });
        if (reason === 'caughtStealing') creditBatting(team, runner.playerId, { cs: 1 });
        if (!isRun) continue;
        creditBatting(team, runner.playerId, { r: 1 });
        creditPitching(getFieldingTeam(draft), runner.pitcherId, { r: 1 });
        setInningRuns(team, draft.inning, getHalfInningRuns(draft) + 1);
    }
    // A runner whose run was cancelled is left on base.
    const remainingOutcomes = outcomes.filter(({ out, isRun }) => !out && !isRun);
    draft.runners = remainingOutcomes.filter(({ to }) => to < HOME_BASE).map(({ runner, to }) => ({ ...runner, base: to }));
    team.leftOnBase += remainingOutcomes.length - draft.runners.length;
    draft.lastPlay.movements = outcomes
        .filter(({ from, to, out, isPutoutPrevented }) => out || to !== from || isPutoutPrevented)
        .map(({ runner, ...movement }) => ({ playerId: runner.playerId, ...movement }));
}

function endPlateAppearance(draft: Draft): void {
    advanceBatter(getBattingTeam(draft));
    resetPlateAppearance(draft);
}

function endHalfIfDue(draft: Draft): void {
    if (draft.outs >= OUTS_PER_HALF) endHalf(draft, 'outs');
    else if (getHalfInningRuns(draft) >= (getRunCap(draft) ?? Infinity)) endHalf(draft, 'runCap');
}

export function applyMovement(draft: Draft, entry: MovementEntry): void {
    beginPlay(draft);
    const canWalkOff = getWalkOffRunCount(draft) !== null;
    const outcomes = resolveOutcomes(draft, entry);
    const outCount = countOuts(outcomes);
    if (entry.kind === 'result') {
        countPitch(draft, entry.pitch);
        creditPlateAppearance(draft, entry, outcomes);
    }
    transferRunnerCharges(entry, outcomes);
    chargeEarnedRuns(draft, entry, outcomes);
    moveRunners(draft, outcomes);
    creditErrors(draft, entry.errors);
    creditPutouts(draft, entry, outCount);
    recordOuts(draft, outCount);
    if (entry.kind === 'result') endPlateAppearance(draft);

    if (canWalkOff && draft.teams.home.runs > draft.teams.away.runs && draft.outs < OUTS_PER_HALF) endGame(draft, 'walkOff');
    else endHalfIfDue(draft);
}

/** The out counts for the pitcher's innings, but is no plate appearance. */
export function applyAutomaticOut(draft: Draft): void {
    beginPlay(draft);
    endPlateAppearance(draft);
    recordOuts(draft, 1);
    endHalfIfDue(draft);
}
