import AsyncStorage from '@react-native-async-storage/async-storage';
import type { UploadFileStore } from '../../services/device/media';
import type { QueuedUpload } from './uploadsSlice';

/** Each user has a queue, so that an upload is never sent under another user's session. */
function getStorageKey(userId: string): string {
    return `uploads.${userId}`;
}

export async function loadUploads(userId: string): Promise<QueuedUpload[]> {
    return JSON.parse((await AsyncStorage.getItem(getStorageKey(userId))) ?? '[]');
}

export function saveUploads(userId: string, uploads: QueuedUpload[]): Promise<void> {
    return AsyncStorage.setItem(getStorageKey(userId), JSON.stringify(uploads));
}

/** Removes a deleted account's queue and its files from the device. */
export async function clearStoredUploads(uploadFiles: UploadFileStore, userId: string): Promise<void> {
    for (const { id } of await loadUploads(userId)) await uploadFiles.removeFile(id);
    await AsyncStorage.removeItem(getStorageKey(userId));
}
