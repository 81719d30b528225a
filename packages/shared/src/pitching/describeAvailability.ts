import { formatCount } from '../format/count';
import { formatInningsPitched } from '../stats/rates';
import { OUTS_PER_INNING, type PitchAvailability, type PitchRestriction } from './availability';
import { formatWeekday } from './calendarDates';

const RESTRICTION_REASONS: Record<PitchRestriction, string> = {
    rest: 'Resting',
    consecutiveDays: 'Pitched too many days in a row',
    pitchLimit: 'Reached the daily pitch limit',
    inningLimit: 'Reached the inning limit',
    caught: 'Caught too many innings to pitch',
    removed: 'Already pitched in this game',
};

/** Returns "1 inning", "5 innings" or "2.1 innings". */
export function formatOutsAsInnings(outCount: number): string {
    if (outCount % OUTS_PER_INNING === 0) return formatCount(outCount / OUTS_PER_INNING, 'inning');
    return `${formatInningsPitched(outCount)} innings`;
}

export function formatPitchCount(pitchCount: number): string {
    return formatCount(pitchCount, 'pitch', 'pitches');
}

/** Returns "75 pitches" or "5 innings", or null if the rules limit neither. */
export function formatAllowance({ remainingPitchCount, remainingOutCount }: PitchAvailability): string | null {
    if (remainingPitchCount !== null) return formatPitchCount(remainingPitchCount);
    return remainingOutCount === null ? null : formatOutsAsInnings(remainingOutCount);
}

/** Returns "Can throw up to 75 pitches." or "Resting. Can pitch again Tuesday." */
export function describeAvailability(availability: PitchAvailability): string {
    const { restriction, nextEligibleDate, canCatch } = availability;
    const catchingNote = canCatch ? '' : ' Can’t catch for the rest of the day.';
    if (restriction) {
        return `${RESTRICTION_REASONS[restriction]}. Can pitch again ${formatWeekday(nextEligibleDate, 'long')}.${catchingNote}`;
    }
    const allowance = formatAllowance(availability);
    return (allowance ? `Can throw up to ${allowance}.` : 'Can pitch.') + catchingNote;
}
