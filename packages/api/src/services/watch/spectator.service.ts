import type { SpectatorView } from '@homestand/shared/schemas/watchLink';
import type { Dependencies } from '../../dependencies';
import type { SpectatorActor } from '../actors';
import { isLinkValid, LINK_EXPIRY, selectExposedGameId } from './linkExpiry';

const WATCH_TOKEN_PATTERN = /^[\w-]{22}$/;

function querySpectators({ database, clock }: Dependencies, column: 'id' | 'token', values: string[]): Promise<SpectatorActor[]> {
    const now = clock.now();
    return database
        .selectFrom('watchLinks')
        .select(['id as watchLinkId', 'teamId', selectExposedGameId(now).as('gameId'), LINK_EXPIRY.as('expiresAt')])
        .where(column, 'in', values)
        .where(isLinkValid(now))
        .execute();
}

/** Returns null if the token is unknown, revoked or expired. */
export async function findSpectator(dependencies: Dependencies, token: string): Promise<SpectatorActor | null> {
    if (!WATCH_TOKEN_PATTERN.test(token)) return null;
    const [spectator] = await querySpectators(dependencies, 'token', [token]);
    return spectator ?? null;
}

/** Omits links that are revoked or expired. */
export async function listSpectators(dependencies: Dependencies, watchLinkIds: string[]): Promise<SpectatorActor[]> {
    return watchLinkIds.length === 0 ? [] : querySpectators(dependencies, 'id', watchLinkIds);
}

export async function getSpectatorView({ database }: Dependencies, { teamId, gameId }: SpectatorActor): Promise<SpectatorView> {
    const row = await database
        .selectFrom('teams')
        .leftJoin('events', (join) => join.on('events.id', '=', gameId))
        .select(['teams.name as teamName', 'events.id', 'opponent', 'homeAway', 'start', 'status'])
        .where('teams.id', '=', teamId)
        .executeTakeFirstOrThrow();
    const { teamName, id, opponent, homeAway, start, status } = row;
    if (!id || !start || !opponent) return { teamName, game: null };
    return { teamName, game: { id, opponent, start, isHome: homeAway !== 'away', isCancelled: status === 'cancelled' } };
}
