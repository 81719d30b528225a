import { dehydrate, QueryClient, QueryObserver } from '@tanstack/react-query';
import { MAXIMUM_QUERY_CACHE_BYTE_COUNT, serializeQueryCache } from '../serializeQueryCache';

/** Two of these fit within the limit, and three do not. */
const LARGE_DATA = 'x'.repeat(MAXIMUM_QUERY_CACHE_BYTE_COUNT * 0.4);

/** Each query is newer than the one before it. */
function createQueryClient(dataByKey) {
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity, staleTime: Infinity } } });
    Object.entries(dataByKey).forEach(([key, data], index) => queryClient.setQueryData([key], data, { updatedAt: index + 1 }));
    return queryClient;
}

function listPersistedKeys(queryClient) {
    const json = serializeQueryCache(
        { timestamp: 0, buster: '', clientState: dehydrate(queryClient) },
        queryClient.getQueryCache()
    );
    return JSON.parse(json).clientState.queries.map(({ queryKey }) => queryKey[0]);
}

test('keeps every query of a cache within the limit', () => {
    expect(listPersistedKeys(createQueryClient({ teams: [], players: [] }))).toEqual(['teams', 'players']);
});

test('evicts the least recently fetched query', () => {
    const queryClient = createQueryClient({ oldest: LARGE_DATA, middle: LARGE_DATA, newest: LARGE_DATA });
    expect(listPersistedKeys(queryClient)).toEqual(['newest', 'middle']);
});

test('keeps an observed query in preference to a newer one', () => {
    const queryClient = createQueryClient({ oldest: LARGE_DATA, middle: LARGE_DATA, newest: LARGE_DATA });
    new QueryObserver(queryClient, { queryKey: ['oldest'] }).subscribe(jest.fn());
    expect(listPersistedKeys(queryClient)).toEqual(['oldest', 'newest']);
});

test('skips a query whose UTF-8 size alone exceeds the limit', () => {
    const queryClient = createQueryClient({ teams: [], oversized: '⚾'.repeat(MAXIMUM_QUERY_CACHE_BYTE_COUNT / 2) });
    expect(listPersistedKeys(queryClient)).toEqual(['teams']);
});
