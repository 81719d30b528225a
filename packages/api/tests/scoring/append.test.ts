import { randomUUID } from 'node:crypto';
import { logsByRevision } from '../../src/services/scoring/storedGames';
import { createTestTeam } from '../support/factories';
import { getGamePath } from '../support/games';
import { buildEvent, createScoringDevice, createTestGame, forkSampleEvents, SAMPLE_EVENTS } from '../support/scoring';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();

describe('a batch', () => {
    test('is stored in order', async () => {
        const { first, listEvents } = await createTestGame(context, 3);
        await first.append(3, 8).expect(201, { lastSeq: 8 });
        logsByRevision.clear();
        expect(await listEvents()).toEqual(SAMPLE_EVENTS.slice(0, 8));
    });

    test('is accepted by a process that has not cached the log', async () => {
        const { first } = await createTestGame(context, 3);
        logsByRevision.clear();
        expect((await first.append(3, 4)).body).toEqual({ lastSeq: 4 });
    });

    test('is refused whole if the engine refuses one event', async () => {
        const { first, listEvents } = await createTestGame(context, 3);
        const legalEvents = SAMPLE_EVENTS.slice(0, 4);
        const { body } = await first.append(3, 5, [...legalEvents, buildEvent(legalEvents, { kind: 'resume' })]).expect(422);
        expect(body).toMatchObject({ code: 'PLAY_REFUSED', details: { seq: 5, refusalCode: 'gameNotSuspended' } });
        expect(await listEvents()).toHaveLength(3);
    });

    test.each([
        ['DUPLICATE_SEQ', 4, SAMPLE_EVENTS],
        ['SEQ_GAP', 6, SAMPLE_EVENTS],
        ['LOG_DIVERGED', 5, forkSampleEvents(3)],
    ])('conflicts with %s and lastSeq', async (code, afterSeq, events) => {
        const { first } = await createTestGame(context, 5);
        const { body } = await first.append(afterSeq, afterSeq + 2, events).expect(409);
        expect(body).toMatchObject({ code, details: { lastSeq: 5 } });
    });

    test.each([0, 5])('is stored once if it arrives five times at once after seq %i', async (storedCount) => {
        const { first } = await createTestGame(context, storedCount);
        const responses = await Promise.all(Array.from({ length: 5 }, () => first.append(storedCount, 8)));
        expect(responses.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409, 409]);
    });

    test.each([
        ['an unknown kind', { kind: 'homeRun' }],
        ['year 0', { ts: '0000-01-01T00:00:00Z' }],
        ['a fractional seq', { seq: 1.5 }],
        [
            'a NUL in a name',
            { kind: 'editPlayer', side: 'home', player: { id: 'a', firstName: 'A\0', lastInitial: '', jersey: 1 } },
        ],
    ])('with %s is invalid', async (_description, changes) => {
        const { first } = await createTestGame(context, 1);
        const { body } = await first.append(1, 2, [SAMPLE_EVENTS[0], { ...SAMPLE_EVENTS[1], ...changes }]).expect(400);
        expect(body.code).toBe('INVALID_INPUT');
    });

    test('of 101 events is invalid', async () => {
        const { first } = await createTestGame(context);
        expect((await first.append(0, 101)).status).toBe(400);
    });
});

describe('access', () => {
    test('a parent cannot score', async () => {
        const { team, path } = await createTestGame(context);
        expect((await createScoringDevice(team.parent, path).append(0, 1)).status).toBe(403);
    });

    test('another team’s coach cannot continue a game, even with the holder’s deviceId', async () => {
        const { gameId, first } = await createTestGame(context, 3);
        const otherTeam = await createTestTeam(context);
        const batch = { deviceId: first.deviceId, previousId: SAMPLE_EVENTS[2].id, events: [SAMPLE_EVENTS[3]] };
        expect((await otherTeam.coach.post(`${getGamePath(otherTeam, gameId)}/plays`, batch)).status).toBe(404);
    });

    test.each(['plays', 'versions'])('another team’s coach cannot read the %s', async (resource) => {
        const { gameId } = await createTestGame(context, 3);
        const otherTeam = await createTestTeam(context);
        expect((await otherTeam.coach.get(`${getGamePath(otherTeam, gameId)}/${resource}`)).status).toBe(404);
    });

    test('a practice cannot be scored', async () => {
        const { first } = await createTestGame(context, 0, { type: 'practice' });
        expect((await first.append(0, 1).expect(409)).body.code).toBe('NOT_A_GAME');
    });

    test('a game that was cancelled while the scorer was offline keeps the plays and stays cancelled', async () => {
        const { gameId, first, getEventStatus } = await createTestGame(context);
        await context.database.updateTable('events').set({ status: 'cancelled' }).where('id', '=', gameId).execute();
        await first.append(0, 5).expect(201);
        expect(await getEventStatus()).toBe('cancelled');
    });
});

describe('catching up', () => {
    test('returns the events after the cursor', async () => {
        const { team, path } = await createTestGame(context, 5);
        const { body } = await team.parent.get(`${path}/plays?afterSeq=3&previousId=${SAMPLE_EVENTS[2].id}`);
        expect(body).toEqual({ afterSeq: 3, events: SAMPLE_EVENTS.slice(3, 5) });
    });

    test('returns the whole log for a cursor of another log', async () => {
        const { team, path } = await createTestGame(context, 5);
        const { body } = await team.parent.get(`${path}/plays?afterSeq=3&previousId=${randomUUID()}`);
        expect(body).toEqual({ afterSeq: 0, events: SAMPLE_EVENTS.slice(0, 5) });
    });
});

describe('broadcasts', () => {
    const pitchIndex = SAMPLE_EVENTS.findIndex(({ kind }) => kind === 'pitch');
    const resultIndex = SAMPLE_EVENTS.findIndex(({ kind }) => kind === 'result');

    test('play:new carries the batch and its cursor', async () => {
        const { gameId, first } = await createTestGame(context, 3);
        await first.append(3, 5).expect(201);
        expect(context.realtime.listPayloads(`game:${gameId}`, 'play:new').at(-1)).toEqual({
            gameId,
            deviceId: first.deviceId,
            afterSeq: 3,
            previousId: SAMPLE_EVENTS[2].id,
            events: SAMPLE_EVENTS.slice(3, 5),
        });
    });

    test('a result sends the games list’s row to the team', async () => {
        const { team, first } = await createTestGame(context, resultIndex);
        await first.append(resultIndex, resultIndex + 1).expect(201);
        const { body: games } = await team.parent.get(`${team.path}/games`);
        expect(context.realtime.listPayloads(`team:${team.id}`, 'score:update').at(-1)).toEqual(games[0]);
    });

    test.each(['team:changed', 'score:update', 'scorer:lock'])('a pitch sends no %s', async (eventName) => {
        const { team, first } = await createTestGame(context, pitchIndex);
        const previousPayloads = context.realtime.listPayloads(`team:${team.id}`, eventName);
        await first.append(pitchIndex, pitchIndex + 1).expect(201);
        expect(context.realtime.listPayloads(`team:${team.id}`, eventName)).toEqual(previousPayloads);
    });
});
