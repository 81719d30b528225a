import { hasErrorCode, readData } from '@homestand/shared/api/client';
import type { Schemas } from '@homestand/shared/api/types';
import {
    createClientSocket,
    openConnection,
    type ClientSocket,
    type Connection,
    type ConnectionStatus,
} from '@homestand/shared/realtime/connection';
import { useEffect, useMemo, useRef, useState } from 'react';
import { api } from '../api';

const VIEW_RETRY_DELAY_MS = 3_000;

interface WatchLinkState {
    socket: ClientSocket;
    connectionStatus: ConnectionStatus;
    /** Null until it has loaded. */
    view: Schemas['SpectatorView'] | null;
    retry(): void;
}

/** The server closes the socket when the link ends or moves to another game, so each connection reloads the view. */
export function useWatchLink(watchToken: string): WatchLinkState {
    const socket = useMemo(() => createClientSocket(location.origin, { watchToken }), [watchToken]);
    const connection = useRef<Connection>(null);
    const [connectionStatus, setConnectionStatus] = useState<ConnectionStatus>('connecting');
    const [view, setView] = useState<WatchLinkState['view']>(null);

    useEffect(() => {
        async function loadView(): Promise<void> {
            try {
                setView(await readData(api.GET('/watch/{watchToken}/game', { params: { path: { watchToken } } })));
            } catch (error) {
                if (socket.connected && !hasErrorCode(error, 'LINK_EXPIRED')) setTimeout(loadView, VIEW_RETRY_DELAY_MS);
            }
        }
        socket.on('connect', loadView);
        connection.current = openConnection(socket, setConnectionStatus);
        return connection.current.close;
    }, [socket, watchToken]);

    return { socket, connectionStatus, view, retry: () => connection.current?.retry() };
}
