import { canBroadcast } from '@homestand/shared/roster/roles';
import { spacing } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { MAXIMUM_CONTENT_WIDTH, useAppTheme } from '../../styles/theme';
import { Button } from '../common/Button';

/** The footer of a game in progress. A parent who may not stream has none. */
export function LiveActions({ gameId, onOpenScoring }: { gameId: string; onOpenScoring: () => void }): ReactNode {
    const { colors } = useAppTheme();
    const isStaff = useIsStaff();
    const isLargeText = useIsLargeText();
    if (!canBroadcast(useTeam())) return null;
    return (
        <View style={[styles.actions, { borderColor: colors.border }]}>
            <Button
                variant="outline"
                icon={isLargeText ? undefined : 'video-outline'}
                label="Go live"
                style={styles.action}
                onPress={() => router.push(`/game/${gameId}/broadcast`)}
            />
            {isStaff && <Button variant="accent" label="Keep score" style={styles.action} onPress={onOpenScoring} />}
        </View>
    );
}

const styles = StyleSheet.create({
    actions: {
        width: '100%',
        maxWidth: MAXIMUM_CONTENT_WIDTH,
        alignSelf: 'center',
        flexDirection: 'row',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderTopWidth: 1,
    },
    action: { flexGrow: 1, flexShrink: 1 },
});
