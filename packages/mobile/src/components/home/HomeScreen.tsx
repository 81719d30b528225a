import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTeam } from '../../state/teams/TeamContext';
import { Screen } from '../common/Screen';

export function HomeScreen(): ReactNode {
    const team = useTeam();
    return (
        <Screen
            title={team.name}
            subtitle={`${team.ageGroup} · ${team.seasonName}`}
            titleAction={{ label: `${team.name}, switch team`, onPress: () => router.push('/teams') }}
        />
    );
}
