import { createRunnerEntry } from '@homestand/shared/scoring/createEntries';
import { formatBase } from '@homestand/shared/scoring/labels';
import type { ReactNode } from 'react';
import { getPlayerName } from '../playerLabels';
import { ChoiceSheet, createEntryChoice, type ChoiceGroup } from './ChoiceSheet';
import { createAllRunnersGroup } from './runnerChoices';
import type { SheetProps } from './useSheetHost';

export function StealSheet(props: SheetProps): ReactNode {
    const { state, closeSheet } = props;
    const runnerGroups = state.runners.map(({ base, playerId }): ChoiceGroup => {
        const outChoice = createEntryChoice(props, 'Caught stealing', createRunnerEntry(state, 'caughtStealing', base));
        return {
            title: `${getPlayerName(state, playerId)} on ${formatBase(base)}`,
            tone: 'success',
            choices: [
                createEntryChoice(props, `Steals ${formatBase(base + 1)}`, createRunnerEntry(state, 'stolenBase', base)),
                outChoice && { ...outChoice, tone: 'danger' },
            ],
        };
    });
    const allRunnersGroup = createAllRunnersGroup(props);
    const multipleSteal = state.runners.length > 1 && createEntryChoice(props, 'All steal', createRunnerEntry(state, 'stolenBase'));
    const groups = [...runnerGroups, { ...allRunnersGroup, choices: [multipleSteal, ...allRunnersGroup.choices] }];
    return <ChoiceSheet title="Who ran?" groups={groups} onClose={closeSheet} />;
}
