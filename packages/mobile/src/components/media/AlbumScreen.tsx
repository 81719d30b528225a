import { hasErrorCode } from '@homestand/shared/api/client';
import type { Schemas } from '@homestand/shared/api/types';
import { formatCount } from '@homestand/shared/format/count';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast, useToast } from '../../hooks/useToast';
import { useAlbum, useDeleteAlbum } from '../../state/media/useAlbums';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Screen } from '../common/Screen';
import { HeaderButton, navigateBack } from '../common/ScreenHeader';
import { AlbumSheet } from './AlbumSheet';
import { MediaGrid } from './MediaGrid';

function AlbumActions({ album }: { album: Schemas['Album'] }): ReactNode {
    const [isRenaming, setIsRenaming] = useState(false);
    const deleteAlbum = useDeleteAlbum(album.id);
    const confirm = useConfirm();
    const showToast = useToast();
    const showError = useErrorToast();

    async function confirmDeletion(): Promise<void> {
        const isConfirmed = await confirm({
            title: `Delete “${album.title}”?`,
            message: 'Only the album goes. Its photos and videos stay in Everything.',
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        navigateBack();
        await deleteAlbum.mutateAsync().then(() => showToast('Album deleted.'), showError);
    }

    return (
        <>
            <HeaderButton icon="pencil-outline" label="Rename album" onPress={() => setIsRenaming(true)} />
            <HeaderButton icon="trash-can-outline" label="Delete album" onPress={confirmDeletion} />
            {isRenaming && <AlbumSheet album={album} onClose={() => setIsRenaming(false)} />}
        </>
    );
}

function DeletedAlbum(): ReactNode {
    return (
        <EmptyState icon="image-album" title="This album was deleted" message="Its photos and videos are still with the team.">
            <Button label="See everything" onPress={() => router.replace('/album/all')} />
        </EmptyState>
    );
}

export function AlbumScreen(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const albumQuery = useAlbum(id);
    const isDeleted = hasErrorCode(albumQuery.error, 'NOT_FOUND');
    const album = isDeleted ? undefined : albumQuery.data;
    return (
        <Screen
            title={album?.title ?? 'Album'}
            subtitle={album && formatCount(album.mediaCount, 'item')}
            hasBackButton
            headerRight={album?.canEdit && <AlbumActions album={album} />}
        >
            {isDeleted ? <DeletedAlbum /> : <MediaGrid filter={{ albumId: id }} />}
        </Screen>
    );
}
