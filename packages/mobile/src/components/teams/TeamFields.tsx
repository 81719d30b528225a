import { AGE_GROUPS } from '@homestand/shared/roster/ageGroups';
import type { ReactNode } from 'react';
import { FormChoiceField } from '../forms/FormChoiceField';
import { FormTextField } from '../forms/FormTextField';

const AGE_GROUP_OPTIONS = AGE_GROUPS.map((value) => ({ value, label: value }));

export function TeamFields(): ReactNode {
    return (
        <>
            <FormTextField name="name" label="Team name" autoCapitalize="words" />
            <FormChoiceField
                name="ageGroup"
                label="Age group"
                hint="Sets the usual game rules and pitch limits."
                options={AGE_GROUP_OPTIONS}
                columnCount={6}
            />
        </>
    );
}
