import { useField, useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { TextInput, type TextInputProps } from './TextInput';

interface FormTextFieldProps extends TextInputProps, Omit<FieldFrameProps, 'error'> {
    name: string;
    /** The keyboard's return key submits the form. */
    isLast?: boolean;
}

export function FormTextField({ name, label, hint, flex, isLast, ...inputProps }: FormTextFieldProps): ReactNode {
    const [{ value }, meta, { setValue }] = useField<string>(name);
    const { submitForm } = useFormikContext();
    const error = meta.touched ? meta.error : undefined;
    const submitProps = isLast ? ({ returnKeyType: 'go', onSubmitEditing: submitForm } as const) : {};
    return (
        <FieldFrame label={label} hint={hint} error={error} flex={flex}>
            <TextInput
                label={label}
                isInvalid={Boolean(error)}
                value={value}
                onChangeText={setValue}
                {...submitProps}
                {...inputProps}
            />
        </FieldFrame>
    );
}
