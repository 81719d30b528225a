import { formatPlayerName } from '@homestand/shared/format/playerName';
import type { NewSeasonInput, Season, SeasonInput } from '@homestand/shared/schemas/season';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../errors';
import { removePlayersFromUpcomingLineups } from '../lineups/storedLineups';
import { lockTeam } from '../teams/lockTeam';

const MAXIMUM_SEASON_COUNT = 100;

/** Lists the latest season first. */
export function listSeasons(database: Database, teamId: string): Promise<Season[]> {
    return database
        .selectFrom('seasons')
        .select(['id', 'name', 'startDate', 'endDate', 'isCurrent'])
        .where('teamId', '=', teamId)
        .orderBy('startDate', 'desc')
        .orderBy('isCurrent', 'desc')
        .orderBy('name')
        .execute();
}

export function getSeason(database: Database, teamId: string, seasonId: string): Promise<Season> {
    return database
        .selectFrom('seasons')
        .selectAll()
        .where((expression) => expression.and({ teamId, id: seasonId }))
        .executeTakeFirstOrThrow(() => createNotFoundError('seasonId', seasonId));
}

async function clearCurrentSeason(transaction: Database, teamId: string): Promise<void> {
    await transaction.updateTable('seasons').set({ isCurrent: false }).where('teamId', '=', teamId).execute();
}

async function setActivePlayers(transaction: Database, teamId: string, playerIds: string[], now: Date): Promise<void> {
    const players = await transaction.selectFrom('players').selectAll().where('teamId', '=', teamId).execute();
    const namesByJersey = new Map<number, string>();
    for (const playerId of new Set(playerIds)) {
        const player = players.find(({ id }) => id === playerId);
        if (!player) throw createNotFoundError('playerId', playerId);
        const { jersey } = player;
        const playerName = namesByJersey.get(jersey);
        if (playerName) {
            const details = { jersey, playerName, otherPlayerName: formatPlayerName(player) };
            throw new ApiError(409, 'DUPLICATE_JERSEY', `returningPlayerIds holds two players with jersey=${jersey}`, details);
        }
        namesByJersey.set(jersey, formatPlayerName(player));
    }
    const archivedIds = players.map(({ id }) => id).filter((id) => !playerIds.includes(id));
    await removePlayersFromUpcomingLineups(transaction, teamId, archivedIds, now);
    // Archives everyone first, because the unique index on active jerseys is checked row by row.
    await transaction.updateTable('players').set({ archived: true }).where('teamId', '=', teamId).execute();
    if (playerIds.length === 0) return;
    await transaction.updateTable('players').set({ archived: false }).where('id', 'in', playerIds).execute();
}

/** Creates the current season and archives every player who is not in `returningPlayerIds`. */
export function startSeason({ database, clock }: Dependencies, teamId: string, input: NewSeasonInput): Promise<Season> {
    const { returningPlayerIds, ...fields } = input;
    return database.transaction().execute(async (transaction) => {
        await lockTeam(transaction, teamId);
        if ((await listSeasons(transaction, teamId)).length >= MAXIMUM_SEASON_COUNT) {
            throw new ApiError(409, 'TOO_MANY_SEASONS', `teamId=${teamId} already has ${MAXIMUM_SEASON_COUNT} seasons`);
        }
        await setActivePlayers(transaction, teamId, returningPlayerIds, clock.now());
        await clearCurrentSeason(transaction, teamId);
        return transaction
            .insertInto('seasons')
            .values({ ...fields, teamId, isCurrent: true })
            .returningAll()
            .executeTakeFirstOrThrow();
    });
}

export function updateSeason({ database }: Dependencies, teamId: string, seasonId: string, input: SeasonInput): Promise<Season> {
    return database
        .updateTable('seasons')
        .set(input)
        .where((expression) => expression.and({ teamId, id: seasonId }))
        .returningAll()
        .executeTakeFirstOrThrow(() => createNotFoundError('seasonId', seasonId));
}

export function setCurrentSeason({ database }: Dependencies, teamId: string, seasonId: string): Promise<Season> {
    return database.transaction().execute(async (transaction) => {
        await lockTeam(transaction, teamId);
        const season = await getSeason(transaction, teamId, seasonId);
        await clearCurrentSeason(transaction, teamId);
        await transaction.updateTable('seasons').set({ isCurrent: true }).where('id', '=', seasonId).execute();
        return { ...season, isCurrent: true };
    });
}
