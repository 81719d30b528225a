import { sql } from 'kysely';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { removeMediaFiles } from '../services/media/mediaFiles';
import { processMedia, processMediaJobType } from '../services/media/processing.service';
import { TRANSCODE_TIMEOUT_MS } from '../services/media/videoFiles';
import { defineJob, type Job } from './defineJob';

/** Longer than the server's request timeout, so that no upload in progress loses its directory. */
const TEMPORARY_DIRECTORY_MAX_AGE_MS = 3 * 60 * 60_000;
const PROCESSING_LOCK_MAX_AGE_MS = TRANSCODE_TIMEOUT_MS + 5 * 60_000;

/** Enqueued by the `media_deleted` trigger. */
const removeMediaFilesJobType = { name: 'removeMediaFiles', payloadSchema: z.object({ mediaIds: z.array(z.uuid()) }) };

/** Cleans up after a killed server. Its processing job would otherwise block that job's queue for four hours. */
async function recoverInterruptedMedia({ database, clock, mediaStorage }: Dependencies): Promise<void> {
    const nowMs = clock.now().getTime();
    await sql`SELECT graphile_worker.force_unlock_workers(array_agg(locked_by)) FROM graphile_worker.jobs
        WHERE task_identifier = ${processMediaJobType.name} AND locked_at < ${new Date(nowMs - PROCESSING_LOCK_MAX_AGE_MS)}
    `.execute(database);
    await mediaStorage.removeTemporaryDirectories(new Date(nowMs - TEMPORARY_DIRECTORY_MAX_AGE_MS));
}

export const mediaJobs: Job[] = [
    defineJob(processMediaJobType, (dependencies, { mediaId }, { abortSignal }) =>
        processMedia(dependencies, mediaId, abortSignal)
    ),
    defineJob(removeMediaFilesJobType, (dependencies, { mediaIds }) => removeMediaFiles(dependencies, mediaIds)),
    { name: 'recoverInterruptedMedia', cronPattern: '*/5 * * * *', run: recoverInterruptedMedia },
];
