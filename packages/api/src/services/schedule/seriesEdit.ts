import { isDeepStrictEqual } from 'node:util';
import { countDaysBetween, getCalendarDate } from '@homestand/shared/pitching/calendarDates';
import { shiftByDays } from '@homestand/shared/schedule/recurrence';
import type { TeamEvent } from '@homestand/shared/schemas/event';
import { normalizeEventFields, type EventFields } from './eventStore';

/** A changed field carries the fields that are only valid together with it. */
const COPIED_FIELDS: Record<keyof EventFields, (keyof EventFields)[]> = {
    type: ['type', 'opponent', 'homeAway'],
    title: ['title'],
    start: ['start', 'end'],
    end: ['start', 'end'],
    arrivalMinutes: ['arrivalMinutes'],
    location: ['location'],
    opponent: ['type', 'opponent'],
    homeAway: ['homeAway'],
    seasonId: ['seasonId', 'competitionId'],
    competitionId: ['seasonId', 'competitionId'],
    notes: ['notes'],
};

/**
 * Applies the edit from `previous` to `edited` to a later event of the series. Only the fields that changed are copied, so
 * `later` keeps its own opponent or notes. A new time moves `later` by as many calendar days, to the new wall-clock time.
 */
export function applySeriesEdit(later: TeamEvent, previous: TeamEvent, edited: EventFields, timeZone: string): EventFields {
    const dayCount = countDaysBetween(getCalendarDate(previous.start, timeZone), getCalendarDate(later.start, timeZone));
    const source = { ...edited, ...shiftByDays(edited, dayCount, timeZone) };
    const copiedEntries = (Object.keys(COPIED_FIELDS) as (keyof EventFields)[])
        .filter((fieldName) => !isDeepStrictEqual(previous[fieldName], edited[fieldName]))
        .flatMap((fieldName) => COPIED_FIELDS[fieldName])
        .map((fieldName) => [fieldName, source[fieldName]]);
    return normalizeEventFields({ ...later, ...Object.fromEntries(copiedEntries) }, later.seasonId);
}
