import type { Participant } from '../schemas/playEvent';
import type { PriorBatting } from '../schemas/priorBatting';
import type { BattingRow } from './boxScore';
import { computeBattingAverage } from './rates';
import { sumLines } from './statLines';

/**
 * Returns the season's average through the game of `gameRows`: that of `player`, or without `player` the roster's.
 * Null without an at-bat, and for a player who is not on the roster.
 */
export function computeSeasonAverage(
    { isGameCounted, players }: PriorBatting,
    gameRows: readonly BattingRow[],
    player?: Participant
): number | null {
    const priorLines = players.filter(({ playerId }) => !player || playerId === player.id);
    const gameLines = isGameCounted ? gameRows.filter((row) => priorLines.some(({ playerId }) => playerId === row.player.id)) : [];
    return computeBattingAverage(sumLines({ ab: 0, h: 0 }, [...priorLines, ...gameLines]));
}

/** Returns the footnote of the AVG column. */
export function describeSeasonAverage(priorBatting: PriorBatting | undefined): string {
    if (!priorBatting) return 'AVG is for the season, and hasn’t loaded yet.';
    return priorBatting.isGameCounted
        ? 'AVG is for the season, through this game.'
        : 'AVG is for the season, without this game, which doesn’t count.';
}
