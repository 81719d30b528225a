import type { MediaServices, MediaSource, PickedMedia, UploadFileStore } from '../../src/services/device/media';

const ACCEPTED_TYPES: Record<MediaSource, string> = {
    library: 'image/*,video/*,.heic',
    photoCamera: 'image/*',
    videoCamera: 'video/*',
};

function chooseFiles(source: MediaSource): Promise<File[]> {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: ACCEPTED_TYPES[source] });
    input.multiple = source === 'library';
    return new Promise((resolve) => {
        input.onchange = input.oncancel = () => resolve([...(input.files ?? [])]);
        input.click();
    });
}

function readDuration(uri: string): Promise<number | null> {
    const video = Object.assign(document.createElement('video'), { preload: 'metadata', src: uri });
    return new Promise((resolve) => {
        video.onloadedmetadata = () => resolve(video.duration);
        video.onerror = () => resolve(null);
    });
}

async function convertFile(file: File): Promise<PickedMedia> {
    const uri = URL.createObjectURL(file);
    const isVideo = file.type.startsWith('video/');
    return { uri, kind: isVideo ? 'video' : 'photo', byteCount: file.size, durationSec: isVideo ? await readDuration(uri) : null };
}

const openUploadCache = (): Promise<Cache> => caches.open('uploads');

async function readUploadFile(uploadId: string): Promise<Blob> {
    const response = await (await openUploadCache()).match(`/${uploadId}`);
    if (!response) throw new Error(`uploadId=${uploadId} has no file`);
    return response.blob();
}

/** Cache Storage stands in for the document directory, since it also survives a reload. */
const uploadFiles: UploadFileStore = {
    async saveFile(uploadId, sourceUri) {
        await (await openUploadCache()).put(`/${uploadId}`, new Response(await (await fetch(sourceUri)).blob()));
    },
    getFileUri: async (uploadId) => URL.createObjectURL(await readUploadFile(uploadId)),
    async removeFile(uploadId) {
        await (await openUploadCache()).delete(`/${uploadId}`);
    },
    async sendFile(uploadId, { url, headers, fields, signal, onProgress }) {
        const form = new FormData();
        Object.entries(fields).forEach(([name, value]) => form.append(name, value));
        form.append('file', await readUploadFile(uploadId), uploadId);
        signal.throwIfAborted();
        return new Promise((resolve, reject) => {
            const request = new XMLHttpRequest();
            request.open('POST', url);
            Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
            request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
            request.onload = () => resolve({ status: request.status, body: request.responseText });
            request.onerror = request.onabort = () => reject(new Error(`uploadId=${uploadId} got no response`));
            signal.addEventListener('abort', () => request.abort());
            request.send(form);
        });
    },
};

export const fakeMediaServices: MediaServices = {
    uploadFiles,
    async pickMedia(source) {
        const isDenied = source !== 'library' && (await navigator.permissions.query({ name: 'camera' })).state === 'denied';
        return isDenied ? 'permissionDenied' : Promise.all((await chooseFiles(source)).map(convertFile));
    },
    async shareRemoteFile({ url, fileName }) {
        const href = URL.createObjectURL(await (await fetch(url)).blob());
        Object.assign(document.createElement('a'), { href, download: fileName }).click();
    },
};
