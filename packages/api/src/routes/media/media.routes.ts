import { mediaDetailsSchema } from '@homestand/shared/schemas/media';
import { z } from 'zod';
import { ApiError, parseInput } from '../../errors';
import { createMediaFileReceiver } from '../../middleware/receiveMediaFile';
import { defineRoute } from '../../routing/defineRoute';
import { deleteMedia, getMedia, listMedia, updateMedia } from '../../services/media/media.service';
import { sendMediaFile } from '../../services/media/mediaFiles';
import {
    mediaListQuerySchema,
    mediaPageSchema,
    mediaSchema,
    mediaVariantSchema,
    uploadFieldsSchema,
} from '../../services/media/mediaSchemas';
import { verifyMediaUrl } from '../../services/media/mediaUrls';
import { storeUpload } from '../../services/media/upload.service';

const teamQuerySchema = z.object({ teamId: z.uuid() });

export const mediaRoutes = [
    defineRoute({
        operationId: 'uploadMedia',
        summary: 'Upload a photo or video',
        method: 'post',
        path: '/media',
        access: 'member',
        query: teamQuerySchema,
        requestContentType: 'multipart/form-data',
        createMiddleware: (dependencies) => [createMediaFileReceiver(dependencies)],
        body: uploadFieldsSchema,
        status: 201,
        response: mediaSchema,
        handler: ({ dependencies, actor, body, request }) => {
            if (!request.file) throw new ApiError(400, 'INVALID_INPUT', 'multipart part file is missing');
            return storeUpload(dependencies, actor, { ...body, filePath: request.file.path });
        },
    }),
    defineRoute({
        operationId: 'listMedia',
        summary: 'List one page of a team’s photos and videos, newest first',
        method: 'get',
        path: '/media',
        access: 'member',
        query: mediaListQuerySchema,
        response: mediaPageSchema,
        handler: ({ dependencies, actor, query }) => listMedia(dependencies, actor, query),
    }),
    defineRoute({
        operationId: 'getMedia',
        summary: 'Get one photo or video',
        method: 'get',
        path: '/media/{id}',
        access: 'member',
        query: teamQuerySchema,
        response: mediaSchema,
        handler: ({ dependencies, actor, params }) => getMedia(dependencies, actor, params.id),
    }),
    defineRoute({
        operationId: 'updateMedia',
        summary: 'Edit the album, caption, highlight flag and tags, as the uploader or staff',
        method: 'put',
        path: '/media/{id}',
        access: 'member',
        query: teamQuerySchema,
        body: mediaDetailsSchema,
        response: mediaSchema,
        handler: ({ dependencies, actor, params, body }) => updateMedia(dependencies, actor, params.id, body),
    }),
    defineRoute({
        operationId: 'deleteMedia',
        summary: 'Delete an item and its files, as the uploader or staff',
        method: 'delete',
        path: '/media/{id}',
        access: 'member',
        query: teamQuerySchema,
        handler: ({ dependencies, actor, params }) => deleteMedia(dependencies, actor, params.id),
    }),
    defineRoute({
        operationId: 'getMediaFile',
        summary: 'Download the full or thumbnail variant with a signed URL. Supports range requests',
        method: 'get',
        path: '/media/{id}/{variant}',
        access: 'public',
        query: z.object({ expires: z.string().default(''), signature: z.string().default('') }),
        responseContentType: 'application/octet-stream',
        handler: ({ dependencies, params, query, response }) => {
            const remainingSec = verifyMediaUrl(dependencies, params, query);
            return sendMediaFile(dependencies, response, params.id, parseInput(mediaVariantSchema, params.variant), remainingSec);
        },
    }),
];
