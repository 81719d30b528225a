import { playerStatsSchema, statsFilterSchema, teamStatsSchema } from '@homestand/shared/schemas/stats';
import { defineRoute } from '../../routing/defineRoute';
import { getPlayerStats, getTeamStats } from '../../services/stats/stats.service';

export const statsRoutes = [
    defineRoute({
        operationId: 'getTeamStats',
        summary: 'Get the final games and player totals of a season, a competition or all seasons',
        method: 'get',
        path: '/teams/{teamId}/stats',
        access: 'member',
        query: statsFilterSchema,
        response: teamStatsSchema,
        handler: ({ dependencies, actor, query }) => getTeamStats(dependencies, actor.teamId, query),
    }),
    defineRoute({
        operationId: 'getPlayerStats',
        summary: 'Get a player’s lines in the final games of all seasons',
        method: 'get',
        path: '/teams/{teamId}/players/{playerId}/stats',
        access: 'member',
        response: playerStatsSchema,
        handler: ({ dependencies, actor, params }) => getPlayerStats(dependencies, actor.teamId, params.playerId),
    }),
];
