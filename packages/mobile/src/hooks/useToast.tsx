import { radius, spacing } from '@homestand/shared/theme/tokens';
import { createContext, useCallback, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { getErrorMessage, type ErrorMessages } from '../services/errorMessages';
import { MAXIMUM_CONTENT_WIDTH, useAppTheme } from '../styles/theme';
import { useRequiredContext } from './useRequiredContext';

const TOAST_DURATION_MS = 5_000;
/** Clears the tab bar and a floating button. */
const BOTTOM_OFFSET = 140;

interface Toast {
    message: string;
    action?: { label: string; onPress: () => void };
}

type ShowToast = (message: string, action?: Toast['action']) => void;

const ToastContext = createContext<ShowToast | null>(null);

function ToastView({ message, action, onDismiss }: Toast & { onDismiss: () => void }): ReactNode {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.container, { marginBottom: insets.bottom + BOTTOM_OFFSET }]}>
            <View role="status" style={[styles.toast, { backgroundColor: colors.primary }, !action && styles.passive]}>
                <Text variant="caption" color={colors.onPrimary} style={styles.message}>
                    {message}
                </Text>
                {action && (
                    <Touchable
                        style={styles.action}
                        onPress={() => {
                            onDismiss();
                            action.onPress();
                        }}
                    >
                        <Text variant="bodyStrong" color={colors.onPrimary}>
                            {action.label}
                        </Text>
                    </Touchable>
                )}
            </View>
        </View>
    );
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
    const [toast, setToast] = useState<Toast | null>(null);
    const showToast = useCallback<ShowToast>((message, action) => setToast({ message, action }), []);

    useEffect(() => {
        if (!toast) return;
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <ToastContext value={showToast}>
            {children}
            {/* Always mounted, because it tracks only the keyboard events that follow its mount. */}
            <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
                {toast && <ToastView {...toast} onDismiss={() => setToast(null)} />}
            </KeyboardAvoidingView>
        </ToastContext>
    );
}

export function useToast(): ShowToast {
    return useRequiredContext(ToastContext, 'ToastContext');
}

/** Returns a function that shows an error in the user's words, for `onError` or `catch`. */
export function useErrorToast(messages?: ErrorMessages): (error: unknown) => void {
    const showToast = useToast();
    return (error) => showToast(getErrorMessage(error, messages));
}

const styles = StyleSheet.create({
    overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    container: { marginHorizontal: spacing.lg, alignItems: 'center', pointerEvents: 'box-none' },
    toast: {
        width: '100%',
        maxWidth: MAXIMUM_CONTENT_WIDTH,
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg,
        borderRadius: radius.button,
    },
    passive: { pointerEvents: 'none' },
    message: { flex: 1, paddingVertical: 14 },
    action: { alignItems: 'center', justifyContent: 'center' },
});
