import { readData } from '@homestand/shared/api/client';
import type { Schemas } from '@homestand/shared/api/types';
import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useApi, useSession, useSessionControls } from '../session/SessionProvider';
import { TEAM_LIST_KEY } from './teamQuery';

export function useTeams(): UseQueryResult<Schemas['Team'][]> {
    const api = useApi();
    return useQuery({ queryKey: TEAM_LIST_KEY, queryFn: () => readData(api.GET('/teams')) });
}

/** Returns a function that selects `team`, which may have just been created or joined, and shows its Home. */
export function useOpenTeam(): (team: Schemas['Team']) => Promise<void> {
    const session = useSession();
    const { setSession } = useSessionControls();
    const queryClient = useQueryClient();
    return async (team) => {
        await queryClient.cancelQueries({ queryKey: TEAM_LIST_KEY });
        queryClient.setQueryData<Schemas['Team'][]>(TEAM_LIST_KEY, (teams = []) =>
            teams.some(({ id }) => id === team.id) ? teams : [...teams, team]
        );
        await setSession({ ...session, teamId: team.id });
        if (router.canDismiss()) router.dismissAll();
        router.replace('/');
    };
}
