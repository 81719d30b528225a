import Constants from 'expo-constants';

/** A release build needs EXPO_PUBLIC_API_URL. A development build uses the computer that serves its bundle. */
export function getApiUrl(): string {
    if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL.replace(/\/$/, '');
    const bundlerHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
    if (!bundlerHost) throw new Error('EXPO_PUBLIC_API_URL was not set when this bundle was built');
    return `http://${bundlerHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`;
}
