import { createCoach, createEvent } from '../support/accounts';
import { chooseOption, getButton, getText, openApp } from '../support/app';
import { createScoredGame, createStressGame } from '../support/games';
import { LONG_OPPONENT_NAME } from '../support/largeTeam';
import { AWAY_GAME, getScoreboard, openGameAtPitchLimit, startTestGame, tapMenu, tapResults } from '../support/scoring';
import { openAsDemo, TEAM_DATA_URL } from '../support/screenStates';

const TABLET_VIEWPORTS = [
    { width: 1024, height: 768 },
    { width: 768, height: 1024 },
    { width: 740, height: 360 },
];

function hasTwoRunners(half) {
    return (state) => state.inning >= 2 && state.half === half && state.runners.length >= 2 && state.balls > 0;
}

async function openGame(page, shouldStop) {
    const coach = await createCoach({ playerCount: 12 });
    const { event } = await createScoredGame(coach, { seed: 7, shouldStop });
    await openApp(page, coach, `/game/${event.id}/score`);
    await getScoreboard(page).waitFor();
}

function createLiveScreen(name, half, ...buttonNames) {
    return {
        name,
        async open(page) {
            await openGame(page, hasTwoRunners(half));
            for (const buttonName of buttonNames) await getButton(page, buttonName).first().click();
        },
    };
}

export const screens = [
    {
        name: 'setup',
        dataUrl: TEAM_DATA_URL,
        async open(page) {
            const coach = await createCoach({ playerCount: 12 });
            await openApp(page, coach, `/game/${(await createEvent(coach)).id}/score`);
        },
    },
    {
        name: 'undo-start',
        async open(page) {
            await startTestGame(page);
            await getButton(page, 'Undo').click();
            await getButton(page, 'Undo start').waitFor();
        },
    },
    {
        name: 'final-score',
        async open(page) {
            const coach = await createCoach();
            await openApp(page, coach, `/game/${(await createEvent(coach, { opponent: LONG_OPPONENT_NAME })).id}/score`);
            await getButton(page, 'Enter only the final score').click();
            await getButton(page, 'Save final score').click();
        },
    },
    {
        name: 'loading',
        isLoadingState: true,
        async open(page) {
            const coach = await createCoach({ playerCount: 9 });
            const { event } = await createScoredGame(coach, { shouldStop: hasTwoRunners('top') });
            // The log arrives over the socket, which is left unanswered.
            await page.routeWebSocket(/socket\.io/, () => {});
            await openApp(page, coach, `/game/${event.id}/score`);
            await getText(page, 'Scoring').waitFor();
        },
    },
    createLiveScreen('live', 'top'),
    {
        name: 'stress',
        async open(page) {
            const { coach, event } = await createStressGame({ shouldStop: hasTwoRunners('bottom') });
            await openApp(page, coach, `/game/${event.id}/score`);
        },
    },
    {
        name: 'limit-warning',
        async open(page) {
            await openGameAtPitchLimit(page);
            await tapResults(page, 'Triple', 'Single');
        },
    },
    { ...createLiveScreen('tablet', 'top'), viewports: TABLET_VIEWPORTS },
    { ...createLiveScreen('tablet-sunlight', 'bottom', 'Game menu', 'Sunlight screen'), viewports: TABLET_VIEWPORTS },
    {
        name: 'sunlight-offer',
        async open(page) {
            await startTestGame(page, { name: 'Northside Thunderbirds Orange', laterPitcherIndexes: [1] });
            await tapMenu(page, 'Sunlight screen');
            await tapMenu(page, 'End half-inning');
            await tapMenu(page, 'End half-inning');
            await tapResults(page, 'Single', 'Single', 'Single');
        },
    },
    createLiveScreen('in-play', 'bottom', 'In play'),
    createLiveScreen('runner', 'bottom', / on (first|second|third)$/),
    createLiveScreen('steal', 'bottom', 'Stolen base'),
    createLiveScreen('more-plays', 'bottom', 'More plays'),
    createLiveScreen('menu', 'top', 'Game menu'),
    createLiveScreen('pitcher', 'top', /^Pitching:/),
    createLiveScreen('situation', 'bottom', 'Game menu', 'Count, outs, bases'),
    createLiveScreen('order', 'top', /^At bat:/),
    createLiveScreen('name-batter', 'top', /^At bat:/, 'Name this batter'),
    createLiveScreen('defense', 'top', 'Game menu', 'Defense'),
    createLiveScreen('fix-score', 'bottom', 'Game menu', 'Score'),
    createLiveScreen('fix-pitch-count', 'top', 'Game menu', 'Pitch count'),
    createLiveScreen('game-rules', 'top', 'Game menu', 'Game rules'),
    createLiveScreen('end-game', 'top', 'Game menu', 'End game'),
    createLiveScreen('suspended', 'top', 'Game menu', 'Suspend game'),
    { name: 'final', open: (page) => openGame(page) },
    createLiveScreen('plays', 'bottom', 'Plays'),
    {
        name: 'adjust',
        async open(page) {
            await startTestGame(page, AWAY_GAME);
            await tapResults(page, 'Triple', 'Error');
            await getButton(page, 'Adjust').click();
        },
    },
    {
        name: 'adjust-details',
        async open(page) {
            await startTestGame(page, AWAY_GAME);
            await tapResults(page, 'Home run');
            await getButton(page, 'Adjust').click();
            await getButton(page, 'Delete this at-bat').scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'conflict',
        async open(page) {
            await startTestGame(page, AWAY_GAME);
            await tapResults(page, 'Single', 'Double');
            await getButton(page, 'Plays').click();
            await getButton(page, /Maya R. singles/).click();
            await chooseOption(page, 'Result', 'Flyout');
            await getButton(page, 'Save play').click();
        },
    },
    { name: 'rules', open: openAsDemo('coach', '/settings/rules'), dataUrl: TEAM_DATA_URL },
    { name: 'rules-parent', open: openAsDemo('parent', '/settings/rules') },
];
