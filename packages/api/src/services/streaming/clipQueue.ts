import type { PlayEvent } from '@homestand/shared/schemas/playEvent';
import { CompiledQuery } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/connection';
import { enqueueJob, type JobType } from '../../jobs/queue';

const clipSyncSchema = z.object({ gameId: z.uuid(), clockOffsetMs: z.number() });

/** `clockOffsetMs` is the server's clock minus the scorer's. */
export type ClipSync = z.infer<typeof clipSyncSchema>;

export const syncClipsJobType: JobType<ClipSync> = { name: 'syncClips', payloadSchema: clipSyncSchema };

const CLIP_CHANGING_KINDS: readonly PlayEvent['kind'][] = ['result', 'undo', 'correction'];

/** SQL for the game whose id is `$1`. Clips outlive the stream's row, and an undo still has to remove them. */
export const HAS_VIDEO_CONDITION =
    'EXISTS (SELECT FROM streams WHERE game_id = $1) OR EXISTS (SELECT FROM clips WHERE game_id = $1)';

/** Without `sentAt`, the scorer's clock counts as correct. */
export function computeClockOffset(receivedAt: Date, sentAt: string | undefined): number {
    return sentAt ? receivedAt.getTime() - Date.parse(sentAt) : 0;
}

/** Call after `playEvents` are stored. A batch of pitches costs no query, and a game without a stream enqueues no job. */
export async function enqueueClipSync(
    database: Database,
    { playEvents, ...clipSync }: ClipSync & { playEvents: readonly PlayEvent[] }
): Promise<void> {
    if (!playEvents.some(({ kind }) => CLIP_CHANGING_KINDS.includes(kind))) return;
    const { gameId } = clipSync;
    const { rows } = await database.executeQuery(CompiledQuery.raw(`SELECT WHERE ${HAS_VIDEO_CONDITION}`, [gameId]));
    const jobOptions = { jobKey: `${syncClipsJobType.name}:${gameId}`, queueName: syncClipsJobType.name };
    if (rows.length > 0) await enqueueJob(database, syncClipsJobType, clipSync, jobOptions);
}
