import {
    passwordResetRequestSchema,
    passwordResetSchema,
    phoneCodeRequestSchema,
    phoneSignInSchema,
    sessionSchema,
} from '@homestand/shared/schemas/account';
import { defineRoute } from '../../routing/defineRoute';
import { requestPasswordReset, resetPassword } from '../../services/accounts/passwordReset.service';
import { requestPhoneCode, signInWithPhone } from '../../services/accounts/phoneSignIn.service';
import { createCodeVerificationLimiters, createPhoneCodeLimiters, createResetCodeLimiters } from './accountLimits';

export const verificationCodeRoutes = [
    defineRoute({
        operationId: 'requestPhoneCode',
        summary: 'Text a sign-in code to a phone number',
        method: 'post',
        path: '/auth/code/request',
        access: 'public',
        createMiddleware: createPhoneCodeLimiters,
        body: phoneCodeRequestSchema,
        handler: ({ dependencies, body }) => requestPhoneCode(dependencies, body.phone),
    }),
    defineRoute({
        operationId: 'verifyPhoneCode',
        summary: 'Sign in or create an account with a texted code',
        method: 'post',
        path: '/auth/code/verify',
        access: 'public',
        createMiddleware: createCodeVerificationLimiters,
        body: phoneSignInSchema,
        response: sessionSchema,
        handler: ({ dependencies, body }) => signInWithPhone(dependencies, body),
    }),
    defineRoute({
        operationId: 'requestPasswordReset',
        summary: 'E-mail a password reset code',
        method: 'post',
        path: '/auth/password/request',
        access: 'public',
        createMiddleware: createResetCodeLimiters,
        body: passwordResetRequestSchema,
        handler: ({ dependencies, body }) => requestPasswordReset(dependencies, body.email),
    }),
    defineRoute({
        operationId: 'resetPassword',
        summary: 'Set a new password with an e-mailed code, and sign in',
        method: 'post',
        path: '/auth/password/reset',
        access: 'public',
        createMiddleware: createCodeVerificationLimiters,
        body: passwordResetSchema,
        response: sessionSchema,
        handler: ({ dependencies, body }) => resetPassword(dependencies, body),
    }),
];
