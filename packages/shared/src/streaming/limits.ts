/** The phone and the server both end a stream that has carried no video for this long. */
export const STREAM_RECONNECT_TIMEOUT_MS = 60_000;

/** What the broadcaster's Clip button saves. */
export const MANUAL_CLIP_DURATION_SEC = 20;

/** The typical delay of HLS behind the camera, for players that cannot measure it. */
export const TYPICAL_HLS_DELAY_MS = 7_000;
