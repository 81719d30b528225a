import type { Database } from '../../database/connection';

/** Serializes a team's schedule changes until `transaction` ends. Returns the team's time zone. */
export async function lockSchedule(transaction: Database, teamId: string): Promise<{ timeZone: string }> {
    return transaction.selectFrom('teams').select('timeZone').where('id', '=', teamId).forNoKeyUpdate().executeTakeFirstOrThrow();
}
