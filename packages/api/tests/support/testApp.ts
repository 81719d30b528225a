import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { runOnce } from 'graphile-worker';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { DEVELOPMENT_ENV } from '../../dev/developmentEnv';
import { FakeClock } from '../../dev/fakes/FakeClock';
import { FakePushGateway } from '../../dev/fakes/FakePushGateway';
import { InProcessEmitter } from '../../dev/fakes/InProcessEmitter';
import { RecordingMailer } from '../../dev/fakes/RecordingMailer';
import { createSourceImportParser } from '../../dev/sourceImportParser';
import { createApp } from '../../src/app';
import { parseConfig } from '../../src/config/env';
import { createDatabase, createPool } from '../../src/database/connection';
import { jobs } from '../../src/features';
import { createDiskMediaStorage } from '../../src/gateways/mediaStorage';
import { createWorkerOptions } from '../../src/jobs/worker';
import { createLogger } from '../../src/logger';
import { startServer } from '../../src/startServer';

/** Registers hooks that give the test file its own database and media directory. `start` returns the context's fields. */
function setUpContext(env, start) {
    const context = {};
    beforeAll(async () => {
        const config = parseConfig({
            ...DEVELOPMENT_ENV,
            DATABASE_URL: await createTemporaryDatabase(process.env.TEMPLATE_DATABASE_URL),
            MEDIA_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'homestand-media-')),
            HOST: '127.0.0.1',
            PORT: '0',
            LOG_LEVEL: 'error',
            STREAMING_MODE: 'off',
            ...env,
        });
        const logger = createLogger(config.LOG_LEVEL);
        const importParser = createSourceImportParser(logger);
        const options = { config, logger, importParser, clock: new FakeClock(), mailer: new RecordingMailer() };
        const { dependencies, port, ...controls } = await start(options);
        Object.assign(context, dependencies, controls, { dependencies, url: `http://127.0.0.1:${port}` });
    });
    afterAll(async () => {
        await context.stop();
        await dropDatabase(context.config.DATABASE_URL);
        await rm(context.config.MEDIA_DIRECTORY, { recursive: true, force: true });
    });
    return context;
}

/** The HTTP app with a fake clock, mailer, push gateway and emitter. Jobs that are due run on `runJobs()`. */
export function setUpTestApp(env = {}) {
    return setUpContext(env, async (options) => {
        const pool = createPool(options.config.DATABASE_URL, options.logger);
        const dependencies = {
            ...options,
            pool,
            database: createDatabase(pool),
            mediaStorage: createDiskMediaStorage(options.config.MEDIA_DIRECTORY),
            pushGateway: new FakePushGateway(),
            realtime: new InProcessEmitter(),
        };
        const httpServer = createApp(dependencies).listen(0, '127.0.0.1');
        await once(httpServer, 'listening');
        return {
            dependencies,
            port: httpServer.address().port,
            runJobs: () => runOnce(createWorkerOptions(dependencies, pool, jobs)),
            stop: async () => {
                httpServer.close().closeAllConnections();
                await pool.end();
            },
        };
    });
}

/** The whole server, with real sockets, push gateway and job worker. Only the clock and the mailer are fakes. */
export function setUpTestServer(env = {}) {
    return setUpContext(env, startServer);
}
