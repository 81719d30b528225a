import { createHmac, timingSafeEqual } from 'node:crypto';
import type { Config } from '../../config/env';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';

function createPlaybackToken(config: Config, gameId: string, sessionId: string): string {
    const signature = createHmac('sha256', config.SIGNING_SECRET).update(`playback:${gameId}:${sessionId}`).digest('base64url');
    return `${sessionId}.${signature}`;
}

/** HLS players do not send a bearer token with each segment, so the path carries a credential for this one game. */
export function createPlaybackPath(config: Config, gameId: string, sessionId: string): string {
    return `/playback/${gameId}/${createPlaybackToken(config, gameId, sessionId)}`;
}

/** Throws a 404 unless the token's session still exists and still belongs to a member of the game's team. */
export async function assertPlaybackAccess(
    { config, database }: Dependencies,
    { gameId, playbackToken }: { gameId: string; playbackToken: string }
): Promise<void> {
    const [sessionId = ''] = playbackToken.split('.');
    const actualToken = Buffer.from(playbackToken);
    const expectedToken = Buffer.from(createPlaybackToken(config, gameId, sessionId));
    const isSigned = actualToken.length === expectedToken.length && timingSafeEqual(actualToken, expectedToken);
    const membershipQuery = database
        .selectFrom('sessions')
        .innerJoin('memberships', 'memberships.userId', 'sessions.userId')
        .innerJoin('streams', 'streams.teamId', 'memberships.teamId')
        .select('role')
        .where('sessions.id', '=', sessionId)
        .where('gameId', '=', gameId);
    if (!isSigned || !(await membershipQuery.executeTakeFirst())) {
        throw new ApiError(404, 'NOT_FOUND', `playbackToken gives no access to gameId=${gameId}`);
    }
}
