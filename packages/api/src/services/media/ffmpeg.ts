import type { Config } from '../../config/env';
import { runProgram } from './runProgram';

const VERSION_TIMEOUT_MS = 30_000;

/** An MP4 that every phone and browser plays. It carries none of the source's metadata, which can hold a location. */
export const H264_AAC_OUTPUT_ARGUMENTS = [
    ...['-c:v', 'libx264', '-preset', 'veryfast', '-crf', '23', '-pix_fmt', 'yuv420p', '-threads', '2'],
    ...['-c:a', 'aac', '-b:a', '128k', '-ac', '2'],
    ...['-map_metadata', '-1', '-map_chapters', '-1', '-movflags', '+faststart', '-f', 'mp4'],
];

/** Forces the MOV/MP4 demuxer and the file protocol, so that a playlist cannot make ffmpeg open another file or a URL. */
export function getMp4InputArguments(filePath: string): string[] {
    return ['-protocol_whitelist', 'file', '-format_whitelist', 'mov', '-f', 'mov', '-i', `file:${filePath}`];
}

export async function runFfmpeg(config: Config, args: string[], timeoutMs: number, signal?: AbortSignal): Promise<void> {
    await runProgram(config.FFMPEG_PATH, ['-nostdin', '-v', 'error', '-y', ...args], timeoutMs, signal);
}

export async function isFfmpegAvailable({ FFMPEG_PATH, FFPROBE_PATH }: Config): Promise<boolean> {
    const checks = [FFMPEG_PATH, FFPROBE_PATH].map((programPath) => runProgram(programPath, ['-version'], VERSION_TIMEOUT_MS));
    return (await Promise.allSettled(checks)).every(({ status }) => status === 'fulfilled');
}
