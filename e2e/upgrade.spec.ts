import { readdirSync, readFileSync } from 'node:fs';
import { expect, getButton, getText, openTab, test } from './support/app';
import { recordNotifications } from './support/notifications';
import { expectScoreboard } from './support/scoring';
import { createNetworkSwitch } from './support/sync';

const FIXTURE_DIRECTORY = 'packages/mobile/dev/testing/fixtures';

/** Gives the page `storage` once, as an updated app finds it, and no network. */
async function installStorage(page, storage) {
    await (await createNetworkSwitch(page)).disconnect();
    await page.addInitScript((entries) => {
        if (localStorage.length === 0) Object.assign(localStorage, entries, { 'session.token': 'token' });
    }, storage);
}

for (const fileName of readdirSync(FIXTURE_DIRECTORY).filter((name) => name.startsWith('storage-'))) {
    test(`the app shows the cached team and the unsent work of ${fileName}`, async ({ page }) => {
        const storage = JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, 'utf8'));
        const { queries } = JSON.parse(storage.queryCache).clientState;
        const [liveGame, nextGame] = queries.find(({ queryKey, state }) => queryKey[2] === 'events' && state.data.length).state
            .data;
        await installStorage(page, storage);
        await recordNotifications(page, 'default');

        await page.goto('/roster');
        await expect(getButton(page, /Maya R\./)).toBeVisible();
        // The app has asked for this permission before, and must not ask again.
        expect(await page.evaluate(() => Notification.permission)).toBe('default');
        await page.goto(`/game/${liveGame.id}/score`);
        await expectScoreboard(page, 'Count 1-2.*On base: first');
        await expect(getText(page, '3 waiting')).toBeVisible();
        await page.goto(`/game/${nextGame.id}/lineup`);
        await openTab(page, 'Defense');
        await expect(getButton(page, 'Pitcher: Luis M.')).toBeVisible();
        await page.goto('/upload-queue');
        await expect(getText(page, 'Safe at home')).toBeVisible();
    });
}
