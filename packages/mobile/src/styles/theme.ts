import { darkColors, lightColors, palette, type ThemeColors } from '@homestand/shared/theme/tokens';
import type { TextStyle } from 'react-native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, useTheme, type MD3Theme } from 'react-native-paper';

export const fonts = {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semiBold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
    display: 'BarlowCondensed_700Bold',
};

export const typography = {
    score: { fontFamily: fonts.display, fontSize: 48, lineHeight: 54 },
    title: { fontFamily: fonts.display, fontSize: 30, lineHeight: 36 },
    heading: { fontFamily: fonts.display, fontSize: 22, lineHeight: 27 },
    bodyStrong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
    label: { fontFamily: fonts.semiBold, fontSize: 14, lineHeight: 19 },
    caption: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 19 },
    overline: { fontFamily: fonts.semiBold, fontSize: 12, lineHeight: 16, letterSpacing: 0.7, textTransform: 'uppercase' },
    badge: { fontFamily: fonts.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export const PRESSED_OPACITY = 0.65;
export const DISABLED_OPACITY = 0.4;
export const MAXIMUM_CONTENT_WIDTH = 720;
export const MAXIMUM_FONT_SCALE = 2;
/** For buttons, notices and toasts, where larger text would cover content or break within a word. */
export const MAXIMUM_PINNED_FONT_SCALE = 1.5;
/** For the titles of sheets, dialogs and empty states, which are large already. */
export const MAXIMUM_TITLE_FONT_SCALE = 1.4;

interface AppTheme {
    colors: ThemeColors;
    isDark: boolean;
}

type PaperTheme = MD3Theme & { app: AppTheme };

function createPaperTheme(base: MD3Theme, colors: ThemeColors): PaperTheme {
    const { card } = colors;
    return {
        ...base,
        app: { colors, isDark: base.dark },
        fonts: configureFonts({ config: { fontFamily: fonts.regular, fontWeight: 'normal', letterSpacing: 0 } }),
        colors: {
            ...base.colors,
            primary: colors.primary,
            onPrimary: colors.onPrimary,
            primaryContainer: palette.amber,
            onPrimaryContainer: palette.navy,
            secondaryContainer: colors.neutralBackground,
            onSecondaryContainer: colors.neutralText,
            background: colors.background,
            surface: card,
            surfaceVariant: colors.track,
            onSurface: colors.text,
            onSurfaceVariant: colors.muted,
            outline: colors.inputBorder,
            outlineVariant: colors.border,
            error: colors.dangerText,
            backdrop: palette.scrim,
            inverseSurface: colors.primary,
            inverseOnSurface: colors.onPrimary,
            inversePrimary: base.dark ? palette.navy : palette.amber,
            elevation: { level0: 'transparent', level1: card, level2: card, level3: card, level4: card, level5: card },
        },
    };
}

/** Wrap a subtree in Paper's `ThemeProvider` with one of these to fix its colours. */
export const lightTheme = createPaperTheme(MD3LightTheme, lightColors);
export const darkTheme = createPaperTheme(MD3DarkTheme, darkColors);

export function useAppTheme(): AppTheme {
    return useTheme<PaperTheme>().app;
}

export type Tone = 'success' | 'warning' | 'danger' | 'neutral';

export function getToneColors(colors: ThemeColors, tone: Tone): { backgroundColor: string; color: string } {
    return { backgroundColor: colors[`${tone}Background`], color: colors[`${tone}Text`] };
}
