import { connectPeer } from './connectPeer';
import type { PeerConnection, SendOffer } from './webRtc';

const RETRY_DELAY_MS = 1_000;

export type Playback<Stream> = { mode: 'connecting' } | { mode: 'webRtc'; stream: Stream } | { mode: 'hls' };

interface WatchOptions<Stream> {
    createPeerConnection(): PeerConnection;
    sendOffer: SendOffer;
    onChange(playback: Playback<Stream>): void;
}

/** Plays over WHEP, reopens a lost connection, and switches to HLS when one cannot be opened. Returns a function that stops it. */
export function watchStream<Stream>({ createPeerConnection, sendOffer, onChange }: WatchOptions<Stream>): () => void {
    let closePeer: (() => void) | undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;

    function openPeer(): void {
        const peer = createPeerConnection();
        let stream: Stream | undefined;
        let hasConnected = false;
        peer.ontrack = ({ streams }: { streams: Stream[] }): void => void (stream = streams[0]);
        closePeer = connectPeer({
            peer,
            sendOffer,
            prepare: () => ['video', 'audio'].forEach((kind) => peer.addTransceiver(kind, { direction: 'recvonly' })),
            onConnected() {
                hasConnected = true;
                onChange(stream ? { mode: 'webRtc', stream } : { mode: 'hls' });
            },
            onFailure() {
                onChange({ mode: hasConnected ? 'connecting' : 'hls' });
                if (hasConnected) retryTimer = setTimeout(openPeer, RETRY_DELAY_MS);
            },
        });
    }

    try {
        openPeer();
    } catch {
        // The browser has WebRTC turned off.
        onChange({ mode: 'hls' });
    }
    return () => {
        clearTimeout(retryTimer);
        closePeer?.();
    };
}
