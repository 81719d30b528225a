/**
 * An in-memory expo-file-system: `jest.mock('expo-file-system', () => require('…/fileSystemMock'))`.
 * It has no method that reads a file's content, so any read into JavaScript memory fails the test.
 */

/** URI to content. */
export const files = new Map();
export const uploadFile = jest.fn();

export const Paths = { document: 'file:///documents', cache: 'file:///cache' };
export const UploadType = { MULTIPART: 1 };

export class Directory {
    constructor(...segments) {
        this.uri = segments.join('/');
    }
    get exists() {
        return this.listUris().length > 0;
    }
    listUris() {
        return [...files.keys()].filter((uri) => uri.startsWith(`${this.uri}/`));
    }
    create() {}
    delete() {
        if (!this.exists) throw new Error(`uri=${this.uri} does not exist`);
        this.listUris().forEach((uri) => files.delete(uri));
    }
}

export class File {
    static downloadFileAsync = jest.fn(async (_url, destination) => destination);

    constructor(...segments) {
        this.uri = segments.join('/');
    }
    get exists() {
        return files.has(this.uri);
    }
    get size() {
        return files.get(this.uri).length;
    }
    create({ overwrite } = {}) {
        if (this.exists && !overwrite) throw new Error(`uri=${this.uri} exists`);
        files.set(this.uri, '');
    }
    write(content) {
        files.set(this.uri, content);
    }
    delete() {
        if (!files.delete(this.uri)) throw new Error(`uri=${this.uri} does not exist`);
    }
    async copy(destination, options) {
        if (!this.exists) throw new Error(`uri=${this.uri} does not exist`);
        destination.create(options);
        destination.write(files.get(this.uri));
    }
    async move(destination, options) {
        await this.copy(destination, options);
        this.delete();
    }
    upload(url, options) {
        return uploadFile(this.uri, url, options);
    }
}
