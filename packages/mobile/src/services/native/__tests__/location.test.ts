import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import { nativeLocationServices } from '../location';

jest.mock('../NativeMapPreview', () => ({}));
jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-location', () => ({
    Accuracy: { Low: 2, High: 4 },
    getForegroundPermissionsAsync: jest.fn(async () => ({ granted: false })),
    requestForegroundPermissionsAsync: jest.fn(),
    getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 30.1, longitude: -97.2 } })),
}));

beforeEach(() => jest.clearAllMocks());

test('checks the permission without prompting', async () => {
    expect(await nativeLocationServices.hasLocationPermission()).toBe(false);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('pins with a high-accuracy position', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
    expect(await nativeLocationServices.getPosition('precise')).toEqual({ lat: 30.1, lng: -97.2 });
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: Location.Accuracy.High });
});

test('gives no position when permission is denied', async () => {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await nativeLocationServices.getPosition('coarse')).toBeNull();
});

test('opens the platform’s maps app with an encoded destination', async () => {
    await nativeLocationServices.openDirections('5th & Main');
    const expectedUrls = { ios: 'https://maps.apple.com/?daddr=5th%20%26%20Main', android: 'geo:0,0?q=5th%20%26%20Main' };
    expect(Linking.openURL).toHaveBeenCalledWith(expectedUrls[Platform.OS]);
});
