import { isStaffRole, type Role } from '@homestand/shared/roster/roles';
import type { Member } from '@homestand/shared/schemas/team';
import type { UpdateObject } from 'kysely';
import type { Database } from '../../database/connection';
import type { DB } from '../../database/schema.generated';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../errors';
import type { MemberActor } from '../actors';
import { revokeUnpermittedLinks } from '../watch/watchLink.service';
import { lockTeam } from './lockTeam';

/** Lists coaches, then assistants, then parents, each by name. */
export async function listMembers({ database }: Dependencies, actor: MemberActor): Promise<Member[]> {
    const members = await database
        .selectFrom('memberships')
        .innerJoin('users', 'users.id', 'memberships.userId')
        .select(['users.id', 'displayName', 'email', 'phone', 'role', 'canStream', 'linkedPlayerIds', 'requestedPlayerIds'])
        .where('teamId', '=', actor.teamId)
        .orderBy('role')
        .orderBy('displayName')
        .execute();
    if (isStaffRole(actor.role)) return members;
    return members.map((member) =>
        member.id === actor.userId ? member : { ...member, email: null, phone: null, requestedPlayerIds: [] }
    );
}

export async function updateMembership(
    database: Database,
    teamId: string,
    userId: string,
    changes: UpdateObject<DB, 'memberships'>
): Promise<void> {
    await database
        .updateTable('memberships')
        .set(changes)
        .where((expression) => expression.and({ teamId, userId }))
        .returning('userId')
        .executeTakeFirstOrThrow(() => createNotFoundError('userId', userId));
}

/** The owner stays a coach, so that no team is left without one. */
async function assertNotOwner(transaction: Database, teamId: string, userId: string): Promise<void> {
    if ((await lockTeam(transaction, teamId)).ownerId === userId) {
        throw new ApiError(409, 'TEAM_OWNER', `userId=${userId} owns teamId=${teamId}; transfer it first`);
    }
}

export async function setMemberRole(dependencies: Dependencies, teamId: string, userId: string, role: Role): Promise<void> {
    await dependencies.database.transaction().execute(async (transaction) => {
        if (role !== 'coach') await assertNotOwner(transaction, teamId, userId);
        await updateMembership(transaction, teamId, userId, { role });
        await revokeUnpermittedLinks(transaction, teamId, userId);
    });
    dependencies.realtime.disconnectRoom(`user:${userId}`);
}

export async function setMemberCanStream(
    dependencies: Dependencies,
    teamId: string,
    userId: string,
    canStream: boolean
): Promise<void> {
    await dependencies.database.transaction().execute(async (transaction) => {
        await updateMembership(transaction, teamId, userId, { canStream });
        await revokeUnpermittedLinks(transaction, teamId, userId);
    });
    dependencies.realtime.disconnectRoom(`user:${userId}`);
}

/**
 * The member's watch links, calendar feed, answers and notifications are deleted by cascade. Only a coach removes other
 * staff, because removing and inviting them again would change their role.
 */
export async function removeMember(dependencies: Dependencies, actor: MemberActor, userId: string): Promise<void> {
    const { teamId } = actor;
    await dependencies.database.transaction().execute(async (transaction) => {
        await assertNotOwner(transaction, teamId, userId);
        const { role } = await transaction
            .deleteFrom('memberships')
            .where((expression) => expression.and({ teamId, userId }))
            .returning('role')
            .executeTakeFirstOrThrow(() => createNotFoundError('userId', userId));
        if (isStaffRole(role) && actor.role !== 'coach' && userId !== actor.userId) {
            throw new ApiError(403, 'FORBIDDEN', `role=${actor.role} cannot remove role=${role}`);
        }
    });
    dependencies.realtime.disconnectRoom(`user:${userId}`);
}

/** The new owner becomes a coach, and the previous owner stays one. */
export async function transferOwnership(dependencies: Dependencies, actor: MemberActor, userId: string): Promise<void> {
    const { teamId } = actor;
    await dependencies.database.transaction().execute(async (transaction) => {
        if ((await lockTeam(transaction, teamId)).ownerId !== actor.userId) {
            throw new ApiError(403, 'FORBIDDEN', `userId=${actor.userId} does not own teamId=${teamId}`);
        }
        await updateMembership(transaction, teamId, userId, { role: 'coach' });
        await transaction.updateTable('teams').set({ ownerId: userId }).where('id', '=', teamId).execute();
    });
    dependencies.realtime.disconnectRoom(`user:${userId}`);
    const text = { title: 'You now own the team', body: 'You’re a coach, and only you can hand the team to someone else.' };
    await dependencies.pushGateway.send(userId, { ...text, teamId, category: 'team', path: '/members' });
}
