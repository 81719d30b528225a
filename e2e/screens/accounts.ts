import { callApi, createAccount, createCoach, createEvent, createParent, getDemoAccount } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { getButton, getField, openApp } from '../support/app';
import { generatePhone } from '../support/mail';
import { recordNotifications } from '../support/notifications';
import { openAsDemo, TEAM_DATA_URL } from '../support/screenStates';
import { getStressTeam, openAsStressMember } from '../support/stressTeam';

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
            await getField(page, '6-digit code').fill('204');
        },
    },
    { name: 'no-teams', open: async (page) => openApp(page, await createAccount()) },
    { name: 'teams', open: openAsDemo('coach', '/teams'), dataUrl: `${API_URL}/teams` },
    {
        name: 'teams-long-names',
        async open(page) {
            const parent = await createParent(await createCoach());
            const coach = await createCoach({ name: 'Northwest Suburban Thunderhawks' });
            await createEvent(coach, { opponent: 'Lake Springfield Fighting Muskies Navy' });
            await callApi(parent, 'POST', '/teams/join', { joinCode: coach.team.joinCode });
            await openApp(page, parent, '/teams');
            await getButton(page, /Muskies/).waitFor();
        },
    },
    { name: 'new-team', open: openAsDemo('coach', '/teams/new'), hasOfflineState: true },
    { name: 'join-team', open: openAsDemo('parent', '/teams/join') },
    { name: 'account', open: openAsDemo('parent', '/account') },
    { name: 'edit-name', open: openAsDemo('parent', '/account/name') },
    { name: 'coaches-only', open: openAsDemo('parent', '/announcement') },
    { name: 'more', open: openAsDemo('coach', '/more'), hasOfflineState: true },
    {
        name: 'more-new-parent',
        open: async (page) => openApp(page, await createParent(await createCoach({ playerCount: 1 })), '/more'),
    },
    { name: 'members', open: openAsDemo('coach', '/members'), dataUrl: TEAM_DATA_URL },
    { name: 'members-parent', open: openAsDemo('parent', '/members') },
    { name: 'members-empty', open: async (page) => openApp(page, await createCoach(), '/members') },
    { name: 'members-long-names', open: openAsStressMember('coach', '/members') },
    {
        name: 'member',
        dataUrl: TEAM_DATA_URL,
        async open(page) {
            const { coach, parent } = await getStressTeam();
            await openApp(page, coach, `/members/${parent.user.id}`);
        },
    },
    { name: 'my-players', open: openAsDemo('parent', '/members/my-players'), dataUrl: TEAM_DATA_URL },
    { name: 'inbox', open: openAsDemo('coach', '/inbox'), dataUrl: `${API_URL}/me/notifications*` },
    { name: 'inbox-empty', open: async (page) => openApp(page, await createCoach(), '/inbox') },
    {
        name: 'notifications',
        async open(page) {
            await recordNotifications(page);
            await openApp(page, await getDemoAccount('parent'), '/settings/notifications');
        },
        dataUrl: `${API_URL}/me/notifications/preferences`,
    },
    { name: 'announcement', open: openAsDemo('coach', '/announcement'), hasOfflineState: true },
    {
        name: 'notifications-denied',
        async open(page) {
            await recordNotifications(page, 'denied');
            await page.addInitScript(() => localStorage.setItem('notifications.hasPrompted', 'true'));
            await openApp(page, await getDemoAccount('parent'), '/settings/notifications');
            await getButton(page, 'Open settings').waitFor();
        },
    },
    { name: 'team-settings', open: openAsDemo('coach', '/settings/team') },
    { name: 'delete-team', open: openAsDemo('coach', '/settings/delete-team') },
    { name: 'delete-account-owner', open: openAsDemo('coach', '/account/delete') },
    { name: 'delete-account', open: openAsDemo('parent', '/account/delete'), dataUrl: `${API_URL}/teams` },
];
