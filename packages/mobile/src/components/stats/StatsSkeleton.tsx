import { spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../common/LoadingState';

const TILE_COUNT = 4;

export function StatsSkeleton(): ReactNode {
    return (
        <>
            <Skeleton height={44} />
            <View style={styles.tiles}>
                {Array.from({ length: TILE_COUNT }, (_, index) => (
                    <Skeleton key={index} flex={1} height={74} />
                ))}
            </View>
            <Skeleton height={170} />
            <Skeleton height={170} />
        </>
    );
}

const styles = StyleSheet.create({
    tiles: { flexDirection: 'row', gap: spacing.sm },
});
