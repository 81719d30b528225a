import type { Schemas } from '@homestand/shared/api/types';
import { palette } from '@homestand/shared/theme/tokens';
import { Fragment, type ReactNode } from 'react';
import Svg, { Line, Rect, Text as SvgText } from 'react-native-svg';
import { fonts, useAppTheme } from '../../styles/theme';
import { ChartCard } from './ChartCard';

const MAXIMUM_PLOT_HEIGHT = 84;
const LABEL_HEIGHT = 16;
const MAXIMUM_GAME_COUNT = 60;
const MAXIMUM_SLOT_WIDTH = 40;
const MINIMUM_LABELED_SLOT_WIDTH = 19;
const MAXIMUM_RUN_HEIGHT = 16;
const BAR_WIDTH_SHARE = 0.72;
const TIE_BAR_HEIGHT = 3;

function formatMargin(margin: number): string {
    return margin > 0 ? `+${margin}` : String(margin).replace('-', '−');
}

function MarginBars({ margins, width }: { margins: number[]; width: number }): ReactNode {
    const { colors, isDark } = useAppTheme();
    const [winColor, lossColor] = isDark ? [palette.ballLight, palette.strikeLight] : [palette.ball, palette.strike];
    const axisMinimum = Math.min(0, ...margins);
    const axisMaximum = Math.max(1, ...margins);
    const scale = Math.min(MAXIMUM_RUN_HEIGHT, MAXIMUM_PLOT_HEIGHT / (axisMaximum - axisMinimum));
    const baseline = LABEL_HEIGHT + axisMaximum * scale;
    const slotWidth = Math.min(MAXIMUM_SLOT_WIDTH, width / margins.length);
    const barWidth = slotWidth * BAR_WIDTH_SHARE;
    return (
        <Svg width={width} height={(axisMaximum - axisMinimum) * scale + 2 * LABEL_HEIGHT}>
            <Line x1={0} x2={width} y1={baseline} y2={baseline} stroke={colors.border} />
            {margins.map((margin, index) => {
                const center = (index + 0.5) * slotWidth;
                const height = Math.max(TIE_BAR_HEIGHT, Math.abs(margin) * scale);
                const top = margin < 0 ? baseline : baseline - height;
                const decidedColor = margin > 0 ? winColor : lossColor;
                return (
                    <Fragment key={index}>
                        <Rect
                            x={center - barWidth / 2}
                            y={top}
                            width={barWidth}
                            height={height}
                            rx={Math.min(4, barWidth / 2)}
                            fill={margin === 0 ? colors.inputBorder : decidedColor}
                        />
                        {slotWidth >= MINIMUM_LABELED_SLOT_WIDTH && (
                            <SvgText
                                x={center}
                                y={margin < 0 ? top + height + 13 : top - 4}
                                fill={colors.muted}
                                fontFamily={fonts.medium}
                                fontSize={11}
                                textAnchor="middle"
                            >
                                {formatMargin(margin)}
                            </SvgText>
                        )}
                    </Fragment>
                );
            })}
        </Svg>
    );
}

export function RunMarginChart({ games }: { games: Schemas['CountedGame'][] }): ReactNode {
    const { colors } = useAppTheme();
    const margins = games.slice(-MAXIMUM_GAME_COUNT).map(({ ourScore, theirScore }) => ourScore - theirScore);
    const total = margins.reduce((sum, margin) => sum + margin, 0);
    return (
        <ChartCard
            title={games.length > MAXIMUM_GAME_COUNT ? `Run margin, last ${MAXIMUM_GAME_COUNT} games` : 'Run margin by game'}
            summary={formatMargin(total)}
            summaryColor={total > 0 ? colors.successText : colors.muted}
            description={`Run margin by game: ${margins.map(formatMargin).join(', ')}`}
            renderChart={(width) => <MarginBars margins={margins} width={width} />}
        />
    );
}
