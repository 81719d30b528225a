import type { PlayBatch } from '../src/schemas/game';
import type { PlayEvent } from '../src/schemas/playEvent';
import { MAXIMUM_BATCH_EVENT_COUNT } from '../src/sync/limits';

/** Splits `events` into the request bodies that append them after the event `previousId`. */
export function createPlayBatches(deviceId: string, events: readonly PlayEvent[], previousId: string | null = null): PlayBatch[] {
    return Array.from({ length: Math.ceil(events.length / MAXIMUM_BATCH_EVENT_COUNT) }, (_, batchIndex) => {
        const startIndex = batchIndex * MAXIMUM_BATCH_EVENT_COUNT;
        return {
            deviceId,
            previousId: events[startIndex - 1]?.id ?? previousId,
            events: events.slice(startIndex, startIndex + MAXIMUM_BATCH_EVENT_COUNT),
        };
    });
}
