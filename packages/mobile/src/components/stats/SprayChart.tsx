import { formatCount } from '@homestand/shared/format/count';
import type { BattedBall } from '@homestand/shared/scoring/gameState';
import { isHit } from '@homestand/shared/scoring/playTypes';
import { palette, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BASE_POINTS, FENCE_DISTANCE, FIELD_SIZE, FieldDiagram } from '../common/FieldDiagram';
import { Text } from '../common/Text';
import { ChartCard } from './ChartCard';

const MAXIMUM_WIDTH = 400;
const MARKER_RADIUS = 6;
const [HOME_PLATE] = BASE_POINTS;

interface Point {
    x: number;
    y: number;
}

function createCirclePath({ x, y }: Point): string {
    const arc = `a${MARKER_RADIUS} ${MARKER_RADIUS} 0 1 0`;
    return `M${x - MARKER_RADIUS} ${y} ${arc} ${2 * MARKER_RADIUS} 0 ${arc} ${-2 * MARKER_RADIUS} 0 Z`;
}

function createSquarePath({ x, y }: Point): string {
    return `M${x - 4} ${y - 4} h8 v8 h-8 Z`;
}

/** One path holds all markers of a kind, because each SVG element is a native view. A hit differs in shape and in colour. */
function Markers({ points, isForHit }: { points: Point[]; isForHit: boolean }): ReactNode {
    if (points.length === 0) return null;
    if (isForHit)
        return <Path d={points.map(createCirclePath).join(' ')} fill={palette.amber} stroke={palette.navy} strokeWidth={1.5} />;
    return <Path d={points.map(createSquarePath).join(' ')} fill={palette.navy} stroke={palette.white} strokeLinejoin="round" />;
}

function LegendItem({ label, isForHit }: { label: string; isForHit: boolean }): ReactNode {
    return (
        <View style={styles.legendItem}>
            <Svg aria-hidden width={16} height={16}>
                <Markers points={[{ x: 8, y: 8 }]} isForHit={isForHit} />
            </Svg>
            <Text variant="caption">{label}</Text>
        </View>
    );
}

function clampCoordinate(coordinate: number, size: number): number {
    return Math.min(Math.max(coordinate, MARKER_RADIUS + 1), size - MARKER_RADIUS - 1);
}

function convertToPoint({ x, y }: BattedBall): Point {
    return {
        x: clampCoordinate(HOME_PLATE.x + x * FENCE_DISTANCE, FIELD_SIZE.width),
        y: clampCoordinate(HOME_PLATE.y - y * FENCE_DISTANCE, FIELD_SIZE.height),
    };
}

function Field({ battedBalls, width }: { battedBalls: BattedBall[]; width: number }): ReactNode {
    return (
        <View style={styles.field}>
            <FieldDiagram width={width} />
            <Svg style={StyleSheet.absoluteFill} viewBox={`0 0 ${FIELD_SIZE.width} ${FIELD_SIZE.height}`}>
                <Markers points={battedBalls.filter(({ result }) => !isHit(result)).map(convertToPoint)} isForHit={false} />
                <Markers points={battedBalls.filter(({ result }) => isHit(result)).map(convertToPoint)} isForHit />
            </Svg>
        </View>
    );
}

/** Renders nothing if the scorer entered no hit locations. */
export function SprayChart({ battedBalls }: { battedBalls: BattedBall[] }): ReactNode {
    if (battedBalls.length === 0) return null;
    const hitCount = battedBalls.filter(({ result }) => isHit(result)).length;
    const leftCount = battedBalls.filter(({ x }) => x < 0).length;
    return (
        <ChartCard
            title="Spray chart"
            description={`Spray chart: ${leftCount} to the left side and ${battedBalls.length - leftCount} to the right`}
            renderChart={(width) => <Field battedBalls={battedBalls} width={Math.min(width, MAXIMUM_WIDTH)} />}
        >
            <View style={styles.legend}>
                <LegendItem label={formatCount(hitCount, 'hit')} isForHit />
                <LegendItem
                    label={formatCount(battedBalls.length - hitCount, 'other ball in play', 'other balls in play')}
                    isForHit={false}
                />
            </View>
        </ChartCard>
    );
}

const styles = StyleSheet.create({
    field: { alignSelf: 'center' },
    legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: spacing.lg },
    legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
