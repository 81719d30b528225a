import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 5;
const TIMEOUT_MS = 45_000;

/** Polls `condition` and resolves to its first truthy result. */
export async function waitUntil(condition) {
    const deadlineMs = Date.now() + TIMEOUT_MS;
    while (Date.now() < deadlineMs) {
        const result = await condition();
        if (result) return result;
        await setTimeout(POLL_INTERVAL_MS);
    }
    throw new Error(`condition is still false after TIMEOUT_MS=${TIMEOUT_MS}: ${condition}`);
}
