import { PITCH_PRESETS } from '../packages/shared/src/pitching/presets';
import { callApi, createCoach, createParent } from './support/accounts';
import { API_URL } from './support/addresses';
import { chooseOption, expect, getButton, getField, getText, openApp, openTab, test } from './support/app';
import { holdRequests } from './support/requests';
import { waitForCachedQueries } from './support/sync';

test('a lowered daily limit shows on the roster', async ({ page }) => {
    await openApp(page, await createCoach({ playerCount: 1 }), '/settings/pitch-limits');
    await chooseOption(page, 'Start from', 'Little League');
    await getField(page, 'Ages 9–10, daily maximum').fill('60');
    await getButton(page, 'Save limits').click();

    await openTab(page, 'Roster');
    await expect(getText(page, 'Can pitch 60')).toBeVisible();
});

test('rest thresholds out of order are refused beside their row', async ({ page }) => {
    await openApp(page, await createCoach(), '/settings/pitch-limits');
    await getField(page, 'Ages 9–10, most pitches for 1 rest day').fill('10');
    await getButton(page, 'Save limits').click();
    await expect(getText(page, 'Each number must be higher than the one before.')).toBeVisible();
});

test('pitches recorded for another team start a rest', async ({ page }) => {
    const coach = await createCoach({ playerCount: 1 });
    await openApp(page, coach, `/player/${coach.players[0].id}`);
    await getButton(page, 'Add pitches for another team').click();
    await getField(page, 'Pitches').fill('68');
    await getField(page, 'Team').fill('Capital Travel');
    await getButton(page, 'Save pitches').click();

    await expect(getText(page, /for Capital Travel$/)).toBeVisible();
    await expect(getText(page, /^Rests until/)).toBeVisible();
});

test('the form for pitches waits for the rules, which may ask for innings', async ({ page }) => {
    const coach = await createCoach({ playerCount: 1 });
    await callApi(coach, 'PUT', `${coach.teamPath}/pitch-rules`, PITCH_PRESETS.usssa);
    const releaseRequests = await holdRequests(page, `${API_URL}/teams/*/pitching*`);
    await openApp(page, coach, `/player/${coach.players[0].id}/pitches`);
    await waitForCachedQueries(page, ['players']);
    await expect(getButton(page, 'Save pitches')).toHaveCount(0);

    releaseRequests();

    await expect(getField(page, 'Innings')).toBeVisible();
});

test('a parent who is not linked to the player gets no form for pitches', async ({ page }) => {
    const coach = await createCoach({ playerCount: 1 });
    await openApp(page, await createParent(coach), `/player/${coach.players[0].id}/pitches`);
    await waitForCachedQueries(page, ['players', 'pitching']);
    await expect(getText(page, 'Not your player')).toBeVisible();
    await expect(getButton(page, 'Save pitches')).toHaveCount(0);
});
