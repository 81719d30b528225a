import { createAccount, getDemoAccount } from '../support/accounts';
import { getButton, getField, chooseOption, getText, openApp } from '../support/app';

export const screens = [
    { name: 'sign-in', open: (page) => page.goto('/') },
    { name: 'no-teams', open: async (page) => openApp(page, await createAccount()) },
    { name: 'teams', open: async (page) => openApp(page, await getDemoAccount('coach'), '/teams') },
    {
        name: 'new-team',
        async open(page) {
            await openApp(page, await createAccount());
            await getButton(page, 'Create team').click();
            await getField(page, 'Team name').fill('Hawks');
            await chooseOption(page, 'Age group', '10U');
            await getButton(page, 'Create team').click();
            await getText(page, 'Schedule').waitFor();
        },
    },
];
