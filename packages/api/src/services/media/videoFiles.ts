import { MAXIMUM_ACCEPTED_DURATION_SEC } from '@homestand/shared/media/limits';
import { z } from 'zod';
import type { Config } from '../../config/env';
import { getMp4InputArguments, H264_AAC_OUTPUT_ARGUMENTS, runFfmpeg } from './ffmpeg';
import { THUMBNAIL_SIZE } from './photoFiles';
import { runProgram } from './runProgram';

export const TRANSCODE_TIMEOUT_MS = 20 * 60_000;
const INSPECTION_TIMEOUT_MS = 30_000;
const MAXIMUM_INPUT_SIZE = 8192;
const OUTPUT_SIZE = 1280;
const HDR_TRANSFERS = ['arib-std-b67', 'smpte2084'];
/** Phones record HDR by default, which looks washed out in 8-bit H.264 unless it is tone-mapped. */
const TONE_MAP_FILTER = [
    'zscale=transfer=linear:npl=100',
    'format=gbrpf32le',
    'zscale=primaries=bt709',
    'tonemap=hable:desat=0',
    'zscale=transfer=bt709:matrix=bt709:range=tv',
].join(',');

const dimensionSchema = z.int().min(2).max(MAXIMUM_INPUT_SIZE);
const probeSchema = z.object({
    format: z.object({ duration: z.coerce.number().positive() }),
    streams: z.tuple([
        z.object({
            codec_name: z.enum(['h264', 'hevc']),
            width: dimensionSchema,
            height: dimensionSchema,
            color_transfer: z.string().default('unknown'),
        }),
    ]),
});

/** Rejects unless the file is a MOV or MP4 with an H.264 or HEVC picture. */
export async function probeVideo(config: Config, filePath: string): Promise<{ durationSec: number; isHdr: boolean }> {
    const entries = 'format=duration:stream=codec_name,width,height,color_transfer';
    const args = ['-v', 'error', '-of', 'json', '-select_streams', 'V:0', '-show_entries', entries];
    const output = await runProgram(config.FFPROBE_PATH, [...args, ...getMp4InputArguments(filePath)], INSPECTION_TIMEOUT_MS);
    const { format, streams } = probeSchema.parse(JSON.parse(output));
    return { durationSec: format.duration, isHdr: HDR_TRANSFERS.includes(streams[0].color_transfer) };
}

function createScaleFilter(maxSize: number): string {
    return `scale='min(${maxSize},iw)':'min(${maxSize},ih)':force_original_aspect_ratio=decrease:force_divisible_by=2`;
}

/** Keeps only the first picture and sound tracks, because phones also record location in data tracks. */
export async function transcodeVideo(config: Config, inputPath: string, outputPath: string, signal?: AbortSignal): Promise<void> {
    const { isHdr } = await probeVideo(config, inputPath);
    const filters = [createScaleFilter(OUTPUT_SIZE), ...(isHdr ? [TONE_MAP_FILTER] : [])];
    const args = [
        ...['-threads', '2', ...getMp4InputArguments(inputPath)],
        ...['-map', '0:V:0', '-map', '0:a:0?', '-vf', filters.join(','), '-fpsmax', '60'],
        // The header's duration was checked at upload, but the tracks can be longer than it says.
        ...['-t', String(MAXIMUM_ACCEPTED_DURATION_SEC), ...H264_AAC_OUTPUT_ARGUMENTS, outputPath],
    ];
    await runFfmpeg(config, args, TRANSCODE_TIMEOUT_MS, signal);
}

export function createVideoThumbnail(config: Config, inputPath: string, outputPath: string): Promise<void> {
    const args = [...getMp4InputArguments(inputPath), '-vf', createScaleFilter(THUMBNAIL_SIZE), '-frames:v', '1', '-q:v', '4'];
    return runFfmpeg(config, [...args, '-f', 'mjpeg', outputPath], INSPECTION_TIMEOUT_MS);
}
