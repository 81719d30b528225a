import { deviceInputSchema, gameSchema, logSuffixSchema, playBatchSchema } from '@homestand/shared/schemas/game';
import { getLogSuffix } from '@homestand/shared/sync/logComparison';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import { appendPlays } from '../../services/scoring/append.service';
import { listGames } from '../../services/scoring/game.service';
import { releaseScorerLock, takeOverScorerLock } from '../../services/scoring/scorerLock.service';
import { listPlayEvents } from '../../services/scoring/storedGames';

export const gameRoutes = [
    defineRoute({
        operationId: 'listGames',
        summary: 'List the games with a play log in a season, by default the current one',
        method: 'get',
        path: '/teams/{teamId}/games',
        access: 'member',
        query: z.object({ seasonId: z.uuid().optional() }),
        response: z.array(gameSchema),
        handler: ({ dependencies, actor, query }) => listGames(dependencies.database, actor.teamId, query),
    }),
    defineRoute({
        operationId: 'listPlays',
        summary: 'List the events after afterSeq, or all events unless previousId is the event at afterSeq',
        method: 'get',
        path: '/teams/{teamId}/games/{gameId}/plays',
        access: 'member',
        query: z.object({ afterSeq: z.coerce.number().int().min(0).default(0), previousId: z.uuid().optional() }),
        response: logSuffixSchema,
        async handler({ dependencies, actor, params, query: { afterSeq, previousId = null } }) {
            const events = await listPlayEvents(dependencies.database, actor.teamId, params.gameId);
            return getLogSuffix(events, { afterSeq, previousId });
        },
    }),
    defineRoute({
        operationId: 'appendPlays',
        summary: 'Append a batch of events atomically. A 409 has details.lastSeq',
        method: 'post',
        path: '/teams/{teamId}/games/{gameId}/plays',
        access: 'staff',
        body: playBatchSchema,
        status: 201,
        response: z.object({ lastSeq: z.int() }),
        emitsTeamChange: false,
        handler: ({ dependencies, actor, params, body }) => appendPlays(dependencies, actor, params.gameId, body),
    }),
    defineRoute({
        operationId: 'takeOverScorerLock',
        summary: 'Take the scorer lock from whichever device holds it',
        method: 'put',
        path: '/teams/{teamId}/games/{gameId}/lock',
        access: 'staff',
        body: deviceInputSchema,
        emitsTeamChange: false,
        handler: ({ dependencies, actor, params, body }) => takeOverScorerLock(dependencies, actor, params.gameId, body.deviceId),
    }),
    defineRoute({
        operationId: 'releaseScorerLock',
        summary: 'Release the scorer lock if the device holds it',
        method: 'delete',
        path: '/teams/{teamId}/games/{gameId}/lock/{deviceId}',
        access: 'staff',
        emitsTeamChange: false,
        handler: ({ dependencies, actor, params }) => releaseScorerLock(dependencies, actor.teamId, params.gameId, params.deviceId),
    }),
];
