import { setTimeout as sleep } from 'node:timers/promises';
import { createUndoEntry } from '@homestand/shared/scoring/gameLog';
import { createSeededRandom } from '../../../shared/dev/seededRandom';
import { simulateGame } from '../../../shared/dev/simulateGame';
import { createTestEvent, createTestTeam } from '../support/factories';
import { createNetworkError, createTestDevice } from '../support/testDevice';
import { listStoredEvents, startServerProcess } from './faultSupport';

const RUN_COUNT = 200;
const RUNS_PER_TEST = 10;
const MAXIMUM_DELAY_MS = 10;

let context;

beforeAll(async () => {
    context = await startServerProcess();
});

/** Drops, delays and repeats requests and responses. A request can also arrive after its sender has given up. */
function createFaultyNetwork(random, lateRequests) {
    const delay = () => sleep(random.getNumber() * MAXIMUM_DELAY_MS);
    const deliverLate = (send) =>
        lateRequests.push(
            delay()
                .then(delay)
                .then(send)
                .catch(() => undefined)
        );
    return async (send) => {
        const fault = random.pickWeighted({ none: 5, dropRequest: 1, dropResponse: 1, repeatRequest: 1, timeOut: 1 });
        if (fault === 'repeatRequest' || fault === 'timeOut') deliverLate(send);
        await delay();
        if (fault === 'dropRequest' || fault === 'timeOut') throw createNetworkError();
        return send().finally(async () => {
            await delay();
            if (fault === 'dropResponse') throw createNetworkError();
        });
    };
}

/** Scores a whole game with undos, pauses and kills. Returns the ids of the recorded events and of both final logs. */
async function scoreGame(team, seed) {
    const random = createSeededRandom(`taps:${seed}`);
    const key = { teamId: team.id, gameId: (await createTestEvent(team)).id };
    const device = await createTestDevice(context, team.coach, key);
    const lateRequests = [];
    device.network = createFaultyNetwork(createSeededRandom(`network:${seed}`), lateRequests);

    const recordedIds = [];
    const record = async (entry) => recordedIds.push((await device.record(entry)).log.events.at(-1).id);
    for (const event of simulateGame({ seed }).events) {
        await record(event);
        if (random.isBelow(event.kind === 'start' ? 0.2 : 0.01)) {
            await record(createUndoEntry(device.getGame().log));
            await record(event);
        }
        if (random.isBelow(0.04)) await device.queue.sendQueue(key);
        if (random.isBelow(0.005)) await device.restart();
    }
    await device.waitUntilSent();
    await Promise.all(lateRequests);

    return { recordedIds, deviceEvents: device.getGame().log.events, serverEvents: await listStoredEvents(context, key.gameId) };
}

const firstSeeds = Array.from({ length: RUN_COUNT / RUNS_PER_TEST }, (_, index) => index * RUNS_PER_TEST);

test.each(firstSeeds)(
    `the phone and the server end with every recorded event once, in ${RUNS_PER_TEST} games from seed %i`,
    async (firstSeed) => {
        const team = await createTestTeam(context);
        const runs = await Promise.all(Array.from({ length: RUNS_PER_TEST }, (_, index) => scoreGame(team, firstSeed + index)));
        for (const { recordedIds, deviceEvents, serverEvents } of runs) {
            expect(serverEvents.map(({ id }) => id)).toEqual(recordedIds);
            expect(serverEvents).toEqual(deviceEvents);
        }
    }
);
