import { formatCount } from '@homestand/shared/format/count';
import { spacing } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAlbumList } from '../../state/media/useAlbums';
import { useTeam } from '../../state/teams/TeamContext';
import { MAXIMUM_CONTENT_WIDTH } from '../../styles/theme';
import { Screen } from '../common/Screen';
import { HeaderButton } from '../common/ScreenHeader';
import { SegmentedControl } from '../common/SegmentedControl';
import { AlbumGrid } from './AlbumGrid';
import { AlbumSheet } from './AlbumSheet';
import { HighlightFeed, openHighlightUpload } from './HighlightFeed';
import { UploadStatusCard } from './UploadStatusCard';

const VIEW_OPTIONS = [
    { value: 'albums', label: 'Albums' },
    { value: 'highlights', label: 'Highlights' },
] as const;

export function MediaScreen(): ReactNode {
    const team = useTeam();
    const mediaCount = useAlbumList().data?.mediaCount;
    const [view, setView] = useState<'albums' | 'highlights'>('albums');
    const [isCreatingAlbum, setIsCreatingAlbum] = useState(false);
    const openNewAlbum = (): void => setIsCreatingAlbum(true);
    return (
        <Screen
            title="Media"
            subtitle={mediaCount ? `${team.name} · ${formatCount(mediaCount, 'item', 'photos and videos')}` : team.name}
            headerRight={
                view === 'albums' ? (
                    <HeaderButton icon="folder-plus-outline" label="New album" onPress={openNewAlbum} />
                ) : (
                    <HeaderButton icon="video-plus-outline" label="Add a highlight" onPress={openHighlightUpload} />
                )
            }
        >
            <View style={styles.controls}>
                <SegmentedControl options={VIEW_OPTIONS} value={view} onChange={setView} />
                <UploadStatusCard />
            </View>
            {view === 'albums' ? <AlbumGrid onNewAlbum={openNewAlbum} /> : <HighlightFeed />}
            {isCreatingAlbum && (
                <AlbumSheet onSaved={({ id }) => router.push(`/album/${id}`)} onClose={() => setIsCreatingAlbum(false)} />
            )}
        </Screen>
    );
}

const styles = StyleSheet.create({
    controls: {
        width: '100%',
        maxWidth: MAXIMUM_CONTENT_WIDTH,
        alignSelf: 'center',
        gap: spacing.md,
        padding: spacing.lg,
        paddingBottom: spacing.sm,
    },
});
