import { defineRoute } from '../../routing/defineRoute';
import { linkPlayer, requestPlayerLink, unlinkPlayer, withdrawPlayerLinkRequest } from '../../services/teams/playerLink.service';
import { createMessageLimiters } from '../accounts/accountLimits';

export const playerLinkRoutes = [
    defineRoute({
        operationId: 'linkPlayer',
        summary: 'Link a member to a player, or approve their request',
        method: 'put',
        path: '/teams/{teamId}/members/{userId}/players/{playerId}',
        access: 'staff',
        handler: ({ dependencies, actor, params }) => linkPlayer(dependencies, actor, params),
    }),
    defineRoute({
        operationId: 'unlinkPlayer',
        summary: 'Unlink a member from a player, or decline their request',
        method: 'delete',
        path: '/teams/{teamId}/members/{userId}/players/{playerId}',
        access: 'staff',
        handler: ({ dependencies, actor, params }) => unlinkPlayer(dependencies, actor.teamId, params),
    }),
    defineRoute({
        operationId: 'requestPlayerLink',
        summary: 'Ask staff for a link to a player',
        method: 'put',
        path: '/teams/{teamId}/link-requests/{playerId}',
        access: 'member',
        createMiddleware: createMessageLimiters,
        handler: ({ dependencies, actor, params }) => requestPlayerLink(dependencies, actor, params.playerId),
    }),
    defineRoute({
        operationId: 'withdrawPlayerLinkRequest',
        summary: 'Withdraw a request for a link to a player',
        method: 'delete',
        path: '/teams/{teamId}/link-requests/{playerId}',
        access: 'member',
        handler: ({ dependencies, actor, params }) => withdrawPlayerLinkRequest(dependencies, actor, params.playerId),
    }),
];
