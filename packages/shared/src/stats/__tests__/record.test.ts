import { computeRecord, computeStreak, computeWinningPercentage, formatRecord, groupRecords } from '../record';

const createGames = (results) => [...results].map((result) => ({ result }));

test.each([
    ['WLWTW', '3–1–1'],
    ['WL', '1–1'],
])('formats the record of %s', (results, expectedText) => {
    expect(formatRecord(computeRecord(createGames(results)))).toBe(expectedText);
});

test('counts a tie as half a win', () => {
    expect(computeWinningPercentage({ wins: 2, losses: 1, ties: 1 })).toBe(0.625);
});

test.each([
    ['', null],
    ['WW', { result: 'W', length: 2 }],
    ['LWLLL', { result: 'L', length: 3 }],
])('computes the streak of "%s"', (results, expectedStreak) => {
    expect(computeStreak(createGames(results))).toEqual(expectedStreak);
});

test('groups the record by season and competition', () => {
    const games = [
        ['Fall', null, 'L'],
        ['Spring', 'League', 'W'],
        ['Spring', null, 'T'],
        ['Spring', 'League', 'W'],
    ].map(([season, competition, result]) => ({
        seasonId: season,
        seasonName: season,
        competitionId: competition,
        competitionName: competition,
        result,
    }));
    expect(groupRecords(games).map(({ label, line }) => `${label} ${formatRecord(line)}`)).toEqual([
        'League 2–0',
        'Other games 0–0–1',
        'Spring 2–0–1',
        'Fall 0–1',
        'All seasons 2–1–1',
    ]);
});
