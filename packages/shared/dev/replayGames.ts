// Prints one JSON line for each reference game in a directory, computed by the engine.
import { replayGame } from '../src/scoring/replayGame';
import { computeBoxScore } from '../src/stats/boxScore';
import { convertToPlayEvents, convertToReferenceBoxScore, readReferenceGames } from './referenceGameAdapter';

const directory = process.argv[2];
if (!directory) {
    console.error('Usage: npm run -s replay:games -- <directory>');
    process.exit(2);
}

for (const game of readReferenceGames(directory)) {
    const boxScore = computeBoxScore(replayGame(convertToPlayEvents(game)));
    console.log(JSON.stringify({ gameId: game.gameId, ...convertToReferenceBoxScore(boxScore) }));
}
