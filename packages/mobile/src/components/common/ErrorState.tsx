import { hasErrorCode, isUnreachableError } from '@homestand/shared/api/client';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../services/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { navigateBack } from './ScreenHeader';

interface ErrorStateProps {
    error: unknown;
    onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
    if (hasErrorCode(error, 'NOT_FOUND')) {
        return (
            <EmptyState icon="delete-empty-outline" title="No longer here" message="It may have been deleted.">
                <Button variant="outline" label="Go back" onPress={navigateBack} />
            </EmptyState>
        );
    }
    const isUnreachable = isUnreachableError(error);
    return (
        <EmptyState
            icon={isUnreachable ? 'cloud-off-outline' : 'alert-circle-outline'}
            title={isUnreachable ? 'No connection' : 'That didn’t load'}
            message={getErrorMessage(error)}
        >
            <Button label="Try again" icon="refresh" onPress={onRetry} />
        </EmptyState>
    );
}
