import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { run } from 'graphile-worker';
import { createApp } from './app';
import { StartupError } from './config/env';
import { createDatabase, createPool } from './database/connection';
import type { Dependencies } from './dependencies';
import { features, jobs } from './features';
import type { StopFeature } from './features/types';
import { createDatabasePushGateway } from './gateways/databasePushGateway';
import { createDiskMediaStorage } from './gateways/mediaStorage';
import { createWorkerOptions } from './jobs/worker';
import { authenticateSockets } from './websocket/authenticateSockets';
import { createSocketEmitter } from './websocket/socketEmitter';
import { createSocketServer } from './websocket/socketServer';

/** Allows a 500 MB upload over a slow mobile connection. Node's default is 5 minutes. */
const REQUEST_TIMEOUT_MS = 2 * 60 * 60_000;
/** Outlasts the pause between pitches and the idle timeout of common proxies. Node's default is 5 seconds. */
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const IDLE_SWEEP_INTERVAL_MS = 100;

interface ServerOptions extends Pick<Dependencies, 'config' | 'clock' | 'importParser' | 'logger' | 'mailer'> {
    /** Runs before the server accepts requests. */
    beforeListen?: (dependencies: Dependencies) => Promise<void>;
}

export interface RunningServer {
    dependencies: Dependencies;
    port: number;
    /** Finishes requests and jobs in flight, then releases every resource. */
    stop(): Promise<void>;
}

/** Starts HTTP, sockets and the job worker on a migrated database. */
export async function startServer({ beforeListen, ...options }: ServerOptions): Promise<RunningServer> {
    const { config, logger } = options;
    const pool = createPool(config.DATABASE_URL, logger);
    const socketServer = createSocketServer(pool, logger);
    const baseDependencies = {
        ...options,
        pool,
        database: createDatabase(pool),
        mediaStorage: createDiskMediaStorage(config.MEDIA_DIRECTORY),
        realtime: createSocketEmitter(socketServer),
    };
    const dependencies = { ...baseDependencies, pushGateway: createDatabasePushGateway(baseDependencies) };

    const httpServer = createServer(
        { requestTimeout: REQUEST_TIMEOUT_MS, keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
        createApp(dependencies)
    );
    socketServer.attach(httpServer);
    authenticateSockets(dependencies, socketServer);
    const stopFunctions: StopFeature[] = [];
    for (const { start } of features) {
        if (start) stopFunctions.push(await start(dependencies, socketServer));
    }
    const worker = await run(createWorkerOptions(dependencies, pool, jobs));

    await beforeListen?.(dependencies);
    await once(httpServer.listen(config.PORT, config.HOST), 'listening').catch((error: Error) => {
        throw new StartupError(`Cannot listen on PORT=${config.PORT} (${error.message}).`);
    });

    async function stop(): Promise<void> {
        // A connection whose request is in flight now would otherwise stay open for KEEP_ALIVE_TIMEOUT_MS afterwards.
        const idleSweep = setInterval(() => httpServer.closeIdleConnections(), IDLE_SWEEP_INTERVAL_MS);
        dependencies.realtime.flush();
        await socketServer.close();
        clearInterval(idleSweep);
        await worker.stop();
        for (const stopFeature of stopFunctions) await stopFeature();
        await pool.end();
    }
    return { dependencies, port: (httpServer.address() as AddressInfo).port, stop };
}
