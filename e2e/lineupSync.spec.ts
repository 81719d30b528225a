import { API_URL } from './support/addresses';
import { expect, getButton, getText, openApp, openTab, test } from './support/app';
import {
    assignSlot,
    createCoachWithGame,
    createPitcherConflict,
    fetchLineup,
    openLineup,
    saveLineup,
    waitUntilSaved,
} from './support/lineups';

const PREFETCHED_KEYS = ['"upcoming"', '"pitching"', '"players"', '"rules"', '"events"'];

async function disconnectApi(page) {
    await page.route(`${API_URL}/**`, (route) => route.abort());
    await page.routeWebSocket(/socket\.io/, (socket) => socket.close());
}

test('a lineup that was never opened is edited offline, survives a restart and is sent later', async ({ page }) => {
    const { coach, event } = await createCoachWithGame();
    await openApp(page, coach, '/more');
    await page.waitForFunction((keys) => keys.every((key) => localStorage.getItem('queryCache')?.includes(key)), PREFETCHED_KEYS);
    await disconnectApi(page);

    await openLineup(page, coach, event, 'Defense');
    await assignSlot(page, 'Pitcher', 'Maya R.');
    await expect(getText(page, 'On phone')).toBeVisible();
    await page.reload();
    await openTab(page, 'Defense');
    await expect(getButton(page, 'Pitcher: Maya R.')).toBeVisible();
    await page.unrouteAll();

    await waitUntilSaved(page);
    expect((await fetchLineup(coach, event)).defense[0]).toEqual({ P: coach.players[0].id });
});

test('edits to different slots by two coaches are both kept, and the second is told', async ({ page, context }) => {
    const { coach, event } = await createCoachWithGame();
    const [maya, owen] = coach.players;
    await openLineup(page, coach, event, 'Defense');
    await context.setOffline(true);
    await assignSlot(page, 'Pitcher', 'Maya R.');
    await saveLineup(coach, event, { defense: [{ C: owen.id }] });
    await context.setOffline(false);

    await expect(getText(page, 'Dana Reyes also changed the lineup. Both of your changes are kept.')).toBeVisible();
    await waitUntilSaved(page);
    expect((await fetchLineup(coach, event)).defense[0]).toEqual({ P: maya.id, C: owen.id });
});

test('a conflict in the open lineup raises no toast', async ({ page }) => {
    const { coach, event } = await createCoachWithGame();
    await createPitcherConflict(page, coach, event);
    expect(await getText(page, /also changed the lineup/).count()).toBe(0);
});

test('a conflict in a lineup that was closed raises a toast', async ({ page, context }) => {
    const { coach, event } = await createCoachWithGame();
    await openLineup(page, coach, event, 'Defense');
    await context.setOffline(true);
    await assignSlot(page, 'Pitcher', 'Maya R.');
    await getButton(page, 'Back').click();
    await saveLineup(coach, event, { defense: [{ P: coach.players[2].id }] });
    await context.setOffline(false);
    await expect(getText(page, 'Dana Reyes also changed the lineup. Open it to choose what to keep.')).toBeVisible();
});

for (const [buttonLabel, playerIndex] of [
    ['Keep mine', 0],
    ['Use theirs', 2],
]) {
    test(`"${buttonLabel}" decides a slot that two coaches set differently`, async ({ page }) => {
        const { coach, event } = await createCoachWithGame();
        await createPitcherConflict(page, coach, event);
        await expect(page.getByRole('dialog')).toContainText(/P Maya R\..*P Luis M\./);

        await getButton(page, buttonLabel).click();

        await waitUntilSaved(page);
        expect((await fetchLineup(coach, event)).defense[0]).toEqual({ P: coach.players[playerIndex].id });
    });
}
