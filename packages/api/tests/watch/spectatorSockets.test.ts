import { HANDSHAKE_REFUSED_MESSAGE } from '@homestand/shared/realtime/events';
import { createTestEvent, createTestTeam } from '../support/factories';
import { connectTestSocket, waitForSocketEvent } from '../support/sockets';
import { setUpTestServer } from '../support/testApp';
import { createTestLink } from '../support/watchLinks';

const HOUR_MS = 3_600_000;
const context = setUpTestServer();
let team;
let link;
let socket;
let disconnection;

beforeEach(async () => {
    team = await createTestTeam(context);
    link = await createTestLink(
        team,
        { expiresAt: new Date(context.clock.now().getTime() + HOUR_MS).toISOString() },
        team.assistant
    );
    socket = await connectTestSocket(context, { watchToken: link.token });
    disconnection = waitForSocketEvent(socket, 'disconnect');
});

test('revocation closes an open socket', async () => {
    await team.coach.delete(`${team.path}/watch-links/${link.id}`);
    expect(await disconnection).toBe('io server disconnect');
});

test.each([
    ['removal', (memberPath) => team.coach.delete(memberPath)],
    ['demotion', (memberPath) => team.coach.put(`${memberPath}/role`, { role: 'parent' })],
])('the %s of the link’s creator closes an open socket', async (_description, withdrawAccess) => {
    await withdrawAccess(`${team.path}/members/${team.assistant.userId}`).expect(204);
    expect(await disconnection).toBe('io server disconnect');
});

test('expiry closes an open socket', async () => {
    context.clock.advanceTime(HOUR_MS);
    expect(await disconnection).toBe('io server disconnect');
});

test('a team link’s socket is closed when the link moves to another game', async () => {
    await createTestEvent(team);
    expect(await disconnection).toBe('io server disconnect');
});

test('a socket cannot reconnect after expiry', async () => {
    context.clock.advanceTime(HOUR_MS);
    await disconnection;
    expect((await waitForSocketEvent(socket.connect(), 'connect_error')).message).toBe(HANDSHAKE_REFUSED_MESSAGE);
});
