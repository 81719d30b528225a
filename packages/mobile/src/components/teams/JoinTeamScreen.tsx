import { readData } from '@homestand/shared/api/client';
import { joinTeamSchema } from '@homestand/shared/schemas/team';
import type { ReactNode } from 'react';
import { useApi } from '../../state/session/SessionProvider';
import { useOpenTeam } from '../../state/teams/useTeams';
import { CODE_INPUT_STYLE } from '../auth/codeInputStyle';
import { Form } from '../forms/Form';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';

export function JoinTeamScreen(): ReactNode {
    const api = useApi();
    const openTeam = useOpenTeam();
    return (
        <Form
            initialValues={{ joinCode: '' }}
            schema={joinTeamSchema}
            errorMessages={{ UNKNOWN_JOIN_CODE: 'No team has this code. Check it with your coach.' }}
            errorFields={{ UNKNOWN_JOIN_CODE: 'joinCode' }}
            onSubmit={async (body) => openTeam(await readData(api.POST('/teams/join', { body })))}
        >
            <FormScreen title="Join a team" submitLabel="Join team">
                <FormTextField
                    name="joinCode"
                    label="Invite code"
                    hint="Six letters and numbers, from your coach."
                    autoCapitalize="characters"
                    autoCorrect={false}
                    style={CODE_INPUT_STYLE}
                    autoFocus
                    isLast
                />
            </FormScreen>
        </Form>
    );
}
