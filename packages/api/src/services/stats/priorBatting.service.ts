import type { PriorBatting } from '@homestand/shared/schemas/priorBatting';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { getEvent } from '../schedule/event.service';
import { listCountedGames } from './stats.service';

/** Sums each player's at-bats and hits over the counted games that precede `gameId` in its season. */
export async function getPriorBatting(database: Database, teamId: string, gameId: string): Promise<PriorBatting> {
    const event = await getEvent(database, teamId, gameId);
    const countedGames = await listCountedGames(database, teamId, { seasonId: event.seasonId });
    const priorGameIds = countedGames
        .filter((game) => game.start < event.start || (game.start === event.start && game.gameId < event.id))
        .map((game) => game.gameId);
    const players = await database
        .selectFrom('players')
        .leftJoin('statLines', (join) =>
            join.onRef('statLines.playerId', '=', 'players.id').on('statLines.gameId', '=', sql<string>`ANY(${priorGameIds})`)
        )
        .select([
            'players.id as playerId',
            sql<number>`coalesce(sum((batting->>'ab')::int), 0)::int`.as('ab'),
            sql<number>`coalesce(sum((batting->>'h')::int), 0)::int`.as('h'),
        ])
        .where('players.teamId', '=', teamId)
        .groupBy('players.id')
        .orderBy('players.id')
        .execute();
    return { isGameCounted: event.type === 'game' && event.status !== 'cancelled', players };
}
