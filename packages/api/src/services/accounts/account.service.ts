import type { Session, SignInInput, SignUpInput, User } from '@homestand/shared/schemas/account';
import bcrypt from 'bcrypt';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../errors';
import { createSession } from './session.service';

const BCRYPT_COST = 11;
export const USER_COLUMNS = ['id', 'displayName', 'email', 'phone'] as const;

export function hashPassword(password: string): Promise<string> {
    return bcrypt.hash(password, BCRYPT_COST);
}

export async function signUp({ database }: Dependencies, { email, password, displayName }: SignUpInput): Promise<Session> {
    const user = await database
        .insertInto('users')
        .values({ email, displayName, passwordHash: await hashPassword(password) })
        .onConflict((conflict) => conflict.column('email').doNothing())
        .returning(USER_COLUMNS)
        .executeTakeFirstOrThrow(() => new ApiError(409, 'DUPLICATE_EMAIL', 'email already belongs to an account'));
    return { token: await createSession(database, user.id), user };
}

export async function signIn({ database }: Dependencies, { email, password }: SignInInput): Promise<Session> {
    const row = await database
        .selectFrom('users')
        .select([...USER_COLUMNS, 'passwordHash'])
        .where('email', '=', email)
        .executeTakeFirst();
    if (!row?.passwordHash || !(await bcrypt.compare(password, row.passwordHash))) {
        throw new ApiError(401, 'INVALID_CREDENTIALS', 'email and password match no account');
    }
    const { passwordHash, ...user } = row;
    return { token: await createSession(database, user.id), user };
}

export function getUser({ database }: Dependencies, userId: string): Promise<User> {
    return database
        .selectFrom('users')
        .select(USER_COLUMNS)
        .where('id', '=', userId)
        .executeTakeFirstOrThrow(() => createNotFoundError('userId', userId));
}

export function renameUser({ database }: Dependencies, userId: string, displayName: string): Promise<User> {
    return database
        .updateTable('users')
        .set({ displayName })
        .where('id', '=', userId)
        .returning(USER_COLUMNS)
        .executeTakeFirstOrThrow(() => createNotFoundError('userId', userId));
}
