import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { getToneColors, useAppTheme, type Tone } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
    label: string;
    tone?: Tone | 'live';
    icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactNode {
    const { colors } = useAppTheme();
    const { backgroundColor, color } =
        tone === 'live' ? { backgroundColor: palette.live, color: palette.white } : getToneColors(colors, tone);
    return (
        <View style={[styles.pill, { backgroundColor }]}>
            {icon && <Icon name={icon} size={12} color={color} />}
            <Text variant="badge" color={color} maxFontSizeMultiplier={1.4}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    pill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: 3,
        borderRadius: radius.pill,
    },
});
