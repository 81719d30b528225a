import { assignPlayer, isInningEmpty, replaceInning, setSlot } from '@homestand/shared/lineup/editDefense';
import { findInningWarnings, findPitchLimitWarnings } from '@homestand/shared/lineup/warnings';
import type { FieldPosition } from '@homestand/shared/roster/positions';
import { findPosition } from '@homestand/shared/scoring/gameQueries';
import { radius, spacing } from '@homestand/shared/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LineupEditor } from '../../state/lineups/useLineupEditor';
import { useAppTheme } from '../../styles/theme';
import { Notice } from '../common/Notice';
import { Pill } from '../common/Pill';
import { ScrollContent } from '../common/ScrollContent';
import { SectionHeader } from '../common/SectionHeader';
import { Text } from '../common/Text';
import { DefenseDiamond } from './DefenseDiamond';
import { InningSelector } from './InningSelector';
import { SlotPickerSheet } from './SlotPickerSheet';
import { WarningList } from './WarningList';

interface DefenseViewProps {
    editor: LineupEditor;
    inningIndex: number;
    onSelectInning: (inningIndex: number) => void;
}

function InningBench({ editor, inningIndex }: Omit<DefenseViewProps, 'onSelectInning'>): ReactNode {
    const { colors } = useAppTheme();
    const { defense } = editor.lineup;
    const benchIds = editor.rotation.players
        .map(({ id }) => id)
        .filter((playerId) => !findPosition(defense[inningIndex] ?? {}, playerId));
    const earlierInnings = defense.slice(0, inningIndex).filter((inningDefense) => !isInningEmpty(inningDefense));
    if (benchIds.length === 0) return null;
    return (
        <>
            <SectionHeader title="Bench this inning" />
            <View style={styles.bench}>
                {benchIds.map((playerId) => {
                    const benchCount = earlierInnings.filter((inningDefense) => !findPosition(inningDefense, playerId)).length;
                    return (
                        <View
                            key={playerId}
                            style={[styles.benchPlayer, { backgroundColor: colors.card, borderColor: colors.border }]}
                        >
                            <Text variant="label" style={styles.benchName}>
                                {editor.playersById.get(playerId)?.jersey} {editor.getName(playerId)}
                            </Text>
                            {benchCount > 0 && <Pill tone="warning" label={`sat ${benchCount}`} />}
                        </View>
                    );
                })}
            </View>
        </>
    );
}

export function DefenseView({ editor, inningIndex, onSelectInning }: DefenseViewProps): ReactNode {
    const { lineup, rotation, canEdit, getName } = editor;
    const [openPosition, setOpenPosition] = useState<FieldPosition | null>(null);
    const defense = lineup.defense[inningIndex] ?? {};
    const isEmpty = isInningEmpty(defense);

    function pickPlayer(position: FieldPosition, playerId: string | undefined): void {
        const editedDefense = playerId ? assignPlayer(defense, position, playerId) : setSlot(defense, position, undefined);
        editor.editLineup({ defense: replaceInning(lineup.defense, inningIndex, editedDefense) });
        setOpenPosition(null);
    }

    const emptyMessage = canEdit
        ? `Inning ${inningIndex + 1} is empty. Tap a position to set it, then let Fill fairly do the rest.`
        : 'The coach hasn’t set this inning yet.';
    return (
        <ScrollContent>
            <InningSelector inningCount={rotation.inningCount} inningIndex={inningIndex} onSelect={onSelectInning} />
            <DefenseDiamond
                defense={defense}
                fielderCount={rotation.fielderCount}
                playersById={editor.playersById}
                onPressSlot={canEdit ? setOpenPosition : undefined}
            />
            {isEmpty && <Notice tone="neutral" message={emptyMessage} />}
            {canEdit && !isEmpty && (
                <WarningList
                    warnings={[
                        ...findPitchLimitWarnings(rotation, lineup.defense, getName),
                        ...findInningWarnings(rotation, lineup.defense, inningIndex, getName),
                    ]}
                />
            )}
            {!isEmpty && <InningBench editor={editor} inningIndex={inningIndex} />}
            {openPosition && (
                <SlotPickerSheet
                    editor={editor}
                    inningIndex={inningIndex}
                    position={openPosition}
                    onPick={(playerId) => pickPlayer(openPosition, playerId)}
                    onClose={() => setOpenPosition(null)}
                />
            )}
        </ScrollContent>
    );
}

const styles = StyleSheet.create({
    bench: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    benchPlayer: {
        minHeight: 36,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: spacing.md,
        borderRadius: radius.round,
        borderWidth: 1,
    },
    benchName: { flexShrink: 1 },
});
