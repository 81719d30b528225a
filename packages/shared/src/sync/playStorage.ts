import type { PlayEvent } from '../schemas/playEvent';
import { loadGameLog } from '../scoring/gameLog';
import { countUnsentEvents, createLocalGame, type LocalGame } from './localGame';
import { countCommonEvents } from './logComparison';

/** A key is `plays/v1/<userId>/<teamId>/<gameId>/<seq>`. A new format needs a new prefix and a migration from this one. */
const KEY_PREFIX = 'plays/v1';
/** Games without queued events that stay readable offline. Each takes about 0.15 MB and is loaded at start. */
export const MAXIMUM_CACHED_GAME_COUNT = 6;

/** The part of AsyncStorage that is used. */
export interface KeyValueStorage {
    getAllKeys(): Promise<readonly string[]>;
    multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
    multiSet(entries: [string, string][]): Promise<void>;
    multiRemove(keys: string[]): Promise<void>;
}

/** Each value carries its own state, so there is no index that a kill could leave inconsistent. */
interface StoredEvent {
    isQueued: boolean;
    event: PlayEvent;
}

export interface PlayStorage {
    loadGames(): Promise<LocalGame[]>;
    /** Writes only what differs from the last successful save. Saves run in order. */
    saveGame(game: LocalGame): Promise<void>;
    /** Removes every game that has no queued events. */
    clearCache(): Promise<void>;
}

function parseStoredGame(gamePrefix: string, storedEvents: StoredEvent[]): LocalGame {
    const [teamId = '', gameId = ''] = gamePrefix.split('/').slice(-2);
    const sortedEvents = [...storedEvents].sort((first, second) => first.event.seq - second.event.seq);
    const events = sortedEvents.map(({ event }) => event);
    const firstQueuedIndex = sortedEvents.findIndex(({ isQueued }) => isQueued);
    return createLocalGame({ teamId, gameId }, loadGameLog(events), firstQueuedIndex === -1 ? events.length : firstQueuedIndex);
}

function getLastEventTime({ log }: LocalGame): number {
    return Date.parse(log.events[log.events.length - 1]?.ts ?? '');
}

export function createPlayStorage(storage: KeyValueStorage, userId: string): PlayStorage {
    const userPrefix = `${KEY_PREFIX}/${userId}/`;
    /** What the storage holds, least recently saved first. */
    const savedGames = new Map<string, LocalGame>();
    let lastWrite = Promise.resolve();

    const getKey = ({ teamId, gameId }: LocalGame, seq: number): string => `${userPrefix}${teamId}/${gameId}/${seq}`;

    /** Removes from the end, so that an interruption leaves a prefix of the log. */
    async function removeEventsAfter(game: LocalGame, seq: number): Promise<void> {
        const keys = game.log.events.slice(seq).map((event) => getKey(game, event.seq));
        if (keys.length > 0) await storage.multiRemove(keys.reverse());
    }

    async function evictCachedGames(keptCount: number): Promise<void> {
        const cachedGames = [...savedGames.values()].filter((game) => countUnsentEvents(game) === 0);
        for (const game of cachedGames.reverse().slice(keptCount)) {
            await removeEventsAfter(game, 0);
            savedGames.delete(game.gameId);
        }
    }

    async function writeChanges(game: LocalGame): Promise<void> {
        const savedGame = savedGames.get(game.gameId) ?? createLocalGame(game);
        const commonCount = countCommonEvents(savedGame.log.events, game.log.events);
        await removeEventsAfter(savedGame, commonCount);

        // The events between the two acknowledged seqs have changed `isQueued`.
        const acknowledgedSeqs = [savedGame.acknowledgedSeq, game.acknowledgedSeq].map((seq) => Math.min(seq, commonCount));
        const changedEvents = [
            ...game.log.events.slice(Math.min(...acknowledgedSeqs), Math.max(...acknowledgedSeqs)),
            ...game.log.events.slice(commonCount),
        ];
        const entries = changedEvents.map((event): [string, string] => [
            getKey(game, event.seq),
            JSON.stringify({ isQueued: event.seq > game.acknowledgedSeq, event } satisfies StoredEvent),
        ]);
        if (entries.length > 0) await storage.multiSet(entries);

        savedGames.delete(game.gameId);
        if (game.log.events.length > 0) savedGames.set(game.gameId, game);
        await evictCachedGames(MAXIMUM_CACHED_GAME_COUNT);
    }

    async function loadGames(): Promise<LocalGame[]> {
        const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(userPrefix));
        const eventsByGamePrefix = new Map<string, StoredEvent[]>();
        for (const [key, value] of await storage.multiGet(keys)) {
            const gamePrefix = key.slice(0, key.lastIndexOf('/'));
            if (!eventsByGamePrefix.has(gamePrefix)) eventsByGamePrefix.set(gamePrefix, []);
            if (value) eventsByGamePrefix.get(gamePrefix)?.push(JSON.parse(value));
        }

        const games = [...eventsByGamePrefix].map(([gamePrefix, storedEvents]) => parseStoredGame(gamePrefix, storedEvents));
        games.sort((first, second) => getLastEventTime(first) - getLastEventTime(second));
        games.forEach((game) => savedGames.set(game.gameId, game));
        return games;
    }

    function queueWrite(write: () => Promise<void>): Promise<void> {
        const result = lastWrite.then(write);
        // The caller handles a failure. The next save then includes this one's changes.
        lastWrite = result.catch(() => undefined);
        return result;
    }

    return {
        loadGames,
        saveGame: (game) => queueWrite(() => writeChanges(game)),
        clearCache: () => queueWrite(() => evictCachedGames(0)),
    };
}
