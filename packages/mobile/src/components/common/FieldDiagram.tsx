import { palette } from '@homestand/shared/theme/tokens';
import { memo, useId, type ReactNode } from 'react';
import Svg, { Circle, ClipPath, Defs, G, Path, Rect } from 'react-native-svg';

/** The diagram's coordinate space. Scale a point by `width / FIELD_SIZE.width` to place a view over it. */
export const FIELD_SIZE = { width: 340, height: 280 };

/** From home plate to the center-field fence, in the diagram's coordinates. */
export const FENCE_DISTANCE = 240;

/** Home, first, second and third. */
export const BASE_POINTS = [
    { x: 170, y: 256 },
    { x: 234, y: 187 },
    { x: 170, y: 118 },
    { x: 106, y: 187 },
] as const;

const FAIR_TERRITORY = 'M170 270 L4 96 A196 196 0 0 1 336 96 Z';
const STRIPE_OFFSETS = [20, 76, 132, 188, 244, 300];

export const FieldDiagram = memo(function FieldDiagram({ width }: { width: number }): ReactNode {
    const clipId = `field${useId().replace(/\W/g, '')}`;
    return (
        <Svg aria-hidden width={width} height={(width * FIELD_SIZE.height) / FIELD_SIZE.width} viewBox="0 0 340 280">
            <Defs>
                <ClipPath id={clipId}>
                    <Path d={FAIR_TERRITORY} />
                </ClipPath>
            </Defs>
            <Path d={FAIR_TERRITORY} fill={palette.grass} />
            <G clipPath={`url(#${clipId})`}>
                {STRIPE_OFFSETS.map((x) => (
                    <Rect key={x} x={x} width={28} height={280} fill={palette.grassStripe} />
                ))}
                <Circle cx={170} cy={184} r={96} fill={palette.dirt} />
            </G>
            <Path d="M170 246 L224 187 L170 128 L116 187 Z" fill={palette.grassStripe} />
            <Circle cx={170} cy={190} r={12} fill={palette.dirt} />
            <Circle cx={170} cy={258} r={18} fill={palette.dirt} />
            <Path d="M14 88 L170 256 L326 88" stroke={palette.chalk} strokeWidth={2} fill="none" />
            {BASE_POINTS.slice(1).map(({ x, y }) => (
                <Path key={x} d={`M${x} ${y - 8} l8 8 l-8 8 l-8 -8 Z`} fill={palette.white} />
            ))}
            <Path d="M163 250 h14 v7 l-7 7 l-7 -7 Z" fill={palette.white} />
        </Svg>
    );
});
