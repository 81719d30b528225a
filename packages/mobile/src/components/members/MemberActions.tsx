import type { Schemas } from '@homestand/shared/api/types';
import type { ReactNode } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast, useToast } from '../../hooks/useToast';
import { useRemoveMember, useTransferOwnership } from '../../state/members/useMembers';
import { useSession } from '../../state/session/SessionProvider';
import { useTeam } from '../../state/teams/TeamContext';
import { Button } from '../common/Button';
import { navigateBack } from '../common/ScreenHeader';

/** Ownership transfer and removal. Neither applies to the owner or to the user. */
export function MemberActions({ member }: { member: Schemas['Member'] }): ReactNode {
    const { user } = useSession();
    const team = useTeam();
    const transfer = useTransferOwnership(member.id);
    const removal = useRemoveMember(member.id);
    const confirm = useConfirm();
    const showToast = useToast();
    const onError = useErrorToast();
    const { id, displayName, role } = member;
    if (id === user.id || id === team.ownerId) return null;

    async function confirmTransfer(): Promise<void> {
        const isConfirmed = await confirm({
            title: `Make ${displayName} the owner?`,
            message: 'They become a coach and own the team. You stay a coach, and only they can hand it back.',
            confirmLabel: 'Transfer ownership',
        });
        if (isConfirmed) await transfer.mutateAsync().then(() => showToast(`${displayName} now owns the team.`), onError);
    }

    function leaveScreen(): void {
        showToast(`${displayName} was removed.`);
        navigateBack();
    }

    async function confirmRemoval(): Promise<void> {
        const isConfirmed = await confirm({
            title: `Remove ${displayName}?`,
            message:
                'They lose access right away, and watch links they shared stop working. Their photos and videos stay. To keep them from joining again, replace the invite code.',
            confirmLabel: 'Remove',
            isDestructive: true,
        });
        if (isConfirmed) await removal.mutateAsync().then(leaveScreen, onError);
    }

    return (
        <>
            {user.id === team.ownerId && (
                <Button
                    variant="outline"
                    icon="key-outline"
                    label="Make team owner"
                    isLoading={transfer.isPending}
                    onPress={confirmTransfer}
                />
            )}
            {(team.role === 'coach' || role === 'parent') && (
                <Button
                    variant="danger"
                    icon="account-remove-outline"
                    label="Remove from team"
                    isLoading={removal.isPending}
                    onPress={confirmRemoval}
                />
            )}
        </>
    );
}
