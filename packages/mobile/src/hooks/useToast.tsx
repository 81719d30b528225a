import { radius, spacing } from '@homestand/shared/theme/tokens';
import {
    createContext,
    useCallback,
    useEffect,
    useState,
    type Dispatch,
    type PropsWithChildren,
    type ReactNode,
    type SetStateAction,
} from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { getErrorMessage, type ErrorMessages } from '../services/errorMessages';
import { MAXIMUM_CONTENT_WIDTH, MAXIMUM_PINNED_FONT_SCALE, useAppTheme } from '../styles/theme';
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
const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

function ToastView({ message, action, onDismiss }: Toast & { onDismiss: () => void }): ReactNode {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();
    return (
        <View style={[styles.container, { marginTop: insets.top + spacing.sm, marginBottom: insets.bottom + BOTTOM_OFFSET }]}>
            <View role="status" style={[styles.toast, { backgroundColor: colors.primary }, !action && styles.passive]}>
                <Text
                    variant="caption"
                    color={colors.onPrimary}
                    maxFontSizeMultiplier={MAXIMUM_PINNED_FONT_SCALE}
                    style={styles.message}
                >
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
                        <Text variant="bodyStrong" color={colors.onPrimary} maxFontSizeMultiplier={MAXIMUM_PINNED_FONT_SCALE}>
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
    const [sheetCount, setSheetCount] = useState(0);
    const showToast = useCallback<ShowToast>((message, action) => setToast({ message, action }), []);

    useEffect(() => {
        if (!toast) return;
        AccessibilityInfo.announceForAccessibility(toast.message);
        const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
        return () => clearTimeout(timer);
    }, [toast]);

    return (
        <ToastContext value={showToast}>
            <SheetCountContext value={setSheetCount}>{children}</SheetCountContext>
            {/* Always mounted, because it tracks only the keyboard events that follow its mount. */}
            <KeyboardAvoidingView behavior="padding" style={[styles.overlay, sheetCount > 0 && styles.top]}>
                {toast && <ToastView {...toast} onDismiss={() => setToast(null)} />}
            </KeyboardAvoidingView>
        </ToastContext>
    );
}

export function useToast(): ShowToast {
    return useRequiredContext(ToastContext, 'ToastContext');
}

/** Moves toasts to the top of the screen while the caller is mounted, so that they leave a sheet's choices visible. */
export function useToastAtTop(): void {
    const setSheetCount = useRequiredContext(SheetCountContext, 'SheetCountContext');
    useEffect(() => {
        setSheetCount((count) => count + 1);
        return () => setSheetCount((count) => count - 1);
    }, [setSheetCount]);
}

/** Returns a function that shows an error in the user's words, for `onError` or `catch`. */
export function useErrorToast(messages?: ErrorMessages): (error: unknown) => void {
    const showToast = useToast();
    return (error) => showToast(getErrorMessage(error, messages));
}

const styles = StyleSheet.create({
    overlay: { position: 'absolute', inset: 0, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    top: { justifyContent: 'flex-start' },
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
