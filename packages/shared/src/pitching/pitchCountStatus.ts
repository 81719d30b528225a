import { formatCount } from '../format/count';
import type { PitchLimits } from '../schemas/pitching';
import { formatInningsPitched } from '../stats/rates';
import { computeAvailability, createEmptyWorkload, OUTS_PER_INNING, type PitchAvailability, type Workload } from './availability';
import { formatWeekday } from './calendarDates';
import { describeAvailability, formatOutsAsInnings } from './describeAvailability';

const WARNING_PITCH_COUNT = 5;
const WARNING_OUT_COUNT = 2;

export interface PitchCountStatus {
    /** The day's total against the limit: "42 of 75" or "2.1 of 6 innings". */
    label: string;
    /** The share of that limit used, from 0 to 1. Null without a limit. */
    usedFraction: number | null;
    warning: string | null;
    /** True if the rules do not allow another batter. */
    isAtLimit: boolean;
}

interface CurrentPitcher {
    firstName: string;
    limits: PitchLimits;
    /** Includes the game in progress. */
    outings: readonly Workload[];
    /** True if this pitcher has thrown to the current batter. */
    isFacingBatter: boolean;
}

interface Milestone {
    unit: 'pitchCount' | 'outs';
    /** The pitches or outs still to come. */
    distance: number;
    /** Null for a rest threshold, whose consequence is a date. */
    consequence: string | null;
}

function formatLabel({ limits, dayTotal, remainingOutCount }: PitchAvailability): string {
    if (limits.dailyPitchLimit !== null) return `${dayTotal.pitchCount} of ${limits.dailyPitchLimit}`;
    if (remainingOutCount === null) return String(dayTotal.pitchCount);
    const inningsPitched = formatInningsPitched(dayTotal.outs);
    return remainingOutCount === 0
        ? `${inningsPitched} innings`
        : `${inningsPitched} of ${formatOutsAsInnings(dayTotal.outs + remainingOutCount)}`;
}

function computeUsedFraction({ limits, dayTotal, remainingOutCount }: PitchAvailability): number | null {
    if (limits.dailyPitchLimit !== null) return Math.min(1, dayTotal.pitchCount / limits.dailyPitchLimit);
    if (remainingOutCount === null) return null;
    return remainingOutCount === 0 ? 1 : dayTotal.outs / (dayTotal.outs + remainingOutCount);
}

/** Lists the limits and thresholds that are close enough to warn about, nearest first. */
function listNearMilestones({ limits, dayTotal, remainingPitchCount, remainingOutCount }: PitchAvailability): Milestone[] {
    const milestones: Milestone[] = [
        { unit: 'pitchCount', distance: remainingPitchCount ?? 0, consequence: 'reaches the daily limit' },
        { unit: 'outs', distance: remainingOutCount ?? 0, consequence: 'reaches the inning limit' },
        ...limits.restThresholds.map((threshold): Milestone => ({
            unit: 'pitchCount',
            distance: threshold + 1 - dayTotal.pitchCount,
            consequence: null,
        })),
        {
            unit: 'pitchCount',
            distance: (limits.noCatchingPitchCount ?? 0) - dayTotal.pitchCount,
            consequence: 'can’t catch today',
        },
    ];
    if (limits.inningLimits) {
        const distance = limits.inningLimits.withoutRest * OUTS_PER_INNING + 1 - dayTotal.outs;
        milestones.push({ unit: 'outs', distance, consequence: null });
    }
    return milestones
        .filter(({ unit, distance }) => distance > 0 && distance <= (unit === 'outs' ? WARNING_OUT_COUNT : WARNING_PITCH_COUNT))
        .sort((first, second) => first.distance - second.distance);
}

/** Returns null if `addition` does not postpone the next eligible day. */
function describeAddedRest(pitcher: CurrentPitcher, availability: PitchAvailability, addition: Partial<Workload>): string | null {
    const { date } = availability;
    const outings = [...pitcher.outings, { ...createEmptyWorkload(date), ...addition }];
    const { nextEligibleDate } = computeAvailability(pitcher.limits, outings, date);
    return nextEligibleDate === availability.nextEligibleDate
        ? null
        : `can’t pitch until ${formatWeekday(nextEligibleDate, 'long')}`;
}

function findWarning(pitcher: CurrentPitcher, availability: PitchAvailability): string | null {
    const { firstName, limits, isFacingBatter } = pitcher;
    const { restriction, dayTotal } = availability;
    const isFinishingBatter = limits.mayFinishBatter && isFacingBatter;
    if (restriction === 'pitchLimit') {
        return `${firstName} has reached the daily limit${isFinishingBatter ? ' and may finish this batter' : ''}.`;
    }
    if (restriction) return `${firstName}: ${describeAvailability(availability)}`;

    // A pitcher who passed a threshold during the last batter is charged for it only on facing another.
    const nextBatterRest = limits.mayFinishBatter && describeAddedRest(pitcher, availability, { pitchCount: 1 });
    if (nextBatterRest && dayTotal.pitchCount > 0) return `One more batter and ${firstName} ${nextBatterRest}.`;

    for (const { unit, distance, consequence } of listNearMilestones(availability)) {
        const outcome = consequence ?? describeAddedRest(pitcher, availability, { [unit]: distance });
        const amount = unit === 'outs' ? formatCount(distance, 'more out') : formatCount(distance, 'more pitch', 'more pitches');
        if (outcome) return `${amount} and ${firstName} ${outcome}.`;
    }
    return null;
}

export function getPitchCountStatus(pitcher: CurrentPitcher, date: string): PitchCountStatus {
    const availability = computeAvailability(pitcher.limits, pitcher.outings, date);
    return {
        label: formatLabel(availability),
        usedFraction: computeUsedFraction(availability),
        warning: findWarning(pitcher, availability),
        isAtLimit: !availability.canPitch,
    };
}
