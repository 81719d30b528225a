import type { Dependencies } from '../../dependencies';
import type { SpectatorActor } from '../actors';

const WATCH_TOKEN_PATTERN = /^[\w-]{22}$/;

/** Returns null if the token is unknown, revoked or expired. */
export async function findSpectator({ database, clock }: Dependencies, token: string): Promise<SpectatorActor | null> {
    if (!WATCH_TOKEN_PATTERN.test(token)) return null;
    const spectator = await database
        .selectFrom('watchLinks')
        .select(['id as watchLinkId', 'teamId', 'gameId', 'expiresAt'])
        .where('token', '=', token)
        .where('revoked', '=', false)
        .where('expiresAt', '>', clock.now().toISOString())
        .executeTakeFirst();
    return spectator ?? null;
}
