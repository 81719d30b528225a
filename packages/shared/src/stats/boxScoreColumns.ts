import type { BoxScore, TeamBoxScore } from './boxScore';
import { BATTING_COLUMNS, PITCHING_COLUMNS } from './statColumns';
import type { BattingLine, PitchingLine } from './statLines';

export interface BoxColumn<Line> {
    label: string;
    /** The label in full, for screen readers. */
    name: string;
    formatValue: (line: Line) => string | number;
}

const BATTING_KEYS = ['ab', 'r', 'h', 'rbi', 'bb', 'so', 'avg'] as const;
const PITCHING_KEYS = ['ip', 'h', 'r', 'er', 'bb', 'so', 'pitchCount'] as const;

/** The box score's columns in the app, on the spectator page and in the PDF. */
export const BOX_BATTING_COLUMNS: BoxColumn<BattingLine>[] = BATTING_KEYS.map((key) => BATTING_COLUMNS[key]);
export const BOX_PITCHING_COLUMNS: BoxColumn<PitchingLine>[] = PITCHING_KEYS.map((key) => PITCHING_COLUMNS[key]);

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
