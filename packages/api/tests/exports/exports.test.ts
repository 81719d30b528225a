import Papa from 'papaparse';
import { createTestEvent, createTestPlayer, createTestRoster, createTestTeam } from '../support/factories';
import { createScoredGame } from '../support/games';
import { previewRows } from '../support/imports';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
let team;

beforeEach(async () => {
    team = await createTestTeam(context);
});

async function downloadCsv(owner, fileName) {
    return (await owner.coach.get(`${owner.path}/exports/${fileName}`).responseType('blob').expect(200)).body.toString();
}

function parseCsv(text) {
    return Papa.parse(text, { header: true, skipEmptyLines: true }).data;
}

async function listWithoutIds(owner, resource) {
    const { body } = await owner.coach.get(`${owner.path}/${resource}`);
    return body.map((row) => ({ ...row, id: null, seasonId: null, competitionId: null }));
}

test('a CSV file starts with a byte order mark', async () => {
    expect(await downloadCsv(team, 'roster.csv')).toMatch(/^\uFEFFJersey,First Name/);
});

test.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1\n+2'])('the cell %j cannot run as a formula', async (notes) => {
    await createTestPlayer(team, { notes });
    expect(parseCsv(await downloadCsv(team, 'roster.csv'))[0].Notes).toBe(`'${notes}`);
});

test('an exported roster imports back unchanged', async () => {
    await createTestPlayer(team, {
        firstName: 'Mary Kate',
        jersey: 0,
        secondaryPos: 'DH',
        bats: 'S',
        notes: '=Inhaler,  "blue";\nin bag',
    });
    await createTestPlayer(team, { firstName: 'JOSÉ', lastInitial: 'Á', throws: 'L', birthYear: 2017, notes: "'-quoted" });
    const otherTeam = await createTestTeam(context);
    const players = await previewRows(otherTeam, 'roster', await downloadCsv(team, 'roster.csv'));
    await otherTeam.coach.post(`${otherTeam.path}/imports/roster`, { players }).expect(200);
    expect(await listWithoutIds(otherTeam, 'players')).toEqual(await listWithoutIds(team, 'players'));
});

test('an exported schedule imports back unchanged', async () => {
    const { body: competition } = await team.coach.post(`${team.path}/competitions`, { name: 'Opening Cup', kind: 'tournament' });
    const location = { name: 'Riverside Park', address: '100 River Rd, Peoria', lat: 40.74, lng: -89.61 };
    for (const overrides of [
        {
            start: '2027-03-13T16:00:00.000Z',
            location,
            competitionId: competition.id,
            arrivalMinutes: 30,
            notes: '- Navy jerseys\n- Water',
        },
        { start: '2027-03-15T04:30:00.000Z', type: 'scrimmage', title: 'Practice game', opponent: 'At Bats', homeAway: null },
        { start: '2027-03-16T22:30:00.000Z', type: 'practice', title: 'Practice: Hawks at the cages', opponent: null },
        { start: '2027-03-17T11:00:00.000Z', type: 'other', title: 'Cancelled games meeting', opponent: null },
        { start: '2027-03-18T17:00:00.000Z', title: 'Hawks vs Otters scrimmage', homeAway: 'away' },
    ]) {
        await createTestEvent(team, overrides);
    }
    const otherTeam = await createTestTeam(context);
    const rows = await previewRows(otherTeam, 'schedule', await downloadCsv(team, 'schedule.csv'));
    const events = rows.map((row) => ({
        ...row,
        location: row.locationName && { ...row, name: row.locationName, address: row.locationAddress },
    }));
    await otherTeam.coach.post(`${otherTeam.path}/imports/schedule`, { events }).expect(200);
    expect(await listWithoutIds(otherTeam, 'events')).toEqual(await listWithoutIds(team, 'events'));
});

test('the stats file has each player’s totals', async () => {
    await createScoredGame(team, { players: await createTestRoster(team) });
    const { body: stats } = await team.coach.get(`${team.path}/stats`);
    const rows = parseCsv(await downloadCsv(team, `stats.csv?seasonId=${team.seasonId}`));
    expect(rows.map((row) => [row['Batting H'], row['Pitching P'], row['Fielding PO']].map(Number))).toEqual(
        stats.players.map(({ batting, pitching, fielding }) => [batting.h, pitching.pitchCount, fielding.po])
    );
});

test('the team file holds the play logs', async () => {
    const { event, log } = await createScoredGame(team);
    const { body } = await team.coach.get(`${team.path}/exports/team.json`);
    expect(body).toMatchObject({
        team: { name: 'Hawks' },
        events: [{ id: event.id }],
        games: [{ gameId: event.id, playEvents: log.events }],
    });
});

test('the team file is one JSON document across batches of games', async () => {
    const shouldStop = (_state, eventCount) => eventCount === 2;
    await Promise.all(Array.from({ length: 21 }, () => createScoredGame(team, { shouldStop })));
    const { body } = await team.coach.get(`${team.path}/exports/team.json`);
    expect(body.games.map(({ playEvents }) => playEvents.length)).toEqual(Array(21).fill(2));
});

test.each(['stats.csv', 'roster.csv', 'schedule.csv', 'team.json'])('a parent cannot download %s', async (fileName) => {
    expect((await team.parent.get(`${team.path}/exports/${fileName}`)).status).toBe(403);
});
