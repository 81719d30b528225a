import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createSampleSetup } from '../packages/shared/dev/sampleSetup';
import { createPitchEntry, createResultEntry } from '../packages/shared/src/scoring/createEntries';
import { createStartEntry } from '../packages/shared/src/scoring/createStartEntry';
import { appendPlayEvents, createPlayEvent, EMPTY_GAME_LOG } from '../packages/shared/src/scoring/gameLog';
import { getBatterId } from '../packages/shared/src/scoring/gameQueries';
import { callApi, createCoach, createEvent, createParent } from './support/accounts';
import { chooseOption, expect, getButton, getField, getText, openApp, openTab, test } from './support/app';
import { postPlayEvents } from './support/games';
import { chooseImportFile } from './support/imports';

/** Posts a final game in which the first player's turns are `results` and everyone else grounds out. */
async function postGame(coach, results, eventOverrides) {
    const event = await createEvent(coach, { homeAway: 'away', ...eventOverrides });
    let log = EMPTY_GAME_LOG;
    function appendEntry(entry) {
        log = appendPlayEvents(log, [createPlayEvent(log, entry, { id: randomUUID(), ts: new Date().toISOString() })]).log;
    }

    appendEntry(createStartEntry(createSampleSetup({ ourSide: 'away' }, coach.players)));
    for (const result of results) {
        while (getBatterId(log.state) !== coach.players[0].id) appendEntry(createResultEntry(log.state, 'groundout'));
        if (result === 'walk') for (let count = 0; count < 4; count += 1) appendEntry(createPitchEntry(log.state, 'ball'));
        else appendEntry(createResultEntry(log.state, result));
    }
    appendEntry({ kind: 'endGame', reason: 'called' });
    await postPlayEvents(coach, event.id, log.events);
}

function getTableRow(page, label) {
    return page.getByRole('group', { name: `${label}:` });
}

async function selectSeason(page, name) {
    await page.getByRole('button', { name: /^Season: / }).click();
    await chooseOption(page, 'Season', name);
}

test('acceptance check 9: 2 hits and a walk in 5 at bats show AVG .400 and OBP .500', async ({ page }) => {
    const coach = await createCoach({ playerCount: 4 });
    await postGame(coach, ['single', 'double', 'walk', 'flyout', 'flyout', 'flyout']);
    await openApp(page, await createParent(coach), '/stats');

    await openTab(page, 'Players');
    await expect(getTableRow(page, 'Maya R.')).toHaveAccessibleName(/Batting average \.400, On-base percentage \.500/);
    await getButton(page, 'Maya R.').click();
    await expect(getButton(page, 'AVG .400')).toBeVisible();
    await expect(getButton(page, 'OBP .500')).toBeVisible();
});

test('acceptance check 12: the previous season shows only its own stats and record', async ({ page }) => {
    const coach = await createCoach({ playerCount: 4 });
    await postGame(coach, ['homeRun']);
    const returningPlayerIds = coach.players.map(({ id }) => id);
    await callApi(coach, 'POST', `${coach.teamPath}/seasons`, {
        name: 'Fall',
        startDate: '2090-09-01',
        endDate: '2090-11-01',
        returningPlayerIds,
    });
    await postGame(coach, ['flyout']);
    await openApp(page, coach, '/stats');
    await expect(getTableRow(page, 'Fall')).toHaveAccessibleName(/Wins 0, Losses 0, Ties 1/);
    await expect(getButton(page, 'AVG .000')).toBeVisible();

    await selectSeason(page, 'Spring');
    await expect(getTableRow(page, 'Spring')).toHaveAccessibleName(/Wins 1, Losses 0, Ties 0/);
    await expect(getTableRow(page, 'Fall')).toBeHidden();
    await expect(getButton(page, 'AVG 1.000')).toBeVisible();

    await selectSeason(page, 'All seasons');
    await expect(getTableRow(page, 'All seasons')).toHaveAccessibleName(/Wins 1, Losses 0, Ties 1/);
    await expect(getButton(page, 'AVG .500')).toBeVisible();
});

test('the competition filter narrows the stats', async ({ page }) => {
    const coach = await createCoach({ playerCount: 4 });
    const competition = await callApi(coach, 'POST', `${coach.teamPath}/competitions`, { name: 'Opening Cup', kind: 'tournament' });
    await postGame(coach, ['homeRun'], { competitionId: competition.id });
    await postGame(coach, ['flyout']);
    await openApp(page, coach, '/stats');
    await expect(getButton(page, 'AVG .500')).toBeVisible();
    await chooseOption(page, 'Competition', 'Opening Cup');
    await expect(getButton(page, 'AVG 1.000')).toBeVisible();
});

test('a heading sorts the table and explains itself', async ({ page }) => {
    const coach = await createCoach({ playerCount: 4 });
    await postGame(coach, ['single', 'single']);
    await openApp(page, coach, '/stats');
    await openTab(page, 'Players');
    const firstRow = page.getByRole('group').first();

    await getButton(page, 'AVG, Batting average').click();
    await expect(getText(page, /^Hits divided by at bats/)).toBeVisible();
    await expect(firstRow).toHaveAccessibleName(/^Maya R\./);
    await getButton(page, 'AVG, Batting average').click();
    await expect(firstRow).toHaveAccessibleName(/^Owen T\./);
});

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
