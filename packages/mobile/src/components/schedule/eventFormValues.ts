import type { Schemas } from '@homestand/shared/api/types';
import { isGameType, type EventType } from '@homestand/shared/format/eventTitle';
import { eventInputSchema, seriesScopeSchema } from '@homestand/shared/schemas/event';
import { DateTime } from 'luxon';

const DATE_FORMAT = 'yyyy-MM-dd';
const TIME_FORMAT = 'HH:mm';
const DEFAULT_DURATION = { hours: 2 };
const DEFAULT_REPEAT_DURATION = { weeks: 8 };

export const eventFormSchema = eventInputSchema.safeExtend({ scope: seriesScopeSchema });

/** Wall-clock text in the team's time zone. `start` and `end` are the times, named after the schema's paths to show its errors. */
interface WallClockRange {
    startDate: string;
    start: string;
    endDate: string;
    end: string;
}

export interface EventFormValues extends WallClockRange {
    type: EventType;
    title: string;
    opponent: string;
    homeAway: Schemas['TeamEvent']['homeAway'];
    seasonId: string;
    competitionId: string | null;
    arrivalMinutes: number | null;
    isRepeating: boolean;
    repeatUntil: string;
    location: Schemas['Location'] | null;
    notes: string;
    scope: Schemas['SeriesScope'];
}

function formatRange(start: DateTime, end: DateTime): WallClockRange {
    return {
        startDate: start.toFormat(DATE_FORMAT),
        start: start.toFormat(TIME_FORMAT),
        endDate: end.toFormat(DATE_FORMAT),
        end: end.toFormat(TIME_FORMAT),
    };
}

function parseWallClock(date: string, time: string, zone: string): DateTime {
    return DateTime.fromISO(`${date}T${time}`, { zone });
}

/** Keeps `savedInstant` while the fields still show it, so that an untouched time is never reported as changed. */
function convertToInstant(date: string, time: string, zone: string, savedInstant: string | undefined): string {
    const isUnchanged =
        savedInstant && DateTime.fromISO(savedInstant, { zone }).toFormat(DATE_FORMAT + TIME_FORMAT) === date + time;
    return isUnchanged ? savedInstant : (parseWallClock(date, time, zone).toUTC().toISO() ?? '');
}

export function createNewEventValues(team: Schemas['Team'], type: EventType): EventFormValues {
    const start = DateTime.now().setZone(team.timeZone).startOf('hour').plus({ hours: 1 });
    return {
        ...formatRange(start, start.plus(DEFAULT_DURATION)),
        type,
        title: '',
        opponent: '',
        homeAway: 'home',
        seasonId: team.seasonId,
        competitionId: null,
        arrivalMinutes: null,
        isRepeating: false,
        repeatUntil: getDefaultRepeatUntil(start.toFormat(DATE_FORMAT)),
        location: null,
        notes: '',
        scope: 'single',
    };
}

export function createEditEventValues(team: Schemas['Team'], event: Schemas['TeamEvent']): EventFormValues {
    const { title, homeAway, seasonId, competitionId, arrivalMinutes, location, notes } = event;
    const zone = team.timeZone;
    return {
        ...createNewEventValues(team, event.type),
        ...formatRange(DateTime.fromISO(event.start, { zone }), DateTime.fromISO(event.end, { zone })),
        title,
        opponent: event.opponent ?? '',
        homeAway,
        seasonId,
        competitionId,
        arrivalMinutes,
        location,
        notes,
    };
}

export function getDefaultRepeatUntil(startDate: string): string {
    return DateTime.fromISO(startDate).plus(DEFAULT_REPEAT_DURATION).toFormat(DATE_FORMAT);
}

/** Moves the end along with the start. */
export function moveStart(range: WallClockRange, startDate: string, startTime: string): WallClockRange {
    const duration = parseWallClock(range.endDate, range.end, 'utc').diff(parseWallClock(range.startDate, range.start, 'utc'));
    const start = parseWallClock(startDate, startTime, 'utc');
    return start.isValid && duration.isValid ? formatRange(start, start.plus(duration)) : { ...range, startDate, start: startTime };
}

/** Returns the input of `eventFormSchema`, which drops the fields that only the form uses. */
export function convertEventValues(values: EventFormValues, timeZone: string, event?: Schemas['TeamEvent']): Schemas['EventInput'] {
    return {
        ...values,
        start: convertToInstant(values.startDate, values.start, timeZone, event?.start),
        end: convertToInstant(values.endDate, values.end, timeZone, event?.end),
        opponent: isGameType(values.type) ? values.opponent : null,
        competitionId: isGameType(values.type) ? values.competitionId : null,
        repeatUntil: values.isRepeating ? values.repeatUntil : null,
    };
}
