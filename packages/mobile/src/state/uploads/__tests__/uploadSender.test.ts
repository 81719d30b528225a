import { configureStore } from '@reduxjs/toolkit';
import { enqueueUploads, removeUpload } from '../uploadQueue';
import { pauseUploadsWhileScoring, SCORING_PAUSE_MS, startUploadSender } from '../uploadSender';
import { uploadActions, uploadsSlice } from '../uploadsSlice';
import { clearStoredUploads, loadUploads } from '../uploadStorage';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('../../game/gameSlice', () => ({ selectUnsentEntryCount: (state) => state.unsentEntryCount }));

const PHOTO = { uri: 'file:///cache/a.jpg', kind: 'photo', byteCount: 2_000, durationSec: null };
const DETAILS = { albumId: 'album-1', caption: 'Safe!', isHighlight: false, playerIds: ['a', 'b'] };
const CREATED = { status: 201, body: '{"id":"media-1"}' };

let queue;
let sendFile;
let stopFunctions;

const createRefusal = (status, code) => ({ status, body: JSON.stringify({ code }) });
const listUploads = () => queue.store.getState().uploads.uploads;
const getRequest = (attemptIndex) => sendFile.mock.calls[attemptIndex][1];

function stallUntilAborted(_uploadId, { signal }) {
    return new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new Error('aborted'))));
}

async function enqueuePhotos(photoCount = 1) {
    await enqueueUploads(queue, 'team-1', Array(photoCount).fill(PHOTO), DETAILS);
    await jest.advanceTimersByTimeAsync(0);
}

beforeEach(() => {
    jest.useFakeTimers();
    const reduceUnsentEntryCount = (count = 0, { type }) => count + Number(type === 'recordEntry');
    const store = configureStore({ reducer: { uploads: uploadsSlice.reducer, unsentEntryCount: reduceUnsentEntryCount } });
    store.dispatch(uploadActions.loadQueue({ userId: 'user-1', uploads: [] }));
    sendFile = jest.fn().mockResolvedValue(CREATED);
    queue = { store, uploadFiles: { sendFile, saveFile: jest.fn(), removeFile: jest.fn() } };
    const senderOptions = { ...queue, apiUrl: 'https://api.test', token: 'token', onCompleted: jest.fn() };
    stopFunctions = [pauseUploadsWhileScoring(store), startUploadSender(senderOptions)];
});

afterEach(() => {
    stopFunctions.forEach((stop) => stop());
    jest.useRealTimers();
});

test('a completed upload leaves the queue, storage and disk', async () => {
    await enqueuePhotos();
    expect([listUploads(), await loadUploads('user-1')]).toEqual([[], []]);
    expect(queue.uploadFiles.removeFile).toHaveBeenCalledWith(getRequest(0).fields.uploadId);
});

test('sends one upload at a time', async () => {
    sendFile.mockImplementation(stallUntilAborted);
    await enqueuePhotos(3);
    expect(sendFile).toHaveBeenCalledTimes(1);
});

test('retries a network failure after 2, 4 and 8 seconds with the same uploadId', async () => {
    const attemptTimes = [];
    sendFile.mockImplementation(() => Promise.reject(new Error(`attempt ${attemptTimes.push(Date.now())} failed`)));
    await enqueuePhotos();
    await jest.advanceTimersByTimeAsync(14_000);
    expect(attemptTimes.map((timeMs) => timeMs - attemptTimes[0])).toEqual([0, 2_000, 6_000, 14_000]);
    expect(getRequest(3).fields).toEqual(getRequest(0).fields);
});

test('a captive portal’s page does not complete an upload', async () => {
    sendFile.mockResolvedValue({ status: 200, body: '<html>Sign in to Wi-Fi</html>' });
    await enqueuePhotos();
    expect(await loadUploads('user-1')).toMatchObject([{ errorCode: 'SERVER_UNREACHABLE' }]);
});

test.each([
    [415, 'UNSUPPORTED_MEDIA', 1],
    [507, 'STORAGE_FULL', 5],
])('stops retrying %i %s after %i attempts', async (status, code, expectedCount) => {
    sendFile.mockResolvedValue(createRefusal(status, code));
    await enqueuePhotos();
    await jest.advanceTimersByTimeAsync(3_600_000);
    expect(sendFile).toHaveBeenCalledTimes(expectedCount);
});

test('a proxy’s 413 page is a refusal and is not retried', async () => {
    sendFile.mockResolvedValue({ status: 413, body: '<html>Request Entity Too Large</html>' });
    await enqueuePhotos();
    expect(listUploads()).toMatchObject([{ errorCode: 'PAYLOAD_TOO_LARGE', nextAttemptMs: null }]);
});

test('a refused upload does not block the next', async () => {
    sendFile.mockResolvedValueOnce(createRefusal(415, 'UNSUPPORTED_MEDIA'));
    await enqueuePhotos(2);
    expect(listUploads()).toMatchObject([{ errorCode: 'UNSUPPORTED_MEDIA' }]);
});

test('the user can retry a refused upload', async () => {
    sendFile.mockResolvedValueOnce(createRefusal(422, 'VIDEO_UNAVAILABLE'));
    await enqueuePhotos();
    queue.store.dispatch(uploadActions.retryUpload(listUploads()[0].id));
    await jest.advanceTimersByTimeAsync(0);
    expect(listUploads()).toEqual([]);
});

test('an upload to a deleted album is sent again without it', async () => {
    sendFile.mockResolvedValueOnce(createRefusal(404, 'ALBUM_NOT_FOUND'));
    await enqueuePhotos();
    expect([getRequest(0).fields.albumId, getRequest(1).fields.albumId]).toEqual(['album-1', undefined]);
});

test('removing an upload aborts its transfer', async () => {
    sendFile.mockImplementation(stallUntilAborted);
    await enqueuePhotos();
    await removeUpload(queue, listUploads()[0].id);
    expect(getRequest(0).signal.aborted).toBe(true);
});

test('a scoring entry aborts the transfer, which resumes only after the scorer stops', async () => {
    sendFile.mockImplementationOnce(stallUntilAborted);
    await enqueuePhotos();
    queue.store.dispatch({ type: 'recordEntry' });
    expect(getRequest(0).signal.aborted).toBe(true);
    await jest.advanceTimersByTimeAsync(SCORING_PAUSE_MS - 1);
    expect(sendFile).toHaveBeenCalledTimes(1);
    await jest.advanceTimersByTimeAsync(1);
    expect(listUploads()).toEqual([]);
});

test('a failed copy queues nothing and removes the other copies', async () => {
    queue.uploadFiles.saveFile.mockResolvedValueOnce().mockRejectedValueOnce(new Error('disk full'));
    await expect(enqueuePhotos(2)).rejects.toThrow('disk full');
    expect(listUploads()).toEqual([]);
    expect(queue.uploadFiles.removeFile).toHaveBeenCalledTimes(2);
});

test('clearing a deleted account’s queue removes its files', async () => {
    sendFile.mockImplementation(stallUntilAborted);
    await enqueuePhotos(2);
    await clearStoredUploads(queue.uploadFiles, 'user-1');
    expect(await loadUploads('user-1')).toEqual([]);
    expect(queue.uploadFiles.removeFile).toHaveBeenCalledTimes(2);
});
