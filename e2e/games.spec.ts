import { callApi, cancelEvent, createCoach, createEvent } from './support/accounts';
import { API_URL } from './support/addresses';
import { expect, getButton, getField, getText, openApp, test } from './support/app';
import { createScoredGame } from './support/games';
import { AWAY_GAME, startTestGame, tapInSheet, tapMenu, tapResults } from './support/scoring';

test.describe.configure({ mode: 'parallel' });

function getRow(page, tableName, playerName) {
    return page.getByRole('table', { name: tableName }).getByRole('row').filter({ hasText: playerName });
}

function getAverageCell(page, playerName) {
    return getRow(page, 'Hawks batting', playerName).getByRole('cell').last();
}

test('the tables have a box score’s columns, and the opponent’s average is labelled as the game’s', async ({ page }) => {
    const coach = await createCoach({ playerCount: 9 });
    await openApp(page, coach, `/game/${(await createScoredGame(coach)).event.id}`);
    const getHeaders = (name) => page.getByRole('table', { name }).getByRole('columnheader');
    await expect(getHeaders('Hawks batting')).toHaveText(['Batting', 'AB', 'R', 'H', 'RBI', 'BB', 'SO', 'AVG']);
    await expect(getHeaders('Hawks pitching')).toHaveText(['Pitching', 'IP', 'H', 'R', 'ER', 'BB', 'SO', 'P']);
    await expect(getHeaders('Otters batting').last()).toHaveText('Game AVG');
});

test('AVG adds a live game to the season’s earlier games', async ({ page }) => {
    const { coach } = await startTestGame(page, AWAY_GAME);
    const start = new Date(Date.now() - 86_400_000).toISOString();
    const { log } = await createScoredGame(coach, { event: { start } });
    const { ab, h } = log.state.teams.home.players[0].batting;
    await tapResults(page, 'Single');
    await getButton(page, 'Box score').click();
    await expect(getAverageCell(page, 'Maya R.')).toHaveText(((h + 1) / (ab + 1)).toFixed(3).replace(/^0/, ''));
});

test('AVG has no value while the season’s earlier games are unknown', async ({ page }) => {
    await page.route(`${API_URL}/**/prior-batting`, (route) => route.abort());
    await startTestGame(page, AWAY_GAME);
    await tapResults(page, 'Single');
    await getButton(page, 'Box score').click();
    await expect(getAverageCell(page, 'Maya R.')).toHaveText('—');
});

test('the shared box score has the season’s average', async ({ page }) => {
    await startTestGame(page, AWAY_GAME);
    await tapResults(page, 'Single');
    await getButton(page, 'Box score').click();
    await getText(page, 'AVG is for the season, through this game.').waitFor();
    await getButton(page, 'Share and more').click();
    const [printedPage] = await Promise.all([page.waitForEvent('popup'), tapInSheet(page, 'Share box score as PDF')]);
    await expect(getText(printedPage, 'AVG is for the season, through this game.')).toBeVisible();
});

test('the box score lists an opponent by number, as the plays do', async ({ page }) => {
    await startTestGame(page);
    await getButton(page, /^At bat:/).click();
    await tapInSheet(page, 'Name this batter');
    await getField(page, 'Jersey number').fill('12');
    await tapInSheet(page, 'Save');
    await getButton(page, 'Box score').click();
    await expect(getRow(page, 'Otters batting', '#12')).toBeVisible();
});

test('the box score names the team that forfeited', async ({ page }) => {
    await startTestGame(page);
    await tapMenu(page, 'End game', 'Forfeit by Otters');
    await getButton(page, 'See the box score').click();
    await expect(getText(page, 'Forfeit by Otters')).toBeVisible();
});

test('Keep score returns to the scoring screen that opened the box score', async ({ page }) => {
    await startTestGame(page);
    await getButton(page, 'Box score').click();
    await getButton(page, 'Keep score').click();
    await getButton(page, 'Leave scoring').waitFor();
    await expect(page.getByRole('button', { name: 'Leave scoring', includeHidden: true })).toHaveCount(1);
});

test('a game that is cancelled after its start is no longer live', async ({ page }) => {
    const coach = await createCoach({ playerCount: 9 });
    const { event } = await createScoredGame(coach, { shouldStop: ({ inning }) => inning === 2 });
    await openApp(page, coach, `/game/${event.id}`);
    await getButton(page, 'Keep score').waitFor();
    await cancelEvent(coach, event);
    await expect(getText(page, /^Cancelled ·/)).toBeVisible();
    await expect(getButton(page, 'Keep score')).toBeHidden();
});

test('a game that is deleted while it is open says so', async ({ page }) => {
    const coach = await createCoach();
    const event = await createEvent(coach);
    await cancelEvent(coach, event);
    await openApp(page, coach, `/game/${event.id}`);
    await getText(page, 'This game is off.').waitFor();
    await callApi(coach, 'DELETE', `${coach.teamPath}/events/${event.id}`);
    await expect(getText(page, 'No longer here')).toBeVisible();
});
