import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useToast } from '../../hooks/useToast';
import { useDeviceServices } from '../../services/device/context';
import { clearCachedGames } from '../game/playSession';
import { INBOX_KEY } from '../notifications/useInbox';
import { getTeamQueryKey } from '../teams/teamQuery';
import { useTeams } from '../teams/useTeams';

/** Drops a team's cached data when the user loses the team, and what is off screen when their role in it changes. */
export function useMembershipCleanup(): void {
    const teams = useTeams().data;
    const previousTeams = useRef(teams);
    const queryClient = useQueryClient();
    const showToast = useToast();
    const { clearCachedFiles } = useDeviceServices();

    useEffect(() => {
        if (!teams) return;
        for (const { id, name, role } of previousTeams.current ?? []) {
            const team = teams.find((candidate) => candidate.id === id);
            const queryKey = getTeamQueryKey(id);
            if (!team) {
                queryClient.removeQueries({ queryKey });
                void clearCachedGames();
                void clearCachedFiles();
                void queryClient.resetQueries({ queryKey: INBOX_KEY });
                showToast(`${name} is no longer one of your teams.`);
            } else if (team.role !== role) {
                queryClient.removeQueries({ queryKey, type: 'inactive' });
            }
        }
        previousTeams.current = teams;
    }, [teams, queryClient, showToast, clearCachedFiles]);
}
