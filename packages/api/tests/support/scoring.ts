import { randomUUID } from 'node:crypto';
import { getLogCursor } from '@homestand/shared/sync/logComparison';
import { simulateGame } from '../../../shared/dev/simulateGame';
import { createTestEvent, createTestTeam } from './factories';
import { getGamePath } from './games';

export const SAMPLE_EVENTS = simulateGame({ seed: 1 }).events;

/** Returns `SAMPLE_EVENTS` as another device would have recorded them after `commonCount` shared events. */
export function forkSampleEvents(commonCount) {
    return SAMPLE_EVENTS.map((event) => (event.seq > commonCount ? { ...event, id: randomUUID() } : event));
}

/** Returns a device of `user` whose `append(afterSeq, lastSeq)` posts that range of `events`. */
export function createScoringDevice(user, gamePath) {
    const deviceId = randomUUID();
    return {
        deviceId,
        append(afterSeq, lastSeq, events = SAMPLE_EVENTS) {
            const { previousId } = getLogCursor(events, afterSeq);
            return user.post(`${gamePath}/plays`, { deviceId, previousId, events: events.slice(afterSeq, lastSeq) });
        },
        replace: (events) => user.put(`${gamePath}/plays`, { deviceId, events }),
        takeOver: () => user.put(`${gamePath}/lock`, { deviceId }),
        release: () => user.delete(`${gamePath}/lock/${deviceId}`),
    };
}

/** Creates a team and a game in which the coach's device, `first`, has stored `storedCount` events. `second` is the assistant's. */
export async function createTestGame(context, storedCount = 0, eventOverrides = {}) {
    const team = await createTestTeam(context);
    const gameId = (await createTestEvent(team, eventOverrides)).id;
    const path = getGamePath(team, gameId);
    const [first, second] = [team.coach, team.assistant].map((user) => createScoringDevice(user, path));
    if (storedCount > 0) await first.append(0, storedCount).expect(201);
    return {
        team,
        gameId,
        path,
        first,
        second,
        listEvents: async () => (await team.parent.get(`${path}/plays`).expect(200)).body.events,
        getEventStatus: async () => (await team.parent.get(`${team.path}/events/${gameId}`).expect(200)).body.status,
    };
}

export function buildEvent(events, entry) {
    return { ...entry, id: randomUUID(), seq: events.length + 1, ts: new Date().toISOString() };
}
