import { DateTime } from 'luxon';
import { formatInstant } from '../format/dateTime';

// A calendar date is YYYY-MM-DD in the team's time zone. Arithmetic on it runs in UTC, where every day has 24 hours.

const DAY_MS = 86_400_000;

/** The server sends the outings within this many days of a date. */
export const HISTORY_DAY_COUNT = 30;

export function getCalendarDate(instant: string, timeZone: string): string {
    return DateTime.fromISO(instant, { zone: timeZone }).toFormat('yyyy-MM-dd', { locale: 'en-US' });
}

export function addDays(date: string, dayCount: number): string {
    return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

export function countDaysBetween(startDate: string, endDate: string): number {
    return (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS;
}

export function formatWeekday(date: string, weekday: 'short' | 'long'): string {
    return formatInstant(date, 'UTC', { weekday });
}
