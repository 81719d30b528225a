import { readData } from '@homestand/shared/api/client';
import type { ConnectionQuality } from '@homestand/shared/streaming/connectionQuality';
import { publishStream, type PublishEndReason, type PublishStatus } from '@homestand/shared/streaming/publishStream';
import { createSdpRequest, type TrackStream } from '@homestand/shared/streaming/webRtc';
import { useEffect, useEffectEvent, useState } from 'react';
import { useDeviceServices } from '../../services/device/context';
import type { BroadcastCamera, CameraFacing } from '../../services/device/video';
import { useApi } from '../session/SessionProvider';
import { useTeam } from '../teams/TeamContext';

export type BroadcastEndReason = PublishEndReason | 'cameraFailed';

interface BroadcastOptions {
    gameId: string;
    facing: CameraFacing;
    isMuted: boolean;
    onEnded(reason: BroadcastEndReason): void;
}

interface Broadcast {
    status: PublishStatus;
    quality: ConnectionQuality;
    cameraStream: TrackStream | undefined;
}

function setMicrophoneEnabled(stream: TrackStream, isEnabled: boolean): void {
    for (const track of stream.getTracks()) {
        if (track.kind === 'audio') track.enabled = isEnabled;
    }
}

function useBroadcastCamera({ facing, isMuted, onEnded }: BroadcastOptions): BroadcastCamera | undefined {
    const { openBroadcastCamera } = useDeviceServices();
    const [camera, setCamera] = useState<BroadcastCamera>();
    const openCamera = useEffectEvent(() => openBroadcastCamera(facing).catch(() => void onEnded('cameraFailed')));

    useEffect(() => {
        const cameraRequest = openCamera();
        void cameraRequest.then(setCamera);
        return () => void cameraRequest.then((openedCamera) => openedCamera?.close());
    }, []);
    // A phone that cannot switch keeps broadcasting from its current camera.
    useEffect(() => void camera?.setFacing(facing).catch(() => null), [camera, facing]);
    useEffect(() => camera && setMicrophoneEnabled(camera.stream, !isMuted), [camera, isMuted]);
    return camera;
}

/** Broadcasts while the component is mounted. The session must have started the stream. */
export function useBroadcast(options: BroadcastOptions): Broadcast {
    const { gameId } = options;
    const { createPeerConnection, listVideoCodecs } = useDeviceServices();
    const api = useApi();
    const teamId = useTeam().id;
    const cameraStream = useBroadcastCamera(options)?.stream;
    const [status, setStatus] = useState<PublishStatus>('connecting');
    const [quality, setQuality] = useState<ConnectionQuality>('good');
    const reportEnd = useEffectEvent(options.onEnded);

    useEffect(() => {
        if (!cameraStream) return;
        const params = { path: { teamId, gameId } };
        return publishStream({
            cameraStream,
            videoCodecs: listVideoCodecs(),
            createPeerConnection,
            sendOffer: (offer) =>
                readData(api.POST('/teams/{teamId}/games/{gameId}/stream/whip', { params, ...createSdpRequest(offer) })),
            onStatusChange: setStatus,
            onQualityChange: setQuality,
            onEnded: (reason) => reportEnd(reason),
        });
    }, [api, teamId, gameId, cameraStream, createPeerConnection, listVideoCodecs]);

    useEffect(() => {
        const params = { path: { teamId, gameId } };
        // If this request is lost, the server ends the stream after its own timeout.
        return () => void api.DELETE('/teams/{teamId}/games/{gameId}/stream', { params }).catch(() => null);
    }, [api, teamId, gameId]);

    return { status, quality, cameraStream };
}
