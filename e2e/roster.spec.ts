import { callApi, createCoach } from './support/accounts';
import { chooseOption, expect, getButton, getField, getText, openApp, test } from './support/app';
import { submitNewPlayer } from './support/roster';

test.describe.configure({ mode: 'parallel' });

test('a new player is listed by jersey number', async ({ page }) => {
    await openApp(page, await createCoach({ playerCount: 2 }), '/roster');
    await submitNewPlayer(page, { firstName: 'Ruby', lastInitial: 'l', jersey: '0', position: 'Catcher' });
    await expect(getButton(page, /B\/T/)).toHaveText([/^0Ruby L\./, /^1Maya R\./, /^2Owen T\./]);
});

test('an edit saves the player’s further details', async ({ page }) => {
    const coach = await createCoach({ playerCount: 1 });
    await openApp(page, coach, `/player/${coach.players[0].id}/edit`);
    await getField(page, 'Birth year').fill('2017');
    await chooseOption(page, 'Second position', 'Shortstop');
    await chooseOption(page, 'Bats', 'Switch');
    await chooseOption(page, 'Throws', 'Left');
    await getField(page, 'Notes').fill('Peanut allergy');
    await getButton(page, 'Save player').click();

    const expectedPlayer = { birthYear: 2017, secondaryPos: 'SS', bats: 'S', throws: 'L', notes: 'Peanut allergy' };
    await expect.poll(() => callApi(coach, 'GET', `${coach.teamPath}/players`)).toMatchObject([expectedPlayer]);
});

test('an archived player can be restored to the roster', async ({ page }) => {
    const coach = await createCoach({ playerCount: 2 });
    await openApp(page, coach, `/player/${coach.players[0].id}/edit`);
    await getButton(page, 'Archive player').click();
    await getButton(page, 'Restore to roster').click();
    await expect(getText(page, 'Maya R. is back on the roster.')).toBeVisible();
});
