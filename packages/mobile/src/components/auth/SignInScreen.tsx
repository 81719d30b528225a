import { readData } from '@homestand/shared/api/client';
import { signInSchema } from '@homestand/shared/schemas/account';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSessionControls } from '../../state/session/SessionProvider';
import { Button } from '../common/Button';
import { Form } from '../forms/Form';
import { FormTextField } from '../forms/FormTextField';
import { SubmitButton } from '../forms/SubmitButton';
import { AuthScreen } from './AuthScreen';
import { EmailField } from './EmailField';

export function SignInScreen(): ReactNode {
    const { api, setSession } = useSessionControls();
    return (
        <AuthScreen title="Sign in">
            <Form
                initialValues={{ email: '', password: '' }}
                schema={signInSchema}
                errorMessages={{ INVALID_CREDENTIALS: 'That email and password don’t match. Try again.' }}
                onSubmit={async (body) => setSession({ ...(await readData(api.POST('/auth/login', { body }))), teamId: null })}
            >
                <EmailField />
                <FormTextField
                    name="password"
                    label="Password"
                    secureTextEntry
                    autoCapitalize="none"
                    autoComplete="current-password"
                    isLast
                />
                <SubmitButton label="Sign in" />
            </Form>
            <Button variant="outline" label="Create an account" onPress={() => router.push('/sign-up')} />
        </AuthScreen>
    );
}
