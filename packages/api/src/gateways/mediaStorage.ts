import { mkdir, mkdtemp, readdir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

/** Keys are relative paths that the server builds from its own ids, never from a client's file name. */
export interface MediaStorage {
    getPath(key: string): string;
    /** Moves a file from a temporary directory to `key`, atomically. */
    saveFile(key: string, sourcePath: string): Promise<void>;
    /** Removes the file at `key`, or every file below it. */
    removeFiles(key: string): Promise<void>;
    /** The caller removes the directory with `removeDirectory`. */
    createTemporaryDirectory(): Promise<string>;
    withTemporaryDirectory<Result>(useDirectory: (directory: string) => Promise<Result>): Promise<Result>;
    /** Removes the temporary directories that a killed process left behind. */
    removeTemporaryDirectories(modifiedBefore: Date): Promise<void>;
}

export function removeDirectory(directory: string): Promise<void> {
    return rm(directory, { recursive: true, force: true, maxRetries: 3 });
}

export function createDiskMediaStorage(rootDirectory: string): MediaStorage {
    const getPath = (key: string): string => path.resolve(rootDirectory, key);
    // On the same volume as the stored files, so that saving is a rename.
    const temporaryRoot = getPath('temporary');

    async function createTemporaryDirectory(): Promise<string> {
        await mkdir(temporaryRoot, { recursive: true });
        return mkdtemp(temporaryRoot + path.sep);
    }

    return {
        getPath,
        createTemporaryDirectory,
        removeFiles: (key) => removeDirectory(getPath(key)),
        async saveFile(key, sourcePath) {
            await mkdir(path.dirname(getPath(key)), { recursive: true });
            await rename(sourcePath, getPath(key));
        },
        async withTemporaryDirectory(useDirectory) {
            const directory = await createTemporaryDirectory();
            return useDirectory(directory).finally(() => removeDirectory(directory));
        },
        async removeTemporaryDirectories(modifiedBefore) {
            await mkdir(temporaryRoot, { recursive: true });
            for (const name of await readdir(temporaryRoot)) {
                const directory = path.join(temporaryRoot, name);
                if ((await stat(directory)).mtime < modifiedBefore) await removeDirectory(directory);
            }
        },
    };
}
