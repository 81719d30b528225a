import { Image, type ImageProps } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useDeviceServices } from '../../services/device/context';

interface MediaImageProps extends Pick<ImageProps, 'contentFit' | 'onError' | 'onLoad'> {
    /** A signed path from the API. */
    url: string;
}

/** Fills its parent. The cache key omits the signature, so a renewed URL finds the cached picture. */
export function MediaImage({ url, ...imageProps }: MediaImageProps): ReactNode {
    const { apiUrl } = useDeviceServices();
    const cacheKey = url.split('?')[0];
    return (
        <Image
            {...imageProps}
            source={{ uri: apiUrl + url, cacheKey }}
            recyclingKey={cacheKey}
            cachePolicy="memory-disk"
            accessibilityLabel=""
            style={StyleSheet.absoluteFill}
        />
    );
}
