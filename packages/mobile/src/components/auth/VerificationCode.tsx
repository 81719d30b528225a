import { VERIFICATION_CODE_LENGTH, VERIFICATION_CODE_LIFETIME_MINUTES } from '@homestand/shared/schemas/account';
import { useMutation } from '@tanstack/react-query';
import { useFormikContext } from 'formik';
import { useEffect, type ReactNode } from 'react';
import { useErrorToast, useToast } from '../../hooks/useToast';
import { Button } from '../common/Button';
import { FormTextField } from '../forms/FormTextField';
import { CODE_INPUT_STYLE } from './codeInputStyle';

export const CODE_ERROR_MESSAGES = {
    WRONG_CODE: 'That code isn’t right. Check it and try again.',
    CODE_EXPIRED: 'That code no longer works. Send a new one.',
    MAIL_UNAVAILABLE: 'We couldn’t send your code. Try again in a few minutes.',
    RATE_LIMITED: 'Too many codes for now. Try again in an hour.',
};

export const CODE_ERROR_FIELDS = { WRONG_CODE: 'code', CODE_EXPIRED: 'code' } as const;

/** As the last field, it submits the form once the code is complete, because iOS's number pad has no return key. */
export function CodeField({ isLast }: { isLast?: boolean }): ReactNode {
    const { values, submitForm } = useFormikContext<{ code: string }>();
    const digits = values.code.replace(/\D/g, '');
    useEffect(() => {
        if (isLast && digits.length === VERIFICATION_CODE_LENGTH) void submitForm();
    }, [isLast, digits, submitForm]);

    return (
        <FormTextField
            name="code"
            label="6-digit code"
            hint={`It works for ${VERIFICATION_CODE_LIFETIME_MINUTES} minutes.`}
            inputMode="numeric"
            autoComplete="one-time-code"
            style={CODE_INPUT_STYLE}
            autoFocus
            isLast={isLast}
        />
    );
}

export function ResendCodeButton({ requestCode }: { requestCode: () => Promise<unknown> }): ReactNode {
    const showToast = useToast();
    const { mutate, isPending } = useMutation({
        mutationFn: requestCode,
        onSuccess: () => showToast('A new code is on its way.'),
        onError: useErrorToast(CODE_ERROR_MESSAGES),
    });
    return <Button variant="outline" label="Send a new code" isLoading={isPending} onPress={() => mutate()} />;
}
