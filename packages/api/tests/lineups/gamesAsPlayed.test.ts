import { createTestRoster, createTestTeam } from '../support/factories';
import { createScoredGame } from '../support/games';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();

let team;
let players;

const isThirdInning = ({ inning }) => inning === 3;
const findPlayerState = (log, player) => log.state.teams.home.players.find(({ id }) => id === player.id);

async function fetchOutings(player) {
    const { body } = await team.parent.get(`${team.path}/pitching?date=2026-04-13`).expect(200);
    return body.outings.filter(({ playerId }) => playerId === player.id);
}

async function fetchPlayingTime() {
    return (await team.coach.get(`${team.path}/playing-time?seasonId=${team.seasonId}`).expect(200)).body;
}

beforeEach(async () => {
    team = await createTestTeam(context);
    players = await createTestRoster(team, 11);
});

describe('outings', () => {
    test('a game that ends after midnight UTC counts on the team’s calendar day', async () => {
        const { log } = await createScoredGame(team, { players, event: { start: '2026-04-14T00:30:00Z' } });
        const { pitchCount, outs } = findPlayerState(log, players[0]).pitching;
        expect(await fetchOutings(players[0])).toMatchObject([{ date: '2026-04-13', pitchCount, outs, teamName: 'Otters' }]);
    });

    test('a final game and a live scrimmage of one day are both listed, in order', async () => {
        const first = await createScoredGame(team, { players, event: { start: '2026-04-13T15:00:00Z' } });
        const second = await createScoredGame(team, {
            players,
            event: { type: 'scrimmage', start: '2026-04-13T19:00:00Z' },
            shouldStop: isThirdInning,
        });
        expect(await fetchOutings(players[0])).toMatchObject(
            [first, second].map(({ event, log }) => ({
                sourceId: event.id,
                date: '2026-04-13',
                pitchCount: findPlayerState(log, players[0]).pitching.pitchCount,
            }))
        );
    });

    test('a catcher who did not pitch is listed with the innings caught', async () => {
        const { log } = await createScoredGame(team, { players, event: { start: '2026-04-13T15:00:00Z' } });
        const catcher = log.state.teams.home.players.find(
            ({ pitching, inningsByPosition }) => pitching.pitchCount === 0 && inningsByPosition.C
        );
        expect(await fetchOutings(catcher)).toMatchObject([{ pitchCount: 0, catcherInnings: catcher.inningsByPosition.C }]);
    });

    test('a game more than 30 days earlier is left out', async () => {
        await createScoredGame(team, { players, event: { start: '2026-03-01T18:00:00Z' }, shouldStop: isThirdInning });
        expect(await fetchOutings(players[0])).toEqual([]);
    });
});

describe('playing time', () => {
    test('sums a final and a live game as played', async () => {
        const games = [
            await createScoredGame(team, { players }),
            await createScoredGame(team, { players, shouldStop: isThirdInning }),
        ];
        const states = games.map(({ log }) => findPlayerState(log, players[8]));
        const sumInnings = (positions) =>
            states
                .flatMap((state) => positions.map((position) => state.inningsByPosition[position] ?? 0))
                .reduce((sum, count) => sum + count);
        expect((await fetchPlayingTime())[8]).toEqual({
            playerId: players[8].id,
            gameCount: 2,
            infieldInnings: sumInnings(['P', 'C', '1B', '2B', '3B', 'SS']),
            outfieldInnings: sumInnings(['LF', 'CF', 'RF']),
            benchInnings: states[0].fielding.benchInnings + states[1].fielding.benchInnings,
        });
    });

    test('is refused to a parent', async () => {
        expect((await team.parent.get(`${team.path}/playing-time?seasonId=${team.seasonId}`)).status).toBe(403);
    });
});
