import { spacing } from '@homestand/shared/theme/tokens';
import { Children, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton } from '../common/LoadingState';

const CELL_PADDING = spacing.xs;

interface GridProps extends PropsWithChildren {
    columnCount: number;
}

/** Offsets the padding of a row's outer cells, so that the tiles align with the screen's margins. */
export const gridRowStyle = { marginHorizontal: -CELL_PADDING };

export function GridCell({ columnCount, children }: GridProps): ReactNode {
    return <View style={{ width: `${100 / columnCount}%`, padding: CELL_PADDING }}>{children}</View>;
}

/** A grid of a few tiles. A long one is a FlatList of `GridCell`s. */
export function TileGrid({ columnCount, children }: GridProps): ReactNode {
    return (
        <View style={styles.grid}>
            {Children.map(children, (tile) => (
                <GridCell columnCount={columnCount}>{tile}</GridCell>
            ))}
        </View>
    );
}

export function SkeletonGrid({ columnCount, rowCount }: { columnCount: number; rowCount: number }): ReactNode {
    return (
        <TileGrid columnCount={columnCount}>
            {Array.from({ length: columnCount * rowCount }, (_, index) => (
                <Skeleton key={index} aspectRatio={1} />
            ))}
        </TileGrid>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
});
