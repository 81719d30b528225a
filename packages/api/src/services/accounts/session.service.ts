import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import type { MemberActor, UserActor } from '../actors';
import { generateToken, hashToken } from '../tokens';

const SESSION_TOKEN_BYTES = 32;

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(database: Database, userId: string): Promise<string> {
    const token = generateToken(SESSION_TOKEN_BYTES);
    await database
        .insertInto('sessions')
        .values({ userId, tokenHash: hashToken(token) })
        .execute();
    return token;
}

export async function revokeSession({ database, realtime }: Dependencies, sessionId: string): Promise<void> {
    await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
    realtime.disconnectRoom(`session:${sessionId}`);
}

interface Authentication {
    user: UserActor;
    member: MemberActor | null;
}

/** Looks up the session and its membership of `teamId` in one query. Returns null for an unknown token. */
export async function authenticateToken(database: Database, token: string, teamId: string | null): Promise<Authentication | null> {
    const row = await database
        .selectFrom('sessions')
        .leftJoin('memberships', (join) => join.onRef('memberships.userId', '=', 'sessions.userId').on('teamId', '=', teamId))
        .select(['sessions.id as sessionId', 'sessions.userId', 'role', 'canStream', 'linkedPlayerIds'])
        .where('tokenHash', '=', hashToken(token))
        .executeTakeFirst();
    if (!row) return null;

    const user = { userId: row.userId, sessionId: row.sessionId };
    if (!teamId || !row.role) return { user, member: null };
    const membership = { teamId, role: row.role, canStream: row.canStream === true, linkedPlayerIds: row.linkedPlayerIds ?? [] };
    return { user, member: { ...user, ...membership } };
}
