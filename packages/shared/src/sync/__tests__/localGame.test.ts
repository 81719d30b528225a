import { deriveUuid } from '../../../dev/seededRandom';
import { simulateGame } from '../../../dev/simulateGame';
import { loadGameLog } from '../../scoring/gameLog';
import { createLocalGame, mergeServerEvents } from '../localGame';

const { events } = simulateGame({ seed: 1 });
/** Shares the first four events with `events`. */
const otherEvents = events.map((event) => (event.seq > 4 ? { ...event, id: deriveUuid(event.id) } : event));

function buildGame(eventCount, acknowledgedSeq, sourceEvents = events) {
    return createLocalGame({ teamId: 'team', gameId: 'game' }, loadGameLog(sourceEvents.slice(0, eventCount)), acknowledgedSeq);
}

test('acknowledges the queued events that the server has', () => {
    expect(mergeServerEvents(buildGame(8, 4), events.slice(0, 6))).toEqual(buildGame(8, 6));
});

test('appends the events that follow the queue', () => {
    expect(mergeServerEvents(buildGame(6, 4), events.slice(0, 9))).toEqual(buildGame(9, 9));
});

test('ignores an older snapshot', () => {
    const game = buildGame(8, 8);
    expect(mergeServerEvents(game, events.slice(0, 6))).toBe(game);
});

test('adopts a replaced log if nothing is queued', () => {
    expect(mergeServerEvents(buildGame(8, 8), otherEvents.slice(0, 6))).toEqual(buildGame(6, 6, otherEvents));
});

test('keeps both logs if the queue conflicts', () => {
    const serverEvents = otherEvents.slice(0, 6);
    expect(mergeServerEvents(buildGame(8, 4), serverEvents)).toEqual({
        ...buildGame(8, 4),
        divergedLog: loadGameLog(serverEvents),
    });
});

test('ends a divergence once the server has the device’s log', () => {
    const divergedGame = mergeServerEvents(buildGame(8, 4), otherEvents.slice(0, 6));
    expect(mergeServerEvents(divergedGame, events.slice(0, 8))).toEqual(buildGame(8, 8));
});
