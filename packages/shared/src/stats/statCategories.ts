import type { PlayerTotals } from './playerTotals';
import {
    BATTING_COLUMNS,
    createEraColumn,
    FIELDING_COLUMNS,
    GAME_COUNT_COLUMN,
    GAMES_PITCHED_COLUMN,
    PITCHING_COLUMNS,
    POSITION_COLUMNS,
    WHIP_COLUMN,
    type StatColumn,
} from './statColumns';

export const STAT_CATEGORIES = [
    { value: 'batting', label: 'Batting' },
    { value: 'pitching', label: 'Pitching' },
    { value: 'fielding', label: 'Fielding' },
] as const;
export type StatCategory = keyof PlayerTotals;

/** Converts a column of one category's line to a column of a player's totals. */
export function bindColumn<Category extends StatCategory>(
    category: Category,
    column: StatColumn<PlayerTotals[Category]>
): StatColumn<PlayerTotals> {
    return {
        ...column,
        getValue: (totals) => column.getValue(totals[category]),
        formatValue: (totals) => column.formatValue(totals[category]),
    };
}

/** Games and the rates come first, because a phone shows about five columns at once. */
export function createCategoryColumns(category: StatCategory, inningsPerGame: number): StatColumn<PlayerTotals>[] {
    if (category === 'batting') {
        const { avg, obp, slg, ops, ...counts } = BATTING_COLUMNS;
        return [GAME_COUNT_COLUMN, avg, obp, slg, ops, ...Object.values(counts)].map((column) => bindColumn(category, column));
    }
    if (category === 'pitching') {
        const { ip, strikeRate, ...counts } = PITCHING_COLUMNS;
        const columns = [
            GAMES_PITCHED_COLUMN,
            ip,
            createEraColumn(inningsPerGame),
            WHIP_COLUMN,
            strikeRate,
            ...Object.values(counts),
        ];
        return columns.map((column) => bindColumn(category, column));
    }
    const columns = [...FIELDING_COLUMNS, ...POSITION_COLUMNS].map((column) => bindColumn(category, column));
    return [bindColumn('batting', GAME_COUNT_COLUMN), ...columns];
}

export function hasCategoryStats({ batting, pitching, fielding }: PlayerTotals, category: StatCategory): boolean {
    if (category === 'batting') return batting.gameCount > 0;
    return category === 'pitching' ? pitching.gameCount > 0 : Object.keys(fielding.inningsByPosition).length > 0;
}

/** Sorts the best value first, or last if `isReversed`. A line without a value always comes last. */
export function sortByColumn<Row extends { line: Line }, Line>(
    rows: readonly Row[],
    column: StatColumn<Line>,
    isReversed = false
): Row[] {
    const direction = Boolean(column.isLowerBetter) === isReversed ? -1 : 1;
    const getRank = ({ line }: Row): number => {
        const value = column.getValue(line);
        return value === null ? Number.MAX_SAFE_INTEGER : value * direction;
    };
    return [...rows].sort((first, second) => getRank(first) - getRank(second));
}
