import { createCoach } from '../support/accounts';
import { getButton, getText, openApp } from '../support/app';
import { chooseImportFile } from '../support/imports';
import { openAsDemo } from '../support/screenStates';

async function openImport(page, kind, fileName, text) {
    await openApp(page, await createCoach(), `/import/${kind}`);
    await chooseImportFile(page, fileName, text);
}

const SCHEDULE_TEXT =
    'Date,Time,Home,Away,Location\n4/17/2027,10:00 AM,Hawks,Otters,Riverside Park\n4/17/2027,1 PM,Comets,Bears,\n4/22/2027,TBD,Pirates,Hawks,North Field\n4/24/2027,5:30,Hawks,Bears,';

export const screens = [
    { name: 'choose-file', open: openAsDemo('coach', '/import/schedule'), hasOfflineState: true },
    {
        name: 'refused',
        expectsFailedRequests: true,
        async open(page) {
            await openImport(page, 'roster', 'schedule-league.csv');
            await getText(page, /^No column of names/).waitFor();
        },
    },
    {
        name: 'roster',
        async open(page) {
            await openImport(page, 'roster', 'roster-gamechanger-stats.csv');
            await getButton(page, 'Fix 2 rows').waitFor();
        },
    },
    {
        name: 'player-sheet',
        async open(page) {
            await openImport(page, 'roster', 'roster-sports-connect.csv');
            await getButton(page, 'Fix 2 rows').click();
        },
    },
    {
        name: 'schedule',
        async open(page) {
            await openImport(page, 'schedule', 'league.csv', SCHEDULE_TEXT);
            await getButton(page, 'Fix 1 row').waitFor();
        },
    },
    {
        name: 'event-sheet',
        async open(page) {
            await openImport(page, 'schedule', 'league.csv', SCHEDULE_TEXT);
            await getButton(page, 'Fix 1 row').click();
        },
    },
    { name: 'export', open: openAsDemo('coach', '/export') },
    { name: 'parent', open: openAsDemo('parent', '/export') },
];
