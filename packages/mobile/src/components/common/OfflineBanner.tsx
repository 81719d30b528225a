import { spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsServerReachable } from '../../services/reachability';
import { useAppTheme } from '../../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function OfflineBanner(): ReactNode {
    const { colors } = useAppTheme();
    if (useIsServerReachable()) return null;
    return (
        <View role="status" style={[styles.banner, { backgroundColor: colors.neutralBackground }]}>
            <Icon name="cloud-off-outline" size={16} color={colors.neutralText} />
            <Text variant="caption" color={colors.neutralText} maxFontSizeMultiplier={1.3} style={styles.text}>
                Offline. Showing what’s saved on this phone.
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm, padding: 6 },
    text: { flexShrink: 1 },
});
