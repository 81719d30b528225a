import type { Schemas } from '@homestand/shared/api/types';
import { ROLE_NAMES, ROLES, type Role } from '@homestand/shared/roster/roles';
import type { ReactNode } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useErrorToast } from '../../hooks/useToast';
import { useSetMemberCanStream, useSetMemberRole } from '../../state/members/useMembers';
import { useTeam } from '../../state/teams/TeamContext';
import { Card, RowCard } from '../common/Card';
import { ChipGroup } from '../common/Chip';
import { SectionHeader } from '../common/SectionHeader';
import { SwitchRow } from '../common/SwitchRow';
import { Text } from '../common/Text';

const ROLE_OPTIONS = ROLES.map((value) => ({ value, label: ROLE_NAMES[value] }));

const ROLE_DESCRIPTIONS: Record<Role, string> = {
    coach: 'A coach runs everything, including roles and deleting the team.',
    assistant: 'An assistant coach manages the roster, schedule, lineups and scoring, and sees player notes.',
    parent: 'A parent follows the schedule, games and stats, and shares photos and videos.',
};

/** The member's role, which only a coach changes, and a parent's permission to go live. */
export function MemberAccess({ member }: { member: Schemas['Member'] }): ReactNode {
    const team = useTeam();
    const roleMutation = useSetMemberRole(member.id);
    const streamMutation = useSetMemberCanStream(member.id);
    const confirm = useConfirm();
    const onError = useErrorToast();
    const isOwner = member.id === team.ownerId;

    async function confirmRole(role: Role): Promise<void> {
        if (role === member.role) return;
        const title = `Make ${member.displayName} ${role === 'assistant' ? 'an' : 'a'} ${ROLE_NAMES[role].toLowerCase()}?`;
        const message = ROLE_DESCRIPTIONS[role] + (role === 'parent' ? ' Watch links they shared stop working.' : '');
        if (await confirm({ title, message, confirmLabel: 'Change role' })) roleMutation.mutate(role, { onError });
    }

    return (
        <>
            <SectionHeader title="Role" />
            <Card>
                {team.role === 'coach' && !isOwner && (
                    <ChipGroup label="Role" options={ROLE_OPTIONS} isSingleRow value={member.role} onChange={confirmRole} />
                )}
                <Text variant="caption" isMuted>
                    {isOwner ? 'The owner stays a coach until they make someone else the owner.' : ROLE_DESCRIPTIONS[member.role]}
                </Text>
            </Card>
            {member.role === 'parent' && (
                <RowCard>
                    <SwitchRow
                        title="Can go live"
                        subtitle={
                            member.canStream ? 'Turning this off also ends their watch links' : 'Stream games from their phone'
                        }
                        value={streamMutation.isPending ? streamMutation.variables : member.canStream}
                        onChange={(canStream) => streamMutation.mutate(canStream, { onError })}
                    />
                </RowCard>
            )}
        </>
    );
}
