import { randomUUID } from 'node:crypto';
import { callApi, createCoach, createEvent, getDemoAccount } from '../support/accounts';
import { getButton, getField, getText, openApp } from '../support/app';
import { openAsDemo, TEAM_DATA_URL } from '../support/screenStates';
import { getStressTeam, openAsStressMember } from '../support/stressTeam';

/** Opens the demo team's last event against `opponent`, which is an upcoming one. */
async function openDemoEvent(page, role, opponent, pathSuffix = '') {
    const account = await getDemoAccount(role);
    const events = await callApi(account, 'GET', `${account.teamPath}/events`);
    await openApp(page, account, `/event/${events.findLast((event) => event.opponent === opponent).id}${pathSuffix}`);
}

function scrollTo(locator) {
    return locator.evaluate((element) => element.scrollIntoView());
}

export const screens = [
    { name: 'agenda', open: openAsDemo('coach', '/schedule'), dataUrl: TEAM_DATA_URL },
    { name: 'parent', open: openAsDemo('parent', '/schedule') },
    { name: 'long-names', open: openAsStressMember('parent', '/schedule') },
    { name: 'empty', open: async (page) => openApp(page, await createCoach(), '/schedule') },
    {
        name: 'deleted-event',
        expectsFailedRequests: true,
        async open(page) {
            await openApp(page, await createCoach(), `/event/${randomUUID()}`);
            await getText(page, 'No longer here').waitFor();
        },
    },
    {
        name: 'imported-address',
        async open(page) {
            const coach = await createCoach();
            const location = { name: 'Old Settlers Park', address: '3300 Palm Valley Blvd, Round Rock, TX 78665' };
            await openApp(
                page,
                coach,
                `/event/${(await createEvent(coach, { type: 'practice', opponent: null, homeAway: null, location })).id}`
            );
            await getText(page, /^The pin marks the town/).waitFor({ timeout: 60_000 });
        },
    },
    {
        name: 'calendar-feed',
        async open(page) {
            await openApp(page, await createCoach(), '/schedule');
            await getButton(page, 'Add to your calendar').click();
            await getButton(page, 'Get my calendar link').click();
            await getButton(page, 'Copy link').waitFor();
        },
    },
    { name: 'event', open: (page) => openDemoEvent(page, 'coach', 'Foxes'), dataUrl: TEAM_DATA_URL },
    {
        name: 'event-long-names',
        async open(page) {
            const { parent, event } = await getStressTeam();
            await openApp(page, parent, `/event/${event.id}`);
        },
    },
    { name: 'edit-event', open: (page) => openDemoEvent(page, 'coach', null, '/edit'), dataUrl: TEAM_DATA_URL },
    {
        name: 'weekly-event',
        async open(page) {
            await openApp(page, await getDemoAccount('coach'), '/event/new');
            await page.getByRole('switch', { name: 'Repeat weekly' }).click();
            await scrollTo(getText(page, 'Arrive early'));
        },
    },
    { name: 'event-parent', open: (page) => openDemoEvent(page, 'parent', 'Foxes') },
    { name: 'event-cancelled', open: (page) => openDemoEvent(page, 'coach', 'Pirates') },
    {
        name: 'attendance',
        async open(page) {
            await openDemoEvent(page, 'coach', 'Foxes');
            await getButton(page, '7 Maya R.').waitFor();
            await scrollTo(getText(page, 'Who’s coming'));
        },
    },
    {
        name: 'cancel-sheet',
        async open(page) {
            await openDemoEvent(page, 'coach', null);
            await getButton(page, 'Cancel event').click();
            await getButton(page, 'Yes, cancel it').waitFor();
        },
    },
    {
        name: 'invalid-event',
        async open(page) {
            await openApp(page, await getDemoAccount('coach'), '/event/new');
            await getButton(page, 'Save event').click();
            await getText(page, 'Enter the opponent.').waitFor();
        },
    },
    {
        name: 'location-search',
        async open(page) {
            await openApp(page, await getDemoAccount('coach'), '/event/new?type=practice');
            await getButton(page, 'Choose a location').click();
            await getField(page, 'Search locations').fill('chatam il');
            await getText(page, 'Chatham, IL').waitFor({ timeout: 60_000 });
        },
    },
    {
        name: 'location-denied',
        async open(page) {
            await openDemoEvent(page, 'coach', 'Foxes', '/edit');
            await getButton(page, 'Use my location').click();
            await getButton(page, 'Settings').waitFor();
            await scrollTo(getText(page, 'Location'));
        },
    },
];
