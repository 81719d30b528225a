import type { PhoneSignInInput, Session, User } from '@homestand/shared/schemas/account';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { USER_COLUMNS } from './account.service';
import { formatSmsAddress, parsePhone } from './phone';
import { createSession } from './session.service';
import { assertCodeValid, consumeCode, sendVerificationCode } from './verificationCode.service';

export async function requestPhoneCode(dependencies: Dependencies, typedPhone: string): Promise<void> {
    const gatewayDomain = dependencies.config.SMS_GATEWAY_DOMAIN;
    if (!gatewayDomain) throw new ApiError(409, 'PHONE_SIGN_IN_DISABLED', 'SMS_GATEWAY_DOMAIN is not set');
    const phone = parsePhone(typedPhone);
    const mailAddress = formatSmsAddress(phone, gatewayDomain);
    await sendVerificationCode(dependencies, { recipient: phone, mailAddress, purpose: 'sign-in' });
}

async function findOrCreateUser({ database }: Dependencies, phone: string, displayName?: string): Promise<User> {
    const user = await database.selectFrom('users').select(USER_COLUMNS).where('phone', '=', phone).executeTakeFirst();
    if (user) return user;
    if (!displayName) throw new ApiError(422, 'DISPLAY_NAME_REQUIRED', 'phone has no account; repeat with displayName');
    return database
        .insertInto('users')
        .values({ phone, displayName })
        .onConflict((conflict) => conflict.column('phone').doUpdateSet({ phone }))
        .returning(USER_COLUMNS)
        .executeTakeFirstOrThrow();
}

/** The code stays valid after `DISPLAY_NAME_REQUIRED`, which only the holder of the code can see. */
export async function signInWithPhone(dependencies: Dependencies, input: PhoneSignInInput): Promise<Session> {
    const phone = parsePhone(input.phone);
    await assertCodeValid(dependencies, phone, input.code);
    const user = await findOrCreateUser(dependencies, phone, input.displayName);
    await consumeCode(dependencies, phone);
    return { token: await createSession(dependencies.database, user.id), user };
}
