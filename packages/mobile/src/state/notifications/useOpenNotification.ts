import { router } from 'expo-router';
import type { NotificationTarget } from '../../services/device/notification';
import { useSession } from '../session/SessionProvider';
import { requestTeamSwitch } from '../teams/teamSwitch';
import { useTeams } from '../teams/useTeams';
import { useMarkRead } from './useInbox';

/** Returns a function that marks a notification as read and opens its subject, in its own team. */
export function useOpenNotification(): (target: NotificationTarget) => void {
    const selectedTeamId = useSession().teamId;
    const teams = useTeams().data;
    const { mutate: markRead } = useMarkRead();
    return ({ id, teamId, path }) => {
        markRead({ id });
        if (!teams?.some((team) => team.id === teamId)) return;
        if (teamId === selectedTeamId) router.navigate(path);
        else requestTeamSwitch(teamId, path);
    };
}
