import type { Schemas } from '@homestand/shared/api/types';
import type { UseMutationResult } from '@tanstack/react-query';
import { useTeamMutation } from '../teams/teamQuery';

export function useSendAnnouncement(): UseMutationResult<unknown, Error, Schemas['AnnouncementInput']> {
    return useTeamMutation((api, teamId, body: Schemas['AnnouncementInput']) =>
        api.POST('/teams/{teamId}/announcements', { params: { path: { teamId } }, body })
    );
}
