import { formatRecord } from '@homestand/shared/stats/record';
import { palette, spacing } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTeamRecord } from '../../state/stats/useStats';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

const STREAK_VERBS = { W: 'Won', L: 'Lost', T: 'Tied' };

export function RecordBadge(): ReactNode {
    const record = useTeamRecord();
    if (!record) return null;
    const { wins, losses, ties, streak } = record;
    const streakText = streak && `${STREAK_VERBS[streak.result]} last ${streak.length > 1 ? streak.length : 'game'}`;
    return (
        <Touchable
            aria-label={`Record: ${wins} won, ${losses} lost, ${ties} tied`}
            style={styles.badge}
            onPress={() => router.navigate('/stats')}
        >
            <Text variant="title" color={palette.amber} maxFontSizeMultiplier={1.3}>
                {formatRecord(record)}
            </Text>
            <Text variant="caption" color={palette.mutedOnNavy} maxFontSizeMultiplier={1.3}>
                {streakText ?? 'Record'}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    badge: { alignItems: 'flex-end', paddingHorizontal: spacing.sm },
});
