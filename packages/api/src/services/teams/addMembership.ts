import type { Role } from '@homestand/shared/roster/roles';
import type { Database } from '../../database/connection';
import { ApiError } from '../../errors';

const MAXIMUM_MEMBER_COUNT = 1000;
const MAXIMUM_TEAM_COUNT = 200;

interface Membership {
    teamId: string;
    userId: string;
    role: Role;
}

async function countMemberships(database: Database, column: 'teamId' | 'userId', id: string): Promise<number> {
    const query = database.selectFrom('memberships').select(({ fn }) => fn.countAll<number>().as('rowCount'));
    return (await query.where(column, '=', id).executeTakeFirstOrThrow()).rowCount;
}

/** Returns false for an existing member. Throws 409, which rolls `transaction` back, if the team or the user is at the limit. */
export async function addMembership(transaction: Database, membership: Membership): Promise<boolean> {
    const { teamId, userId } = membership;
    const { numInsertedOrUpdatedRows } = await transaction
        .insertInto('memberships')
        .values(membership)
        .onConflict((conflict) => conflict.doNothing())
        .executeTakeFirstOrThrow();
    if (!numInsertedOrUpdatedRows) return false;
    if ((await countMemberships(transaction, 'teamId', teamId)) > MAXIMUM_MEMBER_COUNT) {
        throw new ApiError(409, 'TOO_MANY_MEMBERS', `teamId=${teamId} has MAXIMUM_MEMBER_COUNT=${MAXIMUM_MEMBER_COUNT} members`);
    }
    if ((await countMemberships(transaction, 'userId', userId)) > MAXIMUM_TEAM_COUNT) {
        throw new ApiError(409, 'TOO_MANY_TEAMS', `userId=${userId} has MAXIMUM_TEAM_COUNT=${MAXIMUM_TEAM_COUNT} teams`);
    }
    return true;
}
