import { createHmac, randomInt } from 'node:crypto';
import { VERIFICATION_CODE_LENGTH, VERIFICATION_CODE_LIFETIME_MINUTES } from '@homestand/shared/schemas/account';
import { sql } from 'kysely';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';

const MAXIMUM_ATTEMPT_COUNT = 5;

interface CodeRequest {
    recipient: string;
    mailAddress: string;
    purpose: 'sign-in' | 'password reset';
}

/** Keyed, because an unkeyed hash of six digits is reversed by enumeration. */
function hashCode({ config }: Dependencies, recipient: string, code: string): string {
    return createHmac('sha256', config.SIGNING_SECRET).update(`verification:${recipient}:${code}`).digest('base64url');
}

function createExpiredCodeError(): ApiError {
    return new ApiError(401, 'CODE_EXPIRED', `code is used, expired or past attemptCount=${MAXIMUM_ATTEMPT_COUNT}`);
}

/** Replaces the recipient's code. It is mailed within the request, so that no job payload stores it. */
export async function sendVerificationCode(
    dependencies: Dependencies,
    { recipient, mailAddress, purpose }: CodeRequest
): Promise<void> {
    const { database, clock, mailer, logger } = dependencies;
    const code = String(randomInt(10 ** VERIFICATION_CODE_LENGTH)).padStart(VERIFICATION_CODE_LENGTH, '0');
    const expiresAt = new Date(clock.now().getTime() + VERIFICATION_CODE_LIFETIME_MINUTES * 60_000).toISOString();
    const fields = { codeHash: hashCode(dependencies, recipient, code), expiresAt, attemptCount: 0 };
    await database
        .insertInto('verificationCodes')
        .values({ recipient, ...fields })
        .onConflict((conflict) => conflict.column('recipient').doUpdateSet(fields))
        .execute();

    const text = `${code} is your Homestand ${purpose} code. It works for ${VERIFICATION_CODE_LIFETIME_MINUTES} minutes. Do not share it.`;
    await mailer.sendMail({ to: mailAddress, subject: `Homestand ${purpose} code`, text }).catch((error: unknown) => {
        logger.error({ err: error }, 'verification mail failed');
        throw new ApiError(503, 'MAIL_UNAVAILABLE', 'the SMTP server did not accept the message');
    });
}

/** Counts an attempt, and throws `WRONG_CODE` or `CODE_EXPIRED` unless `code` is the recipient's current one. */
export async function assertCodeValid(dependencies: Dependencies, recipient: string, code: string): Promise<void> {
    const codeHash = hashCode(dependencies, recipient, code);
    // One statement compares and counts, so that parallel guesses cannot exceed the limit.
    const storedCode = await dependencies.database
        .updateTable('verificationCodes')
        .set({ attemptCount: sql`attempt_count + (code_hash <> ${codeHash})::integer` })
        .where('recipient', '=', recipient)
        .where('expiresAt', '>', dependencies.clock.now().toISOString())
        .where('attemptCount', '<', MAXIMUM_ATTEMPT_COUNT)
        .returning('codeHash')
        .executeTakeFirstOrThrow(createExpiredCodeError);
    if (storedCode.codeHash !== codeHash) throw new ApiError(401, 'WRONG_CODE', 'code does not match');
}

/** Follows `assertCodeValid`. Of two racing requests with the same code, one throws `CODE_EXPIRED`. */
export async function consumeCode({ database }: Dependencies, recipient: string): Promise<void> {
    await database
        .deleteFrom('verificationCodes')
        .where('recipient', '=', recipient)
        .returning('recipient')
        .executeTakeFirstOrThrow(createExpiredCodeError);
}
