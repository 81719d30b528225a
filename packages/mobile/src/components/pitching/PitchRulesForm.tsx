import type { Schemas } from '@homestand/shared/api/types';
import { PITCH_PRESET_IDS, PITCH_PRESET_NAMES, PITCH_PRESETS } from '@homestand/shared/pitching/presets';
import { pitchRulesSchema } from '@homestand/shared/schemas/pitching';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useToast } from '../../hooks/useToast';
import { useSavePitchRules } from '../../state/pitching/pitchingQueries';
import { useTeam } from '../../state/teams/TeamContext';
import { RowCard } from '../common/Card';
import { ChipGroup } from '../common/Chip';
import { Notice } from '../common/Notice';
import { navigateBack } from '../common/ScreenHeader';
import { SectionHeader } from '../common/SectionHeader';
import { FieldFrame, FieldRow } from '../forms/FieldFrame';
import { Form } from '../forms/Form';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormScreen } from '../forms/FormScreen';
import { FormSwitchField } from '../forms/FormSwitchField';
import { FormTextField } from '../forms/FormTextField';
import { AgeBandFields } from './AgeBandFields';
import { createPitchRulesValues, parsePitchRulesValues, type PitchRulesValues } from './pitchRulesValues';

const PRESET_OPTIONS = PITCH_PRESET_IDS.map((value) => ({ value, label: PITCH_PRESET_NAMES[value] }));
const CONSECUTIVE_DAY_OPTIONS = [1, 2, 3, 4].map((value) => ({ value, label: String(value) }));
const NUMBER_FIELD = { inputMode: 'numeric', maxLength: 3 } as const;
const OPTIONAL_NUMBER_FIELD = { ...NUMBER_FIELD, placeholder: 'No rule' };

function PitchRulesFields(): ReactNode {
    const { values, errors, submitCount, setValues } = useFormikContext<PitchRulesValues>();
    return (
        <>
            <FieldFrame label="Start from">
                <ChipGroup
                    isSingleRow
                    label="Start from"
                    options={PRESET_OPTIONS}
                    value={values.preset}
                    onChange={(preset) => setValues(createPitchRulesValues(PITCH_PRESETS[preset]))}
                />
            </FieldFrame>
            <Notice tone="neutral" message="Leagues often lower these numbers. Check them against your league’s rules." />
            {values.ageBands.length > 0 && (
                <>
                    <SectionHeader title="Pitches and rest" />
                    <AgeBandFields />
                </>
            )}
            {values.inningLimits && (
                <>
                    <SectionHeader title="Most innings" />
                    <FieldRow>
                        <FormTextField name="inningLimits.withoutRest" label="Without rest" flex={1} {...NUMBER_FIELD} />
                        <FormTextField name="inningLimits.daily" label="In a day" flex={1} {...NUMBER_FIELD} />
                        <FormTextField name="inningLimits.threeDay" label="In 3 days" flex={1} {...NUMBER_FIELD} />
                    </FieldRow>
                    {submitCount > 0 && errors.inningLimits && <Notice tone="danger" message={errors.inningLimits} />}
                </>
            )}
            <FormChoiceField
                name="maximumConsecutiveDays"
                label="Most days in a row"
                options={CONSECUTIVE_DAY_OPTIONS}
                columnCount={4}
            />
            <SectionHeader title="League rules" />
            <RowCard>
                <FormSwitchField
                    name="mayFinishBatter"
                    label="May finish the batter"
                    hint="Rest follows the first pitch to the last batter."
                />
                <FormSwitchField
                    name="hasMandatoryPlay"
                    label="Mandatory play"
                    hint="Six outs in the field and one at-bat for everyone."
                />
            </RowCard>
            <FormTextField name="noCatchingPitchCount" label="No catching after this many pitches" {...OPTIONAL_NUMBER_FIELD} />
            <FormTextField
                name="noPitchingCatcherInnings"
                label="No pitching after this many innings caught"
                {...OPTIONAL_NUMBER_FIELD}
            />
            <FormTextField name="noReturnMaximumAge" label="No return to the mound through age" {...OPTIONAL_NUMBER_FIELD} />
        </>
    );
}

export function PitchRulesForm({ rules }: { rules: Schemas['PitchRules'] }): ReactNode {
    const team = useTeam();
    const saveRules = useSavePitchRules();
    const showToast = useToast();

    async function submitRules(input: Schemas['PitchRules']): Promise<void> {
        await saveRules.mutateAsync(input);
        showToast('Pitch limits saved.');
        navigateBack();
    }

    return (
        <Form
            initialValues={createPitchRulesValues(rules)}
            schema={pitchRulesSchema}
            convertValues={parsePitchRulesValues}
            onSubmit={submitRules}
        >
            <FormScreen title="Pitch limits" subtitle={team.name} submitLabel="Save limits">
                <PitchRulesFields />
            </FormScreen>
        </Form>
    );
}
