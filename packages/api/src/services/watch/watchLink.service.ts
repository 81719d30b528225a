import { formatEventTitle, isGameType } from '@homestand/shared/format/eventTitle';
import { canBroadcast, isStaffRole } from '@homestand/shared/roster/roles';
import type { OwnWatchLink, WatchLink, WatchLinkInput } from '@homestand/shared/schemas/watchLink';
import type { Database } from '../../database/connection';
import type { Dependencies } from '../../dependencies';
import { ApiError, createNotFoundError } from '../../errors';
import type { MemberActor } from '../actors';
import { getEvent } from '../schedule/event.service';
import { generateToken } from '../tokens';
import { isLinkValid, LINK_EXPIRY, LINK_GRACE_PERIOD_MS } from './linkExpiry';

const WATCH_TOKEN_BYTES = 16;
const MAXIMUM_ACTIVE_LINK_COUNT = 200;
const MAXIMUM_LIFETIME_DAYS = 366;

/** Lists the team's links that work now, newest first. */
async function listActiveLinks({ database, clock, config }: Dependencies, teamId: string): Promise<OwnWatchLink[]> {
    const rows = await database
        .selectFrom('watchLinks')
        .leftJoin('events as game', 'game.id', 'watchLinks.gameId')
        .innerJoin('users', 'users.id', 'watchLinks.creatorId')
        .select(['watchLinks.id', 'gameId', 'token', LINK_EXPIRY.as('expiresAt'), 'game.opponent', 'game.homeAway'])
        .select(['creatorId', 'users.displayName as creatorName'])
        .where('watchLinks.teamId', '=', teamId)
        .where(isLinkValid(clock.now()))
        .orderBy('watchLinks.createdAt', 'desc')
        .execute();
    return rows.map(({ gameId, token, opponent, homeAway, ...link }) => ({
        ...link,
        gameId,
        url: `${config.PUBLIC_URL}/watch/${token}`,
        gameTitle: gameId && formatEventTitle({ type: 'game', title: '', opponent, homeAway }),
    }));
}

/** Only its creator gets a link's URL, so that nobody who leaves keeps a working link from this list. */
export async function listWatchLinks(dependencies: Dependencies, { teamId, userId }: MemberActor): Promise<WatchLink[]> {
    const links = await listActiveLinks(dependencies, teamId);
    return links.map((link) => (link.creatorId === userId ? link : { ...link, url: null }));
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

/** Orders a new link and a concurrent change of the membership, so that one of them sees the other. */
function lockMembership(transaction: Database, teamId: string, userId: string): Promise<Pick<MemberActor, 'role' | 'canStream'>> {
    return transaction
        .selectFrom('memberships')
        .select(['role', 'canStream'])
        .where((expression) => expression.and({ teamId, userId }))
        .forShare()
        .executeTakeFirstOrThrow(() => createNotFoundError('userId', userId));
}

/**
 * Revokes the member's links that they could no longer create. Call it in the transaction that changes their membership.
 * The spectator and stream monitors then disconnect the viewers.
 */
export async function revokeUnpermittedLinks(transaction: Database, teamId: string, userId: string): Promise<void> {
    const membership = await lockMembership(transaction, teamId, userId);
    if (isStaffRole(membership.role)) return;
    const query = transaction
        .updateTable('watchLinks')
        .set({ revoked: true })
        .where((expression) => expression.and({ teamId, creatorId: userId }));
    await (canBroadcast(membership) ? query.where('gameId', 'is', null) : query).execute();
}

export async function createWatchLink(
    dependencies: Dependencies,
    { teamId, userId }: MemberActor,
    input: WatchLinkInput
): Promise<OwnWatchLink> {
    const expiresAt = await resolveExpiry(dependencies, teamId, input);
    if ((await listActiveLinks(dependencies, teamId)).length >= MAXIMUM_ACTIVE_LINK_COUNT) {
        throw new ApiError(409, 'TOO_MANY_LINKS', `teamId=${teamId} has ${MAXIMUM_ACTIVE_LINK_COUNT} active watch links`);
    }
    const { id } = await dependencies.database.transaction().execute(async (transaction) => {
        // The member may have left, or lost the permission, since the request was authorized.
        const membership = await lockMembership(transaction, teamId, userId);
        const isPermitted = input.gameId ? canBroadcast(membership) : isStaffRole(membership.role);
        if (!isPermitted) throw new ApiError(403, 'FORBIDDEN', `userId=${userId} may not create a link for gameId=${input.gameId}`);
        return transaction
            .insertInto('watchLinks')
            .values({ teamId, creatorId: userId, gameId: input.gameId, expiresAt, token: generateToken(WATCH_TOKEN_BYTES) })
            .returning('id')
            .executeTakeFirstOrThrow();
    });
    const link = (await listActiveLinks(dependencies, teamId)).find((candidate) => candidate.id === id);
    if (!link) throw createNotFoundError('watchLinkId', id);
    return link;
}

/** Each member has their own link for a game, so that revoking one member's links disconnects no other link's viewers. */
export async function getOrCreateGameLink(dependencies: Dependencies, actor: MemberActor, gameId: string): Promise<OwnWatchLink> {
    const links = await listActiveLinks(dependencies, actor.teamId);
    const link = links.find((candidate) => candidate.gameId === gameId && candidate.creatorId === actor.userId);
    return link ?? createWatchLink(dependencies, actor, { gameId, expiresAt: null });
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
