import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { MediaPreviewSection } from './MediaPreviewSection';

export function LatestMedia(): ReactNode {
    return (
        <MediaPreviewSection
            title="Latest media"
            filter={{}}
            rowCount={1}
            emptyMessage="Share the season with the team’s families."
            onSeeAll={() => router.navigate('/media')}
        />
    );
}
