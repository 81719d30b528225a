import { callApi, createCoach, createEvent, getDemoAccount } from '../support/accounts';
import { getButton, getText, openApp, openTab } from '../support/app';

/** Opens the demo's live game, or its latest final one. */
async function openDemoGame(page, role, status) {
    const account = await getDemoAccount(role);
    const events = await callApi(account, 'GET', `${account.teamPath}/events`);
    await openApp(page, account, `/game/${events.findLast((event) => event.status === status).id}`);
    await page.getByRole('tab', { name: 'Recap' }).waitFor();
}

export const screens = [
    { name: 'list', open: async (page) => openApp(page, await getDemoAccount('coach'), '/games') },
    { name: 'empty', open: async (page) => openApp(page, await createCoach(), '/games') },
    {
        name: 'pregame',
        async open(page) {
            const coach = await createCoach();
            await openApp(page, coach, `/game/${(await createEvent(coach)).id}`);
        },
    },
    { name: 'live-parent', open: (page) => openDemoGame(page, 'parent', 'live') },
    { name: 'live-coach', open: (page) => openDemoGame(page, 'coach', 'live') },
    { name: 'box-score', open: (page) => openDemoGame(page, 'coach', 'final') },
    {
        name: 'recap',
        async open(page) {
            await openDemoGame(page, 'parent', 'final');
            await openTab(page, 'Recap');
        },
    },
    {
        name: 'menu',
        async open(page) {
            await openDemoGame(page, 'coach', 'final');
            await getButton(page, 'Share and more').click();
            await getText(page, 'Correct a play').waitFor();
        },
    },
];
