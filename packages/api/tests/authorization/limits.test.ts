import { randomUUID } from 'node:crypto';
import { buildPlayerInput, createTestTeam, createTestUser } from '../support/factories';
import { uploadPreview } from '../support/imports';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();

let team;
beforeEach(async () => {
    team = await createTestTeam(context);
});

function insertRows(table, rowCount, buildRow) {
    const rows = Array.from({ length: rowCount }, (_, index) => buildRow(index));
    return context.database.insertInto(table).values(rows).returningAll().execute();
}

test.each([
    ['players', buildPlayerInput()],
    ['imports/roster', { players: [buildPlayerInput()] }],
])('POST %s refuses the 1,001st player, counting archived ones', async (resourcePath, input) => {
    const archivedPlayer = buildPlayerInput({ teamId: team.id, firstName: 'Former', bats: 'R', throws: 'R', archived: true });
    await insertRows('players', 1000, () => archivedPlayer);
    const { body } = await team.coach.post(`${team.path}/${resourcePath}`, input).expect(409);
    expect(body.code).toBe('TOO_MANY_PLAYERS');
});

test('a team refuses its 1,001st member', async () => {
    const users = await insertRows('users', 997, () => ({ displayName: 'Parent', email: `${randomUUID()}@homestand.test` }));
    await insertRows('memberships', users.length, (index) => ({ teamId: team.id, userId: users[index].id, role: 'parent' }));
    const user = await createTestUser(context);
    expect((await user.post('/teams/join', { joinCode: team.joinCode })).body.code).toBe('TOO_MANY_MEMBERS');
    expect((await user.get('/teams')).body).toEqual([]);
});

test('a user with 200 teams can neither create nor join another', async () => {
    const { userId, post } = await createTestUser(context);
    const settings = { name: 'Owls', ageGroup: '8U', timeZone: 'UTC' };
    const teams = await insertRows('teams', 200, () => ({ ...settings, ownerId: userId, joinCode: randomUUID() }));
    await insertRows('memberships', teams.length, (index) => ({ teamId: teams[index].id, userId, role: 'coach' }));
    const responses = [
        await post('/teams', { ...settings, seasonName: 'Fall' }),
        await post('/teams/join', { joinCode: team.joinCode }),
    ];
    expect(responses.map(({ body }) => body.code)).toEqual(['TOO_MANY_TEAMS', 'TOO_MANY_TEAMS']);
});

test("a user's 31st import preview in 15 minutes is refused", async () => {
    const lines = ['Name,Jersey', 'Maya Reyes,7'];
    await Promise.all(Array.from({ length: 30 }, () => uploadPreview(team, 'roster', lines).expect(200)));
    expect((await uploadPreview(team, 'roster', lines)).status).toBe(429);
});
