import { PEER_CONFIGURATION } from '@homestand/shared/streaming/webRtc';
import { Camera, CameraView } from 'expo-camera';
import * as ScreenOrientation from 'expo-screen-orientation';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mediaDevices, RTCPeerConnection, RTCRtpSender, RTCView, type MediaStream } from 'react-native-webrtc';
import type { BroadcastCamera, CameraFacing, StreamViewProps, VideoServices } from '../device/video';

function createVideoConstraints(facing: CameraFacing): { width: number; height: number; frameRate: number; facingMode: string } {
    return { width: 1280, height: 720, frameRate: 30, facingMode: facing === 'front' ? 'user' : 'environment' };
}

async function openBroadcastCamera(facing: CameraFacing): Promise<BroadcastCamera> {
    const stream = await mediaDevices.getUserMedia({ audio: true, video: createVideoConstraints(facing) });
    return {
        stream,
        async setFacing(nextFacing) {
            await stream.getVideoTracks()[0]?.applyConstraints(createVideoConstraints(nextFacing));
        },
        close() {
            stream.getTracks().forEach((track) => track.stop());
            stream.release();
        },
    };
}

/** react-native-webrtc plays received audio by itself, with or without a view, for as long as the track is enabled. */
function setAudioEnabled(stream: MediaStream, isEnabled: boolean): void {
    for (const track of stream.getAudioTracks()) track.enabled = isEnabled;
}

function NativeStreamView({ stream, isMirrored, isMuted }: StreamViewProps): ReactNode {
    // Every stream on the phone was created by react-native-webrtc.
    const mediaStream = stream as MediaStream;
    useEffect(() => {
        if (isMuted !== undefined) setAudioEnabled(mediaStream, !isMuted);
    }, [mediaStream, isMuted]);
    return <RTCView streamURL={mediaStream.toURL()} mirror={isMirrored} objectFit="contain" style={StyleSheet.absoluteFill} />;
}

function NativeCameraPreview({ facing }: { facing: CameraFacing }): ReactNode {
    return <CameraView facing={facing} style={StyleSheet.absoluteFill} />;
}

export const nativeVideoServices: VideoServices = {
    getCapturePermission: async () =>
        (await Camera.getCameraPermissionsAsync()).granted && (await Camera.getMicrophonePermissionsAsync()).granted,
    requestCapturePermission: async () =>
        (await Camera.requestCameraPermissionsAsync()).granted && (await Camera.requestMicrophonePermissionsAsync()).granted,
    CameraPreview: NativeCameraPreview,
    openBroadcastCamera,
    listVideoCodecs: () => RTCRtpSender.getCapabilities('video').codecs,
    createPeerConnection: () => new RTCPeerConnection(PEER_CONFIGURATION),
    StreamView: NativeStreamView,
    setLandscapeLock: (isLocked) =>
        isLocked ? ScreenOrientation.lockAsync(ScreenOrientation.OrientationLock.LANDSCAPE) : ScreenOrientation.unlockAsync(),
};
