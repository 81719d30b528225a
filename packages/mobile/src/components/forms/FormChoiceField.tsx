import { useField } from 'formik';
import type { ReactNode } from 'react';
import { ChipGroup, type Option } from '../common/Chip';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';

interface FormChoiceFieldProps<Value> extends Omit<FieldFrameProps, 'error'> {
    name: string;
    options: readonly Option<Value>[];
    columnCount?: number;
    isSingleRow?: boolean;
}

export function FormChoiceField<Value>({
    name,
    options,
    columnCount,
    isSingleRow,
    ...frameProps
}: FormChoiceFieldProps<Value>): ReactNode {
    const [{ value }, meta, { setValue }] = useField<Value>(name);
    return (
        <FieldFrame {...frameProps} error={meta.touched ? meta.error : undefined}>
            <ChipGroup
                label={frameProps.label}
                options={options}
                columnCount={columnCount}
                isSingleRow={isSingleRow}
                value={value}
                onChange={setValue}
            />
        </FieldFrame>
    );
}
