import { test } from './support/app';
import { screenCatalog, waitForStableScreen } from './support/screenCatalog';

/** SCREENSHOT_SET=quick captures the first viewport only in dark and the others only in light. */
function listColorSchemes(viewportIndex) {
    if (process.env.SCREENSHOT_SET !== 'quick') return ['light', 'dark'];
    return [viewportIndex === 0 ? 'dark' : 'light'];
}

for (const screen of screenCatalog) {
    test(screen.name, async ({ page, createPage }) => {
        await screen.open(page, { createPage });
        for (const [viewportIndex, viewport] of screen.viewports.entries()) {
            for (const colorScheme of listColorSchemes(viewportIndex)) {
                await page.setViewportSize(viewport);
                await page.emulateMedia({ colorScheme });
                await waitForStableScreen(page, screen);
                await page.screenshot({ path: `screenshots/${screen.name}.${viewport.width}.${colorScheme}.png` });
            }
        }
    });
}
