import type { ApiClient } from '@homestand/shared/api/client';
import type { Schemas } from '@homestand/shared/api/types';
import { Platform } from 'react-native';
import { loadDeviceToken } from '../installationIds';

export async function registerDevice(api: ApiClient, prefs?: Schemas['NotificationPreferences']): Promise<void> {
    await api.PUT('/me/device', { body: { token: await loadDeviceToken(), platform: Platform.OS, prefs } });
}
