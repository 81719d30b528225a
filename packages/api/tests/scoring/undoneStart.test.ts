import { createStartEntry } from '@homestand/shared/scoring/createStartEntry';
import { createSampleSetup } from '../../../shared/dev/sampleSetup';
import { createTestRoster } from '../support/factories';
import { buildEvent, createTestGame, forkSampleEvents, SAMPLE_EVENTS } from '../support/scoring';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();

/** Returns `startEvent` and its undo. */
function buildUndoneLog(startEvent = SAMPLE_EVENTS[0]) {
    return [startEvent, buildEvent([startEvent], { kind: 'undo', targetId: startEvent.id })];
}

async function createUndoneGame() {
    const game = await createTestGame(context, 1);
    const events = buildUndoneLog();
    await game.first.append(1, 2, events).expect(201);
    const { coach } = game.team;
    const eventPath = `${game.team.path}/events/${game.gameId}`;
    return {
        ...game,
        events,
        restartedEvents: [...events, buildEvent(events, createStartEntry(createSampleSetup()))],
        setCancelled: (isCancelled) => coach.put(`${eventPath}/cancellation`, { isCancelled, reason: '' }).expect(200),
        deleteEvent: () => coach.delete(eventPath),
        async changeToPractice() {
            const { body: event } = await coach.get(eventPath);
            await coach.put(eventPath, { ...event, type: 'practice' }).expect(200);
        },
    };
}

test('the event is scheduled again, and the log keeps both events', async () => {
    const game = await createUndoneGame();
    expect(await game.getEventStatus()).toBe('scheduled');
    expect(await game.listEvents()).toEqual(game.events);
});

test('the games list and the score update report the game as not started', async () => {
    const { team } = await createUndoneGame();
    const scoreUpdate = context.realtime.listPayloads(`team:${team.id}`, 'score:update').at(-1);
    expect(scoreUpdate).toMatchObject({ lastSeq: 2, summary: { status: 'notStarted' } });
    expect((await team.parent.get(`${team.path}/games`).expect(200)).body).toEqual([scoreUpdate]);
});

test('another device can start the game at once', async () => {
    const game = await createUndoneGame();
    await game.second.append(2, 3, game.restartedEvents).expect(201);
    expect(await game.getEventStatus()).toBe('live');
});

test('a cancelled event is restored as scheduled', async () => {
    const game = await createUndoneGame();
    await game.setCancelled(true);
    expect((await game.setCancelled(false)).body.status).toBe('scheduled');
});

test('a cancelled event can be deleted', async () => {
    const game = await createUndoneGame();
    await game.setCancelled(true);
    expect((await game.deleteEvent()).status).toBe(204);
});

test('a cancelled event with a stored version cannot be deleted', async () => {
    const game = await createUndoneGame();
    await game.team.coach.post(`${game.path}/versions`, { events: forkSampleEvents(0).slice(0, 9) }).expect(204);
    await game.setCancelled(true);
    expect((await game.deleteEvent()).body.code).toBe('GAME_HAS_PLAYS');
});

test.each([
    ['a new start', (game) => game.second.append(2, 3, game.restartedEvents)],
    ['a replacement log', (game) => game.second.replace(forkSampleEvents(0).slice(0, 9))],
])('an event that became a practice refuses %s', async (_description, sendRequest) => {
    const game = await createUndoneGame();
    await game.changeToPractice();
    expect((await sendRequest(game).expect(409)).body.code).toBe('NOT_A_GAME');
});

describe('a game without a saved lineup', () => {
    /** Starts the game with the roster in reverse. */
    async function createStartedGame() {
        const game = await createTestGame(context);
        const players = await createTestRoster(game.team);
        const lineupPath = `${game.team.path}/events/${game.gameId}/lineup`;
        const getBattingOrder = async () => (await game.team.coach.get(lineupPath).expect(200)).body.battingOrder;
        const defaultOrder = await getBattingOrder();
        const events = buildUndoneLog(buildEvent([], createStartEntry(createSampleSetup({}, players.toReversed()))));
        await game.first.append(0, 1, events).expect(201);
        return { ...game, players, events, defaultOrder, getBattingOrder };
    }

    test('returns to the default batting order', async () => {
        const game = await createStartedGame();
        await game.first.append(1, 2, game.events).expect(201);
        expect(await game.getBattingOrder()).toEqual(game.defaultOrder);
    });

    test('has the batting order of its second start', async () => {
        const { first, players, events, getBattingOrder } = await createStartedGame();
        const startEntry = createStartEntry(createSampleSetup({}, [...players.slice(1), players[0]]));
        await first.append(1, 3, [...events, buildEvent(events, startEntry)]).expect(201);
        expect(await getBattingOrder()).toEqual(startEntry.teams.home.battingOrder);
    });
});
