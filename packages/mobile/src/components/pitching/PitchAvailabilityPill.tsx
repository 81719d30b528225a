import { needsRestAfter, type PitchAvailability } from '@homestand/shared/pitching/availability';
import { formatWeekday } from '@homestand/shared/pitching/calendarDates';
import { formatAllowance } from '@homestand/shared/pitching/describeAvailability';
import type { ReactNode } from 'react';
import { Pill } from '../common/Pill';

interface PitchAvailabilityPillProps {
    availability: PitchAvailability | undefined;
    /** Outside a game, the rest that today's pitches require matters more than what is left of today's limit. */
    showsUpcomingRest?: boolean;
}

export function PitchAvailabilityPill({ availability, showsUpcomingRest }: PitchAvailabilityPillProps): ReactNode {
    if (!availability) return null;
    const { canPitch, restriction, nextEligibleDate, remainingPitchCount, dayTotal } = availability;
    if (restriction === 'removed') return <Pill tone="warning" label="Already pitched" />;
    if (!canPitch || (showsUpcomingRest && dayTotal.pitchCount > 0 && needsRestAfter(availability))) {
        return <Pill tone="warning" label={`Rests until ${formatWeekday(nextEligibleDate, 'short')}`} />;
    }
    return <Pill tone="success" label={`Can pitch ${remainingPitchCount ?? formatAllowance(availability) ?? ''}`.trim()} />;
}
