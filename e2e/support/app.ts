import { test as base } from '@playwright/test';

export { expect } from '@playwright/test';

/** Adds `createPage()`, which opens a page in a browser context of its own, as a second device would be. */
export const test = base.extend({
    createPage: async ({ browser }, use) => {
        const contexts = [];
        await use(async (options = {}) => {
            const context = await browser.newContext(options);
            contexts.push(context);
            return context.newPage();
        });
        await Promise.all(contexts.map((context) => context.close()));
    },
});

/** Opens the app at `path`, signed in as `account`. The session is stored once, so a later sign-out survives a reload. */
export async function openApp(page, account, path = '/') {
    await page.addInitScript(({ token, user, team }) => {
        if (localStorage.getItem('test.hasStoredSession')) return;
        localStorage.setItem('test.hasStoredSession', 'true');
        localStorage.setItem('session.token', token);
        localStorage.setItem('session.profile', JSON.stringify({ user, teamId: team?.id ?? null }));
    }, account);
    await page.goto(path);
}

/** A string `name` must match exactly. Screens under the current one stay in the DOM, so only visible elements match. */
export function getButton(scope, name) {
    return scope.getByRole('button', { name, exact: true });
}

export function getText(scope, text) {
    return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getField(scope, label) {
    return scope.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function openTab(page, name) {
    return page.getByRole('tab', { name, exact: true }).last().click();
}

export function chooseOption(scope, groupLabel, name) {
    return scope.getByRole('radiogroup', { name: groupLabel, exact: true }).getByRole('radio', { name, exact: true }).click();
}
