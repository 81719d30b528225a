import { callApi, createCoach, createEvent, createParent } from './support/accounts';
import { expect, getButton, getField, getText, openApp, test } from './support/app';
import { listNotifications, recordNotifications, tapNotification } from './support/notifications';

test.describe.configure({ mode: 'parallel' });

function postAnnouncement(coach, message) {
    return callApi(coach, 'POST', `${coach.teamPath}/announcements`, { message });
}

async function listNotificationBodies(page) {
    return (await listNotifications(page)).map(({ body }) => body);
}

test('a coach’s message reaches a parent’s phone and inbox', async ({ page, createPage }) => {
    const coach = await createCoach();
    const parentPage = await createPage();
    await recordNotifications(parentPage);
    await openApp(parentPage, await createParent(coach), '/more');

    await openApp(page, coach, '/announcement');
    await getButton(page, 'Running 15 minutes late').click();
    await getButton(page, 'Send message').click();
    await expect.poll(() => listNotificationBodies(parentPage)).toEqual(['Running 15 minutes late']);
    await getButton(parentPage, 'Inbox, 1 unread').click();
    await getButton(parentPage, 'Mark all as read').click();
    await expect(getText(parentPage, 'Nothing unread')).toBeVisible();
});

test('a missed notification is shown at the next start, and only once', async ({ page }) => {
    const coach = await createCoach();
    const parent = await createParent(coach);
    await postAnnouncement(coach, 'Bring water');
    await recordNotifications(page);
    await openApp(page, parent, '/more');
    await expect.poll(() => listNotificationBodies(page)).toEqual(['Bring water']);

    await page.reload();
    await postAnnouncement(coach, 'Wear navy');
    await expect.poll(() => listNotificationBodies(page)).toEqual(['Wear navy']);
});

test('a tap opens the subject in its own team', async ({ page }) => {
    const otherCoach = await createCoach({ name: 'Comets' });
    const parent = await createParent(await createCoach());
    await callApi(parent, 'POST', '/teams/join', { joinCode: otherCoach.team.joinCode });
    await recordNotifications(page);
    await openApp(page, parent, '/members');
    await expect(getText(page, 'Dana Reyes')).toBeVisible();
    const event = await createEvent(otherCoach, { notes: 'Park behind the school' });

    await expect.poll(() => listNotifications(page)).toHaveLength(1);
    await tapNotification(page, 0);
    await expect(page).toHaveURL(`/event/${event.id}`);
    await expect(getText(page, 'Park behind the school')).toBeVisible();
});

test('a tap on another team’s notification leaves an unsaved form in its own team', async ({ page }) => {
    const coach = await createCoach();
    const otherCoach = await createCoach({ name: 'Comets' });
    await callApi(coach, 'POST', '/teams/join', { joinCode: otherCoach.team.joinCode });
    await recordNotifications(page);
    await openApp(page, coach, '/schedule');
    await getButton(page, 'New event').click();
    await getField(page, 'Opponent').fill('Bears');
    await postAnnouncement(otherCoach, 'Bring water');
    await expect.poll(() => listNotifications(page)).toHaveLength(1);

    await tapNotification(page, 0);
    await getButton(page, 'Keep editing').click();
    await getButton(page, 'Save event').click();
    await expect.poll(() => callApi(coach, 'GET', `${coach.teamPath}/events`)).toMatchObject([{ opponent: 'Bears' }]);
});

test('a switched-off category raises no alert', async ({ page }) => {
    const coach = await createCoach();
    await recordNotifications(page);
    await openApp(page, await createParent(coach), '/settings/notifications');
    const isSaved = (response) => response.request().postData()?.includes('"changes":false');
    await Promise.all([page.waitForResponse(isSaved), page.getByRole('switch', { name: 'Schedule changes' }).click()]);

    await createEvent(coach);
    await postAnnouncement(coach, 'Bring water');
    await expect.poll(() => listNotificationBodies(page)).toEqual(['Bring water']);
});
