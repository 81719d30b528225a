import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Portal } from 'react-native-paper';
import { BackgroundSync } from '../../src/components/navigation/BackgroundSync';
import { useStackOptions } from '../../src/components/navigation/useStackOptions';
import { RealtimeProvider } from '../../src/state/realtime/RealtimeProvider';
import { useSessionControls } from '../../src/state/session/SessionProvider';

export default function SignedInLayout(): ReactNode {
    const { session } = useSessionControls();
    const stackOptions = useStackOptions();
    if (!session) return null;
    return (
        <RealtimeProvider>
            <BackgroundSync />
            <Portal.Host>
                <Stack screenOptions={stackOptions}>
                    <Stack.Screen name="(team)" />
                </Stack>
            </Portal.Host>
        </RealtimeProvider>
    );
}
