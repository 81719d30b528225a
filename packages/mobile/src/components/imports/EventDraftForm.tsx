import { EVENT_TYPE_NAMES, EVENT_TYPES, isGameType } from '@homestand/shared/format/eventTitle';
import { importedEventSchema } from '@homestand/shared/schemas/import';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { applyEventTimes, convertEventValues, mergeEventInput, type EventValues } from '../../state/imports/scheduleDrafts';
import { useTeam } from '../../state/teams/TeamContext';
import { Notice } from '../common/Notice';
import { FieldRow } from '../forms/FieldFrame';
import { Form } from '../forms/Form';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormDateTimeField } from '../forms/FormDateTimeField';
import { FormTextField } from '../forms/FormTextField';
import { SubmitButton } from '../forms/SubmitButton';
import type { DraftFormProps } from './ImportReview';

const TYPE_OPTIONS = EVENT_TYPES.map((value) => ({ value, label: EVENT_TYPE_NAMES[value] }));
const SIDE_OPTIONS = [
    { value: 'home', label: 'Home' },
    { value: 'away', label: 'Away' },
];

function EventFields(): ReactNode {
    const { values, initialValues, errors } = useFormikContext<EventValues & { location: string }>();
    // The schema reports these under names that have no field of their own.
    const [timeError, locationError] = [errors.start ?? errors.end, errors.location];
    return (
        <>
            <FormChoiceField name="type" label="Type" options={TYPE_OPTIONS} />
            {isGameType(values.type) && (
                <FieldRow>
                    <FormTextField isInSheet name="opponent" label="Opponent" flex={1} autoCapitalize="words" />
                    <FormChoiceField name="homeAway" label="Home or away" options={SIDE_OPTIONS} />
                </FieldRow>
            )}
            <FormDateTimeField name="date" label="Date" mode="date" />
            <FieldRow>
                <FormDateTimeField name="startTime" label="Starts" mode="time" flex={1} />
                <FormDateTimeField name="endTime" label="Ends" mode="time" flex={1} />
            </FieldRow>
            {timeError && <Notice tone="danger" message={timeError} />}
            <FormTextField isInSheet name="title" label="Title" placeholder="Optional" />
            <FormTextField isInSheet name="locationName" label="Location" placeholder="Optional" />
            {initialValues.locationAddress !== '' && <FormTextField isInSheet name="locationAddress" label="Address" />}
            {locationError && <Notice tone="danger" message={locationError} />}
            {initialValues.competitionName !== '' && <FormTextField isInSheet name="competitionName" label="Competition" />}
        </>
    );
}

export function EventDraftForm({ values, onSave }: DraftFormProps<EventValues>): ReactNode {
    const { timeZone } = useTeam();
    return (
        <Form
            initialValues={values}
            schema={importedEventSchema}
            convertValues={(formValues) => convertEventValues(applyEventTimes(formValues, timeZone))}
            onSubmit={async (input) => onSave(mergeEventInput(values, input, timeZone))}
        >
            <EventFields />
            <SubmitButton label="Save" variant="primary" />
        </Form>
    );
}
