import { readData } from '@homestand/shared/api/client';
import type { Schemas } from '@homestand/shared/api/types';
import type { ClientSocket } from '@homestand/shared/realtime/connection';
import { useMemo } from 'react';
import { api } from '../api';
import { useLiveValue, type LiveSource } from './useLiveValue';

type StreamState = Schemas['StreamState'];

export function useStreamState(watchToken: string, socket: ClientSocket, gameId: string): StreamState | null {
    const source = useMemo<LiveSource<StreamState>>(
        () => ({
            load: () => readData(api.GET('/watch/{watchToken}/stream', { params: { path: { watchToken } } })),
            subscribe(onValue) {
                const handleState = (state: StreamState): void => void (state.gameId === gameId && onValue(state));
                socket.on('stream:status', handleState);
                return () => socket.off('stream:status', handleState);
            },
        }),
        [watchToken, socket, gameId]
    );
    return useLiveValue(socket, source);
}
