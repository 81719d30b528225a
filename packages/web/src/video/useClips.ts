import { readData } from '@homestand/shared/api/client';
import type { Schemas } from '@homestand/shared/api/types';
import type { ClientSocket } from '@homestand/shared/realtime/connection';
import type { ServerEventPayload } from '@homestand/shared/realtime/events';
import { useMemo } from 'react';
import { api } from '../api';
import { useLiveValue, type LiveSource } from './useLiveValue';

export type SpectatorClip = Schemas['Clip'] & { videoUrl: string; thumbnailUrl: string };

/** The game's clips, newest first. */
export function useClips(watchToken: string, socket: ClientSocket, gameId: string): SpectatorClip[] {
    const source = useMemo<LiveSource<Schemas['Clip'][]>>(
        () => ({
            load: () => readData(api.GET('/watch/{watchToken}/clips', { params: { path: { watchToken } } })),
            subscribe(onValue) {
                function handleUpdate(update: ServerEventPayload<'clips:update'>): void {
                    if (update.gameId === gameId) onValue(update.clips);
                }
                socket.on('clips:update', handleUpdate);
                return () => socket.off('clips:update', handleUpdate);
            },
        }),
        [watchToken, socket, gameId]
    );
    return (useLiveValue(socket, source) ?? []).map((clip) => {
        const videoUrl = `/watch/${watchToken}/clips/${clip.mediaId}`;
        return { ...clip, videoUrl, thumbnailUrl: `${videoUrl}?variant=thumbnail` };
    });
}
