import type { Schemas } from '@homestand/shared/api/types';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useTeamMutation, useTeamQuery } from '../teams/teamQuery';

type WatchLink = Schemas['WatchLink'];

export function useWatchLinks(): UseQueryResult<WatchLink[]> {
    return useTeamQuery(['watchLinks'], (api, teamId) => api.GET('/teams/{teamId}/watch-links', { params: { path: { teamId } } }));
}

export function useCreateWatchLink(): UseMutationResult<WatchLink, Error, Schemas['WatchLinkInput']> {
    return useTeamMutation((api, teamId, body: Schemas['WatchLinkInput']) =>
        api.POST('/teams/{teamId}/watch-links', { params: { path: { teamId } }, body })
    );
}

export function useRevokeWatchLink(): UseMutationResult<unknown, Error, string> {
    return useTeamMutation((api, teamId, watchLinkId: string) =>
        api.DELETE('/teams/{teamId}/watch-links/{watchLinkId}', { params: { path: { teamId, watchLinkId } } })
    );
}
