import type { ReactNode } from 'react';
import { FormTextField } from '../forms/FormTextField';

export function PasswordField({ label = 'Password', isNew }: { label?: string; isNew?: boolean }): ReactNode {
    return (
        <FormTextField
            name="password"
            label={label}
            hint={isNew ? 'At least 8 characters.' : undefined}
            secureTextEntry
            autoCapitalize="none"
            autoComplete={isNew ? 'new-password' : 'current-password'}
            isLast
        />
    );
}
