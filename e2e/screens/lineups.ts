import { callApi, createCoach, createEvent, createParent, getDemoAccount } from '../support/accounts';
import { chooseOption, getButton, openApp, openTab } from '../support/app';
import { createLargeTeamCoach, LONG_OPPONENT_NAME } from '../support/largeTeam';
import {
    createCoachWithGame,
    createPitcherConflict,
    declineGame,
    getSlot,
    openLineup,
    recordLongOuting,
    saveLineup,
} from '../support/lineups';
import { openAsDemo, TEAM_DATA_URL } from '../support/screenStates';

async function openDemoLineup(page, role, tabName) {
    const account = await getDemoAccount(role);
    const lineups = await callApi(account, 'GET', `${account.teamPath}/lineups`);
    await openLineup(page, account, { id: lineups.find(({ version }) => version > 0).eventId }, tabName);
}

/** 20 players and nine innings, filled fairly. */
async function openLargeLineup(page, tabName) {
    const coach = await createLargeTeamCoach();
    const rules = await callApi(coach, 'GET', `${coach.teamPath}/rules`);
    await callApi(coach, 'PUT', `${coach.teamPath}/rules`, { ...rules, innings: 9 });
    await recordLongOuting(coach, coach.players[0]);
    const event = await createEvent(coach, { opponent: LONG_OPPONENT_NAME });
    await openLineup(page, coach, event, 'Defense');
    await getButton(page, 'Fill fairly').click();
    await getButton(page, 'Keep this defense').click();
    await openTab(page, tabName);
}

export const screens = [
    {
        name: 'batting',
        dataUrl: TEAM_DATA_URL,
        async open(page) {
            const { coach, event } = await createCoachWithGame(10);
            await recordLongOuting(coach, coach.players[0]);
            await declineGame(coach, event, coach.players[2]);
            await openApp(page, coach, `/game/${event.id}/lineup`);
        },
    },
    {
        name: 'batter-moves',
        async open(page) {
            await openDemoLineup(page, 'coach', 'Batting');
            await getButton(page, /^2 \d+ /).click();
        },
    },
    { name: 'defense', open: (page) => openDemoLineup(page, 'coach', 'Defense') },
    { name: 'all-innings', open: (page) => openDemoLineup(page, 'coach', 'All innings') },
    {
        name: 'parent',
        async open(page) {
            const { coach, event } = await createCoachWithGame();
            await openLineup(page, await createParent(coach), event);
        },
    },
    { name: 'parent-defense', open: (page) => openDemoLineup(page, 'parent', 'Defense') },
    { name: 'large-defense', open: (page) => openLargeLineup(page, 'Defense') },
    { name: 'large-all-innings', open: (page) => openLargeLineup(page, 'All innings') },
    {
        name: 'empty-defense',
        async open(page) {
            const { coach, event } = await createCoachWithGame();
            await openLineup(page, coach, event, 'Defense');
        },
    },
    {
        name: 'pitcher-picker',
        async open(page) {
            await openDemoLineup(page, 'coach', 'Defense');
            await getSlot(page, 'Pitcher').click();
        },
    },
    {
        name: 'ten-fielders',
        async open(page) {
            const { coach, event } = await createCoachWithGame(12, { ageGroup: '8U' });
            const positions = ['P', 'C', '1B', '2B', '3B', 'SS', 'LF', 'CF', 'SF'];
            await saveLineup(coach, event, {
                defense: [Object.fromEntries(positions.map((position, index) => [position, coach.players[index].id]))],
            });
            await openLineup(page, coach, event, 'Defense');
        },
    },
    {
        name: 'unmet-rules',
        async open(page) {
            const { coach, event } = await createCoachWithGame(12);
            await saveLineup(coach, event, { defense: Array(6).fill({ RF: coach.players[8].id }) });
            await openLineup(page, coach, event, 'Defense');
            await getButton(page, 'Fill fairly').click();
            await getButton(page, 'Keep this defense').waitFor();
        },
    },
    {
        name: 'conflict',
        expectsFailedRequests: true,
        async open(page) {
            const { coach, event } = await createCoachWithGame();
            await createPitcherConflict(page, coach, event);
        },
    },
    {
        name: 'no-players',
        async open(page) {
            const { coach, event } = await createCoachWithGame(0);
            await openApp(page, coach, `/game/${event.id}/lineup`);
        },
    },
    { name: 'playing-time', open: openAsDemo('coach', '/playing-time'), dataUrl: TEAM_DATA_URL },
    { name: 'playing-time-parent', open: openAsDemo('parent', '/playing-time') },
    { name: 'playing-time-empty', open: async (page) => openApp(page, await createCoach(), '/playing-time') },
    { name: 'pitch-limits', open: openAsDemo('coach', '/settings/pitch-limits'), dataUrl: TEAM_DATA_URL },
    {
        name: 'inning-limits',
        async open(page) {
            await openAsDemo('coach', '/settings/pitch-limits')(page);
            await chooseOption(page, 'Start from', 'USSSA 7U–12U');
        },
    },
    { name: 'pitch-limits-parent', open: openAsDemo('parent', '/settings/pitch-limits') },
    {
        name: 'outside-pitches',
        dataUrl: TEAM_DATA_URL,
        async open(page) {
            const parent = await getDemoAccount('parent');
            await openApp(page, parent, `/player/${parent.team.linkedPlayerIds[0]}/pitches`);
        },
    },
    {
        name: 'outside-pitches-unlinked',
        async open(page) {
            const coach = await createCoach({ playerCount: 1 });
            await openApp(page, await createParent(coach), `/player/${coach.players[0].id}/pitches`);
        },
    },
];
