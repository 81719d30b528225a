import { isGameType } from '@homestand/shared/format/eventTitle';
import { importedEventSchema } from '@homestand/shared/schemas/import';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useDeviceServices } from '../../services/device/context';
import { applyEventTimes, convertDraftValues, mergeEventInput, type EventValues } from '../../state/imports/scheduleDrafts';
import { useTeam } from '../../state/teams/TeamContext';
import { Notice } from '../common/Notice';
import { FieldFrame, FieldRow } from '../forms/FieldFrame';
import { Form } from '../forms/Form';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormDateTimeField } from '../forms/FormDateTimeField';
import { FormTextField } from '../forms/FormTextField';
import { SubmitButton } from '../forms/SubmitButton';
import { moveStart } from '../schedule/eventFormValues';
import { EVENT_TYPE_OPTIONS } from '../schedule/eventTypeOptions';
import type { DraftFormProps } from './ImportReview';

const SIDE_OPTIONS = [
    { value: 'home', label: 'Home' },
    { value: 'away', label: 'Away' },
];

function TimeFields(): ReactNode {
    const { DateTimePicker } = useDeviceServices();
    const { values, errors, setValues } = useFormikContext<EventValues>();
    const { date, startTime, endDate, endTime } = values;

    function changeStart(nextDate: string, nextTime: string): void {
        const range = moveStart({ startDate: date, start: startTime, endDate, end: endTime }, nextDate, nextTime);
        void setValues({ ...values, date: range.startDate, startTime: range.start, endDate: range.endDate, endTime: range.end });
    }

    return (
        <>
            <FieldFrame label="Date" error={errors.start}>
                <DateTimePicker label="Date" mode="date" value={date} onChange={(value) => changeStart(value, startTime)} />
            </FieldFrame>
            <FieldRow>
                <FieldFrame label="Starts" flex={1}>
                    <DateTimePicker label="Starts" mode="time" value={startTime} onChange={(value) => changeStart(date, value)} />
                </FieldFrame>
                <FormDateTimeField name="endTime" label="Ends" mode="time" flex={1} />
            </FieldRow>
            {(endDate !== date || errors.end) && <FormDateTimeField name="endDate" label="End date" mode="date" />}
            {errors.end && <Notice tone="danger" message={errors.end} />}
        </>
    );
}

function EventFields(): ReactNode {
    // The schema reports the name and the address under `location`, which has no field of its own.
    const { values, initialValues, errors } = useFormikContext<EventValues & { location: string }>();
    return (
        <>
            <FormChoiceField name="type" label="Type" options={EVENT_TYPE_OPTIONS} isSingleRow />
            {isGameType(values.type) && (
                <FieldRow>
                    <FormTextField isInSheet name="opponent" label="Opponent" flex={1} autoCapitalize="words" />
                    <FormChoiceField name="homeAway" label="Home or away" options={SIDE_OPTIONS} />
                </FieldRow>
            )}
            <TimeFields />
            <FormTextField isInSheet name="title" label="Title" placeholder="Optional" />
            <FormTextField isInSheet name="locationName" label="Location" placeholder="Optional" />
            {initialValues.locationAddress !== '' && <FormTextField isInSheet name="locationAddress" label="Address" />}
            {errors.location && <Notice tone="danger" message={errors.location} />}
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
            convertValues={(formValues) => convertDraftValues(applyEventTimes(formValues, timeZone))}
            onSubmit={async (input) => onSave(mergeEventInput(values, input, timeZone))}
        >
            <EventFields />
            <SubmitButton label="Save" />
        </Form>
    );
}
