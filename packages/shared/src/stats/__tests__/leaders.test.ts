import { findLeaders } from '../leaders';
import { computePlayerTotals } from '../playerTotals';
import { EMPTY_BATTING_LINE, EMPTY_PITCHING_LINE } from '../statLines';

function buildPlayer(name, batting, pitching = {}) {
    const lines = { batting: { ...EMPTY_BATTING_LINE, ...batting }, pitching: { ...EMPTY_PITCHING_LINE, ...pitching } };
    return { name, ...computePlayerTotals([{ ...lines, fielding: null, inningsByPosition: {} }]) };
}

function listLeaderNames(players, label) {
    const leader = findLeaders(players, 6).find(({ column }) => column.label === label);
    return leader ? [leader.player, ...leader.tiedPlayers].map(({ name }) => name) : [];
}

test('one hit in one at bat does not lead the batting average', () => {
    const players = [buildPlayer('Guest', { pa: 1, ab: 1, h: 1 }), buildPlayer('Maya', { pa: 20, ab: 20, h: 8 })];
    expect(listLeaderNames(players, 'AVG')).toEqual(['Maya']);
});

test('names every player who is tied for the lead', () => {
    const players = [buildPlayer('Owen', { rbi: 4 }), buildPlayer('Eli', { rbi: 1 }), buildPlayer('Maya', { rbi: 4 })];
    expect(listLeaderNames(players, 'RBI')).toEqual(['Owen', 'Maya']);
});

test('the lowest ERA leads', () => {
    const players = [buildPlayer('Owen', {}, { outs: 9, er: 2 }), buildPlayer('Maya', {}, { outs: 9, er: 0 })];
    expect(listLeaderNames(players, 'ERA')).toEqual(['Maya']);
});

test('has no leader in a statistic that is zero for everyone', () => {
    expect(listLeaderNames([buildPlayer('Maya', { pa: 3 })], 'HR')).toEqual([]);
});
