import type { QueryCache } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Android cannot read an AsyncStorage value over 2 MB, and a failed read discards the whole cache. */
export const MAXIMUM_QUERY_CACHE_BYTE_COUNT = 1_500_000;

type PersistedQuery = PersistedClient['clientState']['queries'][number];

function countBytes(text: string): number {
    return new TextEncoder().encode(text).length;
}

/** Keeps the queries that fit: those that a mounted component observes, then the most recently fetched. */
function selectQueriesWithinLimit(queries: PersistedQuery[], queryCache: QueryCache): PersistedQuery[] {
    const getPriority = ({ queryHash, state }: PersistedQuery): number =>
        queryCache.get(queryHash)?.isActive() ? Number.MAX_SAFE_INTEGER : state.dataUpdatedAt;
    const selectedQueries: PersistedQuery[] = [];
    let remainingByteCount = MAXIMUM_QUERY_CACHE_BYTE_COUNT;
    for (const query of [...queries].sort((first, second) => getPriority(second) - getPriority(first))) {
        const byteCount = countBytes(JSON.stringify(query));
        if (byteCount > remainingByteCount) continue;
        selectedQueries.push(query);
        remainingByteCount -= byteCount;
    }
    return selectedQueries;
}

/** Returns `client` as JSON, with at most `MAXIMUM_QUERY_CACHE_BYTE_COUNT` bytes of queries. */
export function serializeQueryCache(client: PersistedClient, queryCache: QueryCache): string {
    const json = JSON.stringify(client);
    if (countBytes(json) <= MAXIMUM_QUERY_CACHE_BYTE_COUNT) return json;
    const queries = selectQueriesWithinLimit(client.clientState.queries, queryCache);
    return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
