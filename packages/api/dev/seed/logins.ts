export const DEMO_PASSWORD = 'play-ball-2027';

export const DEMO_LOGINS = {
    coach: { email: 'coach@homestand.test', displayName: 'Dana Reyes' },
    assistant: { email: 'assistant@homestand.test', displayName: 'Marcus Bell' },
    parent: { email: 'parent@homestand.test', displayName: 'Priya Raman' },
};
