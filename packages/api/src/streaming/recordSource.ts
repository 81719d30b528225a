import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { Config } from '../config/env';
import type { Dependencies } from '../dependencies';
import { getRecordingDirectory, insertSegment } from '../services/streaming/segment.service';
import { getMediaMtxPassword, LOOPBACK_ADDRESS } from './mediaMtxConfig';

/** Copies the video, converts Opus to the AAC that Safari needs, and prints `fileName,startSec,endSec` for each finished file. */
function createFfmpegArguments(config: Config, gameId: string, directory: string): string[] {
    const credentials = `recorder:${getMediaMtxPassword(config, 'recorder')}`;
    return [
        ['-nostdin', '-loglevel', 'quiet', '-rtsp_transport', 'tcp', '-timeout', '10000000', '-analyzeduration', '10000000'],
        ['-i', `rtsp://${credentials}@${LOOPBACK_ADDRESS}:${config.MEDIAMTX_RTSP_PORT}/${gameId}`],
        ['-c:v', 'copy', '-c:a', 'aac', '-b:a', '96k', '-af', 'aresample=async=1'],
        // A file ends at the first keyframe after this time, which in effect is every keyframe.
        ['-f', 'segment', '-segment_time', '0.1', '-segment_format', 'mpegts'],
        ['-segment_list', 'pipe:1', '-segment_list_type', 'csv', path.join(directory, `${randomUUID()}-%d.ts`)],
    ].flat();
}

/** Records the game's current publisher until it disconnects or `signal` aborts. */
export async function recordSource(dependencies: Dependencies, gameId: string, signal: AbortSignal): Promise<void> {
    const { config, clock, database, logger } = dependencies;
    const directory = getRecordingDirectory(dependencies, gameId);
    await mkdir(directory, { recursive: true });
    const ffmpegArguments = createFfmpegArguments(config, gameId, directory);
    const child = spawn(config.FFMPEG_PATH, ffmpegArguments, { signal, stdio: ['ignore', 'pipe', 'ignore'] });
    const exit = once(child, 'close').catch((error: Error) => [error.message]);

    let originMs = Infinity;
    let isDiscontinuous = true;
    for await (const line of createInterface({ input: child.stdout })) {
        const [fileName = '', startSec, endSec] = line.split(',');
        const [startMs, endMs] = [Number(startSec) * 1000, Number(endSec) * 1000];
        // The first file starts with sound but no picture, which stalls HLS players.
        if (!(startMs > 0 && endMs > startMs)) continue;
        // A file is never reported before its last frame was captured, so the earliest estimate is the most accurate.
        originMs = Math.min(originMs, clock.now().getTime() - endMs);
        const startedAt = new Date(originMs + startMs).toISOString();
        try {
            await insertSegment(database, gameId, {
                fileName,
                startedAt,
                durationMs: Math.round(endMs - startMs),
                isDiscontinuous,
            });
            isDiscontinuous = false;
        } catch (error) {
            logger.warn({ err: error, gameId }, 'segment was not indexed');
            isDiscontinuous = true;
        }
    }
    const [exitCode] = await exit;
    if (exitCode !== 0 && !signal.aborted) logger.warn({ gameId, exitCode }, 'recording ffmpeg failed');
}
