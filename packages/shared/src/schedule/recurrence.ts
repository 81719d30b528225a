import { DateTime } from 'luxon';
import { countDaysBetween, getCalendarDate } from '../pitching/calendarDates';

export interface TimeRange {
    start: string;
    end: string;
}

/** Adds calendar days in `timeZone`, so the wall-clock start survives a daylight-saving change. The duration stays. */
export function shiftByDays({ start, end }: TimeRange, dayCount: number, timeZone: string): TimeRange {
    const startMs = DateTime.fromISO(start, { zone: timeZone }).plus({ days: dayCount }).toMillis();
    const endMs = startMs + Date.parse(end) - Date.parse(start);
    return { start: new Date(startMs).toISOString(), end: new Date(endMs).toISOString() };
}

/** Returns `first`, and its weekly repeats through the local date `repeatUntil`. */
export function listOccurrences(first: TimeRange, repeatUntil: string | null | undefined, timeZone: string): TimeRange[] {
    const dayCount = repeatUntil ? Math.max(0, countDaysBetween(getCalendarDate(first.start, timeZone), repeatUntil)) : 0;
    return Array.from({ length: Math.floor(dayCount / 7) + 1 }, (_, weekIndex) => shiftByDays(first, weekIndex * 7, timeZone));
}

/** Ranges that only touch do not overlap. */
export function hasOverlap(first: TimeRange, second: TimeRange): boolean {
    return Date.parse(first.start) < Date.parse(second.end) && Date.parse(second.start) < Date.parse(first.end);
}
