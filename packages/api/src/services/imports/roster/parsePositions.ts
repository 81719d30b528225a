import { POSITION_NAMES, ROSTER_POSITIONS, type RosterPosition } from '@homestand/shared/roster/positions';
import { normalizeKey } from '../cellText';

/** Spellings besides the abbreviation and the full name. The digits are scorekeeping numbers. */
const OTHER_SPELLINGS: Record<RosterPosition, string[]> = {
    P: ['1', 'pitch', 'pitching', 'rhp', 'lhp', 'sp', 'rp'],
    C: ['2', 'catch', 'catching'],
    '1B': ['3', '1st', 'first', '1stbase'],
    '2B': ['4', '2nd', 'second', '2ndbase'],
    '3B': ['5', '3rd', 'third', '3rdbase'],
    SS: ['6', 'short'],
    LF: ['7', 'left'],
    CF: ['8', 'center', 'centre', 'centrefield'],
    RF: ['9', 'right'],
    DH: ['eh', 'extrahitter'],
};

const POSITIONS_BY_SPELLING = new Map(
    ROSTER_POSITIONS.flatMap((position) =>
        [position, POSITION_NAMES[position], ...OTHER_SPELLINGS[position]].map((text) => [normalizeKey(text), position] as const)
    )
);

function findPosition(text: string): RosterPosition | undefined {
    return POSITIONS_BY_SPELLING.get(normalizeKey(text).replace(/(?<=base)man$|(?<=field)er$/, ''));
}

/** Reads a list such as "P/CF", "C, 3B" or "pitcher and first base". */
export function parsePositions(text: string): { positions: RosterPosition[]; unknownNames: string[] } {
    const names = text
        .replace(/\bn\/a\b/i, '')
        .split(/[,/;|&+]| and | or /i)
        .flatMap((name) => {
            const words = name.split(/[ -]/).filter(Boolean);
            return !findPosition(name) && words.every(findPosition) ? words : [name.trim()];
        });
    return {
        positions: [...new Set(names.flatMap((name) => findPosition(name) ?? []))],
        unknownNames: names.filter((name) => !findPosition(name)),
    };
}
