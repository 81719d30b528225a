import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { usePlayers } from '../../state/roster/usePlayers';
import { useTeam } from '../../state/teams/TeamContext';
import { Notice } from '../common/Notice';

/** Shown to a parent who is linked to no player yet, once the roster has one. */
export function LinkPlayerNotice(): ReactNode {
    const { role, linkedPlayerIds } = useTeam();
    const hasPlayers = usePlayers().data?.some(({ archived }) => !archived);
    if (role !== 'parent' || linkedPlayerIds.length > 0 || !hasPlayers) return null;
    return (
        <Notice
            tone="neutral"
            icon="account-child"
            message="Which player is yours? Get linked to reply to events for them."
            action={{ label: 'Choose', onPress: () => router.push('/members/my-players') }}
        />
    );
}
