import type { Schemas } from '@homestand/shared/api/types';
import { useQueryClient, type InfiniteData, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useTeam } from '../teams/TeamContext';
import { getTeamQueryKey, useTeamMutation, useTeamQuery } from '../teams/teamQuery';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

const ALBUM_LIST_KEY = ['albums', 'list'];

export function useAlbumList(): PagedQuery<Schemas['AlbumPage']> {
    return usePagedQuery(ALBUM_LIST_KEY, (api, teamId, cursor) =>
        api.GET('/teams/{teamId}/albums', { params: { path: { teamId }, query: { cursor } } })
    );
}

/** Starts from the album's entry in the cached list, if it has one, so that its title shows at once and while offline. */
export function useAlbum(albumId: string | null): UseQueryResult<Schemas['Album']> {
    const queryClient = useQueryClient();
    const list = queryClient.getQueryState<InfiniteData<Schemas['AlbumPage']>>(getTeamQueryKey(useTeam().id, ALBUM_LIST_KEY));
    return useTeamQuery(
        ['albums', 'item', albumId],
        (api, teamId) => api.GET('/teams/{teamId}/albums/{albumId}', { params: { path: { teamId, albumId: albumId ?? '' } } }),
        {
            enabled: albumId !== null,
            initialData: list?.data?.pages.flatMap(({ items }) => items).find(({ id }) => id === albumId),
            initialDataUpdatedAt: 0,
        }
    );
}

/** Creates an album, or renames the one with `albumId`. */
export function useSaveAlbum(albumId?: string): UseMutationResult<Schemas['Album'], Error, Schemas['AlbumInput']> {
    return useTeamMutation((api, teamId, body: Schemas['AlbumInput']) =>
        albumId
            ? api.PUT('/teams/{teamId}/albums/{albumId}', { params: { path: { teamId, albumId } }, body })
            : api.POST('/teams/{teamId}/albums', { params: { path: { teamId } }, body })
    );
}

export function useSetAlbumCover(): UseMutationResult<unknown, Error, { albumId: string; mediaId: string }> {
    return useTeamMutation((api, teamId, { albumId, mediaId }: { albumId: string; mediaId: string }) =>
        api.PUT('/teams/{teamId}/albums/{albumId}/cover', { params: { path: { teamId, albumId } }, body: { mediaId } })
    );
}

export function useDeleteAlbum(albumId: string): UseMutationResult<unknown, Error, void> {
    return useTeamMutation((api, teamId) =>
        api.DELETE('/teams/{teamId}/albums/{albumId}', { params: { path: { teamId, albumId } } })
    );
}
