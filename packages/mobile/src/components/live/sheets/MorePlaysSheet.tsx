import {
    createDroppedThirdStrikeEntry,
    createFoulFlyErrorEntry,
    createPitchEntry,
    createResultEntry,
} from '@homestand/shared/scoring/createEntries';
import { formatBase, PITCH_LABELS, RESULT_LABELS } from '@homestand/shared/scoring/labels';
import { getLegalEntries } from '@homestand/shared/scoring/legalEntries';
import type { ResultType } from '@homestand/shared/scoring/playTypes';
import type { ReactNode } from 'react';
import { ChoiceSheet, createEntryChoice, type ChoiceGroup } from './ChoiceSheet';
import { createAllRunnersGroup } from './runnerChoices';
import { RunnerSheet } from './RunnerSheet';
import type { SheetProps } from './useSheetHost';

export function MorePlaysSheet(props: SheetProps): ReactNode {
    const { state, openSheet, closeSheet } = props;
    const createResultChoices = (...results: ResultType[]): ChoiceGroup['choices'] =>
        results.map((result) => createEntryChoice(props, RESULT_LABELS[result], createResultEntry(state, result)));
    const groups: ChoiceGroup[] = [
        {
            title: 'Pitch',
            choices: [
                ...(['foulTip', 'foulBunt'] as const).map((pitch) =>
                    createEntryChoice(props, PITCH_LABELS[pitch], createPitchEntry(state, pitch))
                ),
                createEntryChoice(props, 'Dropped foul fly', createFoulFlyErrorEntry()),
            ],
        },
        {
            title: 'Batter',
            choices: [
                getLegalEntries(state).canDropThirdStrike &&
                    createEntryChoice(props, 'Dropped third strike', createDroppedThirdStrikeEntry(state)),
                ...createResultChoices('intentionalWalk', 'catcherInterference'),
            ],
        },
        createAllRunnersGroup(props),
        {
            title: 'One runner',
            choices: state.runners.map(({ base }) => ({
                label: `Runner on ${formatBase(base)}`,
                onPress: () => openSheet(RunnerSheet, { base }),
            })),
        },
        { title: 'The umpire’s count differs', choices: createResultChoices('walk', 'strikeout') },
    ];
    return <ChoiceSheet title="More plays" groups={groups} columnCount={3} onClose={closeSheet} />;
}
