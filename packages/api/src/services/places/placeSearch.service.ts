import type { Place } from '@homestand/shared/schemas/location';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { PlaceKind } from '../../database/schema.generated';
import { loadBundledTowns } from './bundledTowns';
import { convertSavedLocation } from './savedLocation.service';
import { splitSearchWords } from './searchWords';
import { listCorrections } from './spelling';

const GROUP_RESULT_COUNT = 5;
const MINIMUM_WORD_LENGTH = 2;
const MAXIMUM_WORD_COUNT = 8;
const SAVED_LOCATION_SIMILARITY = 0.4;
const INDEX_GROUPS: PlaceKind[][] = [
    ['park', 'school'],
    ['town', 'zip'],
];

interface Position {
    lat: number;
    lng: number;
}

/** The square of an equirectangular distance, which orders nearby places as the true distance does. */
function createDistanceOrder({ lat, lng }: Position): RawBuilder<number> {
    return sql`(lat - ${lat}) ^ 2 + ((lng - ${lng}) * ${Math.cos((lat * Math.PI) / 180)}) ^ 2`;
}

async function searchSavedLocations(database: Database, teamId: string, text: string, position?: Position): Promise<Place[]> {
    const similarity = sql<number>`word_similarity(${text}, name || ' ' || address)`;
    let query = database.selectFrom('savedLocations').selectAll().where('teamId', '=', teamId);
    if (text) query = query.where(similarity, '>=', SAVED_LOCATION_SIMILARITY);
    if (position) query = query.orderBy(createDistanceOrder(position));
    const rows = await query.orderBy(similarity, 'desc').orderBy('name').execute();
    return rows.map(convertSavedLocation);
}

/** Each term holds a typed word, which matches as a prefix, and then its corrections, which match whole. */
async function findPlaces(database: Database, kinds: PlaceKind[], terms: string[][], order: RawBuilder<unknown>): Promise<Place[]> {
    const textQuery = terms.map(([word, ...corrections]) => `(${[`${word}:*`, ...corrections].join(' | ')})`).join(' & ');
    const namePatterns = terms[0]?.map((word) => `%${word}%`);
    const rows = await database
        .selectFrom('places')
        .select(['id', 'kind', 'name', 'address', 'lat', 'lng'])
        .where('kind', 'in', kinds)
        .where(sql<boolean>`words @@ ${textQuery}::tsquery`)
        // A place that matches by name comes before one that matches only through its town or state.
        .orderBy(sql`lower(name) LIKE ANY(${namePatterns})`, 'desc')
        .orderBy(order)
        .orderBy('id')
        .limit(GROUP_RESULT_COUNT)
        .execute();
    return rows.map(({ id, kind, ...location }) => ({
        id,
        kind,
        location: { ...location, placeId: id, isApproximate: kind === 'town' || kind === 'zip' },
    }));
}

/** In each group, places that match every word as typed come before those that match after correction. */
async function searchIndex(database: Database, text: string, position?: Position): Promise<Place[]> {
    const words = splitSearchWords(text)
        .filter((word) => word.length >= MINIMUM_WORD_LENGTH)
        .slice(0, MAXIMUM_WORD_COUNT);
    if (words.length === 0) return [];
    await loadBundledTowns(database);

    const typedTerms = words.map((word) => [word]);
    const correctedTerms = await Promise.all(words.map(async (word) => [word, ...(await listCorrections(database, word))]));
    const order = position ? createDistanceOrder(position) : sql`lower(name) <> lower(${text}), zip_count DESC, length(name)`;
    const groups = await Promise.all(
        INDEX_GROUPS.map(async (kinds) => {
            const typedMatches = await findPlaces(database, kinds, typedTerms, order);
            if (typedMatches.length === GROUP_RESULT_COUNT) return typedMatches;
            const correctedMatches = await findPlaces(database, kinds, correctedTerms, order);
            const additionalMatches = correctedMatches.filter(({ id }) => !typedMatches.some((match) => match.id === id));
            return [...typedMatches, ...additionalMatches].slice(0, GROUP_RESULT_COUNT);
        })
    );
    return groups.flat();
}

/** Saved locations, then parks and schools, then towns and ZIP codes. Empty `text` lists the saved locations. */
export async function searchPlaces(database: Database, teamId: string, text: string, position?: Position): Promise<Place[]> {
    const savedLocations = await searchSavedLocations(database, teamId, text, position);
    return [...savedLocations, ...(await searchIndex(database, text, position))];
}
