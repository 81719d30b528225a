import type { GameKey } from '@homestand/shared/sync/localGame';
import { useMemo } from 'react';
import { useTeam } from '../teams/TeamContext';

export function useGameKey(gameId: string): GameKey {
    const teamId = useTeam().id;
    return useMemo(() => ({ teamId, gameId }), [teamId, gameId]);
}
