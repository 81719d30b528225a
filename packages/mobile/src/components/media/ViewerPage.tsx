import type { Schemas } from '@homestand/shared/api/types';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../common/EmptyState';
import { LoadFailure } from './LoadFailure';
import { MediaImage } from './MediaImage';
import { formatMediaLabel } from './mediaText';
import { VideoPage } from './VideoPage';
import { ZoomableView } from './ZoomableView';

interface ViewerPageProps extends Omit<ComponentProps<typeof ZoomableView>, 'children'> {
    media: Schemas['Media'];
    isCurrent: boolean;
}

/** The thumbnail, which is usually cached, shows until the full picture covers it, and remains if that fails. */
function PhotoPage({ media, isCurrent, ...zoomProps }: ViewerPageProps): ReactNode {
    const [failedUrls, setFailedUrls] = useState<string[]>([]);
    const urls = [media.thumbUrl, media.url].filter((url) => url !== null);
    if (isCurrent && urls.every((url) => failedUrls.includes(url)))
        return <LoadFailure kind="photo" onRetry={() => setFailedUrls([])} />;
    return (
        <ZoomableView {...zoomProps}>
            <View accessible role="img" aria-label={formatMediaLabel(media)} style={StyleSheet.absoluteFill}>
                {urls.map((url) => (
                    <MediaImage
                        key={url}
                        url={url}
                        contentFit="contain"
                        onError={() => setFailedUrls((previous) => [...previous, url])}
                    />
                ))}
            </View>
        </ZoomableView>
    );
}

export function ViewerPage(props: ViewerPageProps): ReactNode {
    const { media, isCurrent } = props;
    if (media.status === 'processing') {
        return (
            <EmptyState
                icon="progress-clock"
                title="Processing"
                message={`This ${media.kind} shows up here as soon as it’s ready.`}
            />
        );
    }
    if (media.status === 'failed') {
        const message = media.canEdit ? 'The file may be damaged. Delete it and upload it again.' : 'The file may be damaged.';
        return <EmptyState icon="alert-circle-outline" title={`This ${media.kind} didn’t work`} message={message} />;
    }
    return media.kind === 'video' ? <VideoPage media={media} isCurrent={isCurrent} /> : <PhotoPage {...props} />;
}
