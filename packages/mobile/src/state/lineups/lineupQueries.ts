import type { Schemas } from '@homestand/shared/api/types';
import type { QueryClient, UseQueryResult } from '@tanstack/react-query';
import { useIsStaff, useTeam } from '../teams/TeamContext';
import { getTeamQueryKey, useTeamQuery } from '../teams/teamQuery';

type GameLineup = Schemas['GameLineup'];

const LINEUPS_KEY = ['lineups'];
const UPCOMING_LINEUPS_KEY = [...LINEUPS_KEY, 'upcoming'];

/** What `QueryBoundary` needs of a query. */
export type DerivedQuery<Data> = Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };

export function useUpcomingLineups(): UseQueryResult<GameLineup[]> {
    return useTeamQuery(UPCOMING_LINEUPS_KEY, (api, teamId) =>
        api.GET('/teams/{teamId}/lineups', { params: { path: { teamId } } })
    );
}

/** The server's lineup: from the cached list of the next games, or else fetched alone. */
export function useSavedLineup(eventId: string): DerivedQuery<GameLineup> {
    const upcomingQuery = useUpcomingLineups();
    const listedLineup = upcomingQuery.data?.find((lineup) => lineup.eventId === eventId);
    const singleQuery = useTeamQuery(
        [...LINEUPS_KEY, eventId],
        (api, teamId) => api.GET('/teams/{teamId}/events/{eventId}/lineup', { params: { path: { teamId, eventId } } }),
        { enabled: !listedLineup && !upcomingQuery.isPending }
    );
    return listedLineup ? { data: listedLineup, error: null, refetch: upcomingQuery.refetch } : singleQuery;
}

/** Cancels running fetches first, since one that started before the save would bring back the older version. */
export async function cacheSavedLineup(queryClient: QueryClient, teamId: string, lineup: GameLineup): Promise<void> {
    const queryKey = getTeamQueryKey(teamId, LINEUPS_KEY);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData([...queryKey, lineup.eventId], lineup);
    queryClient.setQueryData<GameLineup[]>(getTeamQueryKey(teamId, UPCOMING_LINEUPS_KEY), (lineups) =>
        lineups?.map((listedLineup) => (listedLineup.eventId === lineup.eventId ? lineup : listedLineup))
    );
    void queryClient.invalidateQueries({ queryKey });
}

/** The current season's innings by player. It is never fetched for a parent. */
export function usePlayingTime(): UseQueryResult<Schemas['PlayingTime'][]> {
    const { seasonId } = useTeam();
    return useTeamQuery(
        ['playingTime', seasonId],
        (api, teamId) => api.GET('/teams/{teamId}/playing-time', { params: { path: { teamId }, query: { seasonId } } }),
        { enabled: useIsStaff() }
    );
}
