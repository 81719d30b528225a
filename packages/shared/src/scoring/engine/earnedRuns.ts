// Rule 9.16: the inning is rebuilt without errors and passed balls, one play at a time.
import { getFieldingTeam } from '../gameQueries';
import type { PendingRun } from '../gameState';
import { BATTER_BASE, getHitBaseCount, HOME_BASE, isBaseAward, isBattedBall, isFlyBall, isHit, OUTS_PER_HALF } from '../playTypes';
import { creditPitching, type Draft } from './draft';
import { countOuts, findBatterAdvance, type MovementEntry, type RunnerOutcome } from './runnerOutcomes';

/** Counts for every pitcher so far in the half-inning. A later reliever starts at 0 (Rule 9.16(i)). */
export function addPreventedOuts(draft: Draft, outCount: number): void {
    if (outCount === 0) return;
    draft.halfInning.preventedOuts = draft.halfInning.preventedOuts.map(({ pitcherId, count }) => ({
        pitcherId,
        count: Math.max(0, count + outCount),
    }));
}

function isOutPrevented(entry: MovementEntry, outcome: RunnerOutcome): boolean {
    if (outcome.out) return false;
    // Rule 9.08(b): a sacrifice is credited only if ordinary effort would not have put the runner out.
    if (entry.kind === 'result' && entry.result === 'sacrificeBunt' && outcome.from !== BATTER_BASE) return false;
    if (outcome.isPutoutPrevented) return true;
    if (entry.kind !== 'result' || outcome.from !== BATTER_BASE) return false;
    return entry.result === 'error' || (entry.result === 'strikeout' && outcome.reason !== 'wildPitch');
}

/** Removes the runners who would be out, and returns how many more outs the rebuilt play has than the real one. */
function removeErrorFreeOuts(entry: MovementEntry, outcomes: readonly RunnerOutcome[]): number {
    const batter = findBatterAdvance(outcomes);
    let extraOutCount = 0;
    for (const outcome of outcomes) {
        const { runner } = outcome;
        if (isOutPrevented(entry, outcome) && !runner.isErrorFreeOut) {
            extraOutCount += 1;
            runner.errorFreeBase = null;
            runner.isErrorFreeOut = true;
        }
        if (!outcome.out || runner.errorFreeBase !== null) continue;
        if (entry.kind === 'result' && entry.result === 'fieldersChoice' && batter && !batter.out) {
            // Without that runner on base, the play would have been made on the batter.
            batter.runner.errorFreeBase = null;
            batter.runner.isErrorFreeOut = true;
        } else if (runner.isErrorFreeOut) {
            extraOutCount -= 1;
        }
    }
    return extraOutCount;
}

/** Returns the bases that the play gives any runner without help from the defense. */
function getStandardGain(entry: MovementEntry, outcomes: readonly RunnerOutcome[]): number {
    if (entry.kind === 'result' && isHit(entry.result)) return getHitBaseCount(entry.result);
    if (outcomes.some(({ reason }) => reason === 'wildPitch' || reason === 'balk')) return 1;
    if (entry.kind !== 'result' || !isBattedBall(entry.result) || entry.result === 'error') return 0;
    return Number(
        outcomes.some(({ from, to, out, isErrorAdvance }) => from !== BATTER_BASE && to > from && !out && !isErrorAdvance)
    );
}

/** Returns the bases that a runner gains in the rebuilt inning, before any force. */
function getErrorFreeGain(entry: MovementEntry, outcome: RunnerOutcome): number {
    const { from, to, reason, isErrorAdvance } = outcome;
    const gain = to - from;
    const hitBaseCount = entry.kind === 'result' ? getHitBaseCount(entry.result) : 0;
    if (from === BATTER_BASE) return isErrorAdvance || reason || entry.errors?.length ? Math.max(1, hitBaseCount) : gain;
    if (reason === 'passedBall' || reason === 'error') return 0;
    if (reason) return isErrorAdvance ? 1 : gain;
    if (entry.kind !== 'result' || isBaseAward(entry.result)) return 0;
    if (hitBaseCount > 0) {
        const maximumGain = isErrorAdvance ? hitBaseCount : hitBaseCount + 1;
        return Math.max(hitBaseCount, entry.errors?.length ? Math.min(gain, maximumGain) : gain);
    }
    if (!entry.errors?.length) return gain;
    // Rule 9.16(f): the pitcher gets the benefit of the doubt, so only a runner from third advances on the missed out.
    if (entry.result === 'error' || isFlyBall(entry.result)) return Number(from === 3 && !isErrorAdvance);
    return Math.min(1, isErrorAdvance ? gain - 1 : gain);
}

/** Moves the runners from the batter forward, so that each one forces the next. Returns the lead runner's base. */
function advanceErrorFreeRunners(entry: MovementEntry, outcomes: readonly RunnerOutcome[]): number {
    let trailingBase = BATTER_BASE;
    for (const outcome of [...outcomes].reverse()) {
        const { runner } = outcome;
        if (outcome.out || runner.errorFreeBase === null) continue;
        const base = Math.max(runner.errorFreeBase + getErrorFreeGain(entry, outcome), trailingBase + 1);
        runner.errorFreeBase = Math.min(base, outcome.to);
        trailingBase = runner.errorFreeBase;
    }
    return trailingBase;
}

/** Between pitches nobody is forced: in the rebuilt inning, a runner cannot take a base that is still occupied. */
function advanceUnforcedRunners(
    entry: MovementEntry,
    outcomes: readonly RunnerOutcome[],
    pendingRuns: readonly PendingRun[]
): void {
    let leadingBase = Math.min(HOME_BASE, ...pendingRuns.map((run) => run.errorFreeBase));
    for (const outcome of outcomes) {
        const { runner } = outcome;
        if (outcome.out || runner.errorFreeBase === null) continue;
        const openBase = Math.max(runner.errorFreeBase, leadingBase === HOME_BASE ? HOME_BASE : leadingBase - 1);
        runner.errorFreeBase = Math.min(runner.errorFreeBase + getErrorFreeGain(entry, outcome), openBase);
        leadingBase = runner.errorFreeBase;
    }
}

function advancePendingRuns(pendingRuns: readonly PendingRun[], gain: number, leadRunnerBase: number): PendingRun[] {
    let trailingBase = leadRunnerBase;
    const advancedRuns = [...pendingRuns].reverse().map(({ pitcherId, errorFreeBase }) => {
        trailingBase = Math.max(errorFreeBase + gain, trailingBase + 1);
        return { pitcherId, errorFreeBase: trailingBase };
    });
    return advancedRuns.reverse();
}

/** Moves every runner of the rebuilt inning and returns the pending runs at their new bases. */
function advanceRebuiltInning(draft: Draft, entry: MovementEntry, outcomes: readonly RunnerOutcome[]): PendingRun[] {
    const { pendingRuns } = draft.halfInning;
    const gain = getStandardGain(entry, outcomes);
    if (entry.kind === 'runner') {
        const runs = advancePendingRuns(pendingRuns, gain, BATTER_BASE);
        advanceUnforcedRunners(entry, outcomes, runs);
        return runs;
    }
    // After a dropped foul fly the batter would already be out, so the result would not have happened.
    if (draft.plateAppearance.isProlongedByError) return [...pendingRuns];
    return advancePendingRuns(pendingRuns, gain, advanceErrorFreeRunners(entry, outcomes));
}

/** Updates the rebuilt inning and charges earned runs. The outs and plate appearance of `draft` must not include the play yet. */
export function chargeEarnedRuns(draft: Draft, entry: MovementEntry, outcomes: readonly RunnerOutcome[]): void {
    const team = getFieldingTeam(draft);
    const { halfInning } = draft;
    const extraOutCount = removeErrorFreeOuts(entry, outcomes);
    // After a hit, a runner can score before the play's out is made.
    const isTimePlay = entry.kind === 'result' && (isHit(entry.result) || entry.result === 'sacrificeFly');
    const playOutCount = countOuts(outcomes) + extraOutCount;
    const outCountBeforeRun = isTimePlay ? Math.min(playOutCount, Number(entry.result === 'sacrificeFly')) : playOutCount;
    const isInningAlive = (pitcherId: string | null): boolean => {
        const preventedCount = halfInning.preventedOuts.find((item) => item.pitcherId === pitcherId)?.count ?? 0;
        const isUnaffected = preventedCount === 0 && extraOutCount === 0 && outcomes.some((outcome) => outcome.isRun);
        return isUnaffected || draft.outs + preventedCount + outCountBeforeRun < OUTS_PER_HALF;
    };

    const runs = advanceRebuiltInning(draft, entry, outcomes);
    for (const { runner, isRun, isEarned } of outcomes) {
        if (!isRun) continue;
        if (isEarned) creditPitching(team, runner.pitcherId, { er: 1 });
        if (isEarned === undefined && runner.errorFreeBase !== null)
            runs.push({ pitcherId: runner.pitcherId, errorFreeBase: runner.errorFreeBase });
    }
    for (const { pitcherId, errorFreeBase } of runs) {
        if (errorFreeBase >= HOME_BASE && isInningAlive(pitcherId)) creditPitching(team, pitcherId, { er: 1 });
    }
    halfInning.pendingRuns = runs.filter((run) => run.errorFreeBase < HOME_BASE);
    addPreventedOuts(draft, extraOutCount);
}
