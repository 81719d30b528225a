import { drawField } from '../../packages/api/dev/seed/mediaPictures';
import { callApi, createCoach, createEvent, getDemoAccount } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { chooseOption, getText, openApp, openTab } from '../support/app';
import { createScoredGame, createStressGame } from '../support/games';
import { getScoreboard } from '../support/scoring';
import { openAsDemo, TEAM_DATA_URL } from '../support/screenStates';
import { createNetworkSwitch } from '../support/sync';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORTS } from '../support/viewports';
import { createGameLink } from '../support/watchLinks';

const viewports = [...PHONE_VIEWPORTS, DESKTOP_VIEWPORT];

async function getDemoLinkUrl() {
    const coach = await getDemoAccount('coach');
    const [link] = await callApi(coach, 'GET', `${coach.teamPath}/watch-links`);
    return link.url;
}

async function openDemoLink(page) {
    await page.goto(await getDemoLinkUrl());
    await getScoreboard(page).waitFor();
}

/** The link of a live game between teams with long names. */
async function createStressLink() {
    const { coach, event } = await createStressGame({ shouldStop: (_state, eventCount) => eventCount >= 120 });
    return { coach, link: await createGameLink(coach, event.id) };
}

export const screens = [
    { name: 'links', open: openAsDemo('coach', '/watch-links'), dataUrl: TEAM_DATA_URL },
    { name: 'links-assistant', open: openAsDemo('assistant', '/watch-links') },
    { name: 'links-parent', open: openAsDemo('parent', '/watch-links') },
    { name: 'no-links', open: async (page) => openApp(page, await createCoach(), '/watch-links') },
    { name: 'new-link', open: openAsDemo('coach', '/watch-links/new'), hasOfflineState: true },
    { name: 'links-stress', open: async (page) => openApp(page, (await createStressLink()).coach, '/watch-links') },
    {
        name: 'new-game-link',
        async open(page) {
            const { coach } = await createStressLink();
            await createEvent(coach);
            await openApp(page, coach, '/watch-links/new');
            await chooseOption(page, 'What can they watch?', 'One game');
        },
    },
    {
        name: 'page-loading',
        viewports,
        isLoadingState: true,
        async open(page) {
            await page.route('**/game', () => {});
            await page.goto(await getDemoLinkUrl());
        },
    },
    {
        name: 'page-stress',
        viewports,
        async open(page) {
            await page.goto((await createStressLink()).link.url);
            await getScoreboard(page).waitFor();
        },
    },
    { name: 'page-live', viewports, open: openDemoLink },
    {
        name: 'page-pregame',
        viewports,
        async open(page) {
            const coach = await createCoach();
            await page.goto((await createGameLink(coach, (await createEvent(coach)).id)).url);
            await getText(page, 'No plays yet').waitFor();
        },
    },
    {
        name: 'page-final',
        viewports,
        async open(page) {
            const coach = await createCoach({ playerCount: 10 });
            await page.goto((await createGameLink(coach, (await createScoredGame(coach)).event.id)).url);
            await openTab(page, 'Box score');
        },
    },
    {
        name: 'page-clips',
        viewports,
        async open(page) {
            const clips = ['Maya R. hits a home run', 'Owen T. gets a strikeout'].map((caption, index) => ({
                mediaId: index,
                caption,
            }));
            await page.route('**/clips', (route) => route.fulfill({ json: clips }));
            await page.route('**/clips/*', (route) => route.fulfill({ contentType: 'image/svg+xml', body: drawField('day') }));
            await openDemoLink(page);
            await openTab(page, 'Clips');
        },
    },
    {
        name: 'page-reconnecting',
        async open(page) {
            const network = await createNetworkSwitch(page);
            await openDemoLink(page);
            await network.blockSockets();
            await getText(page, 'Reconnecting').waitFor();
        },
    },
    {
        name: 'page-expired',
        async open(page) {
            await page.goto(`${API_URL}/watch/unknown`);
            await getText(page, 'Link expired').waitFor();
        },
    },
];
