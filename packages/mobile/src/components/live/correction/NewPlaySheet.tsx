import { createPitchEntry } from '@homestand/shared/scoring/createEntries';
import { formatBase, PITCH_LABELS } from '@homestand/shared/scoring/labels';
import { getLegalEntries } from '@homestand/shared/scoring/legalEntries';
import type { ReactNode } from 'react';
import { ChoiceSheet, createEntryChoice, type ChoiceGroup } from '../sheets/ChoiceSheet';
import { createLineupGroup } from '../sheets/GameMenuSheet';
import { InPlaySheet } from '../sheets/InPlaySheet';
import { MorePlaysSheet } from '../sheets/MorePlaysSheet';
import { RunnerSheet } from '../sheets/RunnerSheet';
import type { SheetProps } from '../sheets/useSheetHost';

const COMMON_PITCHES = ['ball', 'calledStrike', 'swingingStrike', 'foul', 'hitByPitch'] as const;

/** Offers what the live screen would have offered in `state`. */
export function NewPlaySheet(props: SheetProps): ReactNode {
    const { state, openSheet, closeSheet } = props;
    const canBat = getLegalEntries(state).results.length > 0;
    const groups: ChoiceGroup[] = [
        {
            title: `Pitch at ${state.balls}-${state.strikes}`,
            choices: [
                ...COMMON_PITCHES.map((pitch) => createEntryChoice(props, PITCH_LABELS[pitch], createPitchEntry(state, pitch))),
                canBat && { label: PITCH_LABELS.inPlay, tone: 'warning', onPress: () => openSheet(InPlaySheet, {}) },
                canBat && { label: 'More plays', onPress: () => openSheet(MorePlaysSheet, {}) },
                createEntryChoice(props, 'Automatic out', { kind: 'automaticOut' }),
            ],
        },
        {
            title: 'Runners',
            choices: state.runners.map(({ base }) => ({
                label: `Runner on ${formatBase(base)}`,
                onPress: () => openSheet(RunnerSheet, { base }),
            })),
        },
        createLineupGroup(props),
    ];
    return <ChoiceSheet title="What happened?" groups={groups} onClose={closeSheet} />;
}
