import { passwordResetRequestSchema, passwordResetSchema } from '@homestand/shared/schemas/account';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useApi } from '../../state/session/SessionProvider';
import { useStartSession } from '../../state/session/useStartSession';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { Form } from '../forms/Form';
import { SubmitButton } from '../forms/SubmitButton';
import { AuthScreen } from './AuthScreen';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { CODE_ERROR_FIELDS, CODE_ERROR_MESSAGES, CodeField, ResendCodeButton } from './VerificationCode';

function NewPasswordStep({ email, onChangeEmail }: { email: string; onChangeEmail: () => void }): ReactNode {
    const api = useApi();
    const startSession = useStartSession();
    return (
        <AuthScreen title="Check your email">
            <Text isMuted>If {email} has an account, a code is on its way.</Text>
            <Form
                initialValues={{ email, code: '', password: '' }}
                schema={passwordResetSchema}
                errorMessages={CODE_ERROR_MESSAGES}
                errorFields={CODE_ERROR_FIELDS}
                onSubmit={(body) => startSession(api.POST('/auth/password/reset', { body }))}
            >
                <CodeField />
                <PasswordField label="New password" isNew />
                <SubmitButton label="Save and sign in" />
            </Form>
            <ResendCodeButton requestCode={() => api.POST('/auth/password/request', { body: { email } })} />
            <Button variant="text" label="Use a different email" onPress={onChangeEmail} />
        </AuthScreen>
    );
}

export function PasswordResetScreen(): ReactNode {
    const api = useApi();
    const params = useLocalSearchParams<{ email?: string }>();
    const [email, setEmail] = useState(params.email ?? '');
    const [isCodeSent, setIsCodeSent] = useState(false);
    if (isCodeSent) return <NewPasswordStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
    return (
        <AuthScreen title="Reset your password">
            <Text isMuted>We’ll email you a code to set a new one.</Text>
            <Form
                initialValues={{ email }}
                schema={passwordResetRequestSchema}
                errorMessages={CODE_ERROR_MESSAGES}
                onSubmit={async (body) => {
                    await api.POST('/auth/password/request', { body });
                    setEmail(body.email);
                    setIsCodeSent(true);
                }}
            >
                <EmailField isLast />
                <SubmitButton label="Email me a code" />
            </Form>
            <Button variant="text" label="Back to sign in" onPress={() => router.dismissTo('/sign-in')} />
        </AuthScreen>
    );
}
