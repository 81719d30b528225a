import type { Game } from '../schemas/game';
import type { GameLog } from '../scoring/gameLog';
import { getScoreboardSummary } from '../scoring/scoreboardSummary';

/** Returns the game's row of the games list. */
export function summarizeGame(gameId: string, { events, state }: GameLog, updatedAt: string): Game {
    const summary = getScoreboardSummary(state);
    const { away, home } = summary.runs;
    const [ourScore, theirScore] = summary.ourSide === 'away' ? [away, home] : [home, away];
    return { gameId, lastSeq: events.length, updatedAt, ourScore, theirScore, result: summary.result, summary };
}

/** Counts the entries that remain after undos and corrections, without the start. */
export function countPlays({ plays }: GameLog): number {
    return Math.max(plays.length - 1, 0);
}
