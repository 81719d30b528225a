import { randomUUID } from 'node:crypto';
import { createPlayBatches } from '../../packages/shared/dev/createPlayBatches';
import { createSampleSetup } from '../../packages/shared/dev/sampleSetup';
import { simulateGame } from '../../packages/shared/dev/simulateGame';
import { getPresetRules } from '../../packages/shared/src/scoring/rulePresets';
import { callApi, createEvent } from './accounts';
import { createLargeTeamCoach, LONG_OPPONENT_NAME } from './largeTeam';

export function getGamePath(account, gameId) {
    return `${account.teamPath}/games/${gameId}`;
}

export async function listPlayEvents(account, gameId) {
    return (await callApi(account, 'GET', `${getGamePath(account, gameId)}/plays`)).events;
}

/** Appends `events` from another device, after the event `previousId`, and releases the scorer lock. */
export async function postPlayEvents(coach, gameId, events, previousId = null) {
    const deviceId = randomUUID();
    for (const batch of createPlayBatches(deviceId, events, previousId)) {
        await callApi(coach, 'POST', `${getGamePath(coach, gameId)}/plays`, batch);
    }
    await callApi(coach, 'DELETE', `${getGamePath(coach, gameId)}/lock/${deviceId}`);
}

/** Creates a game and posts a simulated log, by default to the final. The lineup is `coach.players`, if there are any. */
export async function createScoredGame(coach, { event: eventOverrides, setup, ...simulationOptions } = {}) {
    const event = await createEvent(coach, eventOverrides);
    const log = simulateGame({
        seed: 1,
        startTime: new Date(event.start),
        setup: createSampleSetup(setup, coach.players?.length ? coach.players : undefined),
        ...simulationOptions,
    });
    await postPlayEvents(coach, event.id, log.events);
    return { event, log };
}

/** A seven-inning game between two 30-character team names, with 20 players whose names are long. */
export async function createStressGame(simulationOptions) {
    const coach = await createLargeTeamCoach();
    const { ourTeam, rules } = createSampleSetup({ rules: getPresetRules('14U') }, coach.players);
    const setup = { rules, ourTeam: { ...ourTeam, name: coach.team.name }, opponent: { name: LONG_OPPONENT_NAME } };
    return { coach, ...(await createScoredGame(coach, { event: { opponent: LONG_OPPONENT_NAME }, setup, ...simulationOptions })) };
}
