import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useDeviceServices } from '../../services/device/context';
import { useRealtime, useSocketEvent } from '../realtime/RealtimeProvider';
import { useApi, useSession } from '../session/SessionProvider';
import { useTeams } from '../teams/useTeams';
import { syncDeviceNotifications } from './deviceNotifications';
import { registerDevice } from './registerDevice';
import { refreshInbox } from './useInbox';
import { useNotificationPermission, useRequestNotificationPermission } from './useNotificationSettings';
import { useOpenNotification } from './useOpenNotification';

const HAS_PROMPTED_KEY = 'notifications.hasPrompted';

/** Each step of delivery is repeated at the next start, connection or team change, and the inbox holds what was missed. */
function ignoreFailure(): void {}

/** Asks once for each installation, when the user first has a team to hear from. */
function usePermissionPrompt(): void {
    const { notifier } = useDeviceServices();
    const requestPermission = useRequestNotificationPermission();
    const hasTeam = useSession().teamId !== null;
    useEffect(() => {
        async function enableNotifications(): Promise<void> {
            // Android shows its dialog only after a channel exists.
            await notifier.enableDelivery();
            if (await AsyncStorage.getItem(HAS_PROMPTED_KEY)) return;
            await AsyncStorage.setItem(HAS_PROMPTED_KEY, 'true');
            await requestPermission();
        }
        if (hasTeam) enableNotifications().catch(ignoreFailure);
    }, [hasTeam, notifier, requestPermission]);
}

function useNotificationTaps(): void {
    const { notifier } = useDeviceServices();
    const openNotification = useEffectEvent(useOpenNotification());
    const hasTeamList = useTeams().data !== undefined;
    useEffect(() => {
        if (hasTeamList) return notifier.subscribeToTaps((target) => openNotification(target));
    }, [hasTeamList, notifier]);
}

/** Keeps the phone's notifications and reminders current while a user is signed in. */
export function useNotificationDelivery(): void {
    const api = useApi();
    const { notifier } = useDeviceServices();
    const queryClient = useQueryClient();
    const isConnected = useRealtime().status === 'connected';
    const permission = useNotificationPermission();
    const syncDevice = useCallback(() => void syncDeviceNotifications(api, notifier).catch(ignoreFailure), [api, notifier]);

    useEffect(() => {
        if (!isConnected) return;
        registerDevice(api).catch(ignoreFailure);
        void refreshInbox(queryClient);
    }, [api, isConnected, queryClient]);
    useEffect(() => {
        if (permission) syncDevice();
    }, [syncDevice, permission, isConnected]);
    useEffect(() => focusManager.subscribe((isFocused) => isFocused && syncDevice()), [syncDevice]);

    // The author of a schedule change gets no notification, but their reminders must follow it.
    useSocketEvent('team:changed', syncDevice);
    useSocketEvent('notification:new', () => {
        syncDevice();
        void refreshInbox(queryClient);
    });

    usePermissionPrompt();
    useNotificationTaps();
}
