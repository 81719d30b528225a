import { SCORER_LOCK_TIMEOUT_MS } from '@homestand/shared/sync/limits';
import { buildEvent, createTestGame, SAMPLE_EVENTS } from '../support/scoring';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();

test('refuses a second scorer and names the first', async () => {
    const { second } = await createTestGame(context, 3);
    context.clock.advanceTime(SCORER_LOCK_TIMEOUT_MS - 1);
    const { body } = await second.append(3, 4).expect(409);
    expect(body).toMatchObject({
        code: 'SCORER_LOCKED',
        details: { lastSeq: 3, lock: { scorerName: 'Dana Reyes', remainingMs: 1 } },
    });
});

test('lapses after two minutes without a play', async () => {
    const { second } = await createTestGame(context, 3);
    context.clock.advanceTime(120_000);
    expect((await second.append(3, 4)).status).toBe(201);
});

test('is renewed by each play', async () => {
    const { first, second } = await createTestGame(context, 3);
    context.clock.advanceTime(SCORER_LOCK_TIMEOUT_MS - 1);
    await first.append(3, 4).expect(201);
    context.clock.advanceTime(SCORER_LOCK_TIMEOUT_MS - 1);
    expect((await second.append(4, 5)).status).toBe(409);
});

test('returns to the scorer after a lapse if nobody else wrote', async () => {
    const { first, second } = await createTestGame(context, 3);
    context.clock.advanceTime(10 * SCORER_LOCK_TIMEOUT_MS);
    await first.append(3, 4).expect(201);
    expect((await second.append(4, 5)).body.code).toBe('SCORER_LOCKED');
});

test('a takeover stops the first scorer', async () => {
    const { first, second } = await createTestGame(context, 3);
    await second.takeOver().expect(204);
    expect((await first.append(3, 4)).body.code).toBe('SCORER_LOCKED');
});

test('a takeover is announced to the team', async () => {
    const { team, gameId, second } = await createTestGame(context, 3);
    await second.takeOver().expect(204);
    expect(context.realtime.listPayloads(`team:${team.id}`, 'scorer:lock').at(-1)).toEqual({
        gameId,
        lock: { deviceId: second.deviceId, scorerName: 'Test assistant', remainingMs: SCORER_LOCK_TIMEOUT_MS },
    });
});

test('a handover frees the lock at once', async () => {
    const { first, second } = await createTestGame(context, 3);
    await first.release().expect(204);
    expect((await second.append(3, 4)).status).toBe(201);
});

test('only the holder can hand over', async () => {
    const { second } = await createTestGame(context, 3);
    await second.release().expect(204);
    expect((await second.append(3, 4)).status).toBe(409);
});

test('the end of the game frees the lock', async () => {
    const { first, second } = await createTestGame(context, 3);
    const events = SAMPLE_EVENTS.slice(0, 3);
    events.push(buildEvent(events, { kind: 'endGame', reason: 'timeLimit' }));
    events.push(buildEvent(events, { kind: 'reopen' }));
    await first.append(3, 4, events).expect(201);
    expect((await second.append(4, 5, events)).status).toBe(201);
});

test('one of two devices that start a game at once wins', async () => {
    const { first, second } = await createTestGame(context);
    const responses = await Promise.all([first.append(0, 1), second.append(0, 1)]);
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
});
