import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { latitudeSchema, longitudeSchema } from '@homestand/shared/schemas/location';
import { createRequiredTextSchema, createTextSchema } from '@homestand/shared/schemas/text';
import { z } from 'zod';
import type { Database } from '../../database/connection';
import { loadBundledTowns } from './bundledTowns';
import { optimizePlaceIndex, upsertPlaces, type PlaceRow } from './placeIndex';

const COLUMN_COUNT = 19;
const BATCH_LINE_COUNT = 10_000;

/** GeoNames feature codes: park, athletic field, stadium, school and college. */
const KINDS_BY_FEATURE_CODE = new Map<string | undefined, PlaceRow['kind']>([
    ['PRK', 'park'],
    ['ATHF', 'park'],
    ['STDM', 'park'],
    ['SCH', 'school'],
    ['SCHC', 'school'],
]);

const numberTextSchema = z.string().min(1).transform(Number);
const columnsSchema = z.object({
    geonameId: z.string().regex(/^\d{1,12}$/),
    name: createRequiredTextSchema(200, 'name is empty'),
    lat: numberTextSchema.pipe(latitudeSchema),
    lng: numberTextSchema.pipe(longitudeSchema),
    countryCode: createTextSchema(2),
});

interface ImportCounts {
    lineCount: number;
    placeCount: number;
    malformedLineCount: number;
}

function parseLine(line: string): PlaceRow | 'ignored' | 'malformed' {
    const columns = line.split('\t');
    if (columns.length !== COLUMN_COUNT) return line.trim() === '' ? 'ignored' : 'malformed';
    const [geonameId, name, , , lat, lng, , featureCode, countryCode] = columns;
    const kind = KINDS_BY_FEATURE_CODE.get(featureCode);
    if (!kind || name?.endsWith('(historical)')) return 'ignored';
    const { data } = columnsSchema.safeParse({ geonameId: geonameId?.trim(), name, lat, lng, countryCode });
    if (!data) return 'malformed';
    const address = data.countryCode === 'US' ? null : data.countryCode;
    return {
        id: `geonames:${data.geonameId}`,
        kind,
        name: data.name,
        address,
        lat: data.lat,
        lng: data.lng,
        zipCount: 0,
        searchText: data.name,
    };
}

/** Streams a GeoNames gazetteer into the index in batches. Importing a place again replaces it. */
export async function importGazetteer(
    database: Database,
    input: Readable,
    reportProgress: (counts: ImportCounts) => void
): Promise<ImportCounts> {
    await loadBundledTowns(database);
    const counts = { lineCount: 0, placeCount: 0, malformedLineCount: 0 };
    const batch = new Map<string, PlaceRow>();

    async function flushBatch(): Promise<void> {
        await upsertPlaces(database, [...batch.values()]);
        counts.placeCount += batch.size;
        batch.clear();
        reportProgress({ ...counts });
    }

    for await (const line of createInterface({ input, crlfDelay: Infinity })) {
        const place = parseLine(line);
        counts.lineCount += 1;
        if (place === 'malformed') counts.malformedLineCount += 1;
        else if (place !== 'ignored') batch.set(place.id, place);
        if (counts.lineCount % BATCH_LINE_COUNT === 0) await flushBatch();
    }
    await flushBatch();
    await optimizePlaceIndex(database);
    return counts;
}
