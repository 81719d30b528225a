import type { Schemas } from '@homestand/shared/api/types';
import { useMutation, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '../session/SessionProvider';
import { useTeam } from '../teams/TeamContext';
import { TEAM_LIST_KEY, useTeamMutation, useTeamQuery } from '../teams/teamQuery';

type Member = Schemas['Member'];
type Mutation<Input = void> = UseMutationResult<unknown, Error, Input>;

/** Coaches, then assistants, then parents. */
export function useMembers(): UseQueryResult<Member[]> {
    return useTeamQuery(['members'], (api, teamId) => api.GET('/teams/{teamId}/members', { params: { path: { teamId } } }));
}

export function useSetMemberRole(userId: string): Mutation<Member['role']> {
    return useTeamMutation((api, teamId, role: Member['role']) =>
        api.PUT('/teams/{teamId}/members/{userId}/role', { params: { path: { teamId, userId } }, body: { role } })
    );
}

export function useSetMemberCanStream(userId: string): Mutation<boolean> {
    return useTeamMutation((api, teamId, canStream: boolean) =>
        api.PUT('/teams/{teamId}/members/{userId}/can-stream', { params: { path: { teamId, userId } }, body: { canStream } })
    );
}

/** Also answers the member's request for that player. */
export function useSetPlayerLink(userId: string): Mutation<{ playerId: string; isLinked: boolean }> {
    return useTeamMutation((api, teamId, { playerId, isLinked }: { playerId: string; isLinked: boolean }) => {
        const options = { params: { path: { teamId, userId, playerId } } };
        const path = '/teams/{teamId}/members/{userId}/players/{playerId}';
        return isLinked ? api.PUT(path, options) : api.DELETE(path, options);
    });
}

export function useSetLinkRequest(playerId: string): Mutation<boolean> {
    return useTeamMutation((api, teamId, isRequested: boolean) => {
        const options = { params: { path: { teamId, playerId } } };
        const path = '/teams/{teamId}/link-requests/{playerId}';
        return isRequested ? api.PUT(path, options) : api.DELETE(path, options);
    });
}

export function useRemoveMember(userId: string): Mutation {
    return useTeamMutation((api, teamId) =>
        api.DELETE('/teams/{teamId}/members/{userId}', { params: { path: { teamId, userId } } })
    );
}

export function useTransferOwnership(userId: string): Mutation {
    return useTeamMutation((api, teamId) => api.PUT('/teams/{teamId}/owner', { params: { path: { teamId } }, body: { userId } }));
}

export function useReplaceJoinCode(): Mutation {
    return useTeamMutation((api, teamId) => api.POST('/teams/{teamId}/join-code', { params: { path: { teamId } } }));
}

/** Removes the team from the list instead of refetching its data, which the user can no longer read. */
function useEndMembership(path: '/teams/{teamId}' | '/teams/{teamId}/membership'): Mutation {
    const api = useApi();
    const teamId = useTeam().id;
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: () => api.DELETE(path, { params: { path: { teamId } } }),
        onSuccess: () =>
            queryClient.setQueryData<Schemas['Team'][]>(TEAM_LIST_KEY, (teams) => teams?.filter(({ id }) => id !== teamId)),
    });
}

export function useLeaveTeam(): Mutation {
    return useEndMembership('/teams/{teamId}/membership');
}

export function useDeleteTeam(): Mutation {
    return useEndMembership('/teams/{teamId}');
}
