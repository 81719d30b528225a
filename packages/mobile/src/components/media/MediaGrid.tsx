import { spacing, TABLET_MINIMUM_WIDTH } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';
import { useMediaList, type MediaFilter } from '../../state/media/useMedia';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { FloatingButton } from '../common/FloatingButton';
import { QueryBoundary } from '../common/QueryBoundary';
import { useScrollProps } from '../common/ScrollContent';
import { openUploadForm } from './mediaRoutes';
import { MediaTile } from './MediaTile';
import { GridCell, gridRowStyle, SkeletonGrid } from './TileGrid';
import { UploadStatusCard } from './UploadStatusCard';

/** The body of a screen that lists every item of `filter`, loading pages as it scrolls. */
export function MediaGrid({ filter }: { filter: MediaFilter }): ReactNode {
    const listQuery = useMediaList(filter);
    const scrollProps = useScrollProps({ hasFloatingButton: true });
    const columnCount = useWindowDimensions().width >= TABLET_MINIMUM_WIDTH ? 5 : 3;
    const uploadProps = { label: 'Upload', icon: 'camera-plus', onPress: () => openUploadForm(filter) } as const;
    return (
        <QueryBoundary query={listQuery} skeleton={<SkeletonGrid columnCount={columnCount} rowCount={5} />}>
            {({ items }) => (
                <>
                    <FlatList
                        {...scrollProps}
                        key={columnCount}
                        data={items}
                        numColumns={columnCount}
                        columnWrapperStyle={gridRowStyle}
                        windowSize={7}
                        keyExtractor={({ id }) => id}
                        renderItem={({ item }) => (
                            <GridCell columnCount={columnCount}>
                                <MediaTile media={item} filter={filter} />
                            </GridCell>
                        )}
                        onEndReached={listQuery.loadNextPage}
                        ListHeaderComponent={UploadStatusCard}
                        ListHeaderComponentStyle={styles.header}
                        ListEmptyComponent={
                            <EmptyState
                                icon="image-multiple-outline"
                                title="Nothing here yet"
                                message="Add the first photo or video."
                            >
                                <Button {...uploadProps} />
                            </EmptyState>
                        }
                    />
                    {items.length > 0 && <FloatingButton {...uploadProps} />}
                </>
            )}
        </QueryBoundary>
    );
}

const styles = StyleSheet.create({
    header: { marginTop: -spacing.xs, marginBottom: spacing.xs },
});
