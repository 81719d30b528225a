import type { Outing, PitchLimits } from '../schemas/pitching';
import { addDays, countDaysBetween } from './calendarDates';

export const OUTS_PER_INNING = 3;

export type Workload = Pick<Outing, 'date' | 'pitchCount' | 'finishingPitchCount' | 'outs' | 'catcherInnings'>;

export type PitchRestriction = 'rest' | 'consecutiveDays' | 'pitchLimit' | 'inningLimit' | 'caught' | 'removed';

export interface PitchAvailability {
    date: string;
    limits: PitchLimits;
    /** The totals of `date` so far, over all games and teams. */
    dayTotal: Workload;
    canPitch: boolean;
    restriction: PitchRestriction | null;
    canCatch: boolean;
    /** Null if the rules do not limit that unit. Restrictions other than the limit itself are not subtracted. */
    remainingPitchCount: number | null;
    remainingOutCount: number | null;
    /** The first day after `date` on which the player can pitch. */
    nextEligibleDate: string;
}

/** Daily totals, keyed by the number of days from the date in question. */
type DayTotals = ReadonlyMap<number, Workload>;

function sumByDay(outings: readonly Workload[], date: string): DayTotals {
    const totals = new Map<number, Workload>();
    for (const outing of outings) {
        const dayOffset = countDaysBetween(date, outing.date);
        if (dayOffset > 0) continue;
        const total = totals.get(dayOffset) ?? createEmptyWorkload(outing.date);
        totals.set(dayOffset, {
            date: outing.date,
            pitchCount: total.pitchCount + outing.pitchCount,
            // Only the day's last batter can be finished without counting toward rest.
            finishingPitchCount: outing.pitchCount > 0 ? outing.finishingPitchCount : total.finishingPitchCount,
            outs: total.outs + outing.outs,
            catcherInnings: total.catcherInnings + outing.catcherInnings,
        });
    }
    return totals;
}

export function createEmptyWorkload(date: string): Workload {
    return { date, pitchCount: 0, finishingPitchCount: 0, outs: 0, catcherInnings: 0 };
}

/** Returns the pitch count that decides the rest days. */
function getRestPitchCount(limits: PitchLimits, dayTotal: Workload): number {
    return dayTotal.pitchCount - (limits.mayFinishBatter ? dayTotal.finishingPitchCount : 0);
}

function countRestDays(limits: PitchLimits, dayTotal: Workload): number {
    const restPitchCount = getRestPitchCount(limits, dayTotal);
    const isOverInnings = limits.inningLimits !== null && dayTotal.outs > limits.inningLimits.withoutRest * OUTS_PER_INNING;
    return Math.max(limits.restThresholds.filter((threshold) => restPitchCount > threshold).length, isOverInnings ? 1 : 0);
}

function countRemainingPitches({ dailyPitchLimit }: PitchLimits, totals: DayTotals, dayOffset: number): number | null {
    return dailyPitchLimit === null ? null : Math.max(0, dailyPitchLimit - (totals.get(dayOffset)?.pitchCount ?? 0));
}

function countRemainingOuts({ inningLimits }: PitchLimits, totals: DayTotals, dayOffset: number): number | null {
    if (!inningLimits) return null;
    const getOuts = (daysBefore: number): number => totals.get(dayOffset - daysBefore)?.outs ?? 0;
    const threeDayOuts = inningLimits.threeDay * OUTS_PER_INNING - getOuts(1) - getOuts(2);
    return Math.max(0, Math.min(inningLimits.daily * OUTS_PER_INNING, threeDayOuts) - getOuts(0));
}

function findRestriction(limits: PitchLimits, totals: DayTotals, dayOffset: number): PitchRestriction | null {
    for (const [offset, total] of totals) {
        if (offset < dayOffset && dayOffset <= offset + countRestDays(limits, total)) return 'rest';
    }
    const previousDays = Array.from({ length: limits.maximumConsecutiveDays }, (_, index) => totals.get(dayOffset - index - 1));
    if (previousDays.every((total) => total && total.pitchCount + total.outs > 0)) return 'consecutiveDays';
    if (countRemainingPitches(limits, totals, dayOffset) === 0) return 'pitchLimit';
    if (countRemainingOuts(limits, totals, dayOffset) === 0) return 'inningLimit';
    if ((totals.get(dayOffset)?.catcherInnings ?? 0) >= (limits.noPitchingCatcherInnings ?? Infinity)) return 'caught';
    return null;
}

/** `outings` are one player's, in the order pitched. Those after `date` are ignored. */
export function computeAvailability(limits: PitchLimits, outings: readonly Workload[], date: string): PitchAvailability {
    const totals = sumByDay(outings, date);
    const dayTotal = totals.get(0) ?? createEmptyWorkload(date);
    const restriction = findRestriction(limits, totals, 0);
    let eligibleDayOffset = 1;
    while (findRestriction(limits, totals, eligibleDayOffset)) eligibleDayOffset += 1;
    return {
        date,
        limits,
        dayTotal,
        canPitch: restriction === null,
        restriction,
        canCatch: dayTotal.pitchCount < (limits.noCatchingPitchCount ?? Infinity),
        remainingPitchCount: countRemainingPitches(limits, totals, 0),
        remainingOutCount: countRemainingOuts(limits, totals, 0),
        nextEligibleDate: addDays(date, eligibleDayOffset),
    };
}

/** True if what the player threw on `date` rules out the next day. */
export function needsRestAfter({ date, nextEligibleDate }: PitchAvailability): boolean {
    return countDaysBetween(date, nextEligibleDate) > 1;
}
