import {
    createDefaultLineup,
    EMPTY_LINEUP,
    filterLineup,
    isUpcomingGame,
    listPlayerIds,
    reconcileLineup,
} from '@homestand/shared/lineup/battingOrder';
import type { GameLineup, Lineup, LineupInput } from '@homestand/shared/schemas/lineup';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../errors';
import type { MemberActor } from '../actors';
import { lockTeam } from '../teams/lockTeam';
import { getRecordedLineup, listStoredLineups, type StoredLineup } from './storedLineups';

const UPCOMING_LINEUP_LIMIT = 12;
/** A delayed game can start well after its scheduled end. */
const DELAY_ALLOWANCE_MS = 24 * 3_600_000;

type LineupDependencies = Pick<Dependencies, 'database' | 'clock'>;

async function listRosterIds(database: Database, teamId: string): Promise<{ allIds: string[]; activeIds: string[] }> {
    const players = await database
        .selectFrom('players')
        .select(['id', 'archived'])
        .where('teamId', '=', teamId)
        .orderBy('jersey')
        .execute();
    return { allIds: players.map(({ id }) => id), activeIds: players.filter(({ archived }) => !archived).map(({ id }) => id) };
}

async function getStoredLineup(database: Database, teamId: string, eventId: string): Promise<StoredLineup> {
    const [storedLineup] = await listStoredLineups(database, teamId, { eventId, limit: 1 });
    if (!storedLineup) throw createNotFoundError('eventId', eventId);
    return storedLineup;
}

/** `games` are ordered by start. One without a lineup starts from the latest batting order before it. */
async function resolveLineups(
    { database, clock }: LineupDependencies,
    teamId: string,
    games: StoredLineup[]
): Promise<GameLineup[]> {
    const [firstGame] = games;
    if (!firstGame) return [];
    const { allIds, activeIds } = await listRosterIds(database, teamId);
    const [previousGame] = await listStoredLineups(database, teamId, { playedBefore: firstGame.start, limit: 1 });
    let previousLineup = (previousGame && getRecordedLineup(previousGame)) ?? EMPTY_LINEUP;

    const resolveLineup = (game: StoredLineup): Lineup => {
        const recordedLineup = getRecordedLineup(game);
        if (!recordedLineup) return createDefaultLineup(previousLineup, activeIds);
        if (recordedLineup.battingOrder.length > 0) previousLineup = recordedLineup;
        return isUpcomingGame(game, clock.now())
            ? reconcileLineup(recordedLineup, activeIds)
            : filterLineup(recordedLineup, (playerId) => allIds.includes(playerId));
    };
    return games.map((game) => ({
        ...resolveLineup(game),
        eventId: game.eventId,
        version: game.version ?? 0,
        editorName: game.editorName,
    }));
}

export async function getLineup(dependencies: LineupDependencies, teamId: string, eventId: string): Promise<GameLineup> {
    const [lineup] = await resolveLineups(dependencies, teamId, [await getStoredLineup(dependencies.database, teamId, eventId)]);
    if (!lineup) throw createNotFoundError('eventId', eventId);
    return lineup;
}

/** Lists the lineups that a phone keeps, so that the next games can be edited and started offline. */
export async function listUpcomingLineups(dependencies: Dependencies, teamId: string): Promise<GameLineup[]> {
    const endsAfter = new Date(dependencies.clock.now().getTime() - DELAY_ALLOWANCE_MS);
    const games = await listStoredLineups(dependencies.database, teamId, { endsAfter, limit: UPCOMING_LINEUP_LIMIT });
    return resolveLineups(dependencies, teamId, games);
}

/** Throws 409 with the current lineup in `details.lineup` if another draft has saved since `baseVersion`. */
export function saveLineup(
    { database, clock }: Dependencies,
    { teamId, userId }: MemberActor,
    eventId: string,
    { baseVersion, draftId, ...input }: LineupInput
): Promise<GameLineup> {
    return database.transaction().execute(async (transaction) => {
        // Serializes this save with other saves and with archiving.
        await lockTeam(transaction, teamId);
        const game = await getStoredLineup(transaction, teamId, eventId);
        const { allIds, activeIds } = await listRosterIds(transaction, teamId);
        const playerIds = [...listPlayerIds(input), ...input.defense.flatMap((defense) => Object.values(defense))];
        const unknownId = playerIds.find((playerId) => !allIds.includes(playerId));
        if (unknownId) throw createNotFoundError('playerId', unknownId);

        const version = game.version ?? 0;
        if (version !== baseVersion && game.draftId !== draftId) {
            const details = { lineup: await getLineup({ database: transaction, clock }, teamId, eventId) };
            throw new ApiError(409, 'LINEUP_CONFLICT', `baseVersion=${baseVersion} differs from version=${version}`, details);
        }

        const lineup = isUpcomingGame(game, clock.now()) ? reconcileLineup(input, activeIds) : input;
        const changes = { lineup: JSON.stringify(lineup), version: version + 1, draftId, editorId: userId };
        await transaction
            .insertInto('lineups')
            .values({ ...changes, teamId, eventId })
            .onConflict((conflict) => conflict.column('eventId').doUpdateSet(changes))
            .execute();
        return getLineup({ database: transaction, clock }, teamId, eventId);
    });
}
