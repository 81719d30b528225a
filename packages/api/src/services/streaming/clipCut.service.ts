import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import type { Dependencies } from '../../dependencies';
import { H264_AAC_OUTPUT_ARGUMENTS, runFfmpeg } from '../media/ffmpeg';
import { registerHighlightVideo } from '../media/highlight.service';
import { deleteMediaRows } from '../media/media.service';
import { emitClipChange, enqueueClipCut } from './clip.service';
import { getRecordingDirectory, getSegmentEndMs, listSegments, SEGMENT_DURATION_SEC, type Segment } from './segment.service';
import { STALL_TIMEOUT_MS } from './streamStatus.service';

const ENCODING_TIMEOUT_MS = 5 * 60_000;
/** How long after a clip's end the recording may still catch up with it. */
const RECORDING_LAG_TIMEOUT_MS = 30_000;

/** A recording changes resolution with the bandwidth and the phone's rotation, so every frame is fitted to 720p. */
const FRAME_FILTER = 'scale=1280:720:force_original_aspect_ratio=decrease:force_divisible_by=2,pad=1280:720:-1:-1,setsar=1';

/** Whole segments are joined, so a clip starts on a keyframe and can be up to a segment longer at each end. */
async function encodeSegments(dependencies: Dependencies, gameId: string, segments: Segment[], outputPath: string): Promise<void> {
    const recordingDirectory = getRecordingDirectory(dependencies, gameId);
    const entries = segments.map(({ fileName, durationMs }) => {
        const escapedPath = path.join(recordingDirectory, fileName).replaceAll("'", "'\\''");
        return `file '${escapedPath}'\nduration ${durationMs / 1000}\n`;
    });
    const listPath = `${outputPath}.txt`;
    await writeFile(listPath, entries.join(''));
    const inputArguments = ['-protocol_whitelist', 'file', '-f', 'concat', '-safe', '0', '-i', listPath];
    const outputArguments = ['-vf', FRAME_FILTER, '-af', 'aresample=async=1', '-vsync', 'vfr', ...H264_AAC_OUTPUT_ARGUMENTS];
    await runFfmpeg(dependencies.config, [...inputArguments, ...outputArguments, outputPath], ENCODING_TIMEOUT_MS);
}

async function isRecording({ database, clock }: Dependencies, gameId: string): Promise<boolean> {
    const stream = await database.selectFrom('streams').select('lastVideoAt').where('gameId', '=', gameId).executeTakeFirst();
    return stream !== undefined && clock.now().getTime() - Date.parse(stream.lastVideoAt) < STALL_TIMEOUT_MS;
}

/** Turns a clip's time range into a video in Highlights. It reads finished files only, so it cannot stall the stream. */
export async function cutClip(dependencies: Dependencies, { clipId }: { clipId: string }): Promise<void> {
    const { database, clock, mediaStorage } = dependencies;
    const clipQuery = database.selectFrom('clips').selectAll().where('id', '=', clipId).where('mediaId', 'is', null);
    const clip = await clipQuery.executeTakeFirst();
    if (!clip) return;
    const { teamId, gameId } = clip;

    const [nowMs, endMs] = [clock.now().getTime(), Date.parse(clip.endedAt)];
    const segments = await listSegments(database, gameId, Date.parse(clip.startedAt), endMs);
    const isRecordedToEnd = segments.some((segment) => getSegmentEndMs(segment) >= endMs);
    if (!isRecordedToEnd && nowMs < endMs + RECORDING_LAG_TIMEOUT_MS && (await isRecording(dependencies, gameId))) {
        return enqueueClipCut(database, clipId, new Date(nowMs + SEGMENT_DURATION_SEC * 1000));
    }
    if (segments.length === 0) return;

    await mediaStorage.withTemporaryDirectory(async (directory) => {
        const sourcePath = path.join(directory, 'clip.mp4');
        await encodeSegments(dependencies, gameId, segments, sourcePath);
        // The play may have been undone or corrected during encoding.
        const currentClip = await clipQuery.executeTakeFirst();
        if (!currentClip) return;
        const { caption, playerId, creatorId } = currentClip;
        const video = { teamId, sourcePath, caption, playerIds: playerId ? [playerId] : [], uploaderId: creatorId };
        const mediaId = await registerHighlightVideo(dependencies, video);
        const { numUpdatedRows } = await database.updateTable('clips').set({ mediaId }).where('id', '=', clipId).executeTakeFirst();
        if (numUpdatedRows === 0n) await deleteMediaRows(database, [mediaId]);
    });
    await emitClipChange(dependencies, teamId, gameId);
}
