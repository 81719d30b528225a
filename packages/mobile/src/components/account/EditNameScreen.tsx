import { readData } from '@homestand/shared/api/client';
import { profileInputSchema } from '@homestand/shared/schemas/account';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useSession, useSessionControls } from '../../state/session/SessionProvider';
import { navigateBack } from '../common/ScreenHeader';
import { Form } from '../forms/Form';
import { FormScreen } from '../forms/FormScreen';
import { FormTextField } from '../forms/FormTextField';

export function EditNameScreen(): ReactNode {
    const session = useSession();
    const { api, setSession } = useSessionControls();
    const queryClient = useQueryClient();
    return (
        <Form
            initialValues={{ displayName: session.user.displayName }}
            schema={profileInputSchema}
            onSubmit={async (body) => {
                await setSession({ ...session, user: await readData(api.PUT('/me', { body })) });
                void queryClient.invalidateQueries();
                navigateBack();
            }}
        >
            <FormScreen title="Profile" submitLabel="Save name">
                <FormTextField
                    name="displayName"
                    label="Your name"
                    hint="Everyone on your teams sees it."
                    autoComplete="name"
                    autoCapitalize="words"
                    isLast
                />
            </FormScreen>
        </Form>
    );
}
