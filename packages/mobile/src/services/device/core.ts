import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

export interface SecureStorage {
    getItem(key: string): Promise<string | null>;
    setItem(key: string, value: string): Promise<void>;
    removeItem(key: string): Promise<void>;
}

export interface DateTimePickerProps {
    label: string;
    mode: 'date' | 'time';
    /** A wall-clock value without a zone: `2027-04-17` or `17:30`. */
    value: string;
    onChange: (value: string) => void;
}

export interface CoreServices {
    apiUrl: string;
    secureStorage: SecureStorage;
    DateTimePicker: ComponentType<DateTimePickerProps>;
    /** A text input that lifts its bottom sheet above the keyboard. */
    SheetTextInput: ComponentType<TextInputProps>;
    shareText(text: string): Promise<void>;
    /** Renders `html` as a US Letter PDF and opens the share sheet. */
    sharePdf(document: { html: string; fileName: string }): Promise<void>;
    /** Removes cached pictures and the copies of shared files. Queued uploads stay. */
    clearCachedFiles(): Promise<void>;
}
