import { radius } from '@homestand/shared/theme/tokens';
import Constants from 'expo-constants';
import { useEffect, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { MAP_PREVIEW_HEIGHT, type MapPreviewProps } from '../device/location';

export const MAP_LOAD_TIMEOUT_MS = 10_000;
const FIELD_SPAN_DEGREES = 0.008;
const TOWN_SPAN_DEGREES = 0.08;

export function NativeMapPreview({ lat, lng, label, isApproximate }: MapPreviewProps): ReactNode {
    const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

    // react-native-maps has no error event: with a refused key or no network, the tiles never finish loading.
    useEffect(() => {
        if (status !== 'loading') return;
        const timer = setTimeout(() => setStatus('failed'), MAP_LOAD_TIMEOUT_MS);
        return () => clearTimeout(timer);
    }, [status]);

    // Google's SDK stops the app if a map is mounted without a key.
    if (!Constants.expoConfig?.extra?.hasMapsKey?.[Platform.OS] || status === 'failed') return null;

    const coordinate = { latitude: lat, longitude: lng };
    const span = isApproximate ? TOWN_SPAN_DEGREES : FIELD_SPAN_DEGREES;
    return (
        <View accessible role="img" aria-label={label} style={styles.frame}>
            <MapView
                provider={PROVIDER_GOOGLE}
                region={{ ...coordinate, latitudeDelta: span, longitudeDelta: span }}
                toolbarEnabled={false}
                style={StyleSheet.absoluteFill}
                onMapLoaded={() => setStatus('loaded')}
            >
                <Marker coordinate={coordinate} />
            </MapView>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { height: MAP_PREVIEW_HEIGHT, borderRadius: radius.control, overflow: 'hidden', pointerEvents: 'none' },
});
