import path from 'node:path';

export interface MediaStorage {
    getPath(key: string): string;
}

export function createDiskMediaStorage(rootDirectory: string): MediaStorage {
    return { getPath: (key) => path.join(rootDirectory, key) };
}
