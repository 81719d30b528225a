import { hasErrorCode } from '@homestand/shared/api/client';
import type { Schemas } from '@homestand/shared/api/types';
import { palette, spacing } from '@homestand/shared/theme/tokens';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useAlbum } from '../../state/media/useAlbums';
import { useMediaItem, useMediaList } from '../../state/media/useMedia';
import { darkTheme } from '../../styles/theme';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { Skeleton } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { navigateBack } from '../common/ScreenHeader';
import { MediaActions } from './MediaActions';
import { MediaCaption } from './MediaCaption';
import { MediaPager } from './MediaPager';
import { KIND_NAMES } from './mediaText';
import { useMediaFilterParams } from './useMediaFilterParams';
import { ViewerPage } from './ViewerPage';

/** Fixed, so that a long caption scrolls instead of resizing the pager in the middle of a swipe. */
const DETAILS_HEIGHT = 108;
const LARGE_DETAILS_HEIGHT = 160;

type Media = Schemas['Media'];

interface ViewerProps {
    items: Media[];
    media: Media;
    onSelect: (id: string) => void;
    onEndReached: () => void;
}

function Viewer({ items, media, onSelect, onEndReached }: ViewerProps): ReactNode {
    const [zoomedId, setZoomedId] = useState<string | null>(null);
    const album = useAlbum(media.albumId).data;
    const isLargeText = useIsLargeText();
    const index = items.indexOf(media);
    const [previous, next] = [items[index - 1], items[index + 1]];

    function selectMedia(target: Media | undefined): void {
        setZoomedId(null);
        if (target) onSelect(target.id);
        else navigateBack();
    }

    return (
        <Screen
            title={KIND_NAMES[media.kind]}
            subtitle={album?.title}
            hasBackButton
            headerRight={<MediaActions media={media} onDelete={() => selectMedia(next ?? previous)} />}
        >
            <MediaPager
                aria-label="Photos and videos"
                horizontal
                items={items}
                index={index}
                scrollEnabled={zoomedId !== media.id}
                onSwipe={selectMedia}
                onEndReached={onEndReached}
                renderPage={(item, isCurrent, size) => (
                    <ViewerPage
                        media={item}
                        isCurrent={isCurrent}
                        size={size}
                        isZoomed={zoomedId === item.id}
                        onZoomChange={(isZoomed) => setZoomedId(isZoomed ? item.id : null)}
                    />
                )}
            />
            <View style={[styles.details, { height: isLargeText ? LARGE_DETAILS_HEIGHT : DETAILS_HEIGHT }]}>
                <ScrollView key={media.id} tabIndex={0} style={styles.caption} contentContainerStyle={styles.captionContent}>
                    <MediaCaption media={media} />
                </ScrollView>
                {items.length > 1 && (
                    <>
                        <IconButton
                            icon="chevron-left"
                            label="Previous"
                            color={palette.white}
                            disabled={!previous}
                            onPress={() => selectMedia(previous)}
                        />
                        <IconButton
                            icon="chevron-right"
                            label="Next"
                            color={palette.white}
                            disabled={!next}
                            onPress={() => selectMedia(next)}
                        />
                    </>
                )}
            </View>
        </Screen>
    );
}

/** Swipes through the list that opened it. An item outside the loaded pages, as from an old notification, shows alone. */
function ViewerLoader(): ReactNode {
    const [currentId, setCurrentId] = useState(useLocalSearchParams<{ id: string }>().id);
    const listQuery = useMediaList(useMediaFilterParams());
    const listedMedia = listQuery.data?.items.find(({ id }) => id === currentId);
    const itemQuery = useMediaItem(currentId, !listQuery.isPending && !listedMedia);
    const isDeleted = hasErrorCode(itemQuery.error, 'NOT_FOUND');
    const media = listedMedia ?? (isDeleted ? undefined : itemQuery.data);

    if (media) {
        const items = (listedMedia && listQuery.data?.items) ?? [media];
        return <Viewer items={items} media={media} onSelect={setCurrentId} onEndReached={listQuery.loadNextPage} />;
    }
    return (
        <Screen title="Media" hasBackButton>
            {isDeleted ? (
                <EmptyState
                    icon="image-off-outline"
                    title="This was deleted"
                    message="A coach or the person who added it took it down."
                >
                    <Button label="Go back" onPress={navigateBack} />
                </EmptyState>
            ) : (
                <QueryBoundary query={itemQuery} skeleton={<Skeleton flex={1} />}>
                    {() => null}
                </QueryBoundary>
            )}
        </Screen>
    );
}

export function MediaViewerScreen(): ReactNode {
    return (
        <ThemeProvider theme={darkTheme}>
            <ViewerLoader />
        </ThemeProvider>
    );
}

const styles = StyleSheet.create({
    details: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
    caption: { flex: 1, alignSelf: 'stretch' },
    captionContent: { flexGrow: 1, justifyContent: 'center', paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
});
