import { FIELD_POSITIONS, POSITION_NAMES, type FieldPosition } from '@homestand/shared/roster/positions';
import { normalizeDefensePlan } from '@homestand/shared/scoring/createStartEntry';
import type { Side } from '@homestand/shared/scoring/playTypes';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useLineup } from '../../../state/lineups/useLineup';
import { JerseyBadge } from '../../common/JerseyBadge';
import { ListRow } from '../../common/ListRow';
import { Notice } from '../../common/Notice';
import { Sheet } from '../../common/Sheet';
import { getPlayerName } from '../playerLabels';
import { PitcherSheet } from './PitcherSheet';
import { PlayerPickerSheet } from './PlayerPickerSheet';
import { SideSelector } from './SideSelector';
import type { SheetProps } from './useSheetHost';

/** The log holds a snapshot of the plan, so an edit of the lineup applies only when the scorer accepts it. */
function PlanUpdateNotice({ gameId, state, recordEntry }: SheetProps): ReactNode {
    const lineup = useLineup(gameId).data;
    const { players, defensePlan: currentPlan } = state.teams[state.ourSide];
    const defensePlan = normalizeDefensePlan(lineup?.defense ?? [], players, state.rules);
    const hasChanged = defensePlan.some(
        (defense, index) =>
            index >= state.inning && FIELD_POSITIONS.some((position) => defense[position] !== currentPlan[index]?.[position])
    );
    if (!hasChanged) return null;
    return (
        <Notice
            message="The lineup has a different plan for later innings."
            action={{
                label: 'Use it',
                onPress: () => recordEntry({ kind: 'changeDefensePlan', side: state.ourSide, defensePlan }),
            }}
        />
    );
}

export function DefenseSheet({ side: initialSide, ...props }: SheetProps & { side: Side }): ReactNode {
    const { state, openSheet, closeSheet } = props;
    const [side, setSide] = useState(initialSide);
    const { defense, isOurs } = state.teams[side];
    const positions = FIELD_POSITIONS.slice(state.rules.isCoachPitch ? 1 : 0, state.rules.fielderCount);

    function chooseFielder(position: FieldPosition): void {
        if (position === 'P') return openSheet(PitcherSheet, { side });
        openSheet(PlayerPickerSheet, {
            title: POSITION_NAMES[position],
            side,
            createEntry: (player) => ({ kind: 'changeDefense', side, defense: { [position]: player.id } }),
            onRecorded: () => openSheet(DefenseSheet, { side }),
        });
    }

    return (
        <Sheet title="Defense" onClose={closeSheet}>
            <SideSelector state={state} side={side} onChange={setSide} />
            {isOurs && <PlanUpdateNotice {...props} />}
            <View>
                {positions.map((position) => {
                    const playerId = defense[position];
                    return (
                        <ListRow
                            key={position}
                            leading={<JerseyBadge jersey={position} />}
                            title={playerId ? getPlayerName(state, playerId) : 'Not set'}
                            subtitle={POSITION_NAMES[position]}
                            onPress={() => chooseFielder(position)}
                        />
                    );
                })}
            </View>
        </Sheet>
    );
}
