import { formatInstant } from '@homestand/shared/format/dateTime';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

interface DateBadgeProps {
    instant: string;
    timeZone: string;
    /** What stands above the day of the month. */
    caption?: 'weekday' | 'month';
}

export function DateBadge({ instant, timeZone, caption = 'weekday' }: DateBadgeProps): ReactNode {
    return (
        <View style={styles.badge}>
            <Text variant="overline" isMuted maxFontSizeMultiplier={1.3}>
                {formatInstant(instant, timeZone, { [caption]: 'short' })}
            </Text>
            <Text variant="title" maxFontSizeMultiplier={1.3} style={styles.day}>
                {formatInstant(instant, timeZone, { day: 'numeric' })}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { minWidth: 40, alignItems: 'center' },
    day: { fontSize: 28, lineHeight: 30 },
});
