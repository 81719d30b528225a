import { callApi, createAccount, createCoach, createEvent, createParent } from './support/accounts';
import { chooseOption, expect, getButton, getField, getText, openApp, openTab, test } from './support/app';
import { createScoredGame } from './support/games';
import { createTeam, joinTeam, signUp } from './support/onboarding';
import { submitNewPlayer } from './support/roster';
import { saveEvent } from './support/schedule';
import { expectScoreboard, startGame, tapMenu, tapPitches, tapResults, tapThreeOuts } from './support/scoring';
import { createGameLink } from './support/watchLinks';

test.describe.configure({ mode: 'parallel' });

const PLAYERS = [
    { firstName: 'Maya', lastInitial: 'R', jersey: '7', position: 'Pitcher' },
    { firstName: 'Owen', lastInitial: 'T', jersey: '2', position: 'Catcher' },
    { firstName: 'Luis', lastInitial: 'M', jersey: '4', position: 'Shortstop' },
];

async function addWeeklyPractice(page) {
    await getButton(page, 'New event').click();
    await chooseOption(page, 'Type', 'Practice');
    await page.getByRole('switch', { name: /Repeat weekly/ }).click();
    await saveEvent(page);
    await getButton(page, 'Back').click();
}

/** The parent asks for the link by taps, and `coach` approves through the API. */
async function linkChild(page, parent, coach, player) {
    await getButton(page, 'Choose').click();
    await getButton(page, `My child: ${player.firstName} ${player.lastInitial}.`).click();
    await getText(page, 'Waiting for a coach').waitFor();
    await getButton(page, 'Back').click();
    await getText(page, /^Once a coach approves/).waitFor();
    await callApi(coach, 'PUT', `${coach.teamPath}/members/${parent.user.id}/players/${player.id}`);
}

function getCheckedAnswer(page, question) {
    return page.getByRole('radiogroup', { name: question }).getByRole('radio', { checked: true });
}

test('a new coach goes from sign-up through a week and a game scored offline to its stats', async ({ page }) => {
    test.slow();
    await signUp(page);
    await createTeam(page);
    await getButton(page, /Add your first player/).click();
    for (const player of PLAYERS) await submitNewPlayer(page, player);
    await getText(page, 'Luis M.').waitFor();
    await openTab(page, 'Home');
    await expect(getButton(page, /Fill your roster.*3 so far/)).toBeVisible();

    await getButton(page, /Invite the parents/).click();
    await getButton(page, 'Share invite').click();
    await getButton(page, 'Back').click();

    await getButton(page, /Put a game on the schedule/).click();
    await addWeeklyPractice(page);
    await getButton(page, 'New event').click();
    await getField(page, 'Opponent').fill('Otters');
    await getButton(page, 'Save event').click();
    await getButton(page, 'Lineup').click();
    await openTab(page, 'Defense');
    await getButton(page, /^Pitcher: /).click();
    await getButton(page.getByRole('dialog'), /Maya R\./).click();
    await getText(page, 'Saved').waitFor();
    await getButton(page, 'Back').click();

    await getButton(page, 'Score this game').click();
    await expect(getButton(page, /Starting pitcher.*Maya R\./)).toBeVisible();
    await page.context().setOffline(true);
    await startGame(page);
    await tapThreeOuts(page);
    await tapPitches(page, 'Ball');
    await tapResults(page, 'Single', 'Home run');
    await tapMenu(page, 'End game', 'Time limit');
    await getButton(page, 'See the box score').click();
    await expect(page.getByRole('table', { name: 'Hawks batting' })).toContainText('Luis M.');

    await page.context().setOffline(false);
    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
    await openTab(page, 'Home');
    await expect(getButton(page, /vs Otters.*W 2–0/)).toBeVisible();
    await getButton(page, 'Record: 1 won, 0 lost, 0 tied').click();
    await expect(getButton(page, 'AVG 1.000')).toBeVisible();
});

test('a parent answers for a child on each of two teams and sees one team at a time', async ({ page }) => {
    const hawksCoach = await createCoach({ playerCount: 1 });
    const foxesCoach = await createCoach({ name: 'Foxes', ageGroup: '8U' });
    const ruby = { firstName: 'Ruby', lastInitial: 'R', jersey: 5, primaryPos: 'C' };
    const foxesPlayer = await callApi(foxesCoach, 'POST', `${foxesCoach.teamPath}/players`, ruby);
    await createEvent(hawksCoach);
    await createEvent(foxesCoach, { opponent: 'Comets' });
    const parent = await createAccount('Priya Raman');

    await openApp(page, parent);
    await joinTeam(page, hawksCoach.team);
    await linkChild(page, parent, hawksCoach, hawksCoach.players[0]);
    await chooseOption(page, 'Is Maya going?', 'Yes');
    await openTab(page, 'Roster');
    await getText(page, 'Maya R.').waitFor();
    await openTab(page, 'Home');

    await getButton(page, 'Hawks, switch team').click();
    await joinTeam(page, foxesCoach.team);
    await linkChild(page, parent, foxesCoach, foxesPlayer);
    await chooseOption(page, 'Is Ruby going?', 'No');
    await openTab(page, 'Schedule');
    await expect(getButton(page, /vs Comets.*Not going/)).toBeVisible();
    await openTab(page, 'Roster');
    await expect(getText(page, 'Ruby R.')).toBeVisible();
    await expect(page.getByText(/Maya|Otters/)).toHaveCount(0);

    await openTab(page, 'Home');
    await getButton(page, 'Foxes, switch team').click();
    await expect(getButton(page, /vs (Otters|Comets)/)).toHaveCount(2);
    await getButton(page, /Hawks/).click();
    await expect(getCheckedAnswer(page, 'Is Maya going?')).toHaveAccessibleName('Yes');
    await expect(page.getByText(/Ruby|Comets/)).toHaveCount(0);
});

test('a coach finds last season’s box score from the Games tab', async ({ page }) => {
    const coach = await createCoach();
    await createScoredGame(coach);
    const season = { name: 'Fall', startDate: '2090-09-01', endDate: '2090-11-01', returningPlayerIds: [] };
    await callApi(coach, 'POST', `${coach.teamPath}/seasons`, season);
    await openApp(page, coach, '/games');
    await getText(page, 'No games yet').waitFor();

    await getButton(page, 'Choose season').click();
    await chooseOption(page, 'Season', 'Spring');
    await getButton(page, /vs Otters/).click();
    await expect(page.getByRole('table', { name: 'Line score' })).toBeVisible();
});

test('a spectator reads the plays and the box score of a live game without an account', async ({ page }) => {
    const coach = await createCoach({ playerCount: 9 });
    const { event } = await createScoredGame(coach, { shouldStop: ({ inning }) => inning === 3 });
    await page.goto((await createGameLink(coach, event.id)).url);

    await expectScoreboard(page, 'Top 3rd');
    await expect(getText(page, 'Stream offline')).toBeVisible();
    await expect(page.getByText(/Maya R\./).first()).toBeVisible();
    await openTab(page, 'Box score');
    await expect(page.getByRole('table', { name: 'Hawks batting' })).toContainText('Maya R.');
});

test('a parent who opens a coach’s form is told that it is for coaches', async ({ page }) => {
    const coach = await createCoach({ playerCount: 1 });
    const event = await createEvent(coach);
    const paths = [
        '/player/new',
        `/player/${coach.players[0].id}/edit`,
        '/event/new',
        `/event/${event.id}/edit`,
        '/seasons/new',
        `/seasons/${coach.team.seasonId}`,
        '/watch-links/new',
        '/import/roster',
        '/import/schedule',
        '/announcement',
        '/settings/team',
        '/settings/delete-team',
    ];
    await openApp(page, await createParent(coach));
    for (const path of paths) {
        await page.goto(path);
        await expect(getText(page, 'Coaches only'), path).toBeVisible();
    }
});
