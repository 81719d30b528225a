import { findTeamPlayer, getBatterId, getBattingSide } from '@homestand/shared/scoring/gameQueries';
import type { BattingSlot } from '@homestand/shared/scoring/gameState';
import { formatBatterLine, formatOrdinal } from '@homestand/shared/scoring/labels';
import { isPlaceholderId } from '@homestand/shared/scoring/participants';
import type { Side } from '@homestand/shared/scoring/playTypes';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../common/Button';
import { Pill } from '../../common/Pill';
import { Sheet } from '../../common/Sheet';
import { PlayerOption } from '../PlayerOption';
import { BatterSheet } from './BatterSheet';
import { EditPlayerSheet } from './EditPlayerSheet';
import { PlayerPickerSheet } from './PlayerPickerSheet';
import { SideSelector } from './SideSelector';
import type { SheetProps } from './useSheetHost';

const SLOT_NOTES: Record<BattingSlot['status'], string> = {
    active: '',
    skipped: ' · Left, skipped',
    automaticOut: ' · Left, automatic out',
};

export function LatePlayerSheet({ side, ...props }: SheetProps & { side: Side }): ReactNode {
    return (
        <PlayerPickerSheet
            {...props}
            title="Who arrived?"
            side={side}
            createEntry={(player) => ({ kind: 'addBatter', side, player })}
        />
    );
}

export function BattingOrderSheet({ state, openSheet, closeSheet }: SheetProps): ReactNode {
    const [side, setSide] = useState(getBattingSide(state));
    const team = state.teams[side];
    const batter = findTeamPlayer(team, getBatterId(state));
    return (
        <Sheet title="Batting order" onClose={closeSheet}>
            <SideSelector state={state} side={side} onChange={setSide} />
            {batter && isPlaceholderId(batter.id) && (
                <Button
                    icon="pencil-outline"
                    label="Name this batter"
                    onPress={() => openSheet(EditPlayerSheet, { side, player: batter })}
                />
            )}
            <View>
                {team.battingOrder.map(({ playerId, status }, battingIndex) => {
                    const player = findTeamPlayer(team, playerId);
                    if (!player) return null;
                    const isDue = battingIndex === team.battingIndex;
                    return (
                        <PlayerOption
                            key={playerId}
                            player={player}
                            subtitle={`${formatOrdinal(battingIndex + 1)} · ${formatBatterLine(player.batting)}${SLOT_NOTES[status]}`}
                            status={isDue ? <Pill tone="warning" label={batter ? 'At bat' : 'Due up'} /> : undefined}
                            onPress={() => openSheet(BatterSheet, { side, battingIndex, player })}
                        />
                    );
                })}
            </View>
            <Button
                variant="outline"
                icon="account-plus-outline"
                label="Add a late player"
                onPress={() => openSheet(LatePlayerSheet, { side })}
            />
        </Sheet>
    );
}
