import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { palette, radius, spacing } from '@homestand/shared/theme/tokens';
import { useEffect, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useToastAtTop } from '../../hooks/useToast';
import { MAXIMUM_CONTENT_WIDTH, MAXIMUM_TITLE_FONT_SCALE, useAppTheme } from '../../styles/theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

const ANIMATION = { duration: 140 };

interface SheetProps extends PropsWithChildren {
    title: string;
    onClose: () => void;
}

/**
 * A bottom sheet that is open while it is mounted, so a choice closes it at once and the next tap is never blocked.
 * The children render in a portal below the session and team providers: a form's context and state belong inside them.
 */
export function Sheet({ title, onClose, children }: SheetProps): ReactNode {
    const { colors } = useAppTheme();
    const insets = useSafeAreaInsets();

    useToastAtTop();

    // The keyboard of the form underneath would cover the sheet.
    useLayoutEffect(() => Keyboard.dismiss(), []);

    useEffect(() => {
        if (Platform.OS !== 'android') return;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            onClose();
            return true;
        });
        return () => subscription.remove();
    }, [onClose]);

    return (
        <Portal>
            <View role="dialog" aria-modal aria-label={title} style={StyleSheet.absoluteFill}>
                <Pressable accessible={false} focusable={false} style={styles.backdrop} onPress={onClose} />
                <BottomSheet
                    accessible={false}
                    accessibilityRole="none"
                    accessibilityLabel={null}
                    animationConfigs={ANIMATION}
                    enablePanDownToClose
                    keyboardBlurBehavior="restore"
                    topInset={insets.top + spacing.xl}
                    handleComponent={SheetHandle}
                    backgroundComponent={null}
                    style={[styles.sheet, { backgroundColor: colors.card }]}
                    onClose={onClose}
                >
                    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
                        <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
                            <View style={styles.titleRow}>
                                <Text
                                    variant="heading"
                                    role="heading"
                                    maxFontSizeMultiplier={MAXIMUM_TITLE_FONT_SCALE}
                                    style={styles.title}
                                >
                                    {title}
                                </Text>
                                <IconButton icon="close" label="Close" onPress={onClose} />
                            </View>
                            {children}
                        </View>
                    </BottomSheetScrollView>
                </BottomSheet>
            </View>
        </Portal>
    );
}

function SheetHandle(): ReactNode {
    const { colors } = useAppTheme();
    return <View style={[styles.handle, { backgroundColor: colors.border }]} />;
}

const styles = StyleSheet.create({
    backdrop: { position: 'absolute', inset: 0, backgroundColor: palette.scrim },
    sheet: { borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
    handle: { alignSelf: 'center', width: 40, height: 4, marginTop: spacing.sm, borderRadius: radius.round },
    content: {
        width: '100%',
        maxWidth: MAXIMUM_CONTENT_WIDTH,
        alignSelf: 'center',
        paddingHorizontal: spacing.lg,
        gap: spacing.md,
    },
    titleRow: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm, marginBottom: -spacing.sm },
    title: { flex: 1, fontSize: 26, lineHeight: 31, textTransform: 'uppercase' },
});
