import { formatCount } from '@homestand/shared/format/count';
import type { BattedBall } from '@homestand/shared/scoring/gameState';
import { isHit } from '@homestand/shared/scoring/playTypes';
import { palette, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { BASE_POINTS, FENCE_DISTANCE, FIELD_SIZE, FieldDiagram } from '../common/FieldDiagram';
import { Text } from '../common/Text';
import { ChartCard } from './ChartCard';

const MAXIMUM_WIDTH = 400;
const MARKER_RADIUS = 6;
const [HOME_PLATE] = BASE_POINTS;

/** A hit differs in shape as well as in colour. */
function Marker({ x, y, isForHit }: { x: number; y: number; isForHit: boolean }): ReactNode {
    if (isForHit) return <Circle cx={x} cy={y} r={MARKER_RADIUS} fill={palette.amber} stroke={palette.navy} strokeWidth={1.5} />;
    return <Rect x={x - 4} y={y - 4} width={8} height={8} rx={1} fill={palette.navy} stroke={palette.white} />;
}

function LegendItem({ label, isForHit }: { label: string; isForHit: boolean }): ReactNode {
    return (
        <View style={styles.legendItem}>
            <Svg aria-hidden width={16} height={16}>
                <Marker x={8} y={8} isForHit={isForHit} />
            </Svg>
            <Text variant="caption">{label}</Text>
        </View>
    );
}

function clampCoordinate(coordinate: number, size: number): number {
    return Math.min(Math.max(coordinate, MARKER_RADIUS + 1), size - MARKER_RADIUS - 1);
}

function Field({ battedBalls, width }: { battedBalls: BattedBall[]; width: number }): ReactNode {
    return (
        <View style={styles.field}>
            <FieldDiagram width={width} />
            <Svg style={StyleSheet.absoluteFill} viewBox={`0 0 ${FIELD_SIZE.width} ${FIELD_SIZE.height}`}>
                {battedBalls.map((battedBall, index) => {
                    const x = clampCoordinate(HOME_PLATE.x + battedBall.x * FENCE_DISTANCE, FIELD_SIZE.width);
                    const y = clampCoordinate(HOME_PLATE.y - battedBall.y * FENCE_DISTANCE, FIELD_SIZE.height);
                    return <Marker key={index} x={x} y={y} isForHit={isHit(battedBall.result)} />;
                })}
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
