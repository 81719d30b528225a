import { sortByColumn } from '@homestand/shared/stats/statCategories';
import type { StatColumn } from '@homestand/shared/stats/statColumns';
import { MINIMUM_TOUCH_SIZE, spacing } from '@homestand/shared/theme/tokens';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { fonts, useAppTheme } from '../../styles/theme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { StatExplanationSheet } from './StatExplanationSheet';

const MAXIMUM_FONT_SCALE = 1.5;
/** Larger text would push the table off a small screen. */
const HINT_FONT_SCALE = 1.3;
const CHARACTER_WIDTH = 9;
const CELL_PADDING = 12;

export interface StatTableRow<Line> {
    id: string;
    label: string;
    sublabel?: string;
    line: Line;
    /** Shown in bold. In a sortable table it stays last. */
    isTotal?: boolean;
    onPress?: () => void;
}

interface StatTableProps<Line> {
    title: string;
    columns: readonly StatColumn<Line>[];
    rows: readonly StatTableRow<Line>[];
    /** A heading then sorts the rows and is explained above the table. Otherwise it opens its explanation. */
    isSortable?: boolean;
}

interface Selection {
    label: string;
    isReversed: boolean;
}

function SortHint({ column }: { column?: Pick<StatColumn<unknown>, 'name' | 'explanation'> }): ReactNode {
    return (
        <View aria-live="polite" style={styles.hint}>
            <Text variant="label" maxFontSizeMultiplier={HINT_FONT_SCALE}>
                {column?.name ?? 'Swipe for more stats'}
            </Text>
            <Text variant="caption" isMuted maxFontSizeMultiplier={HINT_FONT_SCALE}>
                {column?.explanation ?? 'Tap a heading to sort by it and see what it means, or a name for every game.'}
            </Text>
        </View>
    );
}

function NameCell({ row, height }: { row: Omit<StatTableRow<unknown>, 'line'>; height: number }): ReactNode {
    const { colors } = useAppTheme();
    const style = [styles.nameCell, styles.divided, { height, borderColor: colors.border }];
    const content = (
        <>
            <Text
                variant="label"
                numberOfLines={row.sublabel ? 1 : 2}
                maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
                style={!row.isTotal && styles.name}
            >
                {row.label}
            </Text>
            {row.sublabel ? (
                <Text isMuted numberOfLines={1} maxFontSizeMultiplier={MAXIMUM_FONT_SCALE} style={styles.sublabel}>
                    {row.sublabel}
                </Text>
            ) : null}
        </>
    );
    if (!row.onPress) return <View style={style}>{content}</View>;
    return (
        <Touchable style={style} onPress={row.onPress}>
            {content}
        </Touchable>
    );
}

/** The name column stays in view while the values scroll sideways. */
export function StatTable<Line>({ title, columns, rows, isSortable }: StatTableProps<Line>): ReactNode {
    const { colors } = useAppTheme();
    const fontScale = Math.min(Math.max(useWindowDimensions().fontScale, 1), MAXIMUM_FONT_SCALE);
    const [selection, setSelection] = useState<Selection | null>(null);
    const height = MINIMUM_TOUCH_SIZE * fontScale;

    const selectedColumn = columns.find(({ label }) => label === selection?.label);
    const sortColumn = isSortable ? selectedColumn : undefined;
    const [plainRows, totalRows] = [rows.filter(({ isTotal }) => !isTotal), rows.filter(({ isTotal }) => isTotal)];
    const sortedRows = sortColumn ? [...sortByColumn(plainRows, sortColumn, selection?.isReversed), ...totalRows] : rows;
    const sortIcon = Boolean(sortColumn?.isLowerBetter) === selection?.isReversed ? 'menu-down' : 'menu-up';
    const visibleColumns = columns
        .filter(({ isHiddenWhenZero, getValue }) => !isHiddenWhenZero || rows.some(({ line }) => getValue(line)))
        .map((column) => {
            const length = Math.max(column.label.length + 0.5, ...rows.map(({ line }) => column.formatValue(line).length));
            return { column, width: Math.max(MINIMUM_TOUCH_SIZE, length * CHARACTER_WIDTH * fontScale + CELL_PADDING) };
        });

    function selectColumn(label: string): void {
        setSelection({ label, isReversed: selection?.label === label && !selection.isReversed });
    }

    function describeRow({ label, line }: StatTableRow<Line>): string {
        return `${label}: ${visibleColumns.map(({ column }) => `${column.name} ${column.formatValue(line)}`).join(', ')}`;
    }

    return (
        <Card style={styles.card}>
            {isSortable && <SortHint column={sortColumn} />}
            <View style={styles.row}>
                <View style={styles.names}>
                    <View style={[styles.nameCell, { height }]}>
                        <Text
                            variant="overline"
                            role="heading"
                            isMuted
                            numberOfLines={1}
                            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
                        >
                            {title}
                        </Text>
                    </View>
                    {sortedRows.map((row) => (
                        <NameCell key={row.id} row={row} height={height} />
                    ))}
                </View>
                <ScrollView horizontal contentContainerStyle={styles.values}>
                    <View style={styles.row}>
                        {visibleColumns.map(({ column, width }) => (
                            <Touchable
                                key={column.label}
                                aria-label={`${column.label}, ${column.name}`}
                                style={[styles.headerCell, { width, height }]}
                                onPress={() => selectColumn(column.label)}
                            >
                                <Text variant="overline" isMuted={column !== sortColumn} maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}>
                                    {column.label}
                                </Text>
                                <View style={styles.sortIcon}>
                                    {column === sortColumn && <Icon name={sortIcon} size={18} color={colors.text} />}
                                </View>
                            </Touchable>
                        ))}
                    </View>
                    {sortedRows.map((row) => (
                        <View
                            key={row.id}
                            accessible
                            role="group"
                            aria-label={describeRow(row)}
                            style={[styles.row, styles.divided, { height, borderColor: colors.border }]}
                        >
                            {visibleColumns.map(({ column, width }) => (
                                <Text
                                    key={column.label}
                                    variant={row.isTotal || column === sortColumn ? 'label' : 'caption'}
                                    maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
                                    style={[styles.value, { width }]}
                                >
                                    {column.formatValue(row.line)}
                                </Text>
                            ))}
                        </View>
                    ))}
                </ScrollView>
            </View>
            {!isSortable && selectedColumn && <StatExplanationSheet column={selectedColumn} onClose={() => setSelection(null)} />}
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { paddingVertical: spacing.xs, paddingRight: spacing.xs, gap: 0 },
    hint: { minHeight: 69, paddingTop: spacing.md, paddingRight: spacing.md },
    row: { flexDirection: 'row' },
    divided: { borderTopWidth: 1 },
    names: { minWidth: 84, maxWidth: '40%' },
    nameCell: { justifyContent: 'center', paddingRight: spacing.sm },
    name: { fontFamily: fonts.medium },
    sublabel: { fontSize: 12, lineHeight: 16 },
    values: { flexGrow: 1, flexDirection: 'column' },
    headerCell: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
    sortIcon: { position: 'absolute', bottom: 0 },
    value: { flexGrow: 1, alignSelf: 'center', textAlign: 'center', fontVariant: ['tabular-nums'] },
});
