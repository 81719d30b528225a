import { callApi, createCoach, getDemoAccount } from '../support/accounts';
import { getButton, getText, openApp, openTab } from '../support/app';
import { createScoredGame } from '../support/games';
import { createLargeTeamCoach, LONG_OPPONENT_NAME } from '../support/largeTeam';
import { openAsDemo, TEAM_DATA_URL } from '../support/screenStates';

function scrollToText(page, text) {
    return getText(page, text).evaluate((element) => element.scrollIntoView());
}

async function openPlayer(page, role) {
    const account = await getDemoAccount(role);
    const players = await callApi(account, 'GET', `${account.teamPath}/players`);
    await openApp(page, account, `/player/${players.find(({ jersey }) => jersey === 7).id}`);
}

/** A team with one final game and long names everywhere. */
async function openLargeTeam(page, getPath) {
    const coach = await createLargeTeamCoach();
    const competitionInput = { name: 'Tri-County Memorial Day Invitational', kind: 'tournament' };
    const { id: competitionId } = await callApi(coach, 'POST', `${coach.teamPath}/competitions`, competitionInput);
    await createScoredGame(coach, { event: { opponent: LONG_OPPONENT_NAME, competitionId } });
    await openApp(page, coach, getPath(coach));
}

export const screens = [
    { name: 'team', open: openAsDemo('coach', '/stats'), dataUrl: TEAM_DATA_URL },
    {
        name: 'team-record',
        async open(page) {
            await openAsDemo('coach', '/stats?season=all')(page);
            await scrollToText(page, 'Record');
        },
    },
    { name: 'large-team', open: (page) => openLargeTeam(page, () => '/stats') },
    {
        name: 'large-players',
        async open(page) {
            await openLargeTeam(page, () => '/stats');
            await openTab(page, 'Players');
        },
    },
    { name: 'large-player', open: (page) => openLargeTeam(page, ({ players }) => `/player/${players[2].id}`) },
    { name: 'empty', open: async (page) => openApp(page, await createCoach(), '/stats') },
    {
        name: 'players',
        async open(page) {
            await openApp(page, await getDemoAccount('parent'), '/stats');
            await openTab(page, 'Players');
            await getButton(page, 'OBP, On-base percentage').click();
        },
    },
    {
        name: 'season-filter',
        async open(page) {
            await openAsDemo('coach', '/stats?season=all')(page);
            await getButton(page, 'Season: All seasons').click();
        },
    },
    { name: 'player', open: (page) => openPlayer(page, 'coach'), dataUrl: TEAM_DATA_URL },
    {
        name: 'new-player',
        async open(page) {
            const coach = await createCoach({ playerCount: 1 });
            await openApp(page, coach, `/player/${coach.players[0].id}`);
        },
    },
    {
        name: 'player-pitching',
        async open(page) {
            await openPlayer(page, 'coach');
            await openTab(page, 'Pitching');
            await scrollToText(page, 'Pitch limits');
        },
    },
    {
        name: 'player-charts',
        async open(page) {
            await openPlayer(page, 'parent');
            await page.getByRole('img', { name: /^Spray chart/ }).waitFor();
            await scrollToText(page, 'Spray chart');
        },
    },
    { name: 'seasons', open: openAsDemo('coach', '/seasons'), dataUrl: TEAM_DATA_URL },
    {
        name: 'season-actions',
        async open(page) {
            await openAsDemo('coach', '/seasons')(page);
            await getButton(page, / – /).last().click();
        },
    },
    { name: 'seasons-parent', open: openAsDemo('parent', '/seasons') },
    { name: 'new-season', open: openAsDemo('coach', '/seasons/new'), dataUrl: TEAM_DATA_URL },
    {
        name: 'new-season-long-roster',
        async open(page) {
            await openApp(page, await createLargeTeamCoach(26), '/seasons/new');
            await scrollToText(page, 'Show more players');
        },
    },
    {
        name: 'edit-season',
        dataUrl: TEAM_DATA_URL,
        async open(page) {
            const coach = await getDemoAccount('coach');
            await openApp(page, coach, `/seasons/${coach.team.seasonId}`);
        },
    },
];
