import { readData } from '@homestand/shared/api/client';
import { AGE_GROUPS } from '@homestand/shared/roster/ageGroups';
import { teamInputSchema } from '@homestand/shared/schemas/team';
import type { ReactNode } from 'react';
import { useApi } from '../../state/session/SessionProvider';
import { useOpenTeam } from '../../state/teams/useTeams';
import { Form } from '../forms/Form';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';

const AGE_GROUP_OPTIONS = AGE_GROUPS.map((value) => ({ value, label: value }));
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
                <FormTextField name="name" label="Team name" autoCapitalize="words" />
                <FormChoiceField
                    name="ageGroup"
                    label="Age group"
                    hint="Sets the usual game rules and pitch limits."
                    options={AGE_GROUP_OPTIONS}
                />
                <FormTextField name="seasonName" label="Season" autoCapitalize="words" isLast />
            </FormScreen>
        </Form>
    );
}
