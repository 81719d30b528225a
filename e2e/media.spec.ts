import { generateVideo, shouldSkipVideo } from '../packages/api/tests/support/mediaFiles';
import { callApi, createCoach, createParent } from './support/accounts';
import { expect, getButton, getField, getText, openApp, openTab, test } from './support/app';
import { blockUploads, createMedia, createPhotoFile, listMedia, pickFiles, UPLOAD_URL } from './support/media';

const MEGABYTE = 1024 * 1024;
const ALBUM_PAGE_SIZE = 60;

async function uploadPhoto(page, caption, content) {
    await pickFiles(page, [await createPhotoFile(content)]);
    await getField(page, 'Caption').fill(caption);
    await getButton(page, 'Upload 1 item').click();
}

test('photos uploaded to a new album reach a parent without a reload', async ({ page, createPage }) => {
    const coach = await createCoach();
    const parentPage = await createPage();
    await openApp(parentPage, await createParent(coach), '/media');
    await openApp(page, coach, '/media');
    await getButton(page, 'Create an album').click();
    await getField(page, 'Album name').fill('Opening Day');
    await getButton(page, 'Create album').click();
    await getText(page, 'Nothing here yet').waitFor();
    await getButton(page, 'Upload').click();
    await pickFiles(page, [await createPhotoFile(), await createPhotoFile()]);
    await getField(page, 'Caption').fill('First pitch');
    await getButton(page, 'Upload 2 items').click();

    await expect(getButton(page, 'Photo: First pitch')).toHaveCount(2);
    const cover = getButton(parentPage, /^Opening Day, .* 2 items$/).locator('img');
    await expect(cover.last()).toHaveJSProperty('naturalWidth', 128);
});

test('Home shows the latest photo', async ({ page }) => {
    const coach = await createCoach();
    await createMedia(coach, { caption: 'Team photo' });
    await openApp(page, coach);
    await expect(getButton(page, 'Photo: Team photo')).toBeVisible();
});

test('a tagged photo shows on the player’s page', async ({ page }) => {
    const coach = await createCoach({ playerCount: 2 });
    await openApp(page, coach, '/upload');
    await page.getByRole('checkbox', { name: '#1 Maya R.' }).click();
    await uploadPhoto(page, 'Safe at home');
    await expect.poll(() => listMedia(coach)).toHaveLength(1);
    await page.goto(`/player/${coach.players[0].id}`);
    await expect(getButton(page, 'Photo: Safe at home')).toBeVisible();
});

test('an upload that fails offline completes once after a reload', async ({ page }) => {
    const coach = await createCoach();
    await openApp(page, coach, '/media');
    await getButton(page, 'Upload').click();
    await getButton(page, 'Library').waitFor();
    await blockUploads(page);
    await page.context().setOffline(true);
    await uploadPhoto(page, 'No signal');
    await getButton(page, '1 upload waiting').click();
    await expect(getText(page, 'No connection. We’ll keep trying.')).toBeVisible();

    await page.context().setOffline(false);
    await page.reload();
    await expect(getText(page, 'No signal')).toBeVisible();
    await page.unroute(UPLOAD_URL);
    await page.reload();
    await expect.poll(() => listMedia(coach)).toHaveLength(1);
    await expect(getText(page, 'All caught up')).toBeVisible();
    expect(await listMedia(coach)).toMatchObject([{ caption: 'No signal' }]);
});

test('a retry after a lost response makes no duplicate', async ({ page }) => {
    const coach = await createCoach();
    await page.addInitScript(() => {
        // The first upload reaches the server, but ends in the app as a network error.
        const { send } = XMLHttpRequest.prototype;
        window.uploadCount = 0;
        XMLHttpRequest.prototype.send = function (body) {
            if (body instanceof FormData && (window.uploadCount += 1) === 1) this.onload = this.onerror;
            send.call(this, body);
        };
    });
    await openApp(page, coach, '/media');
    await getButton(page, 'Upload').click();
    await uploadPhoto(page, 'Sent twice');
    await page.waitForFunction(() => window.uploadCount === 2);
    await expect(getButton(page, /^(Uploading|1 upload)/)).toHaveCount(0);
    expect(await listMedia(coach)).toHaveLength(1);
});

test('a refused upload says why and can be removed', async ({ page }) => {
    await openApp(page, await createCoach(), '/media');
    await getButton(page, 'Upload').click();
    await uploadPhoto(page, 'Damaged', Buffer.from('not a photo'));
    await getButton(page, '1 upload failed').click();
    await expect(getText(page, 'This isn’t a photo or video that Homestand can read.')).toBeVisible();
    await getButton(page, 'Remove upload').click();
    await getButton(page, 'Remove').click();
    await expect(getText(page, 'All caught up')).toBeVisible();
});

test('a photo over the limit is left out before sending', async ({ page }) => {
    await openApp(page, await createCoach(), '/upload');
    await pickFiles(page, [await createPhotoFile(Buffer.alloc(20 * MEGABYTE + 1)), await createPhotoFile()]);
    await expect(getText(page, '1 item was left out. Photos can be up to 20 MB.')).toBeVisible();
    await expect(getButton(page, 'Upload 1 item')).toBeVisible();
});

test('a parent can delete their own photo but not another’s', async ({ page }) => {
    const coach = await createCoach();
    const parent = await createParent(coach);
    const coachPhoto = await createMedia(coach, { caption: 'By the coach' });
    const parentPhoto = await createMedia(parent, { caption: 'By the parent' });
    await openApp(page, parent, `/media/${parentPhoto.id}`);
    await getButton(page, 'Options').click();
    await getButton(page, 'Delete photo').click();
    await getButton(page, 'Delete').click();
    await getText(page, 'Deleted.').waitFor();

    await expect(getText(page, 'By the coach')).toBeVisible();
    await expect(getButton(page, 'Options')).toHaveCount(0);
    await expect(callApi(parent, 'DELETE', `/media/${coachPhoto.id}?teamId=${coach.team.id}`)).rejects.toThrow('403');
    expect(await listMedia(coach)).toMatchObject([{ id: coachPhoto.id }]);
});

test.describe('the viewer', () => {
    let coach;

    test.beforeEach(async ({ page }) => {
        coach = await createCoach();
        await createMedia(coach, { caption: 'Oldest' });
        const { id } = await createMedia(coach, { caption: 'Middle' });
        await createMedia(coach, { caption: 'Newest' });
        await openApp(page, coach, `/media/${id}`);
        await expect(page.getByRole('img', { name: 'Photo: Middle' })).toBeInViewport({ ratio: 0.9 });
    });

    test('swipes to the next photo', async ({ page }) => {
        await page.getByRole('img', { name: 'Photo: Middle' }).hover();
        await page.mouse.wheel(390, 0);
        await expect(getText(page, 'Oldest')).toBeVisible();
    });

    test('keeps its photo through a rotation', async ({ page }) => {
        await page.setViewportSize({ width: 844, height: 390 });
        const photo = page.getByRole('img', { name: 'Photo: Middle' });
        await expect.poll(() => photo.boundingBox()).toMatchObject({ x: 0, width: 844 });
        await getButton(page, 'Next').click();
        await expect(page.getByRole('img', { name: 'Photo: Oldest' })).toBeInViewport({ ratio: 0.9 });
    });

    test('zooms on a double tap', async ({ page }) => {
        const photo = page.getByRole('img', { name: 'Photo: Middle' });
        await photo.dblclick();
        await expect.poll(async () => (await photo.boundingBox()).width).toBe(390 * 2.5);
    });

    test('shares the file', async ({ page }) => {
        const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, 'Share').click()]);
        expect(download.suggestedFilename()).toBe('homestand-photo.jpg');
    });

    test('shows an edited caption', async ({ page }) => {
        await getButton(page, 'Options').click();
        await getButton(page, 'Edit details').click();
        await getField(page, 'Caption').fill('Second base');
        await getButton(page, 'Save details').click();
        await expect(page.getByRole('img', { name: 'Photo: Second base' })).toBeInViewport({ ratio: 0.9 });
    });
});

test('a renamed album can be deleted and its photos stay', async ({ page }) => {
    const coach = await createCoach();
    const album = await callApi(coach, 'POST', `${coach.teamPath}/albums`, { title: 'Party' });
    await createMedia(coach, { albumId: album.id });
    await openApp(page, coach, '/media');
    await getButton(page, /^Party/).click();
    await getButton(page, 'Rename album').click();
    await getField(page, 'Album name').fill('Team party');
    await getButton(page, 'Save name').click();
    await page.getByRole('heading', { name: 'Team party' }).waitFor();
    await getButton(page, 'Delete album').click();
    await getButton(page, 'Delete').click();
    await getText(page, 'Album deleted.').waitFor();
    await expect(getButton(page, /^Team party/)).toHaveCount(0);
    await expect(getButton(page, 'Everything, 1 item')).toBeVisible();
});

test.describe('with more albums than one page holds', () => {
    let coach;

    test.beforeEach(async () => {
        coach = await createCoach();
        const createAlbum = (title) => callApi(coach, 'POST', `${coach.teamPath}/albums`, { title });
        await createAlbum('First season');
        await Promise.all(Array.from({ length: ALBUM_PAGE_SIZE }, (_, index) => createAlbum(`Game ${index + 1}`)));
    });

    test('the grid scrolls to the oldest', async ({ page }) => {
        await openApp(page, coach, '/media');
        await getButton(page, /^Game/).first().hover();
        await expect(async () => {
            await page.mouse.wheel(0, 10_000);
            expect(await getButton(page, /^First season/).count()).toBe(1);
        }).toPass({ intervals: [100] });
    });

    test('the upload form offers the oldest', async ({ page }) => {
        await openApp(page, coach, '/upload');
        await getButton(page, 'No album').click();
        await getButton(page, 'Show older albums').click();
        await getButton(page, 'First season').click();
        await expect(page.getByRole('dialog')).toHaveCount(0);
        await expect(getButton(page, 'First season')).toBeVisible();
    });
});

test.describe('highlights', () => {
    test.skip(shouldSkipVideo, 'ffmpeg is not installed');

    function listPlayingSources(page) {
        return page
            .locator('video')
            .evaluateAll((videos) =>
                videos
                    .filter((video) => !video.paused && video.getVideoPlaybackQuality().totalVideoFrames > 3)
                    .map(({ src }) => src)
            );
    }

    test('an uploaded highlight plays muted, and with sound after a tap', async ({ page }) => {
        await openApp(page, await createCoach(), '/media');
        await openTab(page, 'Highlights');
        await getButton(page, 'Upload a video').click();
        const buffer = generateVideo({ codec: 'hevc', container: 'mov', durationSec: 3, hasSound: true });
        await pickFiles(page, [{ name: 'hit.mov', mimeType: 'video/quicktime', buffer }]);
        await getButton(page, 'Upload 1 item').click();

        await expect.poll(() => listPlayingSources(page), { timeout: 60_000 }).toHaveLength(1);
        await expect(page.locator('video')).toHaveJSProperty('muted', true);
        await getButton(page, 'Tap for sound').click();
        await expect(page.locator('video')).toHaveJSProperty('muted', false);
    });

    test('only the visible highlight plays', async ({ page }) => {
        const coach = await createCoach();
        const fields = { content: generateVideo({ durationSec: 3 }), isHighlight: 'true' };
        const [older, newer] = [await createMedia(coach, fields), await createMedia(coach, fields)];
        await openApp(page, coach, '/media');
        await openTab(page, 'Highlights');
        await expect.poll(() => listPlayingSources(page)).toEqual([expect.stringContaining(newer.id)]);
        await page.mouse.move(195, 400);
        await page.mouse.wheel(0, 600);
        await expect.poll(() => listPlayingSources(page)).toEqual([expect.stringContaining(older.id)]);
        await openTab(page, 'Roster');
        await expect.poll(() => listPlayingSources(page)).toEqual([]);
    });
});
