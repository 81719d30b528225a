import { palette, radius } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { MAP_PREVIEW_HEIGHT, type MapPreviewProps } from '../../src/services/device/location';
import { useAppTheme } from '../../src/styles/theme';

/** Draws the same streets for every location. The test id carries the marker's coordinates. */
export function FakeMapPreview({ lat, lng, label }: MapPreviewProps): ReactNode {
    const { colors } = useAppTheme();
    return (
        <View role="img" aria-label={label} testID={`map:${lat},${lng}`} style={styles.frame}>
            <Svg width="100%" height="100%" viewBox="0 0 360 160" preserveAspectRatio="xMidYMid slice">
                <Rect width={360} height={160} fill={colors.neutralBackground} />
                <Path d="M118 42H252L244 132H110Z" fill={palette.grass} opacity={0.35} />
                <Path d="M-10 120C40 90 50 150 110 170" stroke={palette.mutedOnNavy} strokeWidth={14} fill="none" opacity={0.6} />
                <Path d="M0 34H360M112 0L98 160M264 0L250 160M100 141H360" stroke={colors.card} strokeWidth={8} />
                <Path d="M0 78H104M48 0L42 78M258 88H360M316 34L308 141M186 0V34" stroke={colors.card} strokeWidth={4} />
                <Path d="M180 120L162 102L180 84L198 102Z" fill={palette.dirt} />
                <Path d="M180 98C172 86 166 80 166 72A14 14 0 1 1 194 72C194 80 188 86 180 98Z" fill={palette.live} />
                <Circle cx={180} cy={72} r={5} fill={palette.white} />
            </Svg>
        </View>
    );
}

const styles = StyleSheet.create({
    frame: { height: MAP_PREVIEW_HEIGHT, borderRadius: radius.control, overflow: 'hidden' },
});
