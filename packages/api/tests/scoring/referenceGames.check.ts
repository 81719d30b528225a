// Not part of `npm test`, because it needs REFERENCE_GAMES_DIRECTORY. See docs/sync.md for the command.
import { replayGame } from '@homestand/shared/scoring/replayGame';
import { computeBoxScore } from '@homestand/shared/stats/boxScore';
import { convertToPlayEvents, convertToReferenceBoxScore, readReferenceGames } from '../../../shared/dev/referenceGameAdapter';
import { logsByRevision } from '../../src/services/scoring/storedGames';
import { postPlayEvents } from '../support/games';
import { createTestGame } from '../support/scoring';
import { setUpTestApp } from '../support/testApp';

const context = setUpTestApp();
const referenceGames = readReferenceGames(process.env.REFERENCE_GAMES_DIRECTORY).slice(0, 5);

test.each(referenceGames)('$gameId gives the same box score through the HTTP API', async (referenceGame) => {
    const { team, gameId, listEvents } = await createTestGame(context);
    const events = convertToPlayEvents(referenceGame);
    await postPlayEvents(team, gameId, events);
    logsByRevision.clear();

    const boxScore = computeBoxScore(replayGame(await listEvents()));
    expect(convertToReferenceBoxScore(boxScore)).toEqual(convertToReferenceBoxScore(computeBoxScore(replayGame(events))));
    const { body: games } = await team.parent.get(`${team.path}/games`);
    expect(games[0].summary).toMatchObject({ status: 'final', runs: { away: boxScore.away.runs, home: boxScore.home.runs } });
});
