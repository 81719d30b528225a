import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { files } from '../../../../dev/testing/fileSystemMock';
import { nativeFileServices } from '../file';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('../../../../dev/testing/fileSystemMock'));

const ASSET = { name: 'roster.csv', uri: 'file:///cache/DocumentPicker/1.csv' };
const CSV_FILE = { fileName: 'stats.csv', mimeType: 'text/csv', bytes: new Uint8Array([0xef, 0xbb, 0xbf]) };

beforeEach(() => {
    files.clear();
    files.set(ASSET.uri, null);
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
    expect(files.has(ASSET.uri)).toBe(false);
});

test('shares a file with its type', async () => {
    await nativeFileServices.shareFile(CSV_FILE);
    expect(shareAsync).toHaveBeenLastCalledWith('file:///cache/shared/stats.csv', {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
    });
});

test('replaces an earlier export of the same name', async () => {
    files.set('file:///cache/shared/stats.csv', new Uint8Array([1]));
    await nativeFileServices.shareFile(CSV_FILE);
    expect(files.get('file:///cache/shared/stats.csv')).toBe(CSV_FILE.bytes);
});
