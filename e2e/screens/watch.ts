import { callApi, createCoach, createEvent, getDemoAccount } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { getText, openApp, openTab } from '../support/app';
import { createScoredGame } from '../support/games';
import { DESKTOP_VIEWPORT, PHONE_VIEWPORTS } from '../support/viewports';
import { getScoreboard } from '../support/scoring';
import { createNetworkSwitch } from '../support/sync';
import { createGameLink } from '../support/watchLinks';

const viewports = [...PHONE_VIEWPORTS, DESKTOP_VIEWPORT];

async function openDemoLink(page) {
    const coach = await getDemoAccount('coach');
    const [link] = await callApi(coach, 'GET', `${coach.teamPath}/watch-links`);
    await page.goto(link.url);
    await getScoreboard(page).waitFor();
}

export const screens = [
    { name: 'links', open: async (page) => openApp(page, await getDemoAccount('coach'), '/watch-links') },
    { name: 'no-links', open: async (page) => openApp(page, await createCoach(), '/watch-links') },
    { name: 'new-link', open: async (page) => openApp(page, await getDemoAccount('coach'), '/watch-links/new') },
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
