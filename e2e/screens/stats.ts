import { callApi, createCoach, getDemoAccount } from '../support/accounts';
import { getButton, getText, openApp, openTab } from '../support/app';
import { chooseImportFile } from '../support/imports';

const openAsCoach = (path) => async (page) => openApp(page, await getDemoAccount('coach'), path);

async function openPlayer(page, role) {
    const account = await getDemoAccount(role);
    const players = await callApi(account, 'GET', `${account.teamPath}/players`);
    await openApp(page, account, `/player/${players.find(({ jersey }) => jersey === 7).id}`);
}

async function openImport(page, kind, fileName, text) {
    await openApp(page, await createCoach(), `/import/${kind}`);
    await chooseImportFile(page, fileName, text);
}

const SCHEDULE_TEXT =
    'Date,Time,Home,Away,Location\n4/17/2027,10:00 AM,Hawks,Otters,Riverside Park\n4/17/2027,1 PM,Comets,Bears,\n4/22/2027,TBD,Pirates,Hawks,North Field\n4/24/2027,5:30,Hawks,Bears,';

export const screens = [
    { name: 'team', open: openAsCoach('/stats') },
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
            await openAsCoach('/stats?season=all')(page);
            await getButton(page, 'Season: All seasons').click();
        },
    },
    { name: 'player', open: (page) => openPlayer(page, 'coach') },
    {
        name: 'player-charts',
        async open(page) {
            await openPlayer(page, 'parent');
            await page.getByRole('img', { name: /^Spray chart/ }).waitFor();
            await getText(page, 'Spray chart').evaluate((element) => element.scrollIntoView());
        },
    },
    { name: 'seasons', open: openAsCoach('/seasons') },
    { name: 'new-season', open: openAsCoach('/seasons/new') },
    {
        name: 'edit-season',
        async open(page) {
            const coach = await getDemoAccount('coach');
            await openApp(page, coach, `/seasons/${coach.team.seasonId}`);
        },
    },
    {
        name: 'import-refused',
        expectsFailedRequests: true,
        async open(page) {
            await openImport(page, 'roster', 'schedule-league.csv');
            await getText(page, /^No column of names/).waitFor();
        },
    },
    {
        name: 'import-roster',
        async open(page) {
            await openImport(page, 'roster', 'roster-gamechanger-stats.csv');
            await getButton(page, 'Fix 2 rows').waitFor();
        },
    },
    {
        name: 'import-player-sheet',
        async open(page) {
            await openImport(page, 'roster', 'roster-sports-connect.csv');
            await getButton(page, 'Fix 2 rows').click();
        },
    },
    {
        name: 'import-schedule',
        async open(page) {
            await openImport(page, 'schedule', 'league.csv', SCHEDULE_TEXT);
            await getButton(page, 'Fix 1 row').waitFor();
        },
    },
    {
        name: 'import-event-sheet',
        async open(page) {
            await openImport(page, 'schedule', 'league.csv', SCHEDULE_TEXT);
            await getButton(page, 'Fix 1 row').click();
        },
    },
    { name: 'export', open: openAsCoach('/export') },
];
