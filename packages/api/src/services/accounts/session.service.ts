import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import type { MemberActor, UserActor } from '../actors';
import { generateToken, hashToken } from '../tokens';

const SESSION_TOKEN_BYTES = 32;
const SESSION_IDLE_TIMEOUT_MS = 180 * 86_400_000;
const SESSION_USE_RESOLUTION_MS = 3_600_000;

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

/** Called when the app's socket connects, so that no request pays for a write. Reconnections within an hour write nothing. */
export async function recordSessionUse({ database, clock }: Dependencies, sessionId: string): Promise<void> {
    const now = clock.now();
    await database
        .updateTable('sessions')
        .set({ lastUsedAt: now.toISOString() })
        .where('id', '=', sessionId)
        .where('lastUsedAt', '<', new Date(now.getTime() - SESSION_USE_RESOLUTION_MS).toISOString())
        .execute();
}

export async function deleteIdleSessions({ database, clock, realtime }: Dependencies): Promise<void> {
    const cutoff = new Date(clock.now().getTime() - SESSION_IDLE_TIMEOUT_MS).toISOString();
    const sessions = await database.deleteFrom('sessions').where('lastUsedAt', '<', cutoff).returning('id').execute();
    for (const { id } of sessions) realtime.disconnectRoom(`session:${id}`);
}

interface Authentication {
    user: UserActor;
    member: MemberActor | null;
}

/** The membership's columns are null for a non-member. */
type AuthenticationRow = UserActor & (Omit<MemberActor, keyof UserActor> | { role: null });

const AUTHENTICATION_QUERY = {
    name: 'authenticateToken',
    text: `SELECT sessions.id AS "sessionId", sessions.user_id AS "userId", team_id AS "teamId", role,
            can_stream AS "canStream", linked_player_ids AS "linkedPlayerIds"
        FROM sessions LEFT JOIN memberships ON memberships.user_id = sessions.user_id AND team_id = $2
        WHERE token_hash = $1`,
};

/** Looks up the session and its membership of `teamId` in one query. Returns null for an unknown token. */
export async function authenticateToken(
    { pool }: Dependencies,
    token: string,
    teamId: string | null
): Promise<Authentication | null> {
    const { rows } = await pool.query<AuthenticationRow>({ ...AUTHENTICATION_QUERY, values: [hashToken(token), teamId] });
    const [row] = rows;
    if (!row) return null;
    return { user: { userId: row.userId, sessionId: row.sessionId }, member: row.role ? row : null };
}
