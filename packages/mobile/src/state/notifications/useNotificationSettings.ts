import { readData } from '@homestand/shared/api/client';
import type { Schemas } from '@homestand/shared/api/types';
import { useMutation, useQuery, useQueryClient, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDeviceServices } from '../../services/device/context';
import type { NotificationPermission } from '../../services/device/notification';
import { useApi } from '../session/SessionProvider';
import { syncDeviceNotifications } from './deviceNotifications';
import { registerDevice } from './registerDevice';

const PERMISSION_KEY = ['notificationPermission'];
const PREFERENCES_KEY = ['notificationPreferences'];

type Preferences = Schemas['NotificationPreferences'];

/** Read again whenever the app returns from the phone's settings. */
export function useNotificationPermission(): NotificationPermission | undefined {
    const { notifier } = useDeviceServices();
    return useQuery({
        queryKey: PERMISSION_KEY,
        queryFn: () => notifier.getPermission(),
        staleTime: 0,
        meta: { isPersisted: false },
    }).data;
}

export function useRequestNotificationPermission(): () => Promise<void> {
    const { notifier } = useDeviceServices();
    const queryClient = useQueryClient();
    return useCallback(async () => {
        await notifier.requestPermission();
        await queryClient.invalidateQueries({ queryKey: PERMISSION_KEY });
    }, [notifier, queryClient]);
}

export function useNotificationPreferences(): UseQueryResult<Preferences> {
    const api = useApi();
    return useQuery({ queryKey: PREFERENCES_KEY, queryFn: () => readData(api.GET('/me/notifications/preferences')) });
}

export function useSaveNotificationPreferences(): UseMutationResult<void, Error, Preferences> {
    const api = useApi();
    const { notifier } = useDeviceServices();
    const queryClient = useQueryClient();
    return useMutation({
        scope: { id: 'notificationPreferences' },
        async mutationFn(preferences) {
            await registerDevice(api, preferences);
            queryClient.setQueryData(PREFERENCES_KEY, preferences);
            await syncDeviceNotifications(api, notifier);
        },
    });
}
