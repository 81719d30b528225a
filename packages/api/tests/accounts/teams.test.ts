import { createTestTeam, createTestUser } from '../support/factories';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
let team;
let user;

beforeEach(async () => {
    team = await createTestTeam(context);
    user = await createTestUser(context, 'Priya Raman');
});

function listJoinRecipients() {
    return context.pushGateway.messages.filter(({ path }) => path === `/members/${user.userId}`).map(({ userId }) => userId);
}

test('the creator owns and coaches the team', () => {
    expect(team).toMatchObject({ role: 'coach', ownerId: team.coach.userId, joinCode: expect.stringMatching(/^[A-Z2-9]{6}$/) });
});

test('joins as a parent with the code as people type it', async () => {
    const joinCode = `${team.joinCode.slice(0, 3)} ${team.joinCode.slice(3)}`.toLowerCase();
    const { body } = await user.post('/teams/join', { joinCode }).expect(200);
    expect(body).toMatchObject({ id: team.id, role: 'parent', joinCode: null });
});

test('joining again keeps the role', async () => {
    expect((await team.assistant.post('/teams/join', { joinCode: team.joinCode })).body.role).toBe('assistant');
});

test('tells each coach once that someone joined', async () => {
    await user.post('/teams/join', { joinCode: team.joinCode });
    await user.post('/teams/join', { joinCode: team.joinCode });
    expect(listJoinRecipients().sort()).toEqual([team.coach.userId, team.assistant.userId].sort());
});

test('limits one user’s wrong codes without affecting another user', async () => {
    for (let index = 0; index < 10; index += 1) await user.post('/teams/join', { joinCode: '000000' }).expect(404);
    const otherUser = await createTestUser(context);
    expect((await user.post('/teams/join', { joinCode: team.joinCode })).status).toBe(429);
    expect((await otherUser.post('/teams/join', { joinCode: team.joinCode })).status).toBe(200);
});

test('a replaced code stops working and the new one works', async () => {
    await team.assistant.post(`${team.path}/join-code`).expect(204);
    const { joinCode } = (await team.coach.get(team.path)).body;
    expect((await user.post('/teams/join', { joinCode: team.joinCode })).body.code).toBe('UNKNOWN_JOIN_CODE');
    expect((await user.post('/teams/join', { joinCode })).status).toBe(200);
});

test('saves the team settings', async () => {
    const settings = { name: 'Red Hawks', ageGroup: '11U', timeZone: 'America/Denver' };
    await team.assistant.put(team.path, settings).expect(204);
    expect((await team.parent.get(team.path)).body).toMatchObject(settings);
});

test('refuses an unknown time zone', async () => {
    expect((await team.coach.put(team.path, { name: 'Hawks', ageGroup: '10U', timeZone: 'Mars/Olympus' })).status).toBe(400);
});
