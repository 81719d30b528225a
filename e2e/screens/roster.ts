import { createCoach, getDemoAccount } from '../support/accounts';
import { getButton, getField, openApp } from '../support/app';
import { openAsDemo, TEAM_DATA_URL } from '../support/screenStates';
import { openAsStressMember } from '../support/stressTeam';

export const screens = [
    { name: 'list', open: openAsDemo('coach', '/roster'), dataUrl: TEAM_DATA_URL },
    { name: 'parent', open: openAsDemo('parent', '/roster') },
    { name: 'long-names', open: openAsStressMember('coach', '/roster') },
    { name: 'empty', open: async (page) => openApp(page, await createCoach(), '/roster') },
    {
        name: 'invalid-player',
        hasOfflineState: true,
        async open(page) {
            await openApp(page, await getDemoAccount('coach'), '/player/new');
            await getField(page, 'First name').fill('Ruby');
            await getButton(page, 'Save player').click();
        },
    },
    {
        name: 'edit-player',
        dataUrl: TEAM_DATA_URL,
        async open(page) {
            const coach = await createCoach({ playerCount: 1 });
            await openApp(page, coach, `/player/${coach.players[0].id}/edit`);
        },
    },
    {
        name: 'discard-dialog',
        async open(page) {
            await openApp(page, await getDemoAccount('coach'), '/roster');
            await getButton(page, 'Add player').click();
            await getField(page, 'First name').fill('Ruby');
            await getButton(page, 'Back').click();
            await getButton(page, 'Keep editing').waitFor();
        },
    },
];
