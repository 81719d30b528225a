import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import type { CoreServices } from '../device/core';
import { getApiUrl } from './apiUrl';
import { NativeDateTimePicker } from './NativeDateTimePicker';
import { nativeSecureStorage } from './secureStorage';
import { getSharedFile, removeSharedFiles } from './sharedFiles';

/** Half an inch, in points. iOS takes its margins from this option, and Android from the document's `@page` rule. */
const PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

export const nativeCoreServices: CoreServices = {
    apiUrl: getApiUrl(),
    secureStorage: nativeSecureStorage,
    DateTimePicker: NativeDateTimePicker,
    SheetTextInput: BottomSheetTextInput,
    async shareText(text) {
        await Share.share({ message: text });
    },
    async sharePdf({ html, fileName }) {
        const { uri } = await Print.printToFileAsync({ html, margins: PAGE_MARGINS });
        const namedFile = getSharedFile(fileName);
        await new File(uri).move(namedFile, { overwrite: true });
        await Sharing.shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
    },
    async clearCachedFiles() {
        removeSharedFiles();
        await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
};
