import { getBattingSide } from '@homestand/shared/scoring/gameQueries';
import { formatOrdinal } from '@homestand/shared/scoring/labels';
import { validateEntry } from '@homestand/shared/scoring/validateEntry';
import { useState, type ReactNode } from 'react';
import { Button } from '../../common/Button';
import { ChipGroup } from '../../common/Chip';
import { Sheet } from '../../common/Sheet';
import { Text } from '../../common/Text';
import { FieldFrame } from '../../forms/FieldFrame';
import { Stepper } from '../Stepper';
import { SideSelector } from './SideSelector';
import type { SheetProps } from './useSheetHost';

export function ScoreSheet({ state, recordEntry, closeSheet }: SheetProps): ReactNode {
    const [side, setSide] = useState(getBattingSide(state));
    const [selectedInning, setSelectedInning] = useState(state.inning);
    const [runChange, setRunChange] = useState(0);
    const team = state.teams[side];
    const innings = Array.from({ length: state.inning }, (_, index) => index + 1).filter(
        (inning) => validateEntry(state, { kind: 'adjustScore', side, inning, runs: 0 }) === null
    );
    const inning = Math.min(selectedInning, innings.length);
    const recordedRuns = team.runsByInning[inning - 1] ?? 0;
    const runs = recordedRuns + runChange;

    return (
        <Sheet title="Fix the score" onClose={closeSheet}>
            <SideSelector
                state={state}
                side={side}
                onChange={(nextSide) => {
                    setSide(nextSide);
                    setRunChange(0);
                }}
            />
            {innings.length === 0 ? (
                <Text isMuted>This team hasn’t batted yet.</Text>
            ) : (
                <>
                    <FieldFrame label="Inning">
                        <ChipGroup
                            label="Inning"
                            options={innings.map((value) => ({ value, label: formatOrdinal(value) }))}
                            value={inning}
                            onChange={(nextInning) => {
                                setSelectedInning(nextInning);
                                setRunChange(0);
                            }}
                        />
                    </FieldFrame>
                    <Stepper
                        label="Runs"
                        hint={`Makes ${team.runs + runChange} in all. No player’s stats change.`}
                        value={runs}
                        maximum={99}
                        onChange={(value) => setRunChange(value - recordedRuns)}
                    />
                    <Button
                        variant="accent"
                        label="Save"
                        disabled={runChange === 0}
                        onPress={() => recordEntry({ kind: 'adjustScore', side, inning, runs })}
                    />
                </>
            )}
        </Sheet>
    );
}
