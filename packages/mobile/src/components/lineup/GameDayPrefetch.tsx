import { useUpcomingLineups, usePlayingTime } from '../../state/lineups/lineupQueries';
import { usePitchingHistory } from '../../state/pitching/pitchingQueries';
import { usePlayers } from '../../state/roster/usePlayers';
import { useTeamRules } from '../../state/rules/useTeamRules';
import { useEvents } from '../../state/schedule/useEvents';

/** Keeps what editing a lineup and starting a game need in the persisted cache, whichever screens were opened. */
export function GameDayPrefetch(): null {
    usePlayers();
    useEvents();
    useTeamRules();
    useUpcomingLineups();
    usePitchingHistory();
    usePlayingTime();
    return null;
}
