import type { Database } from '../../database/connection';
import { createNotFoundError } from '../../errors';

/** Serializes changes of the team's roster, schedule and ownership until `transaction` ends. */
export function lockTeam(transaction: Database, teamId: string): Promise<{ ownerId: string; timeZone: string }> {
    return transaction
        .selectFrom('teams')
        .select(['ownerId', 'timeZone'])
        .where('id', '=', teamId)
        .forNoKeyUpdate()
        .executeTakeFirstOrThrow(() => createNotFoundError('teamId', teamId));
}
