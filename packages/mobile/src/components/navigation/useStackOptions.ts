import type { NativeStackNavigationOptions } from 'expo-router';
import { useAppTheme } from '../../styles/theme';

/** Screens draw their own header. */
export function useStackOptions(): NativeStackNavigationOptions {
    const { colors } = useAppTheme();
    return { headerShown: false, contentStyle: { backgroundColor: colors.background } };
}
