import { createCoach } from './support/accounts';
import { expect, getButton, getField, getText, openApp, openTab, test } from './support/app';
import { createTeam, signUp } from './support/onboarding';
import { submitNewPlayer } from './support/roster';
import {
    AWAY_GAME,
    expectScoreboard,
    getScoreboard,
    startGame,
    startTestGame,
    tapPitches,
    tapResults,
    tapThreeOuts,
} from './support/scoring';

test.describe.configure({ mode: 'parallel' });

const STRIKEOUT = ['Called strike', 'Foul', 'Swinging strike'];

/** Returns each player's row as `[name, ...values]`. */
async function readTable(page, name) {
    const table = page.getByRole('table', { name });
    await table.waitFor();
    const rows = await table
        .getByRole('row')
        .evaluateAll((elements) => elements.map((row) => [...row.children].map((cell) => cell.textContent)));
    return rows.slice(1).filter(([rowName]) => rowName !== 'Team');
}

async function readBoxScore(page) {
    const tables = {};
    for (const name of ['Hawks batting', 'Hawks pitching', 'Otters batting', 'Otters pitching'])
        tables[name] = await readTable(page, name);
    // Nine cells: six innings, runs, hits and errors.
    return { ...tables, lineScore: (await readTable(page, 'Line score')).map((row) => row.slice(-9)) };
}

/** Returns one value from the box score row of our leadoff batter. */
async function readLeadoffStat(page, columnLabel) {
    await getButton(page, 'Box score').click();
    const [leadoffRow] = await readTable(page, 'Hawks batting');
    await getButton(page, 'Back').click();
    return leadoffRow[['name', 'AB', 'R', 'H', 'RBI', 'BB'].indexOf(columnLabel)];
}

function startAtBat(page) {
    return startTestGame(page, AWAY_GAME);
}

test('acceptance check 1: a new team’s Home shows an empty schedule and “Add your first player”', async ({ page }) => {
    await signUp(page);
    await createTeam(page);

    await expect(getText(page, 'Nothing scheduled')).toBeVisible();
    await expect(getText(page, 'Add your first player')).toBeVisible();
});

test('acceptance check 2: a second player with #7 is blocked with a message', async ({ page }) => {
    await openApp(page, await createCoach({ playerCount: 7 }), '/roster');
    await submitNewPlayer(page, { firstName: 'Ruby', lastInitial: 'L', jersey: '7', position: 'Catcher' });

    await expect(getText(page, 'Kai N. already wears #7.')).toBeVisible();
});

test('acceptance check 6: a ball at 3-1 is a walk', async ({ page }) => {
    await startAtBat(page);
    await tapPitches(page, 'Ball', 'Ball', 'Called strike', 'Ball');
    await expectScoreboard(page, 'Count 3-1');
    await tapPitches(page, 'Ball');

    await expectScoreboard(page, 'Count 0-0, 0 outs. On base: first.');
    expect(await readLeadoffStat(page, 'BB')).toBe('1');
});

test('acceptance check 7: a groundout with two outs ends the half-inning', async ({ page }) => {
    await startAtBat(page);
    await tapResults(page, 'Flyout', 'Flyout', 'Single');
    await expectScoreboard(page, '2 outs. On base: first.');
    await tapResults(page, 'Groundout');

    await expectScoreboard(page, 'Bottom 1st. Count 0-0, 0 outs. Bases empty.');
});

test('acceptance check 8: Undo reverts a single', async ({ page }) => {
    await startAtBat(page);
    await tapPitches(page, 'Ball');
    await expectScoreboard(page, 'Count 1-0');
    const expectedLabel = await getScoreboard(page).getAttribute('aria-label');
    await tapResults(page, 'Single');
    expect(await readLeadoffStat(page, 'H')).toBe('1');
    await getButton(page, 'Undo').click();

    await expect(getScoreboard(page)).toHaveAttribute('aria-label', expectedLabel);
    expect(await readLeadoffStat(page, 'H')).toBe('0');
});

test('a whole game by taps ends on the same box score for the scorer and a spectator', async ({ page, createPage }) => {
    test.slow();
    await openApp(page, await createCoach({ playerCount: 9 }), '/games');
    await getButton(page, 'New game').click();
    await getField(page, 'Opponent').fill('Otters');
    await getButton(page, 'Save event').click();
    await getButton(page, 'Score this game').waitFor();
    await getButton(page, 'Back').click();
    await page.getByRole('button', { name: 'vs Otters' }).click();
    await getButton(page, 'Share watch link').click();
    const readClipboard = () => page.evaluate(() => navigator.clipboard.readText());
    await expect.poll(readClipboard).toContain('/watch/');

    const spectator = await createPage();
    await spectator.goto((await readClipboard()).split(' ').pop());
    await expect(getText(spectator, 'Stream offline')).toBeVisible();
    await getButton(page, 'Score this game').click();
    await startGame(page);

    await tapPitches(page, ...STRIKEOUT, 'Ball', 'Ball', 'Ball', 'Ball');
    await tapResults(page, 'Home run', 'Lineout', 'Flyout');
    await expectScoreboard(spectator, 'Otters 2, Hawks 0. Bottom 1st');
    await tapPitches(page, 'Hit by pitch');
    await tapResults(page, 'Single', 'Triple', 'Sac fly', 'Double', 'Error', 'Flyout', 'Popout');
    await expect(spectator.getByText('Luis M. triples')).toBeVisible();
    for (let halfIndex = 0; halfIndex < 9; halfIndex += 1) await tapThreeOuts(page);

    await expectScoreboard(spectator, 'Otters 2, Hawks 3. Final.');
    await getButton(page, 'See the box score').click();
    await openTab(spectator, 'Box score');
    const boxScore = await readBoxScore(page);
    expect(boxScore.lineScore.map((row) => row.join(' '))).toEqual(['2 0 0 0 0 0 2 1 1', '3 0 0 0 0 X 3 3 0']);
    expect(await readBoxScore(spectator)).toEqual(boxScore);
});
