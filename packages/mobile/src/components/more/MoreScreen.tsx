import { ROLE_NAMES } from '@homestand/shared/roster/roles';
import { router } from 'expo-router';
import { Fragment, type ReactNode } from 'react';
import { useTeam } from '../../state/teams/TeamContext';
import { AccountRows } from '../account/AccountRows';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { SectionHeader } from '../common/SectionHeader';
import { InviteCard } from '../members/InviteCard';
import { PlayerLinkNotice } from '../members/PlayerLinkNotice';
import { InboxButton } from '../notifications/InboxButton';
import { LeaveTeamRow } from './LeaveTeamRow';
import { listMenuSections } from './menuSections';

export function MoreScreen(): ReactNode {
    const team = useTeam();
    return (
        <Screen title="More" subtitle={`${team.name} · ${ROLE_NAMES[team.role]}`} headerRight={<InboxButton />}>
            <ScrollContent>
                <InviteCard />
                <PlayerLinkNotice />
                {listMenuSections(team).map(({ title, items }) => (
                    <Fragment key={title}>
                        <SectionHeader title={title} />
                        <RowCard>
                            {items.map((item) => (
                                <ListRow
                                    key={item.path}
                                    icon={item.icon}
                                    title={item.title}
                                    onPress={() => router.push(item.path)}
                                />
                            ))}
                        </RowCard>
                    </Fragment>
                ))}
                <SectionHeader title="You" />
                <RowCard>
                    <ListRow icon="bell-outline" title="Notifications" onPress={() => router.push('/settings/notifications')} />
                    <ListRow icon="swap-horizontal" title="Switch or add a team" onPress={() => router.push('/teams')} />
                    <LeaveTeamRow />
                </RowCard>
                <SectionHeader title="Account" />
                <AccountRows />
            </ScrollContent>
        </Screen>
    );
}
