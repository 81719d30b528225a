import type { Schemas } from '@homestand/shared/api/types';
import { formatCount } from '@homestand/shared/format/count';
import { formatPlayerName } from '@homestand/shared/format/playerName';
import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePlayingTime } from '../../state/lineups/lineupQueries';
import { usePlayers } from '../../state/roster/usePlayers';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { CardList } from '../common/CardList';
import { ChipGroup } from '../common/Chip';
import { EmptyState } from '../common/EmptyState';
import { JerseyBadge } from '../common/JerseyBadge';
import { Skeleton, SkeletonRows } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { Text } from '../common/Text';

type PlayingTimeRow = Schemas['Player'] & Schemas['PlayingTime'];

const SEGMENTS = [
    { key: 'infieldInnings', label: 'infield', color: palette.dirt },
    { key: 'outfieldInnings', label: 'outfield', color: palette.grass },
    { key: 'benchInnings', label: 'bench', color: palette.mutedOnNavy },
] as const;

const SORT_OPTIONS = [
    { value: 'mostBench', label: 'Most bench' },
    { value: 'leastInfield', label: 'Least infield' },
    { value: 'jersey', label: 'Number' },
] as const;
type SortOrder = (typeof SORT_OPTIONS)[number]['value'];

const COMPARATORS: Record<SortOrder, (first: PlayingTimeRow, second: PlayingTimeRow) => number> = {
    mostBench: (first, second) => second.benchInnings - first.benchInnings,
    leastInfield: (first, second) => first.infieldInnings - second.infieldInnings,
    jersey: (first, second) => first.jersey - second.jersey,
};

function openSchedule(): void {
    router.dismissTo('/schedule');
}

function PlayerPlayingTime({ row }: { row: PlayingTimeRow }): ReactNode {
    return (
        <View style={styles.row}>
            <JerseyBadge jersey={row.jersey} />
            <View style={styles.details}>
                <View style={styles.line}>
                    <Text variant="bodyStrong" style={styles.name}>
                        {formatPlayerName(row)}
                    </Text>
                    <Text variant="caption" isMuted>
                        {formatCount(row.gameCount, 'game')}
                    </Text>
                </View>
                <View style={styles.bar}>
                    {SEGMENTS.map(
                        ({ key, color }) => row[key] > 0 && <View key={key} style={{ flex: row[key], backgroundColor: color }} />
                    )}
                </View>
                <View style={styles.line}>
                    {SEGMENTS.map(({ key, label, color }) => (
                        <View key={key} style={styles.count}>
                            <View style={[styles.marker, { backgroundColor: color }]} />
                            <Text variant="caption" isMuted>
                                {row[key]} {label}
                            </Text>
                        </View>
                    ))}
                </View>
            </View>
        </View>
    );
}

function PlayingTimeList({
    playingTimes,
    players,
}: {
    playingTimes: Schemas['PlayingTime'][];
    players: Schemas['Player'][];
}): ReactNode {
    const [sortOrder, setSortOrder] = useState<SortOrder>('mostBench');
    const rows = playingTimes.flatMap((playingTime) => {
        const player = players.find(({ id }) => id === playingTime.playerId);
        return player && !player.archived ? { ...player, ...playingTime } : [];
    });
    if (rows.every(({ gameCount }) => gameCount === 0)) {
        return (
            <EmptyState
                title="No innings yet"
                message="Set a defense and score a game. Each player’s infield, outfield and bench innings add up here."
            >
                <Button label="Open the schedule" onPress={openSchedule} />
            </EmptyState>
        );
    }
    return (
        <CardList
            sections={[{ data: rows.sort(COMPARATORS[sortOrder]) }]}
            renderRow={(row) => <PlayerPlayingTime row={row} />}
            ListHeaderComponent={
                <View style={styles.header}>
                    <ChipGroup isScrollable label="Sort by" options={SORT_OPTIONS} value={sortOrder} onChange={setSortOrder} />
                </View>
            }
            ListFooterComponent={
                <Text variant="caption" isMuted>
                    Innings as played, including scrimmages. Pitcher and catcher count as infield.
                </Text>
            }
        />
    );
}

function PlayingTimeSkeleton(): ReactNode {
    return (
        <>
            <Skeleton width="85%" height={40} />
            <SkeletonRows rowCount={9} />
        </>
    );
}

export function PlayingTimeScreen(): ReactNode {
    const { seasonName } = useTeam();
    const isStaff = useIsStaff();
    const playingTimeQuery = usePlayingTime();
    const playersQuery = usePlayers();
    return (
        <Screen title="Playing time" subtitle={`${seasonName} · Innings`} hasBackButton>
            {isStaff ? (
                <QueryBoundary query={playersQuery} skeleton={<PlayingTimeSkeleton />}>
                    {(players) => (
                        <QueryBoundary query={playingTimeQuery} skeleton={<PlayingTimeSkeleton />}>
                            {(playingTimes) => <PlayingTimeList playingTimes={playingTimes} players={players} />}
                        </QueryBoundary>
                    )}
                </QueryBoundary>
            ) : (
                <EmptyState
                    icon="lock-outline"
                    title="Coaches only"
                    message="Each game’s lineup shows where your player is in every inning."
                >
                    <Button variant="outline" label="Open the schedule" onPress={openSchedule} />
                </EmptyState>
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: { marginBottom: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.md },
    details: { flex: 1, gap: 6 },
    line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: spacing.xs },
    name: { flexShrink: 1 },
    bar: { height: 8, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radius.round },
    count: { flexDirection: 'row', alignItems: 'center', gap: 3 },
    marker: { width: 7, height: 7, borderRadius: radius.round },
});
