import { randomUUID } from 'node:crypto';
import { getCalendarDate } from '../../packages/shared/src/pitching/calendarDates';
import { callApi, createCoach, createEvent } from './accounts';
import { expect, getButton, getText, openApp, openTab } from './app';

const DAY_MS = 86_400_000;

/** A coach with a roster and a game in 48 hours. */
export async function createCoachWithGame(playerCount = 9, teamFields = {}) {
    const coach = await createCoach({ playerCount, ...teamFields });
    const event = await createEvent(coach, { start: new Date(Date.now() + 2 * DAY_MS).toISOString() });
    return { coach, event };
}

export async function openLineup(page, account, event, tabName = 'Batting') {
    await openApp(page, account, `/game/${event.id}/lineup`);
    await openTab(page, tabName);
}

export function fetchLineup(account, event) {
    return callApi(account, 'GET', `${account.teamPath}/events/${event.id}/lineup`);
}

/** Saves `changes` as another device would. */
export async function saveLineup(account, event, changes) {
    const lineup = await fetchLineup(account, event);
    const body = { ...lineup, ...changes, baseVersion: lineup.version, draftId: randomUUID() };
    return callApi(account, 'PUT', `${account.teamPath}/events/${event.id}/lineup`, body);
}

/** 70 pitches today need four days of rest, which covers the game of `createCoachWithGame`. */
export function recordLongOuting(coach, player) {
    const date = getCalendarDate(new Date().toISOString(), coach.team.timeZone);
    return callApi(coach, 'POST', `${coach.teamPath}/players/${player.id}/outings`, { date, pitchCount: 70 });
}

export function declineGame(coach, event, player) {
    return callApi(coach, 'PUT', `${coach.teamPath}/events/${event.id}/rsvps`, { playerId: player.id, answer: 'no' });
}

export function getSlot(page, positionName) {
    return getButton(page, new RegExp(`^${positionName}: `));
}

export async function assignSlot(page, positionName, playerName) {
    await getSlot(page, positionName).click();
    await page
        .getByRole('dialog')
        .getByRole('button', { name: new RegExp(`^\\d+ ${playerName}`) })
        .click();
    await expect(getButton(page, `${positionName}: ${playerName}`)).toBeVisible();
}

export function waitUntilSaved(page) {
    return expect(getText(page, 'Saved')).toBeVisible();
}

/** Leaves the page's draft in conflict over inning 1: Maya pitches on the page, and Luis on the server. */
export async function createPitcherConflict(page, coach, event) {
    await openLineup(page, coach, event, 'Defense');
    await page.context().setOffline(true);
    await assignSlot(page, 'Pitcher', 'Maya R.');
    await saveLineup(coach, event, { defense: [{ P: coach.players[2].id }] });
    await page.context().setOffline(false);
    await getButton(page, 'Compare').click();
}
