import { canBroadcast } from '@homestand/shared/roster/roles';
import type { Dependencies } from '../../dependencies';
import type { Peer } from '../../streaming/mediaMtxClient';
import { listSpectators } from '../watch/spectator.service';

type Grant = Omit<Peer, 'id'>;

function formatGrant({ kind, credentialId, gameId }: Grant): string {
    return `${kind}:${credentialId}:${gameId}`;
}

async function listMemberGrants({ database }: Dependencies, sessionIds: string[]): Promise<Grant[]> {
    if (sessionIds.length === 0) return [];
    const rows = await database
        .selectFrom('sessions')
        .innerJoin('memberships', 'memberships.userId', 'sessions.userId')
        .innerJoin('streams', 'streams.teamId', 'memberships.teamId')
        .select(['sessions.id as credentialId', 'gameId', 'role', 'canStream', 'broadcasterSessionId'])
        .where('sessions.id', 'in', sessionIds)
        .where('streams.status', '<>', 'ended')
        .execute();
    return rows.flatMap((row): Grant[] => {
        const isBroadcaster = row.broadcasterSessionId === row.credentialId && canBroadcast(row);
        return [{ ...row, kind: 'member' }, ...(isBroadcaster ? [{ ...row, kind: 'broadcaster' as const }] : [])];
    });
}

async function listSpectatorGrants(dependencies: Dependencies, watchLinkIds: string[]): Promise<Grant[]> {
    if (watchLinkIds.length === 0) return [];
    const spectators = await listSpectators(dependencies, watchLinkIds);
    return spectators.flatMap(({ watchLinkId, gameId }): Grant[] =>
        gameId ? [{ kind: 'spectator', credentialId: watchLinkId, gameId }] : []
    );
}

/** Returns the peers whose link, session, membership, permission or stream has ended since they connected. */
export async function listUnauthorizedPeers(dependencies: Dependencies, peers: Peer[]): Promise<Peer[]> {
    const sessionIds = peers.filter(({ kind }) => kind !== 'spectator').map(({ credentialId }) => credentialId);
    const watchLinkIds = peers.filter(({ kind }) => kind === 'spectator').map(({ credentialId }) => credentialId);
    const grants = await Promise.all([listMemberGrants(dependencies, sessionIds), listSpectatorGrants(dependencies, watchLinkIds)]);
    const grantKeys = new Set(grants.flat().map(formatGrant));
    return peers.filter((peer) => !grantKeys.has(formatGrant(peer)));
}
