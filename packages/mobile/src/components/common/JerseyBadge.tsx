import { palette, radius } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { Text } from './Text';

export function JerseyBadge({ jersey }: { jersey: number | string }): ReactNode {
    const { isDark } = useAppTheme();
    return (
        <View style={[styles.badge, { backgroundColor: isDark ? palette.scoreboardBorder : palette.navy }]}>
            <Text variant="heading" color={palette.white} maxFontSizeMultiplier={1.2}>
                {jersey}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.control },
});
