import { RequestError } from '../api/client';
import { rateConnection, type ConnectionQuality } from './connectionQuality';
import { connectPeer } from './connectPeer';
import { STREAM_RECONNECT_TIMEOUT_MS } from './limits';
import type { Codec, PeerConnection, SendOffer, StatsEntry, TrackStream } from './webRtc';

const RETRY_DELAY_MS = 2_000;
const STATS_INTERVAL_MS = 2_000;
const MAXIMUM_VIDEO_BITRATE = 2_500_000;

export type PublishStatus = 'connecting' | 'live' | 'reconnecting';
export type PublishEndReason = 'timedOut' | 'forbidden' | 'unsupportedCodec';

/** Refusals that another attempt cannot change. */
const END_REASON_BY_ERROR_CODE: Record<string, PublishEndReason> = {
    STREAM_ENDED: 'timedOut',
    UNAUTHENTICATED: 'forbidden',
    FORBIDDEN: 'forbidden',
    NOT_FOUND: 'forbidden',
};

interface PublishOptions {
    cameraStream: TrackStream;
    videoCodecs: Codec[];
    createPeerConnection(): PeerConnection;
    sendOffer: SendOffer;
    onStatusChange(status: PublishStatus): void;
    onQualityChange(quality: ConnectionQuality): void;
    onEnded(reason: PublishEndReason): void;
}

async function addTracks(peer: PeerConnection, cameraStream: TrackStream, h264Codecs: Codec[]): Promise<void> {
    for (const track of cameraStream.getTracks()) {
        const transceiver = peer.addTransceiver(track, { direction: 'sendonly' });
        if (track.kind !== 'video') continue;
        transceiver.setCodecPreferences(h264Codecs);
        const parameters = transceiver.sender.getParameters();
        parameters.degradationPreference = 'maintain-framerate';
        for (const encoding of parameters.encodings) encoding.maxBitrate = MAXIMUM_VIDEO_BITRATE;
        await transceiver.sender.setParameters(parameters);
    }
}

async function measureQuality(peer: PeerConnection): Promise<ConnectionQuality> {
    const entries: StatsEntry[] = [];
    (await peer.getStats()).forEach((entry) => entries.push(entry));
    return rateConnection(entries);
}

/** Publishes over WHIP, and retries with new connections for 60 s after a drop. Returns a function that stops it. */
export function publishStream(options: PublishOptions): () => void {
    const { cameraStream, videoCodecs, createPeerConnection, sendOffer, onStatusChange, onQualityChange, onEnded } = options;
    // The server copies the video into HLS without encoding it again, and HLS players need H.264.
    const h264Codecs = videoCodecs.filter(({ mimeType }) => mimeType.toLowerCase() === 'video/h264');
    let closePeer: (() => void) | undefined;
    let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
    let retryTimer: ReturnType<typeof setTimeout> | undefined;
    let statsTimer: ReturnType<typeof setInterval> | undefined;

    function stopPublishing(): void {
        clearTimeout(timeoutTimer);
        clearTimeout(retryTimer);
        clearInterval(statsTimer);
        closePeer?.();
    }

    function endPublishing(reason: PublishEndReason): void {
        stopPublishing();
        onEnded(reason);
    }

    function startAttempts(status: 'connecting' | 'reconnecting'): void {
        timeoutTimer = setTimeout(() => endPublishing('timedOut'), STREAM_RECONNECT_TIMEOUT_MS);
        onStatusChange(status);
        openPeer();
    }

    function openPeer(): void {
        const peer = createPeerConnection();
        let hasConnected = false;
        closePeer = connectPeer({
            peer,
            sendOffer,
            prepare: () => addTracks(peer, cameraStream, h264Codecs),
            onConnected() {
                hasConnected = true;
                clearTimeout(timeoutTimer);
                clearInterval(statsTimer);
                statsTimer = setInterval(() => measureQuality(peer).then(onQualityChange, () => null), STATS_INTERVAL_MS);
                onStatusChange('live');
            },
            onFailure(error) {
                clearInterval(statsTimer);
                const endReason = error instanceof RequestError && END_REASON_BY_ERROR_CODE[error.code];
                if (endReason) endPublishing(endReason);
                else if (hasConnected) startAttempts('reconnecting');
                else retryTimer = setTimeout(openPeer, RETRY_DELAY_MS);
            },
        });
    }

    if (h264Codecs.length > 0) startAttempts('connecting');
    else onEnded('unsupportedCodec');
    return stopPublishing;
}
