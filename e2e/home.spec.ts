import { callApi, cancelEvent, createCoach, createEvent, createParent } from './support/accounts';
import { expect, getButton, getText, openApp, test } from './support/app';

test.describe.configure({ mode: 'parallel' });

test('a coach sees how many players are coming to the next event', async ({ page }) => {
    const coach = await createCoach({ playerCount: 3 });
    const event = await createEvent(coach);
    await callApi(coach, 'PUT', `${coach.teamPath}/events/${event.id}/rsvps`, { playerId: coach.players[0].id, answer: 'yes' });
    await openApp(page, coach);
    await expect(getText(page, /^\d+ (going|no reply)$/)).toHaveText(['1 going', '2 no reply']);
});

test('a coach starts scoring an imminent game from Home', async ({ page }) => {
    const coach = await createCoach();
    const event = await createEvent(coach);
    await openApp(page, coach);
    await getButton(page, 'Score this game').click();
    await expect(page).toHaveURL(`/game/${event.id}/score`);
});

test('a parent sees that an upcoming game is cancelled', async ({ page }) => {
    const coach = await createCoach();
    const event = await createEvent(coach);
    await cancelEvent(coach, event, 'Rain');
    await openApp(page, await createParent(coach));
    await expect(getButton(page, /vs Otters.*Cancelled.*Rain/)).toBeVisible();
});
