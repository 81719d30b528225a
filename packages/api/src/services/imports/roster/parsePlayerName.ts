const SUFFIX_PATTERN = /,? (jr|sr|ii|iii|iv)\.?(?=,|$)/i;
/** Words that begin a surname of several words. */
const SURNAME_PARTICLES = new Set('al bin da de del della der di dos du el la le los mc san st ter van von'.split(' '));
const MAXIMUM_INITIALS_LENGTH = 2;

export interface NameParts {
    firstName: string;
    surname: string;
    /** True if a middle word was kept in `firstName` and could belong to the surname. */
    isAmbiguous: boolean;
}

/** Splits "Reyes, Maya", "Maya Reyes" or "Maya Van Dyke". */
export function splitFullName(fullName: string): NameParts {
    const name = fullName.replace(SUFFIX_PATTERN, '');
    const [beforeComma = '', afterComma] = name.split(',').map((part) => part.trim());
    if (afterComma) return { firstName: afterComma, surname: beforeComma, isAmbiguous: false };

    const words = beforeComma.split(' ');
    const particleIndex = words.findIndex((word, index) => index > 0 && SURNAME_PARTICLES.has(word.toLowerCase().replace('.', '')));
    const surnameIndex = particleIndex > 0 ? particleIndex : Math.max(words.length - 1, 1);
    return {
        firstName: words.slice(0, surnameIndex).join(' '),
        surname: words.slice(surnameIndex).join(' '),
        isAmbiguous: surnameIndex > 1,
    };
}

/** Turns "MAYA" and "maya" into "Maya". Mixed case and initials such as "AJ" stay. */
export function normalizeNameCase(name: string): string {
    const isUpperCase = name === name.toUpperCase() && name.length > MAXIMUM_INITIALS_LENGTH;
    if (!isUpperCase && name !== name.toLowerCase()) return name;
    return name.toLowerCase().replace(/(?<!\p{L})\p{L}/gu, (letter) => letter.toUpperCase());
}

export function getInitial(surname: string): string | null {
    return surname.toUpperCase().match(/\p{L}/u)?.[0] ?? null;
}
