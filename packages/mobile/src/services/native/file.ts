import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { FileServices, SharedFile } from '../device/file';
import { getSharedFile } from './sharedFiles';

const UNIFORM_TYPE_IDENTIFIERS: Record<SharedFile['mimeType'], string> = {
    'text/csv': 'public.comma-separated-values-text',
    'application/json': 'public.json',
};

export const nativeFileServices: FileServices = {
    async pickDocument() {
        // No type filter, because Android's providers report CSV and ICS files under many types.
        const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
        const asset = assets?.[0];
        if (!asset) return null;
        // Expo's fetch reads a `File` in a FormData, and does not support React Native's `{ uri }` parts.
        const file = new File(asset.uri);
        return {
            name: asset.name,
            content: file,
            release() {
                if (file.exists) file.delete();
            },
        };
    },
    async shareFile({ fileName, mimeType, bytes }) {
        const file = getSharedFile(fileName);
        file.create({ overwrite: true });
        file.write(bytes);
        await shareAsync(file.uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] });
    },
};
