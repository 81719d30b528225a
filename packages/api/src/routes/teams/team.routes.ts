import { joinTeamSchema, teamInputSchema, teamSchema, teamSettingsSchema } from '@homestand/shared/schemas/team';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import { createTeam, getTeam, joinTeam, listTeams, replaceJoinCode, updateTeam } from '../../services/teams/team.service';
import { deleteTeam } from '../../services/teams/teamDeletion.service';
import { createJoinLimiters } from '../accounts/accountLimits';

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
        createMiddleware: createJoinLimiters,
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
    defineRoute({
        operationId: 'updateTeam',
        summary: 'Change a team’s name, age group and time zone',
        method: 'put',
        path: '/teams/{teamId}',
        access: 'staff',
        body: teamSettingsSchema,
        handler: ({ dependencies, actor, body }) => updateTeam(dependencies, actor.teamId, body),
    }),
    defineRoute({
        operationId: 'replaceJoinCode',
        summary: 'Replace the invite code',
        method: 'post',
        path: '/teams/{teamId}/join-code',
        access: 'staff',
        handler: ({ dependencies, actor }) => replaceJoinCode(dependencies, actor.teamId),
    }),
    defineRoute({
        operationId: 'deleteTeam',
        summary: 'Delete a team with all its data and media',
        method: 'delete',
        path: '/teams/{teamId}',
        access: 'coach',
        emitsTeamChange: false,
        handler: ({ dependencies, actor }) => deleteTeam(dependencies, actor.teamId),
    }),
];
