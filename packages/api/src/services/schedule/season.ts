import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../errors';

/** Returns `seasonId` if it is the team's, or the current season's id when `seasonId` is undefined. */
export async function resolveSeasonId(database: Database, teamId: string, seasonId: string | undefined): Promise<string> {
    const season = await database
        .selectFrom('seasons')
        .select('id')
        .where((expression) => expression.and(seasonId ? { teamId, id: seasonId } : { teamId, isCurrent: true }))
        .executeTakeFirstOrThrow(() => createNotFoundError('seasonId', seasonId ?? 'current'));
    return season.id;
}
