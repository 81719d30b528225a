import type { ReactNode } from 'react';
import { usePlayingTime, useUpcomingLineups } from '../../state/lineups/lineupQueries';
import { usePitchingHistory } from '../../state/pitching/pitchingQueries';
import { usePlayers } from '../../state/roster/usePlayers';
import { useTeamRules } from '../../state/rules/useTeamRules';
import { useEvents } from '../../state/schedule/useEvents';
import { useRsvps } from '../../state/schedule/useRsvps';
import { useIsStaff } from '../../state/teams/TeamContext';

/** Enough for a doubleheader. */
const RSVP_GAME_COUNT = 2;

function RsvpPrefetch({ eventId }: { eventId: string }): null {
    useRsvps(eventId);
    return null;
}

function StaffPrefetch(): ReactNode {
    usePlayers();
    useTeamRules();
    usePitchingHistory();
    usePlayingTime();
    const events = useEvents().data ?? [];
    const lineups = useUpcomingLineups().data ?? [];
    return events
        .filter(({ id, status }) => status === 'scheduled' && lineups.some(({ eventId }) => eventId === id))
        .slice(0, RSVP_GAME_COUNT)
        .map(({ id }) => <RsvpPrefetch key={id} eventId={id} />);
}

/** Keeps what staff need to edit a lineup and start a game in the persisted cache, whichever screens were opened. */
export function GameDayPrefetch(): ReactNode {
    return useIsStaff() && <StaffPrefetch />;
}
