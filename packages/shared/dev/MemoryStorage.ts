import type { KeyValueStorage } from '../src/sync/playStorage';

/** An in-memory AsyncStorage that can fail in the middle of an operation, as a killed app or a full disk does. */
export class MemoryStorage implements KeyValueStorage {
    readonly values: Map<string, string>;
    /** The number of keys that were written or removed. */
    writeCount = 0;
    /** Every write fails once `writeCount` has reached this. */
    maxWriteCount = Infinity;

    constructor(entries: Iterable<[string, string]> = []) {
        this.values = new Map(entries);
    }

    async getAllKeys(): Promise<string[]> {
        return [...this.values.keys()];
    }

    async multiGet(keys: string[]): Promise<[string, string | null][]> {
        return keys.map((key) => [key, this.values.get(key) ?? null]);
    }

    async multiSet(entries: [string, string][]): Promise<void> {
        for (const [key, value] of entries) {
            this.countWrite();
            this.values.set(key, value);
        }
    }

    async multiRemove(keys: string[]): Promise<void> {
        for (const key of keys) {
            this.countWrite();
            this.values.delete(key);
        }
    }

    private countWrite(): void {
        if (this.writeCount >= this.maxWriteCount) throw new Error(`writeCount reached maxWriteCount=${this.maxWriteCount}`);
        this.writeCount += 1;
    }
}
