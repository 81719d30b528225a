import { runInNewContext } from 'node:vm';
import { DateTime, Info } from 'luxon';
import ical, { type EventInstance, type ParameterValue, type VEvent } from 'node-ical';
import { ApiError } from '../../../errors';
import { cleanText } from '../cellText';
import { assertRowCount, convertParserError } from '../importErrors';
import { decodeText } from './decodeText';

/** Stops rules that search for a long time and match nothing, such as every February 30. */
const RULE_TIMEOUT_MS = 2000;
const SIGNATURE_BYTE_COUNT = 256;
const EXPANSION_RANGE = { from: new Date('1970-01-01'), to: new Date('2200-01-01') };
const DAY_MS = 86_400_000;
const DAYS_BY_FREQUENCY: Record<string, number> = { DAILY: 1, WEEKLY: 7, MONTHLY: 30, YEARLY: 365 };
const SUB_DAILY_PATTERN = /FREQ=(HOURLY|MINUTELY|SECONDLY)|BY(HOUR|MINUTE|SECOND)=\d+,/;
const FLOATING_TIME_PATTERN = /^(DTSTART|DTEND|EXDATE|RECURRENCE-ID)(?:;VALUE=DATE-TIME)?:(?=\d{8}T\d{6}(?!Z))/gm;

type RuleOptions = { freq?: string; count?: number; until?: Date; interval?: number; byDay?: string[] };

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

export function isCalendarFile(file: Buffer): boolean {
    return /^\s*BEGIN:VCALENDAR/i.test(decodeText(file.subarray(0, SIGNATURE_BYTE_COUNT)));
}

function readText(value: ParameterValue | undefined): string {
    return cleanText(String((typeof value === 'object' ? value.val : value) ?? ''));
}

/** Estimates from the rule alone, since expanding thousands of occurrences is slow. Throws if the rule has no end. */
function estimateOccurrenceCount({ rrule, start, summary }: VEvent, rowNumber: number): number {
    if (!(start instanceof Date)) {
        throw new ApiError(422, 'IMPORT_UNDATED_EVENT', `DTSTART of rowNumber=${rowNumber} is not a date`, { rowNumber });
    }
    if (!rrule) return 1;
    const { freq = '', count, until, interval = 1, byDay } = rrule.options as RuleOptions;
    if (!count && !until) {
        const details = { rowNumber, title: readText(summary) };
        throw new ApiError(413, 'IMPORT_ENDLESS_EVENT', `RRULE of rowNumber=${rowNumber} has no COUNT or UNTIL`, details);
    }
    if (SUB_DAILY_PATTERN.test(rrule.toString())) return Infinity;
    const periodCount = (Number(until) - Number(start)) / DAY_MS / (DAYS_BY_FREQUENCY[freq] ?? 1) / interval;
    return count ?? Math.max(1, periodCount * (freq === 'WEEKLY' ? (byDay?.length ?? 1) : 1));
}

function expandEvent(event: VEvent, rowNumber: number): EventInstance[] {
    const expand = (): EventInstance[] => ical.expandRecurringEvent(event, EXPANSION_RANGE);
    if (!event.rrule) return expand();
    try {
        // `vm` serves only as a timeout on synchronous code.
        return runInNewContext('expand()', { expand }, { timeout: RULE_TIMEOUT_MS });
    } catch {
        const message = `RRULE of rowNumber=${rowNumber} was not expanded within RULE_TIMEOUT_MS=${RULE_TIMEOUT_MS}`;
        throw new ApiError(422, 'IMPORT_UNREADABLE_REPEAT', message, { rowNumber, title: readText(event.summary) });
    }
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

function parseEvents(text: string, timeZone: string): VEvent[] {
    assertRowCount(text.match(/^BEGIN:VEVENT/gim)?.length ?? 0);
    // Lines are unfolded before they are trimmed, because a fold can follow a space that belongs to the value.
    const unfoldedText = text.replace(/\n[ \t]/g, '');
    const lines = unfoldedText.split('\n').map((line) => line.trim());
    if (!lines.includes('END:VCALENDAR')) throw new Error('END:VCALENDAR is missing');
    // A time without a zone means the team's, where node-ical would assume the server's.
    const calendar = ical.sync.parseICS(lines.join('\n').replace(FLOATING_TIME_PATTERN, `$1;TZID=${timeZone}:`));
    return Object.values(calendar).filter((component) => component?.type === 'VEVENT');
}

/** Returns each occurrence of each event, with times in `timeZone`. */
export function readCalendar(text: string, timeZone: string): CalendarOccurrence[] {
    try {
        const events = parseEvents(text, timeZone);
        assertRowCount(events.reduce((sum, event, index) => sum + estimateOccurrenceCount(event, index + 1), 0));
        const occurrences: CalendarOccurrence[] = [];
        for (const [index, event] of events.entries()) {
            const instances = expandEvent(event, index + 1);
            assertRowCount(occurrences.length + instances.length);
            occurrences.push(...instances.map((instance) => createOccurrence(instance, index + 1, timeZone)));
        }
        return occurrences;
    } catch (error) {
        throw convertParserError(error, 'iCalendar');
    }
}
