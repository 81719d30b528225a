import type { Schemas } from '@homestand/shared/api/types';
import { countDaysBetween, getCalendarDate, HISTORY_DAY_COUNT } from '@homestand/shared/pitching/calendarDates';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useNow } from '../../hooks/useNow';
import { useTeam } from '../teams/TeamContext';
import { useTeamMutation, useTeamQuery } from '../teams/teamQuery';

/** No rule looks further back than this. */
const LOOKBACK_DAY_COUNT = 7;

/** Today's date in the team's time zone. */
export function useToday(): string {
    const { timeZone } = useTeam();
    const nowMs = useNow();
    return useMemo(() => getCalendarDate(new Date(nowMs).toISOString(), timeZone), [nowMs, timeZone]);
}

/** The rules, limits and outings that decide availability on `date`. All recent and future dates share one cached query. */
export function usePitchingHistory(date?: string): UseQueryResult<Schemas['PitchingHistory']> {
    const today = useToday();
    const isRecent = !date || countDaysBetween(date, today) <= HISTORY_DAY_COUNT - LOOKBACK_DAY_COUNT;
    const query = isRecent ? {} : { date };
    return useTeamQuery(
        ['pitching', query],
        (api, teamId) => api.GET('/teams/{teamId}/pitching', { params: { path: { teamId }, query } }),
        {
            meta: { isPersisted: isRecent },
        }
    );
}

export function useSavePitchRules(): UseMutationResult<Schemas['PitchRules'], Error, Schemas['PitchRules']> {
    return useTeamMutation((api, teamId, body: Schemas['PitchRules']) =>
        api.PUT('/teams/{teamId}/pitch-rules', { params: { path: { teamId } }, body })
    );
}

export function useSetLeagueAge(playerId: string): UseMutationResult<unknown, Error, number | null> {
    return useTeamMutation((api, teamId, leagueAge: number | null) =>
        api.PUT('/teams/{teamId}/players/{playerId}/league-age', { params: { path: { teamId, playerId } }, body: { leagueAge } })
    );
}

export function useCreateOutsideOuting(playerId: string): UseMutationResult<unknown, Error, Schemas['OutsideOutingInput']> {
    return useTeamMutation((api, teamId, body: Schemas['OutsideOutingInput']) =>
        api.POST('/teams/{teamId}/players/{playerId}/outings', { params: { path: { teamId, playerId } }, body })
    );
}

export function useDeleteOutsideOuting(playerId: string): UseMutationResult<unknown, Error, string> {
    return useTeamMutation((api, teamId, outingId: string) =>
        api.DELETE('/teams/{teamId}/players/{playerId}/outings/{outingId}', { params: { path: { teamId, playerId, outingId } } })
    );
}
