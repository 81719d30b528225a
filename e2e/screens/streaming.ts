import { createResultEntry } from '../../packages/shared/src/scoring/createEntries';
import { createParent } from '../support/accounts';
import { getButton, getText, openApp } from '../support/app';
import { openAsDemo, TEAM_DATA_URL } from '../support/screenStates';
import {
    createStreamableGame,
    endStream,
    goLive,
    openCamera,
    requireVideoPrograms,
    VIDEO_TIMEOUT,
    waitForRecording,
} from '../support/streaming';

const LANDSCAPE_VIEWPORT = { width: 740, height: 360 };
const PHONE_VIEWPORT = { width: 360, height: 640 };

function createGame() {
    requireVideoPrograms();
    return createStreamableGame();
}

async function createLiveGame(broadcasterPage) {
    const game = await createGame();
    await goLive(broadcasterPage, game);
    return game;
}

async function openWithoutPermission(page) {
    const { coach, gameId } = await createGame();
    await page.addInitScript(() => {
        navigator.permissions.query = async () => ({ state: 'prompt' });
        navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('denied', 'NotAllowedError'));
    });
    await openApp(page, coach, `/game/${gameId}/broadcast`);
    await getButton(page, 'Continue').waitFor();
}

export const screens = [
    { name: 'permission', open: openWithoutPermission },
    {
        name: 'permission-denied',
        async open(page) {
            await openWithoutPermission(page);
            await getButton(page, 'Continue').click();
            await getButton(page, 'Open settings').waitFor();
        },
    },
    {
        name: 'unavailable',
        async open(page) {
            const { coach, gameId } = await createStreamableGame();
            await page.route('**/stream', async (route) => {
                const response = await route.fetch();
                await route.fulfill({ response, json: { ...(await response.json()), isServerReady: false } });
            });
            await openApp(page, coach, `/game/${gameId}/broadcast`);
            await getText(page, 'No live video').waitFor();
        },
    },
    {
        name: 'parent-not-allowed',
        dataUrl: TEAM_DATA_URL,
        async open(page) {
            const { coach, gameId } = await createStreamableGame();
            await openApp(page, await createParent(coach), `/game/${gameId}/broadcast`);
        },
    },
    {
        name: 'no-replay',
        dataUrl: TEAM_DATA_URL,
        async open(page) {
            const { coach, gameId } = await createStreamableGame();
            await openApp(page, coach, `/game/${gameId}/replay`);
        },
    },
    { name: 'preview', open: async (page) => openCamera(page, await createGame()) },
    { name: 'live', viewports: [PHONE_VIEWPORT, LANDSCAPE_VIEWPORT], open: createLiveGame },
    {
        name: 'member',
        async open(page, { createPage }) {
            const { coach, gameId } = await createLiveGame(await createPage());
            await openApp(page, await createParent(coach), `/game/${gameId}`);
            await page.locator('video').waitFor(VIDEO_TIMEOUT);
        },
    },
    {
        name: 'spectator',
        viewports: [PHONE_VIEWPORT, { width: 1280, height: 800 }],
        async open(page, { createPage }) {
            const { link, logEntry } = await createLiveGame(await createPage());
            await page.goto(link.url);
            await logEntry(({ state }) => createResultEntry(state, 'groundout'));
            await getButton(page, 'Tap for sound').waitFor(VIDEO_TIMEOUT);
        },
    },
    {
        name: 'replay',
        async open(page, { createPage }) {
            const broadcasterPage = await createPage();
            const game = await createLiveGame(broadcasterPage);
            await waitForRecording(game);
            await endStream(broadcasterPage);
            await openApp(page, game.coach, `/game/${game.gameId}/replay`);
            await getButton(page, 'Delete replay').waitFor();
        },
    },
    { name: 'clip-settings', open: openAsDemo('parent', '/settings/clips'), dataUrl: TEAM_DATA_URL },
    { name: 'clip-settings-coach', open: openAsDemo('coach', '/settings/clips') },
];
