import { gameLineupSchema, lineupInputSchema, playingTimeSchema } from '@homestand/shared/schemas/lineup';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import { getLineup, listUpcomingLineups, saveLineup } from '../../services/lineups/lineup.service';
import { listPlayingTime } from '../../services/lineups/playingTime.service';

export const lineupRoutes = [
    defineRoute({
        operationId: 'listUpcomingLineups',
        summary: 'List the lineups of the next games',
        method: 'get',
        path: '/teams/{teamId}/lineups',
        access: 'member',
        response: z.array(gameLineupSchema),
        handler: ({ dependencies, actor }) => listUpcomingLineups(dependencies, actor.teamId),
    }),
    defineRoute({
        operationId: 'getLineup',
        summary: 'Get a game’s lineup, which starts from the previous game’s batting order',
        method: 'get',
        path: '/teams/{teamId}/events/{eventId}/lineup',
        access: 'member',
        response: gameLineupSchema,
        handler: ({ dependencies, actor, params }) => getLineup(dependencies, actor.teamId, params.eventId),
    }),
    defineRoute({
        operationId: 'saveLineup',
        summary: 'Save a game’s lineup; 409 carries the current one if another draft saved first',
        method: 'put',
        path: '/teams/{teamId}/events/{eventId}/lineup',
        access: 'staff',
        body: lineupInputSchema,
        response: gameLineupSchema,
        handler: ({ dependencies, actor, params, body }) => saveLineup(dependencies, actor, params.eventId, body),
    }),
    defineRoute({
        operationId: 'listPlayingTime',
        summary: 'List each player’s infield, outfield and bench innings of a season',
        method: 'get',
        path: '/teams/{teamId}/playing-time',
        access: 'staff',
        query: z.object({ seasonId: z.uuid() }),
        response: z.array(playingTimeSchema),
        handler: ({ dependencies, actor, query }) => listPlayingTime(dependencies.database, actor.teamId, query.seasonId),
    }),
];
