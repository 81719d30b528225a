// Network faults and second scorers for the sync tests and screens.
import { randomUUID } from 'node:crypto';
import { callApi, createParent } from './accounts';
import { API_URL } from './addresses';
import { getGamePath, listPlayEvents } from './games';

/**
 * Puts a switch between `page` and the API. Unlike `setOffline`, it lets the app itself load again, as an installed app
 * does. Call it before the page opens.
 */
export async function createNetworkSwitch(page) {
    const openSockets = new Set();
    const state = { blocksRequests: false, blocksSockets: false };
    await page.route(`${API_URL}/**`, (route) => (state.blocksRequests ? route.abort('internetdisconnected') : route.fallback()));
    await page.routeWebSocket(/socket\.io/, (socket) => {
        if (state.blocksSockets) return socket.close();
        openSockets.add(socket).add(socket.connectToServer());
    });

    async function blockSockets() {
        state.blocksSockets = true;
        await Promise.all([...openSockets].map((socket) => socket.close()));
        openSockets.clear();
    }
    return {
        blockSockets,
        disconnect() {
            state.blocksRequests = true;
            return blockSockets();
        },
        reconnect: () => Object.assign(state, { blocksRequests: false, blocksSockets: false }),
    };
}

/** Waits until the persisted query cache, which is written a moment after each fetch, holds each of `queryNames`. */
export function waitForCachedQueries(page, queryNames) {
    return page.waitForFunction((names) => {
        const queries = JSON.parse(localStorage.getItem('queryCache') ?? '{}').clientState?.queries ?? [];
        return names.every((name) => queries.some(({ queryKey }) => queryKey.includes(name)));
    }, queryNames);
}

export async function createAssistant(coach, displayName = 'Marcus Bell') {
    const assistant = await createParent(coach, displayName);
    await callApi(coach, 'PUT', `${coach.teamPath}/members/${assistant.user.id}/role`, { role: 'assistant' });
    return assistant;
}

/** Takes the lock as another device of `account`, and records `pitches` there. */
export async function scoreOnOtherDevice(account, gameId, pitches = []) {
    const deviceId = randomUUID();
    await callApi(account, 'PUT', `${getGamePath(account, gameId)}/lock`, { deviceId });
    if (pitches.length === 0) return;
    const lastEvent = (await listPlayEvents(account, gameId)).at(-1);
    const ts = new Date().toISOString();
    const events = pitches.map((pitch, index) => ({ kind: 'pitch', pitch, id: randomUUID(), seq: lastEvent.seq + index + 1, ts }));
    await callApi(account, 'POST', `${getGamePath(account, gameId)}/plays`, { deviceId, previousId: lastEvent.id, events });
}

export async function listPitches(account, gameId) {
    return (await listPlayEvents(account, gameId)).flatMap(({ pitch }) => pitch ?? []);
}
