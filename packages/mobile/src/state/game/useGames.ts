import type { Schemas } from '@homestand/shared/api/types';
import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useEvents } from '../schedule/useEvents';
import { useAppSelector } from '../store';
import { useTeam } from '../teams/TeamContext';
import { useTeamQuery } from '../teams/teamQuery';
import { haveSameRows, mergeGames } from './mergeGames';

type Game = Schemas['Game'];

/** One season's started games by start, with live scores and this device's unsent plays. The default is the current season. */
export function useGames(requestedSeasonId?: string): UseQueryResult<Game[]> {
    const currentSeasonId = useTeam().seasonId;
    const seasonId = requestedSeasonId ?? currentSeasonId;
    const events = useEvents(seasonId).data;
    const scoreUpdates = useAppSelector((state) => state.game.scoreUpdates);
    const localGames = useAppSelector((state) => state.game.games, haveSameRows);
    const select = useCallback(
        (fetchedGames: Game[]) =>
            mergeGames({ eventIds: events?.map(({ id }) => id) ?? [], fetchedGames, scoreUpdates, localGames }),
        [events, scoreUpdates, localGames]
    );
    return useTeamQuery(
        ['games', seasonId],
        (api, teamId) => api.GET('/teams/{teamId}/games', { params: { path: { teamId }, query: { seasonId } } }),
        { select }
    );
}
