import { EventEmitter } from 'node:events';
import { simulateGame } from '../../../dev/simulateGame';
import { getLogCursor } from '../../sync/logComparison';
import { followGame } from '../followGame';

const { events } = simulateGame({ seed: 1 });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Follows `game` through an in-process emitter. `joins` holds each join's request and callback. */
function setUpFollower() {
    const incoming = new EventEmitter();
    const joins = [];
    const viewer = { events: [] };
    const socket = {
        connected: true,
        on: (name, listener) => incoming.on(name, listener),
        off: (name, listener) => incoming.off(name, listener),
        timeout: () => ({ emit: (_name, request, respond) => joins.push({ request, respond }) }),
        emit: jest.fn(),
    };
    const stop = followGame(socket, 'game', {
        getEvents: () => viewer.events,
        onEvents: (nextEvents) => (viewer.events = nextEvents),
    });

    function answerJoin(lastSeq) {
        const { request, respond } = joins.at(-1);
        respond(null, { ok: true, lock: null, afterSeq: request.afterSeq, events: events.slice(request.afterSeq, lastSeq) });
    }
    function broadcastEvent(seq, gameId = 'game') {
        incoming.emit('play:new', { gameId, ...getLogCursor(events, seq - 1), events: [events[seq - 1]] });
    }
    return { incoming, joins, viewer, stop, answerJoin, broadcastEvent };
}

test('applies a play without a request', () => {
    const { joins, viewer, answerJoin, broadcastEvent } = setUpFollower();
    answerJoin(3);
    broadcastEvent(4);
    expect(viewer.events).toEqual(events.slice(0, 4));
    expect(joins).toHaveLength(1);
});

test('catches up once after a gap', () => {
    const { joins, viewer, answerJoin, broadcastEvent } = setUpFollower();
    answerJoin(3);
    [5, 6, 7].forEach((seq) => broadcastEvent(seq));
    answerJoin(6);
    expect(viewer.events).toEqual(events.slice(0, 7));
    expect(joins.map(({ request }) => request.afterSeq)).toEqual([0, 3]);
});

test('catches up after a reconnect', () => {
    const { incoming, viewer, answerJoin } = setUpFollower();
    answerJoin(3);
    incoming.emit('connect');
    answerJoin(9);
    expect(viewer.events).toEqual(events.slice(0, 9));
});

test('ignores a play that it already has', () => {
    const { viewer, answerJoin, broadcastEvent } = setUpFollower();
    answerJoin(5);
    broadcastEvent(4);
    expect(viewer.events).toEqual(events.slice(0, 5));
});

test('ignores another game', () => {
    const { viewer, answerJoin, broadcastEvent } = setUpFollower();
    answerJoin(3);
    broadcastEvent(4, 'other-game');
    expect(viewer.events).toHaveLength(3);
});

test('retries a join that timed out', () => {
    const { joins } = setUpFollower();
    joins[0].respond(new Error('operation has timed out'));
    jest.runOnlyPendingTimers();
    expect(joins).toHaveLength(2);
});

test('ignores a response that arrives after the stop', () => {
    const { viewer, stop, answerJoin } = setUpFollower();
    stop();
    answerJoin(3);
    expect(viewer.events).toEqual([]);
});
