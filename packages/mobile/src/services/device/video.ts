import type { Codec, PeerConnection, TrackStream } from '@homestand/shared/streaming/webRtc';
import type { ComponentType } from 'react';

export type CameraFacing = 'back' | 'front';

export interface BroadcastCamera {
    stream: TrackStream;
    /** Keeps the same track, so a broadcast continues without a new connection. */
    setFacing(facing: CameraFacing): Promise<void>;
    close(): void;
}

export interface StreamViewProps {
    stream: TrackStream;
    isMirrored?: boolean;
    /** Silences a received stream. Leave it unset for the camera's own stream, which is never played back. */
    isMuted?: boolean;
}

export interface VideoServices {
    /** Resolves to true if both the camera and the microphone are allowed. */
    getCapturePermission(): Promise<boolean>;
    requestCapturePermission(): Promise<boolean>;
    /** Holds the camera while it is mounted, so unmount it before `openBroadcastCamera`. Fills its parent. */
    CameraPreview: ComponentType<{ facing: CameraFacing }>;
    openBroadcastCamera(facing: CameraFacing): Promise<BroadcastCamera>;
    listVideoCodecs(): Codec[];
    createPeerConnection(): PeerConnection;
    /** Fills its parent and shows the whole frame. */
    StreamView: ComponentType<StreamViewProps>;
    /** Turns the screen even when the phone's own rotation is locked. */
    setLandscapeLock(isLocked: boolean): Promise<void>;
}
