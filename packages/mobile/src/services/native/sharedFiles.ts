import { Directory, File, Paths } from 'expo-file-system';

const DIRECTORY_NAME = 'shared';

/** Returns the cache location of a file for the share sheet. The receiving app may read it after the sheet has closed. */
export function getSharedFile(fileName: string): File {
    new Directory(Paths.cache, DIRECTORY_NAME).create({ idempotent: true });
    return new File(Paths.cache, DIRECTORY_NAME, fileName.replace(/[^\p{L}\p{N}.]+/gu, '-'));
}

export function removeSharedFiles(): void {
    const directory = new Directory(Paths.cache, DIRECTORY_NAME);
    if (directory.exists) directory.delete();
}
