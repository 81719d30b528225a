import { readdirSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { PHONE_VIEWPORTS } from './viewports';

const SCREENS_DIRECTORY = path.join(__dirname, '../screens');
const ANIMATION_DURATION_MS = 400;

/**
 * Every screen and state, for the screenshots and the accessibility tests. Each file in e2e/screens exports `screens`:
 * `{ name, open(page, { createPage }), viewports?, isLoadingState?, expectsFailedRequests? }`.
 */
export const screenCatalog = readdirSync(SCREENS_DIRECTORY).flatMap((fileName) =>
    require(path.join(SCREENS_DIRECTORY, fileName)).screens.map((screen) => ({
        viewports: PHONE_VIEWPORTS,
        ...screen,
        name: `${path.parse(fileName).name}-${screen.name}`,
    }))
);

/** Waits until the page has content, no skeleton and no running transition. */
export async function waitForStableScreen(page, screen) {
    await expect(page.locator('#root')).toContainText(/\w/);
    if (!screen.isLoadingState) await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
}
