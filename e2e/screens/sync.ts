import { simulateGame } from '../../packages/shared/dev/simulateGame';
import { callApi, createCoach, createEvent } from '../support/accounts';
import { getButton, getText, openApp } from '../support/app';
import { createScoredGame, getGamePath } from '../support/games';
import { startGame, tapMenu, tapPitches, tapResults } from '../support/scoring';
import { createAssistant, createNetworkSwitch, scoreOnOtherDevice, waitForCachedQueries } from '../support/sync';

/** A game in the fourth inning, with a count of 0-0. */
async function createLiveGame() {
    const coach = await createCoach({ playerCount: 9 });
    const { event } = await createScoredGame(coach, { shouldStop: ({ inning }) => inning === 4 });
    return { coach, gameId: event.id };
}

async function openGameOffline(page) {
    const game = await createLiveGame();
    const network = await createNetworkSwitch(page);
    await openApp(page, game.coach, `/game/${game.gameId}/score`);
    await getText(page, 'Saved').waitFor();
    await network.disconnect();
    await tapResults(page, 'Home run');
    await tapPitches(page, 'Ball', 'Ball');
    await getText(page, '3 waiting').waitFor();
    return { ...game, network };
}

async function openDivergedLogs(page) {
    const { coach, gameId, network } = await openGameOffline(page);
    await scoreOnOtherDevice(await createAssistant(coach), gameId, ['calledStrike']);
    network.reconnect();
    await getText(page, 'Scored by Marcus Bell').waitFor();
}

export const screens = [
    { name: 'waiting', expectsFailedRequests: true, open: openGameOffline },
    { name: 'diverged', expectsFailedRequests: true, open: openDivergedLogs },
    {
        name: 'stored-version',
        async open(page) {
            const { coach, gameId } = await createLiveGame();
            const { events } = simulateGame({ seed: 2, shouldStop: ({ inning }) => inning === 3 });
            await callApi(coach, 'POST', `${getGamePath(coach, gameId)}/versions`, { events });
            await openApp(page, coach, `/game/${gameId}`);
            await getButton(page, 'Use this version').scrollIntoViewIfNeeded();
        },
    },
    {
        name: 'other-scorer',
        async open(page) {
            const { coach, gameId } = await createLiveGame();
            await scoreOnOtherDevice(await createAssistant(coach), gameId, ['ball']);
            await openApp(page, coach, `/game/${gameId}/score`);
            await getButton(page, 'Take over scoring').waitFor();
        },
    },
    {
        name: 'handover',
        async open(page) {
            const { coach, gameId } = await createLiveGame();
            await openApp(page, coach, `/game/${gameId}/score`);
            await tapMenu(page, 'Hand over scoring');
            await getText(page, 'Hand over scoring?').waitFor();
        },
    },
    {
        name: 'not-cached',
        expectsFailedRequests: true,
        async open(page) {
            const { coach, gameId } = await createLiveGame();
            const network = await createNetworkSwitch(page);
            await openApp(page, coach, '/roster');
            await waitForCachedQueries(page, ['teams', 'events']);
            await network.disconnect();
            // Home's live banner may have cached the log.
            await page.evaluate(() =>
                Object.keys(localStorage).forEach((key) => key.startsWith('plays/') && localStorage.removeItem(key))
            );
            await page.goto(`/game/${gameId}/score`);
            await getText(page, 'This game didn’t load').waitFor();
        },
    },
    {
        name: 'refused-plays',
        expectsFailedRequests: true,
        async open(page) {
            const coach = await createCoach({ playerCount: 9 });
            const event = await createEvent(coach);
            await openApp(page, coach, `/game/${event.id}/score`);
            await page.route('**/games/*/plays', (route) => route.abort());
            await startGame(page);
            await tapPitches(page, 'Ball');
            await getText(page, '2 waiting').waitFor();
            const { start, end } = event;
            await callApi(coach, 'PUT', `${coach.teamPath}/events/${event.id}`, { type: 'practice', start, end });
            await page.unrouteAll();
            await page.goto('/');
            await getText(page, /can’t be sent/).waitFor();
        },
    },
];
