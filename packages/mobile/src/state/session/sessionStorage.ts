import type { Schemas } from '@homestand/shared/api/types';
import AsyncStorage from '@react-native-async-storage/async-storage';
import type { SecureStorage } from '../../services/device/core';

const TOKEN_KEY = 'session.token';
const PROFILE_KEY = 'session.profile';

export interface StoredSession extends Readonly<Schemas['Session']> {
    readonly teamId: string | null;
}

export async function loadSession(secureStorage: SecureStorage): Promise<StoredSession | null> {
    const [token, profile] = await Promise.all([secureStorage.getItem(TOKEN_KEY), AsyncStorage.getItem(PROFILE_KEY)]);
    return token && profile ? { ...JSON.parse(profile), token } : null;
}

export async function saveSession(secureStorage: SecureStorage, { token, ...profile }: StoredSession): Promise<void> {
    await secureStorage.setItem(TOKEN_KEY, token);
    await AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(profile));
}

export async function removeSession(secureStorage: SecureStorage): Promise<void> {
    await AsyncStorage.removeItem(PROFILE_KEY);
    await secureStorage.removeItem(TOKEN_KEY);
}

/** Removes a deleted account's queues, which outlive a sign-out. Each has the user's id in its key. */
export async function removeUserQueues(userId: string): Promise<void> {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.includes(userId));
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
}
