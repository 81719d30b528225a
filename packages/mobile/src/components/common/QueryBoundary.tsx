import { hasErrorCode } from '@homestand/shared/api/client';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryBoundaryProps<Data> {
    query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };
    skeleton?: ReactNode;
    children: (data: Data) => ReactNode;
}

/** Shows cached data when there is any, unless the server says that it was deleted. Otherwise shows the error or the skeleton. */
export function QueryBoundary<Data>({ query, skeleton, children }: QueryBoundaryProps<Data>): ReactNode {
    const { data, error } = query;
    if (data !== undefined && !hasErrorCode(error, 'NOT_FOUND')) return children(data);
    if (error) return <ErrorState error={error} onRetry={() => query.refetch()} />;
    return <LoadingState>{skeleton}</LoadingState>;
}
