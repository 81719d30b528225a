import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { QueryBoundary } from '../../../src/components/common/QueryBoundary';
import { Screen } from '../../../src/components/common/Screen';
import { GameDayPrefetch } from '../../../src/components/lineup/GameDayPrefetch';
import { useStackOptions } from '../../../src/components/navigation/useStackOptions';
import { useSession } from '../../../src/state/session/SessionProvider';
import { TeamContext } from '../../../src/state/teams/TeamContext';
import { useTeams } from '../../../src/state/teams/useTeams';

export default function TeamLayout(): ReactNode {
    const { teamId } = useSession();
    const teamsQuery = useTeams();
    const stackOptions = useStackOptions();
    const team = teamsQuery.data?.find(({ id }) => id === teamId);
    if (!team) {
        return (
            <Screen title="Homestand">
                <QueryBoundary query={teamsQuery}>{() => <Redirect href="/teams" />}</QueryBoundary>
            </Screen>
        );
    }
    return (
        <TeamContext value={team}>
            <GameDayPrefetch />
            <Portal.Host>
                <Stack screenOptions={stackOptions}>
                    <Stack.Screen name="(tabs)" />
                </Stack>
            </Portal.Host>
        </TeamContext>
    );
}
