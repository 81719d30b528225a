import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';
import * as Sharing from 'expo-sharing';
import { files, uploadFile } from '../../../../dev/testing/fileSystemMock';
import { nativeMediaServices } from '../media';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
    ...jest.requireActual('expo-image-picker'),
    launchCameraAsync: jest.fn(),
    launchImageLibraryAsync: jest.fn(),
    requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-file-system', () => require('../../../../dev/testing/fileSystemMock'));

const { pickMedia, uploadFiles, shareRemoteFile } = nativeMediaServices;
const STORED_URI = 'file:///documents/uploads/upload-1';

beforeEach(() => {
    jest.clearAllMocks();
    files.clear();
    files.set('file:///cache/a.heic', new Uint8Array(2_000)).set('file:///cache/b.mov', new Uint8Array(9_000));
});

test('picks several library items with their real size and duration in seconds', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({
        assets: [
            { uri: 'file:///cache/a.heic', type: 'image', duration: null },
            { uri: 'file:///cache/b.mov', type: 'video', duration: 12_500, fileSize: 1 },
        ],
    });
    expect(await pickMedia('library')).toEqual([
        { uri: 'file:///cache/a.heic', kind: 'photo', byteCount: 2_000, durationSec: null },
        { uri: 'file:///cache/b.mov', kind: 'video', byteCount: 9_000, durationSec: 12.5 },
    ]);
    expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith(expect.objectContaining({ allowsMultipleSelection: true }));
});

test('a cancelled picker gives no items', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
    expect(await pickMedia('library')).toEqual([]);
});

test('reports a denied camera without opening it', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
    expect(await pickMedia('photoCamera')).toBe('permissionDenied');
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
});

test('the video camera stops at three minutes', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockResolvedValue({ assets: null });
    await pickMedia('videoCamera');
    expect(ImagePicker.launchCameraAsync).toHaveBeenCalledWith({ mediaTypes: 'videos', videoMaxDuration: 180 });
});

test('copies a picked file from the cache to the document directory', async () => {
    await uploadFiles.saveFile('upload-1', 'file:///cache/b.mov');
    expect(files.get(STORED_URI)).toHaveLength(9_000);
});

test('removes a stored file', async () => {
    files.set(STORED_URI, 9_000);
    await uploadFiles.removeFile('upload-1');
    expect(files.has(STORED_URI)).toBe(false);
});

test('sends the stored file as native multipart and reports progress', async () => {
    uploadFile.mockImplementation(async (_uri, _url, options) => {
        options.onProgress({ bytesSent: 250, totalBytes: 1_000 });
        return { status: 201, body: '{}' };
    });
    const [onProgress, { signal }] = [jest.fn(), new AbortController()];
    const headers = { Authorization: 'Bearer token' };
    await uploadFiles.sendFile('upload-1', {
        url: 'https://api.test/media',
        headers,
        fields: { caption: 'Safe!' },
        signal,
        onProgress,
    });
    const expectedOptions = { uploadType: 1, fieldName: 'file', parameters: { caption: 'Safe!' }, headers, signal };
    expect(uploadFile).toHaveBeenCalledWith(STORED_URI, 'https://api.test/media', expect.objectContaining(expectedOptions));
    expect(onProgress).toHaveBeenCalledWith(0.25);
});

test('shares a downloaded copy instead of the URL', async () => {
    await shareRemoteFile({ url: 'https://api.test/media/1/full', fileName: 'photo.jpg', mimeType: 'image/jpeg' });
    expect(File.downloadFileAsync).toHaveBeenCalledWith('https://api.test/media/1/full', expect.anything(), { idempotent: true });
    expect(Sharing.shareAsync).toHaveBeenCalledWith('file:///cache/shared/photo.jpg', { mimeType: 'image/jpeg' });
});
