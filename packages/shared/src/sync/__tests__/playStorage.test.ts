import { MemoryStorage } from '../../../dev/MemoryStorage';
import { deriveUuid } from '../../../dev/seededRandom';
import { simulateGame } from '../../../dev/simulateGame';
import { loadGameLog } from '../../scoring/gameLog';
import { createLocalGame } from '../localGame';
import { createPlayStorage, MAXIMUM_CACHED_GAME_COUNT } from '../playStorage';

const { events } = simulateGame({ seed: 1 });

function buildGame(eventCount, acknowledgedSeq, gameId = 'game', sourceEvents = events) {
    return createLocalGame({ teamId: 'team', gameId }, loadGameLog(sourceEvents.slice(0, eventCount)), acknowledgedSeq);
}

async function setUpStorage(...games) {
    const memory = new MemoryStorage();
    const storage = createPlayStorage(memory, 'user');
    for (const game of games) await storage.saveGame(game);
    return { memory, storage, reloadGames: (userId = 'user') => createPlayStorage(memory, userId).loadGames() };
}

test('restores the log and its queue', async () => {
    const { reloadGames } = await setUpStorage(buildGame(12, 0), buildGame(15, 11));
    expect(await reloadGames()).toEqual([buildGame(15, 11)]);
});

test.each([10, 150])('writes one key for event %i', async (eventCount) => {
    const { memory, storage } = await setUpStorage(buildGame(eventCount - 1, eventCount - 1));
    memory.writeCount = 0;
    await storage.saveGame(buildGame(eventCount, eventCount - 1));
    expect(memory.writeCount).toBe(1);
});

test('reads the version 1 format', async () => {
    const memory = new MemoryStorage([
        ['plays/v1/user/team/game/2', JSON.stringify({ isQueued: true, event: events[1] })],
        ['plays/v1/user/team/game/1', JSON.stringify({ isQueued: false, event: events[0] })],
    ]);
    expect(await createPlayStorage(memory, 'user').loadGames()).toEqual([buildGame(2, 1)]);
});

test('hides one user’s games from another', async () => {
    const { reloadGames } = await setUpStorage(buildGame(5, 2));
    expect(await reloadGames('other-user')).toEqual([]);
});

test('a save includes the changes of an earlier save that failed', async () => {
    const { memory, storage, reloadGames } = await setUpStorage(buildGame(5, 5));
    memory.maxWriteCount = 0;
    await expect(storage.saveGame(buildGame(6, 5))).rejects.toThrow();
    memory.maxWriteCount = Infinity;
    await storage.saveGame(buildGame(7, 5));
    expect(await reloadGames()).toEqual([buildGame(7, 5)]);
});

test.each([0, 1, 2, 3, 4, 5, 6])('a kill after %i writes of a replacement leaves a prefix of one log', async (writeCount) => {
    const otherEvents = events.map((event) => (event.seq > 4 ? { ...event, id: deriveUuid(event.id) } : event));
    const { memory, storage, reloadGames } = await setUpStorage(buildGame(7, 4));
    memory.maxWriteCount = memory.writeCount + writeCount;
    await expect(storage.saveGame(buildGame(8, 8, 'game', otherEvents))).rejects.toThrow();

    const expectedGame =
        writeCount <= 3 ? buildGame(7 - writeCount, 4) : buildGame(writeCount + 1, writeCount + 1, 'game', otherEvents);
    expect(await reloadGames()).toEqual([expectedGame]);
});

test('evicts the oldest cached game but never a queue', async () => {
    const cachedGames = Array.from({ length: MAXIMUM_CACHED_GAME_COUNT + 1 }, (_, index) => buildGame(3, 3, `cached-${index}`));
    const { reloadGames } = await setUpStorage(buildGame(3, 2, 'queued'), ...cachedGames);
    const expectedIds = ['queued', ...cachedGames.slice(1).map(({ gameId }) => gameId)];
    expect((await reloadGames()).map(({ gameId }) => gameId)).toEqual(expectedIds);
});

test('clearing the cache keeps games with unsent events', async () => {
    const { storage, reloadGames } = await setUpStorage(buildGame(3, 2, 'queued'), buildGame(3, 3, 'cached'));
    await storage.clearCache();
    expect(await reloadGames()).toEqual([buildGame(3, 2, 'queued')]);
});
