import { createTestPlayer, createTestRoster, createTestTeam } from '../support/factories';
import { setUpTestApp } from '../support/testApp';

const FALL = { name: 'Fall', startDate: '2090-09-01', endDate: '2090-11-15' };
const context = setUpTestApp();
let team;

beforeEach(async () => {
    team = await createTestTeam(context);
});

function startSeason(overrides = {}, member = team.coach) {
    return member.post(`${team.path}/seasons`, { ...FALL, returningPlayerIds: [], ...overrides });
}

async function listCurrentSeasonNames() {
    const { body } = await team.parent.get(`${team.path}/seasons`);
    return body.filter(({ isCurrent }) => isCurrent).map(({ name }) => name);
}

async function listActivePlayerIds() {
    const { body } = await team.coach.get(`${team.path}/players`);
    return body.filter(({ archived }) => !archived).map(({ id }) => id);
}

async function createArchivedPlayer() {
    const player = await createTestPlayer(team, { firstName: 'Owen' });
    await team.coach.put(`${team.path}/players/${player.id}/archived`, { archived: true }).expect(200);
    return player;
}

test('a new season becomes the current one', async () => {
    await startSeason().expect(201);
    expect(await listCurrentSeasonNames()).toEqual(['Fall']);
});

test('a new season archives the players who do not return', async () => {
    const [returningPlayer] = await createTestRoster(team, 3);
    await startSeason({ returningPlayerIds: [returningPlayer.id] }).expect(201);
    expect(await listActivePlayerIds()).toEqual([returningPlayer.id]);
});

test('an archived player can return with the jersey of a player who leaves', async () => {
    const archivedPlayer = await createArchivedPlayer();
    await createTestPlayer(team);
    await startSeason({ returningPlayerIds: [archivedPlayer.id] }).expect(201);
    expect(await listActivePlayerIds()).toEqual([archivedPlayer.id]);
});

test('refuses two returning players with one jersey', async () => {
    const returningPlayerIds = [(await createArchivedPlayer()).id, (await createTestPlayer(team)).id];
    const { body } = await startSeason({ returningPlayerIds }).expect(409);
    expect(body.details).toEqual({ jersey: 7, playerName: 'Owen R.', otherPlayerName: 'Maya R.' });
});

test('refuses a returning player of another team', async () => {
    const otherPlayer = await createTestPlayer(await createTestTeam(context));
    expect((await startSeason({ returningPlayerIds: [otherPlayer.id] })).status).toBe(404);
});

test('racing starts leave one current season', async () => {
    await Promise.all([1, 2, 3].map(() => startSeason().expect(201)));
    expect(await listCurrentSeasonNames()).toHaveLength(1);
});

test('switches back to an earlier season', async () => {
    await startSeason();
    await team.assistant.put(`${team.path}/seasons/${team.seasonId}/current`).expect(200);
    expect(await listCurrentSeasonNames()).toEqual(['Spring']);
});

test('edits the name and dates', async () => {
    const { body } = await team.coach.put(`${team.path}/seasons/${team.seasonId}`, FALL);
    expect(body).toEqual({ ...FALL, id: team.seasonId, isCurrent: true });
});

test.each([{ endDate: '2090-08-31' }, { startDate: '0000-01-01' }, { name: ' ' }])('refuses %j', async (overrides) => {
    expect((await startSeason(overrides)).status).toBe(400);
});

test('a parent cannot start a season', async () => {
    expect((await startSeason({}, team.parent)).status).toBe(403);
});

test('cannot switch to a season of another team', async () => {
    const { seasonId } = await createTestTeam(context);
    expect((await team.coach.put(`${team.path}/seasons/${seasonId}/current`)).status).toBe(404);
});
