import { createPitchEntry } from '@homestand/shared/scoring/createEntries';
import { countUnsentEvents } from '@homestand/shared/sync/localGame';
import { createTestGame, SAMPLE_EVENTS } from '../support/scoring';
import { setUpTestApp } from '../support/testApp';
import { createTestDevice, NETWORKS } from '../support/testDevice';
import { waitUntil } from '../support/waitUntil';

const context = setUpTestApp();
const FOUL = { kind: 'pitch', pitch: 'foul' };

/** Returns a game that `device` has started and sent. */
async function startGame() {
    const game = await createTestGame(context);
    const key = { teamId: game.team.id, gameId: game.gameId };
    const device = await createTestDevice(context, game.team.coach, key);
    await device.record(SAMPLE_EVENTS[0]);
    await device.waitUntilSent();
    return { ...game, key, device };
}

/** The device queues two fouls offline, while the assistant takes over and stores three other events. */
async function createDivergence() {
    const game = await startGame();
    const { device, second } = game;
    device.network = NETWORKS.offline;
    await device.record(FOUL);
    await device.record(FOUL);
    await second.takeOver().expect(204);
    await second.append(1, 4, [device.getGame().log.events[0], ...SAMPLE_EVENTS.slice(1)]).expect(201);
    device.network = NETWORKS.online;
    await waitUntil(() => device.getGame().divergedLog);
    return { ...game, listVersions: async () => (await game.team.coach.get(`${game.path}/versions`)).body };
}

test('two taps before either is stored are two pitches', async () => {
    const { device, key } = await startGame();
    const recordBall = () => device.queue.recordEntry(key, (state) => createPitchEntry(state, 'ball'));
    await Promise.all([recordBall(), recordBall()]);
    expect(device.getGame().log.state.balls).toBe(2);
});

test('an illegal entry is refused and not queued', async () => {
    const { device } = await startGame();
    expect(await device.record({ kind: 'resume' })).toMatchObject({ ok: false, code: 'gameNotSuspended' });
    expect(device.getGame().log.events).toHaveLength(1);
});

test('a whole game scored offline arrives after a restart', async () => {
    const { device, listEvents, getEventStatus } = await startGame();
    device.network = NETWORKS.offline;
    for (const event of SAMPLE_EVENTS.slice(1)) await device.record(event);
    const { events } = device.getGame().log;
    device.network = NETWORKS.online;
    await device.restart();
    await device.waitUntilSent();
    expect(await listEvents()).toEqual(events);
    expect(await getEventStatus()).toBe('final');
});

test('scoring continues after the cache is cleared', async () => {
    const { device } = await startGame();
    device.network = NETWORKS.offline;
    await device.queue.clearCache();
    await device.record(FOUL);
    await device.restart();
    expect(device.getGame().log.events).toHaveLength(2);
});

test('a lost response stores the pitch once', async () => {
    const { device, listEvents } = await startGame();
    device.network = NETWORKS.losingResponses;
    await device.record(FOUL);
    await waitUntil(() => device.getGame().failureCode);
    device.network = NETWORKS.online;
    await device.waitUntilSent();
    expect(await listEvents()).toHaveLength(2);
});

test('the queue survives a 401 and is sent after the next sign-in', async () => {
    const { device, listEvents } = await startGame();
    await device.restart('revoked-token');
    await device.record(FOUL);
    await waitUntil(() => device.getGame().failureCode === 'UNAUTHENTICATED');
    await device.restart();
    await device.waitUntilSent();
    expect(await listEvents()).toHaveLength(2);
});

test('the queue survives the deletion of the game', async () => {
    const { device, gameId } = await startGame();
    await context.database.deleteFrom('events').where('id', '=', gameId).execute();
    await device.record(FOUL);
    await waitUntil(() => device.getGame().failureCode === 'NOT_FOUND');
    await device.restart();
    expect(countUnsentEvents(device.getGame())).toBe(1);
});

test('events that the server lost in a restore are sent again', async () => {
    const { device, gameId, listEvents } = await startGame();
    await context.database.deleteFrom('games').where('gameId', '=', gameId).execute();
    await device.record(FOUL);
    await device.waitUntilSent();
    expect(await listEvents()).toEqual(device.getGame().log.events);
});

test('a pitch is sent although the storage is full', async () => {
    const { device, listEvents } = await startGame();
    device.memory.maxWriteCount = 0;
    await device.record(FOUL);
    expect(device.getGame().hasStorageError).toBe(true);
    await device.waitUntilSent();
    expect(await listEvents()).toHaveLength(2);
});

test('a pitch that the lock refused is sent after a takeover', async () => {
    const { device, key, second, listEvents } = await startGame();
    await second.takeOver().expect(204);
    await device.record(FOUL);
    await waitUntil(() => device.getGame().otherScorer?.name === 'Test assistant');
    await device.queue.takeOver(key);
    await device.waitUntilSent();
    expect(await listEvents()).toHaveLength(2);
});

test('a handover is refused while events are unsent', async () => {
    const { device, key } = await startGame();
    device.network = NETWORKS.offline;
    await device.record(FOUL);
    expect(await device.queue.handOver(key)).toBe(false);
});

describe('diverged logs', () => {
    test('are detected again after a restart', async () => {
        const { device } = await createDivergence();
        await device.restart();
        await waitUntil(() => device.getGame().divergedLog);
        expect(countUnsentEvents(device.getGame())).toBe(2);
    });

    test('keeping the device’s log stores the server’s as a version', async () => {
        const { device, key, listEvents, listVersions } = await createDivergence();
        const { events } = device.getGame().log;
        await device.queue.keepDeviceLog(key);
        expect(device.getGame()).toMatchObject({ acknowledgedSeq: 3, divergedLog: null, otherScorer: null });
        expect(await listEvents()).toEqual(events);
        expect(await listVersions()).toMatchObject([{ playCount: 3 }]);
    });

    test('keeping the server’s log stores the device’s as a version', async () => {
        const { device, key, listEvents, listVersions } = await createDivergence();
        await device.queue.keepServerLog(key);
        await device.restart();
        expect(device.getGame().log.events).toEqual(await listEvents());
        expect(await listVersions()).toMatchObject([{ playCount: 2 }]);
    });

    test('the queue stays if its version cannot be stored', async () => {
        const { device, key } = await createDivergence();
        device.network = NETWORKS.offline;
        await expect(device.queue.keepServerLog(key)).rejects.toThrow();
        expect(countUnsentEvents(device.getGame())).toBe(2);
    });
});
