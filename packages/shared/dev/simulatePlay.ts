import type { HitLocation, PlayEntry, ResultEntry } from '../src/schemas/playEvent';
import {
    createDroppedThirdStrikeEntry,
    createMultipleOutEntry,
    createPitchEntry,
    createResultEntry,
    createRunnerEntry,
} from '../src/scoring/createEntries';
import { setAdvance } from '../src/scoring/editEntries';
import { findRunner, getBattingTeam, isAutomaticOutDue } from '../src/scoring/gameQueries';
import type { GameState } from '../src/scoring/gameState';
import { getLegalEntries, type LegalEntries } from '../src/scoring/legalEntries';
import { getHitBaseCount, type ResultType } from '../src/scoring/playTypes';
import type { SeededRandom } from './seededRandom';

const PITCH_WEIGHTS = { ball: 40, calledStrike: 17, swingingStrike: 13, foul: 11, inPlay: 18, hitByPitch: 0.8 };
const RUNNER_WEIGHTS = { stolenBase: 52, wildPitch: 22, passedBall: 14, caughtStealing: 7, error: 3, pickoff: 2 };
const OUT_WEIGHTS = {
    groundout: 28,
    flyout: 10,
    popout: 10,
    lineout: 5,
    error: 7,
    fieldersChoice: 9,
    sacrificeFly: 4,
    sacrificeBunt: 2,
};
const HIT_WEIGHTS = { single: 27, double: 7, triple: 1.5, homeRun: 0.8 };

/** Indexed by position number minus one: degrees right of center field, and distance as a fraction of the fence's. */
const FIELDER_LOCATIONS = [
    [0, 0.22],
    [0, 0.04],
    [36, 0.38],
    [16, 0.46],
    [-36, 0.38],
    [-16, 0.46],
    [-29, 0.76],
    [0, 0.8],
    [29, 0.76],
] as const;

function createLocation(degrees: number, distance: number): HitLocation {
    const radians = (degrees * Math.PI) / 180;
    // Adding 0 turns -0, which JSON cannot represent, into 0.
    return { x: Math.round(Math.sin(radians) * distance * 100) / 100 + 0, y: Math.round(Math.cos(radians) * distance * 100) / 100 };
}

function addFielders(entry: ResultEntry, random: SeededRandom): ResultEntry {
    const { result, advances } = entry;
    const isOutfield = result === 'flyout' || result === 'sacrificeFly';
    const fielder = Number(random.pickWeighted<string>(isOutfield ? { 7: 1, 8: 1, 9: 1 } : { 1: 3, 3: 2, 4: 3, 5: 2, 6: 4 }));
    const [degrees, distance] = FIELDER_LOCATIONS[fielder - 1] ?? [0, 0];
    const hitLocation = createLocation(degrees + random.getNumber() * 14 - 7, distance + random.getNumber() * 0.1 - 0.05);
    if (result === 'error') return { ...entry, hitLocation, errors: [fielder] };
    const isGroundBall = result === 'groundout' || result === 'fieldersChoice' || result === 'sacrificeBunt';
    const coveringFielders = [3, fielder === 4 || fielder === 3 ? 6 : 4, 5, 2];
    const receivers = isGroundBall ? advances.filter(({ out }) => out).flatMap(({ to }) => coveringFielders[to - 1] ?? []) : [];
    return { ...entry, hitLocation, fielders: [fielder, ...receivers].filter((number, index, all) => number !== all[index - 1]) };
}

function simulateHit(state: GameState, result: ResultType, random: SeededRandom): ResultEntry {
    const minimumDistance = [0.5, 0.72, 0.8, 1][getHitBaseCount(result) - 1] ?? 0;
    const hitLocation = createLocation(
        random.getNumber() * 84 - 42,
        minimumDistance + random.getNumber() * (result === 'single' ? 0.25 : 0.15)
    );
    const entry = { ...createResultEntry(state, result), hitLocation };
    const scoresFromSecond = result === 'single' && findRunner(state, 2) && random.isBelow(0.5);
    return scoresFromSecond ? setAdvance(state, entry, { from: 2, to: 4, out: false }) : entry;
}

function simulateBattedBall(state: GameState, legal: LegalEntries, random: SeededRandom, hitFactor: number): ResultEntry {
    const hitWeights = Object.entries(HIT_WEIGHTS).map(([result, weight]) => [result, weight * hitFactor]);
    const outWeights = Object.entries(OUT_WEIGHTS).filter(([result]) => legal.results.includes(result as ResultType));
    const result = random.pickWeighted<ResultType>(Object.fromEntries([...hitWeights, ...outWeights]));
    if (result in HIT_WEIGHTS) return simulateHit(state, result, random);
    if (result === 'groundout' && legal.canDoublePlay && findRunner(state, 1) && random.isBelow(0.12))
        return addFielders(createMultipleOutEntry(state, 2), random);
    const outBases = result === 'fieldersChoice' ? state.runners.slice(-1).map(({ base }) => base) : [];
    return addFielders(createResultEntry(state, result, outBases), random);
}

function simulateRunnerPlay(state: GameState, legal: LegalEntries, random: SeededRandom): PlayEntry | null {
    const reason = random.pickWeighted(RUNNER_WEIGHTS);
    if (!legal.runnerReasons.includes(reason)) return null;
    if (reason === 'wildPitch' || reason === 'passedBall') return createRunnerEntry(state, reason);
    const runner = state.runners.find(({ base }) => base < 3 && !findRunner(state, base + 1));
    return runner ? createRunnerEntry(state, reason, runner.base) : null;
}

/** Returns the next pitch, result or runner play. `ourHitFactor` multiplies our batters' chance of a hit. */
export function simulatePlay(state: GameState, random: SeededRandom, ourHitFactor: number): PlayEntry {
    const legal = getLegalEntries(state);
    if (isAutomaticOutDue(state)) return { kind: 'automaticOut' };
    const canRun = state.rules.allowsStealing && state.lastPlay?.entry.kind === 'pitch' && state.lastPlay.entry.pitch !== 'foul';
    const runnerEntry = canRun && random.isBelow(0.2) ? simulateRunnerPlay(state, legal, random) : null;
    if (runnerEntry) return runnerEntry;

    const pitch = random.pickWeighted(PITCH_WEIGHTS);
    if (pitch === 'inPlay') return simulateBattedBall(state, legal, random, getBattingTeam(state).isOurs ? ourHitFactor : 1);
    if (pitch === 'swingingStrike' && legal.canDropThirdStrike && random.isBelow(0.08)) return createDroppedThirdStrikeEntry(state);
    return createPitchEntry(state, legal.pitches.includes(pitch) ? pitch : 'ball');
}
