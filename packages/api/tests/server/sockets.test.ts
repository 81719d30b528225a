import { HANDSHAKE_REFUSED_MESSAGE } from '@homestand/shared/realtime/events';
import { createTestPlayer, createTestTeam, createTestUser } from '../support/factories';
import { connectTestSocket, openTestSocket, waitForSocketEvent } from '../support/sockets';
import { setUpTestServer } from '../support/testApp';

const context = setUpTestServer();

test.each([{}, { token: 'unknown' }, { watchToken: 'unknown' }, { token: 7 }])(
    'refuses the credentials %j',
    async (credentials) => {
        const error = await waitForSocketEvent(openTestSocket(context, credentials), 'connect_error');
        expect(error.message).toBe(HANDSHAKE_REFUSED_MESSAGE);
    }
);

test('tells members when the team’s data changes', async () => {
    const team = await createTestTeam(context);
    const socket = await connectTestSocket(context, { token: team.parent.token });
    const [payload] = await Promise.all([waitForSocketEvent(socket, 'team:changed'), createTestPlayer(team)]);
    expect(payload).toEqual({ teamId: team.id });
});

test('connecting records the use of the session', async () => {
    const { userId, token } = await createTestUser(context);
    context.clock.advanceTime(86_400_000);
    await connectTestSocket(context, { token });
    const sessions = await context.database.selectFrom('sessions').select('lastUsedAt').where('userId', '=', userId).execute();
    expect(sessions).toEqual([{ lastUsedAt: context.clock.now().toISOString() }]);
});

test('signing out closes the session’s socket', async () => {
    const { parent } = await createTestTeam(context);
    const socket = await connectTestSocket(context, { token: parent.token });
    const [reason] = await Promise.all([waitForSocketEvent(socket, 'disconnect'), parent.post('/auth/logout')]);
    expect(reason).toBe('io server disconnect');
});
