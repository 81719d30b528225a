import { playerInputSchema, playerSchema } from '@homestand/shared/schemas/player';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import { createPlayer, listPlayers, updatePlayer } from '../../services/roster/player.service';

export const playerRoutes = [
    defineRoute({
        operationId: 'listPlayers',
        summary: 'List active and archived players by jersey number',
        method: 'get',
        path: '/teams/{teamId}/players',
        access: 'member',
        response: z.array(playerSchema),
        handler: ({ dependencies, actor }) => listPlayers(dependencies, actor),
    }),
    defineRoute({
        operationId: 'createPlayer',
        summary: 'Add a player',
        method: 'post',
        path: '/teams/{teamId}/players',
        access: 'staff',
        body: playerInputSchema,
        status: 201,
        response: playerSchema,
        handler: ({ dependencies, actor, body }) => createPlayer(dependencies, actor.teamId, body),
    }),
    defineRoute({
        operationId: 'updatePlayer',
        summary: 'Edit a player',
        method: 'put',
        path: '/teams/{teamId}/players/{playerId}',
        access: 'staff',
        body: playerInputSchema,
        response: playerSchema,
        handler: ({ dependencies, actor, params, body }) => updatePlayer(dependencies, actor.teamId, params.playerId, body),
    }),
    defineRoute({
        operationId: 'setPlayerArchived',
        summary: 'Archive or restore a player',
        method: 'put',
        path: '/teams/{teamId}/players/{playerId}/archived',
        access: 'staff',
        body: z.object({ archived: z.boolean() }),
        response: playerSchema,
        handler: ({ dependencies, actor, params, body }) => updatePlayer(dependencies, actor.teamId, params.playerId, body),
    }),
];
