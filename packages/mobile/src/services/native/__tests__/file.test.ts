import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { nativeFileServices } from '../file';

const mockFiles = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
    Paths: { cache: 'file:///cache' },
    File: class {
        constructor(...parts) {
            this.uri = parts.join('/');
        }
        get exists() {
            return mockFiles.has(this.uri);
        }
        create({ overwrite }) {
            if (this.exists && !overwrite) throw new Error(`uri=${this.uri} exists`);
            mockFiles.set(this.uri, null);
        }
        write(bytes) {
            mockFiles.set(this.uri, bytes);
        }
        delete() {
            if (!mockFiles.delete(this.uri)) throw new Error(`uri=${this.uri} does not exist`);
        }
    },
}));

const ASSET = { name: 'roster.csv', uri: 'file:///cache/DocumentPicker/1.csv' };
const CSV_FILE = { fileName: 'stats.csv', mimeType: 'text/csv', bytes: new Uint8Array([0xef, 0xbb, 0xbf]) };

beforeEach(() => {
    mockFiles.clear();
    mockFiles.set(ASSET.uri, null);
    getDocumentAsync.mockResolvedValue({ canceled: false, assets: [ASSET] });
});

test('returns the picked file with its original name', async () => {
    expect(await nativeFileServices.pickDocument()).toMatchObject({ name: 'roster.csv', content: { uri: ASSET.uri } });
});

test('returns null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await nativeFileServices.pickDocument()).toBeNull();
});

test('release deletes the temporary copy and can be repeated', async () => {
    const document = await nativeFileServices.pickDocument();
    document.release();
    document.release();
    expect(mockFiles.has(ASSET.uri)).toBe(false);
});

test('shares a file with its type', async () => {
    await nativeFileServices.shareFile(CSV_FILE);
    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/stats.csv', {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
    });
});

test('replaces an earlier export of the same name', async () => {
    mockFiles.set('file:///cache/stats.csv', new Uint8Array([1]));
    await nativeFileServices.shareFile(CSV_FILE);
    expect(mockFiles.get('file:///cache/stats.csv')).toBe(CSV_FILE.bytes);
});
