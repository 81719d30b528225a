import { computeBoxScore } from '@homestand/shared/stats/boxScore';
import { createTestRoster, createTestTeam, startTestSeason } from '../support/factories';
import { createScoredGame } from '../support/games';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
let team;
let players;

beforeEach(async () => {
    team = await createTestTeam(context);
    players = await createTestRoster(team);
});

async function getStats(query = {}) {
    return (await team.parent.get(`${team.path}/stats`).query(query).expect(200)).body;
}

async function listGameIds(query) {
    return (await getStats(query)).games.map(({ gameId }) => gameId);
}

function editEvent(event, changes) {
    return team.coach.put(`${team.path}/events/${event.id}`, { ...event, ...changes }).expect(200);
}

test('counts neither a scrimmage nor a live game', async () => {
    await createScoredGame(team, { players, event: { type: 'scrimmage' } });
    await createScoredGame(team, { players, shouldStop: ({ inning }) => inning === 3 });
    expect(await getStats()).toMatchObject({ games: [], players: [] });
});

test('does not count a cancelled game', async () => {
    const { event } = await createScoredGame(team, { players });
    await context.database.updateTable('events').set({ status: 'cancelled' }).where('id', '=', event.id).execute();
    expect(await getStats()).toMatchObject({ games: [], players: [] });
});

test('keeps the stats of archived players in a past season', async () => {
    await createScoredGame(team, { players });
    await startTestSeason(team);
    expect((await getStats({ seasonId: team.seasonId })).players).toHaveLength(players.length);
});

test('follows a game that moves to another season', async () => {
    const { event } = await createScoredGame(team, { players });
    const { id: seasonId } = await startTestSeason(team);
    await editEvent(event, { seasonId });
    expect([await listGameIds({ seasonId: team.seasonId }), await listGameIds({ seasonId })]).toEqual([[], [event.id]]);
});

test('follows a game that moves to a competition', async () => {
    const { event } = await createScoredGame(team, { players });
    await createScoredGame(team, { players, seed: 2 });
    const { body: competition } = await team.coach.post(`${team.path}/competitions`, { name: 'Opening Cup', kind: 'tournament' });
    await editEvent(event, { competitionId: competition.id });
    expect(await listGameIds({ competitionId: competition.id })).toEqual([event.id]);
});

test('bases ERA on the team’s innings', async () => {
    team = await createTestTeam(context, { ageGroup: '14U' });
    expect((await getStats()).inningsPerGame).toBe(7);
});

test('gives a player’s game log with hit locations', async () => {
    const { event, log } = await createScoredGame(team, { players });
    const [{ player, ab, h, battedBalls }] = computeBoxScore(log.state).home.batting;
    const { body } = await team.parent.get(`${team.path}/players/${player.id}/stats`);
    expect(body.games).toMatchObject([{ gameId: event.id, seasonName: 'Spring', batting: { ab, h }, battedBalls }]);
});

test('does not find another team’s season or player', async () => {
    const { coach, path } = await createTestTeam(context);
    const responses = [
        await coach.get(`${path}/stats?seasonId=${team.seasonId}`),
        await coach.get(`${path}/players/${players[0].id}/stats`),
    ];
    expect(responses.map(({ status }) => status)).toEqual([404, 404]);
});
