import { countUnsentEvents, type LocalGame } from '@homestand/shared/sync/localGame';
import { palette, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useIsServerReachable } from '../../services/reachability';
import { selectLocalGame } from '../../state/game/gameSlice';
import { useRealtime } from '../../state/realtime/RealtimeProvider';
import { useAppSelector } from '../../state/store';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';

const MAXIMUM_FONT_SCALE = 1.3;

function describeQueue(game: LocalGame | undefined, isServerReachable: boolean): { label: string; icon: IconName; color: string } {
    const unsentCount = game ? countUnsentEvents(game) : 0;
    if (!game || unsentCount === 0) return { label: 'Saved', icon: 'cloud-check', color: palette.ballLight };
    if (game.hasStorageError) return { label: `${unsentCount} not saved`, icon: 'alert', color: palette.strikeLight };
    if (game.failureCode || !isServerReachable)
        return { label: `${unsentCount} waiting`, icon: 'cloud-off-outline', color: palette.outLight };
    return { label: 'Sending', icon: 'cloud-upload-outline', color: palette.mutedOnNavy };
}

/** The state of the game's queue and the number of other viewers. It expects a navy background. */
export function SyncBadge({ gameId }: { gameId: string }): ReactNode {
    const isServerReachable = useIsServerReachable();
    const isConnected = useRealtime().status === 'connected' && isServerReachable;
    const { label, icon, color } = useAppSelector(
        (state) => describeQueue(selectLocalGame(state, gameId), isServerReachable),
        shallowEqual
    );
    const otherViewerCount = useAppSelector((state) => (state.game.subscriptions[gameId]?.viewerCount ?? 0) - 1);

    return (
        <View style={styles.badge}>
            <Icon name={icon} size={16} color={color} />
            <Text variant="caption" color={palette.mutedOnNavy} maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
                {label}
            </Text>
            {isConnected && otherViewerCount > 0 && (
                <Text
                    numberOfLines={1}
                    style={styles.viewers}
                    variant="caption"
                    color={palette.mutedOnNavy}
                    maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
                >
                    · {otherViewerCount} watching
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    viewers: { flexShrink: 1 },
    badge: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
