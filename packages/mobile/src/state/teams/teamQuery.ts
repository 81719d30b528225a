import { readData, type ApiClient } from '@homestand/shared/api/client';
import {
    useMutation,
    useQuery,
    useQueryClient,
    type QueryClient,
    type QueryKey,
    type UseMutationOptions,
    type UseMutationResult,
    type UseQueryOptions,
    type UseQueryResult,
} from '@tanstack/react-query';
import { useApi } from '../session/SessionProvider';
import { useTeam } from './TeamContext';

export const TEAM_LIST_KEY = ['teams'];

type TeamRequest<Data, Input = void> = (api: ApiClient, teamId: string, input: Input) => Promise<{ data?: Data }>;

export function getTeamQueryKey(teamId: string, key: QueryKey = []): QueryKey {
    return ['team', teamId, ...key];
}

/** Marks all of a team's data stale and refetches what is on screen, so that no list can miss a change. */
export async function invalidateTeam(queryClient: QueryClient, teamId: string): Promise<void> {
    await Promise.all([TEAM_LIST_KEY, getTeamQueryKey(teamId)].map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** Reads the selected team's data. It is kept on the device unless `meta.isPersisted` is false. */
export function useTeamQuery<Data>(
    key: QueryKey,
    request: TeamRequest<Data>,
    options: Omit<UseQueryOptions<Data>, 'queryKey' | 'queryFn'> = {}
): UseQueryResult<Data> {
    const api = useApi();
    const teamId = useTeam().id;
    return useQuery({ ...options, queryKey: getTeamQueryKey(teamId, key), queryFn: () => readData(request(api, teamId)) });
}

/** Changes the selected team's data. It resolves once the queries on screen show the change. */
export function useTeamMutation<Data, Input = void>(
    request: TeamRequest<Data, Input>,
    options: Pick<UseMutationOptions, 'scope'> = {}
): UseMutationResult<Data, Error, Input> {
    const api = useApi();
    const teamId = useTeam().id;
    const queryClient = useQueryClient();
    return useMutation({
        ...options,
        mutationFn: (input: Input) => readData(request(api, teamId, input)),
        onSuccess: () => invalidateTeam(queryClient, teamId),
    });
}
