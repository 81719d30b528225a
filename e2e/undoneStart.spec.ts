import { randomUUID } from 'node:crypto';
import { callApi, createParent } from './support/accounts';
import { expect, getButton, getText, openApp, test } from './support/app';
import { getGamePath, listPlayEvents } from './support/games';
import {
    expectScoreboard,
    fetchGameLog,
    getScoreboard,
    startGame,
    startTestGame,
    tapInSheet,
    tapPitches,
    undoStart,
} from './support/scoring';
import { createNetworkSwitch, waitForCachedQueries } from './support/sync';
import { createGameLink } from './support/watchLinks';

test.describe.configure({ mode: 'parallel' });

test('Home, a viewer and a spectator follow an undone start and the next one', async ({ page, createPage }) => {
    const { coach, gameId } = await startTestGame(page);
    const parent = await createParent(coach);
    const followers = await Promise.all([createPage(), createPage(), createPage()]);
    const [homePage, viewerPage, spectatorPage] = followers;
    await openApp(homePage, parent);
    await openApp(viewerPage, parent, `/game/${gameId}`);
    await spectatorPage.goto((await createGameLink(coach, gameId)).url);
    for (const follower of followers) await expectScoreboard(follower, 'Top 1st');

    await undoStart(page);
    for (const follower of followers) await expect(getScoreboard(follower)).toHaveCount(0);
    await expect(getText(viewerPage, 'No score yet')).toBeVisible();
    await expect(getText(spectatorPage, 'vs Otters')).toBeVisible();

    await startGame(page);
    await tapPitches(page, 'Ball');
    for (const follower of followers) await expectScoreboard(follower, 'Count 1-0');
});

test('the next start takes the team’s current rules', async ({ page }) => {
    const game = await startTestGame(page);
    await undoStart(page);
    const rulesPath = `${game.coach.teamPath}/rules`;
    await callApi(game.coach, 'PUT', rulesPath, { ...(await callApi(game.coach, 'GET', rulesPath)), innings: 4 });
    await getText(page, /4 innings/).waitFor();
    await startGame(page);
    expect((await fetchGameLog(page, game)).state.rules.innings).toBe(4);
});

test('one Undo too many asks before it undoes the start', async ({ page }) => {
    const game = await startTestGame(page);
    await tapPitches(page, 'Ball');
    await getButton(page, 'Undo').evaluate((button) => [button, button].forEach((target) => target.click()));
    await tapInSheet(page, 'Keep scoring');
    expect((await fetchGameLog(page, game)).events.map(({ kind }) => kind)).toEqual(['start', 'pitch', 'undo']);
});

test('a start that is undone offline leaves Home at once, and is sent later', async ({ page }) => {
    const network = await createNetworkSwitch(page);
    const { coach, gameId } = await startTestGame(page);
    await getText(page, 'Saved').waitFor();
    await page.goto('/');
    await getButton(page, 'Keep score').waitFor();
    await waitForCachedQueries(page, ['teams', 'events', 'games', 'players']);
    await network.disconnect();
    await getButton(page, 'Keep score').click();
    await undoStart(page);

    await page.goto('/');
    await expect(getText(page, /1 play from a game whose start you undid/)).toBeVisible();
    await expect(getScoreboard(page)).toHaveCount(0);

    network.reconnect();
    const getEventStatus = async () => (await callApi(coach, 'GET', `${coach.teamPath}/events/${gameId}`)).status;
    await expect.poll(getEventStatus, { timeout: 40_000 }).toBe('scheduled');
});

test('a stored version stays reachable after the start is undone', async ({ page }) => {
    const { coach, gameId } = await startTestGame(page);
    await getText(page, 'Saved').waitFor();
    const [startEvent] = await listPlayEvents(coach, gameId);
    await callApi(coach, 'POST', `${getGamePath(coach, gameId)}/versions`, { events: [{ ...startEvent, id: randomUUID() }] });
    await undoStart(page);
    await expect.poll(() => listPlayEvents(coach, gameId)).toHaveLength(2);

    await page.goto(`/game/${gameId}`);
    await getButton(page, 'Use this version').click();
    await tapInSheet(page, 'Switch');
    await expect(page.getByRole('group', { name: 'Another version' })).toContainText('Not started');
    await expectScoreboard(page, 'Top 1st');
});
