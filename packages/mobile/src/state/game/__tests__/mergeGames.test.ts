import { loadGameLog } from '@homestand/shared/scoring/gameLog';
import { createLocalGame } from '@homestand/shared/sync/localGame';
import { summarizeGame } from '@homestand/shared/sync/summarizeGame';
import { simulateGame } from '../../../../../shared/dev/simulateGame';
import { haveSameRows, mergeGames } from '../mergeGames';

const { events } = simulateGame({ seed: 1 });
const NO_SOURCES = { eventIds: ['game'], fetchedGames: [], scoreUpdates: {}, localGames: {} };

function buildRow(lastSeq, updatedAt = events[lastSeq - 1].ts) {
    return summarizeGame('game', loadGameLog(events.slice(0, lastSeq)), updatedAt);
}

function buildLocalGames(lastSeq, acknowledgedSeq) {
    return { game: createLocalGame({ teamId: 'team', gameId: 'game' }, loadGameLog(events.slice(0, lastSeq)), acknowledgedSeq) };
}

test.each([
    ['a game that was started offline', { localGames: buildLocalGames(20, 0) }, 20],
    ['unsent plays over a later row', { localGames: buildLocalGames(20, 15), fetchedGames: [buildRow(30)] }, 20],
    ['sent plays over an older row', { localGames: buildLocalGames(20, 20), fetchedGames: [buildRow(10)] }, 20],
    ['a later row over a cached log', { localGames: buildLocalGames(20, 20), fetchedGames: [buildRow(30)] }, 30],
    [
        'a shorter replacement over a cached log',
        { localGames: buildLocalGames(20, 20), fetchedGames: [buildRow(10, events[40].ts)] },
        10,
    ],
    ['a score update over an older row', { scoreUpdates: { game: buildRow(30) }, fetchedGames: [buildRow(10)] }, 30],
    ['a refetched row over an older score update', { scoreUpdates: { game: buildRow(10) }, fetchedGames: [buildRow(30)] }, 30],
])('shows %s', (_description, sources, expectedLastSeq) => {
    expect(mergeGames({ ...NO_SOURCES, ...sources })).toMatchObject([{ lastSeq: expectedLastSeq }]);
});

describe('a game whose start was undone', () => {
    const undoneLog = loadGameLog([events[0], { kind: 'undo', targetId: events[0].id, id: 'undo', seq: 2, ts: events[40].ts }]);
    const undoneRow = summarizeGame('game', undoneLog, events[40].ts);
    const localGames = { game: createLocalGame({ teamId: 'team', gameId: 'game' }, undoneLog, 1) };

    test.each([
        ['the undo is unsent', { localGames, fetchedGames: [buildRow(1)] }],
        ['a score update reports it', { scoreUpdates: { game: undoneRow }, fetchedGames: [buildRow(1)] }],
        [
            'the device missed that update',
            { scoreUpdates: { game: buildRow(1) }, localGames: buildLocalGames(1, 1), fetchedGames: [undoneRow] },
        ],
    ])('is omitted if %s', (_description, sources) => {
        expect(mergeGames({ ...NO_SOURCES, ...sources })).toEqual([]);
    });
});

test('omits a local game of another season', () => {
    expect(mergeGames({ ...NO_SOURCES, eventIds: [], localGames: buildLocalGames(20, 0) })).toEqual([]);
});

test.each([
    ['pitch', true],
    ['result', false],
])('after a %s, haveSameRows is %s', (kind, expected) => {
    const { seq } = events.find((event) => event.kind === kind);
    expect(haveSameRows(buildLocalGames(seq - 1, seq - 1), buildLocalGames(seq, seq - 1))).toBe(expected);
});
