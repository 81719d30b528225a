import { useField } from 'formik';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useAlbum, useAlbumList } from '../../state/media/useAlbums';
import { RowCard } from '../common/Card';
import { Icon } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { Sheet } from '../common/Sheet';
import { FieldFrame } from '../forms/FieldFrame';
import { AlbumSheet } from './AlbumSheet';

const NO_ALBUM = { id: null, title: 'No album' };

export function AlbumField(): ReactNode {
    const [{ value: albumId }, , { setValue }] = useField<string | null>('albumId');
    const [openSheet, setOpenSheet] = useState<'picker' | 'newAlbum' | null>(null);
    const { data: albumList, loadNextPage } = useAlbumList();
    const selectedAlbum = useAlbum(albumId).data;
    const selectedTitle = albumId ? (selectedAlbum?.title ?? 'Album') : NO_ALBUM.title;
    const closeSheet = (): void => setOpenSheet(null);

    function selectAlbum({ id }: { id: string | null }): void {
        void setValue(id);
        closeSheet();
    }

    return (
        <FieldFrame label="Album">
            <RowCard>
                <ListRow icon="image-album" title={selectedTitle} onPress={() => setOpenSheet('picker')} />
            </RowCard>
            {openSheet === 'picker' && (
                <Sheet title="Choose an album" onClose={closeSheet}>
                    <View>
                        <ListRow icon="plus" title="New album" onPress={() => setOpenSheet('newAlbum')} />
                        {[NO_ALBUM, ...(albumList?.items ?? [])].map((album) => (
                            <ListRow
                                key={album.id ?? 'none'}
                                icon={album.id ? 'image-album' : 'image-multiple-outline'}
                                title={album.title}
                                trailing={album.id === albumId && <Icon name="check" />}
                                onPress={() => selectAlbum(album)}
                            />
                        ))}
                        {albumList?.nextCursor ? (
                            <ListRow icon="chevron-down" title="Show older albums" trailing={null} onPress={loadNextPage} />
                        ) : null}
                    </View>
                </Sheet>
            )}
            {openSheet === 'newAlbum' && <AlbumSheet onSaved={selectAlbum} onClose={closeSheet} />}
        </FieldFrame>
    );
}
