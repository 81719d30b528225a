export const ROLES = ['coach', 'assistant', 'parent'] as const;
export type Role = (typeof ROLES)[number];

export const ROLE_NAMES: Record<Role, string> = { coach: 'Coach', assistant: 'Assistant coach', parent: 'Parent' };

/** Staff edit the roster, schedule, lineups and scoring. */
export function isStaffRole(role: Role): boolean {
    return role !== 'parent';
}

export function canBroadcast(membership: { role: Role; canStream: boolean }): boolean {
    return isStaffRole(membership.role) || membership.canStream;
}
