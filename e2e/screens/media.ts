import { drawTeam, drawTrophy } from '../../packages/api/dev/seed/mediaPictures';
import { callApi, createCoach, getDemoAccount } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { getButton, getField, openApp, openTab } from '../support/app';
import { createLargeTeamCoach } from '../support/largeTeam';
import { createMedia, pickFiles, UPLOAD_URL } from '../support/media';
import { openAsDemo } from '../support/screenStates';

const ALBUMS_URL = `${API_URL}/teams/*/albums*`;
const MEDIA_URL = new RegExp(`^${API_URL}/media(/[^/]+)?\\?`);
const LONG_CAPTION =
    'Bottom of the sixth, two outs, bases loaded, and the whole dugout on the fence when the ball finally dropped in behind second base. What a way to end the tournament weekend, everyone!';

const [TEAM_PICTURE, TROPHY_PICTURE] = [drawTeam('day'), drawTrophy()].map((picture) => ({
    name: 'picture.svg',
    mimeType: 'image/svg+xml',
    buffer: Buffer.from(picture),
}));

async function openDemoAlbum(page, role) {
    await openApp(page, await getDemoAccount(role), '/media');
    await getButton(page, /^Opening Cup/).click();
}

/** Queues three photos. The first is refused and the second never ends, so nothing reaches the demo team. */
async function startStalledUploads(page) {
    let uploadCount = 0;
    await page.route(UPLOAD_URL, (route) => {
        if (route.request().method() !== 'POST') return route.fallback();
        uploadCount += 1;
        if (uploadCount === 1) return route.fulfill({ status: 415, json: { code: 'UNSUPPORTED_MEDIA' } });
    });
    await openApp(page, await getDemoAccount('parent'), '/media');
    await getButton(page, 'Upload').click();
    await pickFiles(page, [TEAM_PICTURE, TROPHY_PICTURE, TEAM_PICTURE]);
    await getButton(page, 'Upload 3 items').click();
    await getButton(page, 'Uploading 1 of 2 · 1 failed').waitFor();
}

/** Reports the album's first two items as processing and failed. */
function markItemsUnready(page) {
    return page.route(`${API_URL}/media?albumId=*`, async (route) => {
        const json = await (await route.fetch()).json();
        ['processing', 'failed'].forEach((status, index) =>
            Object.assign(json.items[index], { status, url: null, thumbUrl: null })
        );
        await route.fulfill({ json });
    });
}

/** A large team, an album with the longest title, and a photo with a long caption that tags every player. */
async function createStressMedia() {
    const coach = await createLargeTeamCoach();
    const album = await callApi(coach, 'POST', `${coach.teamPath}/albums`, { title: 'Memorial Day Weekend Invitational Finals' });
    await callApi(coach, 'POST', `${coach.teamPath}/albums`, { title: 'Party' });
    const playerIds = coach.players.map(({ id }) => id).join(',');
    return { coach, media: await createMedia(coach, { albumId: album.id, caption: LONG_CAPTION, playerIds }) };
}

export const screens = [
    { name: 'albums', open: openAsDemo('coach', '/media'), dataUrl: ALBUMS_URL },
    { name: 'everything', open: openAsDemo('parent', '/album/all'), dataUrl: MEDIA_URL },
    { name: 'albums-stress', open: async (page) => openApp(page, (await createStressMedia()).coach, '/media') },
    {
        name: 'viewer-stress',
        dataUrl: MEDIA_URL,
        async open(page) {
            const { coach, media } = await createStressMedia();
            await openApp(page, coach, `/media/${media.id}`);
        },
    },
    {
        name: 'album-picker-stress',
        async open(page) {
            await openApp(page, (await createStressMedia()).coach, '/upload');
            await getButton(page, 'No album').click();
        },
    },
    { name: 'empty', open: async (page) => openApp(page, await createCoach(), '/media') },
    { name: 'uploading', expectsFailedRequests: true, open: startStalledUploads },
    {
        name: 'upload-queue',
        expectsFailedRequests: true,
        async open(page) {
            await startStalledUploads(page);
            await getButton(page, /^Uploading/).click();
        },
    },
    {
        name: 'new-album',
        async open(page) {
            await openApp(page, await getDemoAccount('coach'), '/media');
            await getButton(page, 'New album').click();
        },
    },
    {
        name: 'album-processing',
        async open(page) {
            await markItemsUnready(page);
            await openDemoAlbum(page, 'coach');
        },
    },
    {
        name: 'failed-item',
        async open(page) {
            await markItemsUnready(page);
            await openDemoAlbum(page, 'coach');
            await getButton(page, /, Failed$/).click();
        },
    },
    {
        name: 'viewer-parent',
        async open(page) {
            await openDemoAlbum(page, 'parent');
            await getButton(page, 'Photo: Under the lights').click();
        },
    },
    {
        name: 'viewer-video',
        async open(page) {
            await openApp(page, await getDemoAccount('parent'), '/album/all');
            await getButton(page, /^(Video|Photo)/)
                .first()
                .click();
        },
    },
    {
        name: 'viewer-options',
        async open(page) {
            await openDemoAlbum(page, 'coach');
            await getButton(page, 'Photo: Before the first game').click();
            await getButton(page, 'Options').click();
        },
    },
    {
        name: 'edit-item',
        dataUrl: MEDIA_URL,
        async open(page) {
            const coach = await getDemoAccount('coach');
            const { items } = await callApi(coach, 'GET', `/media?teamId=${coach.team.id}`);
            await openApp(page, coach, `/media/${items[0].id}/edit`);
        },
    },
    {
        name: 'player',
        async open(page) {
            const parent = await getDemoAccount('parent');
            await openApp(page, parent, `/player/${parent.team.linkedPlayerIds[0]}/media`);
        },
    },
    {
        name: 'highlights',
        dataUrl: `${API_URL}/media?isHighlight=*`,
        async open(page) {
            await openApp(page, await getDemoAccount('coach'), '/media');
            await openTab(page, 'Highlights');
        },
    },
    {
        name: 'no-highlights',
        async open(page) {
            await openApp(page, await createCoach(), '/media');
            await openTab(page, 'Highlights');
        },
    },
    {
        name: 'upload-form',
        hasOfflineState: true,
        async open(page) {
            await openApp(page, await getDemoAccount('parent'), '/upload');
            await pickFiles(page, [TEAM_PICTURE, TROPHY_PICTURE, { ...TEAM_PICTURE, name: 'hit.mp4', mimeType: 'video/mp4' }]);
            await getButton(page, 'Upload 3 items').waitFor();
            await page.getByRole('checkbox', { name: '#7 Maya R.' }).click();
            await getField(page, 'Caption').fill('Rally in the fifth');
        },
    },
    {
        name: 'camera-denied',
        async open(page) {
            await page.context().grantPermissions([]);
            await openApp(page, await getDemoAccount('parent'), '/upload');
            await getButton(page, 'Take photo').click();
            await getButton(page, 'Open settings').waitFor();
        },
    },
];
