import type { Schemas } from '@homestand/shared/api/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useMembers } from '../../state/members/useMembers';
import { usePlayers } from '../../state/roster/usePlayers';
import { useSession } from '../../state/session/SessionProvider';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { Notice } from '../common/Notice';
import { hasLinkRequest } from './hasLinkRequest';

interface MembersProps {
    members: Schemas['Member'][];
}

/** Opens one request at a time, so that going back offers the next one. */
function PendingRequestsNotice({ members }: MembersProps): ReactNode {
    const [member, ...others] = members.filter(hasLinkRequest);
    if (!member) return null;
    const subject = others.length > 0 ? `${others.length + 1} parents` : member.displayName;
    return (
        <Notice
            icon="account-child"
            message={`${subject} asked to be linked.`}
            action={{ label: 'Review', onPress: () => router.push(`/members/${member.id}`) }}
        />
    );
}

function UnlinkedParentNotice({ members }: MembersProps): ReactNode {
    const { user } = useSession();
    const { linkedPlayerIds } = useTeam();
    const activePlayers = usePlayers().data?.filter(({ archived }) => !archived) ?? [];
    if (activePlayers.length === 0 || activePlayers.some(({ id }) => linkedPlayerIds.includes(id))) return null;
    const hasRequest = members.some((member) => member.id === user.id && hasLinkRequest(member));
    return (
        <Notice
            tone="neutral"
            icon="account-child"
            message={
                hasRequest ? 'Once a coach approves, you can reply for your child.' : 'Pick your child to reply to events for them.'
            }
            action={{ label: hasRequest ? 'Change' : 'Choose', onPress: () => router.push('/members/my-players') }}
        />
    );
}

/** Prompts staff to answer link requests, and a parent who is linked to no active player to make one. */
export function PlayerLinkNotice(): ReactNode {
    const isStaff = useIsStaff();
    const members = useMembers().data;
    if (!members) return null;
    return isStaff ? <PendingRequestsNotice members={members} /> : <UnlinkedParentNotice members={members} />;
}
