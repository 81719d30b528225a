import { callApi, createCoach } from './support/accounts';
import { expect, getButton, getField, openApp, test } from './support/app';

test('starting a season archives the player who does not return', async ({ page }) => {
    const coach = await createCoach({ playerCount: 2 });
    await openApp(page, coach, '/seasons');
    await getButton(page, 'Start a new season').click();
    await getField(page, 'Season name').fill('Fall');
    await page.getByRole('switch', { name: '#2 Owen T.' }).click();
    await getButton(page, 'Start season').click();

    await expect(getButton(page, /^Fall.*Current$/)).toBeVisible();
    expect(await callApi(coach, 'GET', `${coach.teamPath}/players`)).toMatchObject([{ archived: false }, { archived: true }]);
});

test('a player who is added while the season form is open returns', async ({ page }) => {
    const coach = await createCoach({ playerCount: 1 });
    await openApp(page, coach, '/seasons/new');
    await getField(page, 'Season name').fill('Fall');

    await callApi(coach, 'POST', `${coach.teamPath}/players`, { firstName: 'Ruby', lastInitial: 'L', jersey: 9, primaryPos: 'C' });

    await expect(page.getByRole('switch', { name: '#9 Ruby L.' })).toBeChecked();
});
