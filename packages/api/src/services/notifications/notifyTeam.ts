import { isStaffRole, ROLES, type Role } from '@homestand/shared/roster/roles';
import type { Dependencies } from '../../dependencies';
import type { PushMessage } from '../../gateways/pushGateway';

async function notifyRoles(
    { database, pushGateway }: Dependencies,
    roles: readonly Role[],
    message: PushMessage,
    authorId: string | null
): Promise<void> {
    const members = await database
        .selectFrom('memberships')
        .select('userId')
        .where('teamId', '=', message.teamId)
        .where('role', 'in', roles)
        .execute();
    const recipients = members.filter(({ userId }) => userId !== authorId);
    await pushGateway.sendBatch(recipients.map(({ userId }) => ({ userId, payload: message })));
}

/** Sends `message` to every member of its team except the author of the change. */
export function notifyTeam(dependencies: Dependencies, message: PushMessage, authorId: string | null): Promise<void> {
    return notifyRoles(dependencies, ROLES, message, authorId);
}

export function notifyStaff(dependencies: Dependencies, message: PushMessage, authorId: string): Promise<void> {
    return notifyRoles(dependencies, ROLES.filter(isStaffRole), message, authorId);
}
