import { eventInputSchema } from '@homestand/shared/schemas/event';
import type { ScheduleRow } from '@homestand/shared/schemas/import';
import { DateTime, type DateTimeMaybeValid } from 'luxon';
import { readCell } from '../cellText';
import { parseDate, parseYearlessDate } from '../parseDate';

/** Without AM or PM, an hour from 1 to this one is taken as PM. */
const LAST_ASSUMED_PM_HOUR = 7;
const MAXIMUM_DURATION_IN_HOURS = 12;
const MINUTES_PER_HALF_DAY = 720;
const US_TIME_ZONES: Record<string, string> = {
    e: 'America/New_York',
    c: 'America/Chicago',
    m: 'America/Denver',
    p: 'America/Los_Angeles',
};

const CLOCK_PATTERN =
    /^(\d{1,2})(?:[:.h]?([0-5]\d))?(?::\d\d(?:\.\d+)?)? ?(?:([ap])\.? ?m?\.?)?(?: ?(?:([ecmp])[sd]?t|(z|utc|gmt)|([+-]\d\d:?\d\d)))?$/i;
const TIME_START_PATTERN = /(?:(?<=\d)T|,? (?:at |@ ?)?)(?=\d{1,2}(?::\d\d| ?[ap]\.?m\b))/i;
const RANGE_SEPARATOR_PATTERN = / ?(?:[-–—]|\bto\b) ?/i;
/** Spreadsheets append this to a date that has no time. */
const MIDNIGHT_PATTERN = /^(0?0:00(:00)?|12:00(:00)? AM)$/i;
const UNKNOWN_TIME_PATTERN = /^(tb[ad]|all day|)$/i;

interface TimeCells {
    date: string;
    time: string;
    endDate: string;
    endTime: string;
    duration: string;
}

/** `end` is null if the file gives neither an end nor a duration. */
export interface EventTime extends Pick<ScheduleRow, 'date'> {
    start: DateTime | null;
    end: DateTime | null;
}

interface Clock {
    hour: number;
    minute: number;
    /** False if the text could mean AM or PM. */
    isExact: boolean;
    zone: string | undefined;
}

function parseClock(text: string): Clock | null {
    const [, hourText, minuteText = '0', meridiem, usZone, utc, offset] =
        text.replace(/^(12 )?noon$/i, '12 PM').match(CLOCK_PATTERN) ?? [];
    const hour = Number(hourText);
    if (!hourText || hour > (meridiem ? 12 : 23)) return null;
    return {
        hour: meridiem ? (hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : hour,
        minute: Number(minuteText),
        isExact: Boolean(meridiem) || hour > 12 || hourText.startsWith('0'),
        zone: usZone ? US_TIME_ZONES[usZone.toLowerCase()] : (offset ?? utc) && `UTC${offset?.replace(/:?(\d\d)$/, ':$1') ?? ''}`,
    };
}

/** Separates "3/13/2027 10:00 AM" into its date and its time. Either can be empty. */
function splitDateTime(text: string): [date: string, time: string] {
    const match = /^\d{1,2}(?::\d\d| ?[ap]\.?m\b)/i.test(text) ? null : text.match(TIME_START_PATTERN);
    if (match?.index) return [text.slice(0, match.index), text.slice(match.index + match[0].length)];
    return parseDate(text) ? [text, ''] : ['', text];
}

/** Reads "120", "1:45", "1.5", "90 min" or "1h 30m" as minutes. A bare number up to 12 is hours. */
function parseMinutes(text: string): number | null {
    const [, clockHours, clockMinutes] = text.match(/^(\d{1,2}):([0-5]\d)(?::00)?$/) ?? [];
    if (clockHours) return Number(clockHours) * 60 + Number(clockMinutes);
    const decimalText = text.replace(',', '.');
    if (/^\d{1,4}(\.\d+)?$/.test(decimalText)) {
        const value = Number(decimalText);
        return Math.round(value > MAXIMUM_DURATION_IN_HOURS ? value : value * 60);
    }
    const [match, hours = 0, minutes = 0] =
        decimalText.match(/^(?:(\d{1,2}(?:\.\d+)?) ?h[a-z]*\.? ?)?(?:(\d{1,4}) ?(?:m[a-z]*\.?)?)?$/i) ?? [];
    return match ? Math.round(Number(hours) * 60 + Number(minutes)) : null;
}

function combineDateAndClock({ year, month, day }: DateTime, { hour, minute, zone }: Clock, timeZone: string): DateTimeMaybeValid {
    return DateTime.fromObject({ year, month, day, hour, minute }, { zone: zone ?? timeZone }).setZone(timeZone);
}

function readDate(text: string, today: DateTime, warnings: string[]): DateTime | null {
    const date = parseDate(text);
    if (date) return date;
    const nearestDate = parseYearlessDate(text, today);
    if (nearestDate) warnings.push(`“${text}” has no year, so ${nearestDate.year} was assumed.`);
    else warnings.push(text ? `“${text}” isn’t a date with the month first, like 4/17/2027.` : 'The file gives no date.');
    return nearestDate;
}

/** An exact end decides the start's half of the day, as in "5:30-7:00 PM". */
function resolveStartClock(text: string, endClock: Clock | null, warnings: string[]): Clock | null {
    const clock = parseClock(text);
    if (!clock) warnings.push(UNKNOWN_TIME_PATTERN.test(text) ? 'The file gives no time.' : `“${text}” isn’t a time like 5:30 PM.`);
    if (!clock || clock.isExact || clock.hour === 12) return clock;
    const afternoonClock = { ...clock, hour: clock.hour + 12 };
    if (endClock?.isExact) return afternoonClock.hour <= endClock.hour ? afternoonClock : clock;
    if (clock.hour > LAST_ASSUMED_PM_HOUR) return clock;
    warnings.push(`“${text}” has no AM or PM, so PM was assumed.`);
    return afternoonClock;
}

function resolveEnd(start: DateTime, endDate: DateTime, clock: Clock, timeZone: string): DateTime | null {
    const end = combineDateAndClock(endDate, clock, timeZone);
    const candidates = clock.isExact ? [end, ...(clock.hour === 0 ? [end.plus({ days: 1 })] : [])] : [end, end.plus({ hours: 12 })];
    return candidates.find((candidate) => candidate > start) ?? null;
}

/** `zone` applies to an end time that names none. An end time has priority over a duration. */
function readEnd(
    start: DateTime<true>,
    zone: Clock['zone'],
    { endDate, endTime, duration }: Omit<TimeCells, 'date' | 'time'>,
    warnings: string[]
): DateTime | null {
    const parseEndDate = (text: string): DateTime | null => parseDate(text) ?? parseYearlessDate(text, start);
    const date = readCell(endDate, parseEndDate, `“${endDate}” isn’t an end date like 4/17/2027.`, warnings) ?? start;
    const parseEndTime = (text: string): DateTime | null => {
        const clock = parseClock(text);
        return clock && resolveEnd(start, date, { ...clock, zone: clock.zone ?? zone }, start.zoneName);
    };
    const parseDuration = (text: string): DateTime | null => {
        const minutes = parseMinutes(text);
        return minutes ? start.plus({ minutes }) : null;
    };
    const formatWarning = (text: string): string => `“${text}” gives no end after the start. Check the end time.`;
    const clockEnd = readCell(endTime, parseEndTime, formatWarning(endTime), warnings);
    const durationEnd = readCell(duration, parseDuration, formatWarning(duration), warnings);
    const end = clockEnd ?? durationEnd;
    if (!end && date.toISODate() !== start.toISODate()) warnings.push(`The end date “${endDate}” has no time. Check the end.`);
    return end;
}

/** `today` is in the team's time zone, which applies to each time that names no zone. */
export function parseEventTime(cells: TimeCells, today: DateTime<true>, warnings: string[]): EventTime {
    const [dateCellDate, dateCellTime] = splitDateTime(cells.date);
    const [timeCellDate, timeCellTime] = splitDateTime(cells.time);
    const timeText = timeCellTime || (dateCellDate && dateCellTime.replace(MIDNIGHT_PATTERN, ''));
    const isOffset = parseClock(timeText) !== null && /:\d\d:\d\d[.\d]*[+-]|T\d/.test(cells.date + cells.time + timeText);
    const [startText = '', rangeEndText = ''] = isOffset ? [timeText] : timeText.split(RANGE_SEPARATOR_PATTERN);
    const [endCellDate, endCellTime] = splitDateTime(cells.endTime);
    const [endDateCellDate, endDateCellTime] = splitDateTime(cells.endDate);
    const endText = endCellTime || (endDateCellDate && endDateCellTime.replace(MIDNIGHT_PATTERN, '')) || rangeEndText;

    const date = readDate(dateCellDate || cells.date || timeCellDate, today, warnings);
    const endClock = parseClock(endText);
    const startClock = resolveStartClock(startText, endClock, warnings);
    const start = date && startClock && combineDateAndClock(date, startClock, today.zoneName);
    if (!start?.isValid) return { date: date?.toISODate() ?? null, start: null, end: null };

    const endCells = { endDate: endDateCellDate || cells.endDate || endCellDate, endTime: endText, duration: cells.duration };
    const end = readEnd(start, startClock?.zone, endCells, warnings);
    return { date: start.toISODate(), start, end };
}

/** Reads minutes before the start ("30", "0:30", "1 hour early") or a time of day ("9:30 AM"). Zero is no early arrival. */
export function parseArrivalMinutes(text: string, start: DateTime | null): number | null {
    const lengthText = text.replace(/ (early|before|prior)\b.*/i, '');
    const clock = /^(?!0?0:)\d+:|[ap]\.?m/i.test(text) ? parseClock(text) : null;
    const clockMinutes =
        start && clock && ((start.hour - clock.hour + 24) * 60 + start.minute - clock.minute) % MINUTES_PER_HALF_DAY;
    // `parseMinutes` would take a small bare number for hours.
    const lengthMinutes = /^\d+([.,]\d+)?$/.test(lengthText) ? Number(lengthText.replace(',', '.')) : parseMinutes(lengthText);
    const minutes = clock ? clockMinutes : lengthMinutes;
    return minutes === 0 ? 0 : (eventInputSchema.shape.arrivalMinutes.safeParse(minutes).data ?? null);
}
