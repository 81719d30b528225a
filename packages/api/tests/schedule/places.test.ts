import { execFile } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { Readable } from 'node:stream';
import { promisify } from 'node:util';
import { PACKAGE_DIRECTORY } from '../../src/packageDirectory';
import { importGazetteer } from '../../src/services/places/gazetteerImport';
import { createTestTeam } from '../support/factories';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
const AUSTIN = { lat: 30.27, lng: -97.74 };
const CHICAGO = { lat: 41.88, lng: -87.63 };
let team;

function buildGazetteerLine(id, name, { lat, lng }, featureCode = 'PRK') {
    const unusedColumns = Array(10).fill('');
    return [id, name, name, '', lat, lng, 'L', featureCode, 'US', ...unusedColumns].join('\t');
}

function importLines(lines) {
    return importGazetteer(context.database, Readable.from([lines.join('\n')]), () => {});
}

beforeAll(() =>
    importLines([
        buildGazetteerLine(1, 'Riverside Park', AUSTIN),
        buildGazetteerLine(2, 'Riverside Park', CHICAGO),
        buildGazetteerLine(3, 'José "Pepe" O\'Neil School', AUSTIN, 'SCH'),
    ])
);

beforeEach(async () => {
    team = await createTestTeam(context);
});

async function searchPlaces(text, position = {}) {
    return (
        await team.coach
            .get(`${team.path}/places`)
            .query({ text, ...position })
            .expect(200)
    ).body;
}

async function saveLocation(location, owner = team) {
    return (await owner.coach.post(`${owner.path}/locations`, location).expect(201)).body;
}

test('ranks saved locations, then parks, then towns', async () => {
    await saveLocation({ name: 'Riverside Field 2' });
    expect([...new Set((await searchPlaces('riverside')).map(({ kind }) => kind))]).toEqual(['saved', 'park', 'town']);
});

test.each([
    ['rive', 'Riverside Park'],
    ['rivrside park', 'Riverside Park'],
    ['sprinfield il', 'Springfield'],
    ['albequerque', 'Albuquerque'],
    ['jose oneil', 'José "Pepe" O\'Neil School'],
    ['riverside prak', 'Riverside Park'],
    ['round rok tx', 'Round Rock'],
    ['78664', 'Round Rock'],
])('finds "%s"', async (text, expectedName) => {
    expect((await searchPlaces(text)).map(({ location }) => location.name)).toContain(expectedName);
});

test('puts the closest spelling first', async () => {
    expect((await searchPlaces('chatam il'))[0].location.name).toBe('Chatham');
});

test('finds a saved location despite a typo', async () => {
    await saveLocation({ name: 'Krieg Complex' });
    expect((await searchPlaces('kreig complex'))[0].location.name).toBe('Krieg Complex');
});

test.each([[AUSTIN], [CHICAGO]])('puts the park nearest to %j first', async (position) => {
    expect((await searchPlaces('riverside park', position))[0].location).toMatchObject(position);
});

test('ranks nearby and distant parks in one order, each once', async () => {
    const latitudes = [0.1, 0.4, 0.6, 2, 3, 4].map((offset) => AUSTIN.lat + offset);
    await importLines(latitudes.map((lat, index) => buildGazetteerLine(100 - index, 'Pecanvale Park', { ...AUSTIN, lat })));
    const parks = (await searchPlaces('pecanvale', AUSTIN)).filter(({ kind }) => kind === 'park');
    expect(parks.map(({ location }) => location.lat)).toEqual(latitudes.slice(0, 5));
});

test('narrows parks by their nearest town', async () => {
    expect((await searchPlaces('riverside park chicago')).map(({ location }) => location.lat)).toEqual([CHICAGO.lat]);
});

test('marks only a town’s coordinates as approximate', async () => {
    const places = await searchPlaces('riverside');
    expect(Object.fromEntries(places.map(({ kind, location }) => [kind, location.isApproximate]))).toEqual({
        park: false,
        town: true,
    });
});

test('treats query syntax as text', async () => {
    expect((await searchPlaces("riverside' & !park:* | (%\\"))[0].location.name).toBe('Riverside Park');
});

test('replaces a saved location of the same name', async () => {
    await saveLocation({ name: 'Home Field' });
    await saveLocation({ name: 'home field', ...AUSTIN });
    expect(await searchPlaces('')).toMatchObject([{ location: AUSTIN }]);
});

test('deletes a saved location', async () => {
    const { id } = await saveLocation({ name: 'Home Field' });
    await team.coach.delete(`${team.path}/locations/${id}`).expect(204);
    expect(await searchPlaces('')).toEqual([]);
});

test('keeps saved locations within their team', async () => {
    const { id } = await saveLocation({ name: 'Home Field' }, await createTestTeam(context));
    await team.coach.delete(`${team.path}/locations/${id}`).expect(404);
    expect(await searchPlaces('')).toEqual([]);
});

test('an import skips other features and counts malformed lines', async () => {
    const counts = await importLines([
        buildGazetteerLine(10, 'Zilker Park', AUSTIN),
        buildGazetteerLine(11, 'Barton Creek', AUSTIN, 'STM'),
        buildGazetteerLine(12, 'Pease School (historical)', AUSTIN, 'SCH'),
        buildGazetteerLine(13, 'Nowhere Park', { lat: 'north', lng: 0 }),
        'too\tfew\tcolumns',
    ]);
    expect(counts).toEqual({ lineCount: 5, placeCount: 1, malformedLineCount: 2 });
});

test('importing a place again replaces it', async () => {
    await importLines([buildGazetteerLine(20, 'Quarryhill Park', AUSTIN)]);
    await importLines([buildGazetteerLine(20, 'Quarryhill Fields', AUSTIN)]);
    expect((await searchPlaces('quarryhill austin')).map(({ location }) => location.name)).toEqual(['Quarryhill Fields']);
});

test('the command reads a path relative to the caller and shows progress', async () => {
    const { DATABASE_URL, MEDIA_DIRECTORY } = context.config;
    await writeFile(path.join(MEDIA_DIRECTORY, 'US.txt'), buildGazetteerLine(30, 'Butler Park', AUSTIN));
    const { stdout } = await promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/commands/importPlaces.ts', 'US.txt'], {
        cwd: PACKAGE_DIRECTORY,
        env: { DATABASE_URL, INIT_CWD: MEDIA_DIRECTORY },
    });
    expect(stdout).toMatch(/^100%: 1 lines read, 1 places imported\nImported 1 places/);
});
