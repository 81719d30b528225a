/** Longer than any field allows, and short enough to bound the patterns that read a cell. */
const MAXIMUM_CELL_LENGTH = 2100;
const FULL_WIDTH_PATTERN = /[\uFF01-\uFF5E]/g;
const PLACEHOLDER_PATTERN = /^([-–—?]*|n\/?a|tbd|tba|none|null)$/i;

/** Reduces a header or a keyword to lowercase letters, digits and `#`: "Jersey No." becomes "jerseyno". */
export function normalizeKey(text: string): string {
    return text
        .normalize('NFKD')
        .toLowerCase()
        .replace(/[^\p{L}\p{N}#]/gu, '');
}

/** Removes invisible characters, turns each kind of space into a plain one, and trims. Line breaks stay. */
export function cleanText(text: string, maxLength: number = MAXIMUM_CELL_LENGTH): string {
    return text
        .slice(0, maxLength)
        .normalize()
        .replace(/[\u200B\u2060\uFEFF\p{Surrogate}]|(?![\n\t])\p{Cc}/gu, '')
        .replace(/[^\S\n]/g, ' ')
        .trim();
}

/** Puts a value on one line, and turns full-width digits, letters and punctuation into ASCII. */
export function normalizeValue(text: string): string {
    return text.replace(/\s+/g, ' ').replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'));
}

/** True for an empty cell, and for one that says that it has no value, such as "N/A". */
export function isBlank(text: string): boolean {
    return PLACEHOLDER_PATTERN.test(text);
}

/** Reads a yes-or-no column. Returns null for any other text. */
export function parseFlag(text: string): boolean | null {
    if (/^(y|yes|true|1|x)$/i.test(text)) return true;
    return /^(n|no|false|0)$/i.test(text) ? false : null;
}

/**
 * Returns null for a blank cell. If the cell has text for which `parse` returns null, adds `warning` to the row's `warnings`.
 * Every optional value is read through this, so that none is dropped silently.
 */
export function readCell<Value>(
    text: string,
    parse: (text: string) => Value | null,
    warning: string,
    warnings: string[]
): Value | null {
    if (isBlank(text)) return null;
    const value = parse(text);
    if (value === null) warnings.push(warning);
    return value;
}
