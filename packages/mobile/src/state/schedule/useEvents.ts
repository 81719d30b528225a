import type { Schemas } from '@homestand/shared/api/types';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTeam } from '../teams/TeamContext';
import { useTeamQuery } from '../teams/teamQuery';

type TeamEvent = Schemas['TeamEvent'];

/** One season's events by start. The default is the current season. */
export function useEvents(requestedSeasonId?: string): UseQueryResult<TeamEvent[]> {
    const currentSeasonId = useTeam().seasonId;
    const seasonId = requestedSeasonId ?? currentSeasonId;
    return useTeamQuery(['events', seasonId], (api, teamId) =>
        api.GET('/teams/{teamId}/events', { params: { path: { teamId }, query: { seasonId } } })
    );
}

/** Prefers the schedule's copy, so that offline an event opens as the agenda shows it, whether or not it was opened before. */
export function useEvent(eventId: string): UseQueryResult<TeamEvent> {
    const events = useEvents();
    const listedEvent = events.data?.find(({ id }) => id === eventId);
    return useTeamQuery(
        ['event', eventId],
        (api, teamId) => api.GET('/teams/{teamId}/events/{eventId}', { params: { path: { teamId, eventId } } }),
        { initialData: listedEvent, initialDataUpdatedAt: 0, select: (fetchedEvent) => listedEvent ?? fetchedEvent }
    );
}
