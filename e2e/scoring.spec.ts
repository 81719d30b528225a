import { findPlayer } from '../packages/shared/src/scoring/gameQueries';
import { chooseOption, expect, getButton, getText, test } from './support/app';
import {
    expectScoreboard,
    fetchGameLog,
    getLastPlay,
    getScoreboard,
    startTestGame,
    tapInSheet,
    tapMenu,
    tapPitches,
    tapResults,
    tapThreeOuts,
} from './support/scoring';

test.use({ viewport: { width: 360, height: 640 } });
test.describe.configure({ mode: 'parallel' });

/** Counts the pointer presses that the page receives from the pitch pad until it is ready for the next pitch again. */
async function countTaps(page, enterPlay) {
    const counter = await page.evaluateHandle(() => {
        const counter = { tapCount: 0 };
        document.addEventListener('pointerdown', () => (counter.tapCount += 1), true);
        return counter;
    });
    await enterPlay();
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await expect(getButton(page, 'Ball')).toBeInViewport({ ratio: 1 });
    return counter.evaluate(({ tapCount }) => tapCount);
}

async function tapRunner(page, base, label) {
    await getButton(page, new RegExp(` on ${base}$`)).click();
    await tapInSheet(page, label);
}

async function changePitcher(page, name) {
    await getButton(page, /^Pitching:/).click();
    await tapInSheet(page, new RegExp(name), 'Change pitcher');
}

async function changeHitToError(page, sentence) {
    await getButton(page, 'Plays').click();
    await getButton(page, new RegExp(sentence)).click();
    await chooseOption(page, 'Result', 'Error');
    await getButton(page, 'Save play').click();
    await getText(page, 'Change saved.').waitFor();
    await getButton(page, 'Back').click();
}

const TAP_TABLE = [
    { entry: 'a pitch', maximumTapCount: 1, enter: (page) => tapPitches(page, 'Ball'), expectedText: 'Ball 1 to Batter 1.' },
    {
        entry: 'a walk',
        maximumTapCount: 1,
        prepare: (page) => tapPitches(page, 'Ball', 'Ball', 'Ball'),
        enter: (page) => tapPitches(page, 'Ball'),
        expectedText: 'Batter 1 walks.',
    },
    {
        entry: 'a strikeout',
        maximumTapCount: 1,
        prepare: (page) => tapPitches(page, 'Called strike', 'Foul'),
        enter: (page) => tapPitches(page, 'Swinging strike'),
        expectedText: 'Batter 1 strikes out swinging.',
    },
    {
        entry: 'a single with the usual advances',
        maximumTapCount: 2,
        prepare: (page) => tapResults(page, 'Triple'),
        enter: (page) => tapResults(page, 'Single'),
        expectedText: 'Batter 2 singles. Batter 1 scores.',
    },
    {
        entry: 'a groundout',
        maximumTapCount: 2,
        enter: (page) => tapResults(page, 'Groundout'),
        expectedText: 'Batter 1 grounds out.',
    },
    { entry: 'a flyout', maximumTapCount: 2, enter: (page) => tapResults(page, 'Flyout'), expectedText: 'Batter 1 flies out.' },
    {
        entry: 'a steal',
        maximumTapCount: 2,
        prepare: (page) => tapResults(page, 'Single'),
        enter: (page) =>
            getButton(page, 'Stolen base')
                .click()
                .then(() => tapInSheet(page, 'Steals second')),
        expectedText: 'Batter 1 steals second.',
    },
    {
        entry: 'a caught stealing',
        maximumTapCount: 2,
        prepare: (page) => tapResults(page, 'Single'),
        enter: (page) => tapRunner(page, 'first', 'Caught stealing'),
        expectedText: 'Batter 1 is caught stealing second.',
    },
    {
        entry: 'a wild pitch that moves all runners',
        maximumTapCount: 2,
        prepare: (page) => tapResults(page, 'Single', 'Single'),
        enter: (page) => tapRunner(page, 'second', 'Wild pitch'),
        expectedText: 'Batter 1 advances to third on a wild pitch. Batter 2 to second.',
    },
    {
        entry: 'a change of pitcher',
        maximumTapCount: 3,
        enter: (page) => changePitcher(page, 'Owen T'),
        expectedText: 'Owen T. comes in to pitch for Maya R.',
    },
    {
        entry: 'a late player',
        maximumTapCount: 3,
        enter: (page) => tapMenu(page, 'Add a late player', /Zoe P/),
        expectedText: 'Zoe P. joins the batting order.',
    },
    {
        entry: 'a 6-3 groundout',
        maximumTapCount: 5,
        async enter(page) {
            await tapResults(page, 'Groundout');
            await getButton(page, 'Adjust').click();
            await chooseOption(page, 'Usual throws', '6-3');
            await getButton(page, 'Save play').click();
        },
        expectedText: 'Batter 1 grounds out (6-3).',
    },
];

for (const { entry, maximumTapCount, prepare, enter, expectedText } of TAP_TABLE) {
    test(`${entry} has a tap count of at most ${maximumTapCount}`, async ({ page }) => {
        await startTestGame(page);
        await prepare?.(page);
        expect(await countTaps(page, () => enter(page))).toBeLessThanOrEqual(maximumTapCount);
        await expect(getLastPlay(page)).toHaveText(expectedText);
    });
}

test('changing an earlier hit to an error takes at most 5 taps', async ({ page }) => {
    const game = await startTestGame(page);
    await tapResults(page, 'Single', 'Flyout');
    expect(await countTaps(page, () => changeHitToError(page, 'Batter 1 singles'))).toBeLessThanOrEqual(5);
    expect((await fetchGameLog(page, game)).plays[1].entry.result).toBe('error');
});

test('two fast taps are two pitches', async ({ page }) => {
    const game = await startTestGame(page);
    await getButton(page, 'Ball').dblclick();
    await expectScoreboard(page, 'Count 2-0');
    expect((await fetchGameLog(page, game)).plays.map(({ entry }) => entry.kind)).toEqual(['start', 'pitch', 'pitch']);
});

test('two taps within one frame at 2-0 are ball three and a walk', async ({ page }) => {
    await startTestGame(page);
    await tapPitches(page, 'Ball', 'Ball');
    await getButton(page, 'Ball').evaluate((button) => [button, button].forEach((target) => target.click()));
    await expectScoreboard(page, 'Count 0-0, 0 outs. On base: first');
});

test('the pitch buttons are at least 56 high and in view at 360×640', async ({ page }) => {
    await startTestGame(page);
    for (const label of ['Ball', 'Called strike', 'Swinging strike', 'Foul', 'In play']) {
        expect((await getButton(page, label).boundingBox()).height).toBeGreaterThanOrEqual(56);
    }
    await expect(getButton(page, 'More plays')).toBeInViewport({ ratio: 1 });
});

test('the screen stays awake while scoring', async ({ page }) => {
    await page.addInitScript(() => {
        navigator.wakeLock.request = async (type) => {
            window.wakeLockType = type;
            return { release: async () => {} };
        };
    });
    await startTestGame(page);
    await expect.poll(() => page.evaluate(() => window.wakeLockType)).toBe('screen');
});

test('from 600 wide, the controls are to the right of the game', async ({ page }) => {
    await page.setViewportSize({ width: 600, height: 900 });
    await startTestGame(page);
    const [scoreboard, ballButton] = await Promise.all([getScoreboard(page).boundingBox(), getButton(page, 'Ball').boundingBox()]);
    expect(ballButton.x).toBeGreaterThan(scoreboard.x + scoreboard.width);
});

test('a 10U game with a run cap, a late arrival, a mid-count change of pitcher and a correction two innings back', async ({
    page,
}) => {
    const game = await startTestGame(page);
    await test.step('the fifth run ends the top of the first', async () => {
        await tapResults(page, ...Array(5).fill('Home run'));
        await expectScoreboard(page, 'Otters 5, Hawks 0. Bottom 1st');
    });
    await test.step('a late player joins the end of the order', async () => {
        await tapResults(page, 'Single', 'Home run');
        await tapMenu(page, 'Add a late player', /Zoe P/);
        await tapThreeOuts(page);
    });
    await test.step('the pitcher changes at 1-1', async () => {
        await tapPitches(page, 'Ball', 'Called strike');
        await changePitcher(page, 'Luis M');
        await expectScoreboard(page, 'Top 2nd. Count 1-1');
        await tapPitches(page, 'Called strike', 'Swinging strike');
        await tapResults(page, 'Groundout', 'Flyout');
        await tapThreeOuts(page);
    });
    await test.step('the late player bats in the third', async () => {
        await getButton(page, 'Yes').click();
        await tapThreeOuts(page);
        await tapResults(page, 'Lineout');
        await expect(getButton(page, /^At bat: #10 Zoe P/)).toBeVisible();
        await tapResults(page, 'Double', 'Flyout', 'Flyout');
    });
    await test.step('the first-inning single becomes an error', () => changeHitToError(page, 'Maya R. singles'));
    await test.step('the game is played out', async () => {
        for (let halfIndex = 0; halfIndex < 6; halfIndex += 1) await tapThreeOuts(page);
        await expectScoreboard(page, 'Otters 5, Hawks 2. Final');
    });

    const { state } = await fetchGameLog(page, game);
    const [maya, , luis] = game.coach.players.map(({ id }) => findPlayer(state, id));
    expect(state.teams.away).toMatchObject({ runsByInning: [5, 0, 0, 0, 0, 0], errors: 1 });
    expect(maya).toMatchObject({ batting: { h: 0, r: 1 }, pitching: { pitchCount: 7, so: 0 } });
    expect(luis.pitching).toMatchObject({ pitchCount: 16, so: 1 });
    expect(findPlayer(state, game.coach.players[9].id).batting.h).toBe(1);
});
