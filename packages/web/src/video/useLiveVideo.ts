import { readData } from '@homestand/shared/api/client';
import { watchStream } from '@homestand/shared/streaming/watchStream';
import { createSdpRequest, PEER_CONFIGURATION } from '@homestand/shared/streaming/webRtc';
import { useEffect, useRef, type RefObject } from 'react';
import { api } from '../api';
import { playHls } from './playHls';

/** Plays the link's stream in the video element that receives the returned ref. */
export function useLiveVideo(watchToken: string, onDelayChange: (delayMs: number) => void): RefObject<HTMLVideoElement | null> {
    const videoRef = useRef<HTMLVideoElement>(null);

    useEffect(() => {
        const video = videoRef.current;
        if (!video) return;
        const params = { path: { watchToken } };
        let stopHls: (() => void) | undefined;
        const stopWatching = watchStream<MediaStream>({
            createPeerConnection: () => new RTCPeerConnection(PEER_CONFIGURATION),
            sendOffer: (offer) => readData(api.POST('/watch/{watchToken}/stream/whep', { params, ...createSdpRequest(offer) })),
            onChange(playback) {
                video.srcObject = playback.mode === 'webRtc' ? playback.stream : null;
                if (playback.mode === 'hls') stopHls ??= playHls(video, `/watch/${watchToken}/stream/live.m3u8`, onDelayChange);
            },
        });
        return () => {
            stopWatching();
            stopHls?.();
        };
    }, [watchToken, onDelayChange]);
    return videoRef;
}
