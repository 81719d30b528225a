import { TYPICAL_HLS_DELAY_MS } from '@homestand/shared/streaming/limits';

const RETRY_DELAY_MS = 2_000;
/** hls.js measures from when it first saw the newest segment, which on average is this long after its capture. */
const PLAYLIST_DELAY_MS = 1_000;

/** Plays a live playlist, and starts again after an error, such as the 404 before the first segment. Returns the stop function. */
export function playHls(video: HTMLVideoElement, url: string, onDelayChange: (delayMs: number) => void): () => void {
    let isStopped = false;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let destroyPlayer: (() => void) | undefined;

    function scheduleRetry(): void {
        clearTimeout(retryTimer);
        if (!isStopped) retryTimer = setTimeout(startPlayer, RETRY_DELAY_MS);
    }

    async function attachPlayer(): Promise<void> {
        const { default: Hls } = await import('hls.js');
        if (isStopped) return;
        destroyPlayer?.();
        onDelayChange(TYPICAL_HLS_DELAY_MS);
        if (!Hls.isSupported()) {
            // Older iPhones have no Media Source Extensions, and play HLS themselves.
            video.onerror = scheduleRetry;
            video.src = url;
            return;
        }
        const hls = new Hls({ liveSyncDurationCount: 2, liveMaxLatencyDurationCount: 6, backBufferLength: 10 });
        destroyPlayer = () => hls.destroy();
        hls.on(Hls.Events.ERROR, (_event, { fatal }) => fatal && scheduleRetry());
        hls.on(Hls.Events.FRAG_CHANGED, () => onDelayChange(Math.round(hls.latency) * 1000 + PLAYLIST_DELAY_MS));
        hls.loadSource(url);
        hls.attachMedia(video);
    }

    function startPlayer(): void {
        attachPlayer().catch(scheduleRetry);
    }

    startPlayer();
    return () => {
        isStopped = true;
        clearTimeout(retryTimer);
        destroyPlayer?.();
        video.onerror = null;
        onDelayChange(0);
    };
}
