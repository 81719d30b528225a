import { MAXIMUM_RUN_RULE_COUNT, type GameRules } from '@homestand/shared/schemas/gameRules';
import type { ReactNode } from 'react';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { Stepper } from '../live/Stepper';
import { describeRunRule } from './describeRules';

type RunRules = GameRules['runRules'];

const NEW_RUN_RULE = { inning: 4, lead: 10 };

export function RunRuleFields({ runRules, onChange }: { runRules: RunRules; onChange: (runRules: RunRules) => void }): ReactNode {
    function updateRule(ruleIndex: number, changes: Partial<RunRules[number]>): void {
        onChange(runRules.map((rule, index) => (index === ruleIndex ? { ...rule, ...changes } : rule)));
    }

    return (
        <>
            {runRules.map(({ inning, lead }, index) => {
                const description = describeRunRule({ inning, lead });
                const removeRule = (): void => onChange(runRules.filter((_, otherIndex) => otherIndex !== index));
                return (
                    <RowCard key={index} role="group" aria-label={`Run rule ${index + 1}`}>
                        <ListRow
                            title={`Run rule: ${description}`}
                            subtitle="The scorer is asked, never forced"
                            trailing={
                                <IconButton
                                    icon="trash-can-outline"
                                    label={`Remove run rule ${description}`}
                                    onPress={removeRule}
                                />
                            }
                        />
                        <Stepper
                            label="Lead"
                            value={lead}
                            minimum={1}
                            maximum={50}
                            onChange={(value) => updateRule(index, { lead: value })}
                        />
                        <Stepper
                            label="After inning"
                            value={inning}
                            minimum={1}
                            maximum={9}
                            onChange={(value) => updateRule(index, { inning: value })}
                        />
                    </RowCard>
                );
            })}
            {runRules.length < MAXIMUM_RUN_RULE_COUNT && (
                <Button
                    variant="outline"
                    icon="plus"
                    label="Add a run rule"
                    onPress={() => onChange([...runRules, NEW_RUN_RULE])}
                />
            )}
        </>
    );
}
