import * as Linking from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { LocationServices } from '../device/location';
import { NativeMapPreview } from './NativeMapPreview';

const ACCURACIES = { coarse: Location.Accuracy.Low, precise: Location.Accuracy.High };

export const nativeLocationServices: LocationServices = {
    MapPreview: NativeMapPreview,
    async hasLocationPermission() {
        return (await Location.getForegroundPermissionsAsync()).granted;
    },
    async getPosition(accuracy) {
        if (!(await Location.requestForegroundPermissionsAsync()).granted) return null;
        const { coords } = await Location.getCurrentPositionAsync({ accuracy: ACCURACIES[accuracy] });
        return { lat: coords.latitude, lng: coords.longitude };
    },
    async openDirections(destination) {
        const urlPrefix = Platform.OS === 'ios' ? 'https://maps.apple.com/?daddr=' : 'geo:0,0?q=';
        await Linking.openURL(urlPrefix + encodeURIComponent(destination));
    },
};
