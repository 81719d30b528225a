import type { CorrectionChange } from '@homestand/shared/schemas/playEvent';
import { createRunnerEntry, createRunnerOutEntry } from '@homestand/shared/scoring/createEntries';
import { createExtraBaseChange } from '@homestand/shared/scoring/extraBase';
import type { GameLog } from '@homestand/shared/scoring/gameLog';
import { findBattingIndex, findRunner, getBattingSide, getBattingTeam } from '@homestand/shared/scoring/gameQueries';
import { formatBase } from '@homestand/shared/scoring/labels';
import { getLegalEntries } from '@homestand/shared/scoring/legalEntries';
import { HOME_BASE, type AdvanceReason } from '@homestand/shared/scoring/playTypes';
import type { ReactNode } from 'react';
import { useGameLog } from '../../../state/game/useGameLog';
import { getPlayerName } from '../playerLabels';
import { ChoiceSheet, createEntryChoice, type Choice, type ChoiceGroup } from './ChoiceSheet';
import { PlayerPickerSheet } from './PlayerPickerSheet';
import { createAllRunnersGroup } from './runnerChoices';
import type { SheetProps } from './useSheetHost';

interface RunnerSheetProps extends SheetProps {
    base: number;
    /** Only valid while `state` is the game's latest state. */
    canChangeLastPlay?: boolean;
}

function createLastPlayGroup({ base, recordEntry }: RunnerSheetProps, log: GameLog | null): ChoiceGroup {
    const createChoice = (label: string, change: CorrectionChange | null, tone: Choice['tone']): Choice | false =>
        change ? { label, tone, onPress: () => recordEntry({ kind: 'correction', changes: [change] }) } : false;
    const safeLabel = base + 1 === HOME_BASE ? 'Scored' : `Took ${formatBase(base + 1)}`;
    return {
        title: 'Kept going on the last play',
        choices: [
            createChoice(safeLabel, log && createExtraBaseChange(log, base, { out: false }), 'success'),
            createChoice(`Thrown out at ${formatBase(base + 1)}`, log && createExtraBaseChange(log, base, { out: true }), 'danger'),
        ],
    };
}

function createReplacementGroup({ state, base, openSheet }: RunnerSheetProps, playerId: string): ChoiceGroup {
    const side = getBattingSide(state);
    const battingIndex = findBattingIndex(getBattingTeam(state), playerId);
    const openCourtesyPicker = (): void =>
        openSheet(PlayerPickerSheet, {
            title: 'Courtesy runner',
            side,
            createEntry: (player) => ({ kind: 'courtesyRunner', base, player }),
        });
    const openPinchPicker = (): void =>
        openSheet(PlayerPickerSheet, {
            title: 'Pinch runner',
            side,
            createEntry: (player) => ({ kind: 'substitution', side, battingIndex, player }),
        });
    return {
        title: 'Someone else runs',
        choices: [
            { label: 'Courtesy runner', onPress: openCourtesyPicker },
            battingIndex !== -1 && { label: 'Pinch runner', onPress: openPinchPicker },
        ],
    };
}

export function RunnerSheet(props: RunnerSheetProps): ReactNode {
    const { gameId, state, base, canChangeLastPlay, closeSheet } = props;
    const { log } = useGameLog(gameId);
    const runner = findRunner(state, base);
    if (!runner) return null;
    const { runnerReasons } = getLegalEntries(state);
    const nextBase = formatBase(base + 1);
    const createChoice = (label: string, reason: AdvanceReason): Choice | false =>
        runnerReasons.includes(reason) && createEntryChoice(props, label, createRunnerEntry(state, reason, base));

    const groups: ChoiceGroup[] = [
        createLastPlayGroup(props, canChangeLastPlay ? log : null),
        {
            title: `Safe at ${nextBase}`,
            tone: 'success',
            choices: [
                createChoice(`Steals ${nextBase}`, 'stolenBase'),
                createChoice('On an error', 'error'),
                createChoice('Advances', 'other'),
            ],
        },
        {
            title: 'Out',
            tone: 'danger',
            choices: [
                createChoice('Caught stealing', 'caughtStealing'),
                createChoice('Picked off', 'pickoff'),
                createEntryChoice(props, 'Other out', createRunnerOutEntry(base, 'other')),
            ],
        },
        createAllRunnersGroup(props),
        createReplacementGroup(props, runner.playerId),
    ];
    const title = `${getPlayerName(state, runner.playerId)} on ${formatBase(base)}`;
    return <ChoiceSheet title={title} groups={groups} columnCount={3} onClose={closeSheet} />;
}
