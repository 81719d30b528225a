import type { Schemas } from '@homestand/shared/api/types';
import { getGameDate, replaceGameOutings } from '@homestand/shared/pitching/gameOutings';
import { EMPTY_GAME_LOG, type GameLog } from '@homestand/shared/scoring/gameLog';
import { countUnsentEvents } from '@homestand/shared/sync/localGame';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useEvent, useEvents } from '../schedule/useEvents';
import { useAppSelector } from '../store';
import { useTeam } from '../teams/TeamContext';
import { usePitchingHistory, useToday } from './pitchingQueries';

interface PitchingDay {
    date: string;
    history: Schemas['PitchingHistory'];
}

/** The server's history with this device's unsent games, such as the first of a doubleheader that was scored offline. */
export function useLocalPitchingHistory(date?: string): Schemas['PitchingHistory'] | undefined {
    const { timeZone } = useTeam();
    const history = usePitchingHistory(date).data;
    const events = useEvents().data;
    const unsentGames = useAppSelector(
        (state) => Object.values(state.game.games).filter((game) => countUnsentEvents(game) > 0),
        shallowEqual
    );
    return useMemo(() => {
        if (!history) return undefined;
        let { outings } = history;
        for (const event of events ?? []) {
            const log = unsentGames.find(({ gameId }) => gameId === event.id)?.log;
            if (log) outings = replaceGameOutings(outings, event, timeZone, log);
        }
        return { ...history, outings };
    }, [history, events, unsentGames, timeZone]);
}

/** A game's date, and the history in which that game counts only as far as `log` goes. */
export function usePitchingDay(eventId: string, log: GameLog = EMPTY_GAME_LOG): PitchingDay | undefined {
    const { timeZone } = useTeam();
    const event = useEvent(eventId).data;
    const today = useToday();
    const date = useMemo(() => (event ? getGameDate(event, timeZone, log) : today), [event, timeZone, log, today]);
    const history = useLocalPitchingHistory(date);
    return useMemo(
        () =>
            event &&
            history && { date, history: { ...history, outings: replaceGameOutings(history.outings, event, timeZone, log) } },
        [event, history, date, timeZone, log]
    );
}
