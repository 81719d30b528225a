import AsyncStorage from '@react-native-async-storage/async-storage';
import { radius, spacing } from '@homestand/shared/theme/tokens';
import type { ReactNode } from 'react';
import { TextInput } from 'react-native';
import type { CoreServices, DateTimePickerProps } from '../../src/services/device/core';
import { fonts, useAppTheme } from '../../src/styles/theme';

declare global {
    interface Window {
        /** Set by the browser tests, whose API listens on a port of its own. */
        HOMESTAND_API_URL?: string;
    }
}

function BrowserDateTimePicker({ label, mode, value, onChange }: DateTimePickerProps): ReactNode {
    const { colors, isDark } = useAppTheme();
    const style = {
        boxSizing: 'border-box',
        width: '100%',
        height: 48,
        padding: spacing.md,
        border: `1px solid ${colors.inputBorder}`,
        borderRadius: radius.control,
        background: colors.card,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        font: `16px ${fonts.regular}`,
    } as const;
    return (
        <input
            type={mode}
            aria-label={label}
            value={value}
            style={style}
            onChange={({ target }) => target.value && onChange(target.value)}
        />
    );
}

export const fakeCoreServices: CoreServices = {
    apiUrl: window.HOMESTAND_API_URL ?? `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 4000}`,
    secureStorage: AsyncStorage,
    DateTimePicker: BrowserDateTimePicker,
    SheetTextInput: TextInput,
    shareText: (text) => navigator.clipboard.writeText(text),
    async sharePdf({ html }) {
        window.open(URL.createObjectURL(new Blob([html], { type: 'text/html;charset=utf-8' })));
    },
    // A page cannot clear the browser's HTTP cache, and it keeps no copy of a shared file.
    clearCachedFiles: () => Promise.resolve(),
};
