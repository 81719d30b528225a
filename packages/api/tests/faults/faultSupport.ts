import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { openConnection } from '@homestand/shared/realtime/connection';
import { followGame } from '@homestand/shared/realtime/followGame';
import { sql } from 'kysely';
import { createTemporaryDatabase, dropDatabase } from '../../dev/databases';
import { findFreePort, ServerProcess } from '../../dev/ServerProcess';
import { createDatabase, createPool } from '../../src/database/connection';
import { createLogger } from '../../src/logger';
import { createTestEvent, createTestTeam } from '../support/factories';
import { SAMPLE_EVENTS } from '../support/scoring';
import { startSmtpServer } from '../support/smtpServer';
import { openTestSocket } from '../support/sockets';
import { createTestDevice } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const cleanupFunctions = [];

jest.setTimeout(180_000);

afterAll(async () => {
    for (const cleanUp of cleanupFunctions.splice(0).reverse()) await cleanUp();
});

export function addCleanup(cleanUp) {
    cleanupFunctions.push(cleanUp);
}

export function createTemporaryDirectory() {
    const directory = mkdtempSync(path.join(tmpdir(), 'homestand-fault-'));
    addCleanup(() => rmSync(directory, { recursive: true, force: true }));
    return directory;
}

export async function createTestDatabase(templateUrl) {
    const databaseUrl = await createTemporaryDatabase(templateUrl);
    addCleanup(() => dropDatabase(databaseUrl));
    return databaseUrl;
}

/** Starts the production entry and returns a context for the factories. Pass another context's `env` to share its data. */
export async function startServerProcess(overrides = {}, nodeArguments) {
    const env = {
        DATABASE_URL: overrides.DATABASE_URL ?? (await createTestDatabase(process.env.TEMPLATE_DATABASE_URL)),
        MEDIA_DIRECTORY: overrides.MEDIA_DIRECTORY ?? createTemporaryDirectory(),
    };
    const { address, deliveries, stop: stopSmtpServer } = await startSmtpServer();
    addCleanup(stopSmtpServer);
    const server = new ServerProcess(await findFreePort(), { ...env, SMTP_URL: `smtp://${address}` }, nodeArguments);
    const database = createDatabase(createPool(env.DATABASE_URL, createLogger('silent')));
    addCleanup(() => Promise.all([server.stop('SIGKILL'), database.destroy()]));
    await server.start();
    return { env, server, database, deliveries, url: server.url };
}

/** A viewer that reconnects as the clients do. `events` and `viewerCount` hold what it has received. */
export async function createTestViewer(context, credentials, gameId) {
    const viewer = { socket: openTestSocket(context, credentials), events: null, viewerCount: 0, status: null };
    const connection = openConnection(viewer.socket, (status) => (viewer.status = status));
    const stopFollowing = followGame(viewer.socket, gameId, {
        getEvents: () => viewer.events ?? [],
        onEvents: (events) => (viewer.events = events),
        onViewerCount: (viewerCount) => (viewer.viewerCount = viewerCount),
    });
    addCleanup(() => [stopFollowing, connection.close].forEach((stop) => stop()));
    await waitUntil(() => viewer.events !== null);
    return viewer;
}

export async function listStoredEvents({ database }, gameId) {
    const rows = await database.selectFrom('playEvents').select('event').where('gameId', '=', gameId).orderBy('seq').execute();
    return rows.map(({ event }) => event);
}

/** A game with the app's queue as its scorer and a parent as its viewer. */
export async function createFollowedGame(context) {
    const team = await createTestTeam(context);
    const gameId = (await createTestEvent(team)).id;
    const device = await createTestDevice(context, team.coach, { teamId: team.id, gameId });
    const viewer = await createTestViewer(context, { token: team.parent.token }, gameId);
    return {
        viewer,
        device,
        async recordEvents(afterSeq, lastSeq) {
            for (const event of SAMPLE_EVENTS.slice(afterSeq, lastSeq)) await device.record(event);
        },
        listStoredIds: async () => (await listStoredEvents(context, gameId)).map(({ id }) => id),
        listRecordedIds: () => device.getGame().log.events.map(({ id }) => id),
    };
}

/** Runs `startWrite`, waits until its statement is blocked inside PostgreSQL, and runs `interrupt` before releasing it. */
export function interruptPlayWrite({ database }, startWrite, interrupt) {
    return database.transaction().execute(async (transaction) => {
        await sql`LOCK TABLE play_events IN EXCLUSIVE MODE`.execute(transaction);
        await startWrite();
        const blockedLocks = sql`SELECT 1 FROM pg_locks WHERE relation = 'play_events'::regclass AND NOT granted
            AND database = (SELECT oid FROM pg_database WHERE datname = current_database())`;
        await waitUntil(async () => (await blockedLocks.execute(database)).rows.length > 0);
        await interrupt();
    });
}
