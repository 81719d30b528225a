import { callApi, createAccount, createCoach, createParent, getDemoAccount } from '../support/accounts';
import { getButton, getField, getText, openApp } from '../support/app';
import { generatePhone } from '../support/mail';
import { recordNotifications } from '../support/notifications';

function createDemoScreen(name, role, path) {
    return { name, open: async (page) => openApp(page, await getDemoAccount(role), path) };
}

export const screens = [
    { name: 'sign-in', open: (page) => page.goto('/') },
    { name: 'sign-up', open: (page) => page.goto('/sign-up') },
    { name: 'reset-password', open: (page) => page.goto('/reset-password') },
    {
        name: 'phone-code',
        async open(page) {
            await page.goto('/phone');
            await getField(page, 'Mobile number').fill(generatePhone());
            await getButton(page, 'Text me a code').click();
            await getText(page, 'Check your texts').waitFor();
        },
    },
    { name: 'no-teams', open: async (page) => openApp(page, await createAccount()) },
    createDemoScreen('teams', 'coach', '/teams'),
    createDemoScreen('new-team', 'coach', '/teams/new'),
    createDemoScreen('join-team', 'parent', '/teams/join'),
    createDemoScreen('account', 'parent', '/account'),
    createDemoScreen('edit-name', 'parent', '/account/name'),
    createDemoScreen('coaches-only', 'parent', '/announcement'),
    createDemoScreen('more', 'coach', '/more'),
    {
        name: 'more-new-parent',
        open: async (page) => openApp(page, await createParent(await createCoach({ playerCount: 1 })), '/more'),
    },
    createDemoScreen('members', 'coach', '/members'),
    {
        name: 'member-link-request',
        async open(page) {
            const coach = await createCoach({ playerCount: 1 });
            const parent = await createParent(coach, 'Alexandria Montgomery-Whitfield');
            await callApi(parent, 'PUT', `${coach.teamPath}/link-requests/${coach.players[0].id}`);
            await openApp(page, coach, `/members/${parent.user.id}`);
            await getButton(page, 'Approve').waitFor();
        },
    },
    createDemoScreen('my-players', 'parent', '/members/my-players'),
    createDemoScreen('inbox', 'coach', '/inbox'),
    createDemoScreen('announcement', 'coach', '/announcement'),
    {
        name: 'notifications-denied',
        async open(page) {
            await recordNotifications(page, 'denied');
            await page.addInitScript(() => localStorage.setItem('notifications.hasPrompted', 'true'));
            await openApp(page, await getDemoAccount('parent'), '/settings/notifications');
            await getButton(page, 'Open settings').waitFor();
        },
    },
    createDemoScreen('team-settings', 'coach', '/settings/team'),
    createDemoScreen('delete-team', 'coach', '/settings/delete-team'),
    createDemoScreen('delete-account', 'parent', '/account/delete'),
];
