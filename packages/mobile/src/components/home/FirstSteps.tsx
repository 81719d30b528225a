import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useAppTheme } from '../../styles/theme';
import { RowCard } from '../common/Card';
import { Icon, type IconName } from '../common/Icon';
import { ListRow } from '../common/ListRow';
import { SectionHeader } from '../common/SectionHeader';

interface FirstStepsProps {
    playerCount: number;
    hasGames: boolean;
    hasMembers: boolean;
}

interface Step {
    title: string;
    subtitle: string;
    icon: IconName;
    path: string;
    isDone: boolean;
}

const MINIMUM_LINEUP_SIZE = 8;

/** A new team's checklist. It disappears once every step is done. */
export function FirstSteps({ playerCount, hasGames, hasMembers }: FirstStepsProps): ReactNode {
    const { colors } = useAppTheme();
    const steps: Step[] = [
        {
            title: playerCount === 0 ? 'Add your first player' : 'Fill your roster',
            subtitle: playerCount === 0 ? 'Type or import your roster' : `${playerCount} so far`,
            icon: 'account-plus-outline',
            path: '/roster',
            isDone: playerCount >= MINIMUM_LINEUP_SIZE,
        },
        {
            title: 'Put a game on the schedule',
            subtitle: 'Or import the league’s calendar',
            icon: 'calendar-plus',
            path: '/schedule',
            isDone: hasGames,
        },
        {
            title: 'Invite the parents',
            subtitle: 'They join with a short code',
            icon: 'email-outline',
            path: '/members',
            isDone: hasMembers,
        },
    ];
    if (steps.every(({ isDone }) => isDone)) return null;
    return (
        <>
            <SectionHeader title="Get your team ready" />
            <RowCard>
                {steps.map(({ title, subtitle, icon, path, isDone }) => (
                    <ListRow
                        key={path}
                        leading={
                            <Icon
                                name={isDone ? 'check-circle' : icon}
                                size={26}
                                color={isDone ? colors.successText : colors.text}
                            />
                        }
                        title={title}
                        subtitle={isDone ? 'Done' : subtitle}
                        onPress={() => router.navigate(path)}
                    />
                ))}
            </RowCard>
        </>
    );
}
