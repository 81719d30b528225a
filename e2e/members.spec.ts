import { callApi, createAccount, createCoach, createParent } from './support/accounts';
import { chooseOption, expect, getButton, getField, getText, openApp, openTab, test } from './support/app';
import { joinTeam } from './support/onboarding';
import { createAssistant } from './support/sync';

test.describe.configure({ mode: 'parallel' });

async function deleteAccount(page) {
    await getButton(page, 'Delete my account').click();
    await getButton(page, 'Delete for good').click();
    await expect(getButton(page, 'Sign in')).toBeVisible();
}

test('a parent joins with the shared code, and the coach is told', async ({ page, createPage }) => {
    await openApp(page, await createCoach(), '/more');
    await getButton(page, 'Share invite').click();
    const [, joinCode] = (await page.evaluate(() => navigator.clipboard.readText())).match(/enter (\w{6})/);

    const parentPage = await createPage();
    await openApp(parentPage, await createAccount('Priya Raman'));
    await joinTeam(parentPage, { name: 'Hawks', joinCode: joinCode.toLowerCase() });

    await getButton(page, 'Inbox, 1 unread').click();
    await getButton(page, /Priya Raman joined the team/).click();
    await expect(getButton(page, 'Remove from team')).toBeVisible();
});

test('a parent is linked to their child after the coach approves', async ({ page, createPage }) => {
    const coach = await createCoach({ playerCount: 2 });
    const parent = await createParent(coach);
    await openApp(page, parent, '/more');
    await getButton(page, 'My players').click();
    await getButton(page, 'My child: Maya R.').click();
    await expect(getText(page, 'Waiting for a coach')).toBeVisible();

    const coachPage = await createPage();
    await openApp(coachPage, coach);
    await getButton(coachPage, 'Review').click();
    await getButton(coachPage, 'Approve').click();
    await expect(getText(page, 'Linked')).toBeVisible();
});

test('a parent whose child was archived is asked to pick again', async ({ page }) => {
    const coach = await createCoach({ playerCount: 2 });
    const parent = await createParent(coach);
    const playerId = coach.players[0].id;
    await callApi(coach, 'PUT', `${coach.teamPath}/members/${parent.user.id}/players/${playerId}`);
    await callApi(coach, 'PUT', `${coach.teamPath}/players/${playerId}/archived`, { archived: true });
    await openApp(page, parent);
    await expect(getText(page, /^Pick your child/)).toBeVisible();
});

test('a change of role reaches an open app', async ({ page, createPage }) => {
    const coach = await createCoach({ playerCount: 1 });
    const parent = await createParent(coach);
    const parentPage = await createPage();
    await openApp(parentPage, parent, '/roster');
    await expect(getText(parentPage, 'Maya R.')).toBeVisible();
    await expect(getButton(parentPage, 'Add player')).toBeHidden();

    await openApp(page, coach, `/members/${parent.user.id}`);
    await chooseOption(page, 'Role', 'Assistant coach');
    await getButton(page, 'Change role').click();
    await expect(getButton(parentPage, 'Add player')).toBeVisible();
});

test('an assistant is offered neither a change of role nor the team’s deletion', async ({ page }) => {
    const coach = await createCoach();
    const assistant = await createAssistant(coach);
    const parent = await createParent(coach);
    await openApp(page, assistant, `/members/${parent.user.id}`);
    await page.getByRole('switch', { name: 'Can go live' }).waitFor();
    await expect(page.getByRole('radiogroup', { name: 'Role' })).toHaveCount(0);

    await page.goto('/settings/team');
    await getButton(page, 'Save settings').waitFor();
    await expect(getButton(page, 'Delete team')).toHaveCount(0);
});

test('a removed member’s open app drops the team and its cached data', async ({ page, createPage }) => {
    const coach = await createCoach({ playerCount: 1 });
    const parent = await createParent(coach);
    const parentPage = await createPage();
    const readCache = () => parentPage.evaluate(() => localStorage.getItem('queryCache') ?? '');
    await openApp(parentPage, parent, '/roster');
    await expect.poll(readCache).toContain('Maya');

    await openApp(page, coach, `/members/${parent.user.id}`);
    await getButton(page, 'Remove from team').click();
    await getButton(page, 'Remove').click();
    await expect(getButton(parentPage, 'Join with code')).toBeVisible();
    await expect.poll(readCache).not.toContain('Maya');
});

test('the choice to delete uploads is sent with the account’s deletion', async ({ page }) => {
    await openApp(page, await createAccount(), '/account/delete');
    await page.getByRole('switch', { name: 'Also delete my photos and videos' }).click();
    const [request] = await Promise.all([page.waitForRequest((candidate) => candidate.method() === 'DELETE'), deleteAccount(page)]);
    expect(request.url()).toMatch(/\/me\?uploads=delete$/);
});

test('a parent leaves the team', async ({ page }) => {
    await openApp(page, await createParent(await createCoach()), '/more');
    await getButton(page, 'Leave team').click();
    await getButton(page, 'Leave').click();
    await expect(getText(page, 'Get on the field')).toBeVisible();
});

test('an owner transfers the team before deleting their account', async ({ page }) => {
    const coach = await createCoach();
    const parent = await createParent(coach);
    await openApp(page, coach);
    await openTab(page, 'More');
    await getButton(page, 'Delete account').click();
    await getButton(page, /Transfer Hawks/).click();
    await getButton(page, /Priya Raman/).click();
    await getButton(page, 'Make team owner').click();
    await getButton(page, 'Transfer ownership').click();
    await expect(getText(page, 'Priya Raman now owns the team.')).toBeVisible();

    await page.goto('/account/delete');
    await deleteAccount(page);
    expect(await callApi(parent, 'GET', `${coach.teamPath}/members`)).toMatchObject([{ id: parent.user.id, role: 'coach' }]);
});

test('an owner deletes the team, then their account from the team picker', async ({ page }) => {
    const coach = await createCoach();
    await openApp(page, coach, '/more');
    await getButton(page, 'Team settings').click();
    await getButton(page, 'Delete team').click();
    await getField(page, 'Type the team’s name to confirm').fill('hawks');
    await getButton(page, 'Delete team for everyone').click();
    await getButton(page, 'Account').click();
    await getButton(page, 'Delete account').click();
    await deleteAccount(page);
    await expect(callApi(coach, 'GET', '/me')).rejects.toThrow('401');
});
