import { normalizeKey } from './cellText';

function listWords(name: string): string[] {
    return name
        .split(/[\s/-]+/)
        .map(normalizeKey)
        .filter((word) => word !== '' && !/^(the|\d+u|u\d+)$/.test(word));
}

/** Returns 2 for the same words, 1 if one name has all words of the other ("Peoria Hawks 10U" and "Hawks"), or else 0. */
function computeMatchScore(ourWords: string[], name: string): number {
    const words = listWords(name);
    if (words.length === 0 || ourWords.length === 0) return 0;
    return Number(ourWords.every((word) => words.includes(word))) + Number(words.every((word) => ourWords.includes(word)));
}

/** Returns those of `names` that match `teamName` best, so that "Red Hawks" is another team in a file that has "Hawks". */
export function findOwnNames(teamName: string, names: readonly string[]): Set<string> {
    const exactNames = names.filter((name) => normalizeKey(name) === normalizeKey(teamName));
    if (exactNames.length > 0) return new Set(exactNames);
    const ourWords = listWords(teamName);
    const bestScore = Math.max(1, ...names.map((name) => computeMatchScore(ourWords, name)));
    return new Set(names.filter((name) => computeMatchScore(ourWords, name) === bestScore));
}
