import { callApi, createCoach, getDemoAccount } from '../support/accounts';
import { getButton, getField, getText, openApp } from '../support/app';
import {
    createCoachWithGame,
    createPitcherConflict,
    declineGame,
    getSlot,
    openLineup,
    recordLongOuting,
    saveLineup,
} from '../support/lineups';

async function openDemoLineup(page, role, tabName) {
    const account = await getDemoAccount(role);
    const lineups = await callApi(account, 'GET', `${account.teamPath}/lineups`);
    await openLineup(page, account, { id: lineups.find(({ version }) => version > 0).eventId }, tabName);
}

export const screens = [
    {
        name: 'batting',
        async open(page) {
            const { coach, event } = await createCoachWithGame(10);
            await recordLongOuting(coach, coach.players[0]);
            await declineGame(coach, event, coach.players[2]);
            await openLineup(page, coach, event);
            await getText(page, 'Answered no').waitFor();
        },
    },
    { name: 'defense', open: (page) => openDemoLineup(page, 'coach', 'Defense') },
    { name: 'all-innings', open: (page) => openDemoLineup(page, 'coach', 'All innings') },
    { name: 'parent', open: (page) => openDemoLineup(page, 'parent', 'Batting') },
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
    { name: 'playing-time', open: async (page) => openApp(page, await getDemoAccount('coach'), '/playing-time') },
    { name: 'playing-time-empty', open: async (page) => openApp(page, await createCoach(), '/playing-time') },
    { name: 'pitch-limits', open: async (page) => openApp(page, await getDemoAccount('coach'), '/settings/pitch-limits') },
    { name: 'pitch-limits-parent', open: async (page) => openApp(page, await getDemoAccount('parent'), '/settings/pitch-limits') },
    {
        name: 'outside-pitches',
        async open(page) {
            const parent = await getDemoAccount('parent');
            await openApp(page, parent, `/player/${parent.team.linkedPlayerIds[0]}/pitches`);
            await getField(page, 'Pitches').waitFor();
        },
    },
];
