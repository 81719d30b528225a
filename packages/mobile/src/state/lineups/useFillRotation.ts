import { applyPlannedGames } from '@homestand/shared/lineup/plannedWorkload';
import type { Rotation } from '@homestand/shared/lineup/rotation';
import { getCalendarDate } from '@homestand/shared/pitching/calendarDates';
import { usePitchingDay } from '../pitching/usePitchingDay';
import { useEvents } from '../schedule/useEvents';
import { useTeam } from '../teams/TeamContext';
import { useLineupDraftState } from './lineupDrafts';
import { useUpcomingLineups } from './lineupQueries';
import type { LineupEditor } from './useLineupEditor';

/** Returns a function that gives the rotation to fill, which also counts the pitching planned for earlier, unplayed games. */
export function useFillRotation({ event, rotation }: LineupEditor): () => Rotation {
    const { timeZone } = useTeam();
    const day = usePitchingDay(event.id);
    const events = useEvents().data ?? [];
    const lineups = useUpcomingLineups().data ?? [];
    const { drafts } = useLineupDraftState();

    return () => {
        if (!day) return rotation;
        const plannedGames = events.flatMap(({ id, start, status }) => {
            const isUnplayed = status === 'scheduled' && !day.history.outings.some(({ sourceId }) => sourceId === id);
            const lineup = drafts[id]?.lineup ?? lineups.find(({ eventId }) => eventId === id);
            return isUnplayed && lineup && start < event.start
                ? { date: getCalendarDate(start, timeZone), defense: lineup.defense }
                : [];
        });
        return applyPlannedGames(rotation, day.history, day.date, plannedGames);
    };
}
