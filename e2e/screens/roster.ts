import { createCoach, getDemoAccount } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { getButton, getField, getText, openApp } from '../support/app';

const PLAYERS_URL = `${API_URL}/teams/*/players`;

export const screens = [
    { name: 'list', open: async (page) => openApp(page, await getDemoAccount('coach'), '/roster') },
    { name: 'parent', open: async (page) => openApp(page, await getDemoAccount('parent'), '/roster') },
    { name: 'empty', open: async (page) => openApp(page, await createCoach(), '/roster') },
    {
        name: 'loading',
        isLoadingState: true,
        async open(page) {
            await page.route(PLAYERS_URL, () => {});
            await openApp(page, await getDemoAccount('coach'), '/roster');
            await getText(page, 'Hawks').waitFor();
        },
    },
    {
        name: 'error',
        expectsFailedRequests: true,
        async open(page) {
            await page.route(PLAYERS_URL, (route) => route.abort());
            await openApp(page, await getDemoAccount('coach'), '/roster');
            await getButton(page, 'Try again').waitFor();
        },
    },
    {
        name: 'offline',
        expectsFailedRequests: true,
        async open(page) {
            await openApp(page, await getDemoAccount('coach'), '/roster');
            await getText(page, 'Maya R.').waitFor();
            await page.context().setOffline(true);
            await getText(page, /^Offline/).waitFor();
        },
    },
    {
        name: 'invalid-player',
        async open(page) {
            await openApp(page, await getDemoAccount('coach'), '/player/new');
            await getField(page, 'First name').fill('Ruby');
            await getButton(page, 'Save player').click();
        },
    },
    {
        name: 'edit-player',
        async open(page) {
            const coach = await createCoach({ playerCount: 1 });
            await openApp(page, coach, `/player/${coach.players[0].id}/edit`);
        },
    },
    {
        name: 'discard-dialog',
        async open(page) {
            await openApp(page, await getDemoAccount('coach'), '/roster');
            await getButton(page, 'Add player').click();
            await getField(page, 'First name').fill('Ruby');
            await getButton(page, 'Back').click();
            await getButton(page, 'Keep editing').waitFor();
        },
    },
];
