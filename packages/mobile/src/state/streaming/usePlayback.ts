import { readData } from '@homestand/shared/api/client';
import { watchStream, type Playback } from '@homestand/shared/streaming/watchStream';
import { createSdpRequest, type TrackStream } from '@homestand/shared/streaming/webRtc';
import { useEffect, useState } from 'react';
import { useDeviceServices } from '../../services/device/context';
import { useApi } from '../session/SessionProvider';
import { useTeam } from '../teams/TeamContext';

/** Receives the game's live video while the component is mounted. */
export function usePlayback(gameId: string): Playback<TrackStream> {
    const { createPeerConnection } = useDeviceServices();
    const api = useApi();
    const teamId = useTeam().id;
    const [playback, setPlayback] = useState<Playback<TrackStream>>({ mode: 'connecting' });

    useEffect(() => {
        const params = { path: { teamId, gameId } };
        return watchStream({
            createPeerConnection,
            sendOffer: (offer) =>
                readData(api.POST('/teams/{teamId}/games/{gameId}/stream/whep', { params, ...createSdpRequest(offer) })),
            onChange: setPlayback,
        });
    }, [api, teamId, gameId, createPeerConnection]);
    return playback;
}
