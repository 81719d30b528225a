import { DateTime, type TokenParser } from 'luxon';

const PARSE_OPTIONS = { zone: 'utc', locale: 'en-US' };
const MAXIMUM_DATE_LENGTH = 40;
const EXCEL_EPOCH = DateTime.utc(1899, 12, 30);
const WEEKDAY_PATTERN = /\b(mon|tues?|wed(nes)?|thu(rs?)?|fri|sat(ur)?|sun)(day)?\b/i;

/** Formats apply after each separator is replaced by a space. Numeric dates are month first. */
const MONTH_DAY_FORMATS = ['M d', 'MMM d', 'MMMM d', 'd MMM', 'd MMMM'];
const buildParsers = (formats: string[]): TokenParser[] =>
    formats.map((format) => DateTime.buildFormatParser(format, PARSE_OPTIONS));
const DATE_PARSERS = buildParsers([...MONTH_DAY_FORMATS.map((format) => `${format} yy`), 'yyyy M d', 'yyyyMMdd']);
const FULL_YEAR_PARSERS = buildParsers(MONTH_DAY_FORMATS.map((format) => `${format} yyyy`));

function applyParsers(text: string, parsers: readonly TokenParser[]): DateTime | null {
    if (text === '' || text.length > MAXIMUM_DATE_LENGTH) return null;
    const words = text
        .replace(WEEKDAY_PATTERN, '')
        .replace(/(?<=\d)(st|nd|rd|th)\b/i, '')
        .replace(/\bsept\b/i, 'sep')
        .replace(/[^\p{L}\p{N}]+/gu, ' ')
        .trim();
    for (const parser of parsers) {
        const date = DateTime.fromFormatParser(words, parser, PARSE_OPTIONS);
        if (date.isValid) return date;
    }
    return null;
}

/** Parses a calendar date with a year, or an Excel serial number. The result is midnight UTC. */
export function parseDate(text: string): DateTime | null {
    return /^\d{5}$/.test(text) ? EXCEL_EPOCH.plus({ days: Number(text) }) : applyParsers(text, DATE_PARSERS);
}

/** Parses a date without a year as its occurrence nearest to `today`. */
export function parseYearlessDate(text: string, today: DateTime): DateTime | null {
    const getDistance = (date: DateTime): number => Math.abs(date.toMillis() - today.toMillis());
    const candidates = [-1, 0, 1].flatMap((offset) => applyParsers(`${text} ${today.year + offset}`, FULL_YEAR_PARSERS) ?? []);
    return candidates.sort((first, second) => getDistance(first) - getDistance(second))[0] ?? null;
}
