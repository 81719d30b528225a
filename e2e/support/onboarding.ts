import { generateEmail, TEST_PASSWORD } from './accounts';
import { chooseOption, getButton, getField } from './app';

/** Creates an account by taps, which ends on the team picker. */
export async function signUp(page) {
    await page.goto('/');
    await getButton(page, 'Create an account').click();
    await getField(page, 'Your name').fill('Dana Reyes');
    await getField(page, 'Email').fill(generateEmail());
    await getField(page, 'Password').fill(TEST_PASSWORD);
    await getButton(page, 'Create account').click();
}

/** Creates the 10U Hawks from the team picker. */
export async function createTeam(page) {
    await getButton(page, 'Create team').click();
    await getField(page, 'Team name').fill('Hawks');
    await chooseOption(page, 'Age group', '10U');
    await getButton(page, 'Create team').click();
}

/** Joins from the team picker, and waits for the team's Home. */
export async function joinTeam(page, { name, joinCode }) {
    await getButton(page, 'Join with code').click();
    await getField(page, 'Invite code').fill(joinCode);
    await getButton(page, 'Join team').click();
    await getButton(page, `${name}, switch team`).waitFor();
}
