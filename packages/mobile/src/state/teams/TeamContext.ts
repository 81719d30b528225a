import type { Schemas } from '@homestand/shared/api/types';
import { isStaffRole } from '@homestand/shared/roster/roles';
import { createContext } from 'react';
import { useRequiredContext } from '../../hooks/useRequiredContext';

export const TeamContext = createContext<Schemas['Team'] | null>(null);

/** The selected team, with the user's role in it. */
export function useTeam(): Schemas['Team'] {
    return useRequiredContext(TeamContext, 'TeamContext');
}

export function useIsStaff(): boolean {
    return isStaffRole(useTeam().role);
}
