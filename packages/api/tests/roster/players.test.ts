import { buildPlayerInput, createTestPlayer, createTestTeam } from '../support/factories';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
let team;

beforeEach(async () => {
    team = await createTestTeam(context);
});

function setArchived(player, archived) {
    return team.coach.put(`${team.path}/players/${player.id}/archived`, { archived });
}

test('lists players by jersey number', async () => {
    for (const jersey of [21, 0, 7]) await createTestPlayer(team, { jersey });
    const { body } = await team.parent.get(`${team.path}/players`);
    expect(body.map((player) => player.jersey)).toEqual([0, 7, 21]);
});

test('refuses a duplicate jersey and names its holder', async () => {
    await createTestPlayer(team);
    const { body } = await team.coach.post(`${team.path}/players`, buildPlayerInput({ firstName: 'Owen' })).expect(409);
    expect(body).toMatchObject({ code: 'DUPLICATE_JERSEY', details: { jersey: 7, playerName: 'Maya R.' } });
});

test('stores one of several racing saves of a jersey', async () => {
    const responses = await Promise.all([1, 2, 3].map(() => team.coach.post(`${team.path}/players`, buildPlayerInput())));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409]);
});

test('an edit may keep the player’s own jersey', async () => {
    const player = await createTestPlayer(team);
    const { body } = await team.assistant.put(`${team.path}/players/${player.id}`, buildPlayerInput({ bats: 'S' }));
    expect(body).toMatchObject({ jersey: 7, bats: 'S' });
});

test('archiving frees the jersey', async () => {
    await setArchived(await createTestPlayer(team), true);
    const { status } = await team.coach.post(`${team.path}/players`, buildPlayerInput());
    expect(status).toBe(201);
});

test('refuses to restore a player whose jersey is in use', async () => {
    const player = await createTestPlayer(team);
    await setArchived(player, true);
    await createTestPlayer(team, { firstName: 'Owen' });
    expect((await setArchived(player, false)).body.code).toBe('DUPLICATE_JERSEY');
});

test('withholds notes and birth year from parents', async () => {
    await createTestPlayer(team, { notes: 'Inhaler in bag', birthYear: 2017 });
    const { body } = await team.parent.get(`${team.path}/players`);
    expect(body[0]).toMatchObject({ notes: '', birthYear: null });
});

test.each([
    ['r.', 'R'],
    ['a\u0301', 'Á'],
])('stores the last initial %s as %s', async (lastInitial, expectedInitial) => {
    expect((await createTestPlayer(team, { lastInitial })).lastInitial).toBe(expectedInitial);
});

test.each([{ jersey: 100 }, { lastInitial: 'Reyes' }, { firstName: ' ' }, { notes: 'a\0b' }])('refuses %j', async (overrides) => {
    const { body } = await team.coach.post(`${team.path}/players`, buildPlayerInput(overrides)).expect(400);
    expect(body.details.issues[0].path).toBe(Object.keys(overrides)[0]);
});
