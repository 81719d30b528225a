import type { Schemas } from '@homestand/shared/api/types';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSession } from '../../state/session/SessionProvider';
import { TeamContext } from '../../state/teams/TeamContext';
import { useRequestedTeamSwitch } from '../../state/teams/teamSwitch';
import { useTeams } from '../../state/teams/useTeams';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { SkeletonRows } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { HeaderButton } from '../common/ScreenHeader';
import { ScrollContent } from '../common/ScrollContent';
import { TeamCard } from './TeamCard';

function TeamActions({ hasTeams = false }: { hasTeams?: boolean }): ReactNode {
    return (
        <>
            <Button
                label="Create team"
                variant={hasTeams ? 'outline' : 'primary'}
                icon="plus"
                onPress={() => router.push('/teams/new')}
            />
            <Button label="Join with code" variant="outline" onPress={() => router.push('/teams/join')} />
        </>
    );
}

function TeamList({ teams }: { teams: Schemas['Team'][] }): ReactNode {
    const selectedTeamId = useSession().teamId;
    if (teams.length === 0) {
        return (
            <EmptyState title="Get on the field" message="Coaches create the team. Parents join with the code from their coach.">
                <TeamActions />
            </EmptyState>
        );
    }
    return (
        <>
            {teams.map((team) => (
                <TeamContext key={team.id} value={team}>
                    <TeamCard isCurrent={teams.length > 1 && team.id === selectedTeamId} />
                </TeamContext>
            ))}
            <TeamActions hasTeams />
        </>
    );
}

export function TeamPickerScreen(): ReactNode {
    const { user } = useSession();
    useRequestedTeamSwitch();
    return (
        <Screen
            title="Your teams"
            subtitle={user.displayName}
            hasBackButton={router.canGoBack()}
            headerRight={<HeaderButton icon="account-circle-outline" label="Account" onPress={() => router.push('/account')} />}
        >
            <QueryBoundary query={useTeams()} skeleton={<SkeletonRows rowCount={2} />}>
                {(teams) => (
                    <ScrollContent>
                        <TeamList teams={teams} />
                    </ScrollContent>
                )}
            </QueryBoundary>
        </Screen>
    );
}
