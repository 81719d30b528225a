import { competitionInputSchema, competitionSchema } from '@homestand/shared/schemas/competition';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import { createCompetition, listCompetitions } from '../../services/schedule/competition.service';

export const competitionRoutes = [
    defineRoute({
        operationId: 'listCompetitions',
        summary: 'List the competitions of a season, by default the current one',
        method: 'get',
        path: '/teams/{teamId}/competitions',
        access: 'member',
        query: z.object({ seasonId: z.uuid().optional() }),
        response: z.array(competitionSchema),
        handler: ({ dependencies, actor, query }) => listCompetitions(dependencies.database, actor.teamId, query.seasonId),
    }),
    defineRoute({
        operationId: 'createCompetition',
        summary: 'Create a competition, or return the one of the same name',
        method: 'post',
        path: '/teams/{teamId}/competitions',
        access: 'staff',
        body: competitionInputSchema,
        status: 201,
        response: competitionSchema,
        handler: ({ dependencies, actor, body }) => createCompetition(dependencies.database, actor.teamId, body),
    }),
];
