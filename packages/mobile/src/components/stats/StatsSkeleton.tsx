import { spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../common/LoadingState';

const TILE_COUNT = 4;

/** `isNested` cancels the padding of `LoadingState` inside content that already has the screen's margins. */
export function StatsSkeleton({ isNested }: { isNested?: boolean }): ReactNode {
    return (
        <View style={[styles.skeleton, isNested && styles.nested]}>
            <Skeleton height={44} />
            <View style={styles.tiles}>
                {Array.from({ length: TILE_COUNT }, (_, index) => (
                    <Skeleton key={index} flex={1} height={74} />
                ))}
            </View>
            <Skeleton height={170} />
            <Skeleton height={170} />
        </View>
    );
}

const styles = StyleSheet.create({
    skeleton: { gap: spacing.md },
    nested: { margin: -spacing.lg },
    tiles: { flexDirection: 'row', gap: spacing.sm },
});
