import type { Schemas } from '@homestand/shared/api/types';
import { countUnsentEvents, type LocalGame } from '@homestand/shared/sync/localGame';
import { summarizeGame } from '@homestand/shared/sync/summarizeGame';

type Game = Schemas['Game'];

interface GameSources {
    /** The season's events by start. */
    eventIds: string[];
    fetchedGames: Game[];
    scoreUpdates: Readonly<Record<string, Game>>;
    localGames: Readonly<Record<string, LocalGame>>;
}

function selectNewestGame(
    fetchedGame: Game | undefined,
    scoreUpdate: Game | undefined,
    localGame: LocalGame | undefined
): Game | undefined {
    const serverGame = scoreUpdate && scoreUpdate.updatedAt >= (fetchedGame?.updatedAt ?? '') ? scoreUpdate : fetchedGame;
    const lastEvent = localGame?.log.events[localGame.log.events.length - 1];
    if (!localGame || !lastEvent) return serverGame;
    // A longer log alone proves nothing, because the server's may have been replaced by a shorter one since.
    const isLocalNewer = !serverGame || (lastEvent.seq > serverGame.lastSeq && lastEvent.ts > serverGame.updatedAt);
    return isLocalNewer || countUnsentEvents(localGame) > 0
        ? summarizeGame(localGame.gameId, localGame.log, lastEvent.ts)
        : serverGame;
}

/** Returns the newest known row of each started game. Unsent plays always show. */
export function mergeGames({ eventIds, fetchedGames, scoreUpdates, localGames }: GameSources): Game[] {
    const fetchedGamesById = new Map(fetchedGames.map((game) => [game.gameId, game]));
    return [...new Set([...eventIds, ...fetchedGamesById.keys()])]
        .flatMap((gameId) => selectNewestGame(fetchedGamesById.get(gameId), scoreUpdates[gameId], localGames[gameId]) ?? [])
        .filter(({ summary }) => summary.status !== 'notStarted');
}

/** Changes with every play except a plain pitch, and when the server acknowledges that play. */
function getRowVersion({ log, acknowledgedSeq }: LocalGame): string {
    const lastPlay = [...log.events].reverse().find(({ kind }) => kind !== 'pitch');
    return lastPlay ? `${lastPlay.id}:${lastPlay.seq <= acknowledgedSeq}` : '';
}

/** Lists do not show the count, so a plain pitch need not render them again. */
export function haveSameRows(first: GameSources['localGames'], second: GameSources['localGames']): boolean {
    return Object.values(first).map(getRowVersion).join() === Object.values(second).map(getRowVersion).join();
}
