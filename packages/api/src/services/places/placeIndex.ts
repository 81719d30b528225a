import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { PlaceKind } from '../../database/schema.generated';
import { splitSearchWords } from './searchWords';

export interface PlaceRow {
    id: string;
    kind: PlaceKind;
    name: string;
    /** Null takes the name of the nearest bundled town. */
    address: string | null;
    lat: number;
    lng: number;
    zipCount: number;
    /** What a search matches. The nearest town's name is added when `address` is null. */
    searchText: string;
}

/** Inserts or replaces places, and adds their words to the spelling dictionary. `rows` must have distinct ids. */
export async function upsertPlaces(database: Database, rows: PlaceRow[]): Promise<void> {
    const records = rows.map(({ searchText, ...row }) => ({ ...row, words: splitSearchWords(searchText) }));
    await sql`
        WITH upserted AS (
            INSERT INTO places (id, kind, name, address, lat, lng, zip_count, words)
            SELECT record.id, record.kind, record.name, coalesce(record.address, town.address, ''), record.lat, record.lng,
                record."zipCount", array_to_tsvector(record.words) || strip(to_tsvector('simple', coalesce(town.address, '')))
            FROM json_to_recordset(${JSON.stringify(records)}::json) AS record (
                id text, kind place_kind, name text, address text, lat float8, lng float8, "zipCount" integer, words text[])
            LEFT JOIN LATERAL (
                SELECT address FROM places WHERE kind = 'town' AND record.address IS NULL
                ORDER BY point(lng, lat) <-> point(record.lng, record.lat) LIMIT 1) AS town ON true
            ON CONFLICT (id) DO UPDATE SET (kind, name, address, lat, lng, words) =
                (excluded.kind, excluded.name, excluded.address, excluded.lat, excluded.lng, excluded.words)
            RETURNING words)
        INSERT INTO place_words SELECT DISTINCT unnest(tsvector_to_array(words)) FROM upserted ON CONFLICT DO NOTHING`.execute(
        database
    );
}

/** Merges the GIN indexes' pending lists and refreshes the planner's statistics after a bulk load. */
export async function optimizePlaceIndex(database: Database): Promise<void> {
    await sql`VACUUM ANALYZE places, place_words`.execute(database);
}
