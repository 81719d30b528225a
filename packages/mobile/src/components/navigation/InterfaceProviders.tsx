import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { PaperProvider } from 'react-native-paper';
import { ConfirmProvider } from '../../hooks/useConfirm';
import { ToastProvider } from '../../hooks/useToast';
import { darkTheme, lightTheme } from '../../styles/theme';

export function InterfaceProviders({ children }: PropsWithChildren): ReactNode {
    const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
    return (
        <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
            <PaperProvider theme={theme}>
                <ToastProvider>
                    <ConfirmProvider>{children}</ConfirmProvider>
                </ToastProvider>
            </PaperProvider>
        </GestureHandlerRootView>
    );
}

const styles = StyleSheet.create({
    root: { flex: 1 },
});
