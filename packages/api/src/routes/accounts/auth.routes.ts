import { sessionSchema, signInSchema, signUpSchema, userSchema } from '@homestand/shared/schemas/account';
import { defineRoute } from '../../routing/defineRoute';
import { getUser, signIn, signUp } from '../../services/accounts/account.service';
import { revokeSession } from '../../services/accounts/session.service';

export const authRoutes = [
    defineRoute({
        operationId: 'signUp',
        summary: 'Create an account with e-mail and password',
        method: 'post',
        path: '/auth/signup',
        access: 'public',
        body: signUpSchema,
        status: 201,
        response: sessionSchema,
        handler: ({ dependencies, body }) => signUp(dependencies, body),
    }),
    defineRoute({
        operationId: 'signIn',
        summary: 'Sign in with e-mail and password',
        method: 'post',
        path: '/auth/login',
        access: 'public',
        body: signInSchema,
        response: sessionSchema,
        handler: ({ dependencies, body }) => signIn(dependencies, body),
    }),
    defineRoute({
        operationId: 'signOut',
        summary: 'Revoke this session',
        method: 'post',
        path: '/auth/logout',
        access: 'user',
        handler: ({ dependencies, actor }) => revokeSession(dependencies, actor.sessionId),
    }),
    defineRoute({
        operationId: 'getCurrentUser',
        summary: 'Get the signed-in user',
        method: 'get',
        path: '/me',
        access: 'user',
        response: userSchema,
        handler: ({ dependencies, actor }) => getUser(dependencies, actor.userId),
    }),
];
