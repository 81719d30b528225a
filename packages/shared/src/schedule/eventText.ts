import { formatDate, formatDateTime, formatTime } from '../format/dateTime';
import { countDaysBetween } from '../pitching/calendarDates';
import type { TimeRange } from './recurrence';

const MINUTE_MS = 60_000;

/** Returns "5:30–7:00 PM" or "11:00 AM–1:00 PM". The end of an event of 24 hours or more carries its date. */
export function formatTimeRange({ start, end }: TimeRange, timeZone: string): string {
    const startTime = formatTime(start, timeZone);
    const endTime = formatTime(end, timeZone);
    if (countDaysBetween(start, end) >= 1) return `${startTime} to ${formatDateTime(end, timeZone)}`;
    const isSameDayPeriod = formatDate(start, timeZone) === formatDate(end, timeZone) && startTime.slice(-2) === endTime.slice(-2);
    return `${isSameDayPeriod ? startTime.slice(0, -3) : startTime}–${endTime}`;
}

/** Returns "Arrive by 9:30 AM", or null for an event without an arrival time. */
export function formatArrival(event: { start: string; arrivalMinutes?: number | null }, timeZone: string): string | null {
    if (!event.arrivalMinutes) return null;
    const arrival = new Date(Date.parse(event.start) - event.arrivalMinutes * MINUTE_MS);
    return `Arrive by ${formatTime(arrival.toISOString(), timeZone)}`;
}
