import { createCoach, createParent } from '../support/accounts';
import { getText, openApp } from '../support/app';
import { createScoredGame } from '../support/games';
import { openAsDemo, TEAM_DATA_URL } from '../support/screenStates';
import { openAsStressMember } from '../support/stressTeam';

export const screens = [
    { name: 'parent', open: openAsDemo('parent', '/'), dataUrl: TEAM_DATA_URL },
    { name: 'coach', open: openAsDemo('coach', '/') },
    { name: 'long-names-coach', open: openAsStressMember('coach', '/') },
    { name: 'long-names-parent', open: openAsStressMember('parent', '/') },
    {
        name: 'new-team',
        async open(page) {
            await openApp(page, await createCoach());
            await getText(page, 'Add your first player').waitFor();
        },
    },
    {
        name: 'long-names-live',
        async open(page) {
            const name = 'Northwest Suburban Thunderhawks';
            const coach = await createCoach({ name, playerCount: 9 });
            await createScoredGame(coach, { setup: { opponent: { name } }, shouldStop: (_state, eventCount) => eventCount >= 90 });
            await openApp(page, await createParent(coach));
        },
    },
];
