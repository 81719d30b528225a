import { MAXIMUM_VIDEO_DURATION_SEC } from '@homestand/shared/media/limits';
import { Directory, File, Paths, UploadType } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import * as Sharing from 'expo-sharing';
import type { MediaServices, MediaSource, PickedMedia, UploadFileStore } from '../device/media';
import { getSharedFile } from './sharedFiles';

const SELECTION_LIMIT = 30;
const UPLOAD_DIRECTORY_NAME = 'uploads';

function launchPicker(source: MediaSource): Promise<ImagePicker.ImagePickerResult> {
    if (source === 'photoCamera') return ImagePicker.launchCameraAsync({ mediaTypes: 'images', quality: 0.9 });
    if (source === 'videoCamera') {
        return ImagePicker.launchCameraAsync({ mediaTypes: 'videos', videoMaxDuration: MAXIMUM_VIDEO_DURATION_SEC });
    }
    return ImagePicker.launchImageLibraryAsync({
        mediaTypes: ['images', 'videos'],
        allowsMultipleSelection: true,
        selectionLimit: SELECTION_LIMIT,
        shouldDownloadFromNetwork: true,
        // The server converts HEIC and HEVC, so the phone need not.
        preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Current,
    });
}

/** The size is read from the file, because `fileSize` can be missing or describe the library's original. */
function convertAsset({ uri, type, duration }: ImagePicker.ImagePickerAsset): PickedMedia {
    // Some Android content providers report no type.
    const kind = type === 'video' || duration ? 'video' : 'photo';
    return { uri, kind, byteCount: new File(uri).size, durationSec: duration ? duration / 1000 : null };
}

/** Resolved on each use, because iOS changes the document directory's path when the app is updated. */
function getUploadFile(uploadId: string): File {
    return new File(Paths.document, UPLOAD_DIRECTORY_NAME, uploadId);
}

const uploadFiles: UploadFileStore = {
    async saveFile(uploadId, sourceUri) {
        new Directory(Paths.document, UPLOAD_DIRECTORY_NAME).create({ idempotent: true });
        await new File(sourceUri).copy(getUploadFile(uploadId));
    },
    getFileUri: async (uploadId) => getUploadFile(uploadId).uri,
    async removeFile(uploadId) {
        const file = getUploadFile(uploadId);
        if (file.exists) file.delete();
    },
    sendFile(uploadId, { url, headers, fields, signal, onProgress }) {
        return getUploadFile(uploadId).upload(url, {
            uploadType: UploadType.MULTIPART,
            fieldName: 'file',
            mimeType: 'application/octet-stream',
            parameters: fields,
            headers,
            signal,
            onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
        });
    },
};

export const nativeMediaServices: MediaServices = {
    uploadFiles,
    async pickMedia(source) {
        // The system's library picker runs outside the app and needs no permission.
        if (source !== 'library' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return 'permissionDenied';
        const { assets } = await launchPicker(source);
        return assets?.map(convertAsset) ?? [];
    },
    async shareRemoteFile({ url, fileName, mimeType }) {
        const { uri } = await File.downloadFileAsync(url, getSharedFile(fileName), { idempotent: true });
        await Sharing.shareAsync(uri, { mimeType });
    },
};
