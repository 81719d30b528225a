import path from 'node:path';
import sharp, { type Metadata } from 'sharp';
import { PACKAGE_DIRECTORY } from '../../packageDirectory';
import { runProgram } from './runProgram';

export const THUMBNAIL_SIZE = 640;
const FULL_SIZE = 2560;
const MAXIMUM_INPUT_PIXEL_COUNT = 120_000_000;
const PHOTO_TIMEOUT_SEC = 120;
const HEIC_WORKER_PATH = path.join(PACKAGE_DIRECTORY, 'workers/convertHeic.js');
/** Many phones write JPEGs with harmless warnings, which sharp refuses by default. */
const INPUT_OPTIONS = { limitInputPixels: MAXIMUM_INPUT_PIXEL_COUNT, failOn: 'error' } as const;

// Each file is read once, so the cache would only hold memory and deleted files.
sharp.cache(false);

/** Reads only the header. Rejects if that is damaged or exceeds `MAXIMUM_INPUT_PIXEL_COUNT`. */
export function probePhoto(filePath: string): Promise<Metadata> {
    return sharp(filePath, INPUT_OPTIONS).metadata();
}

/** Writes an upright JPEG. sharp copies no EXIF, XMP or IPTC data to its output, which removes the location. */
async function writeJpeg(inputPath: string, outputPath: string, maxSize: number): Promise<void> {
    await sharp(inputPath, INPUT_OPTIONS)
        .timeout({ seconds: PHOTO_TIMEOUT_SEC })
        .autoOrient()
        .resize(maxSize, maxSize, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 84 })
        .toFile(outputPath);
}

/** Writes an intermediate file beside `outputPath` for HEIC, which sharp cannot decode. */
export async function convertPhoto(inputPath: string, outputPath: string, signal?: AbortSignal): Promise<void> {
    const isHeic = (await probePhoto(inputPath)).compression === 'hevc';
    const decodablePath = isHeic ? `${outputPath}.decoded` : inputPath;
    if (isHeic) await runProgram(process.execPath, [HEIC_WORKER_PATH, inputPath, decodablePath], PHOTO_TIMEOUT_SEC * 1000, signal);
    await writeJpeg(decodablePath, outputPath, FULL_SIZE);
}

export function createPhotoThumbnail(inputPath: string, outputPath: string): Promise<void> {
    return writeJpeg(inputPath, outputPath, THUMBNAIL_SIZE);
}
