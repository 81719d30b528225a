import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { nativeCoreServices } from '../core';

const mockMove = jest.fn();

jest.mock('../apiUrl', () => ({ getApiUrl: () => 'https://homestand.test' }));
jest.mock('../NativeDateTimePicker', () => ({}));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///cache/Print/1.pdf' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
    Paths: { cache: 'file:///cache' },
    File: class {
        constructor(...parts) {
            this.uri = parts.join('/');
        }
        move(destination, options) {
            return mockMove(this.uri, destination.uri, options);
        }
    },
}));

const DOCUMENT = { html: '<p>Lineup</p>', fileName: 'lineup.pdf' };

beforeEach(() => jest.clearAllMocks());

test('shares text as the message of the share sheet', async () => {
    jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await nativeCoreServices.shareText('Join the Hawks');
    expect(Share.share).toHaveBeenCalledWith({ message: 'Join the Hawks' });
});

test('prints the HTML to a file that replaces an earlier one of the same name', async () => {
    await nativeCoreServices.sharePdf(DOCUMENT);
    expect(printToFileAsync).toHaveBeenCalledWith(expect.objectContaining({ html: DOCUMENT.html }));
    expect(mockMove).toHaveBeenCalledWith('file:///cache/Print/1.pdf', 'file:///cache/lineup.pdf', { overwrite: true });
});

test('sets half-inch page margins', async () => {
    await nativeCoreServices.sharePdf(DOCUMENT);
    expect(printToFileAsync.mock.lastCall[0].margins).toEqual({ top: 36, right: 36, bottom: 36, left: 36 });
});

test('shares the PDF under a name without path separators', async () => {
    await nativeCoreServices.sharePdf({ ...DOCUMENT, fileName: 'Águilas 10U/11U #2.pdf' });
    expect(shareAsync).toHaveBeenCalledWith('file:///cache/Águilas-10U-11U-2.pdf', {
        mimeType: 'application/pdf',
        UTI: 'com.adobe.pdf',
    });
});

test('opens no share sheet if the file cannot be moved', async () => {
    mockMove.mockRejectedValueOnce(new Error('ENOSPC'));
    await expect(nativeCoreServices.sharePdf(DOCUMENT)).rejects.toThrow('ENOSPC');
    expect(shareAsync).not.toHaveBeenCalled();
});
