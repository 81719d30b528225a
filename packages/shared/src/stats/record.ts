import type { GameResult } from '../scoring/gameQueries';

export interface TeamRecord {
    wins: number;
    losses: number;
    ties: number;
}

export interface Streak {
    result: GameResult;
    length: number;
}

type FinalGames = readonly { result: GameResult }[];

export function computeRecord(games: FinalGames): TeamRecord {
    const countResults = (result: GameResult): number => games.filter((game) => game.result === result).length;
    return { wins: countResults('W'), losses: countResults('L'), ties: countResults('T') };
}

/** A tie counts as half a win. */
export function computeWinningPercentage({ wins, losses, ties }: TeamRecord): number | null {
    const gameCount = wins + losses + ties;
    return gameCount === 0 ? null : (wins + ties / 2) / gameCount;
}

/** `games` is in chronological order. */
export function computeStreak(games: FinalGames): Streak | null {
    const result = games[games.length - 1]?.result;
    if (!result) return null;
    const previousIndex = games.map((game) => game.result === result).lastIndexOf(false);
    return { result, length: games.length - 1 - previousIndex };
}

/** Returns "9–3–1", or "9–3" without ties. */
export function formatRecord({ wins, losses, ties }: TeamRecord): string {
    return ties > 0 ? `${wins}–${losses}–${ties}` : `${wins}–${losses}`;
}
