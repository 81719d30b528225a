import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
import type { RealtimeEmitter } from '../gateways/realtimeEmitter';
import type { SocketServer } from './types';

const MAXIMUM_MESSAGE_BYTES = 10_000;

export function createSocketServer(pool: Pool, logger: Logger): SocketServer {
    return new Server({
        adapter: createAdapter(pool, { errorHandler: (error) => logger.warn({ err: error }, 'socket adapter failed') }),
        maxHttpBufferSize: MAXIMUM_MESSAGE_BYTES,
        serveClient: false,
        transports: ['websocket'],
        pingInterval: 10_000,
        pingTimeout: 10_000,
    });
}

/** Takes the untyped `Server` because Socket.IO's types cannot express a generic event name. */
export function createSocketEmitter(socketServer: Server): RealtimeEmitter {
    return {
        emit: (room, name, payload) => socketServer.to(room).emit<string>(name, payload),
        disconnectRoom: (room) => socketServer.in(room).disconnectSockets(),
    };
}
