import { canBroadcast, isStaffRole } from '@homestand/shared/roster/roles';
import type { Request } from 'express';
import { z } from 'zod';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { authenticateToken } from '../services/accounts/session.service';
import type { MemberActor, SpectatorActor, UserActor } from '../services/actors';
import { findSpectator } from '../services/watch/spectator.service';

/** Each access rule, and the actor that the handler receives under it. */
export interface ActorByAccess {
    public: null;
    /** Needs a valid `watchToken` path parameter. */
    watchLink: SpectatorActor;
    user: UserActor;
    /** This rule and the following need a `teamId` path or query parameter. */
    member: MemberActor;
    broadcaster: MemberActor;
    staff: MemberActor;
    coach: MemberActor;
}

export type Access = keyof ActorByAccess;

const MEMBER_RULES = {
    member: () => true,
    broadcaster: canBroadcast,
    staff: ({ role }) => isStaffRole(role),
    coach: ({ role }) => role === 'coach',
} satisfies Partial<Record<Access, (member: MemberActor) => boolean>>;

const teamIdSchema = z.uuid().lowercase();

/** Returns the request's actor, or throws 401, 403, 404 (not a member) or 410 (expired watch link). */
export async function authorizeRequest(
    dependencies: Dependencies,
    access: Access,
    request: Request
): Promise<ActorByAccess[Access]> {
    if (access === 'public') return null;
    if (access === 'watchLink') {
        const spectator = await findSpectator(dependencies, String(request.params.watchToken));
        if (!spectator) throw new ApiError(410, 'LINK_EXPIRED', 'watchToken is unknown, revoked or expired');
        return spectator;
    }

    const token = request.get('Authorization')?.match(/^Bearer (.+)$/i)?.[1];
    const teamId = teamIdSchema.safeParse(request.params.teamId ?? request.query.teamId).data ?? null;
    const authentication = token ? await authenticateToken(dependencies, token, teamId) : null;
    if (!authentication) throw new ApiError(401, 'UNAUTHENTICATED', 'bearer token is missing or revoked');
    if (access === 'user') return authentication.user;

    const { member } = authentication;
    if (!member) throw new ApiError(404, 'NOT_FOUND', `teamId=${teamId} does not exist for this user`);
    if (!MEMBER_RULES[access](member)) throw new ApiError(403, 'FORBIDDEN', `role=${member.role} lacks access=${access}`);
    return member;
}
