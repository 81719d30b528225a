import { randomUUID } from 'node:crypto';
import { createStartEntry } from '@homestand/shared/scoring/createStartEntry';
import { loadGameLog } from '@homestand/shared/scoring/gameLog';
import { getScoreboardSummary } from '@homestand/shared/scoring/scoreboardSummary';
import { computeBoxScore } from '@homestand/shared/stats/boxScore';
import { EMPTY_BATTING_LINE, EMPTY_PITCHING_LINE, sumLines } from '@homestand/shared/stats/statLines';
import { createSampleSetup } from '../../../shared/dev/sampleSetup';
import { computeStatLines } from '../../src/services/scoring/statLines';
import { createTestEvent, createTestRoster, createTestTeam } from '../support/factories';
import { createScoredGame, postPlayEvents } from '../support/games';
import { buildEvent, createTestGame } from '../support/scoring';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();

function listStatLines(gameId) {
    return context.database.selectFrom('statLines').selectAll().where('gameId', '=', gameId).execute();
}

async function createFinalGame(options = {}) {
    const team = await createTestTeam(context);
    const { event, log } = await createScoredGame(team, { players: await createTestRoster(team), ...options });
    async function appendEntry(entry) {
        const playEvent = buildEvent(log.events, entry);
        await postPlayEvents(team, event.id, [playEvent], log.events.at(-1).id);
        return loadGameLog([...log.events, playEvent]);
    }
    const getEventStatus = async () => (await team.coach.get(`${team.path}/events/${event.id}`)).body.status;
    return { team, gameId: event.id, log, appendEntry, getEventStatus };
}

describe('the games list', () => {
    test('has the score from our side', async () => {
        const { team, gameId, log } = await createFinalGame({ setup: { ourSide: 'away' } });
        const { away, home } = log.state.teams;
        const summary = getScoreboardSummary(log.state);
        expect((await team.parent.get(`${team.path}/games`)).body).toMatchObject([
            { gameId, lastSeq: log.events.length, ourScore: away.runs, theirScore: home.runs, result: summary.result, summary },
        ]);
    });

    test('omits games that have not started', async () => {
        const { team } = await createTestGame(context);
        expect((await team.parent.get(`${team.path}/games`)).body).toEqual([]);
    });

    test('omits other seasons', async () => {
        const { team } = await createTestGame(context, 3);
        expect((await team.parent.get(`${team.path}/games?seasonId=${randomUUID()}`)).body).toEqual([]);
    });
});

describe('the event’s status', () => {
    test('is live after the start', async () => {
        const { getEventStatus } = await createTestGame(context, 1);
        expect(await getEventStatus()).toBe('live');
    });

    test('is final after the last out', async () => {
        const { getEventStatus } = await createFinalGame();
        expect(await getEventStatus()).toBe('final');
    });

    test('is live again after reopening', async () => {
        const { appendEntry, getEventStatus } = await createFinalGame();
        await appendEntry({ kind: 'reopen' });
        expect(await getEventStatus()).toBe('live');
    });
});

describe('stat lines', () => {
    test('sum to the box score', async () => {
        const { gameId, log } = await createFinalGame();
        const lines = await listStatLines(gameId);
        const { battingTotals, pitchingTotals } = computeBoxScore(log.state).home;
        expect(
            sumLines(
                EMPTY_BATTING_LINE,
                lines.flatMap(({ batting }) => batting ?? [])
            )
        ).toEqual(battingTotals);
        expect(
            sumLines(
                EMPTY_PITCHING_LINE,
                lines.flatMap(({ pitching }) => pitching ?? [])
            )
        ).toEqual(pitchingTotals);
    });

    test('equal a fresh replay after a correction to a final game', async () => {
        const { team, gameId, log, appendEntry } = await createFinalGame();
        const playerId = log.state.teams.home.pitcherIds[0];
        const entry = { kind: 'adjustPitchCount', side: 'home', playerId, pitchCount: 99 };
        const changes = [{ type: 'insertBefore', targetId: log.events.at(-1).id, id: randomUUID(), entry }];
        const correctedLog = await appendEntry({ kind: 'correction', changes });
        const expectedLines = computeStatLines(correctedLog.state).map((line) => ({ ...line, gameId, teamId: team.id }));
        expect(expectedLines[0].pitching.pitchCount).toBeGreaterThanOrEqual(99);
        expect(new Set(await listStatLines(gameId))).toEqual(new Set(expectedLines));
    });

    test('are removed when the game is reopened', async () => {
        const { gameId, appendEntry } = await createFinalGame();
        await appendEntry({ kind: 'reopen' });
        expect(await listStatLines(gameId)).toEqual([]);
    });

    test('exist for a suspended game', async () => {
        const { gameId, appendEntry } = await createFinalGame({ shouldStop: ({ inning }) => inning === 3 });
        await appendEntry({ kind: 'suspend' });
        expect(await listStatLines(gameId)).toHaveLength(9);
    });

    test('omit another team’s players', async () => {
        const { gameId } = await createFinalGame({ players: await createTestRoster(await createTestTeam(context)) });
        expect(await listStatLines(gameId)).toEqual([]);
    });

    test('do not exist for a game with only a final score', async () => {
        const team = await createTestTeam(context);
        const gameId = (await createTestEvent(team)).id;
        const start = buildEvent([], createStartEntry(createSampleSetup({}, await createTestRoster(team))));
        await postPlayEvents(team, gameId, [start, buildEvent([start], { kind: 'finalScore', away: 2, home: 5 })]);
        expect(await listStatLines(gameId)).toEqual([]);
    });
});
