import fs from 'node:fs';
import { mkdtemp, rm, truncate, writeFile } from 'node:fs/promises';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import { createTestAlbum, listStoredFiles, listTeamMedia, postMedia } from '../support/media';
import { createTestPlayer, createTestTeam } from '../support/factories';
import { generatePhoto, generateVideo } from '../support/mediaFiles';
import { describeWithPrograms } from '../support/programs';
import { setUpTestApp } from '../support/testApp';
import { waitUntil } from '../support/waitUntil';

const MEGABYTE = 1024 * 1024;
const context = setUpTestApp({ LOG_LEVEL: 'silent' });
let team;
let scratchDirectory;

beforeEach(async () => {
    team = await createTestTeam(context);
    scratchDirectory = await mkdtemp(path.join(tmpdir(), 'homestand-upload-'));
    await context.mediaStorage.removeFiles('items');
});

afterEach(async () => {
    jest.restoreAllMocks();
    await rm(scratchDirectory, { recursive: true });
});

/** Appends zeros, which decoders ignore. The file is sparse, so it takes no time to write. */
async function writePaddedFile(content, byteCount) {
    const filePath = path.join(scratchDirectory, 'padded');
    await writeFile(filePath, content);
    await truncate(filePath, byteCount);
    return filePath;
}

/** Resolves to the number of stored files once it equals `expectedCount`. */
async function waitForFileCount(expectedCount) {
    await waitUntil(() => listStoredFiles(context).length === expectedCount);
    return listStoredFiles(context).length;
}

async function readRefusal(request) {
    const { status, body } = await request;
    const fileCount = await waitForFileCount(0);
    return { status, code: body.code, fileCount, itemCount: (await listTeamMedia(team)).items.length };
}

function createCleanRefusal(status, code) {
    return { status, code, fileCount: 0, itemCount: 0 };
}

test('accepts a photo of exactly 20 MB', async () => {
    const { status } = await postMedia(team, team.parent, await writePaddedFile(await generatePhoto(), 20 * MEGABYTE));
    expect(status).toBe(201);
});

test('refuses a photo one byte over 20 MB', async () => {
    const file = await writePaddedFile(await generatePhoto(), 20 * MEGABYTE + 1);
    expect(await readRefusal(postMedia(team, team.parent, file))).toEqual(createCleanRefusal(413, 'PHOTO_TOO_LARGE'));
});

test.each([
    ['an empty file', ''],
    ['text', 'first name,jersey'],
    ['an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ['a playlist', '#EXTM3U\n#EXTINF:1,\nsegment.ts\n#EXT-X-ENDLIST\n'],
    ['a JPEG signature without a picture', '\xff\xd8\xff\xe0 nothing follows'],
])('refuses %s that is named as a JPEG', async (_description, content) => {
    const request = postMedia(team, team.parent, Buffer.from(content, 'latin1'));
    expect(await readRefusal(request)).toEqual(createCleanRefusal(415, 'UNSUPPORTED_MEDIA'));
});

test('refuses a small file that declares 144 megapixels', async () => {
    const file = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } })
        .jpeg()
        .toBuffer();
    const sizeOffset = file.indexOf(Buffer.from([0xff, 0xc0])) + 5;
    [0, 2].forEach((offset) => file.writeUInt16BE(12_000, sizeOffset + offset));
    expect(await readRefusal(postMedia(team, team.parent, file))).toEqual(createCleanRefusal(415, 'UNSUPPORTED_MEDIA'));
});

test.each([{ caption: 'a\0b' }, { caption: 'x'.repeat(201) }, { albumId: '7' }, { playerIds: 'Maya' }, { isHighlight: 'maybe' }])(
    'refuses the fields %j',
    async (fields) => {
        const request = postMedia(team, team.parent, await generatePhoto(), fields);
        expect(await readRefusal(request)).toEqual(createCleanRefusal(400, 'INVALID_INPUT'));
    }
);

test('refuses another team’s album', async () => {
    const album = await createTestAlbum(await createTestTeam(context));
    const request = postMedia(team, team.parent, await generatePhoto(), { albumId: album.id });
    expect(await readRefusal(request)).toEqual(createCleanRefusal(404, 'ALBUM_NOT_FOUND'));
});

test('refuses another team’s player', async () => {
    const player = await createTestPlayer(await createTestTeam(context));
    const request = postMedia(team, team.parent, await generatePhoto(), { playerIds: player.id });
    expect(await readRefusal(request)).toEqual(createCleanRefusal(404, 'NOT_FOUND'));
});

test('refuses a request without a file', async () => {
    const request = team.parent.post(`/media?teamId=${team.id}`).field({ caption: 'Safe!' });
    expect(await readRefusal(request)).toEqual(createCleanRefusal(400, 'INVALID_INPUT'));
});

test('refuses a second file', async () => {
    const file = await generatePhoto();
    const request = postMedia(team, team.parent, file).attach('file', file, 'second.jpg');
    expect(await readRefusal(request)).toEqual(createCleanRefusal(400, 'MALFORMED_REQUEST'));
});

test('removes the partial file of an aborted upload', async () => {
    const headers = { Authorization: `Bearer ${team.parent.token}`, 'Content-Type': 'multipart/form-data; boundary=part' };
    const request = http.request(`${context.url}/media?teamId=${team.id}`, { method: 'POST', headers }).on('error', jest.fn());
    request.write('--part\r\nContent-Disposition: form-data; name="file"; filename="video.mp4"\r\n\r\n');
    request.write(Buffer.alloc(MEGABYTE));
    expect(await waitForFileCount(1)).toBe(1);
    request.destroy();
    expect(await waitForFileCount(0)).toBe(0);
});

test('reports a full disk and removes the partial file', async () => {
    const file = await writePaddedFile(await generatePhoto(), MEGABYTE);
    const diskFullError = Object.assign(new Error('no space left on device'), { code: 'ENOSPC', syscall: 'write' });
    const write = jest.fn((...args) => args.at(-1)(diskFullError)).mockImplementationOnce(fs.write);
    const { createWriteStream, open, close } = fs;
    jest.spyOn(fs, 'createWriteStream').mockImplementation((filePath) =>
        createWriteStream(filePath, { fs: { open, close, write } })
    );
    expect(await readRefusal(postMedia(team, team.parent, file))).toEqual(createCleanRefusal(507, 'STORAGE_FULL'));
});

describeWithPrograms(['ffmpeg'], 'video limits', () => {
    test('accepts a video of exactly 3 minutes', async () => {
        const { body } = await postMedia(team, team.parent, generateVideo({ durationSec: 180 })).expect(201);
        expect(body).toMatchObject({ kind: 'video', durationSec: 180 });
    });

    test('refuses a video of 3 minutes and 1 second', async () => {
        const request = postMedia(team, team.parent, generateVideo({ durationSec: 181 }));
        expect(await readRefusal(request)).toEqual(createCleanRefusal(413, 'VIDEO_TOO_LONG'));
    });

    test('accepts a video of exactly 500 MB', async () => {
        const { body } = await postMedia(team, team.parent, await writePaddedFile(generateVideo(), 500 * MEGABYTE)).expect(201);
        expect(fs.statSync(listStoredFiles(context, `items/${body.id}`)[0]).size).toBe(500 * MEGABYTE);
    }, 180_000);

    test('refuses a video one byte over 500 MB', async () => {
        const request = postMedia(team, team.parent, await writePaddedFile(generateVideo(), 500 * MEGABYTE + 1));
        expect(await readRefusal(request)).toEqual(createCleanRefusal(413, 'VIDEO_TOO_LARGE'));
    }, 180_000);

    test.each([{ container: 'matroska' }, { container: 'mov', codec: 'mjpeg' }])('refuses %j', async (options) => {
        const request = postMedia(team, team.parent, generateVideo(options));
        expect(await readRefusal(request)).toEqual(createCleanRefusal(415, 'UNSUPPORTED_MEDIA'));
    });
});
