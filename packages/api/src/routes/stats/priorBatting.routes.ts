import { priorBattingSchema } from '@homestand/shared/schemas/priorBatting';
import { defineRoute } from '../../routing/defineRoute';
import { getPriorBatting } from '../../services/stats/priorBatting.service';

export const priorBattingRoutes = [
    defineRoute({
        operationId: 'getPriorBatting',
        summary: 'Get each player’s at-bats and hits in the season’s final games before this one',
        method: 'get',
        path: '/teams/{teamId}/games/{gameId}/prior-batting',
        access: 'member',
        response: priorBattingSchema,
        handler: ({ dependencies, actor, params }) => getPriorBatting(dependencies.database, actor.teamId, params.gameId),
    }),
];
