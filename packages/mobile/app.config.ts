import type { ExpoConfig } from 'expo/config';
import { withGradleProperties, type ConfigPlugin } from 'expo/config-plugins';

const NAVY = '#0B1F3A';
const AMBER = '#F5A623';
const ASYNC_STORAGE_LIMIT_MB = 100;
const CAMERA_PERMISSION = 'Homestand uses the camera for team photos, videos and live games.';
const MICROPHONE_PERMISSION = 'Homestand uses the microphone for the sound of team videos and live games.';
const capturePermissions = { cameraPermission: CAMERA_PERMISSION, microphonePermission: MICROPHONE_PERMISSION };

const GOOGLE_MAPS_ANDROID_KEY = process.env.GOOGLE_MAPS_ANDROID_KEY;
const GOOGLE_MAPS_IOS_KEY = process.env.GOOGLE_MAPS_IOS_KEY;

/** AsyncStorage refuses writes past 6 MB on Android by default, and queued plays share that space with the caches. */
const withAsyncStorageLimit: ConfigPlugin = (baseConfig) =>
    withGradleProperties(baseConfig, (gradleConfig) => {
        const key = 'AsyncStorage_db_size_in_MB';
        gradleConfig.modResults = gradleConfig.modResults.filter((item) => item.type !== 'property' || item.key !== key);
        gradleConfig.modResults.push({ type: 'property', key, value: String(ASYNC_STORAGE_LIMIT_MB) });
        return gradleConfig;
    });

const config: ExpoConfig = {
    name: 'Homestand',
    slug: 'homestand',
    scheme: 'homestand',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'default',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    ios: {
        bundleIdentifier: 'app.homestand.mobile',
        supportsTablet: true,
        infoPlist: {
            // The share sheet's "Save Image" and "Save Video" write to the library as this app.
            NSPhotoLibraryAddUsageDescription: 'Homestand saves the team photos and videos that you choose to keep.',
            // WebRTC's connection checks include local addresses, which makes iOS ask.
            NSLocalNetworkUsageDescription: 'Homestand checks your Wi-Fi network for the fastest way to send and play live video.',
        },
    },
    android: {
        package: 'app.homestand.mobile',
        adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: NAVY },
        // The cache holds children's data, so it stays out of cloud backups.
        allowBackup: false,
        // Without it, expo-notifications schedules inexact alarms, which Android may delay by up to an hour.
        permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
        // Expo's template and the WebRTC plugin request it, but the app draws over no other app.
        blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    extra: { hasMapsKey: { android: Boolean(GOOGLE_MAPS_ANDROID_KEY), ios: Boolean(GOOGLE_MAPS_IOS_KEY) } },
    plugins: [
        'expo-router',
        'expo-background-task',
        'expo-video',
        '@react-native-community/datetimepicker',
        ['expo-secure-store', { faceIDPermission: false }],
        ['expo-splash-screen', { image: './assets/splash-icon.png', imageWidth: 120, backgroundColor: NAVY }],
        ['expo-notifications', { icon: './assets/notification-icon.png', color: AMBER }],
        ['expo-audio', { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false }],
        ['expo-camera', capturePermissions],
        ['@config-plugins/react-native-webrtc', capturePermissions],
        [
            'expo-image-picker',
            { ...capturePermissions, photosPermission: 'Homestand shares the photos and videos that you pick with your team.' },
        ],
        [
            'expo-location',
            {
                locationWhenInUsePermission: 'Homestand uses your location to find nearby fields and to pin yours.',
                locationAlwaysAndWhenInUsePermission: false,
                locationAlwaysPermission: false,
                motionUsagePermission: false,
            },
        ],
        ['react-native-maps', { androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY, iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY }],
    ],
};

export default withAsyncStorageLimit(config);
