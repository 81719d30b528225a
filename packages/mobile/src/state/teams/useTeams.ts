import { readData } from '@homestand/shared/api/client';
import type { Schemas } from '@homestand/shared/api/types';
import { useQuery, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useApi, useSession, useSessionControls } from '../session/SessionProvider';
import { TEAM_LIST_KEY, useTeamMutation } from './teamQuery';

export function useTeams(): UseQueryResult<Schemas['Team'][]> {
    const api = useApi();
    return useQuery({ queryKey: TEAM_LIST_KEY, queryFn: () => readData(api.GET('/teams')) });
}

/** Returns a function that selects `team`, which may have just been created or joined, and shows its Home or `path`. */
export function useOpenTeam(): (team: Schemas['Team'], path?: string) => Promise<void> {
    const session = useSession();
    const { setSession } = useSessionControls();
    const queryClient = useQueryClient();
    return async (team, path) => {
        await queryClient.cancelQueries({ queryKey: TEAM_LIST_KEY });
        queryClient.setQueryData<Schemas['Team'][]>(TEAM_LIST_KEY, (teams = []) =>
            teams.some(({ id }) => id === team.id) ? teams : [...teams, team]
        );
        await setSession({ ...session, teamId: team.id });
        if (router.canDismiss()) router.dismissAll();
        router.replace('/');
        if (path) router.navigate(path);
    };
}

export function useSaveTeamSettings(): UseMutationResult<unknown, Error, Schemas['TeamSettings']> {
    return useTeamMutation((api, teamId, body: Schemas['TeamSettings']) =>
        api.PUT('/teams/{teamId}', { params: { path: { teamId } }, body })
    );
}
