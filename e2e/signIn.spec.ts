import { createSampleSetup } from '../packages/shared/dev/sampleSetup';
import { simulateGame } from '../packages/shared/dev/simulateGame';
import { callApi, createAccount, createCoach, createEvent, TEST_PASSWORD } from './support/accounts';
import { API_URL } from './support/addresses';
import { expect, getButton, getField, getText, openApp, openTab, test } from './support/app';
import { generatePhone, readMailedCode } from './support/mail';
import { signUp } from './support/onboarding';

test.describe.configure({ mode: 'parallel' });

async function signIn(page, email, password) {
    await getField(page, 'Email').fill(email);
    await getField(page, 'Password').fill(password);
    await getButton(page, 'Sign in').click();
}

function readStorage(page) {
    return page.evaluate(() => JSON.stringify(localStorage));
}

async function openCachedRoster(page, coach) {
    await openApp(page, coach, '/roster');
    await expect.poll(() => readStorage(page)).toContain('Maya');
}

/** From the next page load, fails every request and socket to the API. Returns the function that ends this. */
async function blockServer(page) {
    await page.route(`${API_URL}/**`, (route) => route.abort());
    // A routed socket would close without an error event. The preview's server refuses the upgrade, which raises one.
    await page.addInitScript(() => {
        window.isServerBlocked = true;
        window.WebSocket = class extends WebSocket {
            constructor(url) {
                super(window.isServerBlocked ? `ws://${location.host}` : url);
            }
        };
    });
    return async () => {
        await page.unrouteAll();
        await page.evaluate(() => (window.isServerBlocked = false));
    };
}

test('sign-up leads to the team picker', async ({ page }) => {
    await signUp(page);
    await expect(getButton(page, 'Join with code')).toBeVisible();
});

test('a refused login shows its message, and the right password then works', async ({ page }) => {
    const { user } = await createCoach();
    await page.goto('/');
    await signIn(page, user.email, 'wrong-password');
    await expect(getText(page, 'That email and password don’t match. Try again.')).toBeVisible();
    await signIn(page, user.email.toUpperCase(), TEST_PASSWORD);
    await expect(getButton(page, /Hawks/)).toBeVisible();
});

test('the password can be shown while it is typed', async ({ page }) => {
    await page.goto('/');
    await getButton(page, 'Show password').click();
    await expect(getField(page, 'Password')).toHaveJSProperty('type', 'text');
});

test('a new user signs in with a texted code', async ({ page }) => {
    const phone = generatePhone();
    await page.goto('/');
    await getButton(page, 'Use my phone number').click();
    await getField(page, 'Mobile number').fill(phone.replace(/(...)(...)/, '($1) $2-'));
    await getButton(page, 'Text me a code').click();
    await getField(page, '6-digit code').fill(await readMailedCode(`${phone}@sms.homestand.test`));
    await getField(page, 'Your name').fill('Priya Raman');
    await getButton(page, 'Create account').click();
    await expect(getButton(page, 'Join with code')).toBeVisible();
});

test('a forgotten password is reset with an e-mailed code', async ({ page }) => {
    const { user } = await createAccount();
    await page.goto('/');
    await getField(page, 'Email').fill(user.email);
    await getButton(page, 'Forgot your password?').click();
    await getButton(page, 'Email me a code').click();
    await getField(page, '6-digit code').fill(await readMailedCode(user.email));
    await getField(page, 'New password').fill('a-new-password');
    await getButton(page, 'Save and sign in').click();
    await expect(getButton(page, 'Join with code')).toBeVisible();
});

test('the app opens on the cached session while the server is unreachable, then catches up', async ({ page }) => {
    const coach = await createCoach({ playerCount: 1 });
    await openCachedRoster(page, coach);
    const unblockServer = await blockServer(page);
    await page.reload();
    await expect(getText(page, /^Offline/)).toBeVisible();
    await expect(getText(page, 'Maya R.')).toBeVisible();

    await callApi(coach, 'POST', `${coach.teamPath}/players`, { firstName: 'Ruby', lastInitial: 'J', jersey: 40, primaryPos: 'C' });
    await unblockServer();
    await expect(getText(page, 'Ruby J.')).toBeVisible();
});

test('signing out works offline and clears the cached data', async ({ page }) => {
    await openCachedRoster(page, await createCoach({ playerCount: 1 }));
    await openTab(page, 'More');
    await page.context().setOffline(true);
    await getButton(page, 'Sign out').click();
    await getButton(page.getByRole('dialog'), 'Sign out').click();
    await expect(getButton(page, 'Sign in')).toBeVisible();
    await expect.poll(() => readStorage(page)).not.toMatch(/Maya|Hawks|Dana|session\.token/);
});

test('signing out warns about an unsent entry and keeps it on the device', async ({ page }) => {
    const coach = await createCoach();
    const game = await createEvent(coach);
    const [event] = simulateGame({ seed: 1, startTime: new Date(game.start), setup: createSampleSetup() }).events;
    const storageKey = `plays/v1/${coach.user.id}/${coach.team.id}/${game.id}/1`;
    await page.route(`${API_URL}/**/plays`, (route) => route.abort());
    await openApp(page, coach, '/more');
    await page.evaluate(
        ([key, value]) => localStorage.setItem(key, value),
        [storageKey, JSON.stringify({ isQueued: true, event })]
    );
    await Promise.all([page.waitForRequest(/\/plays$/), page.reload()]);

    await getButton(page, 'Sign out').click();
    await expect(page.getByRole('dialog')).toContainText('This phone hasn’t sent 1 scoring entry.');
    await getButton(page, 'Sign out anyway').click();
    await expect(getButton(page, 'Sign in')).toBeVisible();
    expect(await readStorage(page)).toContain(storageKey);
});

test('a session that is revoked elsewhere returns to sign-in', async ({ page }) => {
    const coach = await createCoach({ playerCount: 1 });
    await openCachedRoster(page, coach);
    await callApi(coach, 'POST', '/auth/logout');
    await expect(getButton(page, 'Sign in')).toBeVisible();
});
