import type { Participant } from '../schemas/playEvent';
import type { PriorBatting } from '../schemas/priorBatting';
import type { BattingRow, BoxScore, TeamBoxScore } from './boxScore';
import { formatRate } from './rates';
import { computeSeasonAverage } from './seasonAverage';
import { BATTING_COLUMNS, PITCHING_COLUMNS } from './statColumns';
import type { BattingLine, PitchingLine } from './statLines';

export interface BoxColumn<Line> {
    label: string;
    /** The label in full, for screen readers. */
    name: string;
    formatValue: (line: Line) => string | number;
}

const BATTING_KEYS = ['ab', 'r', 'h', 'rbi', 'bb', 'so'] as const;
const PITCHING_KEYS = ['ip', 'h', 'r', 'er', 'bb', 'so', 'pitchCount'] as const;

const BATTING_COUNT_COLUMNS = BATTING_KEYS.map((key) => BATTING_COLUMNS[key]);

/** For opponents and spectators, who have no season totals. The label distinguishes this game's average from the season's. */
export const BOX_BATTING_COLUMNS: BoxColumn<BattingLine>[] = [
    ...BATTING_COUNT_COLUMNS,
    { ...BATTING_COLUMNS.avg, label: 'Game AVG', name: 'Batting average in this game' },
];
export const BOX_PITCHING_COLUMNS: BoxColumn<PitchingLine>[] = PITCHING_KEYS.map((key) => PITCHING_COLUMNS[key]);

/** For our team's `gameRows`. A line without `player` is the totals row. Without `priorBatting`, AVG has no value. */
export function listSeasonBattingColumns(
    gameRows: readonly BattingRow[],
    priorBatting: PriorBatting | undefined
): BoxColumn<BattingLine & { player?: Participant }>[] {
    return [
        ...BATTING_COUNT_COLUMNS,
        {
            label: 'AVG',
            name: 'Batting average for the season',
            formatValue: ({ player }) => formatRate(priorBatting ? computeSeasonAverage(priorBatting, gameRows, player) : null),
        },
    ];
}

/** One column for each inning, then runs, hits and errors. A game entered as a final score has only runs. */
export function listLineScoreColumns({ inningCount, hasPlays, status }: BoxScore): BoxColumn<TeamBoxScore>[] {
    const runsColumn: BoxColumn<TeamBoxScore> = { label: 'R', name: 'Runs', formatValue: ({ runs }) => runs };
    if (status === 'final' && !hasPlays) return [runsColumn];
    const inningColumns = Array.from({ length: inningCount }, (_, index) => ({
        label: String(index + 1),
        name: `Inning ${index + 1}`,
        formatValue: ({ lineScore }: TeamBoxScore) => lineScore[index] ?? '',
    }));
    return [
        ...inningColumns,
        runsColumn,
        { label: 'H', name: 'Hits', formatValue: ({ hits }) => hits },
        { label: 'E', name: 'Errors', formatValue: ({ errors }) => errors },
    ];
}
