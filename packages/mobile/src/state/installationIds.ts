import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

/** Returns the random id stored under `storageKey`, creating it on first use. It outlives a sign-out. */
async function loadOrCreateId(storageKey: string): Promise<string> {
    const storedId = await AsyncStorage.getItem(storageKey);
    if (storedId) return storedId;
    const id = randomUUID();
    await AsyncStorage.setItem(storageKey, id);
    return id;
}

/** Identifies the holder of a scorer lock. */
export function loadDeviceId(): Promise<string> {
    return loadOrCreateId('deviceId');
}

/** Identifies this installation's notification registration, in place of a push vendor's token. */
export function loadDeviceToken(): Promise<string> {
    return loadOrCreateId('notifications.deviceToken');
}
