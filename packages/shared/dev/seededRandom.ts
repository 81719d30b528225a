import { createHash } from 'node:crypto';

export interface SeededRandom {
    /** Returns a number in [0, 1). */
    getNumber: () => number;
    isBelow: (probability: number) => boolean;
    pickWeighted: <Key extends string>(weights: Partial<Record<Key, number>>) => Key;
}

function computeHash(text: string): Buffer {
    return createHash('sha256').update(text).digest();
}

/** Returns a version 4 UUID that depends only on `text`. */
export function deriveUuid(text: string): string {
    const hex = computeHash(text).toString('hex');
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-8${hex.slice(17, 20)}-${hex.slice(20, 32)}`;
}

/** The same `seed` always gives the same sequence. */
export function createSeededRandom(seed: number | string): SeededRandom {
    let drawCount = 0;
    const getNumber = (): number => computeHash(`${seed}:${drawCount++}`).readUInt32BE() / 2 ** 32;
    return {
        getNumber,
        isBelow: (probability) => getNumber() < probability,
        pickWeighted: <Key extends string>(weights: Partial<Record<Key, number>>): Key => {
            const entries = Object.entries(weights) as [Key, number][];
            let remainder = getNumber() * entries.reduce((total, [, weight]) => total + weight, 0);
            for (const [key, weight] of entries) {
                remainder -= weight;
                if (remainder < 0) return key;
            }
            throw new Error(`weights must have a positive sum: ${JSON.stringify(weights)}`);
        },
    };
}
