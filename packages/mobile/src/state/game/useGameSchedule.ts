import type { Schemas } from '@homestand/shared/api/types';
import { isGameType } from '@homestand/shared/format/eventTitle';
import { useNow } from '../../hooks/useNow';
import { useGames } from './useGames';
import { useEvents } from '../schedule/useEvents';

export interface ScheduledGame {
    id: string;
    event: Schemas['TeamEvent'];
    /** Undefined until scoring starts. */
    game: Schemas['Game'] | undefined;
}

export interface GameSchedule {
    /** Live or suspended. */
    live: ScheduledGame[];
    upcoming: ScheduledGame[];
    /** Final, or over without a score. Newest first. */
    past: ScheduledGame[];
}

function groupGames(events: Schemas['TeamEvent'][], games: Schemas['Game'][], nowMs: number): GameSchedule {
    const gameById = new Map(games.map((game) => [game.gameId, game]));
    const schedule: GameSchedule = { live: [], upcoming: [], past: [] };
    for (const event of events) {
        if (!isGameType(event.type) || event.status === 'cancelled') continue;
        const game = gameById.get(event.id);
        const scheduledGame = { id: event.id, event, game };
        if (game && game.summary.status !== 'final') schedule.live.push(scheduledGame);
        else if (game || Date.parse(event.end) < nowMs) schedule.past.unshift(scheduledGame);
        else schedule.upcoming.push(scheduledGame);
    }
    return schedule;
}

/** One season's games and scrimmages, with their scores. The default is the current season. */
export function useGameSchedule(seasonId?: string): { data: GameSchedule | undefined; error: Error | null; refetch(): void } {
    const eventsQuery = useEvents(seasonId);
    const gamesQuery = useGames(seasonId);
    const nowMs = useNow();
    return {
        data: eventsQuery.data && gamesQuery.data && groupGames(eventsQuery.data, gamesQuery.data, nowMs),
        error: eventsQuery.error ?? gamesQuery.error,
        refetch: () => void Promise.all([eventsQuery.refetch(), gamesQuery.refetch()]),
    };
}
