import { POSITION_NAMES, ROSTER_POSITIONS } from '@homestand/shared/roster/positions';
import { playerInputSchema } from '@homestand/shared/schemas/player';
import type { ReactNode } from 'react';
import { convertPlayerValues, type PlayerValues } from '../../state/imports/rosterDrafts';
import { FieldRow } from '../forms/FieldFrame';
import { Form } from '../forms/Form';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormTextField } from '../forms/FormTextField';
import { SubmitButton } from '../forms/SubmitButton';
import type { DraftFormProps } from './ImportReview';

const POSITION_OPTIONS = ROSTER_POSITIONS.map((value) => ({ value, label: value, accessibilityLabel: POSITION_NAMES[value] }));

export function PlayerDraftForm({ values, onSave }: DraftFormProps<PlayerValues>): ReactNode {
    return (
        <Form
            initialValues={values}
            schema={playerInputSchema}
            convertValues={convertPlayerValues}
            onSubmit={async (input) => onSave({ ...values, ...input, jersey: String(input.jersey) })}
        >
            <FormTextField
                isInSheet
                name="firstName"
                label="First name"
                autoCapitalize="words"
                autoComplete="off"
                autoCorrect={false}
            />
            <FieldRow>
                <FormTextField
                    isInSheet
                    name="lastInitial"
                    label="Last initial"
                    flex={1}
                    autoCapitalize="characters"
                    maxLength={1}
                />
                <FormTextField isInSheet name="jersey" label="Jersey number" flex={1} inputMode="numeric" maxLength={2} />
            </FieldRow>
            <FormChoiceField name="primaryPos" label="Main position" options={POSITION_OPTIONS} />
            {values.notes !== '' && <FormTextField isInSheet name="notes" label="Notes" multiline />}
            <SubmitButton label="Save" variant="primary" />
        </Form>
    );
}
