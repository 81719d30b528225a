import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../common/Button';
import { Notice } from '../common/Notice';

/** Shows why the last attempt failed, since the field at fault may be scrolled out of view. */
export function SubmitButton({ label, variant = 'accent' }: Pick<ButtonProps, 'label' | 'variant'>): ReactNode {
    const { status, submitCount, errors, isSubmitting, submitForm } = useFormikContext();
    const hasFieldErrors = submitCount > 0 && Object.keys(errors).length > 0;
    const message: string | undefined = hasFieldErrors ? 'Check the fields marked in red.' : status;
    return (
        <>
            {message && <Notice tone="danger" message={message} />}
            <Button variant={variant} label={label} isLoading={isSubmitting} onPress={submitForm} />
        </>
    );
}
