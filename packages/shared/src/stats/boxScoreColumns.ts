import type { BoxScore, TeamBoxScore } from './boxScore';
import { computeBattingAverage, formatInningsPitched, formatRate } from './rates';
import type { BattingLine, PitchingLine } from './statLines';

export interface StatColumn<Line> {
    label: string;
    /** The label in full, for screen readers. */
    name: string;
    formatValue: (line: Line) => string | number;
}

/** The box score's columns in the app, on the spectator page and in the PDF. */
export const BOX_BATTING_COLUMNS: StatColumn<BattingLine>[] = [
    { label: 'AB', name: 'At bats', formatValue: ({ ab }) => ab },
    { label: 'R', name: 'Runs', formatValue: ({ r }) => r },
    { label: 'H', name: 'Hits', formatValue: ({ h }) => h },
    { label: 'RBI', name: 'Runs batted in', formatValue: ({ rbi }) => rbi },
    { label: 'BB', name: 'Walks', formatValue: ({ bb }) => bb },
    { label: 'SO', name: 'Strikeouts', formatValue: ({ so }) => so },
    { label: 'AVG', name: 'Batting average', formatValue: (line) => formatRate(computeBattingAverage(line)) },
];

export const BOX_PITCHING_COLUMNS: StatColumn<PitchingLine>[] = [
    { label: 'IP', name: 'Innings pitched', formatValue: ({ outs }) => formatInningsPitched(outs) },
    { label: 'H', name: 'Hits', formatValue: ({ h }) => h },
    { label: 'R', name: 'Runs', formatValue: ({ r }) => r },
    { label: 'ER', name: 'Earned runs', formatValue: ({ er }) => er },
    { label: 'BB', name: 'Walks', formatValue: ({ bb }) => bb },
    { label: 'SO', name: 'Strikeouts', formatValue: ({ so }) => so },
    { label: 'P', name: 'Pitches', formatValue: ({ pitchCount }) => pitchCount },
];

/** One column for each inning, then runs, hits and errors. A game entered as a final score has only runs. */
export function listLineScoreColumns({ inningCount, hasPlays, status }: BoxScore): StatColumn<TeamBoxScore>[] {
    const runsColumn: StatColumn<TeamBoxScore> = { label: 'R', name: 'Runs', formatValue: ({ runs }) => runs };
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
