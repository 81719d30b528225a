import path from 'node:path';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import type { JobType } from '../../jobs/queue';
import { announceMedia } from './announceMedia';
import { getMediaFileKey, removeMediaFiles } from './mediaFiles';
import type { Media } from './mediaSchemas';
import { convertPhoto, createPhotoThumbnail } from './photoFiles';
import { createVideoThumbnail, transcodeVideo } from './videoFiles';

export const processMediaJobType: JobType<{ mediaId: string }> = {
    name: 'processMedia',
    payloadSchema: z.object({ mediaId: z.uuid() }),
};

function createVariants(
    { config, mediaStorage }: Dependencies,
    { id, kind }: Pick<Media, 'id' | 'kind'>,
    signal?: AbortSignal
): Promise<void> {
    const originalPath = mediaStorage.getPath(getMediaFileKey(id, 'original'));
    return mediaStorage.withTemporaryDirectory(async (directory) => {
        const fullPath = path.join(directory, 'full');
        const thumbnailPath = path.join(directory, 'thumbnail');
        if (kind === 'photo') {
            await convertPhoto(originalPath, fullPath, signal);
            await createPhotoThumbnail(fullPath, thumbnailPath);
        } else {
            await transcodeVideo(config, originalPath, fullPath, signal);
            await createVideoThumbnail(config, fullPath, thumbnailPath);
        }
        await mediaStorage.saveFile(getMediaFileKey(id, 'full'), fullPath);
        await mediaStorage.saveFile(getMediaFileKey(id, 'thumbnail'), thumbnailPath);
    });
}

/** A failed system call or a full disk is not the file's fault. ffmpeg and sharp report the latter only as text. */
function isServerFault(error: NodeJS.ErrnoException): boolean {
    return error.syscall !== undefined || /no space left on device/i.test(error.message);
}

/** Rejects on a shutdown or a server fault, so that the original stays and the job runs again. */
async function convertMedia(
    dependencies: Dependencies,
    media: Pick<Media, 'id' | 'kind'>,
    signal?: AbortSignal
): Promise<'ready' | 'failed'> {
    try {
        await createVariants(dependencies, media, signal);
        return 'ready';
    } catch (error) {
        signal?.throwIfAborted();
        if (isServerFault(error as NodeJS.ErrnoException)) throw error;
        dependencies.logger.warn({ err: error, mediaId: media.id }, 'media conversion failed');
        return 'failed';
    }
}

/** Replaces the original with the files that are served. Safe to repeat after an interruption. */
export async function processMedia(dependencies: Dependencies, mediaId: string, signal?: AbortSignal): Promise<void> {
    const { database, mediaStorage, realtime } = dependencies;
    let media = await database.selectFrom('media').selectAll().where('id', '=', mediaId).executeTakeFirst();
    if (media?.status === 'processing') {
        const status = await convertMedia(dependencies, media, signal);
        media = await database.updateTable('media').set({ status }).where('id', '=', mediaId).returningAll().executeTakeFirst();
    }

    if (media?.status === 'ready') {
        await mediaStorage.removeFiles(getMediaFileKey(mediaId, 'original'));
        await announceMedia(dependencies, media);
    } else {
        // The item failed, or it was deleted while its files were being written.
        await removeMediaFiles(dependencies, [mediaId]);
        if (media) realtime.emit(`team:${media.teamId}`, 'team:changed', { teamId: media.teamId });
    }
}
