import { sessionSchema, signInSchema, signUpSchema } from '@homestand/shared/schemas/account';
import { z } from 'zod';
import { defineRoute } from '../../routing/defineRoute';
import { signIn, signUp } from '../../services/accounts/account.service';
import { revokeSession } from '../../services/accounts/session.service';
import { createSignInLimiters, createSignUpLimiters } from './accountLimits';

export const authRoutes = [
    defineRoute({
        operationId: 'signUp',
        summary: 'Create an account with e-mail and password',
        method: 'post',
        path: '/auth/signup',
        access: 'public',
        createMiddleware: createSignUpLimiters,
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
        createMiddleware: createSignInLimiters,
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
        operationId: 'getSignInMethods',
        summary: 'Tell whether this server offers phone sign-in',
        method: 'get',
        path: '/auth/methods',
        access: 'public',
        response: z.object({ hasPhoneSignIn: z.boolean() }).meta({ id: 'SignInMethods' }),
        handler: async ({ dependencies }) => ({ hasPhoneSignIn: Boolean(dependencies.config.SMS_GATEWAY_DOMAIN) }),
    }),
];
