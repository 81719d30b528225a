import { randomBytes } from 'node:crypto';
import { escapeIdentifier, type QueryResult } from 'pg';
import { connectClient } from '../src/database/connection';

export const DEVELOPMENT_DATABASE_URL = process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/homestand';

function getDatabaseName(databaseUrl: string): string {
    return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
    const url = new URL(databaseUrl);
    url.pathname = databaseName;
    return url.href;
}

async function queryMaintenanceDatabase(databaseUrl: string, statement: string, values: string[] = []): Promise<QueryResult> {
    const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
    try {
        return await client.query(statement, values);
    } finally {
        await client.end();
    }
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
    const databaseName = getDatabaseName(databaseUrl);
    const { rowCount } = await queryMaintenanceDatabase(databaseUrl, 'SELECT 1 FROM pg_database WHERE datname = $1', [
        databaseName,
    ]);
    if (rowCount === 0) await queryMaintenanceDatabase(databaseUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
}

/** Creates a database with a random name on the development PostgreSQL server, and returns its URL. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<string> {
    const databaseName = `homestand_test_${randomBytes(6).toString('hex')}`;
    const templateName = escapeIdentifier(templateUrl ? getDatabaseName(templateUrl) : 'template0');
    await queryMaintenanceDatabase(DEVELOPMENT_DATABASE_URL, `CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
    return replaceDatabaseName(DEVELOPMENT_DATABASE_URL, databaseName);
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
    const databaseName = escapeIdentifier(getDatabaseName(databaseUrl));
    await queryMaintenanceDatabase(databaseUrl, `DROP DATABASE IF EXISTS ${databaseName} WITH (FORCE)`);
}
