import type { Advance, ResultEntry, RunnerEntry } from '../../schemas/playEvent';
import { getBatterId, getHalfInningRuns, getPitcherId, getRunCap, isForced } from '../gameQueries';
import type { GameState, Runner } from '../gameState';
import { BATTER_BASE, HOME_BASE, isBaseAward, isFlyBall, isHit, isWalk, OUTS_PER_HALF } from '../playTypes';

export type MovementEntry = ResultEntry | RunnerEntry;

/** What one play did to one runner. A runner who stays has `from` equal to `to`. */
export interface RunnerOutcome extends Advance {
    runner: Runner;
    isRun: boolean;
}

export function countOuts(advances: readonly Advance[]): number {
    return advances.filter((advance) => advance.out).length;
}

export function findBatterAdvance<Item extends Advance>(advances: readonly Item[]): Item | undefined {
    return advances.find((advance) => advance.from === BATTER_BASE);
}

/** True for a force out, and for the batter's out before reaching first base. */
export function isForceOut(state: GameState, entry: MovementEntry, advance: Advance): boolean {
    if (entry.kind === 'runner' || !advance.out || advance.isTagOut || advance.to !== advance.from + 1) return false;
    if (isBaseAward(entry.result)) return false;
    if (advance.from === BATTER_BASE) return !isHit(entry.result);
    const isBatterRetiredAtPlate =
        findBatterAdvance(entry.advances)?.out && (isFlyBall(entry.result) || entry.result === 'strikeout');
    return !isBatterRetiredAtPlate && isForced(state, advance.from);
}

/** Rule 5.08(a). With a force out and a tag out on one play, the tag is taken as the later one. */
function isThirdOutForce(state: GameState, entry: MovementEntry): boolean {
    const outs = entry.advances.filter((advance) => advance.out);
    return state.outs + outs.length >= OUTS_PER_HALF && outs.every((advance) => isForceOut(state, entry, advance));
}

/** Returns the runs that the batting team needs for a walk-off win, or null if none is possible. */
export function getWalkOffRunCount({ half, inning, rules, teams }: GameState): number | null {
    const deficit = teams.away.runs - teams.home.runs;
    return half === 'bottom' && inning >= rules.innings && deficit >= 0 ? deficit + 1 : null;
}

/** Every run of a home run counts. Otherwise scoring stops at the run cap or the winning run. */
function getMaximumRunCount(state: GameState, entry: MovementEntry): number {
    if (isThirdOutForce(state, entry)) return 0;
    if (entry.kind === 'result' && entry.result === 'homeRun') return Infinity;
    return Math.min((getRunCap(state) ?? Infinity) - getHalfInningRuns(state), getWalkOffRunCount(state) ?? Infinity);
}

function createBatterRunner(state: GameState, entry: ResultEntry): Runner {
    const { walkPitcherId, isProlongedByError } = state.plateAppearance;
    return {
        base: BATTER_BASE,
        playerId: getBatterId(state),
        pitcherId: isWalk(entry.result) && walkPitcherId ? walkPitcherId : getPitcherId(state),
        errorFreeBase: isProlongedByError || entry.result === 'catcherInterference' ? null : BATTER_BASE,
        isErrorFreeOut: isProlongedByError,
    };
}

/** Returns an outcome for every runner and, on a result, the batter; lead runner first. */
export function resolveOutcomes(state: GameState, entry: MovementEntry): RunnerOutcome[] {
    const runners = entry.kind === 'result' ? [...state.runners, createBatterRunner(state, entry)] : state.runners;
    let remainingRunCount = getMaximumRunCount(state, entry);
    return runners.map((runner) => {
        const advance = entry.advances.find(({ from }) => from === runner.base) ?? {
            from: runner.base,
            to: runner.base,
            out: false,
        };
        const isRun = !advance.out && advance.to === HOME_BASE && remainingRunCount > 0;
        if (isRun) remainingRunCount -= 1;
        return { runner: { ...runner }, isRun, ...advance };
    });
}

/**
 * Rule 9.16(g): when the batter reaches while a runner is put out on a fielder's choice, each pitcher remains
 * charged with as many runners as before. The charges pass backward from the runner who was put out.
 */
export function transferRunnerCharges(entry: MovementEntry, outcomes: readonly RunnerOutcome[]): void {
    if (entry.kind !== 'result' || !['fieldersChoice', 'groundout', 'sacrificeBunt'].includes(entry.result)) return;
    const pitcherIds = outcomes.map(({ runner }) => runner.pitcherId);
    outcomes
        .filter((outcome) => !outcome.out)
        .forEach(({ runner }, index) => {
            runner.pitcherId = pitcherIds[index] ?? null;
        });
}
