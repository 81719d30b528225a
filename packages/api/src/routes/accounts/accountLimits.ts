import { passwordResetRequestSchema, phoneCodeRequestSchema, signInSchema } from '@homestand/shared/schemas/account';
import type { Request, RequestHandler, Response } from 'express';
import type { Dependencies } from '../../dependencies';
import { parseInput } from '../../errors';
import { createRateLimiter } from '../../middleware/rateLimit';
import { parsePhone } from '../../services/accounts/phone';

// The tight limits are keyed by account or phone number. A ballpark shares one address, so its limits are only ceilings.

const QUARTER_HOUR_MS = 15 * 60_000;
const HOUR_MS = 60 * 60_000;

function getUserId(_request: Request, response: Response): string {
    return response.locals.actor.userId;
}

function createAddressFailureLimiter(dependencies: Dependencies, name: string): RequestHandler {
    return createRateLimiter(dependencies, { name, limit: 300, windowMs: QUARTER_HOUR_MS, countsOnlyFailures: true });
}

function createAccountFailureLimiter(dependencies: Dependencies, name: string, getKey: typeof getUserId): RequestHandler {
    return createRateLimiter(dependencies, { name, limit: 10, windowMs: QUARTER_HOUR_MS, countsOnlyFailures: true, getKey });
}

// In each pair the tight limiter comes first, so that requests it refuses do not use up the address's allowance.
function createCodeRequestLimiters(dependencies: Dependencies, getRecipient: (request: Request) => string): RequestHandler[] {
    return [
        createRateLimiter(dependencies, { name: 'codeRecipient', limit: 5, windowMs: HOUR_MS, getKey: getRecipient }),
        createRateLimiter(dependencies, { name: 'codeAddress', limit: 200, windowMs: QUARTER_HOUR_MS }),
    ];
}

export function createSignUpLimiters(dependencies: Dependencies): RequestHandler[] {
    return [createRateLimiter(dependencies, { name: 'signUpAddress', limit: 3000, windowMs: QUARTER_HOUR_MS })];
}

export function createSignInLimiters(dependencies: Dependencies): RequestHandler[] {
    return [
        createAccountFailureLimiter(dependencies, 'signInAccount', ({ body }) => parseInput(signInSchema, body).email),
        createAddressFailureLimiter(dependencies, 'signInAddress'),
    ];
}

export function createPhoneCodeLimiters(dependencies: Dependencies): RequestHandler[] {
    return createCodeRequestLimiters(dependencies, ({ body }) => parsePhone(parseInput(phoneCodeRequestSchema, body).phone));
}

export function createResetCodeLimiters(dependencies: Dependencies): RequestHandler[] {
    return createCodeRequestLimiters(dependencies, ({ body }) => parseInput(passwordResetRequestSchema, body).email);
}

/** Each code also counts its own attempts. */
export function createCodeVerificationLimiters(dependencies: Dependencies): RequestHandler[] {
    return [createAddressFailureLimiter(dependencies, 'verificationAddress')];
}

export function createJoinLimiters(dependencies: Dependencies): RequestHandler[] {
    return [
        createAccountFailureLimiter(dependencies, 'joinAccount', getUserId),
        createAddressFailureLimiter(dependencies, 'joinAddress'),
    ];
}

/** For requests whose only effect is to notify other members. */
export function createMessageLimiters(dependencies: Dependencies): RequestHandler[] {
    return [createRateLimiter(dependencies, { name: 'messageAccount', limit: 20, windowMs: HOUR_MS, getKey: getUserId })];
}

/** Reading an import file occupies one of the few parser threads. */
export function createPreviewLimiter(dependencies: Dependencies): RequestHandler {
    return createRateLimiter(dependencies, { name: 'importPreview', limit: 30, windowMs: QUARTER_HOUR_MS, getKey: getUserId });
}
