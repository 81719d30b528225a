import type { Schemas } from '@homestand/shared/api/types';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { usePlayers } from '../roster/usePlayers';
import { useTeam } from '../teams/TeamContext';
import { useTeamMutation, useTeamQuery } from '../teams/teamQuery';

/** One of the user's children, or the user when `player` is null. */
export interface OwnAttendee {
    player: Schemas['Player'] | null;
    answer: Schemas['RsvpAnswer'] | null;
}

/** Staff get every active player and every member without one. A parent gets only those they answer for. */
export function useRsvps(eventId: string): UseQueryResult<Schemas['Rsvp'][]> {
    return useTeamQuery(['rsvps', eventId], (api, teamId) =>
        api.GET('/teams/{teamId}/events/{eventId}/rsvps', { params: { path: { teamId, eventId } } })
    );
}

/** Returns a function that lists whom the user answers for at an event of the season. The list is empty while loading. */
export function useOwnAttendees(seasonId: string): (eventId: string) => OwnAttendee[] {
    const { linkedPlayerIds } = useTeam();
    const players = usePlayers().data;
    const rsvps = useTeamQuery(['ownRsvps', seasonId], (api, teamId) =>
        api.GET('/teams/{teamId}/rsvps', { params: { path: { teamId }, query: { seasonId } } })
    ).data;
    if (!players || !rsvps) return () => [];

    const linkedPlayers = players.filter(({ id, archived }) => !archived && linkedPlayerIds.includes(id));
    return (eventId) =>
        (linkedPlayers.length > 0 ? linkedPlayers : [null]).map((player) => ({
            player,
            answer: rsvps.find((rsvp) => rsvp.eventId === eventId && rsvp.playerId === (player?.id ?? null))?.answer ?? null,
        }));
}

/** The scope sends quick successive answers in order, so that the last tap is the one stored. */
export function useSaveRsvp(eventId: string): UseMutationResult<unknown, Error, Schemas['RsvpInput']> {
    return useTeamMutation(
        (api, teamId, body: Schemas['RsvpInput']) =>
            api.PUT('/teams/{teamId}/events/{eventId}/rsvps', { params: { path: { teamId, eventId } }, body }),
        { scope: { id: `rsvp:${eventId}` } }
    );
}

export function useSendRsvpReminders(eventId: string): UseMutationResult<Schemas['RsvpReminderResult'], Error, void> {
    return useTeamMutation((api, teamId) =>
        api.POST('/teams/{teamId}/events/{eventId}/rsvp-reminders', { params: { path: { teamId, eventId } } })
    );
}
