import { once } from 'node:events';
import { createClientSocket } from '@homestand/shared/realtime/connection';

const openSockets = [];

afterEach(() => openSockets.splice(0).forEach((socket) => socket.disconnect()));

/** Returns a socket that is connecting. It is closed after the test. */
export function openTestSocket(context, credentials) {
    const socket = createClientSocket(context.url, credentials).connect();
    openSockets.push(socket);
    return socket;
}

export async function waitForSocketEvent(socket, eventName) {
    const [payload] = await once(socket, eventName);
    return payload;
}

export async function connectTestSocket(context, credentials) {
    const socket = openTestSocket(context, credentials);
    await waitForSocketEvent(socket, 'connect');
    return socket;
}
