import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../common/Icon';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface OverlayBadgeProps {
    label: string;
    icon: IconName;
    iconColor?: string;
    backgroundColor?: string;
    accessibilityLabel?: string;
}

/** Opaque, so that it can be read over any picture. */
export function OverlayBadge({ label, icon, iconColor, backgroundColor, accessibilityLabel }: OverlayBadgeProps): ReactNode {
    return (
        <View
            accessible
            role={accessibilityLabel ? 'img' : undefined}
            aria-label={accessibilityLabel}
            style={[styles.badge, { backgroundColor: backgroundColor ?? palette.scoreboardPanel }]}
        >
            <Icon name={icon} size={icon === 'circle' ? 10 : 14} color={iconColor ?? palette.white} />
            <Text variant="badge" color={palette.white} maxFontSizeMultiplier={1.3} style={styles.figures}>
                {label}
            </Text>
        </View>
    );
}

interface OverlayButtonProps {
    label: string;
    icon: IconName;
    onPress(): void;
}

export function OverlayButton({ label, icon, onPress }: OverlayButtonProps): ReactNode {
    return (
        <Touchable style={[styles.button, styles.labeledButton]} onPress={onPress}>
            <Icon name={icon} size={18} color={palette.white} />
            <Text variant="label" color={palette.white} maxFontSizeMultiplier={1.3}>
                {label}
            </Text>
        </Touchable>
    );
}

export function OverlayIconButton(props: OverlayButtonProps): ReactNode {
    return <IconButton {...props} color={palette.white} style={styles.button} />;
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.xs,
        paddingHorizontal: spacing.sm,
        paddingVertical: 6,
        borderRadius: radius.pill,
    },
    figures: { fontVariant: ['tabular-nums'] },
    button: { backgroundColor: palette.scoreboardPanel, borderRadius: radius.round },
    labeledButton: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.lg },
});
