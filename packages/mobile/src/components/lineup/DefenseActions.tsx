import { isInningEmpty, replaceInning } from '@homestand/shared/lineup/editDefense';
import { fillFairly } from '@homestand/shared/lineup/fillFairly';
import { findRotationWarnings, isDefenseComplete } from '@homestand/shared/lineup/warnings';
import { spacing } from '@homestand/shared/theme/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToast } from '../../hooks/useToast';
import { useFillRotation } from '../../state/lineups/useFillRotation';
import type { LineupEditor } from '../../state/lineups/useLineupEditor';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { WarningList } from './WarningList';

interface DefenseActionsProps {
    editor: LineupEditor;
    /** Null while all innings are shown. */
    inningIndex: number | null;
}

export function DefenseActions({ editor, inningIndex }: DefenseActionsProps): ReactNode {
    const { lineup, rotation, undoableEdit, editLineup } = editor;
    const showToast = useToast();
    const getFillRotation = useFillRotation(editor);
    const [unmetRules, setUnmetRules] = useState<string[]>([]);
    const closeSheet = (): void => setUnmetRules([]);
    const isDefenseEmpty = lineup.defense.every(isInningEmpty);

    function fillDefense(): void {
        if (!isDefenseEmpty && isDefenseComplete(rotation, lineup.defense)) {
            showToast('Every position is set. Take players out, or clear all, to fill again.');
            return;
        }
        const defense = fillFairly(getFillRotation(), lineup.defense);
        const warnings = findRotationWarnings(rotation, defense, editor.getName, editor.hasMandatoryPlay);
        editLineup({ defense }, warnings.length === 0 ? 'Filled fairly.' : 'Filled as fairly as possible.');
        setUnmetRules(warnings);
    }

    function copyPreviousInning(targetIndex: number): void {
        const defense = replaceInning(lineup.defense, targetIndex, lineup.defense[targetIndex - 1] ?? {});
        editLineup({ defense }, `Copied inning ${targetIndex} to inning ${targetIndex + 1}.`);
    }

    return (
        <>
            <View style={styles.buttons}>
                {inningIndex ? (
                    <Button
                        variant="outline"
                        icon="content-copy"
                        label={`Copy inning ${inningIndex}`}
                        disabled={isInningEmpty(lineup.defense[inningIndex - 1])}
                        style={styles.button}
                        onPress={() => copyPreviousInning(inningIndex)}
                    />
                ) : (
                    <Button
                        variant="outline"
                        icon="eraser"
                        label="Clear all"
                        disabled={isDefenseEmpty}
                        style={styles.button}
                        onPress={() => editLineup({ defense: [] }, 'Cleared every inning.')}
                    />
                )}
                <Button variant="accent" icon="auto-fix" label="Fill fairly" style={styles.button} onPress={fillDefense} />
            </View>
            {unmetRules.length > 0 && (
                <Sheet title="Not every rule fits" onClose={closeSheet}>
                    <Text isMuted>With the players you have and the positions you set, this couldn’t be avoided:</Text>
                    <WarningList warnings={unmetRules} />
                    <Button label="Keep this defense" onPress={closeSheet} />
                    <Button
                        variant="outline"
                        label="Undo the fill"
                        onPress={() => {
                            undoableEdit?.undo();
                            closeSheet();
                        }}
                    />
                </Sheet>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    buttons: { flexDirection: 'row', gap: spacing.sm },
    button: { flex: 1, paddingHorizontal: spacing.sm },
});
