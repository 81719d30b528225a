// Converts both kinds of schedule file to one form.
import type { ScheduleRow } from '@homestand/shared/schemas/import';
import type { DateTime } from 'luxon';
import { decodeText } from '../files/decodeText';
import { isCalendarFile, readCalendar, type CalendarOccurrence } from '../files/readCalendar';
import { normalizeKey, readTable, type TableRow } from '../files/readTable';
import { mapInBatches } from '../mapInBatches';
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

/** Matches "Cancelled" and "CANCELED - Hawks vs Otters", but not a title that only starts with such a word. */
const CANCELLED_PATTERN = /^\W*(cancell?ed|postponed|rained out|rainout)(?! ?[a-z])/i;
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
}

function parseCoordinates(lat: unknown, lng: unknown): Pick<ScheduleRow, 'lat' | 'lng'> {
    const isValid = lat !== '' && lng !== '' && Math.abs(Number(lat)) <= 90 && Math.abs(Number(lng)) <= 180;
    return isValid ? { lat: Number(lat), lng: Number(lng) } : { lat: null, lng: null };
}

function parseHomeAway(text: string): ScheduleRow['homeAway'] {
    const key = normalizeKey(text.replace('@', 'at'));
    if (HOME_PATTERN.test(key)) return 'home';
    return AWAY_PATTERN.test(key) ? 'away' : null;
}

function describeRow({ type, title, opponent, firstTeam, secondTeam, homeTeam, awayTeam, ...cells }: Cells): EventDescription {
    const homeAway = parseHomeAway(cells.homeAway);
    if (!firstTeam || !secondTeam) return { type, title, opponent: opponent || secondTeam, homeAway, homeTeam, awayTeam };
    const [home, away] = homeAway === 'away' ? [secondTeam, firstTeam] : [firstTeam, secondTeam];
    return { type, title, opponent, homeAway, homeTeam: home, awayTeam: away };
}

function findSkipReason(cells: Cells): string | null {
    const isMarkedCancelled = /^(y|yes|true|1)$/i.test(cells.isCancelled);
    if (isMarkedCancelled || [cells.status, cells.title].some((text) => CANCELLED_PATTERN.test(text))) return 'Cancelled.';
    if ([cells.opponent, cells.homeTeam, cells.awayTeam].some((name) => /^bye$/i.test(name))) return 'A bye, with no game.';
    return /\d[\s\S]*\d/.test(cells.date + cells.time) || cells.opponent || cells.awayTeam ? null : 'No date, so not an event.';
}

function convertTableRow(cells: Cells, today: DateTime<true>): ScheduleEntry {
    const { rowNumber, location, field, address, competition } = cells;
    const fieldNote = location && field && (/^\w{1,2}$/.test(field) ? `Field ${field}` : field);
    const time = parseEventTime(cells, today);
    const arrivalMinutes = parseArrivalMinutes(cells.arrival, time.start);
    const isArrivalLost = arrivalMinutes === null && /[1-9]/.test(cells.arrival);
    const arrivalWarnings = isArrivalLost ? [`The arrival time “${cells.arrival}” was left out.`] : [];
    const competitionKind = (['tournament', 'friendly'] as const).find((kind) => kind === normalizeKey(cells.competitionKind));
    return {
        rowNumber,
        skipReason: findSkipReason(cells),
        description: describeRow(cells),
        time: { ...time, warnings: [...time.warnings, ...arrivalWarnings] },
        details: {
            locationName: location || field || address || null,
            locationAddress: address,
            ...parseCoordinates(cells.lat, cells.lng),
            arrivalMinutes,
            competitionName: competition || null,
            competitionKind: competitionKind ?? 'league',
            notes: [fieldNote, cells.notes].filter(Boolean).join('\n'),
        },
    };
}

function convertOccurrence(occurrence: CalendarOccurrence): ScheduleEntry {
    const { rowNumber, summary, start, end, geo, isAllDay } = occurrence;
    const [locationName, ...addressParts] = occurrence.location.split(/ ?\n ?|, (?=\d)/);
    const warnings = [
        isAllDay ? 'It’s an all-day entry.' : '',
        occurrence.hasUnknownTimeZone ? 'Its time zone isn’t known, so the team’s was assumed.' : '',
        occurrence.hasExtraDates ? 'It lists extra dates, which you’ll need to add yourself.' : '',
    ].filter(Boolean);
    return {
        rowNumber,
        skipReason: occurrence.isCancelled || CANCELLED_PATTERN.test(summary) ? 'Cancelled.' : null,
        description: { type: '', title: summary.replace(/\s+/g, ' '), opponent: '', homeAway: null, homeTeam: '', awayTeam: '' },
        time: { date: start.toISODate(), start: isAllDay ? null : start, end: !isAllDay && end > start ? end : null, warnings },
        details: {
            locationName: locationName || null,
            locationAddress: addressParts.join(', '),
            ...parseCoordinates(geo?.lat, geo?.lon),
            arrivalMinutes: null,
            competitionName: null,
            competitionKind: 'league',
            notes: occurrence.description,
        },
    };
}

/** `today` is in the team's time zone. */
export async function readScheduleEntries(file: Buffer, today: DateTime<true>): Promise<ScheduleEntry[]> {
    if (isCalendarFile(file)) return (await readCalendar(decodeText(file), today.zoneName)).map(convertOccurrence);
    const table = await readTable(file, {
        name: 'schedule',
        headers: HEADERS,
        keyFields: ['date', 'time'],
        freeTextFields: ['notes'],
    });
    return mapInBatches(table, (cells) => convertTableRow(cells, today));
}
