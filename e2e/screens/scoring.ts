import { createCoach, createEvent, getDemoAccount } from '../support/accounts';
import { chooseOption, getButton, openApp } from '../support/app';
import { createScoredGame } from '../support/games';
import { getScoreboard, startTestGame, tapMenu, tapResults } from '../support/scoring';

const TABLET_VIEWPORTS = [
    { width: 1024, height: 768 },
    { width: 740, height: 360 },
];

function hasTwoRunners(half) {
    return (state) => state.inning >= 2 && state.half === half && state.runners.length >= 2 && state.balls > 0;
}

async function openGame(page, shouldStop, teamFields) {
    const coach = await createCoach({ playerCount: 12, ...teamFields });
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
        async open(page) {
            const coach = await createCoach({ playerCount: 12 });
            await openApp(page, coach, `/game/${(await createEvent(coach)).id}/score`);
            await getButton(page, 'Edit lineup').waitFor();
        },
    },
    createLiveScreen('live', 'top'),
    { ...createLiveScreen('tablet', 'top'), viewports: TABLET_VIEWPORTS },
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
    createLiveScreen('menu', 'top', 'Game menu'),
    createLiveScreen('pitcher', 'top', /^Pitching:/),
    createLiveScreen('situation', 'bottom', 'Game menu', 'Count, outs, bases'),
    { name: 'final', open: (page) => openGame(page) },
    createLiveScreen('plays', 'bottom', 'Plays'),
    {
        name: 'adjust',
        async open(page) {
            await startTestGame(page, { eventFields: { homeAway: 'away' } });
            await tapResults(page, 'Triple', 'Error');
            await getButton(page, 'Adjust').click();
        },
    },
    {
        name: 'conflict',
        async open(page) {
            await startTestGame(page, { eventFields: { homeAway: 'away' } });
            await tapResults(page, 'Single', 'Double');
            await getButton(page, 'Plays').click();
            await getButton(page, /Maya R. singles/).click();
            await chooseOption(page, 'Result', 'Flyout');
            await getButton(page, 'Save play').click();
        },
    },
    { name: 'rules', open: async (page) => openApp(page, await getDemoAccount('coach'), '/settings/rules') },
];
