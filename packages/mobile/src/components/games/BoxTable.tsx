import type { BoxColumn } from '@homestand/shared/stats/boxScoreColumns';
import { spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { useAppTheme } from '../../styles/theme';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

const MAXIMUM_FONT_SCALE = 1.2;
/** Cell widths by column label. Every other column holds at most two digits. */
const COLUMN_WIDTHS: Record<string, number> = { AVG: 54, 'Game AVG': 54, RBI: 30, IP: 34, P: 34 };
const DEFAULT_COLUMN_WIDTH = 26;

export interface BoxRow<Line> {
    name: string;
    line: Line;
    isTotal?: boolean;
}

interface BoxTableProps<Line> {
    label: string;
    heading: string;
    columns: BoxColumn<Line>[];
    rows: BoxRow<Line>[];
    note?: string;
}

/** A card with a table that fits a phone without scrolling. */
export function BoxTable<Line>({ label, heading, columns, rows, note }: BoxTableProps<Line>): ReactNode {
    const { colors } = useAppTheme();
    const getCellStyle = (column: BoxColumn<Line>): StyleProp<TextStyle> => [
        styles.cell,
        { width: COLUMN_WIDTHS[column.label] ?? DEFAULT_COLUMN_WIDTH },
    ];
    return (
        <Card style={styles.card}>
            <View role="table" aria-label={label}>
                <View role="row" style={styles.row}>
                    <Text
                        role="columnheader"
                        variant="overline"
                        isMuted
                        maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
                        style={styles.name}
                    >
                        {heading}
                    </Text>
                    {columns.map((column) => (
                        <Text
                            key={column.label}
                            role="columnheader"
                            aria-label={column.name}
                            variant="badge"
                            isMuted
                            allowFontScaling={false}
                            style={getCellStyle(column)}
                        >
                            {column.label}
                        </Text>
                    ))}
                </View>
                {rows.map(({ name, line, isTotal }, index) => (
                    <View key={index} role="row" style={[styles.row, styles.divided, { borderColor: colors.border }]}>
                        <Text
                            role="rowheader"
                            variant="label"
                            isMuted={isTotal}
                            numberOfLines={2}
                            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
                            style={styles.name}
                        >
                            {name}
                        </Text>
                        {columns.map((column) => (
                            <Text
                                key={column.label}
                                role="cell"
                                variant={isTotal ? 'label' : 'caption'}
                                maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
                                style={getCellStyle(column)}
                            >
                                {column.formatValue(line)}
                            </Text>
                        ))}
                    </View>
                ))}
            </View>
            {note && (
                <Text variant="caption" isMuted style={styles.note}>
                    {note}
                </Text>
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 0, paddingVertical: spacing.xs, paddingHorizontal: spacing.md },
    note: { paddingBottom: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: spacing.sm },
    divided: { borderTopWidth: 1 },
    name: { flex: 1, minWidth: 0 },
    cell: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
