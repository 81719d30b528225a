import type { LocationServices } from '../../src/services/device/location';
import { FakeMapPreview } from './FakeMapPreview';

export const fakeLocationServices: LocationServices = {
    MapPreview: FakeMapPreview,
    async hasLocationPermission() {
        return (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted';
    },
    getPosition: () =>
        new Promise((resolve, reject) => {
            navigator.geolocation.getCurrentPosition(
                ({ coords }) => resolve({ lat: coords.latitude, lng: coords.longitude }),
                (error) => (error.code === error.PERMISSION_DENIED ? resolve(null) : reject(new Error(error.message)))
            );
        }),
    async openDirections(destination) {
        window.open(`https://maps.apple.com/?daddr=${encodeURIComponent(destination)}`);
    },
};
