import type { Schemas } from '@homestand/shared/api/types';
import type { ReactNode } from 'react';
import { useErrorToast } from '../../hooks/useToast';
import { useNotificationPreferences, useSaveNotificationPreferences } from '../../state/notifications/useNotificationSettings';
import { RowCard } from '../common/Card';
import { SkeletonRows } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { ScrollContent } from '../common/ScrollContent';
import { SwitchRow } from '../common/SwitchRow';
import { Text } from '../common/Text';
import { PermissionNotice } from './PermissionNotice';

type Preferences = Schemas['NotificationPreferences'];

const PREFERENCE_ROWS: { name: keyof Preferences; title: string; subtitle: string }[] = [
    { name: 'reminders', title: 'Event reminders', subtitle: '2 hours before each game, practice or event' },
    {
        name: 'changes',
        title: 'Schedule changes',
        subtitle: 'New, changed and cancelled events. Within 48 hours, also by email or text',
    },
    { name: 'media', title: 'Photos and videos', subtitle: 'When someone shares new ones' },
];

function PreferenceSwitches({ savedPreferences }: { savedPreferences: Preferences }): ReactNode {
    const { mutate, isPending, variables } = useSaveNotificationPreferences();
    const onError = useErrorToast();
    const preferences = isPending ? variables : savedPreferences;
    return (
        <RowCard>
            {PREFERENCE_ROWS.map(({ name, ...labels }) => (
                <SwitchRow
                    key={name}
                    {...labels}
                    value={preferences[name]}
                    onChange={(value) => mutate({ ...preferences, [name]: value }, { onError })}
                />
            ))}
        </RowCard>
    );
}

export function NotificationSettingsScreen(): ReactNode {
    return (
        <Screen title="Notifications" subtitle="For all your teams" hasBackButton>
            <QueryBoundary query={useNotificationPreferences()} skeleton={<SkeletonRows rowCount={PREFERENCE_ROWS.length} />}>
                {(preferences) => (
                    <ScrollContent>
                        <PermissionNotice />
                        <PreferenceSwitches savedPreferences={preferences} />
                        <Text variant="caption" isMuted>
                            Anything you turn off still appears quietly in your inbox. Messages from coaches always come through.
                        </Text>
                    </ScrollContent>
                )}
            </QueryBoundary>
        </Screen>
    );
}
