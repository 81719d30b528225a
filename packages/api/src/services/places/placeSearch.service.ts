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
/** About 55 km. */
const NEARBY_RADIUS_DEGREES = 0.5;
const VENUE_KINDS: PlaceKind[] = ['park', 'school'];
const TOWN_KINDS: PlaceKind[] = ['town', 'zip'];

interface Position {
    lat: number;
    lng: number;
}

interface PlaceQuery {
    kinds: PlaceKind[];
    terms: string[][];
    order: RawBuilder<unknown>;
    /** Keeps only the places that match by name within `NEARBY_RADIUS_DEGREES` of it. */
    nearPosition?: Position;
}

/** The length of a degree of longitude, in degrees of latitude. */
function getLongitudeScale(lat: number): number {
    return Math.cos((lat * Math.PI) / 180);
}

/** The square of an equirectangular distance, which orders nearby places as the true distance does. */
function createDistanceOrder({ lat, lng }: Position): RawBuilder<number> {
    return sql`(lat - ${lat}) ^ 2 + ((lng - ${lng}) * ${getLongitudeScale(lat)}) ^ 2`;
}

/** A circle, inside a bounding box that the index can search. */
function createNearbyFilter(position: Position): RawBuilder<boolean> {
    const { lat, lng } = position;
    const lngRadius = NEARBY_RADIUS_DEGREES / getLongitudeScale(lat);
    return sql`lat BETWEEN ${lat - NEARBY_RADIUS_DEGREES} AND ${lat + NEARBY_RADIUS_DEGREES}
        AND lng BETWEEN ${lng - lngRadius} AND ${lng + lngRadius}
        AND ${createDistanceOrder(position)} <= ${NEARBY_RADIUS_DEGREES ** 2}`;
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
async function findPlaces(database: Database, { kinds, terms, order, nearPosition }: PlaceQuery): Promise<Place[]> {
    const textQuery = terms.map(([word, ...corrections]) => `(${[`${word}:*`, ...corrections].join(' | ')})`).join(' & ');
    const isNameMatch = sql<boolean>`lower(name) LIKE ANY(${terms[0]?.map((word) => `%${word}%`)})`;
    let query = database
        .selectFrom('places')
        .select(['id', 'kind', 'name', 'address', 'lat', 'lng'])
        .where('kind', 'in', kinds)
        .where(sql<boolean>`words @@ ${textQuery}::tsquery`);
    if (nearPosition) query = query.where(isNameMatch).where(createNearbyFilter(nearPosition));
    // A place that matches by name comes before one that matches only through its town or state.
    const rows = await query.orderBy(isNameMatch, 'desc').orderBy(order).orderBy('id').limit(GROUP_RESULT_COUNT).execute();
    return rows.map(({ id, kind, ...location }) => ({
        id,
        kind,
        location: { ...location, placeId: id, isApproximate: TOWN_KINDS.includes(kind) },
    }));
}

/** Runs `queries` in order until their distinct results fill a group. */
async function fillGroup(database: Database, queries: PlaceQuery[]): Promise<Place[]> {
    const placesById = new Map<string, Place>();
    for (const query of queries) {
        if (placesById.size >= GROUP_RESULT_COUNT) break;
        for (const place of await findPlaces(database, query)) placesById.set(place.id, place);
    }
    return [...placesById.values()].slice(0, GROUP_RESULT_COUNT);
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
    const hasCorrections = correctedTerms.some((term) => term.length > 1);
    const termLists = hasCorrections ? [typedTerms, correctedTerms] : [typedTerms];
    const listQueries = (kinds: PlaceKind[]): PlaceQuery[] => termLists.map((terms) => ({ kinds, terms, order }));
    // Nearby matches also rank first in the typed query. If they fill the group, as for "park", that unbounded query is skipped.
    const nearbyQueries = position ? [{ kinds: VENUE_KINDS, terms: typedTerms, order, nearPosition: position }] : [];
    const groups = await Promise.all([
        fillGroup(database, [...nearbyQueries, ...listQueries(VENUE_KINDS)]),
        fillGroup(database, listQueries(TOWN_KINDS)),
    ]);
    return groups.flat();
}

/** Saved locations, then parks and schools, then towns and ZIP codes. Empty `text` lists the saved locations. */
export async function searchPlaces(database: Database, teamId: string, text: string, position?: Position): Promise<Place[]> {
    const savedLocations = await searchSavedLocations(database, teamId, text, position);
    return [...savedLocations, ...(await searchIndex(database, text, position))];
}
