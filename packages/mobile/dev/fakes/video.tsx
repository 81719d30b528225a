import { PEER_CONFIGURATION } from '@homestand/shared/streaming/webRtc';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { BroadcastCamera, StreamViewProps, VideoServices } from '../../src/services/device/video';

/** Smaller than the phone's 720p, because a browser encodes H.264 in software. */
const VIDEO_CONSTRAINTS = { width: 640, height: 360, frameRate: 15 };

function closeStream(stream: MediaStream): void {
    stream.getTracks().forEach((track) => track.stop());
}

async function openBroadcastCamera(): Promise<BroadcastCamera> {
    const stream = await navigator.mediaDevices.getUserMedia({ audio: true, video: VIDEO_CONSTRAINTS });
    // A computer has one camera, so flipping only mirrors the picture.
    return { stream, setFacing: async () => {}, close: () => closeStream(stream) };
}

function requestCapturePermission(): Promise<boolean> {
    return openBroadcastCamera().then(
        (camera) => {
            camera.close();
            return true;
        },
        () => false
    );
}

function BrowserStreamView({ stream, isMirrored, isMuted = true }: StreamViewProps): ReactNode {
    const videoRef = useRef<HTMLVideoElement>(null);
    useEffect(() => {
        if (videoRef.current) videoRef.current.srcObject = stream as MediaStream;
    }, [stream]);
    const style = { position: 'absolute', width: '100%', height: '100%', scale: isMirrored ? '-1 1' : '1' } as const;
    return <video ref={videoRef} autoPlay playsInline muted={isMuted} aria-hidden style={style} />;
}

function BrowserCameraPreview(): ReactNode {
    const [camera, setCamera] = useState<BroadcastCamera>();
    useEffect(() => {
        const cameraRequest = openBroadcastCamera();
        void cameraRequest.then(setCamera);
        return () => void cameraRequest.then(({ close }) => close());
    }, []);
    return camera && <BrowserStreamView stream={camera.stream} />;
}

export const fakeVideoServices: VideoServices = {
    getCapturePermission: async () => (await navigator.permissions.query({ name: 'camera' })).state === 'granted',
    requestCapturePermission,
    CameraPreview: BrowserCameraPreview,
    openBroadcastCamera,
    listVideoCodecs: () => RTCRtpSender.getCapabilities('video')?.codecs ?? [],
    createPeerConnection: () => new RTCPeerConnection(PEER_CONFIGURATION),
    StreamView: BrowserStreamView,
    setLandscapeLock: async () => {},
};
