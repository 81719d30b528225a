import { computeBoxScore } from '@homestand/shared/stats/boxScore';
import { createTestEvent, createTestRoster, createTestTeam, startTestSeason } from '../support/factories';
import { createScoredGame, getGamePath } from '../support/games';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
let team;
let players;

beforeEach(async () => {
    team = await createTestTeam(context);
    players = await createTestRoster(team);
});

function createEventFields(day, overrides = {}) {
    return { start: `2080-05-0${day}T17:00:00.000Z`, end: `2080-05-0${day}T19:00:00.000Z`, ...overrides };
}

function createGameOnDay(day, overrides) {
    return createScoredGame(team, { players, seed: day, event: createEventFields(day, overrides) });
}

async function getPriorBatting(event) {
    return (await team.parent.get(`${getGamePath(team, event.id)}/prior-batting`).expect(200)).body;
}

async function countPriorAtBats(event) {
    return (await getPriorBatting(event)).players.reduce((total, { ab }) => total + ab, 0);
}

test('sums the earlier games, and neither the game itself nor a later one', async () => {
    const games = await Promise.all([1, 2, 3, 4].map((day) => createGameOnDay(day)));
    const [first, second] = games.map(({ log }) => computeBoxScore(log.state).home.batting[0]);
    expect((await getPriorBatting(games[2].event)).players).toContainEqual({
        playerId: first.player.id,
        ab: first.ab + second.ab,
        h: first.h + second.h,
    });
});

test('lists the whole roster before the first game', async () => {
    const { players: lines } = await getPriorBatting(await createTestEvent(team));
    expect(lines).toEqual(expect.arrayContaining(players.map(({ id }) => ({ playerId: id, ab: 0, h: 0 }))));
});

test('omits an earlier scrimmage', async () => {
    await createGameOnDay(1, { type: 'scrimmage' });
    expect(await countPriorAtBats(await createTestEvent(team, createEventFields(2)))).toBe(0);
});

test('a cancelled game counts neither for itself nor for a later one', async () => {
    const { event } = await createGameOnDay(1);
    await team.coach.put(`${team.path}/events/${event.id}/cancellation`, { isCancelled: true, reason: '' }).expect(200);
    expect((await getPriorBatting(event)).isGameCounted).toBe(false);
    expect(await countPriorAtBats(await createTestEvent(team, createEventFields(2)))).toBe(0);
});

test('of two games with the same start, exactly one precedes the other', async () => {
    const games = await Promise.all([createGameOnDay(1), createGameOnDay(1)]);
    const atBatCounts = await Promise.all(games.map(({ event }) => countPriorAtBats(event)));
    expect(atBatCounts.toSorted((first, second) => first - second)).toEqual([
        0,
        computeBoxScore(games[0].log.state).home.battingTotals.ab,
    ]);
});

test('omits an earlier season', async () => {
    await createGameOnDay(1);
    const season = await startTestSeason(team);
    expect(await countPriorAtBats(await createTestEvent(team, createEventFields(2, { seasonId: season.id })))).toBe(0);
});

test.each([
    ['game', true],
    ['scrimmage', false],
])('for a %s, isGameCounted is %s', async (type, expected) => {
    expect((await getPriorBatting(await createTestEvent(team, { type }))).isGameCounted).toBe(expected);
});
