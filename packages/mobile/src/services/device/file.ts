export interface PickedDocument {
    name: string;
    content: Blob;
    /** Deletes the app's temporary copy, which can hold surnames and birth dates. */
    release(): void;
}

export interface SharedFile {
    fileName: string;
    mimeType: 'text/csv' | 'application/json';
    bytes: Uint8Array<ArrayBuffer>;
}

export interface FileServices {
    /** Resolves to null if the user cancels. */
    pickDocument(): Promise<PickedDocument | null>;
    shareFile(file: SharedFile): Promise<void>;
}
