// Builds entries with the usual runner movement. `validateEntry` decides whether a built entry is legal.
import type { Advance, PitchEntry, ResultEntry, RunnerEntry } from '../schemas/playEvent';
import { getForcedResult } from './countRules';
import { findRunner, isForced } from './gameQueries';
import type { GameState } from './gameState';
import {
    BATTER_BASE,
    CATCHER_POSITION_NUMBER,
    getHitBaseCount,
    HOME_BASE,
    isBaseAward,
    isFlyBall,
    isHit,
    OUTS_PER_HALF,
    type AdvanceReason,
    type PitchType,
    type ResultType,
} from './playTypes';

function createSafeAdvance(from: number, gain: number): Advance {
    return { from, to: Math.min(HOME_BASE, from + gain), out: false };
}

function getUsualGain(state: GameState, result: ResultType, base: number): number {
    if (isHit(result)) return getHitBaseCount(result);
    if (result === 'error' || result === 'sacrificeBunt') return 1;
    if (result === 'sacrificeFly') return Number(base === state.runners[0]?.base) * (HOME_BASE - base);
    if (isFlyBall(result) || result === 'strikeout') return 0;
    return Number(isForced(state, base));
}

function createBatterAdvance(result: ResultType): Advance {
    if (isHit(result)) return createSafeAdvance(BATTER_BASE, getHitBaseCount(result));
    if (result === 'error') return { ...createSafeAdvance(BATTER_BASE, 1), isErrorAdvance: true, isPutoutPrevented: true };
    return { from: BATTER_BASE, to: 1, out: !isBaseAward(result) && result !== 'fieldersChoice' };
}

function getUsualPitch(state: GameState, result: ResultType): PitchType | null {
    if (result === 'intentionalWalk') return null;
    if (result === 'hitByPitch') return 'hitByPitch';
    if (result !== 'walk' && result !== 'strikeout') return 'inPlay';
    const pitch = result === 'walk' ? 'ball' : 'swingingStrike';
    return getForcedResult(state, pitch) === result ? pitch : null;
}

/**
 * `outBases` lists the bases of the runners who were put out: the one on a fielder's choice, or those who with the
 * batter make a double or triple play. They are out at the next base, or doubled off after a caught ball.
 */
export function createResultEntry(state: GameState, result: ResultType, outBases: readonly number[] = []): ResultEntry {
    const batterAdvance = createBatterAdvance(result);
    const isThirdOut = state.outs + outBases.length + Number(batterAdvance.out) >= OUTS_PER_HALF;
    const runnerAdvances = state.runners.flatMap(({ base }): Advance[] => {
        if (outBases.includes(base)) return [{ from: base, to: isFlyBall(result) ? base : base + 1, out: true }];
        const gain = isThirdOut ? 0 : getUsualGain(state, result, base);
        return gain > 0 ? [createSafeAdvance(base, gain)] : [];
    });
    const entry: ResultEntry = {
        kind: 'result',
        result,
        pitch: getUsualPitch(state, result),
        advances: [...runnerAdvances, batterAdvance],
    };
    if (result === 'error') return { ...entry, errors: [null] };
    return result === 'catcherInterference' ? { ...entry, errors: [CATCHER_POSITION_NUMBER] } : entry;
}

/** Returns a result entry if `pitch` ends the plate appearance: ball four, strike three or a hit batter. */
export function createPitchEntry(state: GameState, pitch: Exclude<PitchType, 'inPlay'>): PitchEntry | ResultEntry {
    const result = getForcedResult(state, pitch);
    return result ? { ...createResultEntry(state, result), pitch } : { kind: 'pitch', pitch };
}

/** The batter and the runners nearest to the batter are out: on a ground ball if first base is occupied, else on a line drive. */
export function createMultipleOutEntry(state: GameState, outCount: 2 | 3): ResultEntry {
    const outBases = state.runners.slice(1 - outCount).map(({ base }) => base);
    return createResultEntry(state, findRunner(state, 1) ? 'groundout' : 'lineout', outBases);
}

/** A strikeout on which the batter reaches first base and forced runners advance. */
export function createDroppedThirdStrikeEntry(state: GameState, reason: 'wildPitch' | 'passedBall' = 'wildPitch'): ResultEntry {
    const advances = createResultEntry(state, 'walk').advances.map((advance) => ({ ...advance, reason }));
    return { ...createResultEntry(state, 'strikeout'), advances };
}

/** A foul fly that a fielder dropped. `positionNumber` is null if the fielder is unknown. */
export function createFoulFlyErrorEntry(positionNumber: number | null = null): PitchEntry {
    return { kind: 'pitch', pitch: 'foul', errors: [positionNumber] };
}

/** The runner on `base` is out: at that base on a pickoff, otherwise at the next one. */
export function createRunnerOutEntry(base: number, reason: 'caughtStealing' | 'pickoff' | 'other'): RunnerEntry {
    return { kind: 'runner', advances: [{ from: base, to: reason === 'pickoff' ? base : base + 1, out: true, reason }] };
}

/**
 * The runner on `base` advances one base, and so does any runner in the way; without `base`, every runner advances.
 * For `caughtStealing` and `pickoff`, the runner on `base` (by default the lead runner) is out instead.
 */
export function createRunnerEntry(state: GameState, reason: AdvanceReason, base?: number): RunnerEntry {
    if (reason === 'caughtStealing' || reason === 'pickoff')
        return createRunnerOutEntry(base ?? state.runners[0]?.base ?? 1, reason);
    const bases = base === undefined ? state.runners.map((runner) => runner.base) : [base];
    for (let nextBase = (base ?? HOME_BASE) + 1; findRunner(state, nextBase); nextBase += 1) bases.unshift(nextBase);
    const advances = bases.map((from) => ({ ...createSafeAdvance(from, 1), reason }));
    if (reason !== 'error') return { kind: 'runner', advances };
    return { kind: 'runner', advances: advances.map((advance) => ({ ...advance, isErrorAdvance: true })), errors: [null] };
}
