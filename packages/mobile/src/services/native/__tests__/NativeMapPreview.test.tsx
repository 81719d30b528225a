import { act, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { renderWithProviders } from '../../../../dev/testing/renderWithProviders';
import { LocationCard } from '../../../components/schedule/LocationCard';
import { MAP_LOAD_TIMEOUT_MS, NativeMapPreview } from '../NativeMapPreview';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));
jest.mock('react-native-maps', () => {
    const { View } = require('react-native');
    return {
        __esModule: true,
        default: (props) => <View testID="map" {...props} />,
        Marker: (props) => <View testID="marker" {...props} />,
        PROVIDER_GOOGLE: 'google',
    };
});

const LOCATION = { name: 'Riverside Park', address: '400 Riverside Dr', lat: 39.8403, lng: -89.6151 };

function renderLocation({ hasKey }) {
    Constants.expoConfig.extra.hasMapsKey = { ios: !hasKey, android: !hasKey, [Platform.OS]: hasKey };
    renderWithProviders(<LocationCard location={LOCATION} />, { MapPreview: NativeMapPreview });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('uses the Google provider', () => {
    renderLocation({ hasKey: true });
    expect(screen.getByTestId('map').props.provider).toBe('google');
});

test('centres on a marker at the saved coordinates', () => {
    renderLocation({ hasKey: true });
    const expectedCoordinate = { latitude: 39.8403, longitude: -89.6151 };
    expect(screen.getByTestId('marker').props.coordinate).toEqual(expectedCoordinate);
    expect(screen.getByTestId('map').props.region).toMatchObject(expectedCoordinate);
});

test('shows only the address without this platform’s key', () => {
    renderLocation({ hasKey: false });
    expect(screen.queryByTestId('map')).toBeNull();
    expect(screen.getByText(LOCATION.address)).toBeVisible();
});

test('shows only the address when the tiles do not load', () => {
    renderLocation({ hasKey: true });
    act(() => jest.advanceTimersByTime(MAP_LOAD_TIMEOUT_MS));
    expect(screen.queryByTestId('map')).toBeNull();
    expect(screen.getByText(LOCATION.address)).toBeVisible();
});

test('keeps a map that has loaded', () => {
    renderLocation({ hasKey: true });
    act(() => screen.getByTestId('map').props.onMapLoaded());
    act(() => jest.advanceTimersByTime(MAP_LOAD_TIMEOUT_MS));
    expect(screen.getByTestId('map')).toBeVisible();
});
