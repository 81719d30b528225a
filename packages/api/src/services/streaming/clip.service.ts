import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import type { Clip } from '@homestand/shared/schemas/stream';
import { MANUAL_CLIP_DURATION_SEC } from '@homestand/shared/streaming/limits';
import type { Insertable } from 'kysely';
import { z } from 'zod';
import type { Database } from '../../database/connection';
import type { Clips } from '../../database/schema.generated';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../errors';
import { enqueueJob, type JobType } from '../../jobs/queue';
import type { MemberActor } from '../actors';
import { getEvent } from '../schedule/event.service';
import { listSegments } from './segment.service';
import { assertIsBroadcaster } from './stream.service';

const MAXIMUM_MANUAL_CLIP_COUNT = 100;
const MAXIMUM_LISTED_CLIP_COUNT = 300;

export const cutClipJobType: JobType<{ clipId: string }> = { name: 'cutClip', payloadSchema: z.object({ clipId: z.uuid() }) };

/** Returns the game's playable clips, newest first. */
export function listClips(database: Database, teamId: string, gameId: string): Promise<Clip[]> {
    return database
        .selectFrom('clips')
        .innerJoin('media', 'media.id', 'clips.mediaId')
        .select(['media.id as mediaId', 'playId', 'clips.caption', 'startedAt'])
        .where('clips.teamId', '=', teamId)
        .where('clips.gameId', '=', gameId)
        .orderBy('endedAt', 'desc')
        .limit(MAXIMUM_LISTED_CLIP_COUNT)
        .execute();
}

/** Spectators receive the list itself, and members refetch it. */
export async function emitClipChange({ database, realtime }: Dependencies, teamId: string, gameId: string): Promise<void> {
    realtime.emit(`game:${gameId}`, 'clips:update', { gameId, clips: await listClips(database, teamId, gameId) });
    realtime.emit(`team:${teamId}`, 'team:changed', { teamId });
}

export async function assertClipExists(database: Database, gameId: string, mediaId: string): Promise<void> {
    await database
        .selectFrom('clips')
        .select('id')
        .where('gameId', '=', gameId)
        .where('mediaId', '=', mediaId)
        .executeTakeFirstOrThrow(() => createNotFoundError('mediaId', mediaId));
}

/** All clips share one queue, so that a server encodes one at a time. */
export function enqueueClipCut(database: Database, clipId: string, runAt: Date): Promise<void> {
    return enqueueJob(database, cutClipJobType, { clipId }, { runAt, queueName: cutClipJobType.name, maxAttempts: 3 });
}

export async function insertClip(database: Database, clip: Insertable<Clips>): Promise<string> {
    return (await database.insertInto('clips').values(clip).returning('id').executeTakeFirstOrThrow()).id;
}

export async function createManualClip({ database, clock }: Dependencies, actor: MemberActor, gameId: string): Promise<void> {
    await assertIsBroadcaster(database, actor, gameId);
    const { clipCount } = await database
        .selectFrom('clips')
        .select(({ fn }) => fn.countAll<number>().as('clipCount'))
        .where('gameId', '=', gameId)
        .where('playId', 'is', null)
        .executeTakeFirstOrThrow();
    if (clipCount >= MAXIMUM_MANUAL_CLIP_COUNT) {
        throw new ApiError(409, 'TOO_MANY_CLIPS', `gameId=${gameId} has MAXIMUM_MANUAL_CLIP_COUNT=${MAXIMUM_MANUAL_CLIP_COUNT}`);
    }
    const now = clock.now();
    const startMs = now.getTime() - MANUAL_CLIP_DURATION_SEC * 1000;
    if ((await listSegments(database, gameId, startMs)).length === 0) {
        throw new ApiError(409, 'NOTHING_RECORDED', `gameId=${gameId} has no segment in the last ${MANUAL_CLIP_DURATION_SEC} s`);
    }
    const clipId = await insertClip(database, {
        teamId: actor.teamId,
        gameId,
        creatorId: actor.userId,
        // Spectators see the caption, so it names the opponent and leaves out the coach's own title.
        caption: `Highlight ${formatEventTitle({ ...(await getEvent(database, actor.teamId, gameId)), title: '' })}`,
        startedAt: new Date(startMs).toISOString(),
        endedAt: now.toISOString(),
    });
    await enqueueClipCut(database, clipId, now);
}
