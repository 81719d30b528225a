import type { Schemas } from '@homestand/shared/api/types';
import { ROLE_NAMES } from '@homestand/shared/roster/roles';
import { openURL } from 'expo-linking';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useErrorToast } from '../../hooks/useToast';
import { useMembers } from '../../state/members/useMembers';
import { useIsStaff } from '../../state/teams/TeamContext';
import { RowCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { ListRow } from '../common/ListRow';
import { Skeleton, SkeletonRows } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { formatContact } from './formatContact';
import { MemberAccess } from './MemberAccess';
import { MemberActions } from './MemberActions';
import { MemberPlayers } from './MemberPlayers';

function MemberDetails({ member }: { member: Schemas['Member'] }): ReactNode {
    const onError = useErrorToast();
    const { email, phone } = member;
    return (
        <ScrollContent>
            <RowCard>
                <ListRow
                    icon={email ? 'email-outline' : 'message-text-outline'}
                    title={email ? 'Send an email' : 'Send a text'}
                    subtitle={formatContact(member)}
                    onPress={() => openURL(email ? `mailto:${email}` : `sms:${phone}`).catch(onError)}
                />
            </RowCard>
            <MemberPlayers member={member} />
            <MemberAccess member={member} />
            <MemberActions member={member} />
        </ScrollContent>
    );
}

export function MemberScreen(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const membersQuery = useMembers();
    const isStaff = useIsStaff();
    const member = membersQuery.data?.find((candidate) => candidate.id === id);
    if (!isStaff) return <Redirect href="/members" />;
    return (
        <Screen title={member?.displayName ?? 'Member'} subtitle={member && ROLE_NAMES[member.role]} hasBackButton>
            <QueryBoundary
                query={membersQuery}
                skeleton={
                    <>
                        <SkeletonRows rowCount={1} />
                        <SkeletonRows rowCount={2} />
                        <Skeleton height={130} />
                    </>
                }
            >
                {() =>
                    member ? (
                        <MemberDetails member={member} />
                    ) : (
                        <EmptyState
                            icon="account-off-outline"
                            title="No longer a member"
                            message="This person left the team or was removed."
                        />
                    )
                }
            </QueryBoundary>
        </Screen>
    );
}
