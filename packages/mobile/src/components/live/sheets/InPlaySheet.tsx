import { createMultipleOutEntry, createResultEntry } from '@homestand/shared/scoring/createEntries';
import { findPlayer, getBatterId } from '@homestand/shared/scoring/gameQueries';
import { formatBase, RESULT_LABELS } from '@homestand/shared/scoring/labels';
import { getLegalEntries } from '@homestand/shared/scoring/legalEntries';
import { isPlaceholderId } from '@homestand/shared/scoring/participants';
import type { ResultType } from '@homestand/shared/scoring/playTypes';
import type { ReactNode } from 'react';
import { getPlayerName } from '../playerLabels';
import { ChoiceSheet, createEntryChoice, type Choice, type ChoiceGroup } from './ChoiceSheet';
import type { SheetProps } from './useSheetHost';

function FieldersChoiceSheet(props: SheetProps): ReactNode {
    const { state, closeSheet } = props;
    const outChoices = state.runners.map(({ base, playerId }) =>
        createEntryChoice(
            props,
            `${getPlayerName(state, playerId)} at ${formatBase(base + 1)}`,
            createResultEntry(state, 'fieldersChoice', [base])
        )
    );
    const groups: ChoiceGroup[] = [
        { title: 'Out', tone: 'danger', choices: outChoices },
        { title: 'No out', choices: [createEntryChoice(props, 'Everyone is safe', createResultEntry(state, 'fieldersChoice'))] },
    ];
    return <ChoiceSheet title="Who was out?" groups={groups} columnCount={3} onClose={closeSheet} />;
}

export function InPlaySheet(props: SheetProps): ReactNode {
    const { state, openSheet, closeSheet } = props;
    const { results, canDoublePlay, canTriplePlay } = getLegalEntries(state);
    const createChoices = (...types: ResultType[]): (Choice | false)[] =>
        types.map(
            (type) => results.includes(type) && createEntryChoice(props, RESULT_LABELS[type], createResultEntry(state, type))
        );

    const batterId = getBatterId(state);
    const batterName = isPlaceholderId(batterId) ? getPlayerName(state, batterId) : findPlayer(state, batterId)?.firstName;
    const groups: ChoiceGroup[] = [
        { title: 'Hit', tone: 'success', choices: createChoices('single', 'double', 'triple', 'homeRun') },
        {
            title: 'Out',
            tone: 'danger',
            choices: [
                ...createChoices('groundout', 'flyout', 'lineout', 'popout'),
                canDoublePlay && createEntryChoice(props, 'Double play', createMultipleOutEntry(state, 2)),
                canTriplePlay && createEntryChoice(props, 'Triple play', createMultipleOutEntry(state, 3)),
            ],
        },
        {
            title: 'Other',
            choices: [
                ...createChoices('error'),
                results.includes('fieldersChoice') && {
                    label: RESULT_LABELS.fieldersChoice,
                    onPress: () => openSheet(FieldersChoiceSheet, {}),
                },
                ...createChoices('sacrificeFly', 'sacrificeBunt'),
            ],
        },
    ];
    return (
        <ChoiceSheet
            title={`What did ${batterName} do?`}
            groups={groups}
            note="Runners move as usual for the play. Tap Adjust afterwards to change that."
            onClose={closeSheet}
        />
    );
}
