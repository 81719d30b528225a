import { formatEventTitle, isGameType } from '@homestand/shared/format/eventTitle';
import type { WatchLink, WatchLinkInput } from '@homestand/shared/schemas/watchLink';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../errors';
import { getEvent } from '../schedule/event.service';
import { generateToken } from '../tokens';
import { isLinkValid, LINK_EXPIRY, LINK_GRACE_PERIOD_MS } from './linkExpiry';

const WATCH_TOKEN_BYTES = 16;
const MAXIMUM_ACTIVE_LINK_COUNT = 200;
const MAXIMUM_LIFETIME_DAYS = 366;

/** Lists the links that work now, newest first. */
export async function listWatchLinks({ database, clock, config }: Dependencies, teamId: string): Promise<WatchLink[]> {
    const rows = await database
        .selectFrom('watchLinks')
        .leftJoin('events as game', 'game.id', 'watchLinks.gameId')
        .select(['watchLinks.id', 'gameId', 'token', LINK_EXPIRY.as('expiresAt'), 'game.opponent', 'game.homeAway'])
        .where('watchLinks.teamId', '=', teamId)
        .where(isLinkValid(clock.now()))
        .orderBy('watchLinks.createdAt', 'desc')
        .execute();
    return rows.map(({ id, gameId, token, expiresAt, opponent, homeAway }) => ({
        id,
        gameId,
        expiresAt,
        url: `${config.PUBLIC_URL}/watch/${token}`,
        gameTitle: gameId && formatEventTitle({ type: 'game', title: '', opponent, homeAway }),
    }));
}

/** Returns the value to store: null follows the game. A game that is already past its grace period gets one from now. */
async function resolveExpiry({ database, clock }: Dependencies, teamId: string, input: WatchLinkInput): Promise<string | null> {
    const nowMs = clock.now().getTime();
    const event = input.gameId ? await getEvent(database, teamId, input.gameId) : null;
    if (event && !isGameType(event.type)) throw createNotFoundError('gameId', event.id);

    if (input.expiresAt) {
        const lifetimeDays = (Date.parse(input.expiresAt) - nowMs) / 86_400_000;
        if (lifetimeDays > 0 && lifetimeDays <= MAXIMUM_LIFETIME_DAYS) return new Date(input.expiresAt).toISOString();
        throw new ApiError(
            400,
            'INVALID_EXPIRY',
            `expiresAt=${input.expiresAt} is not within ${MAXIMUM_LIFETIME_DAYS} days from now`
        );
    }
    const isPastGracePeriod = event !== null && Date.parse(event.end) + LINK_GRACE_PERIOD_MS <= nowMs;
    return isPastGracePeriod ? new Date(nowMs + LINK_GRACE_PERIOD_MS).toISOString() : null;
}

export async function createWatchLink(dependencies: Dependencies, teamId: string, input: WatchLinkInput): Promise<WatchLink> {
    const expiresAt = await resolveExpiry(dependencies, teamId, input);
    if ((await listWatchLinks(dependencies, teamId)).length >= MAXIMUM_ACTIVE_LINK_COUNT) {
        throw new ApiError(409, 'TOO_MANY_LINKS', `teamId=${teamId} has ${MAXIMUM_ACTIVE_LINK_COUNT} active watch links`);
    }
    const { id } = await dependencies.database
        .insertInto('watchLinks')
        .values({ teamId, gameId: input.gameId, expiresAt, token: generateToken(WATCH_TOKEN_BYTES) })
        .returning('id')
        .executeTakeFirstOrThrow();
    const link = (await listWatchLinks(dependencies, teamId)).find((candidate) => candidate.id === id);
    if (!link) throw createNotFoundError('watchLinkId', id);
    return link;
}

/** Sharing a game twice gives the same link, so that one revocation ends it. */
export async function getOrCreateGameLink(dependencies: Dependencies, teamId: string, gameId: string): Promise<WatchLink> {
    const link = (await listWatchLinks(dependencies, teamId)).find((candidate) => candidate.gameId === gameId);
    return link ?? createWatchLink(dependencies, teamId, { gameId, expiresAt: null });
}

export async function revokeWatchLink({ database, realtime }: Dependencies, teamId: string, watchLinkId: string): Promise<void> {
    await database
        .updateTable('watchLinks')
        .set({ revoked: true })
        .where((expression) => expression.and({ teamId, id: watchLinkId }))
        .returning('id')
        .executeTakeFirstOrThrow(() => createNotFoundError('watchLinkId', watchLinkId));
    realtime.disconnectRoom(`watchLink:${watchLinkId}`);
}
