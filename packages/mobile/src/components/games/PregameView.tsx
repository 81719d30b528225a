import type { Schemas } from '@homestand/shared/api/types';
import { formatDateTime } from '@homestand/shared/format/dateTime';
import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import { canBroadcast } from '@homestand/shared/roster/roles';
import { spacing } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useNow } from '../../hooks/useNow';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { useShareWatchLink } from '../../state/watch/useShareWatchLink';
import { Button } from '../common/Button';
import { Card, RowCard } from '../common/Card';
import { FieldDiagram } from '../common/FieldDiagram';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { GameVideo } from '../streaming/GameVideo';
import { StoredVersions } from '../sync/StoredVersions';

function describeMissingScore(event: Schemas['TeamEvent'], isStaff: boolean, nowMs: number): { title: string; message: string } {
    if (event.status === 'cancelled') return { title: 'Cancelled', message: 'This game is off.' };
    if (isStaff) return { title: 'No score yet', message: 'Score it pitch by pitch, or enter just the final score.' };
    const hasEnded = Date.parse(event.end) < nowMs;
    return {
        title: 'No score yet',
        message: hasEnded ? 'It shows up here once a coach enters it.' : 'It shows up here from the first pitch.',
    };
}

function StatusCard({ event }: { event: Schemas['TeamEvent'] }): ReactNode {
    const { title, message } = describeMissingScore(event, useIsStaff(), useNow());
    const isLargeText = useIsLargeText();
    return (
        <Card style={styles.statusCard}>
            {!isLargeText && <FieldDiagram width={112} />}
            <View style={styles.statusText}>
                <Text variant="heading" role="heading">
                    {title}
                </Text>
                <Text variant="caption" isMuted>
                    {message}
                </Text>
            </View>
        </Card>
    );
}

/** A game that has not started. It can already be on video. `hasLog` is true if an earlier start was undone. */
export function PregameView({ event, hasLog }: { event: Schemas['TeamEvent']; hasLog: boolean }): ReactNode {
    const team = useTeam();
    const isStaff = useIsStaff();
    const shareWatchLink = useShareWatchLink(event.id);
    const isCancelled = event.status === 'cancelled';
    const canScore = isStaff && !isCancelled;
    const canStream = canBroadcast(team) && !isCancelled;
    return (
        <Screen
            title={formatEventTitle(event)}
            subtitle={formatDateTime(event.start, team.timeZone)}
            hasBackButton
            footer={
                canScore && (
                    <Button variant="accent" label="Score this game" onPress={() => router.push(`/game/${event.id}/score`)} />
                )
            }
        >
            <GameVideo gameId={event.id} />
            <ScrollContent>
                <StatusCard event={event} />
                <RowCard>
                    <ListRow icon="format-list-numbered" title="Lineup" onPress={() => router.push(`/game/${event.id}/lineup`)} />
                    {canStream && (
                        <ListRow icon="video-outline" title="Go live" onPress={() => router.push(`/game/${event.id}/broadcast`)} />
                    )}
                    {canStream && <ListRow icon="link-variant" title="Share watch link" onPress={shareWatchLink} />}
                    <ListRow
                        icon="calendar-outline"
                        title="Event details"
                        subtitle={event.location?.name}
                        onPress={() => router.push(`/event/${event.id}`)}
                    />
                </RowCard>
                {hasLog && <StoredVersions gameId={event.id} />}
            </ScrollContent>
        </Screen>
    );
}

const styles = StyleSheet.create({
    statusCard: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
    statusText: { flex: 1, gap: spacing.xs },
});
