import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useEvent } from '../../state/schedule/useEvents';
import { useIsStaff, useTeam } from '../../state/teams/TeamContext';
import { SkeletonForm } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { StaffOnlyScreen } from '../common/StaffOnlyScreen';
import { EventForm } from './EventForm';
import { createEditEventValues } from './eventFormValues';

export function EditEventScreen(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const team = useTeam();
    const eventQuery = useEvent(id);
    if (!useIsStaff()) return <StaffOnlyScreen title="Edit event" />;
    if (eventQuery.data) return <EventForm event={eventQuery.data} initialValues={createEditEventValues(team, eventQuery.data)} />;
    return (
        <Screen title="Edit event" hasBackButton>
            <QueryBoundary query={eventQuery} skeleton={<SkeletonForm fieldCount={6} />}>
                {() => null}
            </QueryBoundary>
        </Screen>
    );
}
