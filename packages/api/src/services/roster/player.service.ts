import { formatPlayerName } from '@homestand/shared/format/playerName';
import { isStaffRole } from '@homestand/shared/roster/roles';
import type { Player, PlayerInput } from '@homestand/shared/schemas/player';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../errors';
import type { MemberActor } from '../actors';
import { removePlayersFromUpcomingLineups } from '../lineups/storedLineups';
import { lockTeam } from '../teams/lockTeam';

const MAXIMUM_PLAYER_COUNT = 1000;

/** Lists active and archived players by jersey number. Notes and birth year reach only staff. */
export async function listPlayers({ database }: Dependencies, { teamId, role }: MemberActor): Promise<Player[]> {
    const players = await database.selectFrom('players').selectAll().where('teamId', '=', teamId).orderBy('jersey').execute();
    return isStaffRole(role) ? players : players.map((player) => ({ ...player, birthYear: null, notes: '' }));
}

export function getPlayer(database: Database, teamId: string, playerId: string): Promise<Player> {
    return database
        .selectFrom('players')
        .selectAll()
        .where('teamId', '=', teamId)
        .where('id', '=', playerId)
        .executeTakeFirstOrThrow(() => createNotFoundError('playerId', playerId));
}

async function assertJerseyAvailable(transaction: Database, teamId: string, jersey: number, playerId?: string): Promise<void> {
    const holder = await transaction
        .selectFrom('players')
        .select(['id', 'firstName', 'lastInitial'])
        .where((expression) => expression.and({ teamId, jersey, archived: false }))
        .executeTakeFirst();
    if (holder && holder.id !== playerId) {
        const details = { jersey, playerName: formatPlayerName(holder) };
        throw new ApiError(409, 'DUPLICATE_JERSEY', `jersey=${jersey} belongs to playerId=${holder.id}`, details);
    }
}

/** Call it after adding players. Jersey numbers bound only the active roster, and archived players stay. */
export async function assertPlayerCount(transaction: Database, teamId: string): Promise<void> {
    const { playerCount } = await transaction
        .selectFrom('players')
        .select(({ fn }) => fn.countAll<number>().as('playerCount'))
        .where('teamId', '=', teamId)
        .executeTakeFirstOrThrow();
    if (playerCount > MAXIMUM_PLAYER_COUNT) {
        throw new ApiError(
            409,
            'TOO_MANY_PLAYERS',
            `playerCount=${playerCount} exceeds ${MAXIMUM_PLAYER_COUNT} in teamId=${teamId}`
        );
    }
}

export function createPlayer({ database }: Dependencies, teamId: string, input: PlayerInput): Promise<Player> {
    return database.transaction().execute(async (transaction) => {
        await lockTeam(transaction, teamId);
        await assertJerseyAvailable(transaction, teamId, input.jersey);
        const player = await transaction
            .insertInto('players')
            .values({ ...input, teamId })
            .returningAll()
            .executeTakeFirstOrThrow();
        await assertPlayerCount(transaction, teamId);
        return player;
    });
}

export function updatePlayer(
    { database, clock }: Dependencies,
    teamId: string,
    playerId: string,
    changes: PlayerInput | { archived: boolean }
): Promise<Player> {
    return database.transaction().execute(async (transaction) => {
        await lockTeam(transaction, teamId);
        const player = { ...(await getPlayer(transaction, teamId, playerId)), ...changes };
        if (!player.archived) await assertJerseyAvailable(transaction, teamId, player.jersey, playerId);
        await transaction.updateTable('players').set(changes).where('id', '=', playerId).execute();
        if (player.archived) await removePlayersFromUpcomingLineups(transaction, teamId, [playerId], clock.now());
        return player;
    });
}
