import { randomUUID } from 'node:crypto';
import type { MediaDetails } from '@homestand/shared/schemas/media';
import type { Dependencies } from '../../dependencies';
import { enqueueJob } from '../../jobs/queue';
import type { MemberActor } from '../actors';
import { inspectUpload } from './inspectUpload';
import { getMedia, resolveMediaDetails } from './media.service';
import { getMediaFileKey, removeMediaFiles } from './mediaFiles';
import type { Media } from './mediaSchemas';
import { processMediaJobType } from './processing.service';

interface Upload extends MediaDetails {
    /** A file in a temporary directory of the media storage. */
    filePath: string;
    uploadId?: string;
}

/** Stores the file and enqueues its processing. A repeated `uploadId` returns the item that it first created. */
export async function storeUpload(dependencies: Dependencies, actor: MemberActor, upload: Upload): Promise<Media> {
    const { config, database, clock, mediaStorage } = dependencies;
    const { teamId, userId: uploaderId } = actor;
    const { filePath, uploadId } = upload;
    const { kind, durationSec } = await inspectUpload(config, filePath);
    const newId = randomUUID();

    try {
        const mediaId = await database.transaction().execute(async (transaction) => {
            const details = await resolveMediaDetails(transaction, { teamId, kind }, upload);
            const createdAt = clock.now().toISOString();
            const { id } = await transaction
                .insertInto('media')
                .values({ ...details, id: newId, teamId, uploaderId, uploadId, kind, durationSec, createdAt })
                // The update changes nothing, but makes the statement return the existing row.
                .onConflict((conflict) => conflict.columns(['uploaderId', 'teamId', 'uploadId']).doUpdateSet({ teamId }))
                .returning('id')
                .executeTakeFirstOrThrow();
            if (id === newId) {
                // One serial queue for each kind leaves workers free for other jobs, and no photo waits for a video.
                await enqueueJob(transaction, processMediaJobType, { mediaId: id }, { queueName: `media:${kind}` });
                await mediaStorage.saveFile(getMediaFileKey(id, 'original'), filePath);
            }
            return id;
        });
        return getMedia(dependencies, actor, mediaId);
    } catch (error) {
        await removeMediaFiles(dependencies, [newId]);
        throw error;
    }
}
