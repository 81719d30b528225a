import { findTeamPlayer, getFieldingSide } from '@homestand/shared/scoring/gameQueries';
import { useState, type ReactNode } from 'react';
import { Button } from '../../common/Button';
import { ChipGroup } from '../../common/Chip';
import { Sheet } from '../../common/Sheet';
import { getPlayerName } from '../playerLabels';
import { Stepper } from '../Stepper';
import { SideSelector } from './SideSelector';
import type { SheetProps } from './useSheetHost';

export function PitchCountSheet({ state, recordEntry, closeSheet }: SheetProps): ReactNode {
    const fieldingSide = getFieldingSide(state);
    const [{ side, playerId, change }, setDraft] = useState({
        side: fieldingSide,
        playerId: state.teams[fieldingSide].defense.P,
        change: 0,
    });
    const team = state.teams[side];
    const recordedCount = findTeamPlayer(team, playerId)?.pitching.pitchCount ?? 0;
    const pitchCount = recordedCount + change;
    return (
        <Sheet title="Fix a pitch count" onClose={closeSheet}>
            <SideSelector
                state={state}
                side={side}
                onChange={(nextSide) => setDraft({ side: nextSide, playerId: state.teams[nextSide].defense.P, change: 0 })}
            />
            <ChipGroup
                label="Pitcher"
                options={[...new Set([...team.pitcherIds, team.defense.P])].map((value) => ({
                    value,
                    label: getPlayerName(state, value),
                }))}
                value={playerId}
                onChange={(nextPlayerId) => setDraft({ side, playerId: nextPlayerId, change: 0 })}
            />
            <Stepper
                label="Pitches"
                hint="Match the official counter."
                value={pitchCount}
                maximum={299}
                onChange={(value) => setDraft({ side, playerId, change: value - recordedCount })}
            />
            <Button
                variant="accent"
                label="Save"
                disabled={change === 0}
                onPress={() => recordEntry({ kind: 'adjustPitchCount', side, playerId, pitchCount })}
            />
        </Sheet>
    );
}
