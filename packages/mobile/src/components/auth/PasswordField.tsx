import { useState, type ReactNode } from 'react';
import { IconButton } from '../common/IconButton';
import { FormTextField } from '../forms/FormTextField';

export function PasswordField({ label = 'Password', isNew }: { label?: string; isNew?: boolean }): ReactNode {
    const [isVisible, setIsVisible] = useState(false);
    return (
        <FormTextField
            name="password"
            label={label}
            hint={isNew ? 'At least 8 characters.' : undefined}
            secureTextEntry={!isVisible}
            autoCorrect={false}
            autoCapitalize="none"
            autoComplete={isNew ? 'new-password' : 'current-password'}
            isLast
            trailing={
                <IconButton
                    icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
                    label={isVisible ? 'Hide password' : 'Show password'}
                    onPress={() => setIsVisible(!isVisible)}
                />
            }
        />
    );
}
