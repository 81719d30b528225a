import { getRunnerChoices, setAdvance } from '@homestand/shared/scoring/editEntries';
import type { MovementEntry } from '@homestand/shared/scoring/engine/runnerOutcomes';
import { HOME_BASE } from '@homestand/shared/scoring/playTypes';
import type { ReactNode } from 'react';
import { Card } from '../../common/Card';
import { ChipGroup } from '../../common/Chip';
import { SectionHeader } from '../../common/SectionHeader';
import { FieldFrame } from '../../forms/FieldFrame';
import { getPlayerName } from '../playerLabels';
import type { EntryFieldsProps } from './ResultFields';

const DERIVED_OPTION = { value: undefined, label: 'Auto', accessibilityLabel: 'Auto, by the rule book' };
const EARNED_RUN_OPTIONS = [DERIVED_OPTION, { value: true, label: 'Earned' }, { value: false, label: 'Unearned' }];

/** Overrides the RBI count and the earned-run decisions that the engine derives. */
export function RunCreditFields({ state, entry, onChange }: EntryFieldsProps<MovementEntry>): ReactNode {
    const runs = getRunnerChoices(state, entry).filter(({ advance }) => advance.to === HOME_BASE && !advance.out);
    const hasRbiField = entry.kind === 'result' && (runs.length > 0 || entry.rbi !== undefined);
    const chargedRuns = state.rules.isCoachPitch ? [] : runs;
    if (!hasRbiField && chargedRuns.length === 0) return null;
    const rbiOptions = Array.from({ length: runs.length + 1 }, (_, value) => ({ value, label: String(value) }));
    return (
        <>
            <SectionHeader title="Runs (Auto follows the rule book)" />
            <Card>
                {hasRbiField && (
                    <FieldFrame label="Runs batted in">
                        <ChipGroup
                            label="Runs batted in"
                            options={[DERIVED_OPTION, ...rbiOptions]}
                            value={entry.rbi}
                            onChange={(rbi) => onChange({ ...entry, rbi })}
                        />
                    </FieldFrame>
                )}
                {chargedRuns.map(({ playerId, advance }) => {
                    const label = `Run by ${getPlayerName(state, playerId)}`;
                    return (
                        <FieldFrame key={advance.from} label={label}>
                            <ChipGroup
                                label={label}
                                options={EARNED_RUN_OPTIONS}
                                value={advance.isEarned}
                                onChange={(isEarned) => onChange(setAdvance(state, entry, { ...advance, isEarned }))}
                            />
                        </FieldFrame>
                    );
                })}
            </Card>
        </>
    );
}
