import type { Schemas } from '@homestand/shared/api/types';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useTeamMutation, useTeamQuery } from '../teams/teamQuery';

type Season = Schemas['Season'];

/** The team's seasons, latest first. */
export function useSeasons(): UseQueryResult<Season[]> {
    return useTeamQuery(['seasons'], (api, teamId) => api.GET('/teams/{teamId}/seasons', { params: { path: { teamId } } }));
}

export function useStartSeason(): UseMutationResult<Season, Error, Schemas['NewSeasonInput']> {
    return useTeamMutation((api, teamId, body: Schemas['NewSeasonInput']) =>
        api.POST('/teams/{teamId}/seasons', { params: { path: { teamId } }, body })
    );
}

export function useUpdateSeason(seasonId: string): UseMutationResult<Season, Error, Schemas['SeasonInput']> {
    return useTeamMutation((api, teamId, body: Schemas['SeasonInput']) =>
        api.PUT('/teams/{teamId}/seasons/{seasonId}', { params: { path: { teamId, seasonId } }, body })
    );
}

export function useSetCurrentSeason(): UseMutationResult<Season, Error, string> {
    return useTeamMutation((api, teamId, seasonId: string) =>
        api.PUT('/teams/{teamId}/seasons/{seasonId}/current', { params: { path: { teamId, seasonId } } })
    );
}
