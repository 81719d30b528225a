import type { Schemas } from '@homestand/shared/api/types';
import { useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useSocketEvent } from '../realtime/RealtimeProvider';
import { useTeam } from '../teams/TeamContext';
import { getTeamQueryKey, useTeamMutation, useTeamQuery } from '../teams/teamQuery';

const TRANSITION_STATUSES = ['connecting', 'reconnecting'];
const TRANSITION_POLL_INTERVAL_MS = 5_000;
const STREAM_PATH = '/teams/{teamId}/games/{gameId}/stream';

/** Follows `stream:status`, which arrives while the screen also uses `useGameLog`. It holds a credential, so it is not stored. */
export function useStream(gameId: string): UseQueryResult<Schemas['StreamDetails']> {
    const queryClient = useQueryClient();
    const key = ['stream', gameId];
    const queryKey = getTeamQueryKey(useTeam().id, key);
    useSocketEvent('stream:status', (state) => {
        if (state.gameId === gameId) void queryClient.invalidateQueries({ queryKey });
    });
    return useTeamQuery(key, (api, teamId) => api.GET(STREAM_PATH, { params: { path: { teamId, gameId } } }), {
        meta: { isPersisted: false },
        staleTime: 0,
        // Covers a change that happens before the socket has joined the game's room.
        refetchInterval: ({ state }) =>
            state.data && TRANSITION_STATUSES.includes(state.data.status) ? TRANSITION_POLL_INTERVAL_MS : false,
    });
}

export function useStartStream(gameId: string): UseMutationResult<unknown, Error, void> {
    return useTeamMutation((api, teamId) => api.POST(STREAM_PATH, { params: { path: { teamId, gameId } } }));
}

export function useDeleteRecording(gameId: string): UseMutationResult<unknown, Error, void> {
    return useTeamMutation((api, teamId) =>
        api.DELETE('/teams/{teamId}/games/{gameId}/recording', { params: { path: { teamId, gameId } } })
    );
}
