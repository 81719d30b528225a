// Totals are summed from `stat_lines` on each request, so an edit to an event needs no cache invalidation.
import type { CountedGame, PlayerStats, StatsFilter, TeamStats } from '@homestand/shared/schemas/stats';
import type { BattedBall } from '@homestand/shared/scoring/gameState';
import { groupBy } from '@homestand/shared/stats/groupBy';
import { computePlayerTotals, hasPlayed, type GameLines } from '@homestand/shared/stats/playerTotals';
import { sql, type NotNull } from 'kysely';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { createNotFoundError } from '../../errors';
import { getPlayer } from '../roster/player.service';
import { getTeamRules } from '../rules/teamRules.service';
import { getSeason } from '../seasons/season.service';

const LINE_COLUMNS = ['batting', 'pitching', 'fielding', 'inningsByPosition'] as const;

async function assertOwnFilter(database: Database, teamId: string, { seasonId, competitionId }: StatsFilter): Promise<void> {
    if (seasonId) await getSeason(database, teamId, seasonId);
    if (!competitionId) return;
    await database
        .selectFrom('competitions')
        .select('id')
        .where((expression) => expression.and({ teamId, id: competitionId }))
        .executeTakeFirstOrThrow(() => createNotFoundError('competitionId', competitionId));
}

/** Lists the games that count: final, and neither a scrimmage nor cancelled. */
export function listCountedGames(
    database: Database,
    teamId: string,
    { seasonId, competitionId }: StatsFilter
): Promise<CountedGame[]> {
    let query = database
        .selectFrom('events')
        .innerJoin('games', 'games.gameId', 'events.id')
        .innerJoin('seasons', 'seasons.id', 'events.seasonId')
        .leftJoin('competitions', 'competitions.id', 'events.competitionId')
        .select(['gameId', 'start', 'opponent', 'homeAway', 'ourScore', 'theirScore', 'result'])
        .select(['events.seasonId', 'seasons.name as seasonName', 'competitionId', 'competitions.name as competitionName'])
        .where('events.teamId', '=', teamId)
        .where('games.teamId', '=', teamId)
        .where('events.type', '=', 'game')
        .where('events.status', '!=', 'cancelled')
        .where('games.status', '=', 'final');
    if (seasonId) query = query.where('events.seasonId', '=', seasonId);
    if (competitionId) query = query.where('competitionId', '=', competitionId);
    return query.orderBy('start').orderBy('gameId').$narrowType<{ result: NotNull }>().execute();
}

export async function getTeamStats(dependencies: Dependencies, teamId: string, filter: StatsFilter): Promise<TeamStats> {
    const { database } = dependencies;
    const [games, roster, rules] = await Promise.all([
        listCountedGames(database, teamId, filter),
        database
            .selectFrom('players')
            .select(['id as playerId', 'firstName', 'lastInitial', 'jersey'])
            .where('teamId', '=', teamId)
            .orderBy('jersey')
            .execute(),
        getTeamRules(dependencies, teamId),
        assertOwnFilter(database, teamId, filter),
    ]);
    const lines = await database
        .selectFrom('statLines')
        .select(['playerId', ...LINE_COLUMNS])
        .where('gameId', '=', sql<string>`ANY(${games.map(({ gameId }) => gameId)})`)
        .$castTo<GameLines & { playerId: string }>()
        .execute();

    const linesByPlayerId = groupBy(lines.filter(hasPlayed), ({ playerId }) => playerId);
    const players = roster.flatMap((player) => {
        const playerLines = linesByPlayerId.get(player.playerId);
        return playerLines ? { ...player, ...computePlayerTotals(playerLines) } : [];
    });
    return { inningsPerGame: rules.innings, games, players };
}

export async function getPlayerStats(dependencies: Dependencies, teamId: string, playerId: string): Promise<PlayerStats> {
    const { database } = dependencies;
    const [countedGames, lines, rules] = await Promise.all([
        listCountedGames(database, teamId, {}),
        database
            .selectFrom('statLines')
            .select(['gameId', 'battedBalls', ...LINE_COLUMNS])
            .where((expression) => expression.and({ teamId, playerId }))
            .$castTo<GameLines & { gameId: string; battedBalls: BattedBall[] }>()
            .execute(),
        getTeamRules(dependencies, teamId),
        getPlayer(database, teamId, playerId),
    ]);
    const linesByGameId = new Map(lines.filter(hasPlayed).map((line) => [line.gameId, line]));
    const games = countedGames.flatMap((game) => {
        const line = linesByGameId.get(game.gameId);
        return line ? { ...game, ...line } : [];
    });
    return { inningsPerGame: rules.innings, games };
}
