import { randomUUID } from 'node:crypto';
import { createTestEvent, createTestPlayer, createTestRoster, createTestTeam, startTestSeason } from '../support/factories';
import { createScoredGame } from '../support/games';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
const DAY_MS = 86_400_000;

let team;
let players;
let playerIds;
let game;

const getStart = (dayOffset) => new Date(Date.now() + dayOffset * DAY_MS).toISOString();
const getLineupPath = (event) => `${team.path}/events/${event.id}/lineup`;
const fetchLineup = async (event) => (await team.parent.get(getLineupPath(event)).expect(200)).body;
const setArchived = (playerId, archived) => team.coach.put(`${team.path}/players/${playerId}/archived`, { archived }).expect(200);

function saveLineup(overrides = {}, event = game, user = team.coach) {
    const lineup = { battingOrder: playerIds, bench: [], absent: [], defense: [{ P: playerIds[0] }] };
    return user.put(getLineupPath(event), { ...lineup, baseVersion: 0, draftId: randomUUID(), ...overrides });
}

beforeEach(async () => {
    team = await createTestTeam(context);
    players = await createTestRoster(team, 3);
    playerIds = players.map(({ id }) => id);
    game = await createTestEvent(team);
});

describe('a lineup that was never saved', () => {
    test('lists the roster by jersey number', async () => {
        expect(await fetchLineup(game)).toMatchObject({ battingOrder: playerIds, defense: [], version: 0 });
    });

    test('starts from the previous game’s saved order, without its defense', async () => {
        const battingOrder = [...playerIds].reverse();
        await saveLineup({ battingOrder }).expect(200);
        expect(await fetchLineup(await createTestEvent(team, { start: getStart(5) }))).toMatchObject({ battingOrder, defense: [] });
    });

    test('starts from the order that the last game was played with', async () => {
        const playedOrder = [...players].reverse();
        await createScoredGame(team, { players: playedOrder, event: { start: getStart(-3) }, shouldStop: () => true });
        expect((await fetchLineup(game)).battingOrder).toEqual(playedOrder.map(({ id }) => id));
    });
});

test('the upcoming list has the next games and no practice or old game', async () => {
    await createTestEvent(team, { type: 'practice' });
    await createTestEvent(team, { start: getStart(-5) });
    const { body } = await team.parent.get(`${team.path}/lineups`).expect(200);
    expect(body).toEqual([await fetchLineup(game)]);
});

describe('saving', () => {
    test('members read what an assistant saved', async () => {
        await saveLineup({}, game, team.assistant).expect(200);
        expect(await fetchLineup(game)).toMatchObject({ defense: [{ P: playerIds[0] }], version: 1, editorName: 'Test assistant' });
    });

    test('a parent is refused', async () => {
        expect((await saveLineup({}, game, team.parent)).status).toBe(403);
    });

    test('a player listed twice is refused', async () => {
        expect((await saveLineup({ bench: [playerIds[0]] })).status).toBe(400);
    });

    test('another team’s player is not found', async () => {
        const otherPlayer = await createTestPlayer(await createTestTeam(context));
        expect((await saveLineup({ defense: [{ C: otherPlayer.id }] })).status).toBe(404);
    });

    test('another team’s game is not found', async () => {
        expect((await saveLineup({}, await createTestEvent(await createTestTeam(context)))).status).toBe(404);
    });

    test('a practice has no lineup', async () => {
        expect((await saveLineup({}, await createTestEvent(team, { type: 'practice' }))).status).toBe(404);
    });

    test('of two simultaneous saves, the second gets 409 with the first one’s lineup', async () => {
        const responses = await Promise.all([saveLineup(), saveLineup({ defense: [] }, game, team.assistant)]);
        const [accepted, refused] = responses.sort((first, second) => first.status - second.status);
        expect(refused.status).toBe(409);
        expect(refused.body).toMatchObject({ code: 'LINEUP_CONFLICT', details: { lineup: accepted.body } });
    });

    test('a draft that is sent again after a lost response is no conflict', async () => {
        const draftId = randomUUID();
        await saveLineup({ draftId }).expect(200);
        expect((await saveLineup({ draftId, defense: [] })).body).toMatchObject({ version: 2, defense: [] });
    });
});

describe('roster changes', () => {
    test.each([
        ['by a coach', () => setArchived(playerIds[0], true)],
        ['by a new season', () => startTestSeason(team, playerIds.slice(1))],
    ])('a player archived %s leaves a future lineup and does not return once the game has passed', async (_, archivePlayer) => {
        await saveLineup().expect(200);
        await archivePlayer();
        await context.database
            .updateTable('events')
            .set({ start: getStart(-2), end: getStart(-1) })
            .where('id', '=', game.id)
            .execute();
        expect(await fetchLineup(game)).toMatchObject({ battingOrder: playerIds.slice(1), defense: [{}] });
    });

    test('an archived player stays in a past game', async () => {
        const pastGame = await createTestEvent(team, { start: getStart(-5) });
        await saveLineup({}, pastGame).expect(200);
        await setArchived(playerIds[0], true);
        expect(await fetchLineup(pastGame)).toMatchObject({ battingOrder: playerIds, defense: [{ P: playerIds[0] }] });
    });

    test('an offline edit does not bring back a player who was archived meanwhile', async () => {
        await setArchived(playerIds[0], true);
        expect((await saveLineup().expect(200)).body.battingOrder).toEqual(playerIds.slice(1));
    });

    test('a new player joins the bench of a saved lineup', async () => {
        await saveLineup().expect(200);
        const newPlayer = await createTestPlayer(team, { jersey: 50 });
        expect((await fetchLineup(game)).bench).toEqual([newPlayer.id]);
    });
});
