import { randomUUID } from 'node:crypto';
import { createApiClient, RequestError, UNREACHABLE_CODE } from '@homestand/shared/api/client';
import { countUnsentEvents } from '@homestand/shared/sync/localGame';
import { PlayQueue } from '@homestand/shared/sync/PlayQueue';
import { createPlayStorage } from '@homestand/shared/sync/playStorage';
import { createPlayTransport } from '@homestand/shared/sync/playTransport';
import { MemoryStorage } from '../../../shared/dev/MemoryStorage';
import { waitUntil } from './waitUntil';

const RETRY_DELAY_MS = 5;
const runningQueues = [];

afterEach(() => runningQueues.splice(0).forEach((queue) => queue.stop()));

export function createNetworkError() {
    return new RequestError(0, { code: UNREACHABLE_CODE, message: 'dropped by the test network' });
}

export const NETWORKS = {
    online: (send) => send(),
    offline: () => Promise.reject(createNetworkError()),
    losingResponses: (send) => send().finally(() => Promise.reject(createNetworkError())),
};

/** The app's queue and storage against the test server. Each request passes through `device.network`. */
export async function createTestDevice(context, user, key) {
    const deviceId = randomUUID();
    const device = {
        network: NETWORKS.online,
        memory: new MemoryStorage(),
        getGame: () => device.queue.getGame(key),
        record: (entry) => device.queue.recordEntry(key, () => entry),
        waitUntilSent: () => waitUntil(() => countUnsentEvents(device.getGame()) === 0),

        /** Kills the app, which keeps only what was written so far, and starts it with `token`. */
        async restart(token = user.token) {
            device.queue?.stop();
            device.memory = new MemoryStorage(device.memory.values);
            const storage = createPlayStorage(device.memory, user.userId);
            const games = Object.fromEntries((await storage.loadGames()).map((game) => [game.gameId, game]));
            const { deviceId: _deviceId, ...operations } = createPlayTransport(
                createApiClient({ baseUrl: context.url, token }),
                deviceId
            );
            const routedOperations = Object.entries(operations).map(([name, send]) => [
                name,
                (...args) => device.network(() => send(...args)),
            ]);
            device.queue = new PlayQueue({
                store: { getGames: () => games, setGame: (game) => (games[game.gameId] = game) },
                storage,
                transport: { ...Object.fromEntries(routedOperations), deviceId },
                createId: randomUUID,
                getRetryDelayMs: () => RETRY_DELAY_MS,
            });
            runningQueues.push(device.queue);
            device.queue.sendAllQueues();
        },
    };
    await device.restart();
    return device;
}
