import type { PasswordResetInput, Session } from '@homestand/shared/schemas/account';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { hashPassword, USER_COLUMNS } from './account.service';
import { createSession } from './session.service';
import { assertCodeValid, consumeCode, sendVerificationCode } from './verificationCode.service';

/** Succeeds without sending anything when `email` has no account. */
export async function requestPasswordReset(dependencies: Dependencies, email: string): Promise<void> {
    const user = await dependencies.database.selectFrom('users').select('id').where('email', '=', email).executeTakeFirst();
    if (user) await sendVerificationCode(dependencies, { recipient: email, mailAddress: email, purpose: 'password reset' });
}

/** Sets the password, revokes every earlier session and returns a new one. */
export async function resetPassword(dependencies: Dependencies, { email, code, password }: PasswordResetInput): Promise<Session> {
    await assertCodeValid(dependencies, email, code);
    await consumeCode(dependencies, email);
    const passwordHash = await hashPassword(password);
    const session = await dependencies.database.transaction().execute(async (transaction) => {
        const user = await transaction
            .updateTable('users')
            .set({ passwordHash })
            .where('email', '=', email)
            .returning(USER_COLUMNS)
            .executeTakeFirstOrThrow(() => new ApiError(401, 'CODE_EXPIRED', 'the account of this code was deleted'));
        await transaction.deleteFrom('sessions').where('userId', '=', user.id).execute();
        return { token: await createSession(transaction, user.id), user };
    });
    dependencies.realtime.disconnectRoom(`user:${session.user.id}`);
    return session;
}
