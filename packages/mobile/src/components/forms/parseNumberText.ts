/** Converts a number field's text. Empty is null, and anything but digits is NaN, which the schema refuses. */
export function parseNumberText(text: string): number | null {
    const trimmedText = text.trim();
    if (trimmedText === '') return null;
    return /^\d+$/.test(trimmedText) ? Number(trimmedText) : NaN;
}
