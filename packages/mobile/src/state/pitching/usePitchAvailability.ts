import { computeTeamAvailability, type TeamAvailability } from '@homestand/shared/pitching/teamAvailability';
import type { GameLog } from '@homestand/shared/scoring/gameLog';
import { useMemo } from 'react';
import { useToday } from './pitchingQueries';
import { useLocalPitchingHistory, usePitchingDay } from './usePitchingDay';

const NO_AVAILABILITY: TeamAvailability = new Map();

/** Availability by player id on a game's date: before that game, or after the plays of `log`. Empty while loading. */
export function usePitchAvailability(eventId: string, log?: GameLog): TeamAvailability {
    const day = usePitchingDay(eventId, log);
    return useMemo(() => (day ? computeTeamAvailability(day.history, day.date, log?.state) : NO_AVAILABILITY), [day, log]);
}

/** Availability by player id today. Empty while loading. */
export function useCurrentPitchAvailability(): TeamAvailability {
    const today = useToday();
    const history = useLocalPitchingHistory();
    return useMemo(() => (history ? computeTeamAvailability(history, today) : NO_AVAILABILITY), [history, today]);
}
