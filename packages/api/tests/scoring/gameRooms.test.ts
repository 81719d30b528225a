import { followGame } from '@homestand/shared/realtime/followGame';
import { startServer } from '../../src/startServer';
import { createTestEvent, createTestTeam } from '../support/factories';
import { createTestGame, forkSampleEvents, SAMPLE_EVENTS } from '../support/scoring';
import { connectTestSocket } from '../support/sockets';
import { setUpTestServer } from '../support/testApp';
import { waitUntil } from '../support/waitUntil';
import { createTestLink } from '../support/watchLinks';

const context = setUpTestServer();
const stopFunctions = [];

afterEach(() => stopFunctions.splice(0).forEach((stop) => stop()));

async function createSpectatorCredentials({ team, gameId }) {
    return { watchToken: (await createTestLink(team, { gameId })).token };
}

/** Resolves once the viewer has joined. Its fields hold what it last received. */
async function createViewer(server, gameId, credentials) {
    const viewer = { socket: await connectTestSocket(server, credentials), events: [] };
    viewer.stop = followGame(viewer.socket, gameId, {
        getEvents: () => viewer.events,
        onEvents: (events) => (viewer.events = events),
        onLock: (lock) => (viewer.lock = lock),
        onViewerCount: (viewerCount) => (viewer.viewerCount = viewerCount),
    });
    stopFunctions.push(viewer.stop);
    await waitUntil(() => viewer.lock !== undefined);
    return viewer;
}

function joinGame(socket, gameId) {
    return socket.emitWithAck('game:join', { gameId, afterSeq: 0, previousId: null });
}

test('a member follows a game from before its start', async () => {
    const { team, gameId, first } = await createTestGame(context);
    const viewer = await createViewer(context, gameId, { token: team.parent.token });
    await first.append(0, 2).expect(201);
    await first.append(2, 3).expect(201);
    await waitUntil(() => viewer.events.length === 3);
    expect(viewer.events).toEqual(SAMPLE_EVENTS.slice(0, 3));
});

test('a spectator receives the log but not the scorer’s name', async () => {
    const game = await createTestGame(context, 5);
    const viewer = await createViewer(context, game.gameId, await createSpectatorCredentials(game));
    expect(viewer).toMatchObject({ events: SAMPLE_EVENTS.slice(0, 5), lock: null });
});

test('a viewer follows a replacement of the log', async () => {
    const { team, gameId, second } = await createTestGame(context, 9);
    const viewer = await createViewer(context, gameId, { token: team.parent.token });
    const forkedEvents = forkSampleEvents(3).slice(0, 6);
    await second.replace(forkedEvents).expect(204);
    await waitUntil(() => viewer.events.length === 6);
    expect(viewer.events).toEqual(forkedEvents);
});

test('a spectator cannot join another game of the team', async () => {
    const game = await createTestGame(context);
    const socket = await connectTestSocket(context, await createSpectatorCredentials(game));
    expect(await joinGame(socket, (await createTestEvent(game.team)).id)).toEqual({ ok: false, code: 'NOT_FOUND' });
});

test('a member cannot join another team’s game', async () => {
    const { gameId } = await createTestGame(context);
    const socket = await connectTestSocket(context, { token: (await createTestTeam(context)).coach.token });
    expect(await joinGame(socket, gameId)).toEqual({ ok: false, code: 'NOT_FOUND' });
});

test.each([null, 7, 'text', [[]], { gameId: 'a\0b' }, { gameId: {}, afterSeq: -1 }])(
    'answers after the malformed payload %j',
    async (payload) => {
        const socket = await connectTestSocket(context, { token: (await createTestTeam(context)).parent.token });
        socket.emit('game:leave', payload).emit('game:join', payload).emit('game:join', payload, 'not a callback');
        expect(await socket.emitWithAck('game:join', payload)).toEqual({ ok: false, code: 'INVALID_INPUT' });
    }
);

describe('with two servers', () => {
    const otherServer = {};
    beforeAll(async () => {
        const { config, clock, logger, mailer } = context;
        const { port, stop } = await startServer({ config, clock, logger, mailer });
        Object.assign(otherServer, { url: `http://127.0.0.1:${port}`, stop });
    });
    afterAll(() => otherServer.stop());

    test('a batch larger than a NOTIFY payload reaches the other server’s viewer', async () => {
        const { team, gameId, first } = await createTestGame(context, 1);
        const viewer = await createViewer(otherServer, gameId, { token: team.parent.token });
        await first.append(1, 100).expect(201);
        await waitUntil(() => viewer.events.length === 100);
        expect(viewer.events).toEqual(SAMPLE_EVENTS.slice(0, 100));
    });

    test('a takeover reaches the other server’s member', async () => {
        const { team, gameId, first, second } = await createTestGame(context, 1);
        const viewer = await createViewer(otherServer, gameId, { token: team.coach.token });
        await second.takeOver().expect(204);
        await waitUntil(() => viewer.lock.deviceId !== first.deviceId);
        expect(viewer.lock.deviceId).toBe(second.deviceId);
    });

    test('the viewer count follows joins, leaves and disconnects on both', async () => {
        const { team, gameId } = await createTestGame(context, 1);
        const viewers = [];
        for (const server of [context, otherServer, otherServer])
            viewers.push(await createViewer(server, gameId, { token: team.parent.token }));
        await waitUntil(() => viewers.every(({ viewerCount }) => viewerCount === 3));
        viewers[1].stop();
        viewers[2].socket.disconnect();
        await waitUntil(() => viewers[0].viewerCount < 2);
        expect(viewers[0].viewerCount).toBe(1);
    });
});
