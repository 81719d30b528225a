import { runInNewContext } from 'node:vm';
import { MAX_IMPORT_ROW_COUNT } from '@homestand/shared/schemas/import';
import { DateTime, Info } from 'luxon';
import ical, { type EventInstance, type ParameterValue, type VEvent } from 'node-ical';
import { ApiError } from '../../../errors';
import { assertRowCount, convertParserError, createTooManyRowsError } from '../importErrors';
import { cleanText } from './readTable';

/** Stops rules that search for a long time and match nothing, such as every February 30. */
const PARSE_TIMEOUT_MS = 8000;
const EXPANSION_RANGE = { from: new Date('1970-01-01'), to: new Date('2200-01-01') };
const MILLISECONDS_BY_FREQUENCY: Record<string, number> = { DAILY: 86_400_000, WEEKLY: 604_800_000 };
const SUB_DAILY_PATTERN = /FREQ=(HOURLY|MINUTELY|SECONDLY)|BY(HOUR|MINUTE|SECOND)=\d+,/;
const FLOATING_TIME_PATTERN = /^(DTSTART|DTEND|EXDATE|RECURRENCE-ID)(?:;VALUE=DATE-TIME)?:(?=\d{8}T\d{6}(?!Z))/gm;

export interface CalendarOccurrence {
    /** The number of the calendar entry, which all occurrences of a series share. */
    rowNumber: number;
    summary: string;
    description: string;
    location: string;
    geo: { lat: number; lon: number } | undefined;
    start: DateTime;
    end: DateTime;
    isAllDay: boolean;
    isCancelled: boolean;
    hasUnknownTimeZone: boolean;
    hasExtraDates: boolean;
}

export function isCalendarText(text: string): boolean {
    return /^\s*BEGIN:VCALENDAR/i.test(text);
}

function readText(value: ParameterValue | undefined): string {
    return cleanText(String((typeof value === 'object' ? value.val : value) ?? ''));
}

/** Refuses from the rule alone where it can, since expanding thousands of occurrences is slow. */
function assertBoundedRule({ rrule, start, summary }: VEvent, rowNumber: number, earlierCount: number): void {
    if (!rrule) return;
    const { freq, count, until, interval = 1 } = rrule.options as { freq: string; count?: number; until?: Date; interval?: number };
    if (!count && !until) {
        const details = { rowNumber, title: readText(summary) };
        throw new ApiError(413, 'IMPORT_ENDLESS_EVENT', `RRULE of rowNumber=${rowNumber} has no COUNT or UNTIL`, details);
    }
    if (SUB_DAILY_PATTERN.test(rrule.toString())) throw createTooManyRowsError();
    const periodMs = (MILLISECONDS_BY_FREQUENCY[freq] ?? Infinity) * interval;
    assertRowCount(earlierCount + (count ?? (Number(until) - Number(start)) / periodMs));
}

function createOccurrence(instance: EventInstance, rowNumber: number, timeZone: string): CalendarOccurrence {
    const { event, isFullDay } = instance;
    const hasUnknownTimeZone = !isFullDay && !Info.normalizeZone(event.start.tz ?? 'utc').isValid;
    // node-ical returns an all-day date, and a time in an unknown zone, as the server's local time.
    const convertDate = (date: Date): DateTime =>
        DateTime.fromJSDate(date).setZone(timeZone, { keepLocalTime: isFullDay || hasUnknownTimeZone });
    return {
        rowNumber,
        summary: readText(instance.summary),
        description: readText(event.description),
        location: readText(event.location),
        geo: event.geo,
        start: convertDate(instance.start),
        end: convertDate(instance.end),
        isAllDay: isFullDay,
        isCancelled: event.status === 'CANCELLED',
        hasUnknownTimeZone,
        hasExtraDates: 'rdate' in event,
    };
}

function expandCalendar(text: string, timeZone: string): CalendarOccurrence[] {
    assertRowCount(text.match(/^BEGIN:VEVENT/gim)?.length ?? 0);
    // Lines are unfolded before they are trimmed, because a fold can follow a space that belongs to the value.
    const lines = text
        .replace(/\r\n?/g, '\n')
        .replace(/\n[ \t]/g, '')
        .split('\n')
        .map((line) => line.trim());
    if (!lines.includes('END:VCALENDAR')) throw new Error('END:VCALENDAR is missing');
    // A time without a zone means the team's, where node-ical would assume the server's.
    const calendar = ical.sync.parseICS(lines.join('\n').replace(FLOATING_TIME_PATTERN, `$1;TZID=${timeZone}:`));
    const events = Object.values(calendar).filter((component) => component?.type === 'VEVENT');

    const occurrences: CalendarOccurrence[] = [];
    for (const [index, event] of events.entries()) {
        const rowNumber = index + 1;
        if (!(event.start instanceof Date)) {
            throw new ApiError(422, 'IMPORT_UNDATED_EVENT', `DTSTART of rowNumber=${rowNumber} is not a date`, { rowNumber });
        }
        assertBoundedRule(event, rowNumber, occurrences.length);
        assertRowCount(occurrences.length + (event.rrule?.all((_, count) => count <= MAX_IMPORT_ROW_COUNT).length ?? 1));
        const instances = ical.expandRecurringEvent(event, EXPANSION_RANGE);
        occurrences.push(...instances.map((instance) => createOccurrence(instance, rowNumber, timeZone)));
    }
    return occurrences;
}

/** Returns each occurrence of each event, with times in `timeZone`. */
export function readCalendar(text: string, timeZone: string): CalendarOccurrence[] {
    try {
        // `vm` serves only as a timeout on synchronous code.
        return runInNewContext('expand()', { expand: () => expandCalendar(text, timeZone) }, { timeout: PARSE_TIMEOUT_MS });
    } catch (error) {
        throw convertParserError(error, 'iCalendar');
    }
}
