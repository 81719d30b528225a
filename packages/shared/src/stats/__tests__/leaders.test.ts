import { findLeaders } from '../leaders';
import { computePlayerTotals } from '../playerTotals';
import { EMPTY_BATTING_LINE, EMPTY_PITCHING_LINE } from '../statLines';

function createPlayer(name, batting, pitching = {}) {
    const lines = { batting: { ...EMPTY_BATTING_LINE, ...batting }, pitching: { ...EMPTY_PITCHING_LINE, ...pitching } };
    return { name, ...computePlayerTotals([{ ...lines, fielding: null, inningsByPosition: {} }]) };
}

function listLeaderNames(players, label) {
    const leader = findLeaders(players, 6).find(({ column }) => column.label === label);
    return leader ? [leader.player, ...leader.tiedPlayers].map(({ name }) => name) : [];
}

test('one hit in one at bat does not lead the batting average', () => {
    const players = [createPlayer('Guest', { pa: 1, ab: 1, h: 1 }), createPlayer('Maya', { pa: 20, ab: 20, h: 8 })];
    expect(listLeaderNames(players, 'AVG')).toEqual(['Maya']);
});

test('names every player who is tied for the lead', () => {
    const players = [createPlayer('Owen', { rbi: 4 }), createPlayer('Eli', { rbi: 1 }), createPlayer('Maya', { rbi: 4 })];
    expect(listLeaderNames(players, 'RBI')).toEqual(['Owen', 'Maya']);
});

test('the lowest ERA leads', () => {
    const players = [createPlayer('Owen', {}, { outs: 9, er: 2 }), createPlayer('Maya', {}, { outs: 9, er: 0 })];
    expect(listLeaderNames(players, 'ERA')).toEqual(['Maya']);
});

test('has no leader in a statistic that is zero for everyone', () => {
    expect(listLeaderNames([createPlayer('Maya', { pa: 3 })], 'HR')).toEqual([]);
});
