import type { MediaMeasurements } from '@homestand/shared/media/limits';

export type MediaSource = 'library' | 'photoCamera' | 'videoCamera';

export interface PickedMedia extends MediaMeasurements {
    /** A file in the cache, which the system may clear at any time. */
    uri: string;
}

export interface UploadRequest {
    url: string;
    headers: Record<string, string>;
    /** The multipart fields beside the part named `file`. */
    fields: Record<string, string>;
    signal: AbortSignal;
    onProgress: (fraction: number) => void;
}

export interface UploadResponse {
    status: number;
    body: string;
}

/** The files of queued uploads, by upload id. They survive a restart and never pass through JavaScript memory. */
export interface UploadFileStore {
    saveFile(uploadId: string, sourceUri: string): Promise<void>;
    getFileUri(uploadId: string): Promise<string>;
    removeFile(uploadId: string): Promise<void>;
    /** Resolves with any status, and rejects if no response arrives. */
    sendFile(uploadId: string, request: UploadRequest): Promise<UploadResponse>;
}

export interface MediaServices {
    /** Resolves to an empty list if the user cancels. */
    pickMedia(source: MediaSource): Promise<PickedMedia[] | 'permissionDenied'>;
    uploadFiles: UploadFileStore;
    /** Downloads the file and opens the share sheet, so that the recipient gets the file and not an expiring URL. */
    shareRemoteFile(file: { url: string; fileName: string; mimeType: string }): Promise<void>;
}
