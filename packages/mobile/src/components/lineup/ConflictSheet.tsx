import { replacePart, type LineupPart } from '@homestand/shared/lineup/mergeLineups';
import { FIELD_POSITIONS } from '@homestand/shared/roster/positions';
import type { Lineup } from '@homestand/shared/schemas/lineup';
import { spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { setLineupDraft, type LineupDraft } from '../../state/lineups/lineupDrafts';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface ConflictSheetProps {
    draft: LineupDraft;
    part: LineupPart;
    getName: (playerId: string) => string;
    onClose: () => void;
}

function describePart(lineup: Lineup, part: LineupPart, getName: (playerId: string) => string): string[] {
    if (part === 'batting') {
        return [
            ...lineup.battingOrder.map((playerId, index) => `${index + 1}. ${getName(playerId)}`),
            ...lineup.bench.map((playerId) => `Bench: ${getName(playerId)}`),
            ...lineup.absent.map((playerId) => `Out: ${getName(playerId)}`),
        ];
    }
    return FIELD_POSITIONS.flatMap((position) => {
        const playerId = lineup.defense[part]?.[position];
        return playerId ? `${position} ${getName(playerId)}` : [];
    });
}

/** Shows both versions of one conflicting part side by side, with the differences in bold. */
export function ConflictSheet({ draft, part, getName, onClose }: ConflictSheetProps): ReactNode {
    const remainingConflicts = draft.conflicts.filter((otherPart) => otherPart !== part);
    const versions = [
        { title: 'Yours', buttonLabel: 'Keep mine', lineup: draft.lineup },
        { title: draft.base.editorName ?? 'Another coach', buttonLabel: 'Use theirs', lineup: draft.base },
    ].map((version) => ({ ...version, lines: describePart(version.lineup, part, getName) }));

    function chooseVersion(source: Lineup): void {
        setLineupDraft(draft.base.eventId, {
            ...draft,
            lineup: replacePart(draft.lineup, source, part),
            conflicts: remainingConflicts,
        });
        if (remainingConflicts.length === 0) onClose();
    }

    return (
        <Sheet title={part === 'batting' ? 'Which batting order?' : `Which defense for inning ${part + 1}?`} onClose={onClose}>
            <Text isMuted>You both changed this part. Everything else is already combined.</Text>
            <View style={styles.versions}>
                {versions.map(({ title, buttonLabel, lineup, lines }) => (
                    <Card key={buttonLabel} style={styles.version}>
                        <Text variant="overline" isMuted>
                            {title}
                        </Text>
                        <View style={styles.lines}>
                            {lines.length === 0 && <Text variant="caption">Empty</Text>}
                            {lines.map((line) => (
                                <Text
                                    key={line}
                                    variant={versions.every((version) => version.lines.includes(line)) ? 'caption' : 'label'}
                                >
                                    {line}
                                </Text>
                            ))}
                        </View>
                        <Button label={buttonLabel} onPress={() => chooseVersion(lineup)} />
                    </Card>
                ))}
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    versions: { flexDirection: 'row', gap: spacing.sm },
    version: { flex: 1, padding: spacing.md },
    lines: { flexGrow: 1, gap: spacing.xs },
});
