import type { Schemas } from '@homestand/shared/api/types';
import { formatTime } from '@homestand/shared/format/dateTime';
import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import { spacing } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTeam } from '../../state/teams/TeamContext';
import { DateBadge } from '../common/DateBadge';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

export function EventRow({ event, trailing }: { event: Schemas['TeamEvent']; trailing: ReactNode }): ReactNode {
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
                <Text variant="bodyStrong" style={event.status === 'cancelled' && styles.cancelled}>
                    {formatEventTitle(event)}
                </Text>
                <Text variant="caption" isMuted numberOfLines={2}>
                    {event.cancellationReason || details.filter(Boolean).join(' · ')}
                </Text>
            </View>
            <View>{trailing}</View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: 10 },
    text: { flex: 1 },
    cancelled: { textDecorationLine: 'line-through' },
});
