import { test } from './support/app';
import { screenCatalog } from './support/screenCatalog';
import { visitStates, waitForStableState } from './support/screenStates';

async function captureState(page, viewports, state) {
    for (const viewport of viewports) {
        for (const colorScheme of ['light', 'dark']) {
            await page.setViewportSize(viewport);
            await page.emulateMedia({ colorScheme });
            await waitForStableState(page, state);
            await page.screenshot({ path: `screenshots/${state.name}.${viewport.width}.${colorScheme}.png` });
        }
    }
}

for (const screen of screenCatalog) {
    test(screen.name, ({ page, createPage }) =>
        visitStates(page, screen, { createPage }, (state) => captureState(page, screen.viewports, state))
    );
}
