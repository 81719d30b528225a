import { isUnreachableError } from '@homestand/shared/api/client';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../services/errorMessages';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
    error: unknown;
    onRetry: () => void;
}

export function ErrorState({ error, onRetry }: ErrorStateProps): ReactNode {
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
