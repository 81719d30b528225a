import { DateTime } from 'luxon';
import { parseSchedule } from '../../src/services/imports/schedule/parseSchedule';
import { buildCalendar } from '../support/imports';

const TODAY = DateTime.fromISO('2027-01-10', { zone: 'America/Chicago' });
const START = '2027-04-17T22:30:00.000Z';
const END = '2027-04-18T00:00:00.000Z';

const parseLines = (lines, teamName = 'Hawks') => parseSchedule(Buffer.from(lines.join('\r\n')), teamName, TODAY);
const parseEntry = async (...properties) => (await parseLines(buildCalendar(properties))).rows;

async function parseRow(cells) {
    const { rows } = await parseLines([Object.keys(cells).join('\t'), Object.values(cells).join('\t')]);
    return rows[0];
}

test.each([
    '4/17/2027',
    '04-17-27',
    '2027-04-17',
    'Sat, Apr 17, 2027',
    'Saturday April 17th 2027',
    '17-Apr-2027',
    '46494',
    '４/１７/２０２７',
    '4/17/2027 0:00',
])('reads the date %s', async (date) => {
    expect(await parseRow({ Date: date, Time: '5:30 PM' })).toMatchObject({ start: START, warnings: [] });
});

test.each(['17:30', '5:30pm', '5:30 p.m.', '05:30:00 PM', '5.30p', '１７：３０', '1730', '6:30 PM EDT'])(
    'reads the time %s',
    async (time) => {
        expect(await parseRow({ Date: '4/17/2027', Time: time })).toMatchObject({ start: START, warnings: [] });
    }
);

test.each([
    '4/17/2027 5:30 PM',
    '2027-04-17T17:30:00',
    '2027-04-17T22:30:00Z',
    '2027-04-17T18:30:00-04:00',
    'April 17, 2027 at 5:30 PM',
])('reads the date and time %s from one cell', async (start) => {
    expect((await parseRow({ Start: start, Opponent: 'Otters' })).start).toBe(START);
});

test.each([{ Time: '5:30-7:00 PM' }, { End: '7:00' }, { Duration: '1h 30m' }, { Duration: '1.5' }, { Duration: '90 min' }])(
    'reads the end from %j',
    async (cells) => {
        expect(await parseRow({ Date: '4/17/2027', Time: '5:30 PM', ...cells })).toMatchObject({
            start: START,
            end: END,
            warnings: [],
        });
    }
);

test.each(['30', '３０', '0:30', '30 minutes early', '0.5 hours', '5:00 PM', '５：００ ＰＭ'])(
    'reads the arrival time %s',
    async (arrival) => {
        expect((await parseRow({ Date: '4/17/2027', Time: '5:30 PM', Arrival: arrival })).arrivalMinutes).toBe(30);
    }
);

test.each([
    [{ Date: '17/04/2027' }, null, '“17/04/2027” isn’t a date with the month first, like 4/17/2027.'],
    [{ Date: 'Sat 4/17' }, START, '“Sat 4/17” has no year, so 2027 was assumed.'],
    [{ Time: '5:30' }, START, '“5:30” has no AM or PM, so PM was assumed.'],
    [{ Time: 'TBD' }, null, 'The file gives no time.'],
    [{ Date: '4/17/2027 0:00', Time: '' }, null, 'The file gives no time.'],
    [{ End: '4:00 PM' }, START, '“4:00 PM” gives no end after the start. Check the end time.'],
    [{ End: '7:00 PM', Duration: 'long' }, START, '“long” gives no end after the start. Check the end time.'],
    [{ 'End Date': 'Sunday', End: '7:00 PM' }, START, '“Sunday” isn’t an end date like 4/17/2027.'],
    [{ 'End Date': '4/19/2027' }, START, 'The end date “4/19/2027” has no time. Check the end.'],
    [{ Arrival: 'early' }, START, 'The arrival time “early” was left out.'],
    [{ Arrival: '٣٠' }, START, 'The arrival time “٣٠” was left out.'],
    [{ 'Home or Away': 'neutral' }, START, '“neutral” isn’t home or away.'],
    [{ Lat: '40.7', Lng: '' }, START, 'The map pin “40.7, ” was left out.'],
    [{ 'Competition Type': 'cup' }, START, '“cup” isn’t league, tournament or friendly, so league was assumed.'],
    [{ Type: 'Tryout' }, START, '“Tryout” isn’t a known type, so “Other” was assumed.'],
    [{ Away: 'Otters' }, START, '“Otters” is the only team listed. Check the type and the opponent.'],
    [{ Status: 'Forfeit' }, START, 'Its status is “Forfeit”. Check that it’s still on.'],
    [{ Opponent: 'Otters - canceled' }, START, 'It says “canceled”. Check that it’s still on.'],
    [{ Cancelled: 'maybe' }, START, 'Its cancelled column says “maybe”. Check that it’s still on.'],
    [
        { Location: 'Riverside Park\tPeoria' },
        START,
        'This row has more cells than the header. Check that each value is in its place.',
    ],
])('names the row and the cause for %j', async (cells, start, warning) => {
    expect(await parseRow({ Date: '4/17/2027', Time: '5:30 PM', ...cells })).toMatchObject({
        rowNumber: 2,
        start,
        warnings: [warning],
    });
});

test.each([{ Arrival: '0' }, { Arrival: 'N/A' }, { Status: 'Scheduled' }, { Cancelled: 'No' }, { 'End Date': '4/17/2027 0:00' }])(
    'has no warning for %j',
    async (cells) => {
        expect((await parseRow({ Date: '4/17/2027', Time: '5:30 PM', ...cells })).warnings).toEqual([]);
    }
);

test.each(['x', 'Cancelled'])('skips a row whose cancelled column says %s', async (text) => {
    expect(await parseRow({ Date: '4/17/2027', Time: '5:30 PM', Cancelled: text })).toBeUndefined();
});

test('reads coordinates with decimal commas', async () => {
    expect(await parseRow({ Date: '4/17/2027', Lat: '40,74', Lng: '-89,61' })).toMatchObject({ lat: 40.74, lng: -89.61 });
});

test('doubts a readable date in a file that puts the day first', async () => {
    const { rows } = await parseLines(['Date,Time', '03/04/2027,17:30', '17/04/2027,17:30']);
    expect(rows.find(({ rowNumber }) => rowNumber === 2).warnings).toEqual([expect.stringContaining('have the day first')]);
});

test('reads a Home column beside an opponent as the side', async () => {
    expect((await parseRow({ Date: '4/17/2027', Opponent: 'Otters', Home: 'No' })).homeAway).toBe('away');
});

test('keeps the type of a practice that two teams share', async () => {
    expect((await parseRow({ Date: '4/17/2027', Type: 'Practice', Home: 'Hawks', Away: 'Otters' })).type).toBe('practice');
});

test('reads a Sports Connect schedule', async () => {
    const { rows } = await parseLines([
        'Date,Start Time,End Time,Home Team,Away Team,Location,Field',
        '4/17/2027,17:30,19:00,Otters,Peoria Hawks 10U,Riverside Park,2',
    ]);
    expect(rows).toMatchObject([
        { start: START, end: END, opponent: 'Otters', homeAway: 'away', locationName: 'Riverside Park', notes: 'Field 2' },
    ]);
});

test('reads a SportsEngine schedule', async () => {
    const { rows } = await parseLines([
        'Start_Date,Start_Time,End_Date,End_Time,Title,Location,Event_Type,Team1_Is_Home,Team2_Name',
        '4/17/2027,5:30 PM,4/17/2027,7:00 PM,,North Field,Game,0,Otters',
        '4/20/2027,TBD,,,Team Practice,,Event,,',
    ]);
    expect(rows).toMatchObject([
        { type: 'game', start: START, end: END, opponent: 'Otters', homeAway: 'away' },
        { type: 'practice', date: '2027-04-20', start: null },
    ]);
});

test('does not take a similar name for our team when the file has the exact one', async () => {
    const { skipped } = await parseLines(['Date,Home,Away', '4/17/2027,Hawks,Otters', '4/17/2027,Red Hawks,Comets']);
    expect(skipped).toEqual([{ rowNumber: 3, reason: 'A game between other teams.' }]);
});

test('lists the teams when none is ours', async () => {
    expect((await parseLines(['Date,Home,Away', '4/17/2027,Reyes 10U,Otters'])).teamNames).toEqual(['Otters', 'Reyes 10U']);
});

test.each([
    ['Hawks vs Otters', { type: 'game', opponent: 'Otters', homeAway: 'home' }],
    ['Otters vs. Hawks', { type: 'game', opponent: 'Otters', homeAway: 'away' }],
    ['Otters @ Hawks', { type: 'game', opponent: 'Otters', homeAway: 'home' }],
    ['Hawks at Otters', { type: 'game', opponent: 'Otters', homeAway: 'away' }],
    ['Game: Otters vs Hawks', { type: 'game', opponent: 'Otters', homeAway: 'away' }],
    ['Game at Otters', { type: 'game', opponent: 'Otters', homeAway: 'away' }],
    ['Scrimmage vs Otters', { type: 'scrimmage', opponent: 'Otters', homeAway: 'home' }],
    ['Practice: Hawks at Lincoln School', { type: 'practice', opponent: null, locationName: 'Lincoln School' }],
    ['Hawks party at Luigi’s', { type: 'other', opponent: null, title: 'Hawks party at Luigi’s' }],
])('reads the summary %s', async (summary, expectedRow) => {
    expect(await parseEntry('DTSTART:20270417T223000Z', `SUMMARY:${summary}`)).toMatchObject([expectedRow]);
});

test('reads a calendar time without a zone in the team’s zone', async () => {
    const rows = await parseEntry('DTSTART:20270309T173000', 'RRULE:FREQ=WEEKLY;COUNT=2', 'SUMMARY:Practice');
    expect(rows.map(({ start }) => start)).toEqual(['2027-03-09T23:30:00.000Z', '2027-03-16T22:30:00.000Z']);
});

test.each(['Central Standard Time', 'Nowhere'])('reads a calendar time in the zone %s', async (zone) => {
    expect(await parseEntry(`DTSTART;TZID=${zone}:20270417T173000`, 'SUMMARY:Practice')).toMatchObject([{ start: START }]);
});

test('leaves the time of an all-day entry to the coach', async () => {
    expect(await parseEntry('DTSTART;VALUE=DATE:20270417', 'SUMMARY:Picture day')).toMatchObject([
        { date: '2027-04-17', start: null },
    ]);
});

test('applies a moved occurrence', async () => {
    const calendar = buildCalendar(
        ['DTSTART:20270410T223000Z', 'RRULE:FREQ=WEEKLY;COUNT=2', 'SUMMARY:Practice'],
        ['RECURRENCE-ID:20270417T223000Z', 'DTSTART:20270418T200000Z', 'SUMMARY:Practice']
    ).map((line) => line.replace('UID:1', 'UID:0'));
    expect((await parseLines(calendar)).rows.map(({ start }) => start)).toEqual([
        '2027-04-10T22:30:00.000Z',
        '2027-04-18T20:00:00.000Z',
    ]);
});

test('skips a cancelled entry', async () => {
    expect(await parseEntry('DTSTART:20270417T223000Z', 'STATUS:CANCELLED', 'SUMMARY:Practice')).toEqual([]);
});

test('skips an entry whose summary starts with a cancellation tag', async () => {
    expect(await parseEntry('DTSTART:20270417T223000Z', 'SUMMARY:CANCELED - Hawks vs Otters')).toEqual([]);
});

test.each([
    ['CANCELLED Hawks vs Otters', 'CANCELLED'],
    ['Hawks vs Otters (Postponed)', 'Postponed'],
    ['Practice - rained out', 'rained out'],
])('doubts the entry “%s”', async (summary, word) => {
    expect(await parseEntry('DTSTART:20270417T223000Z', `SUMMARY:${summary}`)).toMatchObject([
        { warnings: [`It says “${word}”. Check that it’s still on.`] },
    ]);
});

test('reads a calendar with trailing spaces and bare carriage returns', async () => {
    const text = buildCalendar(['DTSTART:20270417T223000Z', 'SUMMARY:Practice']).join('  \r');
    expect((await parseLines([text])).rows).toMatchObject([{ start: START }]);
});
