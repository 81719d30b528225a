import type { Schemas } from '@homestand/shared/api/types';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTeamMutation } from '../teams/teamQuery';
import { resolveTownPin } from './townPin';

type TeamEvent = Schemas['TeamEvent'];
type SaveEventInput = Schemas['EventInput'] & { scope: Schemas['SeriesScope'] };

/** Creates an event, or edits `event`. */
export function useSaveEvent(event?: TeamEvent): UseMutationResult<TeamEvent, Error, SaveEventInput> {
    return useTeamMutation(async (api, teamId, { scope, location, ...fields }: SaveEventInput) => {
        const hasNewAddress = location && location.address !== event?.location?.address;
        const body = { ...fields, location: hasNewAddress ? await resolveTownPin(api, teamId, location) : location };
        return event
            ? api.PUT('/teams/{teamId}/events/{eventId}', {
                  params: { path: { teamId, eventId: event.id }, query: { scope } },
                  body,
              })
            : api.POST('/teams/{teamId}/events', { params: { path: { teamId } }, body });
    });
}

export function useSetCancellation(eventId: string): UseMutationResult<TeamEvent, Error, Schemas['CancellationInput']> {
    return useTeamMutation((api, teamId, body: Schemas['CancellationInput']) =>
        api.PUT('/teams/{teamId}/events/{eventId}/cancellation', { params: { path: { teamId, eventId } }, body })
    );
}

export function useDeleteEvent(eventId: string): UseMutationResult<unknown, Error, Schemas['SeriesScope']> {
    return useTeamMutation((api, teamId, scope: Schemas['SeriesScope']) =>
        api.DELETE('/teams/{teamId}/events/{eventId}', { params: { path: { teamId, eventId }, query: { scope } } })
    );
}
