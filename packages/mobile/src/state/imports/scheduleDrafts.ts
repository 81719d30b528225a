import type { Schemas } from '@homestand/shared/api/types';
import { isGameType } from '@homestand/shared/format/eventTitle';
import { importedEventSchema, type ImportedEvent } from '@homestand/shared/schemas/import';
import { DateTime } from 'luxon';

const DEFAULT_START_HOUR = 10;
const DEFAULT_DURATION = { hours: 2 };

type Row = Schemas['ScheduleImportRow'];

/** Dates and times are wall-clock text in the team's time zone. While `start` is null, they are only the form's defaults. */
export interface EventValues extends Omit<Row, 'date' | 'opponent' | 'locationName' | 'competitionName'> {
    date: string;
    hasDate: boolean;
    startTime: string;
    endTime: string;
    endDate: string;
    opponent: string;
    locationName: string;
    competitionName: string;
}

export function createEventValues(row: Row, timeZone: string): EventValues {
    const options = { zone: timeZone };
    const defaultStart = (row.date ? DateTime.fromISO(row.date, options) : DateTime.local(options)).set({
        hour: DEFAULT_START_HOUR,
        minute: 0,
    });
    const start = row.start ? DateTime.fromISO(row.start, options) : defaultStart;
    const end = row.end ? DateTime.fromISO(row.end, options) : start.plus(DEFAULT_DURATION);
    return {
        ...row,
        hasDate: Boolean(row.start ?? row.date),
        date: start.toFormat('yyyy-MM-dd'),
        startTime: start.toFormat('HH:mm'),
        endDate: end.toFormat('yyyy-MM-dd'),
        endTime: end.toFormat('HH:mm'),
        opponent: row.opponent ?? '',
        locationName: row.locationName ?? '',
        competitionName: row.competitionName ?? '',
    };
}

/** Applies the form's date and times to `start` and `end`. */
export function applyEventTimes(values: EventValues, timeZone: string): EventValues {
    const convertTime = (date: string, time: string): string | null =>
        DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toUTC().toISO();
    return { ...values, start: convertTime(values.date, values.startTime), end: convertTime(values.endDate, values.endTime) };
}

export function convertDraftValues(values: EventValues): unknown {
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
    if (!values.start) return values.hasDate ? 'Pick a start time.' : 'Pick a date.';
    return importedEventSchema.safeParse(convertDraftValues(values)).error?.issues[0]?.message;
}
