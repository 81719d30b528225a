import { router } from 'expo-router';
import type { NotificationTarget } from '../../services/device/notification';
import { useSession } from '../session/SessionProvider';
import { useOpenTeam, useTeams } from '../teams/useTeams';
import { useMarkRead } from './useInbox';

/** Returns a function that marks a notification as read and opens its subject, in its own team. */
export function useOpenNotification(): (target: NotificationTarget) => Promise<void> {
    const selectedTeamId = useSession().teamId;
    const teams = useTeams().data;
    const openTeam = useOpenTeam();
    const { mutate: markRead } = useMarkRead();
    return async ({ id, teamId, path }) => {
        markRead({ id });
        const team = teams?.find((candidate) => candidate.id === teamId);
        if (!team) return;
        if (teamId !== selectedTeamId) await openTeam(team);
        router.navigate(path);
    };
}
