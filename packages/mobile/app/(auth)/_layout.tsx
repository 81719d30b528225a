import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStackOptions } from '../../src/components/navigation/useStackOptions';

export default function AuthLayout(): ReactNode {
    return (
        <Stack screenOptions={useStackOptions()}>
            <Stack.Screen name="sign-in" />
        </Stack>
    );
}
