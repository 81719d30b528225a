import { isStaffRole } from '@homestand/shared/roster/roles';
import type { Database } from '../../database/connection';
import { ApiError, createNotFoundError } from '../../errors';
import type { MemberActor } from '../actors';

export interface ClipPreference {
    playerId: string;
    firstName: string;
    lastInitial: string;
    isEnabled: boolean;
}

export function listTeamClipPreferences(database: Database, teamId: string): Promise<(ClipPreference & { archived: boolean })[]> {
    return database
        .selectFrom('players')
        .leftJoin('clipOptOuts', 'clipOptOuts.playerId', 'players.id')
        .select((where) => [
            'id as playerId',
            'firstName',
            'lastInitial',
            'archived',
            where('clipOptOuts.playerId', 'is', null).$castTo<boolean>().as('isEnabled'),
        ])
        .where('teamId', '=', teamId)
        .orderBy('jersey')
        .execute();
}

/** Staff see every active player's preference. A parent sees only those of linked players. */
export async function listClipPreferences(database: Database, actor: MemberActor): Promise<ClipPreference[]> {
    const preferences = await listTeamClipPreferences(database, actor.teamId);
    return preferences.filter(
        ({ playerId, archived }) => !archived && (isStaffRole(actor.role) || actor.linkedPlayerIds.includes(playerId))
    );
}

/** Only a member linked to the player decides, so staff cannot overrule a family. */
export async function setClipPreference(
    database: Database,
    actor: MemberActor,
    playerId: string,
    isEnabled: boolean
): Promise<void> {
    await database
        .selectFrom('players')
        .select('id')
        .where('teamId', '=', actor.teamId)
        .where('id', '=', playerId)
        .executeTakeFirstOrThrow(() => createNotFoundError('playerId', playerId));
    if (!actor.linkedPlayerIds.includes(playerId)) throw new ApiError(403, 'FORBIDDEN', `playerId=${playerId} is not linked`);
    const query = isEnabled
        ? database.deleteFrom('clipOptOuts').where('playerId', '=', playerId)
        : database
              .insertInto('clipOptOuts')
              .values({ playerId })
              .onConflict((conflict) => conflict.doNothing());
    await query.execute();
}
