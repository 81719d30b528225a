import type { Config } from '../../config/env';
import type { Dependencies } from '../../dependencies';
import { ApiError } from '../../errors';
import { createSignature, isSignatureValid } from '../media/signatures';

function formatSignedMessage(gameId: string, sessionId: string): string {
    return `playback:${gameId}:${sessionId}`;
}

/** HLS players do not send a bearer token with each segment, so the path carries a credential for this one game. */
export function createPlaybackPath(config: Config, gameId: string, sessionId: string): string {
    return `/playback/${gameId}/${sessionId}.${createSignature(config, formatSignedMessage(gameId, sessionId))}`;
}

/** Throws a 404 unless the token's session still exists and still belongs to a member of the game's team. */
export async function assertPlaybackAccess(
    { config, database }: Dependencies,
    { gameId, playbackToken }: { gameId: string; playbackToken: string }
): Promise<void> {
    const [sessionId = ''] = playbackToken.split('.');
    const signature = playbackToken.slice(sessionId.length + 1);
    const isSigned = isSignatureValid(config, formatSignedMessage(gameId, sessionId), signature);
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
