import { setImmediate } from 'node:timers/promises';

const BATCH_SIZE = 50;

/** Maps `items` and yields to the event loop between batches, so that a large file does not delay live games. */
export async function mapInBatches<Item, Result>(items: readonly Item[], convertItem: (item: Item) => Result): Promise<Result[]> {
    const results: Result[] = [];
    for (let offset = 0; offset < items.length; offset += BATCH_SIZE) {
        results.push(...items.slice(offset, offset + BATCH_SIZE).map((item) => convertItem(item)));
        await setImmediate();
    }
    return results;
}
