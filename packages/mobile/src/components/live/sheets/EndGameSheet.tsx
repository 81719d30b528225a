import { formatScoreLine } from '@homestand/shared/scoring/labels';
import { SIDES } from '@homestand/shared/scoring/playTypes';
import type { ReactNode } from 'react';
import { ChoiceSheet, createEntryChoice, type ChoiceGroup } from './ChoiceSheet';
import type { SheetProps } from './useSheetHost';

export function EndGameSheet(props: SheetProps): ReactNode {
    const { teams } = props.state;
    const groups: ChoiceGroup[] = [
        {
            title: `The score stands: ${formatScoreLine(props.state)}`,
            choices: [
                createEntryChoice(props, 'Time limit', { kind: 'endGame', reason: 'timeLimit' }),
                teams.away.runs === teams.home.runs
                    ? createEntryChoice(props, 'Ends in a tie', { kind: 'endGame', reason: 'called' })
                    : createEntryChoice(props, 'Run rule', { kind: 'endGame', reason: 'runRule' }),
                createEntryChoice(props, 'Weather or darkness', { kind: 'endGame', reason: 'called' }),
            ],
        },
        {
            title: 'Forfeit',
            tone: 'danger',
            choices: SIDES.map((side) =>
                createEntryChoice(props, `Forfeit by ${teams[side].name}`, {
                    kind: 'endGame',
                    reason: 'forfeit',
                    forfeitingSide: side,
                })
            ),
        },
    ];
    return (
        <ChoiceSheet
            title="End the game"
            groups={groups}
            columnCount={3}
            note="You can reopen it afterwards."
            onClose={props.closeSheet}
        />
    );
}
