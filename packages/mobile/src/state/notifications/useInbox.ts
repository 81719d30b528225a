import { readData } from '@homestand/shared/api/client';
import type { Schemas } from '@homestand/shared/api/types';
import {
    useInfiniteQuery,
    useMutation,
    useQueryClient,
    type InfiniteData,
    type QueryClient,
    type UseInfiniteQueryResult,
    type UseMutationResult,
} from '@tanstack/react-query';
import { useDeviceServices } from '../../services/device/context';
import { useApi } from '../session/SessionProvider';

export const INBOX_KEY = ['inbox'];

/** The notifications of all the user's teams, newest first. */
export function useInbox(): UseInfiniteQueryResult<InfiniteData<Schemas['InboxPage']>> {
    const api = useApi();
    return useInfiniteQuery({
        queryKey: INBOX_KEY,
        queryFn: ({ pageParam: cursor }) => readData(api.GET('/me/notifications', { params: { query: { cursor } } })),
        initialPageParam: undefined as number | undefined,
        getNextPageParam: ({ nextCursor }) => nextCursor,
    });
}

export function useUnreadCount(): number {
    return useInbox().data?.pages[0]?.unreadCount ?? 0;
}

/** Cancels first, because invalidation would otherwise reuse a first request that began before the change. */
export async function refreshInbox(queryClient: QueryClient): Promise<void> {
    await queryClient.cancelQueries({ queryKey: INBOX_KEY });
    await queryClient.invalidateQueries({ queryKey: INBOX_KEY });
}

/** Marks the notification with `id` as read, or all of them without it. */
export function useMarkRead(): UseMutationResult<void, Error, { id?: string }> {
    const api = useApi();
    const { notifier } = useDeviceServices();
    const queryClient = useQueryClient();
    return useMutation({
        async mutationFn(body) {
            const { unreadCount } = await readData(api.POST('/me/notifications/read', { body }));
            await Promise.all([notifier.setBadgeCount(unreadCount), refreshInbox(queryClient)]);
        },
    });
}
