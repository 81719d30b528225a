import { formatList } from '@homestand/shared/format/list';
import type { RosterPreview, RosterRow, SkippedRow } from '@homestand/shared/schemas/import';
import { playerInputSchema } from '@homestand/shared/schemas/player';
import { isBlank, normalizeKey, parseFlag, readCell } from '../cellText';
import { readTable, type TableRow } from '../files/readTable';
import { parseDate } from '../parseDate';
import { findOwnNames } from '../teamNames';
import { getInitial, normalizeNameCase, splitFullName, type NameParts } from './parsePlayerName';
import { parsePositions } from './parsePositions';

const NAME_PREFIXES = ['player', 'players', 'participant', 'athlete', 'child', 'childs', ''];
const JERSEY_HEADERS = ['jersey', 'uniform', 'shirt', 'player', ''].flatMap((prefix) =>
    ['number', 'no', 'num', '#'].map((suffix) => prefix + suffix)
);

function addNamePrefixes(...headers: string[]): string[] {
    return NAME_PREFIXES.flatMap((prefix) => headers.map((header) => prefix + header));
}

const HEADERS = {
    firstName: addNamePrefixes('firstname', 'first', 'givenname', 'fname', 'forename'),
    surname: addNamePrefixes('lastname', 'last', 'surname', 'familyname', 'lname'),
    lastInitial: ['lastinitial', 'initial'],
    fullName: addNamePrefixes('fullname', 'name', '').filter(Boolean),
    jersey: ['jersey', ...JERSEY_HEADERS, 'uniform'],
    position: ['primaryposition', 'mainposition', 'primarypos', 'position', 'positions', 'pos', 'position1', 'pos1', 'primary'],
    secondPosition: ['secondposition', 'secondaryposition', 'secondarypos', 'position2', 'pos2', '2ndposition', 'secondary'],
    bats: ['bats', 'bat', 'battinghand', 'battingside', 'hits'],
    throws: ['throws', 'throw', 'throwinghand', 'throwingarm'],
    batsThrows: ['bt', 'batsthrows', 'batthrow'],
    birthDate: addNamePrefixes('birthyear', 'yearofbirth', 'birthdate', 'dateofbirth', 'dob', 'birthday', 'born'),
    notes: ['notes', 'note', 'comments'],
    isNonPlayer: ['nonplayer', 'isnonplayer'],
    role: ['role', 'membertype', 'type'],
    teamName: ['teamname', 'team'],
};
type Cells = TableRow<keyof typeof HEADERS>;

const SUMMARY_PATTERN = /^((team |grand |sub)?totals?|team|glossary)\b:?( \d+)?$/i;
const ADULT_PATTERN = /coach|manager|parent|staff|volunteer|scorekeeper|team mom/i;
const SIDES_BY_PATTERN = [
    ['L', /^(l|lh[bp]?|left(y|hand(ed)?)?)$/],
    ['R', /^(r|rh[bp]?|right(y|hand(ed)?)?)$/],
    ['S', /^(s|b|sw|both|lr|rl|switch(hitter)?)$/],
] as const;

function parseJersey(text: string): number | null {
    const digits = text.match(/^(?:#|no\.?|')? ?0?(\d{1,2})(?:[.,]0+)?$/i)?.[1];
    return digits ? Number(digits) : null;
}

function parseBattingSide(text: string): RosterRow['bats'] {
    return SIDES_BY_PATTERN.find(([, pattern]) => pattern.test(normalizeKey(text)))?.[0] ?? null;
}

function parseThrowingSide(text: string): RosterRow['throws'] {
    const side = parseBattingSide(text);
    return side === 'S' ? null : side;
}

/** The order of day and month does not matter when the year has four digits. */
function parseBirthYear(text: string): number | null {
    const year = parseDate(text)?.year ?? Number(text.match(/\b\d{4}\b/)?.[0]);
    return playerInputSchema.shape.birthYear.safeParse(year).data ?? null;
}

function readName({ firstName, surname, lastInitial, fullName }: Cells): NameParts {
    const lastName = surname || lastInitial;
    if (firstName && lastName) return { firstName, surname: lastName, isAmbiguous: false };
    const parts = splitFullName(fullName || firstName);
    if (!lastName) return parts;
    // A "Name" column beside a "Last name" column holds the first name, with or without the surname.
    const hasSurname = normalizeKey(fullName).includes(normalizeKey(lastName)) && parts.surname !== '';
    return { firstName: hasSurname ? parts.firstName : fullName, surname: lastName, isAmbiguous: false };
}

function findSkipReason(cells: Cells, ownTeamNames: Set<string>): string | null {
    const { firstName, surname, fullName, jersey, isNonPlayer, role, position, teamName } = cells;
    if ([jersey, fullName, firstName, surname].some((text) => SUMMARY_PATTERN.test(text))) return 'Totals or notes, not a player.';
    if (!/\p{L}/u.test(firstName + fullName)) return 'No first name.';
    if (parseFlag(isNonPlayer) || ADULT_PATTERN.test(role + position)) return 'Listed as a coach or other adult.';
    return teamName && ownTeamNames.size > 0 && !ownTeamNames.has(teamName) ? 'On another team.' : null;
}

function parseRow(cells: Cells): RosterRow {
    const warnings = [...cells.warnings];
    readCell(cells.isNonPlayer, parseFlag, `“${cells.isNonPlayer}” isn’t yes or no. Check that this is a player.`, warnings);

    const name = readName(cells);
    // A file with a last-initial column is an export, whose names are already as the coach wrote them.
    const firstName = cells.lastInitial ? name.firstName : normalizeNameCase(name.firstName);
    if (name.isAmbiguous) warnings.push(`Check that “${firstName}” is only the first name.`);

    const positionCells = [cells.position, cells.secondPosition].filter((text) => !isBlank(text));
    const { positions, unknownNames } = parsePositions(positionCells.join());
    warnings.push(...unknownNames.map((text) => `“${text}” isn’t a single position, so it was left out.`));
    if (positions.length > 2) warnings.push(`A player has two positions, so ${formatList(positions.slice(2))} didn’t fit.`);

    const [combinedBats = '', combinedThrows = ''] = cells.batsThrows.split(/ ?[/-] ?|(?<=^[LRS])(?=[LR]$)/i);
    const batsText = cells.bats || combinedBats;
    const throwsText = cells.throws || combinedThrows;
    return {
        rowNumber: cells.rowNumber,
        firstName,
        lastInitial: getInitial(name.surname),
        jersey: readCell(cells.jersey, parseJersey, `“${cells.jersey}” isn’t a jersey number from 0 to 99.`, warnings),
        primaryPos: positions[0] ?? null,
        secondaryPos: positions[1] ?? null,
        bats: readCell(batsText, parseBattingSide, `Bats “${batsText}” isn’t left, right or switch.`, warnings),
        throws: readCell(throwsText, parseThrowingSide, `Throws “${throwsText}” isn’t left or right.`, warnings),
        birthYear: readCell(cells.birthDate, parseBirthYear, 'The birth date couldn’t be read.', warnings),
        notes: cells.notes,
        warnings,
        isDuplicate: false,
    };
}

/** Returns the players in file order. Surnames and birth dates do not leave this function. */
export async function parseRoster(file: Buffer, teamName: string): Promise<RosterPreview> {
    const table = await readTable(file, {
        name: 'roster',
        headers: HEADERS,
        keyFields: ['firstName', 'fullName'],
        freeTextFields: ['notes'],
    });
    const ownTeamNames = findOwnNames(teamName, [...new Set(table.map((cells) => cells.teamName))]);
    const rowNumbersByIdentity = new Map<string, number>();
    const playerRows: Cells[] = [];
    const skipped: SkippedRow[] = [];
    for (const cells of table) {
        const { rowNumber, firstName, surname, lastInitial, fullName, jersey, birthDate } = cells;
        const identity = [firstName, surname, lastInitial, fullName, jersey, birthDate].join().toLowerCase();
        const earlierRowNumber = rowNumbersByIdentity.get(identity);
        const reason = earlierRowNumber ? `Same player as row ${earlierRowNumber}.` : findSkipReason(cells, ownTeamNames);
        if (reason) {
            skipped.push({ rowNumber, reason });
        } else {
            rowNumbersByIdentity.set(identity, rowNumber);
            playerRows.push(cells);
        }
    }
    return { rows: playerRows.map(parseRow), skipped };
}
