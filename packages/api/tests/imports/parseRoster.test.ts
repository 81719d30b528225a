import { parseRoster } from '../../src/services/imports/roster/parseRoster';

const parseLines = (...lines) => parseRoster(Buffer.from(lines.join('\n')), 'Hawks');
const parseCell = async (header, cell) => (await parseLines(`Name\t${header}`, `Maya Reyes\t${cell}`)).rows[0];

test.each([
    ['Maya Van Dyke', 'Maya', 'V'],
    ['Luis de la Cruz', 'Luis', 'D'],
    ['Owen Tran Jr.', 'Owen', 'T'],
    ['Owen Tran, III', 'Owen', 'T'],
    ['Maya R.', 'Maya', 'R'],
    ['AJ SMITH', 'AJ', 'S'],
    ['DeShawn Hill', 'DeShawn', 'H'],
    ['Maya', 'Maya', null],
])('splits the name %s', async (name, firstName, lastInitial) => {
    expect((await parseLines('Player\tNumber', `${name}\t7`)).rows).toMatchObject([{ firstName, lastInitial }]);
});

test('warns when a middle word could belong to the surname', async () => {
    const { rows } = await parseLines('Name,Number', 'José García López,7');
    expect(rows[0].warnings).toEqual(['Check that “José García” is only the first name.']);
});

test.each([
    ['Second Baseman', '2B', null],
    ['short stop / RHP', 'SS', 'P'],
    ['P 1B', 'P', '1B'],
    ['centerfielder and catcher', 'CF', 'C'],
    ['OF/3rd', '3B', null],
])('reads the positions %s', async (cell, primaryPos, secondaryPos) => {
    expect(await parseCell('Position(s)', cell)).toMatchObject({ primaryPos, secondaryPos });
});

test.each(['3/14/2017', '2017-03-14', 'March 14, 2017', '14-Mar-17', '3/14/17', '2017', '42808'])(
    'reads the birth date %s',
    async (cell) => {
        expect((await parseCell('DOB', cell)).birthYear).toBe(2017);
    }
);

test('reads bats and throws from one column', async () => {
    expect(await parseCell('B/T', 'S/L')).toMatchObject({ bats: 'S', throws: 'L' });
});

test('explains a jersey number that is out of range', async () => {
    expect(await parseCell('Jersey #', '100')).toMatchObject({
        jersey: null,
        warnings: ['“100” isn’t a jersey number from 0 to 99.'],
    });
});

test('reads a jersey number in full-width digits', async () => {
    expect((await parseCell('Jersey', '１２')).jersey).toBe(12);
});

test.each([
    ['Position', 'P/C/SS', 'A player has two positions, so SS didn’t fit.'],
    ['Non-player', 'maybe', '“maybe” isn’t yes or no. Check that this is a player.'],
])('reports what it leaves out of the %s %s', async (header, cell, expectedWarning) => {
    expect((await parseCell(header, cell)).warnings).toEqual([expectedWarning]);
});

test('reports each skipped row with its reason', async () => {
    const { skipped } = await parseLines(
        'Name,Role,Team',
        'Maya Reyes,,Hawks',
        '',
        'Dana Whit,Coach,Hawks',
        'Maya Reyes,,Hawks',
        'Eli Kim,,Otters'
    );
    expect(skipped).toEqual([
        { rowNumber: 4, reason: 'Listed as a coach or other adult.' },
        { rowNumber: 5, reason: 'Same player as row 2.' },
        { rowNumber: 6, reason: 'On another team.' },
    ]);
});

test('returns no surname or birth date', async () => {
    const preview = await parseLines('Name,Birthdate', 'Maya Reyes,3/14/2017', '"Tran, Owen",3/14/nope');
    expect(JSON.stringify(preview)).not.toMatch(/Reyes|Tran|3\/14/);
});

test('reads a single column of names that start with the surname', async () => {
    expect((await parseLines('Players', 'Reyes, Maya')).rows).toMatchObject([{ firstName: 'Maya', lastInitial: 'R' }]);
});
