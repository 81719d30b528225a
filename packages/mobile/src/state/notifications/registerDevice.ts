import type { ApiClient } from '@homestand/shared/api/client';
import type { Schemas } from '@homestand/shared/api/types';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

const DEVICE_TOKEN_KEY = 'notifications.deviceToken';

/** Without a push vendor, the token is a random identifier of this installation. */
async function getDeviceToken(): Promise<string> {
    const storedToken = await AsyncStorage.getItem(DEVICE_TOKEN_KEY);
    if (storedToken) return storedToken;
    const token = randomUUID();
    await AsyncStorage.setItem(DEVICE_TOKEN_KEY, token);
    return token;
}

export async function registerDevice(api: ApiClient, prefs?: Schemas['NotificationPreferences']): Promise<void> {
    await api.PUT('/me/device', { body: { token: await getDeviceToken(), platform: Platform.OS, prefs } });
}
