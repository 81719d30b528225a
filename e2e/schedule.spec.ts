import { callApi, cancelEvent, createCoach, createEvent, createParent } from './support/accounts';
import { chooseOption, expect, getButton, getField, getText, openApp, test } from './support/app';
import { listNotifications, recordNotifications, tapNotification } from './support/notifications';
import { saveEvent } from './support/schedule';

const NEXT_YEAR = new Date().getFullYear() + 1;
const GAME_START = `${NEXT_YEAR}-06-12T10:00:00-05:00`;

test.describe.configure({ mode: 'parallel' });

async function openParentApp(createPage, parent, path) {
    const page = await createPage();
    await recordNotifications(page);
    await openApp(page, parent, path);
    return page;
}

async function listNotificationTitles(page) {
    return (await listNotifications(page)).map(({ title }) => title);
}

async function enterStart(page, date, time) {
    await getField(page, 'Start date').fill(date);
    await getField(page, 'Start time').fill(time);
}

test('acceptance check 3: a new game notifies the parent and shows a map preview', async ({ page, createPage }) => {
    const coach = await createCoach();
    const parentPage = await openParentApp(createPage, await createParent(coach), '/schedule');
    await getText(parentPage, 'Nothing scheduled yet').waitFor();

    await openApp(page, coach, '/schedule');
    await getButton(page, 'New event').click();
    await getField(page, 'Opponent').fill('Otters');
    await enterStart(page, `${NEXT_YEAR}-06-12`, '10:00');
    await getButton(page, 'Choose a location').click();
    await getField(page, 'Search locations').fill('round rok tx');
    await getButton(page, /Round Rock, TX/).click({ timeout: 60_000 });
    await getField(page, 'Field name').fill('Old Settlers Park');
    await saveEvent(page);
    await expect(page.getByRole('img', { name: 'Map of Old Settlers Park' })).toBeVisible();

    await expect.poll(() => listNotificationTitles(parentPage)).toEqual(['New game: vs Otters']);
    await tapNotification(parentPage, 0);
    await expect(parentPage.getByRole('img', { name: 'Map of Old Settlers Park' })).toBeVisible();
});

test('a parent answers for each child and the coach sees the answers', async ({ page, createPage }) => {
    const coach = await createCoach({ playerCount: 3 });
    const parent = await createParent(coach);
    for (const { id } of coach.players.slice(0, 2)) {
        await callApi(coach, 'PUT', `${coach.teamPath}/members/${parent.user.id}/players/${id}`);
    }
    const event = await createEvent(coach, { start: GAME_START });
    await openApp(page, coach, `/event/${event.id}`);

    const parentPage = await openParentApp(createPage, parent, '/schedule');
    await getButton(parentPage, /vs Otters.*Reply/).click();
    await chooseOption(parentPage, 'Is Maya going?', 'Yes');
    await chooseOption(parentPage, 'Is Owen going?', 'No');

    await expect(page.getByRole('group', { name: 'Going', exact: true })).toContainText('Maya R.');
    await expect(page.getByRole('group', { name: 'Not going' })).toContainText('Owen T.');
    await expect(page.getByRole('group', { name: 'No reply' })).toContainText('Luis M.');
    await getButton(parentPage, 'Back').click();
    await expect(getText(parentPage, '1 of 2 going')).toBeVisible();
});

test('the coach answers for a player and reminds the rest', async ({ page }) => {
    const coach = await createCoach({ playerCount: 1 });
    await createParent(coach);
    await openApp(page, coach, `/event/${(await createEvent(coach)).id}`);
    await getButton(page, '1 Maya R.').click();
    await chooseOption(page, 'Is Maya R. going?', 'Maybe');
    await expect(page.getByRole('group', { name: 'Maybe' })).toContainText('Maya R.');
    await getButton(page, 'Ask for missing replies').click();
    await expect(getText(page, 'Reminder sent to 1 person.')).toBeVisible();
});

test('a cancellation and a restoration reach the parent', async ({ page, createPage }) => {
    const coach = await createCoach();
    const event = await createEvent(coach, { start: GAME_START });
    const parentPage = await openParentApp(createPage, await createParent(coach), '/schedule');
    await getButton(parentPage, /vs Otters/).waitFor();

    await openApp(page, coach, `/event/${event.id}`);
    await getButton(page, 'Cancel event').click();
    await getField(page, 'Reason').fill('Rain');
    await getButton(page, 'Yes, cancel it').click();
    await expect(getButton(parentPage, /vs Otters.*Cancelled.*Rain/)).toBeVisible();
    await expect.poll(() => listNotificationTitles(parentPage)).toEqual(['Cancelled: vs Otters']);

    await getButton(page, 'Restore event').click();
    await getButton(page, 'Yes, restore it').click();
    await expect(getButton(parentPage, /vs Otters.*Reply/)).toBeVisible();
});

test('a weekly practice is moved from its second date onward', async ({ page }) => {
    await openApp(page, await createCoach(), '/schedule');
    await getButton(page, 'New event').click();
    await chooseOption(page, 'Type', 'Practice');
    await enterStart(page, `${NEXT_YEAR}-03-05`, '17:30');
    await page.getByRole('switch', { name: /Repeat weekly/ }).click();
    await getField(page, 'Repeat until').fill(`${NEXT_YEAR}-03-19`);
    await saveEvent(page);
    await getButton(page, 'Back').click();

    await getButton(page, /Practice.*5:30 PM/)
        .nth(1)
        .click();
    await getButton(page, 'Edit event').click();
    await chooseOption(page, 'Change', 'This and all following');
    await getField(page, 'Start time').fill('18:00');
    await saveEvent(page);
    await getButton(page, 'Back').click();
    await expect(getButton(page, /Practice.*PM/)).toHaveText([/5:30 PM/, /6:00 PM/, /6:00 PM/]);
});

test('a cancelled event is deleted', async ({ page }) => {
    const coach = await createCoach();
    const event = await createEvent(coach);
    await cancelEvent(coach, event);
    await openApp(page, coach, '/schedule');
    await getButton(page, /vs Otters/).click();
    await getButton(page, 'Delete event').click();
    await getButton(page, 'Yes, delete it').click();
    await expect(getText(page, 'Plan your first event')).toBeVisible();
});

test('an event that is deleted while it is open offers no edit', async ({ page }) => {
    const coach = await createCoach();
    const event = await createEvent(coach);
    await cancelEvent(coach, event);
    await openApp(page, coach, `/event/${event.id}`);
    await getButton(page, 'Edit event').waitFor();

    await callApi(coach, 'DELETE', `${coach.teamPath}/events/${event.id}`);

    await getText(page, 'No longer here').waitFor();
    await expect(getButton(page, 'Edit event')).toHaveCount(0);
});

test('the form warns about an overlap', async ({ page }) => {
    const coach = await createCoach();
    await createEvent(coach, { start: GAME_START });
    await openApp(page, coach, '/event/new?type=practice');
    await enterStart(page, `${NEXT_YEAR}-06-12`, '11:00');
    await expect(getText(page, /^Overlaps with “vs Otters”/)).toBeVisible();
});

test('the form warns about an overlap on a following date of a series', async ({ page }) => {
    const coach = await createCoach();
    await createEvent(coach, { start: GAME_START });
    const seriesFields = { type: 'practice', opponent: null, repeatUntil: `${NEXT_YEAR}-06-19` };
    const practice = await createEvent(coach, { ...seriesFields, start: `${NEXT_YEAR}-06-05T17:00:00-05:00` });
    await openApp(page, coach, `/event/${practice.id}/edit`);
    await getField(page, 'Start time').fill('11:00');
    await chooseOption(page, 'Change', 'This and all following');
    await expect(getText(page, /^Overlaps with “vs Otters” on .*10:00\sAM\.$/)).toBeVisible();
});

test('an end before the start blocks saving', async ({ page }) => {
    await openApp(page, await createCoach(), '/event/new?type=practice');
    await enterStart(page, `${NEXT_YEAR}-06-12`, '11:00');
    await getField(page, 'End time').fill('10:00');
    await getButton(page, 'Save event').click();
    await expect(getText(page, 'End after the start.')).toBeVisible();
});

test('offline, an event that was opened before shows the change that the agenda shows', async ({ page }) => {
    const coach = await createCoach();
    const event = await createEvent(coach, { start: GAME_START });
    await openApp(page, await createParent(coach), '/schedule');
    await getButton(page, /vs Otters/).click();
    await getButton(page, 'Back').click();
    await cancelEvent(coach, event, 'Rain');
    await getButton(page, /Cancelled/).waitFor();

    await page.context().setOffline(true);
    await getButton(page, /vs Otters/).click();
    await expect(getText(page, 'Cancelled: Rain')).toBeVisible();
});

test('a competition is created from the form', async ({ page }) => {
    await openApp(page, await createCoach(), '/event/new?type=game');
    await getField(page, 'Opponent').fill('Otters');
    await getButton(page, 'New competition').click();
    await getField(page, 'Name').fill('Spring Classic');
    await getButton(page, 'Add competition').click();
    await page.getByRole('radio', { name: 'Spring Classic', checked: true }).waitFor();
    await saveEvent(page);
    await expect(getText(page, 'Game · Home · Spring Classic')).toBeVisible();
});

test('the agenda opens on today and filters by type', async ({ page }) => {
    const coach = await createCoach();
    await createEvent(coach, { start: '2020-06-01T15:00:00Z', opponent: 'Bears' });
    await createEvent(coach, { start: GAME_START });
    await createEvent(coach, { start: `${NEXT_YEAR}-06-13T15:00:00Z`, type: 'practice' });
    await openApp(page, coach, '/schedule');
    const rows = getButton(page, /10:00 AM/);
    await expect(rows).toHaveText([/vs Otters/, /Practice/]);
    await chooseOption(page, 'Event type', 'Games');
    await getButton(page, 'Show 1 earlier event').click();
    await expect(rows).toHaveText([/vs Bears/, /vs Otters/]);
});

test('a calendar link is copied and turned off', async ({ page, request }) => {
    const coach = await createCoach();
    await openApp(page, coach, '/schedule');
    await getButton(page, 'Add to your calendar').click();
    await getButton(page, 'Get my calendar link').click();
    await getButton(page, 'Copy link').click();
    await getText(page, 'Link copied.').waitFor();
    const feedUrl = await page.evaluate(() => navigator.clipboard.readText());
    expect(await (await request.get(feedUrl)).text()).toContain('BEGIN:VCALENDAR');

    await getButton(page, 'Turn off my link').click();
    await getButton(page, 'Turn off').click();
    await getButton(page, 'Get my calendar link').waitFor();
    expect((await request.get(feedUrl)).status()).toBe(404);
});
