import { palette, spacing } from '@homestand/shared/theme/tokens';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Text } from '../common/Text';

/** A 16:9 area that never takes more than part of a short or wide screen. */
export function VideoFrame({ children }: PropsWithChildren): ReactNode {
    const { width, height } = useWindowDimensions();
    return <View style={[styles.frame, { height: Math.min((width * 9) / 16, height * 0.4) }]}>{children}</View>;
}

export function VideoStatus({ label }: { label: string }): ReactNode {
    return (
        <View role="status" style={styles.status}>
            <ActivityIndicator color={palette.chalk} aria-hidden />
            <Text variant="label" color={palette.chalk}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { backgroundColor: palette.black },
    status: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', gap: spacing.md },
});
