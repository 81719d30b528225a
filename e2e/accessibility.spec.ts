import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/app';
import { screenCatalog } from './support/screenCatalog';
import { visitStates, waitForStableState } from './support/screenStates';

const MINIMUM_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
    'button, a[href], input, textarea, select, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

test.describe.configure({ mode: 'parallel' });

async function listSeriousViolations(page) {
    const { violations } = await new AxeBuilder({ page })
        .options({ resultTypes: ['violations'] })
        .setLegacyMode()
        .analyze();
    return violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) => nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`));
}

function listSmallTargets(page) {
    return page.locator(CONTROL_SELECTOR).evaluateAll(
        (elements, minimumSize) =>
            elements
                .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
                .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minimumSize)
                .map((element) => `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth}×${element.offsetHeight}`),
        MINIMUM_TARGET_SIZE
    );
}

function measureHorizontalOverflow(page) {
    return page.evaluate(() => Math.max(document.documentElement.scrollWidth, document.body.scrollWidth) - window.innerWidth);
}

function collectConsoleErrors(page, screen) {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
        const isExpected = screen.expectsFailedRequests && /^(Failed to load resource|WebSocket connection)/.test(message.text());
        if (message.type() === 'error' && !isExpected) errors.push(message.text());
    });
    return errors;
}

/** The loading, error and offline states differ from screen to screen in layout but not in colour, so one scheme covers them. */
async function checkState(page, state) {
    for (const colorScheme of state.isDerived ? ['light'] : ['light', 'dark']) {
        await page.emulateMedia({ colorScheme });
        await waitForStableState(page, state);
        expect.soft(await listSeriousViolations(page), `${state.name}: axe in ${colorScheme}`).toEqual([]);
    }
    expect.soft(await listSmallTargets(page), `${state.name}: touch targets`).toEqual([]);
    expect.soft(await measureHorizontalOverflow(page), `${state.name}: horizontal overflow`).toBeLessThanOrEqual(0);
}

for (const screen of screenCatalog) {
    test(`${screen.name} is accessible`, async ({ page, createPage }) => {
        const consoleErrors = collectConsoleErrors(page, screen);
        await page.setViewportSize(screen.viewports[0]);
        await visitStates(page, screen, { createPage }, (state) => checkState(page, state));
        expect(consoleErrors).toEqual([]);
    });
}
