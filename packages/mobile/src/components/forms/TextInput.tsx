import { radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { TextInput as NativeTextInput, StyleSheet, type TextInputProps as NativeTextInputProps } from 'react-native';
import { useDeviceServices } from '../../services/device/context';
import { fonts, useAppTheme } from '../../styles/theme';

export interface TextInputProps extends NativeTextInputProps {
    label: string;
    isInvalid?: boolean;
    /** Lifts the surrounding `Sheet` above the keyboard. */
    isInSheet?: boolean;
}

export function TextInput({ label, isInvalid, isInSheet, style, ...props }: TextInputProps): ReactNode {
    const { colors, isDark } = useAppTheme();
    const { SheetTextInput } = useDeviceServices();
    const Input = isInSheet ? SheetTextInput : NativeTextInput;
    const inputColors = {
        color: colors.text,
        backgroundColor: colors.card,
        borderColor: isInvalid ? colors.dangerText : colors.inputBorder,
    };
    return (
        <Input
            aria-label={label}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            placeholderTextColor={colors.muted}
            {...props}
            style={[styles.input, props.multiline && styles.multiline, inputColors, style]}
        />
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
    multiline: { minHeight: 96, verticalAlign: 'top' },
});
