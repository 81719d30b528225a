import { DateTime } from 'luxon';

const PARSE_OPTIONS = { zone: 'utc', locale: 'en-US' };
const MAX_DATE_LENGTH = 40;
const EXCEL_EPOCH = DateTime.utc(1899, 12, 30);
const WEEKDAY_PATTERN = /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b/i;

/** Formats apply after each separator is replaced by a space. Numeric dates are month first. */
const MONTH_DAY_FORMATS = ['M d', 'MMM d', 'MMMM d', 'd MMM', 'd MMMM'];
const DATE_FORMATS = [...MONTH_DAY_FORMATS.map((format) => `${format} yy`), 'yyyy M d', 'yyyyMMdd'];

function parseWithFormats(text: string, formats: readonly string[]): DateTime | null {
    if (text.length > MAX_DATE_LENGTH) return null;
    const words = text
        .replace(WEEKDAY_PATTERN, '')
        .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
        .replace(/\bsept\b/i, 'sep')
        .replace(/[^\p{L}\p{N}]+/gu, ' ')
        .trim();
    for (const format of formats) {
        const date = DateTime.fromFormat(words, format, PARSE_OPTIONS);
        if (date.isValid) return date;
    }
    return null;
}

/** Parses a calendar date with a year, or an Excel serial number. The result is midnight UTC. */
export function parseDate(text: string): DateTime | null {
    return /^\d{5}$/.test(text) ? EXCEL_EPOCH.plus({ days: Number(text) }) : parseWithFormats(text, DATE_FORMATS);
}

/** Parses a date without a year as its occurrence nearest to `today`. */
export function parseYearlessDate(text: string, today: DateTime): DateTime | null {
    const formats = MONTH_DAY_FORMATS.map((format) => `${format} yyyy`);
    const getDistance = (date: DateTime): number => Math.abs(date.toMillis() - today.toMillis());
    const candidates = [-1, 0, 1].flatMap((offset) => parseWithFormats(`${text} ${today.year + offset}`, formats) ?? []);
    return candidates.sort((first, second) => getDistance(first) - getDistance(second))[0] ?? null;
}
