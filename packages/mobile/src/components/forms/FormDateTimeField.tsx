import { useField } from 'formik';
import type { ReactNode } from 'react';
import { useDeviceServices } from '../../services/device/context';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface FormDateTimeFieldProps extends Omit<FieldFrameProps, 'error'> {
    name: string;
    mode: 'date' | 'time';
}

/** The value is wall-clock text (`2027-04-17` or `17:30`). The form combines it with the team's time zone. */
export function FormDateTimeField({ name, mode, ...frameProps }: FormDateTimeFieldProps): ReactNode {
    const { DateTimePicker } = useDeviceServices();
    const [{ value }, meta, { setValue }] = useField<string>(name);
    return (
        <FieldFrame {...frameProps} error={meta.touched ? meta.error : undefined}>
            <DateTimePicker label={frameProps.label} mode={mode} value={value} onChange={setValue} />
        </FieldFrame>
    );
}
