import type { Competition, CompetitionInput } from '@homestand/shared/schemas/competition';
import type { Database } from '../../database/connection';
import { ApiError } from '../../errors';
import { resolveSeasonId } from './season';

const MAXIMUM_SEASON_COMPETITION_COUNT = 100;

/** `seasonId` defaults to the current season. */
export async function listCompetitions(database: Database, teamId: string, seasonId?: string): Promise<Competition[]> {
    return database
        .selectFrom('competitions')
        .selectAll()
        .where('teamId', '=', teamId)
        .where('seasonId', '=', await resolveSeasonId(database, teamId, seasonId))
        .orderBy('name')
        .execute();
}

/** Returns the season's competition of the same name if there is one, so that a record is never split in two. */
export async function createCompetition(database: Database, teamId: string, input: CompetitionInput): Promise<Competition> {
    const seasonId = await resolveSeasonId(database, teamId, input.seasonId);
    const competitions = await listCompetitions(database, teamId, seasonId);
    const existingCompetition = competitions.find(({ name }) => name.toLowerCase() === input.name.toLowerCase());
    if (existingCompetition) return existingCompetition;
    if (competitions.length >= MAXIMUM_SEASON_COMPETITION_COUNT) {
        throw new ApiError(409, 'TOO_MANY_COMPETITIONS', `seasonId=${seasonId} has ${competitions.length} competitions`);
    }
    return database
        .insertInto('competitions')
        .values({ ...input, teamId, seasonId })
        .returningAll()
        .executeTakeFirstOrThrow();
}
