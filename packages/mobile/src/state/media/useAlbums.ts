import type { Schemas } from '@homestand/shared/api/types';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useTeamMutation, useTeamQuery } from '../teams/teamQuery';

export function useAlbums(): UseQueryResult<Schemas['AlbumList']> {
    return useTeamQuery(['albums'], (api, teamId) => api.GET('/teams/{teamId}/albums', { params: { path: { teamId } } }));
}

export function useAlbum(albumId: string | null | undefined): Schemas['Album'] | undefined {
    return useAlbums().data?.albums.find(({ id }) => id === albumId);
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
