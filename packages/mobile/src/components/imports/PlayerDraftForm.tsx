import { playerInputSchema } from '@homestand/shared/schemas/player';
import type { ReactNode } from 'react';
import { convertPlayerValues, type PlayerValues } from '../../state/imports/rosterDrafts';
import { FieldRow } from '../forms/FieldFrame';
import { Form } from '../forms/Form';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormTextField } from '../forms/FormTextField';
import { SubmitButton } from '../forms/SubmitButton';
import { POSITION_OPTIONS } from '../roster/positionOptions';
import type { DraftFormProps } from './ImportReview';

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
            <FormChoiceField name="primaryPos" label="Main position" options={POSITION_OPTIONS} columnCount={5} />
            {values.notes !== '' && <FormTextField isInSheet name="notes" label="Notes" multiline />}
            <SubmitButton label="Save" />
        </Form>
    );
}
