import type { Schemas } from '@homestand/shared/api/types';
import type { ReactNode } from 'react';
import type { MediaFilter } from '../../state/media/useMedia';
import { Touchable } from '../common/Touchable';
import { MediaImage } from './MediaImage';
import { openMediaViewer } from './mediaRoutes';
import { formatMediaLabel } from './mediaText';
import { Thumbnail } from './Thumbnail';

const UNREADY_STATES = {
    processing: { icon: 'progress-clock', label: 'Processing' },
    failed: { icon: 'alert-circle-outline', label: 'Failed' },
} as const;

export function MediaTile({ media, filter }: { media: Schemas['Media']; filter: MediaFilter }): ReactNode {
    const unreadyState = media.status === 'ready' ? null : UNREADY_STATES[media.status];
    const label = formatMediaLabel(media) + (unreadyState ? `, ${unreadyState.label}` : '');
    return (
        <Touchable aria-label={label} onPress={() => openMediaViewer(media.id, filter)}>
            {unreadyState ? (
                <Thumbnail {...unreadyState} />
            ) : (
                <Thumbnail icon="image" durationSec={media.durationSec}>
                    {media.thumbUrl && <MediaImage url={media.thumbUrl} />}
                </Thumbnail>
            )}
        </Touchable>
    );
}
