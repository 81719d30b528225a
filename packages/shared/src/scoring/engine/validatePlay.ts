import type { Advance, PitchEntry, ResultEntry } from '../../schemas/playEvent';
import { canRunOnThirdStrike, getForcedResult, isBall } from '../countRules';
import { findRunner } from '../gameQueries';
import type { GameState } from '../gameState';
import { BATTER_BASE, getHitBaseCount, HOME_BASE, isBaseAward, isBattedBall, OUTS_PER_HALF } from '../playTypes';
import type { RefusalCode } from '../refusals';
import { countOuts, findBatterAdvance, type MovementEntry } from './runnerOutcomes';

function hasInvalidPosition(state: GameState, positionNumbers: readonly (number | null)[] = []): boolean {
    return positionNumbers.some((positionNumber) => (positionNumber ?? 0) > state.rules.fielderCount);
}

export function validatePitch(state: GameState, { pitch, errors = [] }: PitchEntry): RefusalCode | null {
    if (pitch === 'inPlay' || getForcedResult(state, pitch)) return 'resultRequired';
    if (errors.length > 0 && pitch !== 'foul' && pitch !== 'foulBunt') return 'pitchMismatch';
    return hasInvalidPosition(state, errors) ? 'invalidPosition' : null;
}

/** A result without a pitch fits any count: the umpire's call stands even if the scorer missed a pitch. */
function doesPitchFitResult(state: GameState, { result, pitch }: ResultEntry): boolean {
    if (pitch === null) return true;
    if (result === 'intentionalWalk') return isBall(pitch);
    if (isBattedBall(result) || result === 'catcherInterference') return pitch === 'inPlay';
    return getForcedResult(state, pitch) === result;
}

function doesBatterFitResult({ result }: ResultEntry, batter: Advance): boolean {
    if (['groundout', 'flyout', 'lineout', 'popout'].includes(result)) return batter.out && batter.to === 1;
    if (result === 'homeRun' && batter.out) return false;
    return batter.to >= getHitBaseCount(result);
}

function hasRunnerGainedBase({ from, to, out }: Advance): boolean {
    const lastSafeBase = out ? to - 1 : to;
    return from !== BATTER_BASE && lastSafeBase > from;
}

function validateResult(state: GameState, entry: ResultEntry): RefusalCode | null {
    const { result, advances } = entry;
    const batter = findBatterAdvance(advances);
    const runCount = advances.filter(({ to, out }) => to === HOME_BASE && !out).length;
    if (state.rules.isCoachPitch && isBaseAward(result) && result !== 'catcherInterference') return 'notAllowedInCoachPitch';
    if (!doesPitchFitResult(state, entry)) return 'pitchMismatch';
    if (!batter || !doesBatterFitResult(entry, batter)) return 'batterAdvanceMismatch';
    if (result === 'strikeout' && !batter.out && !canRunOnThirdStrike(state)) return 'droppedThirdStrikeNotAllowed';
    if (result === 'fieldersChoice' && state.runners.length === 0 && !entry.errors?.length) return 'runnerRequired';
    if (result === 'sacrificeFly' && (state.outs === 2 || runCount === 0)) return 'sacrificeNotPossible';
    if (result === 'sacrificeBunt' && (state.outs === 2 || !advances.some(hasRunnerGainedBase))) return 'sacrificeNotPossible';
    return (entry.rbi ?? 0) > runCount ? 'tooManyRbi' : null;
}

function validateAdvance(state: GameState, entry: MovementEntry, { from, to, out, reason }: Advance): RefusalCode | null {
    if (from === BATTER_BASE ? entry.kind === 'runner' : !findRunner(state, from)) return 'noRunnerOnBase';
    if (to < from || (entry.kind === 'runner' && !reason)) return 'invalidAdvance';
    if (reason === 'stolenBase' && (from === BATTER_BASE || (to === from && !out))) return 'invalidAdvance';
    return (reason === 'stolenBase' || reason === 'caughtStealing') && !state.rules.allowsStealing ? 'stealingNotAllowed' : null;
}

function validateDestinations(state: GameState, { advances }: MovementEntry): RefusalCode | null {
    const stayingRunners = state.runners
        .filter(({ base }) => !advances.some(({ from }) => from === base))
        .map(({ base }) => ({ from: base, to: base }));
    const safeRunners = [...stayingRunners, ...advances.filter(({ out }) => !out)].sort((a, b) => b.from - a.from);
    let leadingBase = HOME_BASE;
    for (const { to } of safeRunners) {
        if (to > leadingBase) return 'runnerPassed';
        if (to === leadingBase && to !== HOME_BASE) return 'baseOccupied';
        leadingBase = to;
    }
    return null;
}

export function validateMovement(state: GameState, entry: MovementEntry): RefusalCode | null {
    const { advances } = entry;
    if (new Set(advances.map(({ from }) => from)).size < advances.length) return 'duplicateRunner';
    for (const advance of advances) {
        const code = validateAdvance(state, entry, advance);
        if (code) return code;
    }
    const resultCode = entry.kind === 'result' ? validateResult(state, entry) : null;
    if (resultCode) return resultCode;
    if (hasInvalidPosition(state, entry.fielders) || hasInvalidPosition(state, entry.errors)) return 'invalidPosition';

    const outs = state.outs + countOuts(advances);
    if (outs > OUTS_PER_HALF) return 'tooManyOuts';
    // After the third out, forced runners need not be listed.
    return outs === OUTS_PER_HALF ? null : validateDestinations(state, entry);
}
