import type { Role } from '@homestand/shared/roster/roles';

export interface UserActor {
    userId: string;
    sessionId: string;
}

export interface MemberActor extends UserActor {
    teamId: string;
    role: Role;
    canStream: boolean;
    linkedPlayerIds: string[];
}

/** The holder of a valid watch link. `gameId` is the one game that the link exposes now, or null if there is none. */
export interface SpectatorActor {
    watchLinkId: string;
    teamId: string;
    gameId: string | null;
    expiresAt: string;
}
