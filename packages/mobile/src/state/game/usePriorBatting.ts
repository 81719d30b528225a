import type { Schemas } from '@homestand/shared/api/types';
import { useTeamQuery } from '../teams/teamQuery';

/** The season's batting before `gameId`, or undefined until it has loaded. */
export function usePriorBatting(gameId: string): Schemas['PriorBatting'] | undefined {
    return useTeamQuery(['priorBatting', gameId], (api, teamId) =>
        api.GET('/teams/{teamId}/games/{gameId}/prior-batting', { params: { path: { teamId, gameId } } })
    ).data;
}
