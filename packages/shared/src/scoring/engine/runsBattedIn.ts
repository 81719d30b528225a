import type { ResultEntry } from '../../schemas/playEvent';
import { isForced } from '../gameQueries';
import type { GameState } from '../gameState';
import { BATTER_BASE, getHitBaseCount, HOME_BASE, isBaseAward, isHit } from '../playTypes';
import { countOuts, findBatterAdvance, isForceOut, type RunnerOutcome } from './runnerOutcomes';

const LAST_INFIELD_POSITION_NUMBER = 6;

function isBattedIn(state: GameState, entry: ResultEntry, run: RunnerOutcome): boolean {
    if (run.isErrorAdvance || run.reason) return false;
    if (isBaseAward(entry.result)) return run.from === 3 && isForced(state, run.from);
    if (isHit(entry.result)) {
        // With an error on the play, a hit is worth one extra base to a runner only if it left the infield.
        const isInfieldHit = (entry.fielders?.[0] ?? entry.errors?.[0] ?? Infinity) <= LAST_INFIELD_POSITION_NUMBER;
        const extraBaseCount = HOME_BASE - run.from - getHitBaseCount(entry.result);
        return !entry.errors?.length || extraBaseCount <= (run.from === BATTER_BASE || isInfieldHit ? 0 : 1);
    }
    // Rule 9.04(a)(3): on an error, only a runner from third with fewer than two outs would have scored anyway.
    const isOutPrevented = entry.result === 'error' || entry.advances.some((advance) => advance.isPutoutPrevented);
    if (isOutPrevented && state.outs === 2) return false;
    return run.from === 3 || !(isOutPrevented || entry.errors?.length);
}

/** Rule 9.04(b)(1): a force or reverse-force double play. */
function isGroundedIntoDoublePlay(state: GameState, entry: ResultEntry): boolean {
    if (entry.result !== 'groundout' && entry.result !== 'fieldersChoice') return false;
    const hasForcedRunnerOut = entry.advances.some(
        (advance) => advance.from !== BATTER_BASE && isForceOut(state, entry, { ...advance, isTagOut: false })
    );
    const isBatterOutPrevented = findBatterAdvance(entry.advances)?.isPutoutPrevented === true;
    return hasForcedRunnerOut && countOuts(entry.advances) + Number(isBatterOutPrevented) >= 2;
}

/** `state` is the state before the play. */
export function countRunsBattedIn(state: GameState, entry: ResultEntry, outcomes: readonly RunnerOutcome[]): number {
    const runs = outcomes.filter((outcome) => outcome.isRun);
    if (entry.rbi !== undefined) return Math.min(entry.rbi, runs.length);
    if (entry.result === 'strikeout' || isGroundedIntoDoublePlay(state, entry)) return 0;
    return runs.filter((run) => isBattedIn(state, entry, run)).length;
}
