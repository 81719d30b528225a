import { signUpSchema } from '@homestand/shared/schemas/account';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useApi } from '../../state/session/SessionProvider';
import { useStartSession } from '../../state/session/useStartSession';
import { Button } from '../common/Button';
import { Form } from '../forms/Form';
import { FormTextField } from '../forms/FormTextField';
import { SubmitButton } from '../forms/SubmitButton';
import { AuthScreen } from './AuthScreen';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

export function SignUpScreen(): ReactNode {
    const api = useApi();
    const startSession = useStartSession();
    return (
        <AuthScreen title="Create your account">
            <Form
                initialValues={{ displayName: '', email: '', password: '' }}
                schema={signUpSchema}
                errorMessages={{ DUPLICATE_EMAIL: 'This email already has an account. Sign in instead.' }}
                errorFields={{ DUPLICATE_EMAIL: 'email' }}
                onSubmit={(body) => startSession(api.POST('/auth/signup', { body }))}
            >
                <FormTextField name="displayName" label="Your name" autoComplete="name" autoCapitalize="words" />
                <EmailField />
                <PasswordField isNew />
                <SubmitButton label="Create account" />
            </Form>
            <Button variant="text" label="I already have an account" onPress={() => router.dismissTo('/sign-in')} />
        </AuthScreen>
    );
}
