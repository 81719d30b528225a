import type { Schemas } from '@homestand/shared/api/types';
import { albumInputSchema, MAXIMUM_ALBUM_TITLE_LENGTH } from '@homestand/shared/schemas/media';
import type { ReactNode } from 'react';
import { useSaveAlbum } from '../../state/media/useAlbums';
import { Sheet } from '../common/Sheet';
import { Form } from '../forms/Form';
import { FormTextField } from '../forms/FormTextField';
import { SubmitButton } from '../forms/SubmitButton';

interface AlbumSheetProps {
    /** The album to rename. Without it, the sheet creates one. */
    album?: Schemas['Album'];
    onSaved?: (album: Schemas['Album']) => void;
    onClose: () => void;
}

export function AlbumSheet({ album, onSaved, onClose }: AlbumSheetProps): ReactNode {
    const saveAlbum = useSaveAlbum(album?.id);

    async function submitAlbum(input: Schemas['AlbumInput']): Promise<void> {
        const savedAlbum = await saveAlbum.mutateAsync(input);
        onClose();
        onSaved?.(savedAlbum);
    }

    return (
        <Sheet title={album ? 'Rename album' : 'New album'} onClose={onClose}>
            <Form initialValues={{ title: album?.title ?? '' }} schema={albumInputSchema} onSubmit={submitAlbum}>
                <FormTextField
                    name="title"
                    label="Album name"
                    placeholder="Opening Day"
                    maxLength={MAXIMUM_ALBUM_TITLE_LENGTH}
                    autoCapitalize="words"
                    isInSheet
                    isLast
                />
                <SubmitButton label={album ? 'Save name' : 'Create album'} />
            </Form>
        </Sheet>
    );
}
