import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { MediaPreviewSection } from './MediaPreviewSection';

export function PlayerMediaSection({ playerId }: { playerId: string }): ReactNode {
    return (
        <MediaPreviewSection
            title="Photos and videos"
            filter={{ playerId }}
            rowCount={2}
            emptyMessage="Anything tagged with this player shows up here."
            onSeeAll={() => router.push(`/player/${playerId}/media`)}
        />
    );
}
