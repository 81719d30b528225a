import { listSeasonBattingColumns } from '../boxScoreColumns';

const [maya, owen, guest] = ['maya', 'owen', 'our-batter-1'].map((id) => ({ id }));
const rows = [
    { player: maya, ab: 2, h: 2 },
    { player: owen, ab: 0, h: 0 },
    { player: guest, ab: 3, h: 3 },
];
const PRIOR_BATTING = {
    isGameCounted: true,
    players: [
        { playerId: 'maya', ab: 8, h: 2 },
        { playerId: 'owen', ab: 0, h: 0 },
        { playerId: 'absent', ab: 10, h: 1 },
    ],
};

test.each([
    ['adds this game to the earlier ones', PRIOR_BATTING, rows[0], '.400'],
    ['omits a game that does not count', { ...PRIOR_BATTING, isGameCounted: false }, rows[0], '.250'],
    ['has no value without an at-bat', PRIOR_BATTING, rows[1], '—'],
    ['has no value for a player who is not on the roster', PRIOR_BATTING, rows[2], '—'],
    ['has no value while the earlier games are unknown', undefined, rows[0], '—'],
    ['of the totals row covers the whole roster and no guest', PRIOR_BATTING, { ab: 5, h: 5 }, '.250'],
])('the season average %s', (_description, priorBatting, line, expectedText) => {
    expect(listSeasonBattingColumns(rows, priorBatting).at(-1).formatValue(line)).toBe(expectedText);
});
