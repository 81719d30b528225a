import type { ReactNode } from 'react';
import { FormTextField } from '../forms/FormTextField';

export function EmailField({ isLast }: { isLast?: boolean }): ReactNode {
    return (
        <FormTextField
            name="email"
            label="Email"
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
            isLast={isLast}
        />
    );
}
