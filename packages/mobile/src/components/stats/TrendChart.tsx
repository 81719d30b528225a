import { computePlayerTotals, type GameLines, type PlayerTotals } from '@homestand/shared/stats/playerTotals';
import type { StatColumn } from '@homestand/shared/stats/statColumns';
import { palette } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from 'react-native-svg';
import { fonts, useAppTheme } from '../../styles/theme';
import { ChartCard } from './ChartCard';

const HEIGHT = 104;
const PADDING = 10;
const AXIS_WIDTH = 48;
const MAXIMUM_GAME_COUNT = 30;

interface TrendPoint {
    value: number;
    text: string;
}

function TrendLine({ points, width }: { points: TrendPoint[]; width: number }): ReactNode {
    const { colors } = useAppTheme();
    const lowest = points.reduce((best, point) => (point.value < best.value ? point : best));
    const highest = points.reduce((best, point) => (point.value > best.value ? point : best));
    const range = highest.value - lowest.value;
    const getX = (index: number): number => AXIS_WIDTH + (index / (points.length - 1)) * (width - AXIS_WIDTH - PADDING);
    const getY = ({ value }: TrendPoint): number =>
        PADDING + (range ? (highest.value - value) / range : 0.5) * (HEIGHT - 2 * PADDING);
    const coordinates = points.map((point, index) => `${getX(index)},${getY(point)}`).join(' ');
    return (
        <Svg width={width} height={HEIGHT}>
            {[...new Set([highest, lowest])].map((point) => (
                <G key={point.value}>
                    <Line x1={AXIS_WIDTH} x2={width} y1={getY(point)} y2={getY(point)} stroke={colors.border} />
                    <SvgText x={0} y={getY(point) + 4} fill={colors.muted} fontFamily={fonts.medium} fontSize={12}>
                        {point.text}
                    </SvgText>
                </G>
            ))}
            <Polyline points={coordinates} fill="none" stroke={colors.primary} strokeWidth={2} strokeLinejoin="round" />
            {points.map((point, index) => {
                const isLatest = index === points.length - 1;
                const fill = isLatest ? palette.amber : colors.primary;
                return <Circle key={index} cx={getX(index)} cy={getY(point)} r={isLatest ? 6 : 3} fill={fill} />;
            })}
        </Svg>
    );
}

/** Draws the running value of `column` after each game. Renders nothing with fewer than two values. */
export function TrendChart({ games, column }: { games: GameLines[]; column: StatColumn<PlayerTotals> }): ReactNode {
    const points = games.slice(-MAXIMUM_GAME_COUNT).flatMap((game) => {
        const totals = computePlayerTotals(games.slice(0, games.indexOf(game) + 1));
        const value = column.getValue(totals);
        return value === null ? [] : { value, text: column.formatValue(totals) };
    });
    if (points.length < 2) return null;
    return (
        <ChartCard
            title={`${column.label} after each game`}
            summary={points[points.length - 1]?.text}
            description={`${column.name} after each game: ${points.map(({ text }) => text).join(', ')}`}
            renderChart={(width) => <TrendLine points={points} width={width} />}
        />
    );
}
