import type { MediaMeasurements } from '@homestand/shared/media/limits';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Thumbnail } from './Thumbnail';

interface LocalThumbnailProps extends Pick<MediaMeasurements, 'kind' | 'durationSec'> {
    uri?: string;
}

/** A file on the phone that has not been uploaded yet. */
export function LocalThumbnail({ kind, durationSec, uri }: LocalThumbnailProps): ReactNode {
    return (
        <Thumbnail icon={kind === 'video' ? 'video' : 'image'} durationSec={durationSec}>
            {kind === 'photo' && uri && (
                <Image source={uri} cachePolicy="none" accessibilityLabel="" style={StyleSheet.absoluteFill} />
            )}
        </Thumbnail>
    );
}
