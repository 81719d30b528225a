import { teamSettingsSchema } from '@homestand/shared/schemas/team';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToast } from '../../hooks/useToast';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { useSaveTeamSettings } from '../../state/teams/useTeams';
import { Button } from '../common/Button';
import type { Option } from '../common/Chip';
import { navigateBack } from '../common/ScreenHeader';
import { StaffOnlyScreen } from '../common/StaffOnlyScreen';
import { Form } from '../forms/Form';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormScreen } from '../forms/FormScreen';
import { TeamFields } from './TeamFields';

const TIME_ZONE_NAMES: Record<string, string> = {
    'America/New_York': 'Eastern',
    'America/Chicago': 'Central',
    'America/Denver': 'Mountain',
    'America/Phoenix': 'Arizona',
    'America/Los_Angeles': 'Pacific',
    'America/Anchorage': 'Alaska',
    'Pacific/Honolulu': 'Hawaii',
};

/** The US zones, plus the team's and the phone's, which are named after their city. */
function listTimeZoneOptions(teamTimeZone: string): Option<string>[] {
    const timeZones = new Set([...Object.keys(TIME_ZONE_NAMES), teamTimeZone, Intl.DateTimeFormat().resolvedOptions().timeZone]);
    return [...timeZones].map((value) => ({
        value,
        label: TIME_ZONE_NAMES[value] ?? value.replace(/.*\//, '').replace(/_/g, ' '),
    }));
}

export function TeamSettingsScreen(): ReactNode {
    const { name, ageGroup, timeZone, role } = useTeam();
    const showToast = useToast();
    const { mutateAsync: saveSettings } = useSaveTeamSettings();
    if (!useIsStaff()) return <StaffOnlyScreen title="Team settings" />;
    return (
        <Form
            initialValues={{ name, ageGroup, timeZone }}
            schema={teamSettingsSchema}
            onSubmit={async (settings) => {
                await saveSettings(settings);
                showToast('Team settings saved.');
                navigateBack();
            }}
        >
            <FormScreen title="Team settings" subtitle={name} submitLabel="Save settings">
                <TeamFields />
                <FormChoiceField
                    name="timeZone"
                    label="Time zone"
                    hint="Everyone sees event times in this zone."
                    options={listTimeZoneOptions(timeZone)}
                    columnCount={4}
                />
                {role === 'coach' && (
                    <Button
                        variant="danger"
                        icon="delete-outline"
                        label="Delete team"
                        onPress={() => router.push('/settings/delete-team')}
                    />
                )}
            </FormScreen>
        </Form>
    );
}
