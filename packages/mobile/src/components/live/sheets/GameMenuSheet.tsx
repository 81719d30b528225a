import { getFieldingSide } from '@homestand/shared/scoring/gameQueries';
import { getScoreboardSummary } from '@homestand/shared/scoring/scoreboardSummary';
import type { ReactNode } from 'react';
import { GameRulesSheet } from '../../rules/GameRulesSheet';
import { useHandOver } from '../../sync/useHandOver';
import { BattingOrderSheet, LatePlayerSheet } from './BattingOrderSheet';
import { ChoiceSheet, createEntryChoice, type Choice, type ChoiceGroup } from './ChoiceSheet';
import { DefenseSheet } from './DefenseSheet';
import { EndGameSheet } from './EndGameSheet';
import { FinalScoreSheet } from './FinalScoreSheet';
import { PitchCountSheet } from './PitchCountSheet';
import { PitcherSheet } from './PitcherSheet';
import { ScoreSheet } from './ScoreSheet';
import { SituationSheet } from './SituationSheet';
import type { SheetProps } from './useSheetHost';

function ChangeRulesSheet({ state, recordEntry, closeSheet }: SheetProps): ReactNode {
    return (
        <GameRulesSheet
            initialRules={state.rules}
            onSave={(rules) => recordEntry({ kind: 'changeRules', rules })}
            onClose={closeSheet}
        />
    );
}

function ChangeFinalScoreSheet({ state, recordEntry, closeSheet }: SheetProps): ReactNode {
    const { teamNames } = getScoreboardSummary(state);
    return (
        <FinalScoreSheet
            teamNames={teamNames}
            onSave={(runs) => recordEntry({ kind: 'finalScore', ...runs })}
            onClose={closeSheet}
        />
    );
}

export function createLineupGroup({ state, openSheet }: SheetProps): ChoiceGroup {
    const choices = [
        { label: 'Add a late player', onPress: () => openSheet(LatePlayerSheet, { side: state.ourSide }) },
        { label: 'Order and subs', onPress: () => openSheet(BattingOrderSheet, {}) },
        !state.rules.isCoachPitch && {
            label: 'Change pitcher',
            onPress: () => openSheet(PitcherSheet, { side: getFieldingSide(state) }),
        },
        { label: 'Defense', onPress: () => openSheet(DefenseSheet, { side: state.ourSide }) },
    ];
    return { title: 'Players', choices: state.status === 'live' ? choices : [] };
}

interface GameMenuSheetProps extends SheetProps {
    isSunlightMode: boolean;
    setSunlightMode: (isOn: boolean) => void;
}

export function GameMenuSheet({ isSunlightMode, setSunlightMode, ...props }: GameMenuSheetProps): ReactNode {
    const { gameId, state, openSheet, closeSheet } = props;
    const handOver = useHandOver(gameId);
    const createClosingChoice = (label: string, action: () => void): Choice => ({
        label,
        onPress() {
            closeSheet();
            action();
        },
    });
    const hasOnlyFinalScore = state.ending?.reason === 'finalScore';
    const groups: ChoiceGroup[] = [
        createLineupGroup(props),
        {
            title: 'Fix',
            choices: [
                state.status === 'live' && { label: 'Count, outs, bases', onPress: () => openSheet(SituationSheet, {}) },
                { label: 'Score', onPress: () => openSheet(hasOnlyFinalScore ? ChangeFinalScoreSheet : ScoreSheet, {}) },
                !state.rules.isCoachPitch &&
                    !hasOnlyFinalScore && { label: 'Pitch count', onPress: () => openSheet(PitchCountSheet, {}) },
                createEntryChoice(props, 'Swap home and away', { kind: 'swapSides' }),
            ],
        },
        {
            title: 'Game',
            choices: [
                { label: 'Game rules', onPress: () => openSheet(ChangeRulesSheet, {}) },
                createEntryChoice(props, 'End half-inning', { kind: 'endHalf' }),
                createEntryChoice(props, 'Suspend game', { kind: 'suspend' }),
                state.status !== 'final' && { label: 'End game', tone: 'danger', onPress: () => openSheet(EndGameSheet, {}) },
            ],
        },
        {
            title: 'This phone',
            choices: [
                createClosingChoice(isSunlightMode ? 'Dark screen' : 'Sunlight screen', () => setSunlightMode(!isSunlightMode)),
                state.status !== 'final' && createClosingChoice('Hand over scoring', handOver),
            ],
        },
    ];
    return <ChoiceSheet title="Game menu" groups={groups} onClose={closeSheet} />;
}
