import { io, type Socket } from 'socket.io-client';
import { HANDSHAKE_REFUSED_MESSAGE, type ClientEvents, type ServerEvents, type SocketCredentials } from './events';

export const RECONNECT_TIMEOUT_MS = 60_000;
const HANDSHAKE_RETRY_DELAY_MS = 2_000;

export type ClientSocket = Socket<ServerEvents, ClientEvents>;

/** `ended`: no connection for `RECONNECT_TIMEOUT_MS`. `refused`: the server rejected the credentials. */
export type ConnectionStatus = 'connecting' | 'connected' | 'reconnecting' | 'ended' | 'refused';

export interface Connection {
    /** Starts a new period of connection attempts unless the socket is connected. */
    retry(): void;
    close(): void;
}

export function createClientSocket(serverUrl: string, credentials: SocketCredentials): ClientSocket {
    // WebSocket alone needs no sticky sessions behind a load balancer.
    return io(serverUrl, { auth: credentials, autoConnect: false, forceNew: true, transports: ['websocket'] });
}

/** Connects `socket` and reports each change of status. */
export function openConnection(socket: ClientSocket, onStatusChange: (status: ConnectionStatus) => void): Connection {
    let timeoutTimer: ReturnType<typeof setTimeout> | undefined;
    let handshakeTimer: ReturnType<typeof setTimeout> | undefined;

    function clearTimers(): void {
        clearTimeout(timeoutTimer);
        clearTimeout(handshakeTimer);
    }

    function close(): void {
        clearTimers();
        socket.disconnect();
    }

    function stopAttempts(status: 'ended' | 'refused'): void {
        close();
        onStatusChange(status);
    }

    function startAttempts(status: 'connecting' | 'reconnecting'): void {
        clearTimers();
        timeoutTimer = setTimeout(() => stopAttempts('ended'), RECONNECT_TIMEOUT_MS);
        onStatusChange(status);
        // Socket.IO reconnects by itself while `active`. It does not after the server closed the socket.
        if (!socket.active) socket.connect();
    }

    socket.on('connect', () => {
        clearTimers();
        onStatusChange('connected');
    });
    socket.on('disconnect', (reason) => {
        if (reason !== 'io client disconnect') startAttempts('reconnecting');
    });
    socket.on('connect_error', (error) => {
        if (error.message === HANDSHAKE_REFUSED_MESSAGE) stopAttempts('refused');
        else if (!socket.active) handshakeTimer = setTimeout(() => socket.connect(), HANDSHAKE_RETRY_DELAY_MS);
    });
    startAttempts('connecting');

    return {
        retry: () => {
            if (!socket.connected) startAttempts('reconnecting');
        },
        close,
    };
}
