import type { Schemas } from '@homestand/shared/api/types';
import { formatCount } from '@homestand/shared/format/count';
import { formatDate, formatDateTime } from '@homestand/shared/format/dateTime';
import { formatEventTitle } from '@homestand/shared/format/eventTitle';
import { countDaysBetween, getCalendarDate } from '@homestand/shared/pitching/calendarDates';
import { formatArrival } from '@homestand/shared/schedule/eventText';
import { hasOverlap, listOccurrences, shiftByDays, type TimeRange } from '@homestand/shared/schedule/recurrence';
import { useFormikContext } from 'formik';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useDeviceServices } from '../../services/device/context';
import { useEvents } from '../../state/schedule/useEvents';
import { useTeam } from '../../state/teams/TeamContext';
import { Notice } from '../common/Notice';
import { SwitchRow } from '../common/SwitchRow';
import { FieldFrame, FieldRow } from '../forms/FieldFrame';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormDateTimeField } from '../forms/FormDateTimeField';
import { convertEventValues, eventFormSchema, getDefaultRepeatUntil, moveStart, type EventFormValues } from './eventFormValues';

const ARRIVAL_OPTIONS = [{ value: null, label: 'No' }, ...[15, 30, 45, 60].map((value) => ({ value, label: `${value} min` }))];

/** The dates that saving would fill. The list is empty while the times are invalid. */
function listPlannedRanges(values: EventFormValues, timeZone: string, event?: Schemas['TeamEvent']): TimeRange[] {
    const { start, end, repeatUntil } = convertEventValues(values, timeZone, event);
    const isValid = eventFormSchema.safeParse({ type: 'other', scope: 'single', start, end, repeatUntil }).success;
    return isValid ? listOccurrences({ start, end }, repeatUntil, timeZone) : [];
}

/** The later events of the series that an edit of `event` with the scope `following` also changes. */
function listFollowingEvents(events: Schemas['TeamEvent'][], event: Schemas['TeamEvent']): Schemas['TeamEvent'][] {
    return events.filter(({ seriesId, start }) => seriesId === event.seriesId && Date.parse(start) > Date.parse(event.start));
}

function OverlapNotice({ ranges, event }: { ranges: TimeRange[]; event?: Schemas['TeamEvent'] }): ReactNode {
    const { timeZone } = useTeam();
    const { seasonId, scope } = useFormikContext<EventFormValues>().values;
    const events = (useEvents(seasonId).data ?? []).filter(({ status }) => status !== 'cancelled');
    const editedEvents = event ? [event, ...(scope === 'following' ? listFollowingEvents(events, event) : [])] : [];
    const dayOffsets = event
        ? editedEvents.map(({ start }) =>
              countDaysBetween(getCalendarDate(event.start, timeZone), getCalendarDate(start, timeZone))
          )
        : [0];
    const plannedRanges = ranges.flatMap((range) => dayOffsets.map((dayOffset) => shiftByDays(range, dayOffset, timeZone)));
    const [first, ...others] = events.filter(
        (other) => !editedEvents.some(({ id }) => id === other.id) && plannedRanges.some((range) => hasOverlap(range, other))
    );
    if (!first) return null;
    const suffix = others.length > 0 ? `, and ${formatCount(others.length, 'more event')}` : '';
    return <Notice message={`Overlaps with “${formatEventTitle(first)}” on ${formatDateTime(first.start, timeZone)}${suffix}.`} />;
}

function RepeatFields({ ranges }: { ranges: TimeRange[] }): ReactNode {
    const { timeZone } = useTeam();
    const { values, setValues } = useFormikContext<EventFormValues>();
    const lastRange = ranges.at(-1);
    return (
        <>
            <SwitchRow
                title="Repeat weekly"
                value={values.isRepeating}
                onChange={(isRepeating) =>
                    setValues({ ...values, isRepeating, repeatUntil: getDefaultRepeatUntil(values.startDate) })
                }
            />
            {values.isRepeating && (
                <FormDateTimeField
                    name="repeatUntil"
                    label="Repeat until"
                    mode="date"
                    hint={lastRange && `${formatCount(ranges.length, 'date')}, ending ${formatDate(lastRange.start, timeZone)}`}
                />
            )}
        </>
    );
}

export function EventTimeFields({ event }: { event?: Schemas['TeamEvent'] }): ReactNode {
    const { timeZone } = useTeam();
    const { DateTimePicker } = useDeviceServices();
    const { values, errors, setValues } = useFormikContext<EventFormValues>();
    const ranges = listPlannedRanges(values, timeZone, event);
    const arrival = ranges[0] && formatArrival({ ...ranges[0], arrivalMinutes: values.arrivalMinutes }, timeZone);
    const teamTime = DateTime.now().setZone(timeZone);

    function changeStart(startDate: string, startTime: string): void {
        void setValues({ ...values, ...moveStart(values, startDate, startTime) });
    }

    return (
        <>
            <FieldRow>
                <FieldFrame label="Start date" flex={1} error={errors.start}>
                    <DateTimePicker
                        label="Start date"
                        mode="date"
                        value={values.startDate}
                        onChange={(date) => changeStart(date, values.start)}
                    />
                </FieldFrame>
                <FieldFrame label="Start time" flex={1}>
                    <DateTimePicker
                        label="Start time"
                        mode="time"
                        value={values.start}
                        onChange={(time) => changeStart(values.startDate, time)}
                    />
                </FieldFrame>
            </FieldRow>
            <FieldRow>
                <FormDateTimeField name="endDate" label="End date" mode="date" flex={1} />
                <FormDateTimeField name="end" label="End time" mode="time" flex={1} />
            </FieldRow>
            {teamTime.offset !== DateTime.now().offset && (
                <Notice tone="neutral" message="Times are in the team’s time zone, not your phone’s." />
            )}
            <OverlapNotice ranges={ranges} event={event} />
            <FormChoiceField
                name="arrivalMinutes"
                label="Arrive early"
                options={ARRIVAL_OPTIONS}
                isSingleRow
                hint={arrival ?? undefined}
            />
            {!event && <RepeatFields ranges={ranges} />}
        </>
    );
}
