import path from 'node:path';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { PACKAGE_DIRECTORY } from '../packageDirectory';
import { connectClient } from './connection';

function discardLogMessage(): void {}

/** Applies pending migrations. Servers that start together wait for each other on an advisory lock. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
    const client = await connectClient(databaseUrl);
    try {
        await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => discardLogMessage) });
        await runner({
            dbClient: client,
            dir: path.join(PACKAGE_DIRECTORY, 'migrations'),
            direction: 'up',
            migrationsTable: 'migrations',
            advisoryLockMode: 'wait',
            log: discardLogMessage,
        });
    } finally {
        await client.end();
    }
}
