import { encode } from 'iconv-lite';
import { createTestTeam } from '../support/factories';
import { buildCalendar, buildSheetXml, buildWorkbook, previewRows, readImportFixture, uploadPreview } from '../support/imports';
import { setUpTestApp } from '../support/testApp';

const EXPECTED_ROWS = JSON.parse(readImportFixture('expected.json').toString());
const ROSTER_TEXT = 'First,Last,Jersey\r\nJosé,Álvarez,12\r\nZoë,Núñez,4\r\n';
const LONG_TEXTS = ['SUMMARY', 'LOCATION', 'DESCRIPTION'].map((name) => `${name}:${'1'.repeat(2000)}`);
const LONG_SERIES = ['DTSTART:20270309T173000Z', 'RRULE:FREQ=DAILY;COUNT=25', ...LONG_TEXTS];
const context = setUpTestApp();
let team;

beforeEach(async () => {
    team = await createTestTeam(context);
});

test.each(Object.keys(EXPECTED_ROWS))('reads the sample %s', async (fileName) => {
    expect(await previewRows(team, fileName.split('-')[0], readImportFixture(fileName))).toMatchObject(EXPECTED_ROWS[fileName]);
});

test.each([
    ['Windows-1252', encode(ROSTER_TEXT, 'windows-1252')],
    ['UTF-16 with tabs', encode(ROSTER_TEXT.replaceAll(',', '\t'), 'utf-16')],
    ['semicolons under a title', `Hawks, spring\n\n${ROSTER_TEXT.replaceAll(',', ';')}`],
    ['tabs with commas in the title and names', 'Hawks, 10U, spring\nName\tNumber\nÁlvarez, José\t12\nNúñez, Zoë\t4\n'],
    ['a separator hint', `sep=;\n${ROSTER_TEXT.replaceAll(',', ';')}`],
    ['uppercase', ROSTER_TEXT.toUpperCase()],
    ['empty rows', ROSTER_TEXT.replaceAll('\r\n', '\r\n,,\r\n\r\n')],
    ['one name column', 'No.\tPlayer Name\n12\tJosé Álvarez\n4\tNúñez, Zoë\n'],
    [
        'the second sheet of a workbook',
        buildWorkbook(
            buildSheetXml([['Welcome']]),
            buildSheetXml([['Roster'], ['Name', '#'], ['José Álvarez', 12], ['Zoë Núñez', 4]]) + '<row r="1048576" ht="12"/>'
        ),
    ],
])('reads a roster saved as %s', async (_, content) => {
    expect(await previewRows(team, 'roster', content)).toMatchObject([
        { firstName: 'José', lastInitial: 'Á', jersey: 12 },
        { firstName: 'Zoë', lastInitial: 'N', jersey: 4 },
    ]);
});

test('reads the date, time and duration cells of a workbook', async () => {
    const rows = [
        ['Date', 'Time', 'Duration', 'Opponent'],
        [{ serial: 46494 }, { serial: 10 / 24 }, { serial: 1.75 / 24 }, 'Otters'],
    ];
    expect(await previewRows(team, 'schedule', buildWorkbook(buildSheetXml(rows)))).toMatchObject([
        { start: '2027-04-17T15:00:00.000Z', end: '2027-04-17T16:45:00.000Z' },
    ]);
});

const buildSeries = (rule) => buildCalendar(['DTSTART:20270309T173000Z', 'SUMMARY:Practice', `RRULE:${rule}`]);

test.each([
    ['a file over 2 MB', Buffer.alloc(2 * 1024 * 1024 + 1, 'a'), 413, 'IMPORT_TOO_LARGE'],
    ['a workbook over 2 MB after decompression', buildWorkbook(' '.repeat(8_000_000)), 413, 'IMPORT_TOO_LARGE'],
    [
        'a workbook with a distant cell',
        buildWorkbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
        413,
        'IMPORT_TOO_MANY_ROWS',
    ],
    ['5,001 rows', `Date,Time\n${'4/17/2027,10:00\n'.repeat(5001)}`, 413, 'IMPORT_TOO_MANY_ROWS'],
    ['an endless series', buildSeries('FREQ=WEEKLY'), 413, 'IMPORT_ENDLESS_EVENT'],
    ['a series of 5,001', buildSeries('FREQ=DAILY;COUNT=5001'), 413, 'IMPORT_TOO_MANY_ROWS'],
    ['a series until the year 9999', buildSeries('FREQ=DAILY;UNTIL=99990101T000000Z'), 413, 'IMPORT_TOO_MANY_ROWS'],
    ['a series of seconds', buildSeries('FREQ=SECONDLY;UNTIL=20280101T000000Z'), 413, 'IMPORT_TOO_MANY_ROWS'],
    ['a series that matches no date', buildSeries('FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30;COUNT=5'), 422, 'IMPORT_UNREADABLE_REPEAT'],
    ['series that repeat long texts past 4 MB', buildCalendar(...Array(28).fill(LONG_SERIES)), 413, 'IMPORT_TOO_LARGE'],
    ['a truncated calendar', buildSeries('FREQ=DAILY;COUNT=2').slice(0, -2), 422, 'IMPORT_UNREADABLE'],
    ['a calendar entry without a start', buildCalendar(['SUMMARY:Practice']), 422, 'IMPORT_UNDATED_EVENT'],
    ['a damaged workbook', buildWorkbook('').subarray(0, 60), 422, 'IMPORT_UNREADABLE'],
    ['an unclosed quote', 'Date,Notes\n4/17/2027,"Bring\n4/18/2027,x', 422, 'IMPORT_UNCLOSED_QUOTE'],
    ['a file without the columns', 'a,b\n1,2', 422, 'IMPORT_NO_HEADER'],
    ['an empty file', '', 422, 'IMPORT_NO_HEADER'],
])('refuses %s', async (_, content, expectedStatus, expectedCode) => {
    const { status, body } = await uploadPreview(team, 'schedule', content);
    expect([status, body.code]).toEqual([expectedStatus, expectedCode]);
});

test('refuses a request without a file', async () => {
    expect((await team.coach.post(`${team.path}/imports/roster/preview`, { file: 'Name' })).status).toBe(400);
});

test('a parent cannot preview a file', async () => {
    expect((await uploadPreview(team, 'roster', ROSTER_TEXT, team.parent)).status).toBe(403);
});
