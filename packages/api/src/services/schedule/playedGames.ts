import { sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection';
import type { EventStatus } from '../../database/schema.generated';
import { ApiError } from '../../errors';

/** The status that an `events` row has when it is not cancelled. A `games` row exists from a game's first entry, even if that is undone. */
export const UNCANCELLED_STATUS = sql<EventStatus>`coalesce(
    (SELECT CASE games.status WHEN 'final' THEN 'final' ELSE 'live' END FROM games
        WHERE game_id = events.id AND games.status <> 'notStarted'),
    'scheduled')::event_status`;

/** A game whose start was undone passes, unless it has a stored version, whose plays can still be restored. */
export async function assertNoPlays(database: Database, eventIds: string[]): Promise<void> {
    if (eventIds.length === 0) return;
    const game = await database
        .selectFrom('games')
        .select('gameId')
        .where('gameId', 'in', eventIds)
        .where(sql<SqlBool>`(status <> 'notStarted' OR EXISTS (SELECT FROM game_versions WHERE game_id = games.game_id))`)
        .executeTakeFirst();
    if (game) throw new ApiError(409, 'GAME_HAS_PLAYS', `eventId=${game.gameId} has a play log`);
}
