import type { MediaDetails } from '@homestand/shared/schemas/media';
import { randomUUID } from 'expo-crypto';
import type { PickedMedia, UploadFileStore } from '../../services/device/media';
import type { AppStore } from '../store';
import { selectUploadsState, uploadActions, type QueuedUpload } from './uploadsSlice';
import { saveUploads } from './uploadStorage';

export interface UploadQueue {
    store: AppStore;
    uploadFiles: UploadFileStore;
}

export async function persistQueue({ store }: UploadQueue): Promise<void> {
    const { userId, uploads } = selectUploadsState(store.getState());
    if (userId) await saveUploads(userId, uploads);
}

/** Copies the files out of the cache and queues them. If any copy fails, such as on a full phone, none is queued. */
export async function enqueueUploads(
    queue: UploadQueue,
    teamId: string,
    files: PickedMedia[],
    details: MediaDetails
): Promise<void> {
    const uploads: QueuedUpload[] = [];
    try {
        for (const { uri, ...measurements } of files) {
            const id = randomUUID();
            uploads.push({ ...measurements, id, teamId, details, failureCount: 0, errorCode: null, nextAttemptMs: 0 });
            await queue.uploadFiles.saveFile(id, uri);
        }
    } catch (error) {
        await Promise.all(uploads.map(({ id }) => queue.uploadFiles.removeFile(id)));
        throw error;
    }
    queue.store.dispatch(uploadActions.addUploads(uploads));
    await persistQueue(queue);
}

/** The entry goes before the file, so that a kill in between never leaves an entry that cannot be sent. */
export async function removeUpload(queue: UploadQueue, uploadId: string, isCompleted = false): Promise<void> {
    queue.store.dispatch(uploadActions.removeUpload({ uploadId, isCompleted }));
    await persistQueue(queue);
    await queue.uploadFiles.removeFile(uploadId);
}
