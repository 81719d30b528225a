import type { Schemas } from '@homestand/shared/api/types';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useTeamMutation, useTeamQuery } from '../teams/teamQuery';

type Player = Schemas['Player'];

/** Active and archived players, by jersey number. */
export function usePlayers(): UseQueryResult<Player[]> {
    return useTeamQuery(['players'], (api, teamId) => api.GET('/teams/{teamId}/players', { params: { path: { teamId } } }));
}

/** Adds a player, or edits the one with `playerId`. */
export function useSavePlayer(playerId?: string): UseMutationResult<Player, Error, Schemas['PlayerInput']> {
    return useTeamMutation((api, teamId, body: Schemas['PlayerInput']) =>
        playerId
            ? api.PUT('/teams/{teamId}/players/{playerId}', { params: { path: { teamId, playerId } }, body })
            : api.POST('/teams/{teamId}/players', { params: { path: { teamId } }, body })
    );
}

export function useSetPlayerArchived(playerId: string): UseMutationResult<Player, Error, boolean> {
    return useTeamMutation((api, teamId, archived: boolean) =>
        api.PUT('/teams/{teamId}/players/{playerId}/archived', { params: { path: { teamId, playerId } }, body: { archived } })
    );
}
