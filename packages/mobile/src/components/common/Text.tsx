import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { MAXIMUM_FONT_SCALE, typography, useAppTheme } from '../../styles/theme';

interface TextProps extends NativeTextProps {
    variant?: keyof typeof typography;
    color?: string;
    isMuted?: boolean;
}

export function Text({ variant = 'body', color, isMuted, style, ...props }: TextProps): ReactNode {
    const { colors } = useAppTheme();
    const defaultColor = isMuted ? colors.muted : colors.text;
    return (
        <NativeText
            maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
            {...props}
            style={[typography[variant], { color: color ?? defaultColor }, style]}
        />
    );
}
