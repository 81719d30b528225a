import { hasErrorCode } from '@homestand/shared/api/client';
import { phoneCodeRequestSchema, phoneSignInSchema, type PhoneSignInInput } from '@homestand/shared/schemas/account';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useApi } from '../../state/session/SessionProvider';
import { useStartSession } from '../../state/session/useStartSession';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { Form } from '../forms/Form';
import { FormTextField } from '../forms/FormTextField';
import { SubmitButton } from '../forms/SubmitButton';
import { formatContact } from '../members/formatContact';
import { AuthScreen } from './AuthScreen';
import { CODE_ERROR_FIELDS, CODE_ERROR_MESSAGES, CodeField, ResendCodeButton } from './VerificationCode';

function PhoneCodeStep({ phone, onChangeNumber }: { phone: string; onChangeNumber: () => void }): ReactNode {
    const api = useApi();
    const startSession = useStartSession();
    const [isNewAccount, setIsNewAccount] = useState(false);

    async function verifyCode(body: PhoneSignInInput): Promise<void> {
        try {
            await startSession(api.POST('/auth/code/verify', { body }));
        } catch (error) {
            if (!hasErrorCode(error, 'DISPLAY_NAME_REQUIRED')) throw error;
            setIsNewAccount(true);
        }
    }

    return (
        <AuthScreen title={isNewAccount ? 'Welcome to Homestand' : 'Check your texts'}>
            <Text isMuted>
                {isNewAccount ? 'Add the name your team will see.' : `We sent a code to ${formatContact({ email: null, phone })}.`}
            </Text>
            <Form
                initialValues={{ code: '', displayName: '' }}
                schema={phoneSignInSchema}
                convertValues={({ code, displayName }) => ({ phone, code, displayName: isNewAccount ? displayName : undefined })}
                errorMessages={CODE_ERROR_MESSAGES}
                errorFields={CODE_ERROR_FIELDS}
                onSubmit={async (body, { setTouched }) => {
                    await verifyCode(body);
                    await setTouched({}, false);
                }}
            >
                <CodeField isLast={!isNewAccount} />
                {isNewAccount && (
                    <FormTextField
                        name="displayName"
                        label="Your name"
                        autoComplete="name"
                        autoCapitalize="words"
                        autoFocus
                        isLast
                    />
                )}
                <SubmitButton label={isNewAccount ? 'Create account' : 'Sign in'} />
            </Form>
            <ResendCodeButton requestCode={() => api.POST('/auth/code/request', { body: { phone } })} />
            <Button variant="text" label="Use a different number" onPress={onChangeNumber} />
        </AuthScreen>
    );
}

export function PhoneSignInScreen(): ReactNode {
    const api = useApi();
    const [phone, setPhone] = useState('');
    const [isCodeSent, setIsCodeSent] = useState(false);
    if (isCodeSent) return <PhoneCodeStep phone={phone} onChangeNumber={() => setIsCodeSent(false)} />;
    return (
        <AuthScreen title="Sign in by text">
            <Form
                initialValues={{ phone }}
                schema={phoneCodeRequestSchema}
                errorMessages={{
                    ...CODE_ERROR_MESSAGES,
                    INVALID_PHONE: 'Enter the whole number, with its area code.',
                    PHONE_SIGN_IN_DISABLED: 'Sign-in by text isn’t available. Use your email instead.',
                }}
                errorFields={{ INVALID_PHONE: 'phone' }}
                onSubmit={async (body) => {
                    await api.POST('/auth/code/request', { body });
                    setPhone(body.phone);
                    setIsCodeSent(true);
                }}
            >
                <FormTextField
                    name="phone"
                    label="Mobile number"
                    hint="We’ll text you a code. No password needed."
                    inputMode="tel"
                    autoComplete="tel"
                    autoFocus
                    isLast
                />
                <SubmitButton label="Text me a code" />
            </Form>
            <Button variant="text" label="Use email instead" onPress={() => router.dismissTo('/sign-in')} />
        </AuthScreen>
    );
}
