import { cpSync } from 'node:fs';
import { sql } from 'kysely';

const STATIC_TABLES = ['places', 'place_words', 'migrations'];

/** Returns the tables in the order of their creation, in which each follows those that it refers to. */
async function listTables(database) {
    const { rows } = await sql`SELECT relname FROM pg_class
        WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND relname <> ALL(${STATIC_TABLES}) ORDER BY oid`.execute(
        database
    );
    return rows.map(({ relname }) => relname);
}

/** Returns a function that lists every stored row as text. Rate limits are left out, because refusals count too. */
export async function createRowReader({ database }) {
    const tables = (await listTables(database)).filter((table) => table !== 'rate_limits');
    const selections = tables.map((table) => `SELECT '${table}' || stored::text AS text FROM ${table} AS stored`);
    const query = sql.raw(`${selections.join(' UNION ALL ')} ORDER BY 1`);
    return async () => (await query.execute(database)).rows.map(({ text }) => text);
}

/** Copies the database and the recordings, and returns a function that restores them much faster than a fixture is built. */
export async function saveSnapshot({ database, mediaStorage }) {
    const tables = await listTables(database);
    const runStatements = (statements) => sql.raw(statements.join(';')).execute(database);
    const copyDirectory = (sourceKey, targetKey) =>
        cpSync(mediaStorage.getPath(sourceKey), mediaStorage.getPath(targetKey), { recursive: true, force: false });

    await runStatements(['CREATE SCHEMA snapshot', ...tables.map((table) => `CREATE TABLE snapshot.${table} AS TABLE ${table}`)]);
    copyDirectory('recordings', 'snapshot');

    return async () => {
        await runStatements([
            'SET LOCAL synchronous_commit = off',
            ...tables.toReversed().map((table) => `DELETE FROM ${table}`),
            ...tables.map((table) => `INSERT INTO ${table} OVERRIDING SYSTEM VALUE TABLE snapshot.${table}`),
        ]);
        copyDirectory('snapshot', 'recordings');
    };
}
