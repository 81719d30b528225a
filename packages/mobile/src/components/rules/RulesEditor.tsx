import { AGE_GROUPS } from '@homestand/shared/roster/ageGroups';
import type { GameRules } from '@homestand/shared/schemas/gameRules';
import { getPresetRules } from '@homestand/shared/scoring/rulePresets';
import type { ReactNode } from 'react';
import { useTeam } from '../../state/teams/TeamContext';
import { Card, RowCard } from '../common/Card';
import { ChipGroup } from '../common/Chip';
import { SectionHeader } from '../common/SectionHeader';
import { SwitchRow } from '../common/SwitchRow';
import { FieldFrame } from '../forms/FieldFrame';
import { Stepper } from '../live/Stepper';
import { RunRuleFields } from './RunRuleFields';

const DEFAULT_RUN_CAP = 5;
const DEFAULT_TIME_LIMIT_MINUTES = 90;
const PRESET_OPTIONS = AGE_GROUPS.map((value) => ({ value, label: value }));
const PLACED_RUNNER_OPTIONS = [
    { value: null, label: 'None' },
    { value: 1, label: '1st' },
    { value: 2, label: '2nd' },
    { value: 3, label: '3rd' },
];

type SwitchName = { [Name in keyof GameRules]: GameRules[Name] extends boolean ? Name : never }[keyof GameRules];

interface RulesEditorProps {
    rules: GameRules;
    onChange: (rules: GameRules) => void;
}

function PresetPicker({ rules, onChange }: RulesEditorProps): ReactNode {
    const { ageGroup } = useTeam();
    // Neighboring age groups share a preset, so the team's own is preferred.
    const matchingGroup = [ageGroup, ...AGE_GROUPS].find(
        (group) => JSON.stringify(getPresetRules(group)) === JSON.stringify(rules)
    );
    return (
        <FieldFrame label="Start from an age group" hint="These are common rules. Check them against your league’s.">
            <ChipGroup
                columnCount={6}
                label="Start from an age group"
                options={PRESET_OPTIONS}
                value={matchingGroup}
                onChange={(group) => onChange(getPresetRules(group ?? ageGroup))}
            />
        </FieldFrame>
    );
}

/** Its controls stay within the ranges of `gameRulesSchema`, so every value passed to `onChange` is valid. */
export function RulesEditor({ rules, onChange }: RulesEditorProps): ReactNode {
    const updateRules = (changes: Partial<GameRules>): void => onChange({ ...rules, ...changes });
    const renderSwitch = (name: SwitchName, title: string, subtitle?: string): ReactNode => (
        <SwitchRow title={title} subtitle={subtitle} value={rules[name]} onChange={(value) => updateRules({ [name]: value })} />
    );
    return (
        <>
            <PresetPicker rules={rules} onChange={onChange} />
            <SectionHeader title="Length" />
            <RowCard>
                <Stepper
                    label="Innings"
                    value={rules.innings}
                    minimum={1}
                    maximum={9}
                    onChange={(innings) => updateRules({ innings })}
                />
                <SwitchRow
                    title="Time limit"
                    subtitle="No new inning after it"
                    value={rules.timeLimitMinutes !== null}
                    onChange={(isOn) => updateRules({ timeLimitMinutes: isOn ? DEFAULT_TIME_LIMIT_MINUTES : null })}
                />
                {rules.timeLimitMinutes !== null && (
                    <Stepper
                        label="Minutes"
                        value={rules.timeLimitMinutes}
                        minimum={15}
                        maximum={360}
                        step={5}
                        onChange={(timeLimitMinutes) => updateRules({ timeLimitMinutes })}
                    />
                )}
                {renderSwitch('allowsExtraInnings', 'Extra innings', 'Without them, a tie stands')}
            </RowCard>
            {rules.allowsExtraInnings && (
                <Card>
                    <FieldFrame label="Extra innings start with a runner on">
                        <ChipGroup
                            label="Extra innings start with a runner on"
                            columnCount={4}
                            options={PLACED_RUNNER_OPTIONS}
                            value={rules.extraInningRunnerBase}
                            onChange={(extraInningRunnerBase) => updateRules({ extraInningRunnerBase })}
                        />
                    </FieldFrame>
                </Card>
            )}
            <SectionHeader title="Runs" />
            <RowCard>
                <SwitchRow
                    title="Run limit per inning"
                    value={rules.runCap !== null}
                    onChange={(isOn) => updateRules({ runCap: isOn ? DEFAULT_RUN_CAP : null })}
                />
                {rules.runCap !== null && (
                    <Stepper
                        label="Runs per inning"
                        value={rules.runCap}
                        minimum={1}
                        maximum={30}
                        onChange={(runCap) => updateRules({ runCap })}
                    />
                )}
                {rules.runCap !== null && renderSwitch('isRunCapLiftedInLastInning', 'No limit in the last inning')}
            </RowCard>
            <RunRuleFields runRules={rules.runRules} onChange={(runRules) => updateRules({ runRules })} />
            <SectionHeader title="Play" />
            <RowCard>
                <Stepper
                    label="Fielders"
                    value={rules.fielderCount}
                    minimum={9}
                    maximum={10}
                    onChange={(fielderCount) => updateRules({ fielderCount })}
                />
                {renderSwitch('allowsStealing', 'Stealing')}
                {renderSwitch('allowsDroppedThirdStrike', 'Dropped third strike', 'The batter may run')}
                {renderSwitch('isCoachPitch', 'Coach pitch', 'No walks, and no pitches count against a child')}
                {rules.isCoachPitch && (
                    <Stepper
                        label="Pitches per batter"
                        value={rules.coachPitchCap}
                        minimum={1}
                        maximum={20}
                        onChange={(coachPitchCap) => updateRules({ coachPitchCap })}
                    />
                )}
            </RowCard>
        </>
    );
}
