import { hasErrorCode, RequestError } from '../api/client';
import type { ScorerLock } from '../realtime/gameEvents';
import { playEventSchema, type LogEntry, type PlayEvent } from '../schemas/playEvent';
import { appendPlayEvents, createPlayEvent, loadGameLog, type AppendResult, type GameLog } from '../scoring/gameLog';
import type { GameState } from '../scoring/gameState';
import { MAXIMUM_BATCH_EVENT_COUNT } from './limits';
import { adoptServerLog, countUnsentEvents, createLocalGame, mergeServerEvents, type GameKey, type LocalGame } from './localGame';
import { applyLogSuffix, containsCursor, getLogCursor } from './logComparison';
import type { PlayStorage } from './playStorage';
import type { PlayTransport } from './playTransport';

export type CreateEntry = (state: GameState, log: GameLog) => LogEntry | null;

interface PlayQueueOptions {
    /** Holds the games in memory. `setGame` must take effect synchronously. */
    store: { getGames(): Readonly<Record<string, LocalGame>>; setGame(game: LocalGame): void };
    storage: PlayStorage;
    transport: PlayTransport;
    createId(): string;
    /** `failureCount` is the number of consecutive failures, from 1. */
    getRetryDelayMs(failureCount: number): number;
}

/** Records one user's plays on this device and sends them in `seq` order until the server has them all. */
export class PlayQueue {
    private readonly sendTasks = new Map<string, Promise<void>>();
    private readonly retries = new Map<string, { failureCount: number; timer: ReturnType<typeof setTimeout> }>();
    private isStopped = false;

    constructor(private readonly options: PlayQueueOptions) {}

    getGame(key: GameKey): LocalGame {
        return this.options.store.getGames()[key.gameId] ?? createLocalGame(key);
    }

    /** Builds the entry from the latest state and applies it synchronously. Resolves after the storage write. */
    async recordEntry(key: GameKey, createEntry: CreateEntry): Promise<AppendResult | null> {
        const { log } = this.getGame(key);
        const entry = createEntry(log.state, log);
        if (!entry) return null;
        // The server parses with the same schema, and an event that it cannot parse would block the queue.
        const event = playEventSchema.parse(
            createPlayEvent(log, entry, { id: this.options.createId(), ts: new Date().toISOString() })
        );
        const result = appendPlayEvents(log, [event]);
        if (!result.ok) return result;

        await this.saveGame({ ...this.getGame(key), log: result.log });
        if (!this.retries.has(key.gameId)) void this.sendQueue(key);
        return result;
    }

    /** Takes the server's whole log. */
    receiveEvents(key: GameKey, serverEvents: readonly PlayEvent[]): void {
        const game = this.getGame(key);
        const mergedGame = mergeServerEvents(game, serverEvents);
        if (mergedGame !== game) void this.saveGame(mergedGame);
        if (game.divergedLog && !mergedGame.divergedLog) void this.sendQueue(key);
    }

    receiveLock(key: GameKey, lock: ScorerLock | null): void {
        const isOtherDevice = lock && lock.deviceId !== this.options.transport.deviceId && lock.remainingMs > 0;
        if (isOtherDevice)
            return this.updateGame(key, { otherScorer: { name: lock.scorerName, expiresAtMs: Date.now() + lock.remainingMs } });
        if (!this.getGame(key).otherScorer) return;
        this.updateGame(key, { otherScorer: null });
        void this.sendQueue(key);
    }

    /** Sends now, without waiting for a scheduled retry. Resolves when the queue is empty, diverged or has failed again. */
    sendQueue(key: GameKey): Promise<void> {
        const runningTask = this.sendTasks.get(key.gameId);
        if (runningTask) return runningTask;
        if (!this.isSendable(key)) return Promise.resolve();
        const task = this.sendBatches(key);
        this.sendTasks.set(key.gameId, task);
        return task;
    }

    sendAllQueues(): void {
        for (const { teamId, gameId } of Object.values(this.options.store.getGames())) void this.sendQueue({ teamId, gameId });
    }

    async takeOver(key: GameKey): Promise<void> {
        await this.options.transport.takeOverLock(key);
        this.receiveLock(key, null);
    }

    /** Releases the lock once the queue is empty. Returns false, and keeps the lock, if events remain unsent. */
    async handOver(key: GameKey): Promise<boolean> {
        await this.sendQueue(key);
        if (countUnsentEvents(this.getGame(key)) > 0) return false;
        await this.options.transport.releaseLock(key);
        return true;
    }

    /** Resolves a divergence. The server keeps its own log as a version. */
    async keepDeviceLog(key: GameKey): Promise<void> {
        const { events } = this.getGame(key).log;
        await this.options.transport.replaceEvents(key, [...events]);
        this.receiveLock(key, null);
        this.receiveEvents(key, events);
    }

    /** Resolves a divergence. The device's log is replaced only after the server has stored it as a version. */
    async keepServerLog(key: GameKey): Promise<void> {
        const { log } = this.getGame(key);
        await this.options.transport.storeVersion(key, [...log.events]);
        const game = this.getGame(key);
        if (game.divergedLog && game.log === log) await this.saveGame(adoptServerLog(game, game.divergedLog));
    }

    async restoreVersion(key: GameKey, versionId: string): Promise<void> {
        await this.options.transport.restoreVersion(key, versionId);
    }

    /** The only operation that permanently removes unsent events. It needs the user's confirmation. */
    discardQueue(key: GameKey): Promise<void> {
        const game = this.getGame(key);
        return this.saveGame(adoptServerLog(game, loadGameLog(game.log.events.slice(0, game.acknowledgedSeq))));
    }

    /** Stops sending and writing. Queued events stay in the storage. */
    stop(): void {
        this.isStopped = true;
        this.retries.forEach(({ timer }) => clearTimeout(timer));
    }

    /** Removes from the storage the games that the server has in full. A game that changes later is written again whole. */
    clearCache(): Promise<void> {
        return this.options.storage.clearCache();
    }

    private updateGame(key: GameKey, changes: Partial<LocalGame>): void {
        if (!this.isStopped) this.options.store.setGame({ ...this.getGame(key), ...changes });
    }

    private async saveGame(game: LocalGame): Promise<void> {
        if (this.isStopped) return;
        this.options.store.setGame(game);
        const hasStorageError = await this.options.storage.saveGame(game).then(
            () => false,
            () => true
        );
        if (hasStorageError !== this.getGame(game).hasStorageError) this.updateGame(game, { hasStorageError });
    }

    private isSendable(key: GameKey): boolean {
        const game = this.getGame(key);
        return !this.isStopped && !game.divergedLog && countUnsentEvents(game) > 0;
    }

    private async sendBatches(key: GameKey): Promise<void> {
        const previousRetry = this.retries.get(key.gameId);
        clearTimeout(previousRetry?.timer);
        this.retries.delete(key.gameId);
        const initialSeq = this.getGame(key).acknowledgedSeq;
        try {
            while (this.isSendable(key)) await this.sendBatch(key);
        } catch (error) {
            const hasProgressed = this.getGame(key).acknowledgedSeq > initialSeq;
            if (this.isSendable(key)) this.scheduleRetry(key, error, hasProgressed ? 1 : (previousRetry?.failureCount ?? 0) + 1);
        }
        this.sendTasks.delete(key.gameId);
    }

    private scheduleRetry(key: GameKey, error: unknown, failureCount: number): void {
        this.updateGame(key, { failureCode: error instanceof RequestError ? error.code : 'UNEXPECTED_ERROR' });
        const timer = setTimeout(() => {
            if (this.isSendable(key)) void this.sendQueue(key);
            else this.retries.delete(key.gameId);
        }, this.options.getRetryDelayMs(failureCount));
        this.retries.set(key.gameId, { failureCount, timer });
    }

    private async sendBatch(key: GameKey): Promise<void> {
        const { log, acknowledgedSeq } = this.getGame(key);
        const sentEvents = log.events.slice(0, acknowledgedSeq + MAXIMUM_BATCH_EVENT_COUNT);
        try {
            const { previousId } = getLogCursor(sentEvents, acknowledgedSeq);
            await this.options.transport.appendEvents(key, previousId, sentEvents.slice(acknowledgedSeq));
        } catch (error) {
            if (!(error instanceof RequestError) || error.status !== 409) throw error;
            if (hasErrorCode(error, 'SCORER_LOCKED')) this.receiveLock(key, error.details.lock as ScorerLock);
            await this.fetchServerEvents(key);
            if (this.getGame(key).acknowledgedSeq === acknowledgedSeq) throw error;
            return;
        }
        this.receiveLock(key, null);
        // A broadcast of a later replacement can arrive before the response.
        const game = this.getGame(key);
        if (!game.divergedLog && containsCursor(game.log.events, getLogCursor(sentEvents))) this.receiveEvents(key, sentEvents);
    }

    /** Determines the cause of a 409: a lost response, another scorer's events, or a server restored from a backup. */
    private async fetchServerEvents(key: GameKey): Promise<void> {
        const { log, acknowledgedSeq } = this.getGame(key);
        const suffix = await this.options.transport.listEvents(key, getLogCursor(log.events, acknowledgedSeq));
        const serverEvents = applyLogSuffix(log.events, suffix);
        const game = this.getGame(key);
        const hasServerLostEvents =
            serverEvents.length < acknowledgedSeq && containsCursor(game.log.events, getLogCursor(serverEvents));
        if (hasServerLostEvents) await this.saveGame({ ...game, acknowledgedSeq: serverEvents.length });
        else this.receiveEvents(key, serverEvents);
    }
}
