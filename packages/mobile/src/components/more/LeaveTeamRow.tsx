import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast } from '../../hooks/useToast';
import { useLeaveTeam } from '../../state/members/useMembers';
import { useSession } from '../../state/session/SessionProvider';
import { useTeam } from '../../state/teams/TeamContext';
import { ListRow } from '../common/ListRow';

export function LeaveTeamRow(): ReactNode {
    const { user } = useSession();
    const { name, ownerId } = useTeam();
    const { mutate: leaveTeam } = useLeaveTeam();
    const confirm = useConfirm();
    const onError = useErrorToast();

    async function explainOwnership(): Promise<void> {
        const message = 'Make another member the owner first. Then you can leave.';
        if (await confirm({ title: `You own ${name}`, message, confirmLabel: 'Choose a new owner' })) router.push('/members');
    }

    async function confirmLeaving(): Promise<void> {
        const message =
            'You lose its schedule, games and photos, and watch links you shared stop working. To come back, you need an invite code from a coach.';
        if (await confirm({ title: `Leave ${name}?`, message, confirmLabel: 'Leave', isDestructive: true }))
            leaveTeam(undefined, { onError });
    }

    return (
        <ListRow
            icon="exit-run"
            title="Leave team"
            trailing={null}
            onPress={user.id === ownerId ? explainOwnership : confirmLeaving}
        />
    );
}
