import { simulateGame } from '../../../shared/dev/simulateGame';
import { buildEventInput, createTestEvent, createTestTeam } from '../support/factories';
import { postPlayEvents } from '../support/games';
import { setUpTestApp } from '../support/testApp';
import { createTestLink, getSpectatorView } from '../support/watchLinks';

const context = setUpTestApp();
let team;
let game;

beforeEach(async () => {
    context.clock.setTime('2027-04-16T12:00:00Z');
    team = await createTestTeam(context);
    game = await createTestEvent(team, { start: '2027-04-17T15:00:00Z', end: '2027-04-17T17:00:00Z' });
});

async function getViewAt(link, instant) {
    context.clock.setTime(instant);
    return getSpectatorView(context, link);
}

function postFirstPlays(gameId, startTime) {
    const { events } = simulateGame({
        seed: gameId,
        startTime: new Date(startTime),
        shouldStop: (_state, eventCount) => eventCount >= 3,
    });
    return postPlayEvents(team, gameId, events);
}

describe('a game link', () => {
    let link;

    beforeEach(async () => {
        link = await createTestLink(team, { gameId: game.id });
    });

    test('works until just before 24 hours after the game’s end', async () => {
        expect((await getViewAt(link, '2027-04-18T16:59:59Z')).status).toBe(200);
    });

    test('expires 24 hours after the game’s end', async () => {
        expect((await getViewAt(link, '2027-04-18T17:00:00Z')).status).toBe(410);
    });

    test('follows a moved game', async () => {
        await team.coach.put(`${team.path}/events/${game.id}`, buildEventInput({ start: '2027-04-24T15:00:00Z' })).expect(200);
        expect((await getViewAt(link, '2027-04-25T16:59:59Z')).status).toBe(200);
    });

    test('follows a game that runs long', async () => {
        await postFirstPlays(game.id, '2027-04-17T19:00:00Z');
        expect((await getViewAt(link, '2027-04-18T18:59:00Z')).status).toBe(200);
    });

    test('stays expired when plays are entered days later', async () => {
        await postFirstPlays(game.id, '2027-04-22T19:00:00Z');
        expect((await getViewAt(link, '2027-04-22T20:00:00Z')).status).toBe(410);
    });
});

test('a new link to an old game works for 24 hours', async () => {
    context.clock.setTime('2027-05-01T12:00:00Z');
    expect((await createTestLink(team, { gameId: game.id })).expiresAt).toBe('2027-05-02T12:00:00.000Z');
});

describe('a team link', () => {
    let link;
    let secondGame;

    beforeEach(async () => {
        secondGame = await createTestEvent(team, { start: '2027-04-17T20:00:00Z' });
        link = await createTestLink(team, { expiresAt: '2027-05-01T00:00:00Z' });
    });

    test('shows the next game', async () => {
        expect((await getViewAt(link, '2027-04-17T09:00:00Z')).body.game.id).toBe(game.id);
    });

    test('moves on two hours after a game’s end', async () => {
        expect((await getViewAt(link, '2027-04-17T19:00:00Z')).body.game.id).toBe(secondGame.id);
    });

    test('prefers a live game', async () => {
        await postFirstPlays(secondGame.id, '2027-04-17T16:00:00Z');
        expect((await getViewAt(link, '2027-04-17T16:30:00Z')).body.game.id).toBe(secondGame.id);
    });

    test('shows no game after the last one', async () => {
        expect((await getViewAt(link, '2027-04-25T00:00:00Z')).body.game).toBeNull();
    });

    test('expires at its expiry', async () => {
        expect((await getViewAt(link, '2027-05-01T00:00:00Z')).status).toBe(410);
    });
});
