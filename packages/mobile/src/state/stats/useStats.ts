import type { Schemas } from '@homestand/shared/api/types';
import type { StatsFilter } from '@homestand/shared/schemas/stats';
import { computeRecord, computeStreak, type Streak, type TeamRecord } from '@homestand/shared/stats/record';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTeam } from '../teams/TeamContext';
import { useTeamQuery } from '../teams/teamQuery';

/** Final games and player totals. Without `seasonId`, all seasons count. */
export function useSeasonStats({ seasonId, competitionId }: StatsFilter): UseQueryResult<Schemas['TeamStats']> {
    return useTeamQuery(['stats', { seasonId, competitionId }], (api, teamId) =>
        api.GET('/teams/{teamId}/stats', { params: { path: { teamId }, query: { seasonId, competitionId } } })
    );
}

/** The current season's record, or undefined until it has loaded. */
export function useTeamRecord(): (TeamRecord & { streak: Streak | null }) | undefined {
    const games = useSeasonStats({ seasonId: useTeam().seasonId }).data?.games;
    return games && { ...computeRecord(games), streak: computeStreak(games) };
}

export function usePlayerStats(playerId: string): UseQueryResult<Schemas['PlayerStats']> {
    return useTeamQuery(['playerStats', playerId], (api, teamId) =>
        api.GET('/teams/{teamId}/players/{playerId}/stats', { params: { path: { teamId, playerId } } })
    );
}
