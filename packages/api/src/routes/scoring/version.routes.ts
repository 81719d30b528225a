import { deviceInputSchema, gameVersionSchema, logReplacementSchema, versionInputSchema } from '@homestand/shared/schemas/game';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import { listVersions, replaceLog, restoreVersion, storeVersion } from '../../services/scoring/version.service';

export const versionRoutes = [
    defineRoute({
        operationId: 'replacePlays',
        summary: 'Replace the log with a diverged one, and keep the previous log as a version',
        method: 'put',
        path: '/teams/{teamId}/games/{gameId}/plays',
        access: 'staff',
        body: logReplacementSchema,
        handler: ({ dependencies, actor, params, body }) => replaceLog(dependencies, actor, params.gameId, body),
    }),
    defineRoute({
        operationId: 'listGameVersions',
        summary: 'List the logs that were not chosen, newest first',
        method: 'get',
        path: '/teams/{teamId}/games/{gameId}/versions',
        access: 'staff',
        response: z.array(gameVersionSchema),
        handler: ({ dependencies, actor, params }) => listVersions(dependencies.database, actor.teamId, params.gameId),
    }),
    defineRoute({
        operationId: 'storeGameVersion',
        summary: 'Keep a diverged log that was not chosen',
        method: 'post',
        path: '/teams/{teamId}/games/{gameId}/versions',
        access: 'staff',
        body: versionInputSchema,
        handler: ({ dependencies, actor, params, body }) => storeVersion(dependencies, actor.teamId, params.gameId, body.events),
    }),
    defineRoute({
        operationId: 'restoreGameVersion',
        summary: 'Exchange the log with a stored version',
        method: 'post',
        path: '/teams/{teamId}/games/{gameId}/versions/{versionId}/restoration',
        access: 'staff',
        body: deviceInputSchema,
        handler: ({ dependencies, actor, params, body }) => restoreVersion(dependencies, actor, params, body.deviceId),
    }),
];
