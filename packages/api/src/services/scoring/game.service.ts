import type { Game } from '@homestand/shared/schemas/game';
import type { Database } from '../../database/connection';

/**
 * Lists one season's games that have a log, by start. The default is the current season. A game whose start was undone is
 * listed as `notStarted`, so that its row supersedes the live one that a client still holds.
 */
export function listGames(database: Database, teamId: string, { seasonId }: { seasonId?: string } = {}): Promise<Game[]> {
    const currentSeasonId = database.selectFrom('seasons').select('id').where('teamId', '=', teamId).where('isCurrent', '=', true);
    return database
        .selectFrom('games')
        .innerJoin('events', 'events.id', 'games.gameId')
        .select(['gameId', 'lastSeq', 'games.updatedAt', 'ourScore', 'theirScore', 'result', 'summary'])
        .where('games.teamId', '=', teamId)
        .where('events.seasonId', '=', seasonId ?? currentSeasonId)
        .orderBy('events.start')
        .$castTo<Game>()
        .execute();
}
