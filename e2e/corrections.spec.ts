import { findPlayer } from '../packages/shared/src/scoring/gameQueries';
import { chooseOption, expect, getButton, getText, test } from './support/app';
import {
    AWAY_GAME,
    expectScoreboard,
    fetchGameLog,
    getLastPlay,
    getSheet,
    startTestGame,
    tapInSheet,
    tapMenu,
    tapPitches,
    tapResults,
    tapThreeOuts,
} from './support/scoring';

test.describe.configure({ mode: 'parallel' });

async function openPlay(page, sentence) {
    await getButton(page, 'Plays').click();
    await getButton(page, sentence).click();
}

async function returnToScoring(page) {
    await getText(page, 'Change saved.').waitFor();
    await getButton(page, 'Back').click();
}

test('Adjust records a hit plus an error with its fielder and location', async ({ page }) => {
    const game = await startTestGame(page, AWAY_GAME);
    await tapResults(page, 'Single');
    await getButton(page, 'Adjust').click();
    await chooseOption(page, 'Safe at', '2nd');
    await page.getByRole('checkbox', { name: 'Helped by an error' }).click();
    await chooseOption(page, 'Error by', 'Left field');
    await page.getByRole('img', { name: 'Field' }).click({ position: { x: 60, y: 70 } });
    await getButton(page, 'Save play').click();
    await expect(getLastPlay(page)).toHaveText('Maya R. singles to left field. Maya R. to second on an error.');
    expect((await fetchGameLog(page, game)).state.lastPlay.entry.errors).toEqual([7]);
});

test('a missed play is inserted after the final', async ({ page }) => {
    const game = await startTestGame(page);
    await tapThreeOuts(page);
    await tapMenu(page, 'End game', 'Time limit');
    await openPlay(page, /Batter 1 grounds out/);
    await getButton(page, 'Add a missed play before this').click();
    await tapInSheet(page, 'In play', 'Home run');
    await expect(getText(page, /3 later at-bats will go to a different batter/)).toBeVisible();
    await tapInSheet(page, 'Save all changes');
    await returnToScoring(page);
    await expectScoreboard(page, 'Otters 1, Hawks 0. Final');
    expect((await fetchGameLog(page, game)).state.teams.away.runs).toBe(1);
});

test('a later play that becomes impossible is named and can be dropped', async ({ page }) => {
    const game = await startTestGame(page);
    await tapResults(page, 'Single');
    await getButton(page, 'Stolen base').click();
    await tapInSheet(page, 'Steals second');
    await openPlay(page, /Batter 1 singles/);
    await chooseOption(page, 'Result', 'Flyout');
    await getButton(page, 'Save play').click();
    await expect(getText(getSheet(page), 'Batter 1 steals second.')).toBeVisible();
    await tapInSheet(page, /Drop it/, 'Save all changes');
    await returnToScoring(page);
    await expectScoreboard(page, '1 out. Bases empty');
    expect((await fetchGameLog(page, game)).events.map(({ kind }) => kind)).toEqual(['start', 'result', 'runner', 'correction']);
});

test('a later play that a deletion makes impossible can be fixed', async ({ page }) => {
    await startTestGame(page);
    await tapResults(page, 'Single', 'Home run');
    await openPlay(page, /Batter 1 singles/);
    await getButton(page, 'Delete this at-bat').click();
    await tapInSheet(page, 'Delete', /Fix it/, 'Save all changes');
    await returnToScoring(page);
    await expectScoreboard(page, 'Otters 1, Hawks 0');
});

test('an earlier pitch of an at-bat opens for correction', async ({ page }) => {
    await startTestGame(page);
    await tapPitches(page, 'Ball', 'Foul');
    await getButton(page, 'Adjust').click();
    await getButton(page, 'Ball 1 to Batter 1.').click();
    await getButton(page, 'Foul by Batter 1.').waitFor();
    await chooseOption(page, 'Pitch', 'Called strike');
    await getButton(page, 'Save play').click();
    await expectScoreboard(page, 'Count 0-2');
});

test('RBI and the earned run can be overridden', async ({ page }) => {
    const game = await startTestGame(page);
    await tapResults(page, 'Home run');
    await getButton(page, 'Adjust').click();
    await chooseOption(page, 'Runs batted in', '0');
    await chooseOption(page, 'Run by Batter 1', 'Unearned');
    await getButton(page, 'Save play').click();
    const { state } = await fetchGameLog(page, game);
    expect(state.lastPlay.rbi).toBe(0);
    expect(findPlayer(state, game.coach.players[0].id).pitching).toMatchObject({ r: 1, er: 0 });
});

test('Undo reverts an extra base and keeps the hit', async ({ page }) => {
    await startTestGame(page, AWAY_GAME);
    await tapResults(page, 'Double', 'Single');
    await getButton(page, 'Maya R. on third').click();
    await tapInSheet(page, 'Scored');
    await expectScoreboard(page, 'Hawks 1, Otters 0');
    await getButton(page, 'Undo').click();
    await expectScoreboard(page, 'Hawks 0, Otters 0.*On base: first, third');
});
