import type { Schemas } from '@homestand/shared/api/types';
import { formatCount } from '@homestand/shared/format/count';
import { formatPlayerName } from '@homestand/shared/format/playerName';
import { isStaffRole, ROLE_NAMES } from '@homestand/shared/roster/roles';
import { spacing } from '@homestand/shared/theme/tokens';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMembers } from '../../state/members/useMembers';
import { usePlayers } from '../../state/roster/usePlayers';
import { useSession } from '../../state/session/SessionProvider';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { CardList, type CardSection } from '../common/CardList';
import { ListRow } from '../common/ListRow';
import { Skeleton, SkeletonRows } from '../common/LoadingState';
import { Notice } from '../common/Notice';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { Avatar } from './Avatar';
import { hasLinkRequest } from './hasLinkRequest';
import { InviteCard } from './InviteCard';

function MemberRow({ member, players }: { member: Schemas['Member']; players: Schemas['Player'][] }): ReactNode {
    const { user } = useSession();
    const { ownerId } = useTeam();
    const isStaff = useIsStaff();
    const playerNames = players.filter(({ id }) => member.linkedPlayerIds.includes(id)).map(formatPlayerName);
    const details = [
        ROLE_NAMES[member.role],
        member.id === ownerId && 'Owner',
        playerNames.join(', '),
        member.role === 'parent' && member.canStream && 'Can go live',
    ];
    return (
        <ListRow
            leading={<Avatar displayName={member.displayName} />}
            title={member.id === user.id ? `${member.displayName} (you)` : member.displayName}
            subtitle={details.filter(Boolean).join(' · ')}
            onPress={isStaff ? () => router.push(`/members/${member.id}`) : undefined}
        />
    );
}

/** Staff, who answer link requests, see the members who have one first. */
function groupMembers(members: Schemas['Member'][], isStaff: boolean): CardSection<Schemas['Member']>[] {
    const requesters = isStaff ? members.filter(hasLinkRequest) : [];
    const otherMembers = members.filter((member) => !requesters.includes(member));
    return [
        { title: 'Player link requests', data: requesters },
        { title: 'Coaches', data: otherMembers.filter(({ role }) => isStaffRole(role)) },
        { title: 'Parents and family', data: otherMembers.filter(({ role }) => !isStaffRole(role)) },
    ];
}

export function MembersScreen(): ReactNode {
    const membersQuery = useMembers();
    const players = usePlayers().data ?? [];
    const isStaff = useIsStaff();
    const header = (
        <View style={styles.header}>
            {isStaff ? (
                <InviteCard />
            ) : (
                <Notice tone="neutral" message="To add a family member, ask a coach for the invite code." />
            )}
        </View>
    );
    const skeleton = (
        <>
            <Skeleton height={isStaff ? 160 : 58} />
            <SkeletonRows rowCount={4} />
        </>
    );
    return (
        <Screen title="Members" subtitle={membersQuery.data && formatCount(membersQuery.data.length, 'member')} hasBackButton>
            <QueryBoundary query={membersQuery} skeleton={skeleton}>
                {(members) => (
                    <CardList
                        sections={groupMembers(members, isStaff)}
                        renderRow={(member) => <MemberRow member={member} players={players} />}
                        ListHeaderComponent={header}
                        ListFooterComponent={
                            members.length === 1 ? (
                                <Notice
                                    tone="neutral"
                                    message="Share the code with your families. They join as parents, and you can make any of them a coach."
                                />
                            ) : null
                        }
                    />
                )}
            </QueryBoundary>
        </Screen>
    );
}

const styles = StyleSheet.create({
    header: { marginBottom: spacing.md },
});
