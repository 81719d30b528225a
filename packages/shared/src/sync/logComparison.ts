import type { LogSuffix } from '../schemas/game';
import type { PlayEvent } from '../schemas/playEvent';

/** An event is created once, on one log, so its id identifies every event before it too. */
export interface LogCursor {
    afterSeq: number;
    /** The id of the event at `afterSeq`. Null if `afterSeq` is 0. */
    previousId: string | null;
}

export function getLogCursor(events: readonly PlayEvent[], afterSeq: number = events.length): LogCursor {
    return { afterSeq, previousId: events[afterSeq - 1]?.id ?? null };
}

export function containsCursor(events: readonly PlayEvent[], { afterSeq, previousId }: LogCursor): boolean {
    return afterSeq === 0 || events[afterSeq - 1]?.id === previousId;
}

/** Returns the length of the common prefix. It searches from the end, because logs usually differ only there. */
export function countCommonEvents(first: readonly PlayEvent[], second: readonly PlayEvent[]): number {
    let commonCount = Math.min(first.length, second.length);
    while (commonCount > 0 && first[commonCount - 1]?.id !== second[commonCount - 1]?.id) commonCount -= 1;
    return commonCount;
}

/** Returns the events after `cursor`, or all of them if `cursor` belongs to another log. */
export function getLogSuffix(events: readonly PlayEvent[], cursor: LogCursor): LogSuffix {
    const afterSeq = containsCursor(events, cursor) ? cursor.afterSeq : 0;
    return { afterSeq, events: events.slice(afterSeq) };
}

export function applyLogSuffix(knownEvents: readonly PlayEvent[], { afterSeq, events }: LogSuffix): PlayEvent[] {
    return [...knownEvents.slice(0, afterSeq), ...events];
}
