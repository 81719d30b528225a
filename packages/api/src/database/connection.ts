import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import { Client, DatabaseError, Pool, types } from 'pg';
import type { Logger } from 'pino';
import { StartupError } from '../config/env';
import type { DB } from './schema.generated';

const CONNECTION_TIMEOUT_MS = 10_000;
const POOL_SIZE = 20;

/** The database or a transaction on it. */
export type Database = Kysely<DB>;

// Rows carry instants as ISO strings, dates as YYYY-MM-DD and counts as numbers, as responses do.
const parseTimestamp: (value: string) => Date = types.getTypeParser(types.builtins.TIMESTAMPTZ);
const TYPE_PARSERS = new Map<number, (value: string) => unknown>([
    [types.builtins.TIMESTAMPTZ, (value) => parseTimestamp(value).toISOString()],
    [types.builtins.DATE, String],
    [types.builtins.INT8, Number],
]);

export function createPool(databaseUrl: string, logger: Logger): Pool {
    const pool = new Pool({
        connectionString: databaseUrl,
        connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
        max: POOL_SIZE,
        types: { getTypeParser: (oid, format) => TYPE_PARSERS.get(oid) ?? types.getTypeParser(oid, format) },
    });
    // Without these listeners, a restart of PostgreSQL would stop the process.
    const logError = (error: Error): void => logger.warn({ err: error }, 'database connection lost');
    pool.on('error', logError);
    pool.on('connect', (client) => client.on('error', logError));
    return pool;
}

export function createDatabase(pool: Pool): Database {
    return new Kysely<DB>({
        dialect: new PostgresDialect({ pool }),
        plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
    });
}

/** Opens one connection, or throws a `StartupError` that says what to set. */
export async function connectClient(databaseUrl: string): Promise<Client> {
    const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
    try {
        await client.connect();
        return client;
    } catch (error) {
        const { message, code } = error as NodeJS.ErrnoException;
        throw new StartupError(
            `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}).\n` +
                'Start PostgreSQL, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/DATABASE.'
        );
    }
}

export function isConstraintViolation(error: unknown, constraintName: string): boolean {
    return error instanceof DatabaseError && error.constraint === constraintName;
}
