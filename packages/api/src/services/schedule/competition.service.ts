import type { Competition, CompetitionInput } from '@homestand/shared/schemas/competition';
import type { Database } from '../../database/connection';
import { ApiError } from '../../errors';
import { lockTeam } from '../teams/lockTeam';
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

/** Reuses the season's competition of the same name, so that a record is never split in two. Call it after `lockTeam`. */
export async function findOrInsertCompetition(
    transaction: Database,
    teamId: string,
    input: CompetitionInput
): Promise<Competition> {
    const seasonId = await resolveSeasonId(transaction, teamId, input.seasonId);
    const competitions = await listCompetitions(transaction, teamId, seasonId);
    const existingCompetition = competitions.find(({ name }) => name.toLowerCase() === input.name.toLowerCase());
    if (existingCompetition) return existingCompetition;
    if (competitions.length >= MAXIMUM_SEASON_COMPETITION_COUNT) {
        throw new ApiError(409, 'TOO_MANY_COMPETITIONS', `seasonId=${seasonId} has ${competitions.length} competitions`);
    }
    return transaction
        .insertInto('competitions')
        .values({ ...input, teamId, seasonId })
        .returningAll()
        .executeTakeFirstOrThrow();
}

export function createCompetition(database: Database, teamId: string, input: CompetitionInput): Promise<Competition> {
    return database.transaction().execute(async (transaction) => {
        await lockTeam(transaction, teamId);
        return findOrInsertCompetition(transaction, teamId, input);
    });
}
