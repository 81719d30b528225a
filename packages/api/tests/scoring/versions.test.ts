import { buildEvent, createTestGame, forkSampleEvents, SAMPLE_EVENTS } from '../support/scoring';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
const forkedEvents = forkSampleEvents(3).slice(0, 6);

async function listVersions({ team, path }) {
    return (await team.coach.get(`${path}/versions`).expect(200)).body;
}

test('a replacement becomes the log', async () => {
    const game = await createTestGame(context, 9);
    await game.second.replace(forkedEvents).expect(204);
    expect(await game.listEvents()).toEqual(forkedEvents);
});

test('a repeated replacement keeps the previous log once', async () => {
    const game = await createTestGame(context, 9);
    await game.second.replace(forkedEvents).expect(204);
    await game.second.replace(forkedEvents).expect(204);
    expect(await listVersions(game)).toMatchObject([{ playCount: 8 }]);
});

test('a delayed copy of a replacement does not remove later plays', async () => {
    const game = await createTestGame(context, 9);
    const events = forkSampleEvents(3);
    await game.second.replace(events.slice(0, 6)).expect(204);
    await game.second.append(6, 8, events).expect(201);
    await game.second.replace(events.slice(0, 6)).expect(204);
    expect(await game.listEvents()).toHaveLength(8);
});

test('a replacement takes the lock', async () => {
    const { first, second } = await createTestGame(context, 9);
    await second.replace(forkedEvents).expect(204);
    expect((await first.append(9, 10)).body.code).toBe('SCORER_LOCKED');
});

test('a replacement is validated by the engine', async () => {
    const { second } = await createTestGame(context, 9);
    expect((await second.replace([...forkedEvents, buildEvent(forkedEvents, { kind: 'resume' })])).status).toBe(422);
});

test('a stored version leaves the log unchanged', async () => {
    const game = await createTestGame(context, 9);
    await game.team.assistant.post(`${game.path}/versions`, { events: forkedEvents }).expect(204);
    expect(await game.listEvents()).toEqual(SAMPLE_EVENTS.slice(0, 9));
});

test('a game without a log takes no version', async () => {
    const { team, path } = await createTestGame(context);
    expect((await team.coach.post(`${path}/versions`, { events: forkedEvents })).body.code).toBe('GAME_NOT_STARTED');
});

test('restoring exchanges the log and the version', async () => {
    const game = await createTestGame(context, 9);
    await game.team.assistant.post(`${game.path}/versions`, { events: forkedEvents }).expect(204);
    const [version] = await listVersions(game);
    await game.team.coach.post(`${game.path}/versions/${version.id}/restoration`, { deviceId: game.first.deviceId }).expect(204);
    expect(await game.listEvents()).toEqual(forkedEvents);
    expect(await listVersions(game)).toMatchObject([{ playCount: 8 }]);
});
