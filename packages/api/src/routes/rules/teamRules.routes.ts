import { gameRulesSchema } from '@homestand/shared/schemas/gameRules';
import { defineRoute } from '../../routing/defineRoute';
import { getTeamRules, saveTeamRules } from '../../services/rules/teamRules.service';

export const teamRulesRoutes = [
    defineRoute({
        operationId: 'getTeamRules',
        summary: "Get the rules for new games: the saved ones, or else the age group's preset",
        method: 'get',
        path: '/teams/{teamId}/rules',
        access: 'member',
        response: gameRulesSchema,
        handler: ({ dependencies, actor }) => getTeamRules(dependencies, actor.teamId),
    }),
    defineRoute({
        operationId: 'saveTeamRules',
        summary: 'Replace the rules for new games',
        method: 'put',
        path: '/teams/{teamId}/rules',
        access: 'staff',
        body: gameRulesSchema,
        response: gameRulesSchema,
        handler: ({ dependencies, actor, body }) => saveTeamRules(dependencies, actor.teamId, body),
    }),
];
