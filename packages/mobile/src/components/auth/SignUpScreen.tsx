import { readData } from '@homestand/shared/api/client';
import { signUpSchema } from '@homestand/shared/schemas/account';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useSessionControls } from '../../state/session/SessionProvider';
import { Button } from '../common/Button';
import { Form } from '../forms/Form';
import { FormTextField } from '../forms/FormTextField';
import { SubmitButton } from '../forms/SubmitButton';
import { AuthScreen } from './AuthScreen';
import { EmailField } from './EmailField';

export function SignUpScreen(): ReactNode {
    const { api, setSession } = useSessionControls();
    return (
        <AuthScreen title="Create your account">
            <Form
                initialValues={{ displayName: '', email: '', password: '' }}
                schema={signUpSchema}
                errorMessages={{ DUPLICATE_EMAIL: 'This email already has an account. Sign in instead.' }}
                errorFields={{ DUPLICATE_EMAIL: 'email' }}
                onSubmit={async (body) => setSession({ ...(await readData(api.POST('/auth/signup', { body }))), teamId: null })}
            >
                <FormTextField name="displayName" label="Your name" autoComplete="name" autoCapitalize="words" />
                <EmailField />
                <FormTextField
                    name="password"
                    label="Password"
                    hint="At least 8 characters."
                    secureTextEntry
                    autoCapitalize="none"
                    autoComplete="new-password"
                    isLast
                />
                <SubmitButton label="Create account" />
            </Form>
            <Button variant="text" label="I already have an account" onPress={() => router.dismissTo('/sign-in')} />
        </AuthScreen>
    );
}
