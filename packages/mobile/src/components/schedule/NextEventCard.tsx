import type { Schemas } from '@homestand/shared/api/types';
import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import { formatArrival, formatTimeRange } from '@homestand/shared/schedule/eventText';
import { spacing } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { useTeam } from '../../state/teams/TeamContext';
import { useAppTheme } from '../../styles/theme';
import { Card } from '../common/Card';
import { DateBadge } from '../common/DateBadge';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { RsvpQuestions } from './RsvpQuestions';
import { useOpenDirections } from './useOpenDirections';

const WEEK_MS = 7 * 86_400_000;

export function NextEventCard({ event }: { event: Schemas['TeamEvent'] }): ReactNode {
    const { timeZone } = useTeam();
    const { colors } = useAppTheme();
    const openDirections = useOpenDirections();
    const isWithinWeek = Date.parse(event.start) - useNow() < WEEK_MS;
    const timeText = [formatTimeRange(event, timeZone), formatArrival(event, timeZone)].filter(Boolean).join(' · ');
    const { location } = event;
    return (
        <Card style={styles.card}>
            <View style={styles.summary}>
                <View style={styles.fill}>
                    <ListRow
                        leading={
                            <DateBadge instant={event.start} timeZone={timeZone} caption={isWithinWeek ? 'weekday' : 'month'} />
                        }
                        title={formatEventTitle(event)}
                        subtitle={[timeText, location?.name].filter(Boolean).join('\n')}
                        trailing={location ? null : undefined}
                        onPress={() => router.push(`/event/${event.id}`)}
                    />
                </View>
                {location && (
                    <IconButton icon="directions" label="Directions" color={colors.link} onPress={() => openDirections(location)} />
                )}
            </View>
            {event.status === 'scheduled' && <RsvpQuestions event={event} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingTop: spacing.xs, paddingBottom: spacing.sm, gap: 0 },
    summary: { flexDirection: 'row', alignItems: 'center' },
    fill: { flex: 1 },
});
