import type { PlayEvent } from '../schemas/playEvent';
import { loadGameLog } from './gameLog';
import type { GameState } from './gameState';

/** Returns the state after `playEvents`, with undos and corrections resolved. Throws if the log is illegal. */
export function replayGame(playEvents: readonly PlayEvent[]): GameState {
    return loadGameLog(playEvents).state;
}
