import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMembers } from '../../state/members/useMembers';
import { usePlayers } from '../../state/roster/usePlayers';
import { useSession } from '../../state/session/SessionProvider';
import { useTeam } from '../../state/teams/TeamContext';
import { Notice } from '../common/Notice';

/** Shown to a parent who is linked to no player yet, once the roster has one. */
export function LinkPlayerNotice(): ReactNode {
    const { role, linkedPlayerIds } = useTeam();
    const hasPlayers = usePlayers().data?.some(({ archived }) => !archived);
    const { user } = useSession();
    const hasRequest = useMembers().data?.some(({ id, requestedPlayerIds }) => id === user.id && requestedPlayerIds.length > 0);
    if (role !== 'parent' || linkedPlayerIds.length > 0 || !hasPlayers) return null;
    return (
        <Notice
            tone="neutral"
            icon="account-child"
            message={
                hasRequest
                    ? 'Once a coach approves, you can reply to events for your child.'
                    : 'Which player is yours? Get linked to reply to events for them.'
            }
            action={{ label: hasRequest ? 'Change' : 'Choose', onPress: () => router.push('/members/my-players') }}
        />
    );
}
