import type { Schemas } from '@homestand/shared/api/types';
import { formatInstant } from '@homestand/shared/format/dateTime';
import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import { groupBy } from '@homestand/shared/stats/groupBy';
import { computePlayerTotals, type PlayerTotals } from '@homestand/shared/stats/playerTotals';
import {
    bindColumn,
    createCategoryColumns,
    hasCategoryStats,
    STAT_CATEGORIES,
    type StatCategory,
} from '@homestand/shared/stats/statCategories';
import { BATTING_COLUMNS, createEraColumn, type StatColumn } from '@homestand/shared/stats/statColumns';
import { spacing } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTeam } from '../../state/teams/TeamContext';
import { Notice } from '../common/Notice';
import { SegmentedControl } from '../common/SegmentedControl';
import { Text } from '../common/Text';
import { EraNote } from './EraNote';
import { ALL_SEASONS, SeasonFilter } from './SeasonFilter';
import { SprayChart } from './SprayChart';
import { StatTable, type StatTableRow } from './StatTable';
import { StatTiles } from './StatTiles';
import { TrendChart } from './TrendChart';

const MAXIMUM_GAME_LOG_LENGTH = 60;
const HEADLINE_LABELS: Record<StatCategory, string[]> = {
    batting: ['AVG', 'OBP', 'SLG', 'OPS'],
    pitching: ['IP', 'ERA', 'WHIP', 'S%'],
    fielding: ['G', 'PO', 'A', 'E'],
};
/** Rates say little about one game. */
const SEASON_ONLY_LABELS = ['G', 'AVG', 'OBP', 'SLG', 'OPS', 'ERA', 'WHIP'];

type PlayerGame = Schemas['PlayerGame'];

interface CategoryStatsProps {
    category: StatCategory;
    games: PlayerGame[];
    columns: StatColumn<PlayerTotals>[];
    inningsPerGame: number;
}

function createGameRow(game: PlayerGame, timeZone: string): StatTableRow<PlayerTotals> {
    const date = formatInstant(game.start, timeZone, { month: 'short', day: 'numeric' });
    return {
        id: game.gameId,
        label: formatEventTitle({ ...game, type: 'game', title: '' }),
        sublabel: `${date} · ${game.result} ${game.ourScore}–${game.theirScore}`,
        line: computePlayerTotals([game]),
        onPress: () => router.push(`/game/${game.gameId}`),
    };
}

function createCareerRows(games: PlayerGame[]): StatTableRow<PlayerTotals>[] {
    const seasonRows = [...groupBy(games, ({ seasonId }) => seasonId)].reverse().map(([id, seasonGames]) => ({
        id,
        label: seasonGames[0].seasonName,
        line: computePlayerTotals(seasonGames),
    }));
    if (seasonRows.length === 1) return seasonRows;
    return [...seasonRows, { id: 'career', label: 'Career', line: computePlayerTotals(games), isTotal: true }];
}

function SeasonStats({ category, games, columns, inningsPerGame }: CategoryStatsProps): ReactNode {
    const { timeZone } = useTeam();
    const totals = computePlayerTotals(games);
    const isHeadline = ({ label }: StatColumn<PlayerTotals>): boolean => HEADLINE_LABELS[category].includes(label);
    const otherColumns = columns.filter((column) => !isHeadline(column) && (!column.isHiddenWhenZero || column.getValue(totals)));
    const gameRows = games.slice(-MAXIMUM_GAME_LOG_LENGTH).map((game) => createGameRow(game, timeZone));
    return (
        <>
            <StatTiles columns={columns.filter(isHeadline)} line={totals} />
            <StatTiles columns={otherColumns} line={totals} isCompact />
            {category === 'batting' && (
                <>
                    <TrendChart games={games} column={bindColumn(category, BATTING_COLUMNS.avg)} />
                    <SprayChart battedBalls={games.flatMap(({ battedBalls }) => battedBalls)} />
                </>
            )}
            {category === 'pitching' && (
                <>
                    <EraNote inningsPerGame={inningsPerGame} />
                    <TrendChart games={games} column={bindColumn(category, createEraColumn(inningsPerGame))} />
                </>
            )}
            <StatTable
                title={games.length > MAXIMUM_GAME_LOG_LENGTH ? `Last ${MAXIMUM_GAME_LOG_LENGTH} games` : 'Game log'}
                columns={columns.filter(({ label }) => !SEASON_ONLY_LABELS.includes(label))}
                rows={gameRows.reverse()}
            />
        </>
    );
}

/** `initialSeason` is a season's id or `ALL_SEASONS`. */
export function PlayerStatsSection({ stats, initialSeason }: { stats: Schemas['PlayerStats']; initialSeason: string }): ReactNode {
    const [season, setSeason] = useState(initialSeason);
    const [category, setCategory] = useState<StatCategory>('batting');
    if (stats.games.length === 0) {
        return <Notice tone="neutral" icon="chart-line" message="Stats appear here after this player’s first finished game." />;
    }
    const { inningsPerGame } = stats;
    const columns = createCategoryColumns(category, inningsPerGame);
    const careerGames = stats.games.filter((game) => hasCategoryStats(computePlayerTotals([game]), category));
    const games = careerGames.filter(({ seasonId }) => season === ALL_SEASONS || seasonId === season);
    const hasOtherSeasons = careerGames.some(({ seasonId }) => seasonId !== games[0]?.seasonId);
    return (
        <>
            <View style={styles.header}>
                <Text variant="overline" role="heading" isMuted>
                    Stats
                </Text>
                <SeasonFilter isOnPage value={season} onChange={setSeason} />
            </View>
            <SegmentedControl options={STAT_CATEGORIES} value={category} onChange={setCategory} />
            {games.length > 0 ? (
                <SeasonStats category={category} games={games} columns={columns} inningsPerGame={inningsPerGame} />
            ) : (
                <Notice tone="neutral" message={`No ${category} stats ${careerGames.length > 0 ? 'in this season' : 'yet'}.`} />
            )}
            {hasOtherSeasons && <StatTable title="By season" columns={columns} rows={createCareerRows(careerGames)} />}
        </>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.md,
        marginVertical: -spacing.xs,
    },
});
