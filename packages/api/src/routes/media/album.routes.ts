import { albumInputSchema } from '@homestand/shared/schemas/media';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import { createAlbum, deleteAlbum, getAlbum, listAlbums, renameAlbum, setAlbumCover } from '../../services/media/album.service';
import { albumPageSchema, albumSchema } from '../../services/media/mediaSchemas';
import { pageQuerySchema } from '../../services/media/pagination';

export const albumRoutes = [
    defineRoute({
        operationId: 'listAlbums',
        summary: 'List one page of albums with their covers and counts, newest first',
        method: 'get',
        path: '/teams/{teamId}/albums',
        access: 'member',
        query: pageQuerySchema,
        response: albumPageSchema,
        handler: ({ dependencies, actor, query }) => listAlbums(dependencies, actor, query),
    }),
    defineRoute({
        operationId: 'getAlbum',
        summary: 'Get one album with its cover and count',
        method: 'get',
        path: '/teams/{teamId}/albums/{albumId}',
        access: 'member',
        response: albumSchema,
        handler: ({ dependencies, actor, params }) => getAlbum(dependencies, actor, params.albumId),
    }),
    defineRoute({
        operationId: 'createAlbum',
        summary: 'Create an album',
        method: 'post',
        path: '/teams/{teamId}/albums',
        access: 'member',
        body: albumInputSchema,
        status: 201,
        response: albumSchema,
        handler: ({ dependencies, actor, body }) => createAlbum(dependencies, actor, body.title),
    }),
    defineRoute({
        operationId: 'renameAlbum',
        summary: 'Rename an album, as its creator or staff',
        method: 'put',
        path: '/teams/{teamId}/albums/{albumId}',
        access: 'member',
        body: albumInputSchema,
        response: albumSchema,
        handler: ({ dependencies, actor, params, body }) => renameAlbum(dependencies, actor, params.albumId, body.title),
    }),
    defineRoute({
        operationId: 'setAlbumCover',
        summary: 'Choose one of an album’s items as its cover, as its creator or staff',
        method: 'put',
        path: '/teams/{teamId}/albums/{albumId}/cover',
        access: 'member',
        body: z.object({ mediaId: z.uuid() }),
        handler: ({ dependencies, actor, params, body }) => setAlbumCover(dependencies, actor, params.albumId, body.mediaId),
    }),
    defineRoute({
        operationId: 'deleteAlbum',
        summary: 'Delete an album and keep its media, as its creator or staff',
        method: 'delete',
        path: '/teams/{teamId}/albums/{albumId}',
        access: 'member',
        handler: ({ dependencies, actor, params }) => deleteAlbum(dependencies, actor, params.albumId),
    }),
];
