import { randomUUID } from 'node:crypto';
import { createPlayBatches } from '../../../shared/dev/createPlayBatches';
import { createSampleSetup } from '../../../shared/dev/sampleSetup';
import { simulateGame } from '../../../shared/dev/simulateGame';
import { createTestEvent } from './factories';

export function getGamePath(team, gameId) {
    return `${team.path}/games/${gameId}`;
}

/** Appends `events` as the coach, after the event `previousId`, and releases the scorer lock. */
export async function postPlayEvents(team, gameId, events, previousId = null) {
    const deviceId = randomUUID();
    for (const batch of createPlayBatches(deviceId, events, previousId)) {
        await team.coach.post(`${getGamePath(team, gameId)}/plays`, batch).expect(201);
    }
    await team.coach.delete(`${getGamePath(team, gameId)}/lock/${deviceId}`).expect(204);
}

/** Creates a game and posts a simulated log, by default to the final. Only roster `players` get stat lines. */
export async function createScoredGame(team, { players, event: eventOverrides, setup, ...simulationOptions } = {}) {
    const event = await createTestEvent(team, eventOverrides);
    const log = simulateGame({
        seed: 1,
        startTime: new Date(event.start),
        setup: createSampleSetup(setup, players),
        ...simulationOptions,
    });
    await postPlayEvents(team, event.id, log.events);
    return { event, log };
}
