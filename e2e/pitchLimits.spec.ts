import { createCoach } from './support/accounts';
import { chooseOption, expect, getButton, getField, getText, openApp, openTab, test } from './support/app';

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
