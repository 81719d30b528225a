import { readData } from '@homestand/shared/api/client';
import { signInSchema } from '@homestand/shared/schemas/account';
import { spacing } from '@homestand/shared/theme/tokens';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useApi } from '../../state/session/SessionProvider';
import { useStartSession } from '../../state/session/useStartSession';
import { Button } from '../common/Button';
import { Form } from '../forms/Form';
import { SubmitButton } from '../forms/SubmitButton';
import { AuthScreen } from './AuthScreen';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

function ForgotPasswordButton(): ReactNode {
    const { email } = useFormikContext<{ email: string }>().values;
    return (
        <Button
            variant="text"
            label="Forgot your password?"
            style={styles.forgotPassword}
            onPress={() => router.push({ pathname: '/reset-password', params: { email } })}
        />
    );
}

export function SignInScreen(): ReactNode {
    const api = useApi();
    const startSession = useStartSession();
    const { data: methods } = useQuery({ queryKey: ['signInMethods'], queryFn: () => readData(api.GET('/auth/methods')) });
    return (
        <AuthScreen title="Sign in">
            <Form
                initialValues={{ email: '', password: '' }}
                schema={signInSchema}
                errorMessages={{
                    INVALID_CREDENTIALS: 'That email and password don’t match. Try again.',
                    RATE_LIMITED: 'Too many tries. Wait 15 minutes, or reset your password.',
                }}
                onSubmit={(body) => startSession(api.POST('/auth/login', { body }))}
            >
                <EmailField />
                <PasswordField />
                <ForgotPasswordButton />
                <SubmitButton label="Sign in" />
            </Form>
            <Button variant="outline" label="Create an account" onPress={() => router.push('/sign-up')} />
            {methods?.hasPhoneSignIn && (
                <Button variant="outline" icon="cellphone" label="Use my phone number" onPress={() => router.push('/phone')} />
            )}
        </AuthScreen>
    );
}

const styles = StyleSheet.create({
    forgotPassword: { alignSelf: 'flex-end', paddingHorizontal: 0, marginTop: -spacing.lg, marginBottom: -spacing.sm },
});
