import { readData, type ApiClient } from '@homestand/shared/api/client';
import { useInfiniteQuery, type InfiniteData, type QueryKey, type UseQueryOptions } from '@tanstack/react-query';
import { useApi } from '../session/SessionProvider';
import { useTeam } from '../teams/TeamContext';
import { getTeamQueryKey } from '../teams/teamQuery';

interface Page {
    items: unknown[];
    nextCursor: number | null;
}

export interface PagedQuery<Data extends Page> {
    /** The first page, with the `items` and `nextCursor` of all loaded pages. */
    data: Data | undefined;
    error: Error | null;
    isPending: boolean;
    refetch(): unknown;
    loadNextPage(): void;
}

function mergePages<Data extends Page>({ pages }: InfiniteData<Data>): Data {
    return pages.reduce((merged, { items, nextCursor }) => ({ ...merged, items: [...merged.items, ...items], nextCursor }));
}

/** Reads a list of the selected team that the server pages with a cursor. */
export function usePagedQuery<Data extends Page>(
    key: QueryKey,
    requestPage: (api: ApiClient, teamId: string, cursor?: number) => Promise<{ data?: Data }>,
    options: Pick<UseQueryOptions, 'meta' | 'gcTime'> = {}
): PagedQuery<Data> {
    const api = useApi();
    const teamId = useTeam().id;
    const { data, error, isPending, isFetching, hasNextPage, refetch, fetchNextPage } = useInfiniteQuery({
        ...options,
        queryKey: getTeamQueryKey(teamId, key),
        queryFn: ({ pageParam: cursor }) => readData(requestPage(api, teamId, cursor)),
        initialPageParam: undefined as number | undefined,
        getNextPageParam: ({ nextCursor }) => nextCursor,
        select: mergePages<Data>,
    });

    function loadNextPage(): void {
        // Waits for a refetch in flight, which fetching the next page would cancel.
        const whenIdle = isFetching ? refetch({ cancelRefetch: false }) : Promise.resolve();
        if (hasNextPage) void whenIdle.then(() => fetchNextPage({ cancelRefetch: false }));
    }
    return { data, error, isPending, refetch, loadNextPage };
}
