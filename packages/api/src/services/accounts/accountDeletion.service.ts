import { isConstraintViolation } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { deleteUserMedia } from '../media/media.service';
import { listTeams } from '../teams/team.service';

function createOwnerError(userId: string): ApiError {
    return new ApiError(409, 'TEAM_OWNER', `userId=${userId} owns a team; transfer or delete it first`);
}

/** Memberships, watch links, sessions, device tokens and notifications are deleted by cascade. */
export async function deleteAccount(dependencies: Dependencies, userId: string, shouldDeleteUploads: boolean): Promise<void> {
    const { database, realtime } = dependencies;
    const teams = await listTeams(dependencies, userId);
    if (teams.some(({ ownerId }) => ownerId === userId)) throw createOwnerError(userId);

    try {
        await database.transaction().execute(async (transaction) => {
            if (shouldDeleteUploads) await deleteUserMedia(transaction, userId);
            await transaction.deleteFrom('users').where('id', '=', userId).execute();
        });
    } catch (error) {
        // A team was transferred to the user after the check above.
        throw isConstraintViolation(error, 'teams_owner_id_fkey') ? createOwnerError(userId) : error;
    }
    realtime.disconnectRoom(`user:${userId}`);
    for (const { id: teamId } of teams) realtime.emit(`team:${teamId}`, 'team:changed', { teamId });
}
