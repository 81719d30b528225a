import { callApi, createCoach } from './support/accounts';
import { expect, getButton, getField, getText, openApp, test } from './support/app';
import { createLargeTeamCoach } from './support/largeTeam';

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

    await page.getByRole('switch', { name: '#9 Ruby L.', checked: true }).waitFor();
    await getButton(page, 'Start season').click();
    await getText(page, 'Fall is now the current season.').waitFor();
    expect(await callApi(coach, 'GET', `${coach.teamPath}/players`)).toMatchObject([{ archived: false }, { archived: false }]);
});

test('“Show more players” lists the rest of a long roster', async ({ page }) => {
    await openApp(page, await createLargeTeamCoach(26), '/seasons/new');
    await expect(page.getByRole('switch')).toHaveCount(25);

    await getButton(page, 'Show more players').click();

    await expect(page.getByRole('switch', { checked: true })).toHaveCount(26);
    await expect(getButton(page, 'Show more players')).toHaveCount(0);
});
