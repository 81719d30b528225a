// Converts both kinds of schedule file to one form.
import { competitionKindSchema } from '@homestand/shared/schemas/competition';
import type { ScheduleRow } from '@homestand/shared/schemas/import';
import type { DateTime } from 'luxon';
import { isBlank, normalizeKey, parseFlag, readCell } from '../cellText';
import { decodeText } from '../files/decodeText';
import { isCalendarFile, readCalendar, type CalendarOccurrence } from '../files/readCalendar';
import { readTable, type TableRow } from '../files/readTable';
import type { EventDescription } from './classifyEvents';
import { parseArrivalMinutes, parseEventTime, type EventTime } from './parseEventTime';

const HEADERS = {
    date: ['startdate', 'date', 'gamedate', 'eventdate', 'matchdate', 'datetime', 'dateandtime', 'startdatetime', 'when', 'day'],
    time: ['starttime', 'time', 'gametime', 'eventtime', 'start', 'starts', 'begin', 'firstpitch'],
    endDate: ['enddate', 'enddatetime'],
    endTime: ['endtime', 'end', 'ends', 'finish', 'until'],
    duration: ['duration', 'length', 'durationminutes', 'minutes', 'durationhours'],
    arrival: ['arriveearly', 'arrivalminutes', 'arrivaltime', 'arrival'],
    type: ['eventtype', 'type', 'gametype', 'kind', 'category', 'activity'],
    title: ['title', 'eventname', 'name', 'event', 'subject', 'summary', 'matchup', 'game'],
    opponent: ['opponentname', 'opponent', 'opponents', 'opp', 'opposingteam', 'vs', 'versus', 'against'],
    firstTeam: ['team1name', 'team1'],
    secondTeam: ['team2name', 'team2'],
    homeAway: ['homeoraway', 'homeaway', 'ha', 'homevisitor', 'team1ishome', 'ishome'],
    homeTeam: ['hometeam', 'hometeamname', 'home'],
    awayTeam: ['awayteam', 'awayteamname', 'visitingteam', 'visitorteam', 'away', 'visitor', 'visitors'],
    location: ['locationname', 'location', 'venue', 'venuename', 'facility', 'ballpark', 'park', 'place', 'where', 'site'],
    field: ['field', 'fieldname', 'diamond', 'locationdetails'],
    address: ['locationaddress', 'address', 'venueaddress'],
    lat: ['latitude', 'lat'],
    lng: ['longitude', 'lng', 'lon'],
    competition: ['competition', 'tournament'],
    competitionKind: ['competitiontype'],
    status: ['status', 'gamestatus'],
    isCancelled: ['cancelled', 'canceled'],
    notes: ['notes', 'note', 'description', 'comments', 'details'],
};
type Cells = TableRow<keyof typeof HEADERS>;

const CANCELLATION_WORD_PATTERN = /\b(?:cancell?ed|postponed|rained out|rainout)\b/i;
/** Matches "Cancelled" and "CANCELED - Hawks vs Otters", but not a title that only starts with such a word. */
const CANCELLED_PATTERN = new RegExp(`^\\W*${CANCELLATION_WORD_PATTERN.source}(?! ?[a-z])`, 'i');
const ACTIVE_STATUS_PATTERN = /^(scheduled|confirmed|active|published|upcoming|final|played|completed?)$/i;
const NUMERIC_DATE_PATTERN = /^(?:[a-z]+,? )?(\d{1,2})(?:\/\d|[.-]\d{1,2}[.-]\d)/i;
const MONTH_COUNT = 12;
const HOME_PATTERN = /^(h|home|vs|1|y|yes|true)$/;
const AWAY_PATTERN = /^(a|away|v|visitors?|at|0|n|no|false)$/;

type EventDetails = Pick<
    ScheduleRow,
    'locationName' | 'locationAddress' | 'lat' | 'lng' | 'arrivalMinutes' | 'competitionName' | 'competitionKind' | 'notes'
>;

export interface ScheduleEntry {
    rowNumber: number;
    skipReason: string | null;
    description: EventDescription;
    time: EventTime;
    details: EventDetails;
    warnings: string[];
}

function readCoordinates(latText: string, lngText: string, warnings: string[]): Pick<ScheduleRow, 'lat' | 'lng'> {
    const parseDegrees = (text: string): number => Number(text.replace(',', '.').replace('−', '-') || Number.NaN);
    const [lat, lng] = [parseDegrees(latText), parseDegrees(lngText)];
    if (Math.abs(lat) <= 90 && Math.abs(lng) <= 180) return { lat, lng };
    if (!isBlank(latText) || !isBlank(lngText)) warnings.push(`The map pin “${latText}, ${lngText}” was left out.`);
    return { lat: null, lng: null };
}

function parseCompetitionKind(text: string): ScheduleRow['competitionKind'] | null {
    return competitionKindSchema.safeParse(normalizeKey(text)).data ?? null;
}

function parseHomeAway(text: string): ScheduleRow['homeAway'] {
    const key = normalizeKey(text.replace('@', 'at'));
    if (HOME_PATTERN.test(key)) return 'home';
    return AWAY_PATTERN.test(key) ? 'away' : null;
}

function describeRow(cells: Cells, warnings: string[]): EventDescription {
    const { type, title, opponent, firstTeam, secondTeam, homeTeam, awayTeam } = cells;
    // Beside an opponent, a column named "Home" says yes or no.
    const sideText = cells.homeAway || (opponent && !awayTeam ? homeTeam : '');
    const homeAway = readCell(sideText, parseHomeAway, `“${sideText}” isn’t home or away.`, warnings);
    if (Boolean(homeTeam) !== Boolean(awayTeam) && !opponent && !type && !title) {
        warnings.push(`“${homeTeam || awayTeam}” is the only team listed. Check the type and the opponent.`);
    }
    if (!firstTeam || !secondTeam) return { type, title, opponent: opponent || secondTeam, homeAway, homeTeam, awayTeam };
    const [home, away] = homeAway === 'away' ? [secondTeam, firstTeam] : [firstTeam, secondTeam];
    return { type, title, opponent, homeAway, homeTeam: home, awayTeam: away };
}

function findSkipReason(cells: Cells): string | null {
    const { isCancelled, status, title } = cells;
    if (parseFlag(isCancelled) || [isCancelled, status, title].some((text) => CANCELLED_PATTERN.test(text))) return 'Cancelled.';
    if ([cells.opponent, cells.homeTeam, cells.awayTeam].some((name) => /^bye$/i.test(name))) return 'A bye, with no game.';
    return /\d[\s\S]*\d/.test(cells.date + cells.time) || cells.opponent || cells.awayTeam ? null : 'No date, so not an event.';
}

/** The word can mean that the event is off, as in "vs Otters (postponed)", or that it makes up for one that was. */
function listCancellationWarnings(text: string): string[] {
    const [word] = text.match(CANCELLATION_WORD_PATTERN) ?? [];
    return word ? [`It says “${word}”. Check that it’s still on.`] : [];
}

function readDetails(cells: Cells, start: DateTime | null, warnings: string[]): EventDetails {
    const { location, field, address, arrival, competition, competitionKind } = cells;
    const fieldNote = location && field && (/^\w{1,2}$/.test(field) ? `Field ${field}` : field);
    const parseArrival = (text: string): number | null => parseArrivalMinutes(text, start);
    const kindWarning = `“${competitionKind}” isn’t league, tournament or friendly, so league was assumed.`;
    return {
        locationName: location || field || address || null,
        locationAddress: address,
        ...readCoordinates(cells.lat, cells.lng, warnings),
        arrivalMinutes: readCell(arrival, parseArrival, `The arrival time “${arrival}” was left out.`, warnings) || null,
        competitionName: competition || null,
        competitionKind: readCell(competitionKind, parseCompetitionKind, kindWarning, warnings) ?? 'league',
        notes: [fieldNote, cells.notes].filter(Boolean).join('\n'),
    };
}

function convertTableRow(cells: Cells, today: DateTime<true>): ScheduleEntry {
    const { rowNumber, status, isCancelled, title, opponent, homeTeam, awayTeam, firstTeam, secondTeam } = cells;
    const descriptionText = [title, opponent, homeTeam, awayTeam, firstTeam, secondTeam].join();
    const warnings = [...cells.warnings, ...listCancellationWarnings(descriptionText)];
    const time = parseEventTime(cells, today, warnings);
    if (!isBlank(status) && !ACTIVE_STATUS_PATTERN.test(status))
        warnings.push(`Its status is “${status}”. Check that it’s still on.`);
    readCell(isCancelled, parseFlag, `Its cancelled column says “${isCancelled}”. Check that it’s still on.`, warnings);
    return {
        rowNumber,
        skipReason: findSkipReason(cells),
        description: describeRow(cells, warnings),
        time,
        details: readDetails(cells, time.start, warnings),
        warnings,
    };
}

/** One date such as 17/04 shows that the file puts the day first, which makes 03/04 doubtful although it can be read. */
function flagAmbiguousDates(table: Cells[]): Cells[] {
    const getFirstNumber = ({ date, time }: Cells): number => Number((date || time).match(NUMERIC_DATE_PATTERN)?.[1]);
    if (!table.some((cells) => getFirstNumber(cells) > MONTH_COUNT)) return table;
    const warning = 'Other dates in this file have the day first, but this one was read with the month first. Check it.';
    return table.map((cells) =>
        getFirstNumber(cells) <= MONTH_COUNT ? { ...cells, warnings: [...cells.warnings, warning] } : cells
    );
}

function convertOccurrence(occurrence: CalendarOccurrence): ScheduleEntry {
    const { rowNumber, summary, start, end, geo, isAllDay } = occurrence;
    const [locationName, ...addressParts] = occurrence.location.split(/ ?\n ?|, (?=\d)/);
    const warnings = [
        isAllDay ? 'It’s an all-day entry.' : '',
        occurrence.hasUnknownTimeZone ? 'Its time zone isn’t known, so the team’s was assumed.' : '',
        end >= start ? '' : 'It gives no end after the start. Check the end time.',
        occurrence.hasExtraDates ? 'It lists extra dates, which you’ll need to add yourself.' : '',
        ...listCancellationWarnings(summary),
    ].filter(Boolean);
    return {
        rowNumber,
        skipReason: occurrence.isCancelled || CANCELLED_PATTERN.test(summary) ? 'Cancelled.' : null,
        description: { type: '', title: summary.replace(/\s+/g, ' '), opponent: '', homeAway: null, homeTeam: '', awayTeam: '' },
        time: { date: start.toISODate(), start: isAllDay ? null : start, end: !isAllDay && end > start ? end : null },
        details: {
            locationName: locationName || null,
            locationAddress: addressParts.join(', '),
            ...readCoordinates(String(geo?.lat ?? ''), String(geo?.lon ?? ''), warnings),
            arrivalMinutes: null,
            competitionName: null,
            competitionKind: 'league',
            notes: occurrence.description,
        },
        warnings,
    };
}

/** `today` is in the team's time zone. */
export async function readScheduleEntries(file: Buffer, today: DateTime<true>): Promise<ScheduleEntry[]> {
    if (isCalendarFile(file)) return readCalendar(decodeText(file), today.zoneName).map(convertOccurrence);
    const table = await readTable(file, {
        name: 'schedule',
        headers: HEADERS,
        keyFields: ['date', 'time'],
        freeTextFields: ['notes'],
    });
    return flagAmbiguousDates(table).map((cells) => convertTableRow(cells, today));
}
