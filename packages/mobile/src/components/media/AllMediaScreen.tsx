import { formatCount } from '@homestand/shared/format/count';
import type { ReactNode } from 'react';
import { useAlbumList } from '../../state/media/useAlbums';
import { Screen } from '../common/Screen';
import { MediaGrid } from './MediaGrid';

export function AllMediaScreen(): ReactNode {
    const albumList = useAlbumList().data;
    return (
        <Screen title="Everything" subtitle={albumList && formatCount(albumList.mediaCount, 'item')} hasBackButton>
            <MediaGrid filter={{}} />
        </Screen>
    );
}
