// Drives the scoring screen by taps.
import { randomUUID } from 'node:crypto';
import { createPlayEvent, loadGameLog } from '../../packages/shared/src/scoring/gameLog';
import { getPitcherId } from '../../packages/shared/src/scoring/gameQueries';
import { getCloseOrderOffer } from '../../packages/shared/src/scoring/legalEntries';
import { callApi, createCoach, createEvent } from './accounts';
import { expect, getButton, getText, openApp } from './app';
import { createScoredGame, listPlayEvents, postPlayEvents } from './games';

/** Options for `startTestGame` with which our team bats first. */
export const AWAY_GAME = { eventFields: { homeAway: 'away' } };

/** Its name is, for example, "Otters 3, Hawks 5. Bottom 4th. Count 2-1, 1 out. On base: first, third." */
export function getScoreboard(page) {
    return page.getByRole('img', { name: /Count \d+-\d|Final\.$/ });
}

export function expectScoreboard(page, text) {
    return expect(getScoreboard(page)).toHaveAttribute('aria-label', new RegExp(text));
}

export function getLastPlay(page) {
    return page.getByRole('log');
}

export function getSheet(page) {
    return page.getByRole('dialog').last();
}

/** Starts the game from the setup screen. `pitcherName` is used only if the lineup has no starting pitcher. */
export async function startGame(page, pitcherName = 'Maya R.') {
    const startButton = getButton(page, 'Start game');
    const pitcherButton = getButton(page, 'Choose the starting pitcher');
    await startButton.or(pitcherButton).waitFor();
    if (await pitcherButton.isVisible()) {
        await pitcherButton.click();
        await getSheet(page).getByRole('button', { name: pitcherName }).click();
    }
    await startButton.click();
    await expectScoreboard(page, 'Top 1st');
}

/** Returns to the setup screen. No entry may stand after the start. */
export async function undoStart(page) {
    await getButton(page, 'Undo').click();
    await tapInSheet(page, 'Undo start');
    await page.getByRole('heading', { name: 'Start game' }).waitFor();
}

/** Labels: "Ball", "Called strike", "Swinging strike", "Foul" and "Hit by pitch". */
export async function tapPitches(page, ...labels) {
    for (const label of labels) await getButton(page, label).click();
}

/** Labels: "Single", "Home run", "Groundout", "Flyout" and the other buttons of the in-play sheet. */
export async function tapResults(page, ...labels) {
    for (const label of labels) {
        await getButton(page, 'In play').click();
        await getButton(getSheet(page), label).click();
    }
}

export function tapThreeOuts(page) {
    return tapResults(page, 'Groundout', 'Flyout', 'Popout');
}

/** Opens the game menu and follows `labels` through its sheets: `tapMenu(page, 'End game', 'Time limit')`. */
export async function tapMenu(page, ...labels) {
    await getButton(page, 'Game menu').click();
    await tapInSheet(page, ...labels);
}

/** Taps the buttons named `names` in turn, each in the top sheet or dialog. A name can be a regular expression. */
export async function tapInSheet(page, ...names) {
    for (const name of names) await getButton(getSheet(page), name).click();
}

/** Saves a lineup of the first nine players, with Maya R. pitching and the others absent, and starts the game. */
export async function startTestGame(page, { eventFields, laterPitcherIndexes = [], ...teamFields } = {}) {
    const coach = await createCoach({ playerCount: 10, ...teamFields });
    const { id: gameId } = await createEvent(coach, eventFields);
    const playerIds = coach.players.map(({ id }) => id);
    await callApi(coach, 'PUT', `${coach.teamPath}/events/${gameId}/lineup`, {
        battingOrder: playerIds.slice(0, 9),
        bench: [],
        absent: playerIds.slice(9),
        defense: [0, ...laterPitcherIndexes].map((index) => ({ P: playerIds[index] })),
        baseVersion: 0,
        draftId: randomUUID(),
    });
    await openApp(page, coach, `/game/${gameId}/score`);
    await startGame(page);
    return { coach, gameId };
}

/** Opens a game in which our pitcher has thrown the daily limit of 75 and the leadoff batter may be up again. */
export async function openGameAtPitchLimit(page) {
    const coach = await createCoach({ playerCount: 9 });
    const shouldStop = (state) => state.outs === 0 && getCloseOrderOffer(state) !== null;
    const { event, log } = await createScoredGame(coach, { shouldStop });
    const entry = { kind: 'adjustPitchCount', side: 'home', playerId: getPitcherId(log.state), pitchCount: 75 };
    const playEvent = createPlayEvent(log, entry, { id: randomUUID(), ts: log.events.at(-1).ts });
    await postPlayEvents(coach, event.id, [playEvent], log.events.at(-1).id);
    await openApp(page, coach, `/game/${event.id}/score`);
}

/** Waits until the page has sent every entry, then replays the server's log. */
export async function fetchGameLog(page, { coach, gameId }) {
    await getText(page, 'Saved').waitFor();
    return loadGameLog(await listPlayEvents(coach, gameId));
}
