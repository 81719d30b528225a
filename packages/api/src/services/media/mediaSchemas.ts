import { mediaDetailsSchema } from '@homestand/shared/schemas/media';
import { z } from 'zod';
import { pageQuerySchema } from './pagination';

export const mediaVariantSchema = z.enum(['full', 'thumbnail']);
export type MediaVariant = z.output<typeof mediaVariantSchema>;

const signedPathSchema = z.string().nullable().describe('A signed path on this server, or null until the item is ready');

export const mediaSchema = z
    .object({
        id: z.uuid(),
        teamId: z.uuid(),
        albumId: z.uuid().nullable(),
        uploaderId: z.uuid().nullable(),
        uploaderName: z.string().nullable(),
        kind: z.enum(['photo', 'video']),
        status: z.enum(['processing', 'ready', 'failed']),
        url: signedPathSchema,
        thumbUrl: signedPathSchema,
        durationSec: z.number().nullable(),
        caption: z.string(),
        isHighlight: z.boolean(),
        playerIds: z.array(z.uuid()),
        createdAt: z.iso.datetime(),
        canEdit: z.boolean().describe('Whether the requester may edit or delete the item'),
    })
    .meta({ id: 'Media' });
export type Media = z.output<typeof mediaSchema>;

export const mediaPageSchema = z.object({ items: z.array(mediaSchema), nextCursor: z.int().nullable() }).meta({ id: 'MediaPage' });
export type MediaPage = z.output<typeof mediaPageSchema>;

export const mediaListQuerySchema = z.object({
    teamId: z.uuid(),
    albumId: z.uuid().optional(),
    playerId: z.uuid().optional(),
    isHighlight: z.enum(['true']).optional().describe('Lists only highlights that are ready to play'),
    ...pageQuerySchema.shape,
});
export type MediaListQuery = z.output<typeof mediaListQuerySchema>;

/** Multipart fields are strings, so the flag and the list are decoded before the rules of `mediaDetailsSchema` apply. */
export const uploadFieldsSchema = mediaDetailsSchema
    .extend({
        file: z.string().optional().meta({ format: 'binary' }),
        uploadId: z.uuid().optional().describe('Chosen by the client. A repeated upload returns the first item'),
        isHighlight: z.stringbool().default(false),
        playerIds: z
            .string()
            .default('')
            .transform((text): string[] | undefined => (text ? text.split(',') : undefined))
            .pipe(mediaDetailsSchema.shape.playerIds)
            .describe('Separated by commas'),
    })
    .meta({ id: 'MediaUpload' });

export const albumSchema = z
    .object({
        id: z.uuid(),
        title: z.string(),
        createdAt: z.iso.datetime(),
        mediaCount: z.int(),
        coverMediaId: z.uuid().nullable(),
        coverUrl: signedPathSchema,
        canEdit: z.boolean().describe('Whether the requester may rename or delete the album'),
    })
    .meta({ id: 'Album' });
export type Album = z.output<typeof albumSchema>;

export const albumPageSchema = z
    .object({
        items: z.array(albumSchema),
        nextCursor: z.int().nullable(),
        mediaCount: z.int().describe('All of the team’s items, in an album or not'),
    })
    .meta({ id: 'AlbumPage' });
export type AlbumPage = z.output<typeof albumPageSchema>;
