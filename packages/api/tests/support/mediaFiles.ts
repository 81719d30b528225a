import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';

const VIDEO_LOCATION = '+41.8781-087.6298/';
/** 128×64, red on the left and blue on the right, with GPS tags. Made with heif-enc, since sharp cannot write HEIC. */
export const HEIC_PHOTO = readFileSync(path.join(__dirname, '../fixtures/photo-with-gps.heic'));

const PICTURE = `<svg xmlns="http://www.w3.org/2000/svg" width="128" height="64">
    <rect width="64" height="64" fill="red"/><rect x="64" width="64" height="64" fill="blue"/></svg>`;
const EXIF = {
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 52/1 0/1', GPSLongitudeRef: 'W', GPSLongitude: '87/1 37/1 0/1' },
};

/** The same picture and GPS tags as `HEIC_PHOTO`. */
export function generatePhoto(format = 'jpeg', orientation = 1) {
    return sharp(Buffer.from(PICTURE)).withExif(EXIF).withMetadata({ orientation }).toFormat(format).toBuffer();
}

function withTemporaryDirectory(useDirectory) {
    const directory = mkdtempSync(path.join(tmpdir(), 'homestand-video-'));
    try {
        return useDirectory(() => path.join(directory, randomUUID()));
    } finally {
        rmSync(directory, { recursive: true });
    }
}

function runTool(program, args) {
    return execFileSync(program, ['-v', 'error', ...args], { encoding: 'utf8' });
}

const CODEC_ARGUMENTS = {
    h264: '-c:v libx264 -preset ultrafast -pix_fmt yuv420p',
    hevc: '-c:v libx265 -preset ultrafast -x265-params log-level=none -tag:v hvc1 -pix_fmt yuv420p',
    hevcHdr: '-c:v libx265 -preset ultrafast -x265-params log-level=none -tag:v hvc1 -pix_fmt yuv420p10le',
    mjpeg: '-c:v mjpeg',
};
const HDR_ARGUMENTS = '-color_trc arib-std-b67 -color_primaries bt2020 -colorspace bt2020nc';

/** A video with a location tag. Phones store a portrait video as a landscape one with `isRotated`. */
export function generateVideo({ codec = 'h264', container = 'mp4', size = '128x72', durationSec = 1, hasSound, isRotated } = {}) {
    return withTemporaryDirectory((createPath) => {
        const filePath = createPath();
        const args = [
            `-f lavfi -i testsrc2=size=${size}:rate=${durationSec > 10 ? 2 : 10}`,
            ...(hasSound ? ['-f lavfi -i sine -c:a aac'] : []),
            CODEC_ARGUMENTS[codec],
            ...(codec === 'hevcHdr' ? [HDR_ARGUMENTS] : []),
            `-t ${durationSec} -metadata location=${VIDEO_LOCATION} -f ${container}`,
        ];
        runTool('ffmpeg', [...args.join(' ').split(' '), filePath]);
        const video = readFileSync(filePath);
        if (isRotated) writeQuarterTurnMatrix(video);
        return video;
    });
}

/** Edits the first track header directly, because ffmpeg's option for this differs between its versions. */
function writeQuarterTurnMatrix(video) {
    const matrixOffset = video.lastIndexOf('tkhd', video.lastIndexOf('vmhd')) + 44;
    [0, 0x10000, 0, -0x10000, 0].forEach((value, index) => video.writeInt32BE(value, matrixOffset + index * 4));
}

/** Returns ffprobe's `{ format, streams }`. */
export function probeFile(content) {
    return withTemporaryDirectory((createPath) => {
        const filePath = createPath();
        writeFileSync(filePath, content);
        return JSON.parse(runTool('ffprobe', ['-of', 'json', '-show_format', '-show_streams', filePath]));
    });
}
