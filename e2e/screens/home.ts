import { createCoach, createParent, getDemoAccount } from '../support/accounts';
import { getText, openApp } from '../support/app';
import { createScoredGame } from '../support/games';

export const screens = [
    { name: 'parent', open: async (page) => openApp(page, await getDemoAccount('parent')) },
    { name: 'coach', open: async (page) => openApp(page, await getDemoAccount('coach')) },
    {
        name: 'new-team',
        async open(page) {
            await openApp(page, await createCoach());
            await getText(page, 'Add your first player').waitFor();
        },
    },
    {
        name: 'long-name',
        async open(page) {
            const name = 'Northwest Suburban Thunderhawks';
            const coach = await createCoach({ name, playerCount: 9 });
            await createScoredGame(coach, { setup: { opponent: { name } }, shouldStop: (_state, eventCount) => eventCount >= 90 });
            await openApp(page, await createParent(coach));
        },
    },
];
