import type { PlayEvent } from '@homestand/shared/schemas/playEvent';
import { z } from 'zod';
import type { Database } from '../../database/connection';
import { enqueueJob, type JobType } from '../../jobs/queue';

const clipSyncSchema = z.object({ gameId: z.uuid(), clockOffsetMs: z.number() });

/** `clockOffsetMs` is the server's clock minus the scorer's. */
export type ClipSync = z.infer<typeof clipSyncSchema>;

export const SYNC_CLIPS_JOB: JobType<ClipSync> = { name: 'syncClips', payloadSchema: clipSyncSchema };

const CLIP_CHANGING_KINDS: readonly PlayEvent['kind'][] = ['result', 'undo', 'correction'];

/** Call after `playEvents` are stored. A batch of pitches costs no query, and a game without a stream enqueues no job. */
export async function enqueueClipSync(
    database: Database,
    { playEvents, ...clipSync }: ClipSync & { playEvents: readonly PlayEvent[] }
): Promise<void> {
    if (!playEvents.some(({ kind }) => CLIP_CHANGING_KINDS.includes(kind))) return;
    const { gameId } = clipSync;
    // Clips outlive the stream's row, and an undo still has to remove them.
    const streamedGame = await database
        .selectFrom('streams')
        .select('gameId')
        .where('gameId', '=', gameId)
        .unionAll(database.selectFrom('clips').select('gameId').where('gameId', '=', gameId))
        .limit(1)
        .executeTakeFirst();
    const jobOptions = { jobKey: `${SYNC_CLIPS_JOB.name}:${gameId}`, queueName: SYNC_CLIPS_JOB.name };
    if (streamedGame) await enqueueJob(database, SYNC_CLIPS_JOB, clipSync, jobOptions);
}
