import { createTestEvent, createTestTeam } from '../support/factories';
import { connectTestSocket, openTestSocket, waitForSocketEvent } from '../support/sockets';
import { setUpTestServer } from '../support/testApp';
import { createTestLink } from '../support/watchLinks';
import { listUnusualValues, REFUSED_VALUES } from './invalidValues';

const context = setUpTestServer();

let credentialsByCaller, join, logError;

beforeAll(async () => {
    const team = await createTestTeam(context);
    const { id: gameId } = await createTestEvent(team);
    const link = await createTestLink(team, { gameId });
    credentialsByCaller = { member: { token: team.parent.token }, spectator: { watchToken: link.token } };
    join = { gameId, afterSeq: 0, previousId: gameId };
    logError = jest.spyOn(context.logger, 'error');
});

afterEach(() => logError.mockClear());

/** Returns each of the values in place of the whole payload, and in place of each of its fields. */
function listPayloads(listValues) {
    const fieldPayloads = Object.entries(join).flatMap(([name, validValue]) =>
        listValues(validValue).map((value) => ({ ...join, [name]: value }))
    );
    return [...listValues('text'), ...fieldPayloads];
}

test.each(['token', 'watchToken'])('a handshake with an invalid %s is refused', async (name) => {
    for (const value of [...REFUSED_VALUES, ...listUnusualValues('text')]) {
        const error = await waitForSocketEvent(openTestSocket(context, { [name]: value }), 'connect_error');
        expect(error.message).toBe('HANDSHAKE_REFUSED');
    }
});

describe.each(['member', 'spectator'])("a %s's socket", (caller) => {
    let socket;
    beforeEach(async () => {
        socket = await connectTestSocket(context, credentialsByCaller[caller]);
    });

    test('gets INVALID_INPUT for an object or an oversized text in game:join', async () => {
        for (const payload of listPayloads(() => REFUSED_VALUES)) {
            expect(await socket.emitWithAck('game:join', payload)).toEqual({ ok: false, code: 'INVALID_INPUT' });
        }
    });

    test('causes no server error with unusual values in game:join and game:leave', async () => {
        for (const payload of listPayloads((validValue) => [...REFUSED_VALUES, ...listUnusualValues(validValue)])) {
            socket.emit('game:leave', payload);
            await socket.emitWithAck('game:join', payload);
        }
        expect(logError).not.toHaveBeenCalled();
    });

    test('still works after messages without arguments, without a callback or with an unknown name', async () => {
        socket.emit('game:join').emit('game:join', join).emit('game:leave').emit('play:new', join);
        expect(await socket.emitWithAck('game:join', join)).toMatchObject({ ok: true });
    });

    test.each(['game:join', 'game:leave'])('is closed by an oversized %s', async (eventName) => {
        socket.emit(eventName, { ...join, padding: 'x'.repeat(20_000) });
        expect(await waitForSocketEvent(socket, 'disconnect')).toMatch(/^transport/);
    });

    test("cannot join another team's game", async () => {
        const { id: gameId } = await createTestEvent(await createTestTeam(context));
        expect(await socket.emitWithAck('game:join', { ...join, gameId })).toEqual({ ok: false, code: 'NOT_FOUND' });
    });
});
