import type { Schemas } from '@homestand/shared/api/types';
import { formatCount } from '@homestand/shared/format/count';
import { formatInstant } from '@homestand/shared/format/dateTime';
import { radius, spacing, TABLET_MINIMUM_WIDTH } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAlbumList } from '../../state/media/useAlbums';
import { useMediaPreview } from '../../state/media/useMedia';
import { useTeam } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { FloatingButton } from '../common/FloatingButton';
import { Skeleton } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { useScrollProps } from '../common/ScrollContent';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { MediaImage } from './MediaImage';
import { openUploadForm } from './mediaRoutes';
import { Thumbnail } from './Thumbnail';
import { GridCell, gridRowStyle, TileGrid } from './TileGrid';

const COVER_CANDIDATE_COUNT = 3;
/** A tile is half a phone wide, so larger text would break within a word. */
const TILE_FONT_SCALE = 1.4;
const SKELETON_ROW_COUNT = 3;

interface AlbumTileProps {
    path: string;
    title: string;
    subtitle: string;
    coverUrl?: string | null;
}

function AlbumTile({ path, title, subtitle, coverUrl }: AlbumTileProps): ReactNode {
    return (
        <Touchable aria-label={`${title}, ${subtitle}`} style={styles.tile} onPress={() => router.push(path)}>
            <Thumbnail icon="image-album" style={styles.cover}>
                {coverUrl && <MediaImage url={coverUrl} />}
            </Thumbnail>
            <Text variant="bodyStrong" numberOfLines={3} maxFontSizeMultiplier={TILE_FONT_SCALE}>
                {title}
            </Text>
            <Text variant="caption" isMuted maxFontSizeMultiplier={TILE_FONT_SCALE}>
                {subtitle}
            </Text>
        </Touchable>
    );
}

function useAlbumTiles({ items: albums, mediaCount }: Schemas['AlbumPage']): AlbumTileProps[] {
    const { timeZone } = useTeam();
    const latestCoverUrl = useMediaPreview({}, COVER_CANDIDATE_COUNT).data?.items.find(({ thumbUrl }) => thumbUrl)?.thumbUrl;
    const albumTiles = albums.map((album) => {
        const date = formatInstant(album.createdAt, timeZone, { month: 'short', day: 'numeric' });
        return { ...album, path: `/album/${album.id}`, subtitle: `${date} · ${formatCount(album.mediaCount, 'item')}` };
    });
    const allTile = {
        path: '/album/all',
        title: 'Everything',
        subtitle: formatCount(mediaCount, 'item'),
        coverUrl: latestCoverUrl,
    };
    return mediaCount > 0 ? [allTile, ...albumTiles] : albumTiles;
}

interface AlbumTilesProps {
    albumList: Schemas['AlbumPage'];
    columnCount: number;
    onNewAlbum: () => void;
    onEndReached: () => void;
}

function AlbumTiles({ albumList, columnCount, onNewAlbum, onEndReached }: AlbumTilesProps): ReactNode {
    const tiles = useAlbumTiles(albumList);
    const { contentContainerStyle, ...scrollProps } = useScrollProps({ hasFloatingButton: tiles.length > 0 });
    return (
        <>
            <FlatList
                {...scrollProps}
                key={columnCount}
                data={tiles}
                numColumns={columnCount}
                contentContainerStyle={[contentContainerStyle, styles.content]}
                columnWrapperStyle={gridRowStyle}
                keyExtractor={({ path }) => path}
                renderItem={({ item }) => (
                    <GridCell columnCount={columnCount}>
                        <AlbumTile {...item} />
                    </GridCell>
                )}
                onEndReached={onEndReached}
                ListEmptyComponent={
                    <EmptyState
                        icon="image-multiple-outline"
                        title="Share the first photo"
                        message="Photos and videos you add here go to the team’s coaches and families."
                    >
                        <Button label="Upload" icon="camera-plus" onPress={() => openUploadForm()} />
                        <Button label="Create an album" variant="outline" onPress={onNewAlbum} />
                    </EmptyState>
                }
            />
            {tiles.length > 0 && <FloatingButton label="Upload" icon="camera-plus" onPress={() => openUploadForm()} />}
        </>
    );
}

function SkeletonAlbums({ columnCount }: { columnCount: number }): ReactNode {
    return (
        <View style={styles.skeleton}>
            <TileGrid columnCount={columnCount}>
                {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
                    <View key={index} style={[styles.tile, styles.skeletonTile]}>
                        <Skeleton aspectRatio={1} />
                        <Skeleton width="60%" height={14} />
                        <Skeleton width="40%" height={10} />
                    </View>
                ))}
            </TileGrid>
        </View>
    );
}

export function AlbumGrid({ onNewAlbum }: Pick<AlbumTilesProps, 'onNewAlbum'>): ReactNode {
    const listQuery = useAlbumList();
    const columnCount = useWindowDimensions().width >= TABLET_MINIMUM_WIDTH ? 3 : 2;
    return (
        <QueryBoundary query={listQuery} skeleton={<SkeletonAlbums columnCount={columnCount} />}>
            {(albumList) => (
                <AlbumTiles
                    albumList={albumList}
                    columnCount={columnCount}
                    onNewAlbum={onNewAlbum}
                    onEndReached={listQuery.loadNextPage}
                />
            )}
        </QueryBoundary>
    );
}

const styles = StyleSheet.create({
    content: { paddingTop: 0 },
    skeleton: { marginTop: -spacing.md },
    skeletonTile: { gap: spacing.sm },
    tile: { marginBottom: spacing.sm },
    cover: { marginBottom: 6, borderRadius: radius.card },
});
