import type { Schemas } from '@homestand/shared/api/types';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useTeamMutation, useTeamQuery } from '../teams/teamQuery';

const CLIPS_PATH = '/teams/{teamId}/games/{gameId}/clips';

type ClipPreference = Schemas['ClipPreference'];

export function useClips(gameId: string): UseQueryResult<Schemas['Clip'][]> {
    return useTeamQuery(['clips', gameId], (api, teamId) => api.GET(CLIPS_PATH, { params: { path: { teamId, gameId } } }));
}

export function useCreateClip(gameId: string): UseMutationResult<unknown, Error, void> {
    return useTeamMutation((api, teamId) => api.POST(CLIPS_PATH, { params: { path: { teamId, gameId } } }));
}

export function useClipPreferences(): UseQueryResult<ClipPreference[]> {
    return useTeamQuery(['clipPreferences'], (api, teamId) =>
        api.GET('/teams/{teamId}/clip-preferences', { params: { path: { teamId } } })
    );
}

export function useSetClipPreference(playerId: string): UseMutationResult<unknown, Error, boolean> {
    return useTeamMutation((api, teamId, isEnabled: boolean) =>
        api.PUT('/teams/{teamId}/clip-preferences/{playerId}', { params: { path: { teamId, playerId } }, body: { isEnabled } })
    );
}
