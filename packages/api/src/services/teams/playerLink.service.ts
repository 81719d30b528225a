import { formatPlayerName } from '@homestand/shared/format/playerName';
import { sql, type RawBuilder } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { getUser } from '../accounts/account.service';
import type { MemberActor } from '../actors';
import { notifyStaff } from '../notifications/notifyTeam';
import { getPlayer } from '../roster/player.service';
import { updateMembership } from './member.service';

type PlayerIdColumn = 'linkedPlayerIds' | 'requestedPlayerIds';

interface PlayerLink {
    userId: string;
    playerId: string;
}

function removePlayerId(column: PlayerIdColumn, playerId: string): RawBuilder<string[]> {
    return sql`array_remove(${sql.ref(column)}, ${playerId}::uuid)`;
}

function addPlayerId(column: PlayerIdColumn, playerId: string): RawBuilder<string[]> {
    return sql`array_append(${removePlayerId(column, playerId)}, ${playerId}::uuid)`;
}

/** Also approves the member's request for this player. */
export async function linkPlayer(dependencies: Dependencies, actor: MemberActor, { userId, playerId }: PlayerLink): Promise<void> {
    const { database, pushGateway } = dependencies;
    const { teamId } = actor;
    const player = await getPlayer(database, teamId, playerId);
    await updateMembership(database, teamId, userId, {
        linkedPlayerIds: addPlayerId('linkedPlayerIds', playerId),
        requestedPlayerIds: removePlayerId('requestedPlayerIds', playerId),
    });
    if (userId === actor.userId) return;
    await pushGateway.send(userId, {
        id: `link-${playerId}`,
        teamId,
        category: 'team',
        title: `You’re linked to ${formatPlayerName(player)}`,
        body: `You can now reply to games and practices for ${player.firstName}.`,
        path: '/members/my-players',
    });
}

/** Also declines the member's request for this player. */
export async function unlinkPlayer({ database }: Dependencies, teamId: string, { userId, playerId }: PlayerLink): Promise<void> {
    await getPlayer(database, teamId, playerId);
    await updateMembership(database, teamId, userId, {
        linkedPlayerIds: removePlayerId('linkedPlayerIds', playerId),
        requestedPlayerIds: removePlayerId('requestedPlayerIds', playerId),
    });
}

/** A request grants nothing until staff approve it with `linkPlayer`. */
export async function requestPlayerLink(dependencies: Dependencies, actor: MemberActor, playerId: string): Promise<void> {
    const { teamId, userId } = actor;
    const player = await getPlayer(dependencies.database, teamId, playerId);
    if (actor.linkedPlayerIds.includes(playerId)) return;
    await updateMembership(dependencies.database, teamId, userId, {
        requestedPlayerIds: addPlayerId('requestedPlayerIds', playerId),
    });
    const { displayName } = await getUser(dependencies, userId);
    const text = {
        title: `${displayName} asked to be linked to ${formatPlayerName(player)}`,
        body: 'Approve or decline the request.',
    };
    await notifyStaff(dependencies, { ...text, teamId, category: 'team', path: `/members/${userId}` }, userId);
}

export async function withdrawPlayerLinkRequest(
    { database }: Dependencies,
    { teamId, userId }: MemberActor,
    playerId: string
): Promise<void> {
    await getPlayer(database, teamId, playerId);
    await updateMembership(database, teamId, userId, { requestedPlayerIds: removePlayerId('requestedPlayerIds', playerId) });
}
