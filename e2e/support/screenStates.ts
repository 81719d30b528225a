import { getDemoAccount } from './accounts';
import { API_URL } from './addresses';
import { expect, getButton, getText, openApp } from './app';

const ANIMATION_DURATION_MS = 400;
const SERVER_ERROR = { status: 500, json: { code: 'INTERNAL_ERROR', message: 'Simulated failure' } };

/** The `dataUrl` of most screens: everything that belongs to the selected team. */
export const TEAM_DATA_URL = `${API_URL}/teams/*/**`;

/** Returns an `open` function that shows `path` as the demo team's `role`. */
export function openAsDemo(role, path) {
    return async (page) => openApp(page, await getDemoAccount(role), path);
}

/** Waits until the page has content, no skeleton and no running transition. */
export async function waitForStableState(page, state) {
    await expect(page.locator('#root')).toContainText(/\w/);
    if (!state.isLoading) await expect(getSkeletons(page)).toHaveCount(0);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
}

function getSkeletons(page) {
    return page.getByRole('progressbar', { name: 'Loading' });
}

/** Leaves the GET requests to `url` pending until `failRequests` answers them, and all later ones, with status 500. */
async function interceptRequests(page, url) {
    let failRequests;
    const failure = new Promise((resolve) => (failRequests = resolve));
    async function handleRoute(route) {
        if (route.request().method() !== 'GET') return route.fallback();
        await failure;
        await route.fulfill(SERVER_ERROR);
    }
    await page.route(url, handleRoute);
    return { failRequests, stopIntercepting: () => page.unroute(url, handleRoute) };
}

async function visitLoadingAndErrorStates(page, screen, fixtures, inspectState) {
    const { failRequests, stopIntercepting } = await interceptRequests(page, screen.dataUrl);
    await screen.open(page, fixtures);
    await getSkeletons(page).first().waitFor();
    await inspectState({ name: `${screen.name}-loading`, isLoading: true, isDerived: true });

    failRequests();
    const retryButton = getButton(page, 'Try again');
    await retryButton.first().waitFor();
    await inspectState({ name: `${screen.name}-error`, isDerived: true });

    await stopIntercepting();
    // A refetch after the socket connects can remove the button first, so this does not wait for one.
    await retryButton.evaluateAll(([button]) => button?.click());
    await expect(retryButton).toHaveCount(0);
}

/**
 * Opens a catalog entry and calls `inspectState({ name, isLoading?, isDerived? })` in each of its states.
 * With `screen.dataUrl`, `screen.open` must return without waiting for that data.
 */
export async function visitStates(page, screen, fixtures, inspectState) {
    if (screen.dataUrl) await visitLoadingAndErrorStates(page, screen, fixtures, inspectState);
    else await screen.open(page, fixtures);
    await inspectState({ name: screen.name, isLoading: screen.isLoadingState });

    if (!screen.hasOfflineState) return;
    await page.context().setOffline(true);
    await getText(page, /^Offline/)
        .first()
        .waitFor();
    await inspectState({ name: `${screen.name}-offline`, isDerived: true });
}
