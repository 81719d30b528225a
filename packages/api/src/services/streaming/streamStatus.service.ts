import type { StreamState } from '@homestand/shared/schemas/stream';
import { STREAM_RECONNECT_TIMEOUT_MS } from '@homestand/shared/streaming/limits';
import type { Dependencies } from '../../dependencies';

/** A live stream that has carried nothing for this long is shown as reconnecting. */
export const STALL_TIMEOUT_MS = 4_000;

export const STREAM_STATE_COLUMNS = ['gameId', 'status', 'sourceId'] as const;

interface SendingSource {
    gameId: string;
    sourceId: string;
}

export function emitStreamState({ realtime }: Dependencies, state: StreamState): void {
    realtime.emit(`game:${state.gameId}`, 'stream:status', state);
}

/** Marks the streams of `sendingSources` live, times out the others, and returns the sources whose streams are active. */
export async function updateStreamStatuses(dependencies: Dependencies, sendingSources: SendingSource[]): Promise<SendingSource[]> {
    const { database, clock } = dependencies;
    const now = clock.now();
    const streams = await database.selectFrom('streams').selectAll().where('status', '<>', 'ended').execute();
    const liveSources = sendingSources.filter((source) => streams.some(({ gameId }) => gameId === source.gameId));
    if (liveSources.length > 0) {
        const gameIds = liveSources.map(({ gameId }) => gameId);
        await database.updateTable('streams').set({ lastVideoAt: now.toISOString() }).where('gameId', 'in', gameIds).execute();
    }

    for (const stream of streams) {
        const source = liveSources.find(({ gameId }) => gameId === stream.gameId);
        const silenceMs = now.getTime() - Date.parse(stream.lastVideoAt);
        let { status } = stream;
        if (source) status = 'live';
        else if (silenceMs >= STREAM_RECONNECT_TIMEOUT_MS) status = 'ended';
        else if (silenceMs >= STALL_TIMEOUT_MS && status === 'live') status = 'reconnecting';
        const sourceId = source?.sourceId ?? stream.sourceId;
        if (status === stream.status && sourceId === stream.sourceId) continue;

        // The conditions skip a stream that a request has ended or restarted since it was read.
        const state = await database
            .updateTable('streams')
            .set({ status, sourceId })
            .where('gameId', '=', stream.gameId)
            .where('status', '=', stream.status)
            .where('startedAt', '=', stream.startedAt)
            .returning(STREAM_STATE_COLUMNS)
            .executeTakeFirst();
        if (state) emitStreamState(dependencies, state);
    }
    return liveSources;
}
