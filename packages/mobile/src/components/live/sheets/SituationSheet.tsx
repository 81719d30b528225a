import { getBattingTeam } from '@homestand/shared/scoring/gameQueries';
import { formatBase } from '@homestand/shared/scoring/labels';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../common/Button';
import { ChipGroup } from '../../common/Chip';
import { Sheet } from '../../common/Sheet';
import { FieldFrame } from '../../forms/FieldFrame';
import { getPlayerName } from '../playerLabels';
import { Stepper } from '../Stepper';
import type { SheetProps } from './useSheetHost';

export function SituationSheet({ state, recordEntry, closeSheet }: SheetProps): ReactNode {
    const [balls, setBalls] = useState(Math.min(state.balls, 3));
    const [strikes, setStrikes] = useState(state.strikes);
    const [outs, setOuts] = useState(state.outs);
    const [runners, setRunners] = useState(state.runners.map(({ base, playerId }) => ({ base, playerId })));

    const { battingOrder, battingIndex } = getBattingTeam(state);
    const latestBatterIds = [...battingOrder.slice(battingIndex), ...battingOrder.slice(0, battingIndex)]
        .map(({ playerId }) => playerId)
        .reverse();
    const playerIds = [...new Set([...state.runners.map(({ playerId }) => playerId), ...latestBatterIds])];
    const options = [{ value: null, label: 'Empty' }, ...playerIds.map((value) => ({ value, label: getPlayerName(state, value) }))];

    function setRunner(base: number, playerId: string | null): void {
        const otherRunners = runners.filter((runner) => runner.base !== base && runner.playerId !== playerId);
        setRunners(playerId ? [...otherRunners, { base, playerId }] : otherRunners);
    }

    return (
        <Sheet title="Count, outs and bases" onClose={closeSheet}>
            <View>
                <Stepper label="Balls" value={balls} maximum={3} onChange={setBalls} />
                <Stepper label="Strikes" value={strikes} maximum={2} onChange={setStrikes} />
                <Stepper label="Outs" value={outs} maximum={2} onChange={setOuts} />
            </View>
            {[1, 2, 3].map((base) => (
                <FieldFrame key={base} label={`On ${formatBase(base)}`}>
                    <ChipGroup
                        isScrollable
                        label={`On ${formatBase(base)}`}
                        options={options}
                        value={runners.find((runner) => runner.base === base)?.playerId ?? null}
                        onChange={(playerId) => setRunner(base, playerId)}
                    />
                </FieldFrame>
            ))}
            <Button
                variant="accent"
                label="Save"
                onPress={() => recordEntry({ kind: 'adjustSituation', balls, strikes, outs, runners })}
            />
        </Sheet>
    );
}
