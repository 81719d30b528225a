import type { Participant, PlayEntry } from '@homestand/shared/schemas/playEvent';
import { getBattingSide, getPitcherId } from '@homestand/shared/scoring/gameQueries';
import { createParticipant, isPlaceholderId } from '@homestand/shared/scoring/participants';
import type { Side } from '@homestand/shared/scoring/playTypes';
import type { ReactNode } from 'react';
import { formatPlayerLabel } from '../playerLabels';
import { ChoiceSheet, createEntryChoice, type ChoiceGroup } from './ChoiceSheet';
import { EditPlayerSheet } from './EditPlayerSheet';
import { PitcherSheet } from './PitcherSheet';
import { PlayerPickerSheet } from './PlayerPickerSheet';
import type { SheetProps } from './useSheetHost';

interface BatterSheetProps extends SheetProps {
    side: Side;
    battingIndex: number;
    player: Participant;
}

export function BatterSheet(props: BatterSheetProps): ReactNode {
    const { state, side, battingIndex, player, openSheet, closeSheet } = props;
    const team = state.teams[side];
    const isActive = team.battingOrder[battingIndex]?.status === 'active';
    const createExitEntry = (isAutomaticOut: boolean): PlayEntry => ({
        kind: 'removePlayer',
        side,
        playerId: player.id,
        isAutomaticOut,
    });
    const openSubstitutePicker = (): void =>
        openSheet(PlayerPickerSheet, {
            title: `Who replaces ${player.firstName}?`,
            side,
            createEntry: (substitute) => ({ kind: 'substitution', side, battingIndex, player: substitute }),
            onRecorded: player.id === getPitcherId(state) ? () => openSheet(PitcherSheet, { side }) : undefined,
        });

    const groups: ChoiceGroup[] = [
        {
            title: 'Batting order',
            choices: [
                side === getBattingSide(state) &&
                    battingIndex !== team.battingIndex &&
                    createEntryChoice(props, 'Is at bat now', { kind: 'setBatter', battingIndex }),
                { label: 'Substitute', onPress: openSubstitutePicker },
                isPlaceholderId(player.id) && {
                    label: 'Name or number',
                    onPress: () => openSheet(EditPlayerSheet, { side, player }),
                },
                createEntryChoice(props, 'Is back in the game', { kind: 'addBatter', side, player: createParticipant(player) }),
                !team.isOurs &&
                    (team.isOrderOpen || battingIndex < team.battingOrder.length - 1) &&
                    createEntryChoice(props, 'Is the last batter', { kind: 'closeOrder', side, batterCount: battingIndex + 1 }),
            ],
        },
        {
            title: 'Leaves early',
            tone: 'danger',
            choices: [
                isActive && createEntryChoice(props, 'Skip this spot', createExitEntry(false)),
                isActive && createEntryChoice(props, 'Count an out each turn', createExitEntry(true)),
            ],
        },
    ];
    return <ChoiceSheet title={formatPlayerLabel(player)} groups={groups} columnCount={2} onClose={closeSheet} />;
}
