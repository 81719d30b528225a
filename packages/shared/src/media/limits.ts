const MEGABYTE = 1024 * 1024;

export const MAXIMUM_PHOTO_MEGABYTES = 20;
export const MAXIMUM_VIDEO_MEGABYTES = 500;
export const MAXIMUM_VIDEO_BYTES = MAXIMUM_VIDEO_MEGABYTES * MEGABYTE;
export const MAXIMUM_VIDEO_DURATION_SEC = 180;
/** A camera that stops itself at the limit overshoots it by a few frames. */
export const MAXIMUM_ACCEPTED_DURATION_SEC = MAXIMUM_VIDEO_DURATION_SEC + 0.5;

export interface MediaMeasurements {
    kind: 'photo' | 'video';
    byteCount: number;
    durationSec: number | null;
}

export type MediaLimitCode = 'PHOTO_TOO_LARGE' | 'VIDEO_TOO_LARGE' | 'VIDEO_TOO_LONG';

/** The app checks this before sending, and the server checks it against the file's content. */
export function findExceededLimit({ kind, byteCount, durationSec }: MediaMeasurements): MediaLimitCode | null {
    if (kind === 'photo') return byteCount > MAXIMUM_PHOTO_MEGABYTES * MEGABYTE ? 'PHOTO_TOO_LARGE' : null;
    if (byteCount > MAXIMUM_VIDEO_BYTES) return 'VIDEO_TOO_LARGE';
    return (durationSec ?? 0) > MAXIMUM_ACCEPTED_DURATION_SEC ? 'VIDEO_TOO_LONG' : null;
}
