import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';

interface ControlProps {
    label: string;
    icon: IconName;
    isAlerting?: boolean;
    /** Without it, the control is disabled. */
    onPress?: () => void;
}

export function BroadcastControl({ label, icon, isAlerting, onPress }: ControlProps): ReactNode {
    const color = isAlerting ? palette.strikeLight : palette.chalk;
    return (
        <Touchable disabled={!onPress} style={styles.control} onPress={onPress}>
            <Icon name={icon} size={26} color={color} />
            <Text variant="badge" color={color} maxFontSizeMultiplier={1.2}>
                {label}
            </Text>
        </Touchable>
    );
}

interface StartButtonProps {
    isLoading: boolean;
    disabled: boolean;
    onPress(): void;
}

export function StartButton({ isLoading, disabled, onPress }: StartButtonProps): ReactNode {
    return (
        <Touchable aria-label="Go live" disabled={disabled || isLoading} style={[styles.ring, styles.start]} onPress={onPress}>
            {isLoading ? (
                <ActivityIndicator color={palette.navy} aria-hidden />
            ) : (
                <Text variant="heading" color={palette.navy} maxFontSizeMultiplier={1} style={styles.startLabel}>
                    {'GO\nLIVE'}
                </Text>
            )}
        </Touchable>
    );
}

export function StopButton({ onPress }: { onPress(): void }): ReactNode {
    return (
        <Touchable aria-label="End stream" style={styles.ring} onPress={onPress}>
            <View style={styles.stopSquare} />
        </Touchable>
    );
}

const styles = StyleSheet.create({
    control: { minWidth: 52, alignItems: 'center', justifyContent: 'center', gap: 2 },
    ring: {
        width: 72,
        height: 72,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.round,
        borderWidth: 4,
        borderColor: palette.white,
    },
    start: { backgroundColor: palette.amber },
    startLabel: { fontSize: 19, lineHeight: 19, textAlign: 'center' },
    stopSquare: { width: 28, height: 28, borderRadius: spacing.sm, backgroundColor: palette.live },
});
