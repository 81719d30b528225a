// Changes one runner's part of a recorded play. `state` is always the state just before that play.
import type { Advance } from '../schemas/playEvent';
import { setAdvance, type RunnerDestination } from './editEntries';
import type { MovementEntry } from './engine/runnerOutcomes';
import type { GameState } from './gameState';
import { BATTER_BASE, isBattedBall, type AdvanceReason } from './playTypes';
import { validateEntry } from './validateEntry';

const OUT_REASONS: AdvanceReason[] = ['caughtStealing', 'pickoff', 'other'];
const SAFE_REASONS: AdvanceReason[] = ['stolenBase', 'wildPitch', 'passedBall', 'balk', 'defensiveIndifference', 'error', 'other'];

function hasErrorAdvance({ advances }: MovementEntry): boolean {
    return advances.some((advance) => advance.isErrorAdvance);
}

/** Removes the errors if no remaining advance needs one. */
function removeUnusedErrors(previousEntry: MovementEntry, entry: MovementEntry): MovementEntry {
    const isErrorResult = entry.kind === 'result' && (entry.result === 'error' || entry.result === 'catcherInterference');
    return hasErrorAdvance(previousEntry) && !hasErrorAdvance(entry) && !isErrorResult ? { ...entry, errors: undefined } : entry;
}

export function setDestination(
    state: GameState,
    entry: MovementEntry,
    advance: Advance,
    destination: RunnerDestination
): MovementEntry {
    const { from, reason } = advance;
    // The error and override flags describe a safe advance or an out, so they do not carry over to the other.
    const keptFields = destination.out === advance.out ? advance : { from, reason: reason === 'pickoff' ? undefined : reason };
    return removeUnusedErrors(entry, setAdvance(state, entry, { ...keptFields, ...destination }));
}

export function setErrorAdvance(state: GameState, entry: MovementEntry, advance: Advance, isErrorAdvance: boolean): MovementEntry {
    const isPutoutPrevented = isErrorAdvance ? advance.isPutoutPrevented : undefined;
    return removeUnusedErrors(entry, setAdvance(state, entry, { ...advance, isErrorAdvance, isPutoutPrevented }));
}

/** Runners who moved for the same reason change together: one pitch cannot be both a wild pitch and a passed ball. */
export function setAdvanceReason(entry: MovementEntry, advance: Advance, reason: AdvanceReason | undefined): MovementEntry {
    const sharesCause = (other: Advance): boolean =>
        other.from === advance.from ||
        (advance.reason !== undefined && other.reason === advance.reason && other.out === advance.out);
    const advances = entry.advances.map((other) =>
        sharesCause(other)
            ? { ...other, reason, isErrorAdvance: reason === 'error' || (other.reason !== 'error' && other.isErrorAdvance) }
            : other
    );
    const errors = reason === 'error' && !entry.errors?.length ? [null] : entry.errors;
    return removeUnusedErrors(entry, { ...entry, advances, errors });
}

/** Returns the legal reasons for `advance`. Undefined stands for the batter's result, which explains all of a batted ball. */
export function getAdvanceReasons(state: GameState, entry: MovementEntry, advance: Advance): (AdvanceReason | undefined)[] {
    const hasStayed = advance.to === advance.from && !advance.out;
    const isUsualBatterAdvance = advance.from === BATTER_BASE && advance.to === 1 && !advance.reason;
    if (hasStayed || isUsualBatterAdvance || (entry.kind === 'result' && isBattedBall(entry.result))) return [];
    return [undefined, ...(advance.out ? OUT_REASONS : SAFE_REASONS)].filter(
        (reason) => validateEntry(state, setAdvanceReason(entry, advance, reason)) === null
    );
}
