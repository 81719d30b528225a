import { joinTeamSchema, teamInputSchema, teamSchema } from '@homestand/shared/schemas/team';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import { createTeam, getTeam, joinTeam, listTeams } from '../../services/teams/team.service';

export const teamRoutes = [
    defineRoute({
        operationId: 'listTeams',
        summary: 'List the user’s teams',
        method: 'get',
        path: '/teams',
        access: 'user',
        response: z.array(teamSchema),
        handler: ({ dependencies, actor }) => listTeams(dependencies, actor.userId),
    }),
    defineRoute({
        operationId: 'createTeam',
        summary: 'Create a team and its first season',
        method: 'post',
        path: '/teams',
        access: 'user',
        body: teamInputSchema,
        status: 201,
        response: teamSchema,
        handler: ({ dependencies, actor, body }) => createTeam(dependencies, actor.userId, body),
    }),
    defineRoute({
        operationId: 'joinTeam',
        summary: 'Join a team as a parent',
        method: 'post',
        path: '/teams/join',
        access: 'user',
        body: joinTeamSchema,
        response: teamSchema,
        handler: ({ dependencies, actor, body }) => joinTeam(dependencies, actor.userId, body.joinCode),
    }),
    defineRoute({
        operationId: 'getTeam',
        summary: 'Get a team',
        method: 'get',
        path: '/teams/{teamId}',
        access: 'member',
        response: teamSchema,
        handler: ({ dependencies, actor }) => getTeam(dependencies, actor.userId, actor.teamId),
    }),
];
