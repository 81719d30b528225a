import { palette } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

export function Logo({ size }: { size: number }): ReactNode {
    return (
        <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
            <Path
                d="M12 2 L22 11.5 V22 H2 V11.5 Z"
                fill={palette.amber}
                stroke={palette.amber}
                strokeWidth={2.4}
                strokeLinejoin="round"
            />
        </Svg>
    );
}
