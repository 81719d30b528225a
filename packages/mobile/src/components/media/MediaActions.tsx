import type { Schemas } from '@homestand/shared/api/types';
import { palette } from '@homestand/shared/theme/tokens';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast, useToast } from '../../hooks/useToast';
import { useDeviceServices } from '../../services/device/context';
import { useAlbum, useSetAlbumCover } from '../../state/media/useAlbums';
import { useDeleteMedia } from '../../state/media/useMedia';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';

const FILE_TYPES = {
    photo: { fileName: 'homestand-photo.jpg', mimeType: 'image/jpeg' },
    video: { fileName: 'homestand-video.mp4', mimeType: 'video/mp4' },
};

interface MediaActionsProps {
    media: Schemas['Media'];
    /** Called once deletion is confirmed, so that the pager can move on before the item disappears. */
    onDelete: () => void;
}

function ShareButton({ kind, url }: { kind: Schemas['Media']['kind']; url: string }): ReactNode {
    const { apiUrl, shareRemoteFile } = useDeviceServices();
    const showToast = useToast();
    const { mutate, isPending } = useMutation({
        mutationFn: () => shareRemoteFile({ url: apiUrl + url, ...FILE_TYPES[kind] }),
        onError: () => showToast(`This ${kind} couldn’t be shared. Check your signal and try again.`),
    });
    return (
        <IconButton
            icon={isPending ? 'progress-download' : 'share-variant'}
            label="Share"
            color={palette.white}
            disabled={isPending}
            onPress={() => mutate()}
        />
    );
}

/** Share, and a menu of what the user may change. For a dark surface. */
export function MediaActions({ media, onDelete }: MediaActionsProps): ReactNode {
    const [isMenuOpen, setIsMenuOpen] = useState(false);
    const album = useAlbum(media.albumId).data;
    const setAlbumCover = useSetAlbumCover();
    const deleteMedia = useDeleteMedia();
    const confirm = useConfirm();
    const showToast = useToast();
    const showError = useErrorToast();
    const canSetCover = album?.canEdit && media.status === 'ready' && album.coverMediaId !== media.id;

    function openEditForm(): void {
        setIsMenuOpen(false);
        router.push(`/media/${media.id}/edit`);
    }

    async function chooseAsCover(albumId: string): Promise<void> {
        setIsMenuOpen(false);
        await setAlbumCover.mutateAsync({ albumId, mediaId: media.id }).then(() => showToast('Album cover changed.'), showError);
    }

    async function confirmDeletion(): Promise<void> {
        setIsMenuOpen(false);
        const isConfirmed = await confirm({
            title: `Delete this ${media.kind}?`,
            message: 'It’s removed for everyone on the team and can’t be brought back.',
            confirmLabel: 'Delete',
            isDestructive: true,
        });
        if (!isConfirmed) return;
        onDelete();
        await deleteMedia.mutateAsync(media.id).then(() => showToast('Deleted.'), showError);
    }

    return (
        <>
            {media.url && <ShareButton kind={media.kind} url={media.url} />}
            {(media.canEdit || canSetCover) && (
                <IconButton icon="dots-vertical" label="Options" color={palette.white} onPress={() => setIsMenuOpen(true)} />
            )}
            {isMenuOpen && (
                <Sheet title="Options" onClose={() => setIsMenuOpen(false)}>
                    <View>
                        {media.canEdit && <ListRow icon="pencil-outline" title="Edit details" onPress={openEditForm} />}
                        {canSetCover && (
                            <ListRow
                                icon="image-album"
                                title="Use as album cover"
                                trailing={null}
                                onPress={() => chooseAsCover(album.id)}
                            />
                        )}
                        {media.canEdit && (
                            <ListRow
                                icon="trash-can-outline"
                                title={`Delete ${media.kind}`}
                                trailing={null}
                                isDestructive
                                onPress={confirmDeletion}
                            />
                        )}
                    </View>
                </Sheet>
            )}
        </>
    );
}
