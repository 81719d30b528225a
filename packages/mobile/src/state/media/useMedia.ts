import { readData } from '@homestand/shared/api/client';
import type { Schemas } from '@homestand/shared/api/types';
import { useInfiniteQuery, type UseInfiniteQueryResult, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../session/SessionProvider';
import { useTeam } from '../teams/TeamContext';
import { getTeamQueryKey, useTeamMutation, useTeamQuery } from '../teams/teamQuery';

type Media = Schemas['Media'];

/** These queries grow with use, so they stay out of device storage and leave memory after a while. */
const TRANSIENT_OPTIONS = { meta: { isPersisted: false }, gcTime: 30 * 60_000 };

export type MediaFilter = { albumId?: string; playerId?: string; isHighlight?: 'true' };

export type MediaListQuery = Pick<UseInfiniteQueryResult<Media[]>, 'data' | 'error' | 'isPending' | 'refetch'> & {
    loadNextPage(): void;
};

/** The pages that have been loaded, as one list with the newest first. */
export function useMediaList(filter: MediaFilter): MediaListQuery {
    const api = useApi();
    const teamId = useTeam().id;
    const { data, error, isPending, isFetching, hasNextPage, refetch, fetchNextPage } = useInfiniteQuery({
        ...TRANSIENT_OPTIONS,
        queryKey: getTeamQueryKey(teamId, ['media', 'list', filter]),
        queryFn: ({ pageParam: cursor }) => readData(api.GET('/media', { params: { query: { ...filter, teamId, cursor } } })),
        initialPageParam: undefined as number | undefined,
        getNextPageParam: ({ nextCursor }) => nextCursor,
        select: flattenPages,
    });

    function loadNextPage(): void {
        // Waits for a refetch in flight, which fetching the next page would cancel.
        const whenIdle = isFetching ? refetch({ cancelRefetch: false }) : Promise.resolve();
        if (hasNextPage) void whenIdle.then(() => fetchNextPage({ cancelRefetch: false }));
    }
    return { data, error, isPending, refetch, loadNextPage };
}

function flattenPages({ pages }: { pages: Schemas['MediaPage'][] }): Media[] {
    return pages.flatMap(({ items }) => items);
}

/** The newest `limit` items. They are kept on the device. */
export function useMediaPreview(filter: MediaFilter, limit: number): UseQueryResult<Schemas['MediaPage']> {
    return useTeamQuery(['media', 'preview', filter, limit], (api, teamId) =>
        api.GET('/media', { params: { query: { ...filter, teamId, limit } } })
    );
}

export function useMediaItem(id: string, isEnabled = true): UseQueryResult<Media> {
    return useTeamQuery(
        ['media', 'item', id],
        (api, teamId) => api.GET('/media/{id}', { params: { path: { id }, query: { teamId } } }),
        { ...TRANSIENT_OPTIONS, enabled: isEnabled }
    );
}

export function useUpdateMedia(id: string): UseMutationResult<Media, Error, Schemas['MediaDetails']> {
    return useTeamMutation((api, teamId, body: Schemas['MediaDetails']) =>
        api.PUT('/media/{id}', { params: { path: { id }, query: { teamId } }, body })
    );
}

export function useDeleteMedia(): UseMutationResult<unknown, Error, string> {
    return useTeamMutation((api, teamId, id: string) => api.DELETE('/media/{id}', { params: { path: { id }, query: { teamId } } }));
}
