import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { loadSession, removeSession, saveSession } from '../../../state/session/sessionStorage';
import { nativeSecureStorage } from '../secureStorage';

jest.mock('expo-secure-store', () => {
    const values = new Map();
    return {
        AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlockThisDeviceOnly',
        getItemAsync: async (key) => values.get(key) ?? null,
        setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
        deleteItemAsync: async (key) => values.delete(key),
    };
});

const session = { token: 'bearer-token', user: { id: 'user-1', displayName: 'Dana Reyes' }, teamId: null };

beforeEach(() => saveSession(nativeSecureStorage, session));

test('restores a saved session', async () => {
    expect(await loadSession(nativeSecureStorage)).toEqual(session);
});

test('stores the token so that a background task can read it on a locked phone', () => {
    const expectedOptions = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session.token', session.token, expectedOptions);
});

test('keeps the token out of AsyncStorage', async () => {
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(session.token);
});

test('ignores a token that the keychain kept through a reinstall', async () => {
    await AsyncStorage.clear();
    expect(await loadSession(nativeSecureStorage)).toBeNull();
});

test('removing the session deletes the token', async () => {
    await removeSession(nativeSecureStorage);
    expect(await nativeSecureStorage.getItem('session.token')).toBeNull();
});
