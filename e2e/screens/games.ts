import { callApi, createCoach, createEvent, createParent, getDemoAccount } from '../support/accounts';
import { getButton, getText, openApp, openTab } from '../support/app';
import { createStressGame } from '../support/games';
import { startTestGame, tapMenu } from '../support/scoring';
import { openAsDemo, TEAM_DATA_URL } from '../support/screenStates';
import { createNetworkSwitch } from '../support/sync';

/** Opens the demo's live game, or its latest final one. */
async function openDemoGame(page, role, status) {
    const account = await getDemoAccount(role);
    const events = await callApi(account, 'GET', `${account.teamPath}/events`);
    await openApp(page, account, `/game/${events.findLast((event) => event.status === status).id}`);
}

export const screens = [
    { name: 'list', open: openAsDemo('coach', '/games'), dataUrl: TEAM_DATA_URL },
    { name: 'list-parent', open: openAsDemo('parent', '/games') },
    {
        name: 'list-stress',
        async open(page) {
            const { coach, event } = await createStressGame({ shouldStop: ({ inning }) => inning === 4 });
            await createEvent(coach, { opponent: event.opponent, type: 'scrimmage' });
            await openApp(page, coach, '/games');
        },
    },
    { name: 'empty', open: async (page) => openApp(page, await createCoach(), '/games') },
    {
        name: 'pregame',
        async open(page) {
            const coach = await createCoach();
            await openApp(page, coach, `/game/${(await createEvent(coach)).id}`);
        },
    },
    {
        name: 'pregame-parent',
        async open(page) {
            const coach = await createCoach();
            await openApp(page, await createParent(coach), `/game/${(await createEvent(coach)).id}`);
        },
    },
    { name: 'live-parent', open: (page) => openDemoGame(page, 'parent', 'live') },
    { name: 'live-coach', open: (page) => openDemoGame(page, 'coach', 'live') },
    {
        name: 'live-reconnecting',
        expectsFailedRequests: true,
        async open(page) {
            const network = await createNetworkSwitch(page);
            await openDemoGame(page, 'parent', 'live');
            await openTab(page, 'Plays');
            await network.disconnect();
            await getText(page, 'Reconnecting').waitFor();
        },
    },
    { name: 'box-score', open: (page) => openDemoGame(page, 'coach', 'final'), dataUrl: TEAM_DATA_URL },
    {
        name: 'box-score-stress',
        async open(page) {
            const { coach, event } = await createStressGame();
            await openApp(page, coach, `/game/${event.id}`);
        },
    },
    {
        name: 'box-score-pitching',
        async open(page) {
            await openDemoGame(page, 'parent', 'final');
            await page.getByRole('table', { name: 'Hawks pitching' }).evaluate((table) => table.scrollIntoView());
        },
    },
    {
        name: 'forfeit',
        async open(page) {
            await startTestGame(page);
            await tapMenu(page, 'End game', 'Forfeit by Otters');
            await getButton(page, 'See the box score').click();
        },
    },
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
