import type { Schemas } from '@homestand/shared/api/types';
import { seasonInputSchema } from '@homestand/shared/schemas/season';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useSeasons, useUpdateSeason } from '../../state/seasons/useSeasons';
import { useIsStaff } from '../../state/teams/TeamContext';
import { EmptyState } from '../common/EmptyState';
import { SkeletonForm } from '../common/LoadingState';
import { QueryBoundary } from '../common/QueryBoundary';
import { Screen } from '../common/Screen';
import { navigateBack } from '../common/ScreenHeader';
import { StaffOnlyScreen } from '../common/StaffOnlyScreen';
import { Form } from '../forms/Form';
import { FormScreen } from '../forms/FormScreen';
import { SeasonFields } from './SeasonFields';

function EditSeasonForm({ season }: { season: Schemas['Season'] }): ReactNode {
    const updateSeason = useUpdateSeason(season.id);
    return (
        <Form
            initialValues={season}
            schema={seasonInputSchema}
            onSubmit={(input) => updateSeason.mutateAsync(input).then(navigateBack)}
        >
            <FormScreen title="Edit season" subtitle={season.name} submitLabel="Save season">
                <SeasonFields />
            </FormScreen>
        </Form>
    );
}

export function EditSeasonScreen(): ReactNode {
    const { id } = useLocalSearchParams<{ id: string }>();
    const seasonsQuery = useSeasons();
    const season = seasonsQuery.data?.find((candidate) => candidate.id === id);
    if (!useIsStaff()) return <StaffOnlyScreen title="Edit season" />;
    if (season) return <EditSeasonForm season={season} />;
    return (
        <Screen title="Edit season" hasBackButton>
            <QueryBoundary query={seasonsQuery} skeleton={<SkeletonForm fieldCount={2} />}>
                {() => (
                    <EmptyState icon="calendar-question" title="Season not found" message="Go back and pick one from the list." />
                )}
            </QueryBoundary>
        </Screen>
    );
}
