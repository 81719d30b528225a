import type { PlayEvent } from '../schemas/playEvent';
import { appendPlayEvents, loadGameLog, type GameLog } from '../scoring/gameLog';
import { countCommonEvents } from './logComparison';

/** Returns the log of the stored `events`. It applies only the new ones if they extend `log`, and replays otherwise. */
export function advanceGameLog(log: GameLog, events: readonly PlayEvent[]): GameLog {
    const commonCount = countCommonEvents(log.events, events);
    const isExtension = commonCount > 0 && commonCount === log.events.length;
    const result = isExtension ? appendPlayEvents(log, events.slice(commonCount)) : null;
    return result?.ok ? result.log : loadGameLog(events);
}
