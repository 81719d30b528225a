import { spacing } from '@homestand/shared/theme/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAppTheme } from '../../styles/theme';
import { Text } from '../common/Text';

export interface FieldFrameProps {
    label: string;
    hint?: string;
    error?: string;
    /** Share of the width inside a `FieldRow`. */
    flex?: number;
}

/** The label above a control, and its hint or error below. */
export function FieldFrame({ label, hint, error, flex, children }: PropsWithChildren<FieldFrameProps>): ReactNode {
    const { colors } = useAppTheme();
    const isLargeText = useIsLargeText();
    const helperText = error ?? hint;
    return (
        <View style={[styles.frame, !isLargeText && { flex }]}>
            <Text variant="label">{label}</Text>
            {children}
            {helperText ? (
                <Text variant="caption" role={error ? 'alert' : undefined} color={error ? colors.dangerText : colors.muted}>
                    {helperText}
                </Text>
            ) : null}
        </View>
    );
}

/** Fields side by side, or stacked at a large text size. */
export function FieldRow({ children, style }: PropsWithChildren<{ style?: StyleProp<ViewStyle> }>): ReactNode {
    const isLargeText = useIsLargeText();
    return <View style={[styles.row, isLargeText && styles.stacked, style]}>{children}</View>;
}

const styles = StyleSheet.create({
    frame: { gap: 6, marginBottom: spacing.xs },
    row: { flexDirection: 'row', gap: spacing.md },
    stacked: { flexDirection: 'column' },
});
