import { EVENT_TYPES } from '@homestand/shared/format/eventTitle';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { StaffOnlyScreen } from '../common/StaffOnlyScreen';
import { EventForm } from './EventForm';
import { createNewEventValues } from './eventFormValues';

export function NewEventScreen(): ReactNode {
    const { type } = useLocalSearchParams<{ type?: string }>();
    const team = useTeam();
    if (!useIsStaff()) return <StaffOnlyScreen title="New event" />;
    return <EventForm initialValues={createNewEventValues(team, EVENT_TYPES.find((candidate) => candidate === type) ?? 'game')} />;
}
