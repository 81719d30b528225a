import type { Schemas } from '@homestand/shared/api/types';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useTeamMutation, useTeamQuery } from '../teams/teamQuery';

type GameRules = Schemas['GameRules'];

/** The team's saved rules, or else its age group's preset. */
export function useTeamRules(): UseQueryResult<GameRules> {
    return useTeamQuery(['rules'], (api, teamId) => api.GET('/teams/{teamId}/rules', { params: { path: { teamId } } }));
}

export function useSaveTeamRules(): UseMutationResult<GameRules, Error, GameRules> {
    return useTeamMutation((api, teamId, body: GameRules) =>
        api.PUT('/teams/{teamId}/rules', { params: { path: { teamId } }, body })
    );
}
