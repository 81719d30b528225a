import { callApi, createCoach, createEvent, createParent } from './support/accounts';
import { expect, getButton, getText, openApp, test } from './support/app';
import { getGamePath } from './support/games';
import { expectScoreboard, startGame, startTestGame, tapInSheet, tapMenu, tapPitches, tapResults } from './support/scoring';
import { createAssistant, createNetworkSwitch, listPitches, scoreOnOtherDevice, waitForCachedQueries } from './support/sync';

const PLAYS_URL = '**/games/*/plays';

async function startSwitchedGame(page) {
    const network = await createNetworkSwitch(page);
    const game = await startTestGame(page);
    await expect(getText(page, 'Saved')).toBeVisible();
    return { ...game, network };
}

/** The page records two balls offline while an assistant records one called strike. */
async function createDivergence(page) {
    const game = await startSwitchedGame(page);
    await game.network.disconnect();
    await tapPitches(page, 'Ball', 'Ball');
    await scoreOnOtherDevice(await createAssistant(game.coach), game.gameId, ['calledStrike']);
    game.network.reconnect();
    await expect(page.getByRole('group', { name: 'On this phone' })).toContainText('Top 1st · 2 plays');
    await expect(page.getByRole('group', { name: 'Scored by Marcus Bell' })).toContainText('Top 1st · 1 play');
    return { ...game, listVersions: () => callApi(game.coach, 'GET', `${getGamePath(game.coach, game.gameId)}/versions`) };
}

test('acceptance check 11: three pitches logged offline appear on another device in order', async ({ page, createPage }) => {
    const { coach, gameId } = await startTestGame(page);
    const parentPage = await createPage();
    await openApp(parentPage, await createParent(coach), `/game/${gameId}`);
    await expectScoreboard(parentPage, 'Count 0-0');

    await page.context().setOffline(true);
    await tapPitches(page, 'Ball', 'Called strike', 'Foul');
    await expect(getText(page, '3 waiting')).toBeVisible();
    await page.context().setOffline(false);

    await expectScoreboard(parentPage, 'Count 1-2');
    await expect(getText(page, 'Saved')).toBeVisible();
    expect(await listPitches(coach, gameId)).toEqual(['ball', 'calledStrike', 'foul']);
});

test('a reload while offline keeps the game and its queue', async ({ page }) => {
    const { coach, gameId, network } = await startSwitchedGame(page);
    await waitForCachedQueries(page, ['teams']);
    await network.disconnect();
    await tapPitches(page, 'Ball', 'Foul');
    await expect(getText(page, '2 waiting')).toBeVisible();

    await page.reload();
    await expectScoreboard(page, 'Count 1-1');
    await tapPitches(page, 'Ball');
    await expect(getText(page, '3 waiting')).toBeVisible();

    network.reconnect();
    await expect.poll(() => listPitches(coach, gameId), { timeout: 40_000 }).toEqual(['ball', 'foul', 'ball']);
});

test('a game that was never opened is started, scored and ended offline', async ({ page }) => {
    const coach = await createCoach({ playerCount: 9 });
    const { id: gameId } = await createEvent(coach);
    const network = await createNetworkSwitch(page);
    await openApp(page, coach);
    await waitForCachedQueries(page, ['teams', 'events', 'players', 'lineups', 'rules']);
    await network.disconnect();

    await page.goto(`/game/${gameId}/score`);
    await startGame(page);
    await tapResults(page, 'Home run');
    await tapMenu(page, 'End game', 'Time limit');
    await expectScoreboard(page, 'Otters 1, Hawks 0. Final');

    network.reconnect();
    await page.goto('/');
    await expect.poll(() => callApi(coach, 'GET', `${coach.teamPath}/games`)).toMatchObject([{ result: 'L', theirScore: 1 }]);
});

test('a pitch whose response is lost is stored once', async ({ page }) => {
    const { coach, gameId, network } = await startSwitchedGame(page);
    // The broadcast would otherwise acknowledge the pitch.
    await network.blockSockets();
    await page.route(PLAYS_URL, (route) => route.fetch().then(() => route.abort()), { times: 1 });
    const retryResponse = page.waitForResponse(PLAYS_URL);
    await tapPitches(page, 'Ball');

    expect(await (await retryResponse).json()).toMatchObject({ code: 'DUPLICATE_SEQ', details: { lastSeq: 2 } });
    await expect(getText(page, 'Saved')).toBeVisible();
    expect(await listPitches(coach, gameId)).toEqual(['ball']);
});

test('a second scorer is refused with 409, and the pitch is sent after a takeover', async ({ page }) => {
    const { coach, gameId, network } = await startSwitchedGame(page);
    // The broadcast would otherwise close the scoring screen before the tap.
    await network.blockSockets();
    await scoreOnOtherDevice(await createAssistant(coach), gameId);
    const [response] = await Promise.all([page.waitForResponse(PLAYS_URL), tapPitches(page, 'Ball')]);
    expect(response.status()).toBe(409);
    await expect(getText(page, 'Marcus Bell is scoring')).toBeVisible();

    await getButton(page, 'Take over scoring').click();
    await expect(getText(page, 'Saved')).toBeVisible();
    expect(await listPitches(coach, gameId)).toEqual(['ball']);
});

test('a takeover moves scoring to the second phone', async ({ page, createPage }) => {
    const { coach, gameId } = await startSwitchedGame(page);
    const assistantPage = await createPage();
    await openApp(assistantPage, await createAssistant(coach), `/game/${gameId}/score`);
    await getButton(assistantPage, 'Take over scoring').click();
    await tapPitches(assistantPage, 'Ball');

    await expect(getText(page, 'Marcus Bell is scoring')).toBeVisible();
    await expectScoreboard(page, 'Count 1-0');
});

test('a handover lets the waiting phone score at once', async ({ page, createPage }) => {
    const { coach, gameId } = await startSwitchedGame(page);
    const assistantPage = await createPage();
    await openApp(assistantPage, await createAssistant(coach), `/game/${gameId}/score`);
    await expect(getText(assistantPage, 'Dana Reyes is scoring')).toBeVisible();

    await tapMenu(page, 'Hand over scoring');
    await tapInSheet(page, 'Hand over');
    await tapPitches(assistantPage, 'Foul');
    await expect.poll(() => listPitches(coach, gameId)).toEqual(['foul']);
});

test('diverged logs: keeping this phone’s version stores the other', async ({ page }) => {
    const { coach, gameId, listVersions } = await createDivergence(page);
    await getButton(page, 'Keep this phone’s version').click();
    await tapPitches(page, 'Foul');
    await expect.poll(() => listPitches(coach, gameId)).toEqual(['ball', 'ball', 'foul']);
    expect(await listVersions()).toMatchObject([{ playCount: 1 }]);
});

test('diverged logs: keeping the other version stores this phone’s, which can be restored', async ({ page }) => {
    const { gameId, listVersions } = await createDivergence(page);
    await getButton(page, 'Keep the other version').click();
    await expect(getText(page, 'Marcus Bell is scoring')).toBeVisible();
    await expectScoreboard(page, 'Count 0-1');
    expect(await listVersions()).toMatchObject([{ playCount: 2 }]);

    await page.goto(`/game/${gameId}`);
    await getButton(page, 'Use this version').click();
    await tapInSheet(page, 'Switch');
    await expect(page.getByRole('group', { name: 'Another version' })).toContainText('1 play');
});
