import { palette, radius, spacing, type ThemeColors } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { MAXIMUM_PINNED_FONT_SCALE, useAppTheme } from '../../styles/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

/** `accent` is amber and marks the one main action of a screen. */
type ButtonVariant = 'accent' | 'primary' | 'outline' | 'danger' | 'text';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
    label: string;
    icon?: IconName;
    variant?: ButtonVariant;
    isLoading?: boolean;
}

function getButtonColors(
    colors: ThemeColors,
    variant: ButtonVariant
): { backgroundColor: string; color: string; borderColor?: string } {
    return {
        accent: { backgroundColor: palette.amber, color: palette.navy },
        primary: { backgroundColor: colors.primary, color: colors.onPrimary },
        outline: { backgroundColor: colors.card, color: colors.text, borderColor: colors.border },
        danger: { backgroundColor: colors.dangerBackground, color: colors.dangerText },
        text: { backgroundColor: 'transparent', color: colors.link },
    }[variant];
}

export function Button({ label, icon, variant = 'primary', isLoading, disabled, style, ...props }: ButtonProps): ReactNode {
    // Dimmed amber turns brown on a dark background.
    const shownVariant = disabled && variant === 'accent' ? 'primary' : variant;
    const { color, backgroundColor, borderColor = 'transparent' } = getButtonColors(useAppTheme().colors, shownVariant);
    return (
        <Touchable {...props} disabled={disabled || isLoading} style={[styles.button, { backgroundColor, borderColor }, style]}>
            {isLoading ? (
                <ActivityIndicator size={18} color={color} aria-hidden />
            ) : (
                icon && <Icon name={icon} size={20} color={color} />
            )}
            <Text variant="bodyStrong" color={color} maxFontSizeMultiplier={MAXIMUM_PINNED_FONT_SCALE} style={styles.label}>
                {label}
            </Text>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: 48,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.sm,
        borderRadius: radius.button,
        borderWidth: 1,
    },
    label: { flexShrink: 1, textAlign: 'center' },
});
