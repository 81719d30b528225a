import { Image } from 'expo-image';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { files } from '../../../../dev/testing/fileSystemMock';
import { nativeCoreServices } from '../core';

jest.mock('../apiUrl', () => ({ getApiUrl: () => 'https://homestand.test' }));
jest.mock('../NativeDateTimePicker', () => ({}));
jest.mock('expo-image', () => ({ Image: { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() } }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('../../../../dev/testing/fileSystemMock'));

const DOCUMENT = { html: '<p>Lineup</p>', fileName: 'lineup.pdf' };

beforeEach(() => {
    jest.clearAllMocks();
    files.clear();
    files.set('file:///cache/Print/1.pdf', 'new PDF');
});

test('shares text as the message of the share sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await nativeCoreServices.shareText('Join the Hawks');
    expect(Share.share).toHaveBeenCalledWith({ message: 'Join the Hawks' });
});

test('prints the HTML to a file that replaces an earlier one of the same name', async () => {
    files.set('file:///cache/shared/lineup.pdf', 'old PDF');
    await nativeCoreServices.sharePdf(DOCUMENT);
    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: DOCUMENT.html }));
    expect([...files]).toEqual([['file:///cache/shared/lineup.pdf', 'new PDF']]);
});

test('sets half-inch page margins', async () => {
    await nativeCoreServices.sharePdf(DOCUMENT);
    expect(printToFileAsync.mock.lastCall[0].margins).toEqual({ top: 36, right: 36, bottom: 36, left: 36 });
});

test('shares the PDF under a name without path separators', async () => {
    await nativeCoreServices.sharePdf({ ...DOCUMENT, fileName: 'Águilas 10U/11U #2.pdf' });
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/shared/Águilas-10U-11U-2.pdf', {
        mimeType: 'application/pdf',
        UTI: 'com.adobe.pdf',
    });
});

test('opens no share sheet if the file cannot be moved', async () => {
    files.clear();
    await expect(nativeCoreServices.sharePdf(DOCUMENT)).rejects.toThrow('does not exist');
    expect(shareAsync).not.toHaveBeenCalled();
});

test('clearCachedFiles removes shared copies and keeps queued uploads', async () => {
    files.set('file:///documents/uploads/upload-1', 'video');
    await nativeCoreServices.sharePdf(DOCUMENT);
    await nativeCoreServices.clearCachedFiles();
    expect([...files.keys()]).toEqual(['file:///documents/uploads/upload-1']);
});

test('clearCachedFiles clears the picture caches when nothing was shared', async () => {
    await nativeCoreServices.clearCachedFiles();
    expect(Image.clearDiskCache).toHaveBeenCalled();
    expect(Image.clearMemoryCache).toHaveBeenCalled();
});
