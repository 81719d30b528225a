import type { EntryOfKind, LogEntry, PlayEvent } from '../schemas/playEvent';
import { applyPlay, applyPlayEvent } from './applyPlayEvent';
import { removeUndoneEvents, resolvePlays, type PlayRefusal } from './engine/resolvePlays';
import { INITIAL_GAME_STATE, type GameState, type Play, type PlayRecord } from './gameState';

/** A game's stored events with what derives from them. Plain JSON; treat it as immutable. */
export interface GameLog {
    /** Append-only: `events[i].seq` is `i + 1`. */
    events: readonly PlayEvent[];
    /** The plays in game order, after undos and corrections. */
    plays: readonly PlayRecord[];
    state: GameState;
}

/** `seq` identifies the refused event. */
export type AppendResult = { ok: true; log: GameLog } | (PlayRefusal & { seq: number });
type LogResult = { ok: true; log: GameLog } | PlayRefusal;

export const EMPTY_GAME_LOG: GameLog = { events: [], plays: [], state: INITIAL_GAME_STATE };

function replayPlays(events: readonly PlayEvent[], plays: readonly Play[]): LogResult {
    const records: PlayRecord[] = [];
    let state = INITIAL_GAME_STATE;
    for (const play of plays) {
        const result = applyPlay(state, play);
        if (!result.ok) return { ...result, playId: play.id };
        state = result.state;
        records.push(result.record);
    }
    return { ok: true, log: { events, plays: records, state } };
}

function replayEvents(events: readonly PlayEvent[]): LogResult {
    const resolved = resolvePlays(events);
    return resolved.ok ? replayPlays(events, resolved.plays) : resolved;
}

function unwrapLog(result: LogResult): GameLog {
    if (!result.ok) throw new Error(`Invalid play log: code=${result.code} at playId=${result.playId}`);
    return result.log;
}

/** Replays stored events in linear time. Throws if they are illegal; use `appendPlayEvents` for unvalidated ones. */
export function loadGameLog(playEvents: readonly PlayEvent[]): GameLog {
    return unwrapLog(replayEvents(playEvents));
}

/** Returns the id of `event` and, for a correction, the ids of the plays that it inserts. */
function listUsedIds(event: PlayEvent): string[] {
    const changes = event.kind === 'correction' ? event.changes : [];
    return [event.id, ...changes.flatMap((change) => (change.type === 'insertBefore' ? [change.id] : []))];
}

/** Caches the used ids by `log.events`. An append rekeys the set to the new array, so the duplicate check is O(1). */
const usedIdsByEvents = new WeakMap<readonly PlayEvent[], Set<string>>();

function appendPlayEvent(log: GameLog, playEvent: PlayEvent): LogResult {
    const playId = playEvent.id;
    if (playEvent.seq !== log.events.length + 1) return { ok: false, code: 'seqMismatch', playId };
    const usedIds = usedIdsByEvents.get(log.events) ?? new Set(log.events.flatMap(listUsedIds));
    if (usedIds.has(playId)) return { ok: false, code: 'duplicateId', playId };

    const events = [...log.events, playEvent];
    listUsedIds(playEvent).forEach((id) => usedIds.add(id));
    usedIdsByEvents.delete(log.events);
    usedIdsByEvents.set(events, usedIds);
    // Replays from seq 1 because an undo or a correction can change any later state.
    if (playEvent.kind === 'undo' || playEvent.kind === 'correction') return replayEvents(events);
    const result = applyPlayEvent(log.state, playEvent);
    return result.ok
        ? { ok: true, log: { events, plays: [...log.plays, result.record], state: result.state } }
        : { ...result, playId };
}

/** Validates and appends all of `playEvents` or none. */
export function appendPlayEvents(log: GameLog, playEvents: readonly PlayEvent[]): AppendResult {
    let nextLog = log;
    for (const playEvent of playEvents) {
        const result = appendPlayEvent(nextLog, playEvent);
        if (!result.ok) return { ...result, seq: playEvent.seq };
        nextLog = result.log;
    }
    return { ok: true, log: nextLog };
}

/** Gives `entry` the log's next `seq`. `id` is a new UUID and `ts` an ISO 8601 instant in UTC. */
export function createPlayEvent(log: GameLog, entry: LogEntry, { id, ts }: { id: string; ts: string }): PlayEvent {
    return { ...entry, id, ts, seq: log.events.length + 1 };
}

/** Returns the event that Undo would remove, which can be a correction or the start; null if the game has not started. */
export function getUndoTarget({ events }: GameLog): PlayEvent | null {
    const lastEvent = events[events.length - 1];
    if (lastEvent && lastEvent.kind !== 'undo') return lastEvent;
    const remaining = removeUndoneEvents(events);
    return remaining.ok ? (remaining.events.pop() ?? null) : null;
}

export function createUndoEntry(log: GameLog): EntryOfKind<'undo'> | null {
    const target = getUndoTarget(log);
    return target && { kind: 'undo', targetId: target.id };
}

/** Returns the state just before the play `playId`, or null if the log has no such play. */
export function getStateBefore(log: GameLog, playId: string): GameState | null {
    const playIndex = log.plays.findIndex((play) => play.id === playId);
    return playIndex === -1 ? null : unwrapLog(replayPlays([], log.plays.slice(0, playIndex))).state;
}
