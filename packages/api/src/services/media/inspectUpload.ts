import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { findExceededLimit, type MediaMeasurements } from '@homestand/shared/media/limits';
import type { Config } from '../../config/env';
import { ApiError } from '../../errors';
import { isFfmpegAvailable } from './ffmpeg';
import { probePhoto } from './photoFiles';
import { probeVideo } from './videoFiles';

const SIGNATURE_BYTE_COUNT = 12;
/** JPEG, PNG, WebP and HEIC, matched against the first bytes as Latin-1. */
const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP|.{4}ftyp(heic|heix|mif1))/s;
/** The boxes that can open a MOV or MP4 file. */
const VIDEO_SIGNATURE = /^.{4}(ftyp|moov|mdat|wide|free)/s;

function refuseContent(): never {
    throw new ApiError(415, 'UNSUPPORTED_MEDIA', 'file is not a readable JPEG, PNG, WebP, HEIC, or H.264 or HEVC in MOV or MP4');
}

function assertWithinLimits(measurements: MediaMeasurements): MediaMeasurements {
    const code = findExceededLimit(measurements);
    if (!code) return measurements;
    const { kind, byteCount, durationSec } = measurements;
    throw new ApiError(413, code, `kind=${kind} with byteCount=${byteCount} and durationSec=${durationSec} exceeds its limit`);
}

/** Judges a file by its content alone. The signature is checked first, so that no other format's parser sees the file. */
export async function inspectUpload(config: Config, filePath: string): Promise<MediaMeasurements> {
    const byteCount = (await stat(filePath)).size;
    const signature = (await buffer(createReadStream(filePath, { end: SIGNATURE_BYTE_COUNT - 1 }))).toString('latin1');

    if (PHOTO_SIGNATURE.test(signature)) {
        const measurements = assertWithinLimits({ kind: 'photo', byteCount, durationSec: null });
        await probePhoto(filePath).catch(refuseContent);
        return measurements;
    }
    if (!VIDEO_SIGNATURE.test(signature)) refuseContent();
    if (!(await isFfmpegAvailable(config))) {
        throw new ApiError(422, 'VIDEO_UNAVAILABLE', 'videos are disabled because FFMPEG_PATH or FFPROBE_PATH does not run');
    }
    const { durationSec } = await probeVideo(config, filePath).catch(refuseContent);
    return assertWithinLimits({ kind: 'video', byteCount, durationSec });
}
