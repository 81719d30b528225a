import type { PitchCountStatus } from '@homestand/shared/pitching/pitchCountStatus';
import { findPlayer, getPitcherId } from '@homestand/shared/scoring/gameQueries';
import type { GameState } from '@homestand/shared/scoring/gameState';
import { radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getToneColors, useAppTheme } from '../../styles/theme';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

/** More compact than `Notice`, and with a capped font size, because the scoring screen cannot scroll. */
export function PitcherWarning({ state, status }: { state: GameState; status: PitchCountStatus | null }): ReactNode {
    const { backgroundColor, color } = getToneColors(useAppTheme().colors, status?.isAtLimit ? 'danger' : 'warning');
    const pitcher = findPlayer(state, getPitcherId(state));
    const message = pitcher?.hasLeft ? `${pitcher.firstName} has left the game. Tap the pitcher to change.` : status?.warning;
    if (state.status !== 'live' || !message) return null;
    return (
        <View role={status?.isAtLimit ? 'alert' : undefined} style={[styles.warning, { backgroundColor }]}>
            <Icon name={status?.isAtLimit ? 'alert-circle' : 'alert'} size={16} color={color} />
            <Text variant="caption" color={color} maxFontSizeMultiplier={1.2} style={styles.message}>
                {message}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    warning: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radius.control,
    },
    message: { flex: 1 },
});
