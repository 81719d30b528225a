import { profileInputSchema, userSchema } from '@homestand/shared/schemas/account';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import { getUser, renameUser } from '../../services/accounts/account.service';
import { deleteAccount } from '../../services/accounts/accountDeletion.service';

export const accountRoutes = [
    defineRoute({
        operationId: 'getCurrentUser',
        summary: 'Get the signed-in user',
        method: 'get',
        path: '/me',
        access: 'user',
        response: userSchema,
        handler: ({ dependencies, actor }) => getUser(dependencies, actor.userId),
    }),
    defineRoute({
        operationId: 'updateCurrentUser',
        summary: 'Change the user’s name',
        method: 'put',
        path: '/me',
        access: 'user',
        body: profileInputSchema,
        response: userSchema,
        handler: ({ dependencies, actor, body }) => renameUser(dependencies, actor.userId, body.displayName),
    }),
    defineRoute({
        operationId: 'deleteAccount',
        summary: 'Delete the user’s account, and their uploads if asked',
        method: 'delete',
        path: '/me',
        access: 'user',
        query: z.object({ uploads: z.enum(['keep', 'delete']).default('keep') }),
        handler: ({ dependencies, actor, query }) => deleteAccount(dependencies, actor.userId, query.uploads === 'delete'),
    }),
];
