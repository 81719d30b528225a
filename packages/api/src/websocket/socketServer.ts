import { createAdapter } from '@socket.io/postgres-adapter';
import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { Server } from 'socket.io';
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
