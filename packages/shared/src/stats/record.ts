import type { CountedGame } from '../schemas/stats';
import type { GameResult } from '../scoring/gameQueries';
import { groupBy } from './groupBy';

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

interface RecordRow {
    id: string;
    label: string;
    line: TeamRecord;
    isTotal?: boolean;
}

/** Returns each season's competitions and then its total, latest season first. Several seasons also get a grand total. */
export function groupRecords(games: readonly CountedGame[]): RecordRow[] {
    const seasons = [...groupBy(games, ({ seasonId }) => seasonId)].reverse();
    const rows = seasons.flatMap(([seasonId, seasonGames]): RecordRow[] => {
        const competitions = [...groupBy(seasonGames, ({ competitionId }) => competitionId)];
        const competitionRows = competitions.map(([competitionId, competitionGames]) => ({
            id: `${seasonId}:${competitionId}`,
            label: competitionGames[0].competitionName ?? 'Other games',
            line: computeRecord(competitionGames),
        }));
        const total = { id: seasonId, label: seasonGames[0].seasonName, line: computeRecord(seasonGames), isTotal: true };
        return seasonGames.some(({ competitionId }) => competitionId) ? [...competitionRows, total] : [total];
    });
    return seasons.length > 1 ? [...rows, { id: 'all', label: 'All seasons', line: computeRecord(games), isTotal: true }] : rows;
}
