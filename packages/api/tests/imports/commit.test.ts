import { buildEventInput, buildPlayerInput, createTestEvent, createTestPlayer, createTestTeam } from '../support/factories';
import { previewRows } from '../support/imports';
import { setUpTestApp } from '../support/testApp';

const PLAYERS = [buildPlayerInput(), buildPlayerInput({ firstName: 'Owen', jersey: 2 })];
const EVENTS = ['Otters', 'Bears'].map((opponent) => buildEventInput({ opponent, competitionName: 'City League' }));
const context = setUpTestApp();
let team;

beforeEach(async () => {
    team = await createTestTeam(context);
});

describe.each([
    ['roster', 'players', PLAYERS],
    ['schedule', 'events', EVENTS],
])('%s', (kind, resource, inputs) => {
    const importRows = (rows = inputs, member = team.coach) => member.post(`${team.path}/imports/${kind}`, { [resource]: rows });
    const listRows = async () => (await team.coach.get(`${team.path}/${resource}`)).body;

    test('importing twice adds no duplicates', async () => {
        await importRows().expect(200);
        expect((await importRows()).body).toEqual({ importedCount: 0, duplicateCount: 2 });
    });

    test('racing imports add each row once', async () => {
        await Promise.all([1, 2, 3].map(() => importRows().expect(200)));
        expect(await listRows()).toHaveLength(2);
    });

    test('a member gets one notification', async () => {
        await importRows().expect(200);
        await importRows().expect(200);
        expect(context.pushGateway.messages.filter(({ userId }) => userId === team.parent.userId)).toHaveLength(1);
    });

    test('one invalid row stores nothing', async () => {
        await importRows([...inputs, {}]).expect(400);
        expect(await listRows()).toEqual([]);
    });

    test('a parent cannot import', async () => {
        expect((await importRows(inputs, team.parent)).status).toBe(403);
    });
});

test('a taken jersey stores no player', async () => {
    const players = [...PLAYERS, buildPlayerInput({ firstName: 'Eli' })];
    await team.coach.post(`${team.path}/imports/roster`, { players }).expect(409);
    expect((await team.coach.get(`${team.path}/players`)).body).toEqual([]);
});

test('an archived player returns under the same id', async () => {
    const { id } = await createTestPlayer(team, { jersey: 30 });
    await team.coach.put(`${team.path}/players/${id}/archived`, { archived: true });
    await team.coach.post(`${team.path}/imports/roster`, { players: [buildPlayerInput()] }).expect(200);
    expect((await team.coach.get(`${team.path}/players`)).body).toMatchObject([{ id, jersey: 7, archived: false }]);
});

test.each([
    [{}, 'Inhaler in bag'],
    [{ notes: 'Wears glasses' }, 'Wears glasses'],
])('a returning player imported with %j has the notes "%s"', async (overrides, expectedNotes) => {
    const { id } = await createTestPlayer(team, { birthYear: 2017, notes: 'Inhaler in bag' });
    await team.coach.put(`${team.path}/players/${id}/archived`, { archived: true });
    await team.coach.post(`${team.path}/imports/roster`, { players: [buildPlayerInput(overrides)] }).expect(200);
    expect((await team.coach.get(`${team.path}/players`)).body).toMatchObject([{ birthYear: 2017, notes: expectedNotes }]);
});

test('a returning player takes the file’s batting side, and keeps the throwing side that it lacks', async () => {
    const { id } = await createTestPlayer(team, { bats: 'R', throws: 'L' });
    await team.coach.put(`${team.path}/players/${id}/archived`, { archived: true });
    await team.coach.post(`${team.path}/imports/roster`, { players: [buildPlayerInput({ bats: 'S' })] }).expect(200);
    expect((await team.coach.get(`${team.path}/players`)).body).toMatchObject([{ id, bats: 'S', throws: 'L' }]);
});

test('the preview tells two children of one name apart by jersey', async () => {
    await createTestPlayer(team);
    const rows = await previewRows(team, 'roster', ['Name,Number', 'Maya Ruiz,9', 'Maya Reyes,7']);
    expect(rows.map(({ isDuplicate }) => isDuplicate)).toEqual([false, true]);
});

test('the preview marks events that are on the schedule, also without a time', async () => {
    await createTestEvent(team, { start: '2027-04-17T15:00:00.000Z' });
    const lines = ['Date,Time,Opponent', '4/17/2027,TBD,Otters', '4/17/2027,10:00 AM,OTTERS', '4/17/2027,1:00 PM,Otters'];
    expect((await previewRows(team, 'schedule', lines)).map(({ isDuplicate }) => isDuplicate)).toEqual([true, true, false]);
});

test('the preview takes our name in a league’s file as a parameter', async () => {
    const file = Buffer.from('Date,Home,Away\n4/17/2027,Reyes,Otters');
    const { body } = await team.coach
        .post(`${team.path}/imports/schedule/preview?teamName=Reyes`)
        .attach('file', file, 'league.csv');
    expect(body.rows).toMatchObject([{ opponent: 'Otters' }]);
});

test('imported events get reminders', async () => {
    await team.coach.post(`${team.path}/imports/schedule`, { events: EVENTS }).expect(200);
    const { body: events } = await team.coach.get(`${team.path}/events`);
    expect(events.map(({ id }) => context.pushGateway.reminderTimes.has(id))).toEqual([true, true]);
});
