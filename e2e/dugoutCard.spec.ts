import { createDugoutCardHtml } from '../packages/shared/src/lineup/dugoutCardHtml';
import { expect, getButton, test } from './support/app';
import { createCoachWithGame, openLineup, saveLineup } from './support/lineups';

async function countPdfPages(page) {
    const pdf = await page.pdf({ preferCSSPageSize: true });
    return pdf.toString('latin1').match(/\/Type \/Page\b/g).length;
}

test('the shared dugout card lists order, numbers and positions on one page', async ({ page }) => {
    const { coach, event } = await createCoachWithGame(12);
    await saveLineup(coach, event, { defense: [{ SS: coach.players[1].id }, { P: coach.players[0].id }] });
    await openLineup(page, coach, event);

    const [card] = await Promise.all([page.waitForEvent('popup'), getButton(page, 'Share dugout card').click()]);

    await expect(card.getByRole('row', { name: /Owen/ }).getByRole('cell')).toHaveText([
        '2',
        '2',
        'Owen T.',
        'SS',
        'Sit',
        '',
        '',
        '',
        '',
    ]);
    expect(await countPdfPages(card)).toBe(1);
});

test('the dugout card of 30 players with long names and nine innings is one page', async ({ page }) => {
    const players = Array.from({ length: 30 }, (_, jersey) => ({
        id: `p${jersey}`,
        jersey,
        firstName: 'W'.repeat(30),
        lastInitial: 'W',
    }));
    const lineup = { battingOrder: players.map(({ id }) => id), bench: [], absent: [], defense: Array(9).fill({ P: 'p0' }) };
    await page.setContent(
        createDugoutCardHtml({ title: 'Hawks '.repeat(15), subtitle: 'Riverside Park '.repeat(15), players, lineup })
    );
    expect(await countPdfPages(page)).toBe(1);
});
