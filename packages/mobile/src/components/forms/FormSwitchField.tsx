import { useField } from 'formik';
import type { ReactNode } from 'react';
import { SwitchRow } from '../common/SwitchRow';

interface FormSwitchFieldProps {
    name: string;
    label: string;
    hint?: string;
}

export function FormSwitchField({ name, label, hint }: FormSwitchFieldProps): ReactNode {
    const [{ value }, , { setValue }] = useField<boolean>(name);
    return <SwitchRow title={label} subtitle={hint} value={value} onChange={setValue} />;
}
