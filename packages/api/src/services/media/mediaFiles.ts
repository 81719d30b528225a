import type { Response } from 'express';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../errors';
import type { MediaVariant } from './mediaSchemas';

function getMediaDirectoryKey(mediaId: string): string {
    return `items/${mediaId}`;
}

/** `original` is the upload as received. It can hold a location, so it is never served and is removed after processing. */
export function getMediaFileKey(mediaId: string, variant: MediaVariant | 'original'): string {
    return `${getMediaDirectoryKey(mediaId)}/${variant}`;
}

export async function removeMediaFiles({ mediaStorage }: Dependencies, mediaIds: string[]): Promise<void> {
    for (const mediaId of mediaIds) await mediaStorage.removeFiles(getMediaDirectoryKey(mediaId));
}

/** Answers range and conditional requests. The caller authorizes. With `maxAgeSec`, the client need not revalidate. */
export async function sendMediaFile(
    { database, mediaStorage }: Dependencies,
    response: Response,
    mediaId: string,
    variant: MediaVariant,
    maxAgeSec?: number
): Promise<void> {
    const { kind } = await database
        .selectFrom('media')
        .select('kind')
        .where((expression) => expression.and({ id: mediaId, status: 'ready' }))
        .executeTakeFirstOrThrow(() => createNotFoundError('mediaId', mediaId));
    const headers = {
        'Content-Type': kind === 'video' && variant === 'full' ? 'video/mp4' : 'image/jpeg',
        'Cache-Control': maxAgeSec ? `private, max-age=${maxAgeSec}, immutable` : 'private, no-cache',
    };
    // MEDIA_DIRECTORY may lie below a directory whose name starts with a dot. Express passes errors to the error handler.
    response.sendFile(mediaStorage.getPath(getMediaFileKey(mediaId, variant)), { headers, dotfiles: 'allow' });
}
