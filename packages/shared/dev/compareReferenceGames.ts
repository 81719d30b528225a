// Compares the engine's box scores with the official ones in a directory, and exits with 1 below the required agreement.
import { isDeepStrictEqual } from 'node:util';
import { playEventSchema } from '../src/schemas/playEvent';
import { replayGame } from '../src/scoring/replayGame';
import { computeBoxScore } from '../src/stats/boxScore';
import { convertToPlayEvents, convertToReferenceBoxScore, readReferenceGames, type ReferenceGame } from './referenceGameAdapter';

/** RBI and earned runs include the official scorer's judgement; every other value must be exact. */
const MINIMUM_AGREEMENTS = { rbi: 0.998, er: 0.99, other: 1 };

interface Comparison {
    category: keyof typeof MINIMUM_AGREEMENTS;
    label: string;
    actual: unknown;
    expected: unknown;
}

function compareGame(game: ReferenceGame): Comparison[] {
    const state = replayGame(convertToPlayEvents(game).map((playEvent) => playEventSchema.parse(playEvent)));
    const actual = convertToReferenceBoxScore(computeBoxScore(state));
    const { gameId, expected } = game;
    const comparisons: Comparison[] = [
        { category: 'other', label: `${gameId} status`, actual: state.status, expected: 'final' },
        { category: 'other', label: `${gameId} lineScore`, actual: actual.lineScore, expected: expected.lineScore },
        { category: 'other', label: `${gameId} errors`, actual: actual.errors, expected: expected.errors },
    ];
    for (const table of ['batting', 'pitching'] as const) {
        comparisons.push({
            category: 'other',
            label: `${gameId} ${table} players`,
            actual: Object.keys(actual[table]).sort(),
            expected: Object.keys(expected[table]).sort(),
        });
        for (const [playerId, line] of Object.entries(expected[table])) {
            for (const [field, value] of Object.entries(line)) {
                const category = field === 'rbi' || field === 'er' ? field : 'other';
                comparisons.push({
                    category,
                    label: `${gameId} ${table} ${playerId} ${field}`,
                    actual: actual[table][playerId]?.[field],
                    expected: value,
                });
            }
        }
    }
    return comparisons;
}

const directory = process.argv[2];
if (!directory) {
    console.error('Usage: tsx packages/shared/dev/compareReferenceGames.ts <directory>');
    process.exit(2);
}

const games = readReferenceGames(directory);
const comparisons = games.flatMap(compareGame);
const mismatches = comparisons.filter(({ actual, expected }) => !isDeepStrictEqual(actual, expected));
for (const { label, actual, expected } of mismatches)
    console.log(`${label}: actual=${JSON.stringify(actual)} expected=${JSON.stringify(expected)}`);

console.log(`${games.length} games`);
for (const [category, minimum] of Object.entries(MINIMUM_AGREEMENTS)) {
    const totalCount = comparisons.filter((comparison) => comparison.category === category).length;
    const matchCount = totalCount - mismatches.filter((comparison) => comparison.category === category).length;
    const agreement = totalCount === 0 ? 0 : matchCount / totalCount;
    console.log(`${category}: ${matchCount} of ${totalCount} agree (${(agreement * 100).toFixed(2)}%, minimum ${minimum * 100}%)`);
    if (agreement < minimum) process.exitCode = 1;
}
