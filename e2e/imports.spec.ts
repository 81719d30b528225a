import { readFile } from 'node:fs/promises';
import { callApi, createCoach } from './support/accounts';
import { chooseOption, expect, getButton, getField, getText, openApp, test } from './support/app';
import { chooseImportFile } from './support/imports';

test('a file becomes the roster after the coach fixes one row and skips another', async ({ page }) => {
    await openApp(page, await createCoach(), '/roster');
    await getButton(page, 'Import from a spreadsheet').click();
    await chooseImportFile(page, 'roster.csv', 'Name,#,Pos\nMaya Reyes,7,P\nOwen Tran,,SS\nEli Kim,9,1B');
    await page.getByRole('checkbox', { name: 'Import #9 Eli K.' }).click();
    await getButton(page, 'Fix 1 row').click();
    await getField(page, 'Jersey number').fill('2');
    await getButton(page, 'Save').click();
    await getButton(page, 'Import 2 players').click();

    await expect(page).toHaveURL('/roster');
    await expect(getButton(page, /B\/T/)).toHaveText([/^2Owen T\./, /^7Maya R\./]);
});

test('a league’s file becomes the schedule after the coach picks the team and a time', async ({ page }) => {
    const coach = await createCoach();
    await openApp(page, coach, '/import/schedule');
    await chooseImportFile(page, 'league.csv', 'Date,Time,Home,Away\n4/5/2027,TBD,Reyes,Otters\n4/6/2027,6 PM,Bears,Otters');
    await chooseOption(page, 'Your team', 'Reyes');
    await expect(getText(page, 'Mon, April 5, 2027')).toBeVisible();
    await getButton(page, 'Fix 1 row').click();
    await getField(page, 'Starts').fill('17:30');
    await getButton(page, 'Save').click();
    await getButton(page, 'Import 1 event').click();

    await expect(page).toHaveURL('/schedule');
    expect(await callApi(coach, 'GET', `${coach.teamPath}/events`)).toMatchObject([
        { opponent: 'Otters', start: '2027-04-05T22:30:00.000Z', end: '2027-04-06T00:30:00.000Z' },
    ]);
});

test('the exported roster keeps its byte order mark', async ({ page }) => {
    await openApp(page, await createCoach({ playerCount: 1 }), '/export');
    const [download] = await Promise.all([page.waitForEvent('download'), getButton(page, /^Roster/).click()]);
    expect(await readFile(await download.path(), 'utf8')).toMatch(/^\uFEFFJersey,.*\r\n1,Maya,R,P/);
});

test('the form of a row says whose jersey number it repeats', async ({ page }) => {
    await openApp(page, await createCoach({ playerCount: 1 }), '/import/roster');
    await chooseImportFile(page, 'roster.csv', 'Name,#,Pos\nEli Kim,1,1B');
    await getButton(page, 'Fix 1 row').click();
    await expect(page.getByRole('dialog')).toContainText('Maya R. already wears #1.');
});

test('changing the file asks before it discards edits', async ({ page }) => {
    await openApp(page, await createCoach(), '/import/roster');
    await chooseImportFile(page, 'roster.csv', 'Name\nEli Kim');
    await getButton(page, 'Fill in').click();
    await getButton(page, 'Change file').click();
    await expect(getText(page, 'Your changes to the rows of roster.csv will be lost.')).toBeVisible();
});
