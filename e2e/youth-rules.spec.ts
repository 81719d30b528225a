import { findPlayer } from '../packages/shared/src/scoring/gameQueries';
import { createCoach, createEvent, createParent } from './support/accounts';
import { chooseOption, expect, getButton, getField, getText, openApp, test } from './support/app';
import {
    AWAY_GAME,
    expectScoreboard,
    fetchGameLog,
    getLastPlay,
    getSheet,
    openGameAtPitchLimit,
    startTestGame,
    tapInSheet,
    tapMenu,
    tapPitches,
    tapResults,
} from './support/scoring';

test.describe.configure({ mode: 'parallel' });

test("a fielder's choice asks who was out", async ({ page }) => {
    await startTestGame(page, AWAY_GAME);
    await tapResults(page, 'Single', 'Single', 'Fielder’s choice');
    await tapInSheet(page, 'Maya R. at third');
    await expectScoreboard(page, '1 out. On base: first, second');
});

test('a courtesy runner takes over the base', async ({ page }) => {
    await startTestGame(page, AWAY_GAME);
    await tapResults(page, 'Single');
    await getButton(page, 'Maya R. on first').click();
    await tapInSheet(page, 'Courtesy runner', /Sam D/);
    await expect(getButton(page, 'Sam D. on first')).toBeVisible();
});

test('a starter re-enters after a substitution', async ({ page }) => {
    await startTestGame(page, AWAY_GAME);
    await tapMenu(page, 'Order and subs', /Owen T/, 'Substitute', /Zoe P/);
    await tapMenu(page, 'Order and subs', /Zoe P/, 'Substitute', /Owen T/);
    await expect(getLastPlay(page)).toHaveText('Owen T. comes in for Zoe P.');
});

test('a fielder moves to another position', async ({ page }) => {
    await startTestGame(page);
    await tapMenu(page, 'Defense', /Shortstop/, /Ava S/);
    await expect(getButton(getSheet(page), /Ava S.*Shortstop/)).toBeVisible();
});

test('the batter reaches on a dropped third strike', async ({ page }) => {
    await startTestGame(page);
    await tapPitches(page, 'Foul', 'Foul');
    await getButton(page, 'More plays').click();
    await tapInSheet(page, 'Dropped third strike');
    await expectScoreboard(page, '0 outs. On base: first');
});

test('home and away are swapped before the first pitch', async ({ page }) => {
    await startTestGame(page);
    await tapMenu(page, 'Swap home and away');
    await expect(getButton(page, /^At bat: #1 Maya R/)).toBeVisible();
});

test('a player who left early is an automatic out', async ({ page }) => {
    await startTestGame(page, AWAY_GAME);
    await tapMenu(page, 'Order and subs', /Maya R/, 'Count an out each turn');
    await getButton(page, 'Record the out').click();
    await expectScoreboard(page, '1 out');
});

test('an opposing batter gets a number and a name', async ({ page }) => {
    await startTestGame(page);
    await getButton(page, /^At bat:/).click();
    await tapInSheet(page, 'Name this batter');
    await getField(page, 'Jersey number').fill('12');
    await getField(page, 'First name').fill('Rex');
    await getField(page, 'Last initial').fill('b');
    await tapInSheet(page, 'Save');
    await expect(getButton(page, /^At bat: #12 Rex B\./)).toBeVisible();
});

test('the planned pitcher is offered at the start of the inning', async ({ page }) => {
    await startTestGame(page, { laterPitcherIndexes: [1] });
    await tapMenu(page, 'End half-inning');
    await tapMenu(page, 'End half-inning');
    await getButton(page, 'Bring in').click();
    await expect(getButton(page, /^Pitching: #2 Owen T/)).toBeVisible();
});

test('an unanswered offer does not hide the pitch-limit warning', async ({ page }) => {
    await openGameAtPitchLimit(page);
    await getText(page, 'Is the leadoff batter up again?').waitFor();
    await expect(getText(page, /has reached the daily limit/)).toBeVisible();
});

test('the count, the bases and the score can be set by hand', async ({ page }) => {
    await startTestGame(page, AWAY_GAME);
    await tapMenu(page, 'Count, outs, bases', 'Increase Balls', 'Increase Outs');
    await chooseOption(page, 'On second', 'Sam D.');
    await tapInSheet(page, 'Save');
    await tapMenu(page, 'Score', 'Increase Runs', 'Increase Runs', 'Save');
    await expectScoreboard(page, 'Hawks 2, Otters 0. Top 1st. Count 1-0, 1 out. On base: second');
});

test('a pitch count can be set by hand', async ({ page }) => {
    const game = await startTestGame(page);
    await tapMenu(page, 'Pitch count', 'Increase Pitches', 'Increase Pitches', 'Save');
    await expect(getButton(page, /pitch count 2 of 75$/)).toBeVisible();
    expect(findPlayer((await fetchGameLog(page, game)).state, game.coach.players[0].id).pitching.pitchCount).toBe(2);
});

test('the run rule is offered and ends the game', async ({ page }) => {
    await startTestGame(page);
    await tapMenu(page, 'Score', ...Array(15).fill('Increase Runs'), 'Save');
    for (let halfIndex = 0; halfIndex < 6; halfIndex += 1) await tapMenu(page, 'End half-inning');
    await getButton(page.getByRole('alert'), 'End game').click();
    await expectScoreboard(page, 'Otters 15, Hawks 0. Final');
});

test('a suspended game resumes at the same count', async ({ page }) => {
    await startTestGame(page);
    await tapPitches(page, 'Ball');
    await tapMenu(page, 'Suspend game');
    await getButton(page, 'Resume game').click();
    await expectScoreboard(page, '0. Top 1st. Count 1-0');
});

test('a forfeited game can be reopened', async ({ page }) => {
    await startTestGame(page);
    await tapMenu(page, 'End game', 'Forfeit by Otters');
    await expect(getText(page, 'A win!')).toBeVisible();
    await getButton(page, 'Reopen game').click();
    await expectScoreboard(page, 'Top 1st');
});

test('coach pitch has no walk and ends the turn at the pitch cap', async ({ page }) => {
    await startTestGame(page, { ageGroup: '8U' });
    await tapPitches(page, ...Array(6).fill('Ball'));
    await expectScoreboard(page, '1 out. Bases empty');
});

test('a game without a scorer takes only the final score', async ({ page }) => {
    const coach = await createCoach();
    await openApp(page, coach, `/game/${(await createEvent(coach)).id}/score`);
    await getButton(page, 'Enter only the final score').click();
    await getField(page, 'Otters runs').fill('4');
    await getField(page, 'Hawks runs').fill('7');
    await tapInSheet(page, 'Save final score');
    await expectScoreboard(page, 'Otters 4, Hawks 7. Final');
});

test("a new game starts from the team's rules and can change them", async ({ page }) => {
    const coach = await createCoach();
    const event = await createEvent(coach);
    await openApp(page, coach, '/settings/rules');
    await getButton(page, 'Decrease Innings').click();
    await getButton(page, 'Save rules').click();
    await getText(page, 'Game rules saved.').waitFor();
    await page.evaluate(() => localStorage.removeItem('queryCache'));
    await page.goto(`/game/${event.id}/score`);
    await getButton(page, /This game’s rules.*5 innings/).click();
    await getSheet(page).getByRole('switch', { name: 'Time limit' }).click();
    await tapInSheet(page, 'Close');
    await getButton(page, 'Start game').click();
    await expectScoreboard(page, 'Top 1st');
    expect((await fetchGameLog(page, { coach, gameId: event.id })).state.rules).toMatchObject({ innings: 5, timeLimitMinutes: 90 });
});

test('a parent who opens the scoring screen lands on the game', async ({ page }) => {
    const coach = await createCoach();
    const event = await createEvent(coach);
    await openApp(page, await createParent(coach), `/game/${event.id}/score`);
    await expect(page).toHaveURL(new RegExp(`/game/${event.id}$`));
});
