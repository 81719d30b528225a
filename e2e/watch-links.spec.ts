import { formatDate } from '../packages/shared/src/format/dateTime';
import { callApi, createCoach, createEvent, createParent } from './support/accounts';
import { chooseOption, expect, getButton, getField, getText, openApp, test } from './support/app';
import { createScoredGame } from './support/games';
import { getScoreboard } from './support/scoring';
import { createStreamableGame, openCamera, requireVideoPrograms } from './support/streaming';
import { createNetworkSwitch } from './support/sync';
import { createGameLink } from './support/watchLinks';

const DAY_MS = 86_400_000;

test.describe.configure({ mode: 'parallel' });

async function createLiveGame() {
    const coach = await createCoach({ playerCount: 9 });
    const { event } = await createScoredGame(coach, { shouldStop: (_state, eventCount) => eventCount >= 30 });
    return { coach, event, link: await createGameLink(coach, event.id) };
}

async function copyLink(page) {
    await getButton(page, 'Copy').click();
    await getText(page, 'Link copied.').waitFor();
    return page.evaluate(() => navigator.clipboard.readText());
}

test('a team link made in the app shows the next game', async ({ page, createPage }) => {
    const coach = await createCoach();
    await createEvent(coach, { opponent: 'Comets' });
    await openApp(page, coach, '/watch-links');
    await getButton(page, 'Create a link').click();
    await getButton(page, 'Create link').click();

    const spectator = await createPage();
    await spectator.goto(await copyLink(page));
    await expect(getText(spectator, 'vs Comets')).toBeVisible();
});

test('a team link is listed with its chosen last day', async ({ page }) => {
    const lastDay = new Date(Date.now() + 10 * DAY_MS).toISOString().slice(0, 10);
    await openApp(page, await createCoach(), '/watch-links');
    await getButton(page, 'Create a link').click();
    await getField(page, 'Last day').fill(lastDay);
    await getButton(page, 'Create link').click();
    await expect(getText(page, `Works through ${formatDate(lastDay, 'UTC')}`)).toBeVisible();
});

test('a game link made in the app shows the chosen game', async ({ page, createPage }) => {
    const coach = await createCoach();
    await createEvent(coach, { opponent: 'Comets' });
    await createEvent(coach, { opponent: 'Foxes', start: new Date(Date.now() + DAY_MS).toISOString() });
    await openApp(page, coach, '/watch-links');
    await getButton(page, 'Create a link').click();
    await chooseOption(page, 'What can they watch?', 'One game');
    await chooseOption(page, 'Game', /^vs Foxes/);
    await getButton(page, 'Create link').click();

    const spectator = await createPage();
    await spectator.goto(await copyLink(page));
    await expect(getText(spectator, 'vs Foxes')).toBeVisible();
    await expect(getText(spectator, 'Stream offline')).toBeVisible();
});

test('Share on the Go live screen sends the game’s link', async ({ page }) => {
    requireVideoPrograms();
    const game = await createStreamableGame();
    await openCamera(page, game);
    await getButton(page, 'Share').click();
    await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toContain(game.link.url);
});

test('revoking a link turns an open page into “Link expired”', async ({ page, createPage }) => {
    const { coach, link } = await createLiveGame();
    const spectator = await createPage();
    await spectator.goto(link.url);
    await getScoreboard(spectator).waitFor();

    await openApp(page, coach, '/watch-links');
    await getButton(page, 'Revoke').click();
    await getButton(page, 'Revoke link').click();

    await expect(getText(spectator, 'Link expired')).toBeVisible();
    await expect(getScoreboard(spectator)).toHaveCount(0);
});

test('expiry turns an open page into “Link expired”', async ({ page }) => {
    const { coach, event } = await createLiveGame();
    const expiresAt = new Date(Date.now() + 12_000).toISOString();
    const link = await callApi(coach, 'POST', `${coach.teamPath}/watch-links`, { gameId: event.id, expiresAt });
    await page.goto(link.url);
    await getScoreboard(page).waitFor();

    await expect(getText(page, 'Link expired')).toBeVisible();
});

const VIEWERS = {
    'a spectator': (page, { link }) => page.goto(link.url),
    'a member': async (page, { coach, event }) => openApp(page, await createParent(coach), `/game/${event.id}`),
};

for (const [viewerName, openGame] of Object.entries(VIEWERS)) {
    test(`${viewerName} sees “Reconnecting”, then after 60 s the end, and can try again`, async ({ page, createPage }) => {
        const game = await createLiveGame();
        // The count shows that the socket has joined the game, and the app shows it only with a second viewer.
        await (await createPage()).goto(game.link.url);
        await page.clock.install();
        const network = await createNetworkSwitch(page);
        await openGame(page, game);
        await getText(page, /2 watching/).waitFor();

        await network.blockSockets();
        await expect(getText(page, 'Reconnecting')).toBeVisible();
        await page.clock.fastForward(60_000);
        await expect(getText(page, /^Stream ended/)).toBeVisible();

        network.reconnect();
        await getButton(page, 'Try again').click();
        await expect(getText(page, /^(Stream ended|Reconnecting)/)).toHaveCount(0);
    });
}
