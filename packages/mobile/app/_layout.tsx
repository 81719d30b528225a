import { useIsRestoring } from '@tanstack/react-query';
import { SplashScreen, Stack, type ErrorBoundaryProps } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ErrorState } from '../src/components/common/ErrorState';
import { AppProviders } from '../src/components/navigation/AppProviders';
import { InterfaceProviders } from '../src/components/navigation/InterfaceProviders';
import { useStackOptions } from '../src/components/navigation/useStackOptions';
import { useSessionControls } from '../src/state/session/SessionProvider';
import { useAppFonts } from '../src/styles/useAppFonts';

void SplashScreen.preventAutoHideAsync();

function RootStack(): ReactNode {
    const { session } = useSessionControls();
    const stackOptions = useStackOptions();
    const areFontsReady = useAppFonts();
    const isRestoringCache = useIsRestoring();
    const isReady = areFontsReady && !isRestoringCache && session !== undefined;

    useEffect(() => {
        if (isReady) void SplashScreen.hideAsync();
    }, [isReady]);

    if (!isReady) return null;
    return (
        <Stack screenOptions={stackOptions}>
            <Stack.Protected guard={session !== null}>
                <Stack.Screen name="(signed-in)" />
            </Stack.Protected>
            <Stack.Protected guard={session === null}>
                <Stack.Screen name="(auth)" />
            </Stack.Protected>
        </Stack>
    );
}

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactNode {
    return (
        <InterfaceProviders>
            <ErrorState error={error} onRetry={retry} />
        </InterfaceProviders>
    );
}

export default function RootLayout(): ReactNode {
    return (
        <AppProviders>
            <StatusBar style="light" />
            <RootStack />
        </AppProviders>
    );
}
