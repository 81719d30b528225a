import path from 'node:path';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../errors';

/** A segment runs from one keyframe to the next, and MediaMTX requests keyframes at this interval. */
export const SEGMENT_DURATION_SEC = 2;
export const RECORDINGS_KEY = 'recordings';

/** About eleven hours. */
const MAXIMUM_SEGMENT_COUNT = 20_000;
/** Segments that start this long before a time range can still reach into it. */
const MAXIMUM_SEGMENT_DURATION_MS = 60_000;

export interface Segment {
    sequence: number;
    discontinuitySequence: number;
    fileName: string;
    startedAt: string;
    durationMs: number;
}

type NewSegment = Pick<Segment, 'fileName' | 'startedAt' | 'durationMs'> & { isDiscontinuous: boolean };

export function getRecordingDirectory({ mediaStorage }: Dependencies, gameId: string): string {
    return path.resolve(mediaStorage.getPath(`${RECORDINGS_KEY}/${gameId}`));
}

export function getSegmentEndMs({ startedAt, durationMs }: Segment): number {
    return Date.parse(startedAt) + durationMs;
}

export async function insertSegment(
    database: Database,
    gameId: string,
    { isDiscontinuous, ...segment }: NewSegment
): Promise<void> {
    const previousSegment = database.selectFrom('streamSegments').where('gameId', '=', gameId).orderBy('sequence', 'desc').limit(1);
    const sequence = sql<number>`coalesce(${previousSegment.select('sequence')} + 1, 0)`;
    const discontinuitySequence = sql<number>`coalesce(
        ${previousSegment.select('discontinuitySequence')} + ${Number(isDiscontinuous)}, 0)`;
    await database
        .insertInto('streamSegments')
        .values({ ...segment, gameId, sequence, discontinuitySequence })
        .execute();
}

/** Returns the segments that overlap the time range, in order. */
export async function listSegments(database: Database, gameId: string, startMs = 0, endMs = Infinity): Promise<Segment[]> {
    const segments = await database
        .selectFrom('streamSegments')
        .select(['sequence', 'discontinuitySequence', 'fileName', 'startedAt', 'durationMs'])
        .where('gameId', '=', gameId)
        .where('startedAt', '>', new Date(startMs - MAXIMUM_SEGMENT_DURATION_MS).toISOString())
        .$if(Number.isFinite(endMs), (query) => query.where('startedAt', '<', new Date(endMs).toISOString()))
        .orderBy('sequence')
        .limit(MAXIMUM_SEGMENT_COUNT)
        .execute();
    return segments.filter((segment) => getSegmentEndMs(segment) > startMs);
}

/** Throws a 404 unless the game has this segment and it started after `earliestStartMs`. */
export async function assertSegmentExists(
    database: Database,
    gameId: string,
    fileName: string,
    earliestStartMs = 0
): Promise<void> {
    await database
        .selectFrom('streamSegments')
        .select('sequence')
        .where('gameId', '=', gameId)
        .where('fileName', '=', fileName)
        .where('startedAt', '>', new Date(earliestStartMs).toISOString())
        .executeTakeFirstOrThrow(() => createNotFoundError('fileName', fileName));
}
