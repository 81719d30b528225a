import { readData, type ApiClient } from '../api/client';
import type { LogSuffix } from '../schemas/game';
import type { PlayEvent } from '../schemas/playEvent';
import type { GameKey } from './localGame';
import type { LogCursor } from './logComparison';

/** The server's operations on a log. Each rejects with a `RequestError`. */
export interface PlayTransport {
    deviceId: string;
    appendEvents(game: GameKey, previousId: string | null, events: PlayEvent[]): Promise<unknown>;
    listEvents(game: GameKey, cursor: LogCursor): Promise<LogSuffix>;
    replaceEvents(game: GameKey, events: PlayEvent[]): Promise<unknown>;
    storeVersion(game: GameKey, events: PlayEvent[]): Promise<unknown>;
    restoreVersion(game: GameKey, versionId: string): Promise<unknown>;
    takeOverLock(game: GameKey): Promise<unknown>;
    releaseLock(game: GameKey): Promise<unknown>;
}

const PLAYS_PATH = '/teams/{teamId}/games/{gameId}/plays';

export function createPlayTransport(api: ApiClient, deviceId: string): PlayTransport {
    return {
        deviceId,
        appendEvents: (path, previousId, events) =>
            api.POST(PLAYS_PATH, { params: { path }, body: { deviceId, previousId, events, sentAt: new Date().toISOString() } }),
        listEvents: (path, { afterSeq, previousId }) =>
            readData(api.GET(PLAYS_PATH, { params: { path, query: { afterSeq, previousId: previousId ?? undefined } } })),
        replaceEvents: (path, events) =>
            api.PUT(PLAYS_PATH, { params: { path }, body: { deviceId, events, sentAt: new Date().toISOString() } }),
        storeVersion: (path, events) => api.POST('/teams/{teamId}/games/{gameId}/versions', { params: { path }, body: { events } }),
        restoreVersion: (game, versionId) =>
            api.POST('/teams/{teamId}/games/{gameId}/versions/{versionId}/restoration', {
                params: { path: { ...game, versionId } },
                body: { deviceId },
            }),
        takeOverLock: (path) => api.PUT('/teams/{teamId}/games/{gameId}/lock', { params: { path }, body: { deviceId } }),
        releaseLock: (game) =>
            api.DELETE('/teams/{teamId}/games/{gameId}/lock/{deviceId}', { params: { path: { ...game, deviceId } } }),
    };
}
