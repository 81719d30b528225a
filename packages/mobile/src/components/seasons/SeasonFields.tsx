import type { ReactNode } from 'react';
import { FieldRow } from '../forms/FieldFrame';
import { FormDateTimeField } from '../forms/FormDateTimeField';
import { FormTextField } from '../forms/FormTextField';

export function SeasonFields(): ReactNode {
    return (
        <>
            <FormTextField name="name" label="Season name" placeholder="Fall ball" autoCapitalize="words" autoComplete="off" />
            <FieldRow>
                <FormDateTimeField name="startDate" label="First day" mode="date" flex={1} />
                <FormDateTimeField name="endDate" label="Last day" mode="date" flex={1} />
            </FieldRow>
        </>
    );
}
