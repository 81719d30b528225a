import type { Schemas } from '@homestand/shared/api/types';
import { playsPosition } from '@homestand/shared/lineup/rotation';
import { POSITION_NAMES, type FieldPosition } from '@homestand/shared/roster/positions';
import { findPosition } from '@homestand/shared/scoring/gameQueries';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';
import type { LineupEditor } from '../../state/lineups/useLineupEditor';
import { Button } from '../common/Button';
import { Pill } from '../common/Pill';
import { SectionHeader } from '../common/SectionHeader';
import { Sheet } from '../common/Sheet';
import { PitchAvailabilityPill } from '../pitching/PitchAvailabilityPill';
import { PlayerRow } from '../roster/PlayerRow';

interface SlotPickerSheetProps {
    editor: LineupEditor;
    inningIndex: number;
    position: FieldPosition;
    /** Undefined empties the slot. */
    onPick: (playerId: string | undefined) => void;
    onClose: () => void;
}

export function SlotPickerSheet({ editor, inningIndex, position, onPick, onClose }: SlotPickerSheetProps): ReactNode {
    const { lineup, playersById, declinedIds, availabilities } = editor;
    const defense = lineup.defense[inningIndex] ?? {};
    const assignedPlayerId = defense[position];
    const candidates = [...lineup.battingOrder, ...lineup.bench]
        .filter((playerId) => playerId !== assignedPlayerId)
        .flatMap((playerId) => playersById.get(playerId) ?? [])
        .sort((first, second) => Number(playsPosition(second, position)) - Number(playsPosition(first, position)));
    const sections = [
        { title: 'On the bench', players: candidates.filter(({ id }) => !findPosition(defense, id)) },
        {
            title: assignedPlayerId ? `Swap ${editor.getName(assignedPlayerId)} with` : 'Move from',
            players: candidates.filter(({ id }) => findPosition(defense, id)),
        },
    ].filter(({ players }) => players.length > 0);

    function renderStatus(playerId: string): ReactNode {
        const availability = availabilities.get(playerId);
        if (declinedIds.includes(playerId)) return <Pill tone="danger" label="Answered no" />;
        if (position === 'P') return <PitchAvailabilityPill availability={availability} />;
        return position === 'C' && availability?.canCatch === false ? <Pill tone="warning" label="Can’t catch" /> : null;
    }

    function describePlayer({ id, primaryPos, secondaryPos }: Schemas['Player']): string {
        const currentPosition = findPosition(defense, id);
        return currentPosition ? `Now at ${currentPosition}` : `Plays ${[primaryPos, secondaryPos].filter(Boolean).join(', ')}`;
    }

    return (
        <Sheet title={`${POSITION_NAMES[position]}, inning ${inningIndex + 1}`} onClose={onClose}>
            {assignedPlayerId && (
                <Button
                    variant="outline"
                    label={`Take ${editor.getName(assignedPlayerId)} out`}
                    onPress={() => onPick(undefined)}
                />
            )}
            {sections.map(({ title, players }) => (
                <Fragment key={title}>
                    <SectionHeader title={title} />
                    <View>
                        {players.map((player) => (
                            <PlayerRow
                                key={player.id}
                                player={player}
                                subtitle={describePlayer(player)}
                                status={renderStatus(player.id)}
                                onPress={() => onPick(player.id)}
                            />
                        ))}
                    </View>
                </Fragment>
            ))}
        </Sheet>
    );
}
