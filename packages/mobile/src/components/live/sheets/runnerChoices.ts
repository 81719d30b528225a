import { createRunnerEntry } from '@homestand/shared/scoring/createEntries';
import { REASON_LABELS } from '@homestand/shared/scoring/labels';
import { getLegalEntries } from '@homestand/shared/scoring/legalEntries';
import { createEntryChoice, type ChoiceGroup } from './ChoiceSheet';
import type { SheetProps } from './useSheetHost';

export function createAllRunnersGroup(props: SheetProps): ChoiceGroup {
    const { runnerReasons } = getLegalEntries(props.state);
    return {
        title: 'Every runner moves up',
        choices: (['wildPitch', 'passedBall', 'balk'] as const).map(
            (reason) =>
                runnerReasons.includes(reason) &&
                createEntryChoice(props, REASON_LABELS[reason], createRunnerEntry(props.state, reason))
        ),
    };
}
