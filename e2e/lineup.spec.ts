import { createParent } from './support/accounts';
import { chooseOption, expect, getButton, getText, openApp, openTab, test } from './support/app';
import {
    assignSlot,
    createCoachWithGame,
    declineGame,
    fetchLineup,
    getSlot,
    openLineup,
    recordLongOuting,
    saveLineup,
    waitUntilSaved,
} from './support/lineups';

/** The list starts a drag only after its handle has been held. */
const DRAG_START_DELAY_MS = 300;
const STARTERS = {
    Pitcher: 'Maya R.',
    Catcher: 'Owen T.',
    'First base': 'Luis M.',
    'Second base': 'Eli K.',
    'Third base': 'Noah B.',
    Shortstop: 'Ava S.',
    'Left field': 'Kai N.',
    'Center field': 'Theo W.',
    'Right field': 'Sam D.',
};

function getBatterRow(page, battingNumber) {
    return getButton(page, new RegExp(`^${battingNumber} \\d+ `));
}

async function dragHandle(page, sourceName, targetName) {
    const source = getButton(page, `Drag ${sourceName}`);
    await source.hover();
    const target = await getButton(page, `Drag ${targetName}`).boundingBox();
    await page.mouse.down();
    await page.waitForTimeout(DRAG_START_DELAY_MS);
    await page.mouse.move(target.x + target.width / 2, target.y, { steps: 30 });
    await expect.poll(async () => (await getButton(page, `Drag ${targetName}`).boundingBox()).y).toBeGreaterThan(target.y + 20);
    await page.mouse.up();
}

test('acceptance check 4: the ninth batter dragged to the top stays there after a reload', async ({ page }) => {
    const { coach, event } = await createCoachWithGame();
    await openLineup(page, coach, event);

    await dragHandle(page, 'Sam D.', 'Maya R.');
    await expect(getBatterRow(page, 1)).toContainText('Sam D.');
    await waitUntilSaved(page);
    await page.reload();

    await expect(getBatterRow(page, 1)).toContainText('Sam D.');
    await expect(getBatterRow(page, 2)).toContainText('Maya R.');
    expect((await fetchLineup(coach, event)).battingOrder[0]).toBe(coach.players[8].id);
});

test('acceptance check 5: copying inning 1 gives inning 2 the same nine assignments', async ({ page }) => {
    const { coach, event } = await createCoachWithGame();
    await openLineup(page, coach, event, 'Defense');
    for (const [position, name] of Object.entries(STARTERS)) await assignSlot(page, position, name);

    await chooseOption(page, 'Inning', 'Inning 2');
    await expect(getButton(page, 'Pitcher: empty')).toBeVisible();
    await getButton(page, 'Copy inning 1').click();

    for (const [position, name] of Object.entries(STARTERS)) await expect(getButton(page, `${position}: ${name}`)).toBeVisible();
});

test('an empty inning cannot be copied over the next one', async ({ page }) => {
    const { coach, event } = await createCoachWithGame();
    await saveLineup(coach, event, { defense: [{}, { P: coach.players[0].id }] });
    await openLineup(page, coach, event, 'Defense');
    await chooseOption(page, 'Inning', 'Inning 2');
    await getButton(page, 'Pitcher: Maya R.').waitFor();
    await expect(getButton(page, 'Copy inning 1')).toBeDisabled();
});

test('a batter moves without dragging', async ({ page }) => {
    const { coach, event } = await createCoachWithGame();
    await openLineup(page, coach, event);
    await getBatterRow(page, 2).click();
    await getButton(page, 'Move up').click();
    await expect(getBatterRow(page, 1)).toContainText('Owen T.');
});

test('undoing a removal from the game restores the player’s position', async ({ page }) => {
    const { coach, event } = await createCoachWithGame();
    await saveLineup(coach, event, { defense: [{ P: coach.players[0].id }] });
    await openLineup(page, coach, event);
    await getBatterRow(page, 1).click();
    await getButton(page, 'Not playing this game').click();

    await getButton(page, 'Undo').click();

    await openTab(page, 'Defense');
    await expect(getButton(page, 'Pitcher: Maya R.')).toBeVisible();
});

test('an inning warns of a missing pitcher, a duplicate and empty slots', async ({ page }) => {
    const { coach, event } = await createCoachWithGame();
    await saveLineup(coach, event, { defense: [{ C: coach.players[0].id, SS: coach.players[0].id }] });
    await openLineup(page, coach, event, 'Defense');
    await expect(getText(page, /inning 1\b.*\.$/i)).toHaveText([
        'Inning 1 has no pitcher.',
        'Maya R. has more than one position in inning 1.',
        '6 positions are empty in inning 1.',
    ]);
});

test('two taps swap two fielders', async ({ page }) => {
    const { coach, event } = await createCoachWithGame();
    await saveLineup(coach, event, { defense: [{ SS: coach.players[0].id, LF: coach.players[1].id }] });
    await openLineup(page, coach, event, 'Defense');
    await assignSlot(page, 'Shortstop', 'Owen T.');
    await expect(getButton(page, 'Left field: Maya R.')).toBeVisible();
});

test('Fill fairly completes the defense around a set slot and without a player who answered no', async ({ page }) => {
    const { coach, event } = await createCoachWithGame(12);
    const [maya, , luis] = coach.players;
    await declineGame(coach, event, luis);
    await openLineup(page, coach, event);
    await expect(getBatterRow(page, 3)).toContainText('Answered no');
    await openTab(page, 'Defense');
    await assignSlot(page, 'Shortstop', 'Maya R.');

    await getButton(page, 'Fill fairly').click();
    await expect(getButton(page, 'Undo')).toBeVisible();
    await waitUntilSaved(page);

    const { defense } = await fetchLineup(coach, event);
    expect(defense.map((inning) => new Set(Object.values(inning)).size)).toEqual([9, 9, 9, 9, 9, 9]);
    expect(defense[0].SS).toBe(maya.id);
    expect(defense.flatMap(Object.values)).not.toContain(luis.id);
});

test('undoing a fill leaves only the slots that the coach set', async ({ page }) => {
    const { coach, event } = await createCoachWithGame(12);
    await openLineup(page, coach, event, 'Defense');
    await assignSlot(page, 'Shortstop', 'Maya R.');
    await getButton(page, 'Fill fairly').click();
    await expect(getButton(page, /: empty$/)).toHaveCount(0);

    await getButton(page, 'Undo').click();

    await expect(getButton(page, /: empty$/)).toHaveCount(8);
    await expect(getButton(page, 'Shortstop: Maya R.')).toBeVisible();
});

test('Fill fairly names the rule that the set slots make impossible', async ({ page }) => {
    const { coach, event } = await createCoachWithGame();
    await saveLineup(coach, event, { defense: Array(6).fill({ RF: coach.players[8].id }) });
    await openLineup(page, coach, event, 'Defense');
    await getButton(page, 'Fill fairly').click();
    await expect(page.getByRole('dialog')).toContainText('Sam D. has no infield inning.');
});

test('a resting pitcher is flagged on the roster, in the picker and on the diamond', async ({ page }) => {
    const { coach, event } = await createCoachWithGame();
    await recordLongOuting(coach, coach.players[0]);
    await openApp(page, coach, '/roster');
    await expect(getButton(page, /Maya R\./)).toContainText('Rests until');

    await openLineup(page, coach, event, 'Defense');
    await getSlot(page, 'Pitcher').click();
    await expect(getButton(page, /^2 Owen T\./)).toContainText('Can pitch 75');
    await getButton(page, /^1 Maya R\..*Rests until/).click();

    await expect(getText(page, 'Maya R. can’t pitch in this game under the pitch limits.')).toBeVisible();
});

test('a parent sees the lineup without any control that edits it', async ({ page }) => {
    const { coach, event } = await createCoachWithGame();
    await saveLineup(coach, event, { defense: [{ P: coach.players[0].id }] });
    await openLineup(page, await createParent(coach), event);
    await expect(getText(page, 'Maya R.')).toBeVisible();
    await expect(getButton(page, /^Drag/)).toHaveCount(0);

    await openTab(page, 'Defense');
    await expect(page.getByRole('img', { name: 'Pitcher: Maya R.' })).toBeVisible();
    await expect(getButton(page, 'Fill fairly')).toHaveCount(0);
});

test('a parent is told that an order is not the coach’s until it is saved', async ({ page }) => {
    const { coach, event } = await createCoachWithGame();
    await openLineup(page, await createParent(coach), event);
    const notice = getText(page, /^The coach hasn’t set this lineup yet/);
    await expect(notice).toBeVisible();

    await saveLineup(coach, event, {});

    await expect(notice).toBeHidden();
});
