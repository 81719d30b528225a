import { createTestTeam } from '../support/factories';
import { createTestMedia, downloadFile, getMediaPath } from '../support/media';
import { setUpTestApp } from '../support/testApp';

const HOUR_MS = 3_600_000;
const context = setUpTestApp();
let team;
let media;

beforeEach(async () => {
    context.clock.setTime('2027-04-17T12:30:00Z');
    team = await createTestTeam(context);
    media = await createTestMedia(context, team);
});

async function getCurrentUrl() {
    return (await team.parent.get(getMediaPath(media))).body.url;
}

test('a URL may be cached privately until it expires', async () => {
    const { headers } = await downloadFile(context, media.url).expect(200);
    expect(headers['cache-control']).toBe(`private, max-age=${11.5 * 3600}, immutable`);
});

test('a URL stays the same for hours, so that caches hit', async () => {
    context.clock.advanceTime(5 * HOUR_MS);
    expect(await getCurrentUrl()).toBe(media.url);
});

test('an expired URL is refused', async () => {
    context.clock.advanceTime(12 * HOUR_MS);
    expect((await team.parent.get(media.url).expect(403)).body.code).toBe('URL_EXPIRED');
});

test('a renewed URL revalidates the copy that was cached under the old one', async () => {
    const { headers } = await downloadFile(context, media.url);
    context.clock.advanceTime(12 * HOUR_MS);
    expect((await downloadFile(context, await getCurrentUrl()).set('If-None-Match', headers.etag)).status).toBe(304);
});

test.each([
    ['a later expiry', (url) => url.replace('expires=', 'expires=9')],
    ['another variant', (url) => url.replace('/full', '/thumbnail')],
    ['the original', (url) => url.replace('/full', '/original')],
    ['a changed signature', (url) => url.replace(/signature=./, 'signature=~')],
    ['a longer signature', (url) => `${url}é`],
    ['no signature', (url) => url.split('?')[0]],
])('a URL with %s is refused', async (_description, alterUrl) => {
    expect((await team.parent.get(encodeURI(alterUrl(media.url))).expect(403)).body.code).toBe('INVALID_SIGNATURE');
});

test('a signature opens no other item', async () => {
    const otherMedia = await createTestMedia(context, team);
    expect((await downloadFile(context, media.url.replace(media.id, otherMedia.id))).status).toBe(403);
});

test('answers a range request with those bytes', async () => {
    const { body: content } = await downloadFile(context, media.url);
    const { body, headers } = await downloadFile(context, media.url).set('Range', 'bytes=10-109').expect(206);
    expect(headers['content-range']).toBe(`bytes 10-109/${content.length}`);
    expect(body).toEqual(content.subarray(10, 110));
});

test('refuses a range beyond the end', async () => {
    expect((await downloadFile(context, media.url).set('Range', 'bytes=99999999-')).status).toBe(416);
});

test('a URL stops working as soon as its item is deleted', async () => {
    await team.coach.delete(getMediaPath(media)).expect(204);
    expect((await downloadFile(context, media.url)).status).toBe(404);
});
