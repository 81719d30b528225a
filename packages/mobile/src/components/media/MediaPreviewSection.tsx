import type { ReactNode } from 'react';
import { getErrorMessage } from '../../services/errorMessages';
import { useMediaPreview, type MediaFilter } from '../../state/media/useMedia';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { SectionHeader } from '../common/SectionHeader';
import { openUploadForm } from './mediaRoutes';
import { MediaTile } from './MediaTile';
import { SkeletonGrid, TileGrid } from './TileGrid';
import { UploadStatusCard } from './UploadStatusCard';

const COLUMN_COUNT = 3;

interface MediaPreviewSectionProps {
    title: string;
    filter: MediaFilter;
    rowCount: number;
    emptyMessage: string;
    onSeeAll: () => void;
}

/** A section header and the newest items, for the body of a `ScrollContent`. */
export function MediaPreviewSection({ title, filter, rowCount, emptyMessage, onSeeAll }: MediaPreviewSectionProps): ReactNode {
    const { data, error, refetch } = useMediaPreview(filter, COLUMN_COUNT * rowCount);
    const items = data?.items ?? [];
    return (
        <>
            <SectionHeader title={title} action={items.length > 0 ? { label: 'See all', onPress: onSeeAll } : undefined} />
            <UploadStatusCard />
            {items.length > 0 && (
                <TileGrid columnCount={COLUMN_COUNT}>
                    {items.map((media) => (
                        <MediaTile key={media.id} media={media} filter={filter} />
                    ))}
                </TileGrid>
            )}
            {data && items.length === 0 && (
                <RowCard>
                    <ListRow
                        icon="camera-plus-outline"
                        title="Add a photo or video"
                        subtitle={emptyMessage}
                        onPress={() => openUploadForm(filter)}
                    />
                </RowCard>
            )}
            {!data && !error && <SkeletonGrid columnCount={COLUMN_COUNT} rowCount={1} />}
            {!data && error && (
                <Notice tone="neutral" message={getErrorMessage(error)} action={{ label: 'Try again', onPress: () => refetch() }} />
            )}
        </>
    );
}
