import { radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from './Button';

/** A tab's main action. The screen's list needs `hasFloatingButton` so that its last row stays reachable. */
export function FloatingButton(props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>): ReactNode {
    return <Button icon="plus" {...props} variant="accent" style={styles.button} />;
}

const styles = StyleSheet.create({
    button: {
        position: 'absolute',
        right: spacing.lg,
        bottom: spacing.lg,
        minHeight: 52,
        paddingHorizontal: 20,
        borderRadius: radius.card,
        boxShadow: '0 6px 14px rgba(11, 31, 58, 0.25)',
    },
});
