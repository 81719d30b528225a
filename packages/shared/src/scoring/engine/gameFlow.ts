import type { StartEntry, TeamSnapshot } from '../../schemas/playEvent';
import { getBattingTeam, getFieldingTeam, getHalfInningRuns, getPitcherId } from '../gameQueries';
import { EMPTY_TEAM, NEW_HALF_INNING, NEW_PLATE_APPEARANCE, type PlayRecord, type TeamState } from '../gameState';
import { createPlaceholder } from '../participants';
import type { EndReason, Side } from '../playTypes';
import { appendPlaceholderBatter, createSlot, findPreviousBatterId } from './battingOrder';
import { applyPlannedDefense } from './defense';
import { admitPlayer, setInningRuns, type Draft } from './draft';
import { creditDefensiveInning } from './fieldingCredits';

function createTeam({ name, players, battingOrder, isOrderOpen, defensePlan }: TeamSnapshot, isOurs: boolean): TeamState {
    const team: TeamState = {
        ...EMPTY_TEAM,
        name,
        isOurs,
        defensePlan,
        isOrderOpen: isOrderOpen || battingOrder.length === 0,
        battingOrder: battingOrder.map(createSlot),
    };
    for (const player of players) admitPlayer(team, player);
    if (battingOrder.length === 0) appendPlaceholderBatter(team);
    const pitcher = players.find(({ id }) => id === defensePlan[0]?.P) ?? createPlaceholder(team, 'Pitcher');
    admitPlayer(team, pitcher);
    team.defense = { ...defensePlan[0], P: pitcher.id };
    return team;
}

export function applyStart(draft: Draft, { rules, ourSide, teams }: StartEntry): void {
    draft.status = 'live';
    draft.rules = rules;
    draft.ourSide = ourSide;
    draft.teams = { away: createTeam(teams.away, ourSide === 'away'), home: createTeam(teams.home, ourSide === 'home') };
}

export function resetPlateAppearance(draft: Draft): void {
    draft.balls = 0;
    draft.strikes = 0;
    draft.plateAppearance = { ...NEW_PLATE_APPEARANCE };
}

/** Precedes every pitch and play. A half-inning enters the line score and the playing time only from here. */
export function beginPlay(draft: Draft): void {
    const { halfInning } = draft;
    if (!halfInning.hasStarted) setInningRuns(getBattingTeam(draft), draft.inning, getHalfInningRuns(draft));
    halfInning.hasStarted = true;
    draft.firstPitchAt ??= draft.lastPlay.ts;
    creditDefensiveInning(draft);

    const pitcherId = getPitcherId(draft);
    if (pitcherId !== null && !halfInning.preventedOuts.some((item) => item.pitcherId === pitcherId)) {
        halfInning.preventedOuts = [...halfInning.preventedOuts, { pitcherId, count: 0 }];
    }
}

function startNextHalf(draft: Draft): void {
    if (draft.half === 'bottom') draft.inning += 1;
    draft.half = draft.half === 'top' ? 'bottom' : 'top';
    draft.outs = 0;
    draft.halfInning = { ...NEW_HALF_INNING };
    applyPlannedDefense(getFieldingTeam(draft), draft.inning);

    const base = draft.inning > draft.rules.innings ? draft.rules.extraInningRunnerBase : null;
    const playerId = findPreviousBatterId(getBattingTeam(draft));
    if (base !== null && playerId)
        draft.runners = [{ base, playerId, pitcherId: getPitcherId(draft), errorFreeBase: null, isErrorFreeOut: false }];
}

export function endGame(draft: Draft, reason: EndReason, forfeitingSide: Side | null = null): void {
    draft.status = 'final';
    draft.ending = { reason, ts: draft.lastPlay.ts, forfeitingSide };
    draft.lastPlay.gameEndReason = reason;
}

function isGameDecided({ inning, half, rules, teams }: Draft): boolean {
    if (inning < rules.innings) return false;
    if (half === 'top') return teams.home.runs > teams.away.runs;
    return teams.home.runs !== teams.away.runs || !rules.allowsExtraInnings;
}

export function endHalf(draft: Draft, reason: NonNullable<PlayRecord['halfEndReason']>): void {
    const team = getBattingTeam(draft);
    setInningRuns(team, draft.inning, getHalfInningRuns(draft));
    team.leftOnBase += draft.runners.length;
    getFieldingTeam(draft).proposedPitcherId = null;
    draft.runners = [];
    draft.lastPlay.halfEndReason = reason;
    resetPlateAppearance(draft);
    if (isGameDecided(draft)) {
        draft.halfInning.isComplete = true;
        endGame(draft, 'innings');
    } else {
        startNextHalf(draft);
    }
}

export function applyReopen(draft: Draft): void {
    draft.status = 'live';
    draft.ending = null;
    // Discards the totals of a `finalScore` entry.
    for (const team of Object.values(draft.teams)) team.runs = team.runsByInning.reduce((total, runs) => total + runs, 0);
    if (draft.halfInning.isComplete) startNextHalf(draft);
}
