/** Splits text into lower-case words of letters and digits, without accents or apostrophes. */
export function splitSearchWords(text: string): string[] {
    const plainText = text.normalize('NFKD').replace(/[\p{M}'’]/gu, '');
    return plainText.toLowerCase().match(/[\p{L}\p{N}]+/gu) ?? [];
}
