import type { Schemas } from '@homestand/shared/api/types';
import { formatTime } from '@homestand/shared/format/dateTime';
import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import { spacing } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useTeam } from '../../state/teams/TeamContext';
import { DateBadge } from '../common/DateBadge';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function EventRow({ event, status }: { event: Schemas['TeamEvent']; status: ReactNode }): ReactNode {
    const isLargeText = useIsLargeText();
    const { timeZone } = useTeam();
    const details = [
        formatTime(event.start, timeZone),
        event.type === 'scrimmage' && 'Scrimmage',
        event.location?.name ?? event.competitionName,
    ];
    return (
        <Touchable style={styles.row} onPress={() => router.push(`/event/${event.id}`)}>
            <DateBadge instant={event.start} timeZone={timeZone} />
            <View style={styles.text}>
                <View style={isLargeText ? styles.stackedHeading : styles.heading}>
                    <Text
                        variant="bodyStrong"
                        numberOfLines={isLargeText ? undefined : 2}
                        style={[styles.title, event.status === 'cancelled' && styles.cancelled]}
                    >
                        {formatEventTitle(event)}
                    </Text>
                    {status}
                </View>
                <Text variant="caption" isMuted numberOfLines={isLargeText ? 3 : 1}>
                    {event.cancellationReason || details.filter(Boolean).join(' · ')}
                </Text>
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
    text: { flex: 1, gap: 2 },
    heading: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'space-between', gap: spacing.sm },
    stackedHeading: { alignItems: 'flex-start' },
    title: { flexShrink: 1 },
    cancelled: { textDecorationLine: 'line-through' },
});
