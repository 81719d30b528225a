import { mkdir, readdir, rm } from 'node:fs/promises';
import type { StreamDetails } from '@homestand/shared/schemas/stream';
import { z } from 'zod';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { getRecordingDirectory, RECORDINGS_KEY } from './segment.service';

const DAY_MS = 86_400_000;

export async function getRecordingSummary({ config, database }: Dependencies, gameId: string): Promise<StreamDetails['recording']> {
    const recording = await database
        .selectFrom('streams')
        .innerJoin('streamSegments', 'streamSegments.gameId', 'streams.gameId')
        .select(({ fn }) => ['lastVideoAt', fn.sum<number>('durationMs').as('durationMs')])
        .where('streams.gameId', '=', gameId)
        .groupBy('streams.gameId')
        .executeTakeFirst();
    if (!recording) return null;
    const expiresAt = new Date(Date.parse(recording.lastVideoAt) + config.RECORDING_RETENTION_DAYS * DAY_MS).toISOString();
    return { durationSec: Math.round(recording.durationMs / 1000), expiresAt };
}

function removeRecordingFiles(dependencies: Dependencies, gameId: string): Promise<void> {
    return rm(getRecordingDirectory(dependencies, gameId), { recursive: true, force: true });
}

/** Deleting the stream's row deletes its segments' rows. Clips stay. */
export async function deleteRecording(dependencies: Dependencies, teamId: string, gameId: string): Promise<void> {
    await dependencies.database
        .deleteFrom('streams')
        .where('teamId', '=', teamId)
        .where('gameId', '=', gameId)
        .where('status', '=', 'ended')
        .returning('gameId')
        .executeTakeFirstOrThrow(() => new ApiError(404, 'NOT_FOUND', `gameId=${gameId} has no stream with status=ended`));
    await removeRecordingFiles(dependencies, gameId);
}

/** Deletes recordings older than the retention period, and the files of deleted games and teams. */
export async function deleteExpiredRecordings(dependencies: Dependencies): Promise<void> {
    const { config, database, clock, mediaStorage } = dependencies;
    const cutoff = new Date(clock.now().getTime() - config.RECORDING_RETENTION_DAYS * DAY_MS).toISOString();
    await database.deleteFrom('streams').where('lastVideoAt', '<=', cutoff).execute();

    const rootDirectory = mediaStorage.getPath(RECORDINGS_KEY);
    await mkdir(rootDirectory, { recursive: true });
    // Directories are listed before rows, because a stream's row always exists before its directory does.
    const storedGameIds = (await readdir(rootDirectory)).filter((name) => z.uuid().safeParse(name).success);
    const streams = await database.selectFrom('streams').select('gameId').execute();
    const retainedGameIds = new Set(streams.map(({ gameId }) => gameId));
    for (const gameId of storedGameIds) {
        if (!retainedGameIds.has(gameId)) await removeRecordingFiles(dependencies, gameId);
    }
}
