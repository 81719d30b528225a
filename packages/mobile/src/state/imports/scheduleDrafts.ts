import type { Schemas } from '@homestand/shared/api/types';
import { isGameType } from '@homestand/shared/format/eventTitle';
import { importedEventSchema, type ImportedEvent } from '@homestand/shared/schemas/import';
import { DateTime } from 'luxon';

const DEFAULT_TIMES = { startTime: '10:00', endTime: '12:00' };

type Row = Schemas['ScheduleImportRow'];

/** Dates and times are wall-clock text in the team's time zone. While `start` is null, they are only the form's defaults. */
export interface EventValues extends Omit<Row, 'date' | 'opponent' | 'locationName' | 'competitionName'> {
    date: string;
    hasDate: boolean;
    startTime: string;
    endTime: string;
    /** Days from the start's date to the end's. */
    endDayOffset: number;
    opponent: string;
    locationName: string;
    competitionName: string;
}

export function createEventValues(row: Row, timeZone: string): EventValues {
    const [start, end] = [row.start, row.end].map((instant) => (instant ? DateTime.fromISO(instant, { zone: timeZone }) : null));
    return {
        ...row,
        date: start?.toISODate() ?? row.date ?? DateTime.now().setZone(timeZone).toFormat('yyyy-MM-dd'),
        hasDate: Boolean(start ?? row.date),
        ...(start && end ? { startTime: start.toFormat('HH:mm'), endTime: end.toFormat('HH:mm') } : DEFAULT_TIMES),
        endDayOffset: start && end ? Math.round(end.startOf('day').diff(start.startOf('day'), 'days').days) : 0,
        opponent: row.opponent ?? '',
        locationName: row.locationName ?? '',
        competitionName: row.competitionName ?? '',
    };
}

/** Applies the form's date and times to `start` and `end`. */
export function applyEventTimes(values: EventValues, timeZone: string): EventValues {
    const convertTime = (time: string, days: number): string | null =>
        DateTime.fromISO(`${values.date}T${time}`, { zone: timeZone }).plus({ days }).toUTC().toISO();
    return { ...values, start: convertTime(values.startTime, 0), end: convertTime(values.endTime, values.endDayOffset) };
}

export function convertEventValues(values: EventValues): unknown {
    const { locationName: name, locationAddress: address, lat, lng } = values;
    return { ...values, location: name.trim() ? { name, address, lat, lng } : null };
}

/** Returns `values` with the edits that the form has validated as `input`. */
export function mergeEventInput(values: EventValues, input: ImportedEvent, timeZone: string): EventValues {
    const { type, title, start, end, homeAway, competitionName, location } = input;
    const opponent = isGameType(type) ? input.opponent : null;
    const locationFields = { locationName: location?.name ?? null, locationAddress: location?.address ?? '' };
    return createEventValues(
        { ...values, type, title, start, end, opponent, homeAway, competitionName, ...locationFields },
        timeZone
    );
}

export function findEventError(values: EventValues): string | undefined {
    if (!values.start) return values.hasDate ? 'Needs a start time.' : 'Needs a date.';
    return importedEventSchema.safeParse(convertEventValues(values)).error?.issues[0]?.message;
}
