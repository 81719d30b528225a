import { playsPosition } from '@homestand/shared/lineup/rotation';
import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import type { LineupEditor } from '../../state/lineups/useLineupEditor';
import { useAppTheme } from '../../styles/theme';
import { IconButton } from '../common/IconButton';
import { JerseyBadge } from '../common/JerseyBadge';
import { Pill } from '../common/Pill';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { PitchAvailabilityPill } from '../pitching/PitchAvailabilityPill';
import { listBatterMoves } from './batterMoves';

interface BatterRowProps {
    editor: LineupEditor;
    playerId: string;
    isDragging: boolean;
    onDrag: () => void;
    onPress: () => void;
}

export function BatterRow({ editor, playerId, isDragging, onDrag, onPress }: BatterRowProps): ReactNode {
    const { colors } = useAppTheme();
    const player = editor.playersById.get(playerId);
    if (!player) return null;

    const name = editor.getName(playerId);
    const battingIndex = editor.lineup.battingOrder.indexOf(playerId);
    const availability = editor.availabilities.get(playerId);
    const showsAvailability = playsPosition(player, 'P') || availability?.canPitch === false;
    const moves = listBatterMoves(editor.lineup, playerId);

    function performAction({ nativeEvent }: AccessibilityActionEvent): void {
        const move = moves.find(({ label }) => label === nativeEvent.actionName);
        if (move) editor.movePlayers([playerId], move.group, move.index);
    }

    const content = (
        <>
            <Text variant="heading" isMuted maxFontSizeMultiplier={1.2} style={styles.order}>
                {battingIndex === -1 ? '–' : battingIndex + 1}
            </Text>
            <JerseyBadge jersey={player.jersey} />
            <View style={styles.details}>
                <Text variant="bodyStrong">{name}</Text>
                <View style={styles.tags}>
                    <Text variant="caption" isMuted>
                        {[player.primaryPos, player.secondaryPos].filter(Boolean).join(' · ')}
                    </Text>
                    {editor.declinedIds.includes(playerId) ? (
                        <Pill tone="danger" label="Answered no" />
                    ) : (
                        showsAvailability && <PitchAvailabilityPill availability={availability} />
                    )}
                </View>
            </View>
        </>
    );
    return (
        <View style={styles.spacer}>
            <View style={[styles.row, { backgroundColor: colors.card, borderColor: isDragging ? palette.amber : colors.border }]}>
                {editor.canEdit ? (
                    <>
                        <Touchable
                            accessibilityActions={moves.map(({ label }) => ({ name: label, label }))}
                            onAccessibilityAction={performAction}
                            style={styles.content}
                            onPress={onPress}
                        >
                            {content}
                        </Touchable>
                        <IconButton
                            icon="drag-horizontal-variant"
                            label={`Drag ${name}`}
                            style={styles.handle}
                            onPressIn={onDrag}
                        />
                    </>
                ) : (
                    <View tabIndex={0} style={styles.content}>
                        {content}
                    </View>
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    // The list measures rows without their margins.
    spacer: { paddingBottom: 6 },
    row: { flexDirection: 'row', borderRadius: radius.button, borderWidth: 1 },
    content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.sm },
    order: { width: 24, textAlign: 'right' },
    details: { flex: 1 },
    tags: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
    handle: { width: 52 },
});
