import type { Schemas } from '@homestand/shared/api/types';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useTeam } from '../teams/TeamContext';
import { useTeamMutation, useTeamQuery } from '../teams/teamQuery';

/** One season's competitions by name. The default is the current season. */
export function useCompetitions(requestedSeasonId?: string): UseQueryResult<Schemas['Competition'][]> {
    const currentSeasonId = useTeam().seasonId;
    const seasonId = requestedSeasonId ?? currentSeasonId;
    return useTeamQuery(['competitions', seasonId], (api, teamId) =>
        api.GET('/teams/{teamId}/competitions', { params: { path: { teamId }, query: { seasonId } } })
    );
}

export function useCreateCompetition(): UseMutationResult<Schemas['Competition'], Error, Schemas['CompetitionInput']> {
    return useTeamMutation((api, teamId, body: Schemas['CompetitionInput']) =>
        api.POST('/teams/{teamId}/competitions', { params: { path: { teamId } }, body })
    );
}
