import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { connectClient } from '../../src/database/connection';
import { createTestClient } from '../support/factories';
import { createTestDatabase, startServerProcess } from './faultSupport';

// One dump for each released version, and one that exercises migrations 011 and later, from `npm run capture:fixtures`.
// A dump is never edited: a later version must migrate it.
const DUMP_DIRECTORY = path.join(__dirname, '../fixtures/upgrades');

async function restoreDump(fileName) {
    const databaseUrl = await createTestDatabase();
    const client = await connectClient(databaseUrl);
    await client.query(String(gunzipSync(readFileSync(path.join(DUMP_DIRECTORY, fileName))))).finally(() => client.end());
    return databaseUrl;
}

describe.each(readdirSync(DUMP_DIRECTORY))('a server that starts on %s', (fileName) => {
    let server, coach, team, gameId;

    async function getTeamData(resourcePath) {
        return (await coach.get(`/teams/${team.id}/${resourcePath}`).expect(200)).body;
    }

    beforeAll(async () => {
        server = await startServerProcess({ DATABASE_URL: await restoreDump(fileName) });
        const credentials = { email: 'dana@homestand.test', password: 'fixture password' };
        const { body: session } = await createTestClient(server).post('/auth/login', credentials).expect(200);
        coach = createTestClient(server, session.token);
        [team] = (await coach.get('/teams').expect(200)).body;
        [{ gameId }] = await getTeamData('games');
    });

    test('has the record and the stats', async () => {
        const { games, players } = await getTeamData('stats');
        expect(games).toMatchObject([{ opponent: 'Otters', competitionName: 'City League', ourScore: 1, theirScore: 0 }]);
        expect(players.map(({ batting }) => batting.h)).toEqual([0, 0, 1, 0, 0, 1, 1, 0, 0]);
    });

    test('replays the play log', async () => {
        expect((await getTeamData(`games/${gameId}/plays`)).events).toHaveLength(59);
    });

    test('has the lineup', async () => {
        const playerIds = (await getTeamData('players')).map(({ id }) => id);
        const expectedLineup = { battingOrder: playerIds, defense: [{ P: playerIds[0], C: playerIds[1] }] };
        expect(await getTeamData(`events/${gameId}/lineup`)).toMatchObject(expectedLineup);
    });

    test('has the RSVP', async () => {
        expect((await getTeamData(`events/${gameId}/rsvps`))[0]).toMatchObject({ jersey: 1, answer: 'yes' });
    });

    test('lists a new album before the stored one', async () => {
        await coach.post(`/teams/${team.id}/albums`, { title: 'Playoffs' }).expect(201);
        expect((await getTeamData('albums')).items).toMatchObject([{ title: 'Playoffs' }, { title: 'Opening Day' }]);
    });

    test('has the watch link, as the owner’s', async () => {
        const links = await server.database.selectFrom('watchLinks').selectAll().execute();
        expect(links).toMatchObject([{ gameId, creatorId: team.ownerId, revoked: false }]);
    });

    test("has the team's rules", async () => {
        expect(await getTeamData('rules')).toMatchObject({ innings: 3 });
        expect((await getTeamData('pitching')).rules).toMatchObject({ maximumConsecutiveDays: 1 });
    });
});
