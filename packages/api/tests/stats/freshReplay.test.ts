import { randomUUID } from 'node:crypto';
import { changeResult } from '@homestand/shared/scoring/editEntries';
import { appendPlayEvents, createPlayEvent, createUndoEntry, getStateBefore } from '@homestand/shared/scoring/gameLog';
import { isHit } from '@homestand/shared/scoring/playTypes';
import { replayGame } from '@homestand/shared/scoring/replayGame';
import { computeBoxScore } from '@homestand/shared/stats/boxScore';
import { EMPTY_BATTING_LINE, EMPTY_FIELDING_LINE, EMPTY_PITCHING_LINE, sumLines } from '@homestand/shared/stats/statLines';
import { createSeededRandom } from '../../../shared/dev/seededRandom';
import { createTestRoster, createTestTeam } from '../support/factories';
import { createScoredGame, getGamePath, postPlayEvents } from '../support/games';
import { setUpTestApp } from '../support/testApp';

const GAME_COUNT = 4;
const STEP_COUNT = 30;
const EMPTY_LINES = { batting: EMPTY_BATTING_LINE, pitching: EMPTY_PITCHING_LINE, fielding: EMPTY_FIELDING_LINE };
const context = setUpTestApp();

function pickItem(random, items) {
    return items[Math.floor(random.getNumber() * items.length)];
}

/** Turns a hit into an error, which changes batting, pitching and often earned runs. */
function createCorrection(random, log) {
    const play = pickItem(
        random,
        log.plays.filter(({ entry }) => entry.kind === 'result' && isHit(entry.result))
    );
    const entry = { ...changeResult(getStateBefore(log, play.id), play.entry, 'error'), advances: play.entry.advances };
    return { kind: 'correction', changes: [{ type: 'replace', targetId: play.id, entry }] };
}

function chooseEntry(random, log) {
    if (log.state.status !== 'final' && random.isBelow(0.6)) return { kind: 'endGame', reason: 'called' };
    const action = random.pickWeighted({ undo: 3, correction: 4, reopen: 1 });
    if (action === 'correction') return createCorrection(random, log);
    return action === 'undo' ? createUndoEntry(log) : { kind: 'reopen' };
}

/** Returns the kind of the appended entry, or null if the engine refused it. */
async function appendRandomEntry(team, random, game) {
    const lastEvent = game.log.events.at(-1);
    const playEvent = createPlayEvent(game.log, chooseEntry(random, game.log), { id: randomUUID(), ts: lastEvent.ts });
    const result = appendPlayEvents(game.log, [playEvent]);
    if (!result.ok) return null;
    await postPlayEvents(team, game.event.id, [playEvent], lastEvent.id);
    game.log = result.log;
    return playEvent.kind;
}

async function replaySeason(team, games, players) {
    const boxScores = [];
    for (const { event } of games) {
        const { body } = await team.coach.get(`${getGamePath(team, event.id)}/plays`);
        const boxScore = computeBoxScore(replayGame(body.events));
        if (boxScore.status === 'final') boxScores.push(boxScore);
    }
    const sumCategory = (playerId, category) =>
        sumLines(
            EMPTY_LINES[category],
            boxScores.flatMap(({ home }) => home[category].filter(({ player }) => player.id === playerId))
        );
    return {
        games: boxScores.map(({ result, home, away }) => ({ result, ourScore: home.runs, theirScore: away.runs })),
        players: (boxScores.length > 0 ? players : []).map(({ id }) => ({
            playerId: id,
            ...Object.fromEntries(Object.keys(EMPTY_LINES).map((category) => [category, sumCategory(id, category)])),
        })),
    };
}

test.each([1, 2])('season stats equal a fresh replay after each undo, correction and reopening (seed %i)', async (seed) => {
    const random = createSeededRandom(seed);
    const team = await createTestTeam(context);
    const players = await createTestRoster(team, 10);
    const games = [];
    for (let index = 0; index < GAME_COUNT; index += 1) {
        games.push(
            await createScoredGame(team, {
                players,
                seed: `${seed}:${index}`,
                event: { start: `2026-05-0${index + 1}T15:00:00.000Z` },
            })
        );
    }

    const appendedKinds = [];
    for (let step = 0; step < STEP_COUNT; step += 1) {
        appendedKinds.push(await appendRandomEntry(team, random, pickItem(random, games)));
        const { body: stats } = await team.coach.get(`${team.path}/stats?seasonId=${team.seasonId}`);
        expect(stats).toMatchObject(await replaySeason(team, games, players));
    }
    expect(appendedKinds).toEqual(expect.arrayContaining(['undo', 'correction', 'reopen', 'endGame']));
});
