import { z } from 'zod';
import { createRequiredTextSchema, createTextSchema } from './text';

export const MAXIMUM_CAPTION_LENGTH = 200;
export const MAXIMUM_ALBUM_TITLE_LENGTH = 40;
const MAXIMUM_TAGGED_PLAYER_COUNT = 50;

export const mediaDetailsSchema = z
    .object({
        albumId: z.uuid().nullable().default(null),
        caption: createTextSchema(MAXIMUM_CAPTION_LENGTH).default(''),
        /** Ignored for a photo, because the highlight feed holds only videos. */
        isHighlight: z.boolean().default(false),
        playerIds: z
            .array(z.uuid())
            .max(MAXIMUM_TAGGED_PLAYER_COUNT, `Tag ${MAXIMUM_TAGGED_PLAYER_COUNT} players or fewer.`)
            .default([]),
    })
    .meta({ id: 'MediaDetails' });
export type MediaDetails = z.output<typeof mediaDetailsSchema>;

export const albumInputSchema = z
    .object({ title: createRequiredTextSchema(MAXIMUM_ALBUM_TITLE_LENGTH, 'Enter a name for the album.') })
    .meta({ id: 'AlbumInput' });
