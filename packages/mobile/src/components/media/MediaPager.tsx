import type { Schemas } from '@homestand/shared/api/types';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import {
    FlatList,
    StyleSheet,
    View,
    type LayoutRectangle,
    type NativeScrollEvent,
    type NativeSyntheticEvent,
    type ScrollViewProps,
} from 'react-native';

type Media = Schemas['Media'];
export type PageSize = Pick<LayoutRectangle, 'width' | 'height'>;

interface MediaPagerProps extends Pick<ScrollViewProps, 'horizontal' | 'scrollEnabled' | 'refreshControl' | 'aria-label'> {
    items: Media[];
    /** The pager scrolls to this page when the index changes for any reason but a swipe, such as a new item above it. */
    index: number;
    onSwipe: (media: Media) => void;
    onEndReached: () => void;
    renderPage: (media: Media, isCurrent: boolean, size: PageSize) => ReactNode;
}

function SizedPager({ items, index, size, onSwipe, renderPage, ...listProps }: MediaPagerProps & { size: PageSize }): ReactNode {
    const listRef = useRef<FlatList<Media>>(null);
    const [initialIndex] = useState(index);
    const scrolledIndexRef = useRef(index);
    const pageLength = listProps.horizontal ? size.width : size.height;

    useEffect(() => {
        if (scrolledIndexRef.current === index) return;
        scrolledIndexRef.current = index;
        listRef.current?.scrollToIndex({ index, animated: false });
    }, [index]);

    function handleScroll({ nativeEvent: { contentOffset, layoutMeasurement } }: NativeSyntheticEvent<NativeScrollEvent>): void {
        // An event from the middle of a resize has an offset that does not belong to `pageLength`.
        if (Math.abs(layoutMeasurement.width - size.width) > 1 || Math.abs(layoutMeasurement.height - size.height) > 1) return;
        const scrolledIndex = Math.round((listProps.horizontal ? contentOffset.x : contentOffset.y) / pageLength);
        const media = items[scrolledIndex];
        if (!media || scrolledIndex === scrolledIndexRef.current) return;
        scrolledIndexRef.current = scrolledIndex;
        onSwipe(media);
    }

    return (
        <FlatList
            {...listProps}
            ref={listRef}
            data={items}
            role="group"
            tabIndex={0}
            pagingEnabled
            showsHorizontalScrollIndicator={false}
            showsVerticalScrollIndicator={false}
            initialScrollIndex={Math.min(initialIndex, items.length - 1)}
            initialNumToRender={1}
            windowSize={5}
            scrollEventThrottle={16}
            keyExtractor={({ id }) => id}
            getItemLayout={(_items, pageIndex) => ({ length: pageLength, offset: pageLength * pageIndex, index: pageIndex })}
            renderItem={({ item, index: pageIndex }) => (
                <View aria-hidden={pageIndex !== index} style={size}>
                    {renderPage(item, pageIndex === index, size)}
                </View>
            )}
            onScroll={handleScroll}
        />
    );
}

/** Fills its parent with one item a page. A change of size, such as a rotation, remounts the list at the current page. */
export function MediaPager(props: MediaPagerProps): ReactNode {
    const [size, setSize] = useState<PageSize>();

    function storeSize({ width, height }: PageSize): void {
        // A screen that another one covers can measure zero.
        if (width > 0 && height > 0) setSize({ width, height });
    }

    return (
        <View style={styles.container} onLayout={({ nativeEvent }) => storeSize(nativeEvent.layout)}>
            {size && <SizedPager key={`${size.width}x${size.height}`} {...props} size={size} />}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1 },
});
