import { isInningEmpty } from '@homestand/shared/lineup/editDefense';
import { isInfieldPosition } from '@homestand/shared/lineup/positionGroups';
import { listAssignments, type Assignment } from '@homestand/shared/lineup/rotation';
import { POSITION_NAMES } from '@homestand/shared/roster/positions';
import { spacing, type ThemeColors } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LineupEditor } from '../../state/lineups/useLineupEditor';
import { getToneColors, useAppTheme } from '../../styles/theme';
import { Card } from '../common/Card';
import { Text } from '../common/Text';

/** Null is an inning without a plan, and `out` a player who answered no. */
type Cell = Assignment | 'out' | null;

const CELL_LABELS: Partial<Record<string, string>> = { bench: 'Sit', out: 'Out' };

function getCellColors(colors: ThemeColors, cell: Cell): { backgroundColor: string; color: string } {
    if (cell === null || cell === 'bench' || cell === 'out') return { backgroundColor: colors.background, color: colors.muted };
    if (cell === 'P' || cell === 'C') return { backgroundColor: colors.primary, color: colors.onPrimary };
    return getToneColors(colors, isInfieldPosition(cell) ? 'warning' : 'success');
}

function describeCell(cell: Cell): string {
    if (cell === null) return 'not set';
    return cell === 'bench' || cell === 'out' ? cell : POSITION_NAMES[cell];
}

function PlayerInnings({ editor, playerId }: { editor: LineupEditor; playerId: string }): ReactNode {
    const { colors } = useAppTheme();
    const { defense } = editor.lineup;
    const name = editor.getName(playerId);
    const cells = listAssignments(defense, playerId).map((assignment, inningIndex): Cell => {
        if (assignment !== 'bench') return assignment;
        if (editor.declinedIds.includes(playerId)) return 'out';
        return isInningEmpty(defense[inningIndex]) ? null : 'bench';
    });
    return (
        <View accessible role="img" aria-label={`${name}: ${cells.map(describeCell).join(', ')}`} style={styles.row}>
            <View style={styles.player}>
                <Text variant="badge" isMuted maxFontSizeMultiplier={1.1} style={styles.jersey}>
                    {editor.playersById.get(playerId)?.jersey}
                </Text>
                <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
                    {name}
                </Text>
            </View>
            {cells.map((cell, inningIndex) => {
                const { backgroundColor, color } = getCellColors(colors, cell);
                return (
                    <View key={inningIndex} style={[styles.cell, { backgroundColor }]}>
                        <Text variant="badge" color={color} maxFontSizeMultiplier={1.2}>
                            {cell && (CELL_LABELS[cell] ?? cell)}
                        </Text>
                    </View>
                );
            })}
        </View>
    );
}

export function AllInningsGrid({ editor }: { editor: LineupEditor }): ReactNode {
    const { battingOrder, bench, defense } = editor.lineup;
    return (
        <Card tabIndex={0} style={styles.grid}>
            <View aria-hidden style={styles.row}>
                <Text variant="overline" isMuted maxFontSizeMultiplier={1.3} style={styles.player}>
                    Inning
                </Text>
                {defense.map((_, inningIndex) => (
                    <Text key={inningIndex} variant="overline" isMuted maxFontSizeMultiplier={1.3} style={styles.inning}>
                        {inningIndex + 1}
                    </Text>
                ))}
            </View>
            {[...battingOrder, ...bench].map((playerId) => (
                <PlayerInnings key={playerId} editor={editor} playerId={playerId} />
            ))}
        </Card>
    );
}

const styles = StyleSheet.create({
    grid: { padding: spacing.md, gap: spacing.xs },
    row: { flexDirection: 'row', alignItems: 'center', gap: 3 },
    // A cell has `flex: 1`, so the name column narrows as innings are added.
    player: { flex: 3, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
    jersey: { minWidth: 17, textAlign: 'right' },
    name: { flex: 1 },
    inning: { flex: 1, textAlign: 'center' },
    cell: { flex: 1, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 6 },
});
