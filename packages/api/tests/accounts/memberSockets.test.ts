import { createTestPlayer, createTestTeam } from '../support/factories';
import { connectTestSocket, waitForSocketEvent } from '../support/sockets';
import { setUpTestServer } from '../support/testApp';

const context = setUpTestServer();

test.each([
    ['removal', (team) => team.coach.delete(`${team.path}/members/${team.assistant.userId}`)],
    ['a role change', (team) => team.coach.put(`${team.path}/members/${team.assistant.userId}/role`, { role: 'parent' })],
    ['team deletion', (team) => team.coach.delete(team.path)],
    ['account deletion', (team) => team.assistant.delete('/me')],
])('%s closes the member’s socket', async (_name, changeAccess) => {
    const team = await createTestTeam(context);
    const socket = await connectTestSocket(context, { token: team.assistant.token });
    const [reason] = await Promise.all([waitForSocketEvent(socket, 'disconnect'), changeAccess(team).expect(204)]);
    expect(reason).toBe('io server disconnect');
});

test('a removed member who reconnects receives only their other team’s events', async () => {
    const [team, otherTeam] = await Promise.all([createTestTeam(context), createTestTeam(context)]);
    await team.parent.post('/teams/join', { joinCode: otherTeam.joinCode });
    await team.coach.delete(`${team.path}/members/${team.parent.userId}`).expect(204);
    const socket = await connectTestSocket(context, { token: team.parent.token });

    const firstEvent = waitForSocketEvent(socket, 'team:changed');
    await createTestPlayer(team);
    await createTestPlayer(otherTeam);
    expect(await firstEvent).toEqual({ teamId: otherTeam.id });
});
