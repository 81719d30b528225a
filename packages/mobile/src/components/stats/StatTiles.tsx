import type { StatColumn } from '@homestand/shared/stats/statColumns';
import { radius, spacing } from '@homestand/shared/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { StatExplanationSheet } from './StatExplanationSheet';

interface StatTilesProps<Line> {
    columns: readonly StatColumn<Line>[];
    line: Line;
    /** Small tiles that wrap inside one card, instead of one row of cards. */
    isCompact?: boolean;
}

export function StatTiles<Line>({ columns, line, isCompact }: StatTilesProps<Line>): ReactNode {
    const { colors } = useAppTheme();
    const [explainedColumn, setExplainedColumn] = useState<StatColumn<Line> | null>(null);
    const surface = [styles.surface, { backgroundColor: colors.card, borderColor: colors.border }];
    return (
        <>
            <View style={isCompact ? [styles.grid, surface] : styles.row}>
                {columns.map((column) => (
                    <Touchable
                        key={column.label}
                        aria-label={`${column.label} ${column.formatValue(line)}`}
                        style={isCompact ? styles.compactTile : [styles.tile, surface]}
                        onPress={() => setExplainedColumn(column)}
                    >
                        <Text variant={isCompact ? 'heading' : 'title'} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                            {column.formatValue(line)}
                        </Text>
                        <Text variant="overline" isMuted maxFontSizeMultiplier={1.4}>
                            {column.label}
                        </Text>
                    </Touchable>
                ))}
            </View>
            {explainedColumn && <StatExplanationSheet column={explainedColumn} onClose={() => setExplainedColumn(null)} />}
        </>
    );
}

const styles = StyleSheet.create({
    surface: { borderWidth: 1, borderRadius: radius.card },
    row: { flexDirection: 'row', gap: spacing.sm },
    tile: { flex: 1, alignItems: 'center', paddingVertical: 10 },
    grid: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.sm },
    compactTile: { width: '20%', alignItems: 'center', paddingVertical: 6 },
});
