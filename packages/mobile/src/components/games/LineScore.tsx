import { SIDES } from '@homestand/shared/scoring/playTypes';
import type { BoxScore } from '@homestand/shared/stats/boxScore';
import { listLineScoreColumns } from '@homestand/shared/stats/boxScoreColumns';
import { palette, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type TextStyle } from 'react-native';
import { Text } from '../common/Text';

const TOTAL_LABELS = ['R', 'H', 'E'];

function getCellStyle(columnLabel: string): StyleProp<TextStyle> {
    return [styles.cell, TOTAL_LABELS.includes(columnLabel) && styles.totalCell];
}

/** Drawn on navy. The innings scroll when there are more than fit, and the team names stay. */
export function LineScore({ boxScore }: { boxScore: BoxScore }): ReactNode {
    const columns = listLineScoreColumns(boxScore);
    return (
        <View style={styles.container}>
            <View aria-hidden style={styles.names}>
                {SIDES.map((side) => (
                    <View key={side} style={[styles.row, styles.divided]}>
                        <Text variant="label" color={palette.chalk} numberOfLines={1} allowFontScaling={false}>
                            {boxScore[side].name}
                        </Text>
                    </View>
                ))}
            </View>
            <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.fill}>
                <View role="table" aria-label="Line score" style={styles.fill}>
                    <View role="row" style={styles.row}>
                        {columns.map(({ label, name }) => (
                            <Text
                                key={label}
                                role="columnheader"
                                aria-label={name}
                                variant="badge"
                                color={palette.mutedOnNavy}
                                allowFontScaling={false}
                                style={getCellStyle(label)}
                            >
                                {label}
                            </Text>
                        ))}
                    </View>
                    {SIDES.map((side) => (
                        <View key={side} role="row" aria-label={boxScore[side].name} style={[styles.row, styles.divided]}>
                            {columns.map(({ label, formatValue }) => (
                                <Text
                                    key={label}
                                    role="cell"
                                    variant={label === 'R' ? 'label' : 'caption'}
                                    color={label === 'R' && side === boxScore.ourSide ? palette.amber : palette.chalk}
                                    allowFontScaling={false}
                                    style={getCellStyle(label)}
                                >
                                    {formatValue(boxScore[side])}
                                </Text>
                            ))}
                        </View>
                    ))}
                </View>
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexDirection: 'row', alignItems: 'flex-end', marginTop: spacing.xs },
    names: { width: '26%' },
    fill: { flexGrow: 1 },
    row: { height: 30, flexDirection: 'row', alignItems: 'center' },
    divided: { borderTopWidth: 1, borderColor: palette.scoreboardBorder },
    cell: { flexGrow: 1, width: 20, textAlign: 'right', fontVariant: ['tabular-nums'] },
    totalCell: { width: 26 },
});
