// Derives a changed entry from a recorded one. `state` is always the state just before that entry.
import type { Advance, PlayEntry, ResultEntry, RunnerEntry } from '../schemas/playEvent';
import { createPitchEntry, createResultEntry, createRunnerEntry } from './createEntries';
import { countOuts, findBatterAdvance } from './engine/runnerOutcomes';
import { findRunner, getBatterId } from './gameQueries';
import type { GameState } from './gameState';
import { BATTER_BASE, HOME_BASE, isBattedBall, isHit, type ResultType } from './playTypes';
import { validateEntry } from './validateEntry';

export type RunnerDestination = Pick<Advance, 'to' | 'out'>;

export interface RunnerChoice {
    from: number;
    playerId: string;
    /** The recorded advance; `to` equals `from` for a runner who stayed. */
    advance: Advance;
    /** The legal destinations, for `setAdvance`. */
    destinations: RunnerDestination[];
}

function findLegalEntry<Entry extends PlayEntry>(state: GameState, candidates: readonly Entry[]): Entry | undefined {
    return candidates.find((candidate) => validateEntry(state, candidate) === null);
}

function getAdvance(entry: ResultEntry | RunnerEntry, from: number): Advance {
    return entry.advances.find((advance) => advance.from === from) ?? { from, to: from, out: false };
}

/** Changes the result. Runners keep their recorded advances if the batter ends up as before, so later plays stay possible. */
export function changeResult(
    state: GameState,
    entry: ResultEntry,
    result: ResultType,
    outBases: readonly number[] = []
): ResultEntry {
    const usualEntry = createResultEntry(state, result, outBases);
    if (!isBattedBall(result) || !isBattedBall(entry.result)) return usualEntry;
    if (entry.hitLocation) usualEntry.hitLocation = entry.hitLocation;

    const recordedBatter = getAdvance(entry, BATTER_BASE);
    const usualBatter = getAdvance(usualEntry, BATTER_BASE);
    // A double that becomes an error is a two-base error.
    const batter = result === 'error' && !recordedBatter.out ? { ...usualBatter, to: recordedBatter.to } : usualBatter;
    const runnerAdvances = entry.advances.filter(({ from }) => from !== BATTER_BASE);
    const changesOuts = outBases.length > 0 || (entry.result === 'fieldersChoice' && isHit(result));
    if (changesOuts || batter.out !== recordedBatter.out || batter.to !== recordedBatter.to) return usualEntry;

    const keptEntry: ResultEntry = { ...usualEntry, advances: [...runnerAdvances, batter] };
    if (entry.fielders && countOuts(keptEntry.advances) > 0) keptEntry.fielders = entry.fielders;
    if (entry.errors && runnerAdvances.some((advance) => advance.isErrorAdvance)) keptEntry.errors = entry.errors;
    return findLegalEntry(state, [keptEntry]) ?? usualEntry;
}

/** Sets one runner's advance, pushes the runners ahead and holds back those behind, and records an error if it needs one. */
export function setAdvance<Entry extends ResultEntry | RunnerEntry>(state: GameState, entry: Entry, advance: Advance): Entry {
    const bases = [...state.runners.map(({ base }) => base), ...(entry.kind === 'result' ? [BATTER_BASE] : [])];
    const advances = bases.map((from) => ({ ...(from === advance.from ? advance : getAdvance(entry, from)) }));
    const safeAdvances = advance.out ? [] : advances.filter(({ out }) => !out);
    let trailingBase = advance.to;
    for (const ahead of safeAdvances.filter(({ from }) => from > advance.from).reverse()) {
        ahead.to = Math.min(HOME_BASE, Math.max(ahead.to, trailingBase + 1));
        trailingBase = ahead.to;
    }
    let leadingBase = advance.to;
    for (const behind of safeAdvances.filter(({ from }) => from < advance.from)) {
        if (leadingBase < HOME_BASE) behind.to = Math.max(behind.from, 1, Math.min(behind.to, leadingBase - 1));
        leadingBase = behind.to;
    }

    const listedAdvances = advances
        .filter(({ from, to, out }) => out || to !== from)
        .map((item): Advance => {
            if (entry.kind === 'runner' && !item.reason) return { ...item, reason: 'other' };
            if (item.reason === 'stolenBase' && item.out && item.to <= item.from + 1) return { ...item, reason: 'caughtStealing' };
            return item.reason === 'caughtStealing' && !item.out && !item.isErrorAdvance ? { ...item, reason: 'stolenBase' } : item;
        });
    const needsError = advance.isErrorAdvance && !entry.errors?.length;
    return { ...entry, advances: listedAdvances, ...(needsError ? { errors: [null] } : {}) };
}

/** Lists each runner of the play, lead runner first and the batter last, with the destinations to offer. */
export function getRunnerChoices(state: GameState, entry: ResultEntry | RunnerEntry): RunnerChoice[] {
    const batter = findBatterAdvance(entry.advances) ? [{ base: BATTER_BASE, playerId: getBatterId(state) }] : [];
    return [...state.runners, ...batter].map(({ base: from, playerId }) => {
        const bases = [1, 2, 3, HOME_BASE].filter((to) => to >= from);
        const destinations = [false, true]
            .flatMap((out) => bases.map((to) => ({ to, out })))
            .filter((destination) => {
                const changedEntry = setAdvance(state, entry, { from, ...destination });
                return changedEntry.advances.length > 0 && validateEntry(state, changedEntry) === null;
            });
        return { from, playerId, advance: getAdvance(entry, from), destinations };
    });
}

function getResultAlternatives(state: GameState, entry: ResultEntry): ResultEntry[] {
    const { result, hitLocation } = entry;
    const outCount = countOuts(entry.advances.filter(({ from }) => from !== BATTER_BASE));
    const outBases = outCount > 0 ? state.runners.slice(-outCount).map(({ base }) => base) : [];
    const plainResult = result === 'sacrificeFly' ? 'flyout' : 'groundout';
    const usualEntries = [
        createResultEntry(state, result, outBases),
        createResultEntry(state, result),
        createResultEntry(state, plainResult),
    ];
    const keptAdvances = entry.advances.filter(({ from }) => from === BATTER_BASE || findRunner(state, from));
    // The recorded advances say nothing about a runner who is now on another base.
    const coversEveryRunner = state.runners.every(({ base }) => keptAdvances.some(({ from }) => from === base));
    return [
        ...(coversEveryRunner ? [{ ...entry, advances: keptAdvances }] : []),
        { ...entry, advances: createResultEntry(state, result, outBases).advances },
        ...usualEntries.map((usualEntry) => (hitLocation ? { ...usualEntry, hitLocation } : usualEntry)),
    ];
}

/** Returns the closest legal form of an entry that a correction made impossible, or null if it can only be dropped. */
export function refitEntry(state: GameState, entry: PlayEntry): PlayEntry | null {
    if (entry.kind === 'result') return findLegalEntry(state, getResultAlternatives(state, entry)) ?? null;
    if (entry.kind === 'pitch' && entry.pitch !== 'inPlay')
        return findLegalEntry(state, [createPitchEntry(state, entry.pitch)]) ?? null;
    if (entry.kind !== 'runner') return null;
    const advances = entry.advances.filter(({ from }) => findRunner(state, from));
    const [lead] = advances;
    if (!lead) return null;
    return findLegalEntry(state, [{ ...entry, advances }, createRunnerEntry(state, lead.reason ?? 'other', lead.from)]) ?? null;
}
