import { randomUUID } from 'node:crypto';
import { createSampleSetup } from '../packages/shared/dev/sampleSetup';
import { createPitchEntry, createResultEntry } from '../packages/shared/src/scoring/createEntries';
import { createStartEntry } from '../packages/shared/src/scoring/createStartEntry';
import { appendPlayEvents, createPlayEvent, EMPTY_GAME_LOG } from '../packages/shared/src/scoring/gameLog';
import { getBatterId } from '../packages/shared/src/scoring/gameQueries';
import { callApi, createCoach, createEvent, createParent } from './support/accounts';
import { chooseOption, expect, getButton, getText, openApp, openTab, test } from './support/app';
import { postPlayEvents } from './support/games';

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

test('the competition filter narrows the stats and the record', async ({ page }) => {
    const coach = await createCoach({ playerCount: 4 });
    const competition = await callApi(coach, 'POST', `${coach.teamPath}/competitions`, { name: 'Opening Cup', kind: 'tournament' });
    await postGame(coach, ['homeRun'], { competitionId: competition.id });
    await postGame(coach, ['flyout']);
    await openApp(page, coach, '/stats');
    await expect(getButton(page, 'AVG .500')).toBeVisible();
    await chooseOption(page, 'Competition', 'Opening Cup');
    await expect(getButton(page, 'AVG 1.000')).toBeVisible();
    await expect(page.getByRole('group')).toHaveCount(1);
    await expect(getTableRow(page, 'Opening Cup')).toHaveAccessibleName(/Wins 1, Losses 0, Ties 0/);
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
