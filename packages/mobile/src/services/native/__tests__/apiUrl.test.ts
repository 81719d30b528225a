import Constants from 'expo-constants';
import { getApiUrl } from '../apiUrl';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));

beforeEach(() => {
    delete process.env.EXPO_PUBLIC_API_URL;
    delete process.env.EXPO_PUBLIC_API_PORT;
    Constants.expoConfig = { hostUri: 'laptop.test:8081' };
});

test('prefers EXPO_PUBLIC_API_URL and removes its trailing slash', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://homestand.test/';
    expect(getApiUrl()).toBe('https://homestand.test');
});

test('uses the host of the bundler in a development build', () => {
    expect(getApiUrl()).toBe('http://laptop.test:4000');
});

test('uses EXPO_PUBLIC_API_PORT in a development build', () => {
    process.env.EXPO_PUBLIC_API_PORT = '4100';
    expect(getApiUrl()).toBe('http://laptop.test:4100');
});

test('names the missing setting in a release build', () => {
    Constants.expoConfig = {};
    expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
});
