import { sql } from 'kysely';
import type { Database } from '../../database/connection';

const MAXIMUM_CORRECTION_COUNT = 30;
const MINIMUM_TRIGRAM_WORD_LENGTH = 6;
/** Shorter words and numbers are close to too many others. */
const CORRECTABLE_WORD_PATTERN = /^[a-z]{3,40}$/;

function listTranspositions(word: string): string[] {
    return [...word.slice(1)].map((letter, index) => word.slice(0, index) + letter + word[index] + word.slice(index + 2));
}

/** Lists the other indexed words at the minimum edit distance from `word`. A transposition counts as one edit. */
export async function listCorrections(database: Database, word: string): Promise<string[]> {
    if (!CORRECTABLE_WORD_PATTERN.test(word)) return [];
    const isTransposition = sql`word = ANY(${listTranspositions(word)})`;
    const distance = sql<number>`CASE WHEN ${isTransposition} THEN 1 ELSE levenshtein(left(word, 255), ${word}) END`;
    // One typo changes most of a short word's trigrams, so its candidates are found by their first letter.
    const isCandidate =
        word.length >= MINIMUM_TRIGRAM_WORD_LENGTH
            ? sql<boolean>`word % ${word} AND ${distance} <= 2`
            : sql<boolean>`word LIKE ${`${word[0]}%`} AND ${distance} <= 1`;
    const rows = await database
        .selectFrom('placeWords')
        .select(['word', distance.as('distance')])
        .where(sql<boolean>`(${isTransposition} OR ${isCandidate})`)
        .where('word', '~', '^[a-z]+$')
        .where('word', '<>', word)
        .orderBy('distance')
        .orderBy(sql`word <-> ${word}`)
        .limit(MAXIMUM_CORRECTION_COUNT)
        .execute();
    return rows.filter((row) => row.distance === rows[0]?.distance).map((row) => row.word);
}
