import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { PageSize } from './MediaPager';

const MAXIMUM_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;

interface ZoomableViewProps extends PropsWithChildren {
    size: PageSize;
    /** While zoomed, a drag pans the content, so the surrounding pager must not scroll. */
    isZoomed: boolean;
    onZoomChange: (isZoomed: boolean) => void;
}

/** Zooms on a pinch or a double tap, around the fingers. */
export function ZoomableView({ size: { width, height }, isZoomed, onZoomChange, children }: ZoomableViewProps): ReactNode {
    const scale = useSharedValue(1);
    const offsetX = useSharedValue(0);
    const offsetY = useSharedValue(0);

    useEffect(() => {
        if (isZoomed) return;
        scale.set(withTiming(1));
        offsetX.set(withTiming(0));
        offsetY.set(withTiming(0));
    }, [isZoomed, scale, offsetX, offsetY]);

    function applyTransform(nextScale: number, x: number, y: number, isAnimated: boolean): void {
        'worklet';
        const maxX = (width * (nextScale - 1)) / 2;
        const maxY = (height * (nextScale - 1)) / 2;
        const getTargetValue = (value: number): number => (isAnimated ? withTiming(value) : value);
        scale.set(getTargetValue(nextScale));
        offsetX.set(getTargetValue(clamp(x, -maxX, maxX)));
        offsetY.set(getTargetValue(clamp(y, -maxY, maxY)));
    }

    /** Keeps the content under the focal point stationary. */
    function zoomAround(nextScale: number, focalX: number, focalY: number, isAnimated: boolean): void {
        'worklet';
        const ratio = nextScale / scale.get();
        const x = (focalX - width / 2) * (1 - ratio) + offsetX.get() * ratio;
        const y = (focalY - height / 2) * (1 - ratio) + offsetY.get() * ratio;
        applyTransform(nextScale, x, y, isAnimated);
    }

    const pinch = Gesture.Pinch()
        .onChange(({ scaleChange, focalX, focalY }) =>
            zoomAround(clamp(scale.get() * scaleChange, 1, MAXIMUM_SCALE), focalX, focalY, false)
        )
        .onEnd(() => scheduleOnRN(onZoomChange, scale.get() > 1));
    const pan = Gesture.Pan()
        .enabled(isZoomed)
        .onChange(({ changeX, changeY }) => applyTransform(scale.get(), offsetX.get() + changeX, offsetY.get() + changeY, false));
    const doubleTap = Gesture.Tap()
        .numberOfTaps(2)
        .maxDistance(24)
        .onEnd(({ x, y }) => {
            if (!isZoomed) zoomAround(DOUBLE_TAP_SCALE, x, y, true);
            scheduleOnRN(onZoomChange, !isZoomed);
        });
    const animatedStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: offsetX.get() }, { translateY: offsetY.get() }, { scale: scale.get() }],
    }));

    return (
        <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)} touchAction={isZoomed ? 'none' : 'pan-x'}>
            <View collapsable={false} style={styles.viewport}>
                <Animated.View style={[StyleSheet.absoluteFill, animatedStyle]}>{children}</Animated.View>
            </View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    viewport: { flex: 1, overflow: 'hidden' },
});
