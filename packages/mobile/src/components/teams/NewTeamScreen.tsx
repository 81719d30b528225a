import { readData } from '@homestand/shared/api/client';
import { teamInputSchema } from '@homestand/shared/schemas/team';
import type { ReactNode } from 'react';
import { useApi } from '../../state/session/SessionProvider';
import { useOpenTeam } from '../../state/teams/useTeams';
import { Form } from '../forms/Form';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';
import { TeamFields } from './TeamFields';

const FIRST_FALL_MONTH_INDEX = 6;

function suggestSeasonName(today: Date): string {
    return `${today.getMonth() < FIRST_FALL_MONTH_INDEX ? 'Spring' : 'Fall'} ${today.getFullYear()}`;
}

export function NewTeamScreen(): ReactNode {
    const api = useApi();
    const openTeam = useOpenTeam();
    const { timeZone } = Intl.DateTimeFormat().resolvedOptions();
    return (
        <Form
            initialValues={{ name: '', ageGroup: null, seasonName: suggestSeasonName(new Date()), timeZone }}
            schema={teamInputSchema}
            onSubmit={async (body) => openTeam(await readData(api.POST('/teams', { body })))}
        >
            <FormScreen title="New team" submitLabel="Create team">
                <TeamFields />
                <FormTextField name="seasonName" label="Season" autoCapitalize="words" isLast />
            </FormScreen>
        </Form>
    );
}
