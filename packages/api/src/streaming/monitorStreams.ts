import { setTimeout as sleep } from 'node:timers/promises';
import type { Dependencies } from '../dependencies';
import { listUnauthorizedPeers } from '../services/streaming/peerAccess.service';
import { updateStreamStatuses } from '../services/streaming/streamStatus.service';
import { disconnectPeer, listPeers, listSources } from './mediaMtxClient';
import { recordSource } from './recordSource';

const POLL_INTERVAL_MS = 1_000;

/**
 * Once a second until `signal` aborts: disconnects peers that lost access, derives each stream's status from the bytes that
 * MediaMTX received, and keeps one recorder running for each publisher.
 */
export async function monitorStreams(dependencies: Dependencies, signal: AbortSignal): Promise<void> {
    const { config, logger } = dependencies;
    const recorderBySourceId = new Map<string, Promise<unknown>>();
    let byteCountBySourceId = new Map<string, number>();

    function startRecorder(gameId: string, sourceId: string): void {
        const recorder = recordSource(dependencies, gameId, signal)
            .catch((error: unknown) => logger.error({ err: error, gameId }, 'recording failed'))
            .finally(() => recorderBySourceId.delete(sourceId));
        recorderBySourceId.set(sourceId, recorder);
    }

    async function pollMediaMtx(): Promise<void> {
        const sources = (await listSources(config)) ?? [];
        const sendingSources = sources.filter(({ sourceId, byteCount }) => byteCount !== byteCountBySourceId.get(sourceId));
        byteCountBySourceId = new Map(sources.map(({ sourceId, byteCount }) => [sourceId, byteCount]));

        for (const { gameId, sourceId } of await updateStreamStatuses(dependencies, sendingSources)) {
            if (!recorderBySourceId.has(sourceId)) startRecorder(gameId, sourceId);
        }
        if (sources.length === 0) return;
        const unauthorizedPeers = await listUnauthorizedPeers(dependencies, await listPeers(config));
        await Promise.all(unauthorizedPeers.map(({ id }) => disconnectPeer(config, id)));
    }

    while (!signal.aborted) {
        await pollMediaMtx().catch((error: unknown) => logger.warn({ err: error }, 'stream poll failed'));
        await sleep(POLL_INTERVAL_MS, null, { signal }).catch(() => null);
    }
    await Promise.all(recorderBySourceId.values());
}
