import type { Page } from '@playwright/test';
import { callApi, createCoach, createEvent, TEST_PASSWORD } from '../support/accounts';
import { expect, getButton, getField, getText, openTab } from '../support/app';
import type { Environment } from '../support/Environment';
import { assignSlot } from '../support/lineups';
import { createPhotoFile, pickFiles } from '../support/media';
import { listNotifications, recordNotifications } from '../support/notifications';
import { startGame, tapMenu, tapPitches, tapResults } from '../support/scoring';
import { createAssistant, createNetworkSwitch, waitForCachedQueries } from '../support/sync';

const DAY_MS = 86_400_000;

async function signIn(page: Page, email: string): Promise<void> {
    await page.goto('/sign-in');
    await getField(page, 'Email').fill(email);
    await getField(page, 'Password').fill(TEST_PASSWORD);
    await getButton(page, 'Sign in').click();
    await page.getByRole('button', { name: /Hawks/ }).click();
    await openTab(page, 'Roster');
}

async function queueUpload(page: Page): Promise<void> {
    await page.goto('/upload');
    await pickFiles(page, [await createPhotoFile()]);
    await getField(page, 'Caption').fill('Safe at home');
    await getButton(page, /^Upload/).click();
    await page.waitForFunction(() => JSON.stringify(localStorage).includes('Safe at home'));
}

/**
 * Uses the preview as a coach who then loses the signal, which leaves what storageUpgrade.test.ts and upgrade.spec.ts expect.
 * Returns the storage as JSON.
 */
export async function captureStorage(environment: Environment): Promise<string> {
    await environment.startProduct();
    const coach = await createCoach({ playerCount: 9 });
    const liveGame = await createEvent(coach);
    const nextGame = await createEvent(coach, { opponent: 'Owls', start: new Date(Date.now() + 2 * DAY_MS).toISOString() });
    const assistant = await createAssistant(coach);
    const page = await environment.createPage();
    const network = await createNetworkSwitch(page);
    await recordNotifications(page);

    await signIn(page, coach.user.email);
    await callApi(assistant, 'POST', `${coach.teamPath}/announcements`, { message: 'Bring water' });
    await expect.poll(() => listNotifications(page)).toContainEqual(expect.objectContaining({ body: 'Bring water' }));
    await page.goto(`/game/${liveGame.id}/score`);
    await startGame(page);
    await tapMenu(page, 'Sunlight screen');
    await tapResults(page, 'Single');
    await getText(page, 'Saved').waitFor();
    await waitForCachedQueries(page, ['players', nextGame.id]);

    await network.disconnect();
    await tapPitches(page, 'Ball', 'Called strike', 'Foul');
    await getText(page, '3 waiting').waitFor();
    await page.goto(`/game/${nextGame.id}/lineup`);
    await openTab(page, 'Defense');
    await assignSlot(page, 'Pitcher', 'Luis M.');
    await queueUpload(page);

    // The preview stores the token here too. A phone has it in its keychain.
    const { 'session.token': _token, ...storage } = await page.evaluate(() => ({ ...localStorage }));
    return `${JSON.stringify(storage, Object.keys(storage).sort(), 4)}\n`;
}
