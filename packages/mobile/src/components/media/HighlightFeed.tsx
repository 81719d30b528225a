import type { Schemas } from '@homestand/shared/api/types';
import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import { useState, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { ThemeProvider } from 'react-native-paper';
import { useMediaList } from '../../state/media/useMedia';
import { darkTheme, MAXIMUM_CONTENT_WIDTH } from '../../styles/theme';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { Skeleton } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { ScrollContent, useScrollProps } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { MediaActions } from './MediaActions';
import { MediaCaption } from './MediaCaption';
import { MediaPager } from './MediaPager';
import { openUploadForm } from './mediaRoutes';
import { VideoPage } from './VideoPage';

const HIGHLIGHT_FILTER = { isHighlight: 'true' } as const;

export function openHighlightUpload(): void {
    openUploadForm(HIGHLIGHT_FILTER);
}

interface HighlightPageProps {
    media: Schemas['Media'];
    isCurrent: boolean;
    isMuted: boolean;
    onToggleSound: () => void;
    onDelete: () => void;
}

function HighlightPage({ media, isCurrent, isMuted, onToggleSound, onDelete }: HighlightPageProps): ReactNode {
    return (
        <>
            <View style={styles.fill}>
                <VideoPage media={media} isCurrent={isCurrent} isInFeed isMuted={isMuted}>
                    <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onToggleSound} />
                    <Touchable style={styles.soundTarget} onPress={onToggleSound}>
                        <View style={styles.soundPill}>
                            <Icon name={isMuted ? 'volume-off' : 'volume-high'} size={16} color={palette.white} />
                            <Text variant="label" color={palette.white}>
                                {isMuted ? 'Tap for sound' : 'Tap to mute'}
                            </Text>
                        </View>
                    </Touchable>
                </VideoPage>
            </View>
            <View style={styles.details}>
                <View style={styles.fill}>
                    <MediaCaption media={media} isTruncated />
                </View>
                {isCurrent && <MediaActions media={media} onDelete={onDelete} />}
            </View>
        </>
    );
}

function HighlightPager({ items, onEndReached }: { items: Schemas['Media'][]; onEndReached: () => void }): ReactNode {
    const [currentId, setCurrentId] = useState<string>();
    const [isMuted, setIsMuted] = useState(true);
    const { refreshControl } = useScrollProps();
    const index = Math.max(
        items.findIndex(({ id }) => id === currentId),
        0
    );
    return (
        <View style={styles.margins}>
            <View style={styles.frame}>
                <ThemeProvider theme={darkTheme}>
                    <MediaPager
                        aria-label="Highlights"
                        items={items}
                        index={index}
                        refreshControl={refreshControl}
                        onSwipe={({ id }) => setCurrentId(id)}
                        onEndReached={onEndReached}
                        renderPage={(media, isCurrent) => (
                            <HighlightPage
                                media={media}
                                isCurrent={isCurrent}
                                isMuted={isMuted}
                                onToggleSound={() => setIsMuted(!isMuted)}
                                onDelete={() => setCurrentId((items[index + 1] ?? items[index - 1])?.id)}
                            />
                        )}
                    />
                </ThemeProvider>
            </View>
        </View>
    );
}

function EmptyHighlights(): ReactNode {
    return (
        <ScrollContent>
            <EmptyState
                icon="movie-open-star-outline"
                title="No highlights yet"
                message="Upload a video of a big moment. Clips from streamed games land here too."
            >
                <Button label="Upload a video" icon="video-plus" onPress={openHighlightUpload} />
            </EmptyState>
        </ScrollContent>
    );
}

export function HighlightFeed(): ReactNode {
    const listQuery = useMediaList(HIGHLIGHT_FILTER);
    return (
        <QueryBoundary query={listQuery} skeleton={<Skeleton flex={1} />}>
            {({ items }) =>
                items.length > 0 ? <HighlightPager items={items} onEndReached={listQuery.loadNextPage} /> : <EmptyHighlights />
            }
        </QueryBoundary>
    );
}

const styles = StyleSheet.create({
    margins: {
        flex: 1,
        width: '100%',
        maxWidth: MAXIMUM_CONTENT_WIDTH,
        alignSelf: 'center',
        paddingHorizontal: spacing.lg,
        paddingTop: spacing.xs,
        paddingBottom: spacing.md,
    },
    frame: { flex: 1, overflow: 'hidden', borderRadius: radius.card, backgroundColor: palette.black },
    fill: { flex: 1 },
    soundTarget: { position: 'absolute', right: spacing.md, bottom: spacing.sm, justifyContent: 'center' },
    soundPill: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.sm,
        borderRadius: radius.round,
        backgroundColor: palette.navy,
    },
    details: {
        flexDirection: 'row',
        alignItems: 'center',
        paddingVertical: spacing.md,
        paddingLeft: spacing.lg,
        paddingRight: spacing.xs,
        backgroundColor: palette.scoreboardPanel,
    },
});
