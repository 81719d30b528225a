import type { Schemas } from '@homestand/shared/api/types';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useTeamMutation, useTeamQuery } from '../teams/teamQuery';

/** The address is a credential, so it is not written to the device. */
export function useCalendarFeed(): UseQueryResult<Schemas['CalendarFeed']> {
    return useTeamQuery(
        ['calendarFeed'],
        (api, teamId) => api.GET('/teams/{teamId}/calendar-feed', { params: { path: { teamId } } }),
        {
            meta: { isPersisted: false },
        }
    );
}

export function useCreateCalendarFeed(): UseMutationResult<Schemas['CalendarFeed'], Error, void> {
    return useTeamMutation((api, teamId) => api.PUT('/teams/{teamId}/calendar-feed', { params: { path: { teamId } } }));
}

export function useRevokeCalendarFeed(): UseMutationResult<unknown, Error, void> {
    return useTeamMutation((api, teamId) => api.DELETE('/teams/{teamId}/calendar-feed', { params: { path: { teamId } } }));
}
