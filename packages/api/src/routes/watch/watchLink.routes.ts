import {
    ownWatchLinkSchema,
    spectatorViewSchema,
    watchLinkInputSchema,
    watchLinkSchema,
} from '@homestand/shared/schemas/watchLink';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import { getSpectatorView } from '../../services/watch/spectator.service';
import { createWatchLink, getOrCreateGameLink, listWatchLinks, revokeWatchLink } from '../../services/watch/watchLink.service';

export const watchLinkRoutes = [
    defineRoute({
        operationId: 'listWatchLinks',
        summary: 'List the watch links that work now, with the URLs of the caller’s own',
        method: 'get',
        path: '/teams/{teamId}/watch-links',
        access: 'staff',
        response: z.array(watchLinkSchema),
        handler: ({ dependencies, actor }) => listWatchLinks(dependencies, actor),
    }),
    defineRoute({
        operationId: 'createWatchLink',
        summary: 'Create a watch link for one game or for the team',
        method: 'post',
        path: '/teams/{teamId}/watch-links',
        access: 'staff',
        body: watchLinkInputSchema,
        status: 201,
        response: ownWatchLinkSchema,
        handler: ({ dependencies, actor, body }) => createWatchLink(dependencies, actor, body),
    }),
    defineRoute({
        operationId: 'revokeWatchLink',
        summary: 'Revoke a watch link',
        method: 'delete',
        path: '/teams/{teamId}/watch-links/{watchLinkId}',
        access: 'staff',
        handler: ({ dependencies, actor, params }) => revokeWatchLink(dependencies, actor.teamId, params.watchLinkId),
    }),
    defineRoute({
        operationId: 'getOrCreateGameLink',
        summary: 'Get the caller’s watch link for a game, creating it if there is none',
        method: 'put',
        path: '/teams/{teamId}/games/{gameId}/watch-link',
        access: 'broadcaster',
        response: ownWatchLinkSchema,
        handler: ({ dependencies, actor, params }) => getOrCreateGameLink(dependencies, actor, params.gameId),
    }),
    defineRoute({
        operationId: 'getSpectatorView',
        summary: 'Get the team name and the game that a watch link shows',
        method: 'get',
        path: '/watch/{watchToken}/game',
        access: 'watchLink',
        response: spectatorViewSchema,
        handler: ({ dependencies, actor }) => getSpectatorView(dependencies, actor),
    }),
];
