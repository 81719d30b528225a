import { ROLE_NAMES } from '@homestand/shared/roster/roles';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '../../state/session/SessionProvider';
import { useOpenTeam, useTeams } from '../../state/teams/useTeams';
import { Button } from '../common/Button';
import { RowCard } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { JerseyBadge } from '../common/JerseyBadge';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { HeaderButton } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';

function TeamActions({ hasTeams = false }: { hasTeams?: boolean }): ReactNode {
    return (
        <>
            <Button
                label="Create team"
                variant={hasTeams ? 'outline' : 'accent'}
                icon="plus"
                onPress={() => router.push('/teams/new')}
            />
            <Button label="Join with code" variant="outline" onPress={() => router.push('/teams/join')} />
        </>
    );
}

export function TeamPickerScreen(): ReactNode {
    const { user, teamId } = useSession();
    const openTeam = useOpenTeam();
    return (
        <Screen
            title="Your teams"
            subtitle={user.displayName}
            hasBackButton={router.canGoBack()}
            headerRight={<HeaderButton icon="account-circle-outline" label="Account" onPress={() => router.push('/account')} />}
        >
            <QueryBoundary query={useTeams()}>
                {(teams) => (
                    <ScrollContent>
                        {teams.length === 0 ? (
                            <EmptyState
                                title="Get on the field"
                                message="Coaching? Create your team. A parent? Join with the code from your coach."
                            >
                                <TeamActions />
                            </EmptyState>
                        ) : (
                            <>
                                <RowCard>
                                    {teams.map((team) => (
                                        <ListRow
                                            key={team.id}
                                            leading={<JerseyBadge jersey={team.ageGroup} />}
                                            title={team.name}
                                            subtitle={`${team.seasonName} · ${ROLE_NAMES[team.role]}`}
                                            trailing={
                                                teams.length > 1 && team.id === teamId ? (
                                                    <Pill tone="success" icon="check" label="Current" />
                                                ) : undefined
                                            }
                                            onPress={() => openTeam(team)}
                                        />
                                    ))}
                                </RowCard>
                                <TeamActions hasTeams />
                            </>
                        )}
                    </ScrollContent>
                )}
            </QueryBoundary>
        </Screen>
    );
}
