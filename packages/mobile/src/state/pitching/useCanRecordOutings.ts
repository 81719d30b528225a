import { useIsStaff, useTeam } from '../teams/TeamContext';

/** Staff and the player's linked parents can record pitches for another team. */
export function useCanRecordOutings(playerId: string): boolean {
    const { linkedPlayerIds } = useTeam();
    return useIsStaff() || linkedPlayerIds.includes(playerId);
}
