import { readdirSync } from 'node:fs';
import path from 'node:path';
import supertest from 'supertest';
import { generatePhoto } from './mediaFiles';
import { waitUntil } from './waitUntil';

/** `file` is a buffer or a path. Its declared name and type are always a JPEG's, because the server must ignore them. */
export function postMedia(team, member, file, fields = {}) {
    const request = member.post(`/media?teamId=${team.id}`).field(fields);
    return request.attach('file', file, { filename: 'photo.jpg', contentType: 'image/jpeg' });
}

export function getMediaPath(media) {
    return `/media/${media.id}?teamId=${media.teamId}`;
}

/** Uploads a file (by default a JPEG, as the coach), runs its job and returns the processed item. */
export async function createTestMedia(context, team, { member = team.coach, file, ...fields } = {}) {
    const { body } = await postMedia(team, member, file ?? (await generatePhoto()), fields).expect(201);
    return waitUntilProcessed(context, member, body);
}

/** One run can end early, because the worker polls for the next job before the last one has unlocked its queue. */
export function waitUntilProcessed(context, member, media) {
    return waitUntil(async () => {
        await context.runJobs();
        const { body } = await member.get(getMediaPath(media)).expect(200);
        return body.status !== 'processing' && body;
    });
}

export async function createTestAlbum(team, title = 'Opening Day', member = team.coach) {
    return (await member.post(`${team.path}/albums`, { title }).expect(201)).body;
}

export async function listTeamMedia(team, query = {}) {
    return (
        await team.parent
            .get('/media')
            .query({ teamId: team.id, ...query })
            .expect(200)
    ).body;
}

/** Requests a signed URL without a session. */
export function downloadFile(context, url) {
    return supertest(context.url).get(url).responseType('blob');
}

/** Lists the files below a key of the media storage, or below its root. */
export function listStoredFiles(context, key = '') {
    try {
        const entries = readdirSync(context.mediaStorage.getPath(key), { recursive: true, withFileTypes: true });
        return entries.filter((entry) => entry.isFile()).map((entry) => path.join(entry.parentPath, entry.name));
    } catch (error) {
        if (error.code !== 'ENOENT') throw error;
        // A directory that is removed during the traversal has the same error code as a missing key.
        return error.path === context.mediaStorage.getPath(key) ? [] : listStoredFiles(context, key);
    }
}
