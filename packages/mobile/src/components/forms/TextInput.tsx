import { MINIMUM_TOUCH_SIZE, radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { TextInput as NativeTextInput, StyleSheet, View, type TextInputProps as NativeTextInputProps } from 'react-native';
import { useDeviceServices } from '../../services/device/context';
import { fonts, MAXIMUM_FONT_SCALE, useAppTheme } from '../../styles/theme';

export interface TextInputProps extends NativeTextInputProps {
    label: string;
    isInvalid?: boolean;
    /** Lifts the surrounding `Sheet` above the keyboard. */
    isInSheet?: boolean;
    /** An icon button inside the input's right end. */
    trailing?: ReactNode;
}

export function TextInput({ label, isInvalid, isInSheet, trailing, style, ...props }: TextInputProps): ReactNode {
    const { colors, isDark } = useAppTheme();
    const { SheetTextInput } = useDeviceServices();
    const Input = isInSheet ? SheetTextInput : NativeTextInput;
    const inputColors = {
        color: colors.text,
        backgroundColor: colors.card,
        borderColor: isInvalid ? colors.dangerText : colors.inputBorder,
    };
    const input = (
        <Input
            aria-label={label}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
            placeholderTextColor={colors.muted}
            {...props}
            style={[styles.input, props.multiline && styles.multiline, Boolean(trailing) && styles.inset, inputColors, style]}
        />
    );
    if (!trailing) return input;
    return (
        <View>
            {input}
            <View style={styles.trailing}>{trailing}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    input: {
        minHeight: 48,
        padding: spacing.md,
        borderWidth: 1,
        borderRadius: radius.control,
        fontFamily: fonts.regular,
        fontSize: 16,
    },
    inset: { paddingRight: MINIMUM_TOUCH_SIZE + spacing.xs },
    trailing: { position: 'absolute', top: 0, right: 2, bottom: 0, justifyContent: 'center' },
    multiline: { minHeight: 96, verticalAlign: 'top' },
});
