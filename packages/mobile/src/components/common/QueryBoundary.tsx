import { hasErrorCode } from '@homestand/shared/api/client';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryBoundaryProps<Data> {
    query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch(): unknown };
    skeleton?: ReactNode;
    children: (data: Data) => ReactNode;
}

/** One tap retries every failed query on screen, because a lost connection fails them together. */
function QueryError({ error, refetch }: { error: Error; refetch: () => unknown }): ReactNode {
    const queryClient = useQueryClient();
    function retryQueries(): void {
        refetch();
        void queryClient.refetchQueries(
            { type: 'active', predicate: ({ state }) => state.status === 'error' },
            { cancelRefetch: false }
        );
    }
    return <ErrorState error={error} onRetry={retryQueries} />;
}

/** Shows cached data when there is any, unless the server says that it was deleted. Otherwise shows the error or the skeleton. */
export function QueryBoundary<Data>({ query, skeleton, children }: QueryBoundaryProps<Data>): ReactNode {
    const { data, error } = query;
    if (data !== undefined && !hasErrorCode(error, 'NOT_FOUND')) return children(data);
    if (error) return <QueryError error={error} refetch={query.refetch} />;
    return <LoadingState>{skeleton}</LoadingState>;
}
