import type { Schemas } from '@homestand/shared/api/types';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useTeamMutation, useTeamQuery } from '../teams/teamQuery';
import { usePagedQuery, type PagedQuery } from './usePagedQuery';

type Media = Schemas['Media'];

/** These queries grow with use, so they stay out of device storage and leave memory after a while. */
const TRANSIENT_OPTIONS = { meta: { isPersisted: false }, gcTime: 30 * 60_000 };

export type MediaFilter = { albumId?: string; playerId?: string; isHighlight?: 'true' };

export function useMediaList(filter: MediaFilter): PagedQuery<Schemas['MediaPage']> {
    return usePagedQuery(
        ['media', 'list', filter],
        (api, teamId, cursor) => api.GET('/media', { params: { query: { ...filter, teamId, cursor } } }),
        TRANSIENT_OPTIONS
    );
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
