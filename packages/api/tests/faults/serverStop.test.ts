import { sql } from 'kysely';
import { createTestGame, SAMPLE_EVENTS } from '../support/scoring';
import { connectTestSocket } from '../support/sockets';
import { waitUntil } from '../support/waitUntil';
import { createFollowedGame, interruptPlayWrite, startServerProcess } from './faultSupport';

let context;

beforeAll(async () => {
    context = await startServerProcess();
});

function isListening() {
    return fetch(`${context.url}/health`).then(
        () => true,
        () => false
    );
}

/** Makes every query of the events table fail while `runAction` runs. */
async function runWithBrokenTable(runAction) {
    await sql`ALTER TABLE events RENAME TO hidden_events`.execute(context.database);
    try {
        return await runAction();
    } finally {
        await sql`ALTER TABLE hidden_events RENAME TO events`.execute(context.database);
    }
}

test('after a kill in the middle of a batch, the server and the viewer hold each play once', async () => {
    const game = await createFollowedGame(context);
    await game.recordEvents(0, 50);
    await game.device.waitUntilSent();

    await interruptPlayWrite(
        context,
        () => game.recordEvents(50, 120),
        () => context.server.stop('SIGKILL')
    );
    await game.recordEvents(120, SAMPLE_EVENTS.length);
    await context.server.start();
    await game.device.waitUntilSent();
    await waitUntil(() => game.viewer.events.length === SAMPLE_EVENTS.length);

    expect(await game.listStoredIds()).toEqual(game.listRecordedIds());
    expect(game.viewer.events.map(({ id }) => id)).toEqual(game.listRecordedIds());
});

test('an error in a request gives a 500, and the next request succeeds', async () => {
    const { team } = await createTestGame(context);
    const failure = await runWithBrokenTable(() => team.coach.get(`${team.path}/events`));
    const success = await team.coach.get(`${team.path}/events`);
    expect([failure.status, success.status]).toEqual([500, 200]);
});

test('an error in a socket message is answered, and the next message succeeds', async () => {
    const { team, gameId } = await createTestGame(context);
    const socket = await connectTestSocket(context, { token: team.parent.token });
    const joinGame = () => socket.emitWithAck('game:join', { gameId, afterSeq: 0, previousId: null });
    const responses = [await runWithBrokenTable(joinGame), await joinGame()];
    expect(responses).toMatchObject([{ code: 'INTERNAL_ERROR' }, { ok: true }]);
});

test('SIGTERM finishes a request in flight and exits with 0', async () => {
    const { first } = await createTestGame(context, 10);
    let pendingStatus;
    let pendingExitCode;
    await interruptPlayWrite(
        context,
        () => void (pendingStatus = first.append(10, 20).then(({ status }) => status)),
        async () => {
            pendingExitCode = context.server.stop('SIGTERM');
            await waitUntil(async () => !(await isListening()));
        }
    );
    expect([await pendingStatus, await pendingExitCode]).toEqual([201, 0]);
});
