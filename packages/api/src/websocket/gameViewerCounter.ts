import { randomUUID } from 'node:crypto';
import type { Dependencies } from '../dependencies';
import type { SocketServer } from './types';

const REPORT_INTERVAL_MS = 500;
const HEARTBEAT_INTERVAL_MS = 20_000;
const REPORT_LIFETIME_MS = 50_000;

export interface ViewerCounter {
    /** Schedules a `viewers` broadcast. All calls within `REPORT_INTERVAL_MS` share one. */
    markChanged(gameId: string): void;
    /** Reports the last changes. */
    stop(): Promise<void>;
}

/** Counts the sockets in each game's room over all server processes. */
export function startViewerCounter({ database, clock, realtime, logger }: Dependencies, socketServer: SocketServer): ViewerCounter {
    const processId = randomUUID();
    const changedGameIds = new Set<string>();
    const watchedGameIds = new Set<string>();

    async function reportCounts(gameIds: string[]): Promise<void> {
        const now = clock.now();
        const expiresAt = new Date(now.getTime() + REPORT_LIFETIME_MS).toISOString();
        const rows = gameIds.map((gameId) => {
            const viewerCount = socketServer.sockets.adapter.rooms.get(`game:${gameId}`)?.size ?? 0;
            if (viewerCount > 0) watchedGameIds.add(gameId);
            else watchedGameIds.delete(gameId);
            return { gameId, processId, viewerCount, expiresAt };
        });
        await database
            .insertInto('gameViewerCounts')
            .values(rows)
            .onConflict((conflict) =>
                conflict
                    .columns(['gameId', 'processId'])
                    .doUpdateSet(({ ref }) => ({ viewerCount: ref('excluded.viewerCount'), expiresAt }))
            )
            .execute();
        await database.deleteFrom('gameViewerCounts').where('expiresAt', '<', now.toISOString()).execute();
        const totals = await database
            .selectFrom('gameViewerCounts')
            .select(({ fn }) => ['gameId', fn.sum<number>('viewerCount').as('viewerCount')])
            .where('gameId', 'in', gameIds)
            .groupBy('gameId')
            .execute();
        for (const total of totals) realtime.emit(`game:${total.gameId}`, 'viewers', total);
    }

    async function reportChanges(): Promise<void> {
        const gameIds = [...changedGameIds];
        changedGameIds.clear();
        if (gameIds.length > 0) await reportCounts(gameIds).catch((error) => logger.warn({ err: error }, 'viewer count failed'));
    }

    let lastReport = Promise.resolve();
    const queueReport = (): Promise<void> => (lastReport = lastReport.then(reportChanges));
    const timers = [
        setInterval(queueReport, REPORT_INTERVAL_MS),
        setInterval(() => watchedGameIds.forEach((gameId) => changedGameIds.add(gameId)), HEARTBEAT_INTERVAL_MS),
    ];

    return {
        markChanged: (gameId) => changedGameIds.add(gameId),
        stop() {
            timers.forEach(clearInterval);
            return queueReport();
        },
    };
}
