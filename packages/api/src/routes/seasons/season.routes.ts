import { newSeasonInputSchema, seasonInputSchema, seasonSchema } from '@homestand/shared/schemas/season';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import { listSeasons, setCurrentSeason, startSeason, updateSeason } from '../../services/seasons/season.service';

export const seasonRoutes = [
    defineRoute({
        operationId: 'listSeasons',
        summary: 'List seasons, latest first',
        method: 'get',
        path: '/teams/{teamId}/seasons',
        access: 'member',
        response: z.array(seasonSchema),
        handler: ({ dependencies, actor }) => listSeasons(dependencies.database, actor.teamId),
    }),
    defineRoute({
        operationId: 'startSeason',
        summary: 'Start a new current season and archive the players who do not return',
        method: 'post',
        path: '/teams/{teamId}/seasons',
        access: 'staff',
        body: newSeasonInputSchema,
        status: 201,
        response: seasonSchema,
        handler: ({ dependencies, actor, body }) => startSeason(dependencies, actor.teamId, body),
    }),
    defineRoute({
        operationId: 'updateSeason',
        summary: 'Edit the name and dates of a season',
        method: 'put',
        path: '/teams/{teamId}/seasons/{seasonId}',
        access: 'staff',
        body: seasonInputSchema,
        response: seasonSchema,
        handler: ({ dependencies, actor, params, body }) => updateSeason(dependencies, actor.teamId, params.seasonId, body),
    }),
    defineRoute({
        operationId: 'setCurrentSeason',
        summary: 'Make a season the current one',
        method: 'put',
        path: '/teams/{teamId}/seasons/{seasonId}/current',
        access: 'staff',
        response: seasonSchema,
        handler: ({ dependencies, actor, params }) => setCurrentSeason(dependencies, actor.teamId, params.seasonId),
    }),
];
