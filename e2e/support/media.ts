import { expect } from '@playwright/test';
import { generatePhoto } from '../../packages/api/tests/support/mediaFiles';
import { callApi } from './accounts';
import { API_URL } from './addresses';
import { getButton } from './app';

export const UPLOAD_URL = `${API_URL}/media?*`;

export async function listMedia(account) {
    return (await callApi(account, 'GET', `/media?teamId=${account.team.id}`)).items;
}

/** Uploads `content` (by default a photo) through the API and returns the item once it is processed. */
export async function createMedia(account, { content, ...fields } = {}) {
    const body = new FormData();
    Object.entries(fields).forEach(([name, value]) => body.append(name, value));
    body.append('file', new Blob([content ?? (await generatePhoto())]));
    const path = `/media?teamId=${account.team.id}`;
    const response = await fetch(API_URL + path, { method: 'POST', headers: { Authorization: `Bearer ${account.token}` }, body });
    const { id } = await response.json();
    const findMedia = async () => (await listMedia(account)).find((media) => media.id === id);
    await expect.poll(findMedia, { timeout: 60_000 }).not.toMatchObject({ status: 'processing' });
    return findMedia();
}

export async function createPhotoFile(content) {
    return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: content ?? (await generatePhoto()) };
}

/** Chooses `files` from the library on the upload form. */
export async function pickFiles(page, files) {
    const [fileChooser] = await Promise.all([page.waitForEvent('filechooser'), getButton(page, 'Library').click()]);
    await fileChooser.setFiles(files);
}

/** Fails the uploads and lets every other request through. */
export function blockUploads(page) {
    return page.route(UPLOAD_URL, (route) => (route.request().method() === 'POST' ? route.abort() : route.fallback()));
}
