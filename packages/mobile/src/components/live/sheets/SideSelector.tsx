import type { GameState } from '@homestand/shared/scoring/gameState';
import { SIDES, type Side } from '@homestand/shared/scoring/playTypes';
import type { ReactNode } from 'react';
import { SegmentedControl } from '../../common/SegmentedControl';

export function SideSelector({
    state,
    side,
    onChange,
}: {
    state: GameState;
    side: Side;
    onChange: (side: Side) => void;
}): ReactNode {
    const options = SIDES.map((value) => ({ value, label: state.teams[value].name }));
    return <SegmentedControl options={options} value={side} onChange={onChange} />;
}
