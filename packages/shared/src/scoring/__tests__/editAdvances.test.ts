import { setStartingPitcher } from '../createStartEntry';
import { createMultipleOutEntry, createResultEntry, createRunnerEntry } from '../createEntries';
import { getAdvanceReasons, setAdvanceReason, setDestination, setErrorAdvance } from '../editAdvances';
import { createExtraBaseChange } from '../extraBase';
import { getUsualFielderSequences } from '../fielderSequences';
import { TestGame } from './testGame';

describe('editing an advance', () => {
    test('a wild pitch becomes a passed ball for every runner', () => {
        const entry = createRunnerEntry(new TestGame().recordResults('single', 'single').state, 'wildPitch');
        const { advances } = setAdvanceReason(entry, entry.advances[0], 'passedBall');
        expect(advances.map(({ reason }) => reason)).toEqual(['passedBall', 'passedBall']);
    });

    test('an advance that is no longer an error drops the error', () => {
        const entry = createRunnerEntry(new TestGame().recordResults('single').state, 'error');
        expect(setAdvanceReason(entry, entry.advances[0], 'wildPitch').errors).toBeUndefined();
    });

    test('a hit plus an error records one error', () => {
        const { state } = new TestGame();
        const entry = createResultEntry(state, 'single');
        expect(setErrorAdvance(state, entry, { from: 0, to: 2, out: false }, true).errors).toEqual([null]);
    });

    test('a steal that becomes an out is a caught stealing', () => {
        const { state } = new TestGame().recordResults('single');
        const entry = createRunnerEntry(state, 'stolenBase', 1);
        const { advances } = setDestination(state, entry, entry.advances[0], { to: 2, out: true });
        expect(advances).toEqual([{ from: 1, to: 2, out: true, reason: 'caughtStealing' }]);
    });

    test('a steal is not offered as a reason while stealing is off', () => {
        const { state } = new TestGame({ allowsStealing: false }).recordResults('single');
        const entry = createRunnerEntry(state, 'wildPitch');
        expect(getAdvanceReasons(state, entry, entry.advances[0])).not.toContain('stolenBase');
    });
});

describe('an extra base on the last play', () => {
    test("a run counts as the batter's RBI", () => {
        const game = new TestGame().recordResults('double', 'single');
        game.append({ kind: 'correction', changes: [createExtraBaseChange(game.log, 3, { out: false })] });
        expect(game.getPlayer('a2').batting.rbi).toBe(1);
    });

    test('is not offered after another pitch', () => {
        const game = new TestGame().recordResults('single').recordPitches('ball');
        expect(createExtraBaseChange(game.log, 1, { out: false })).toBeNull();
    });
});

describe('usual fielder sequences', () => {
    test('a groundout starts with 6-3', () => {
        expect(getUsualFielderSequences(createResultEntry(new TestGame().state, 'groundout'))[0]).toEqual([6, 3]);
    });

    test('a double play starts with 6-4-3', () => {
        const { state } = new TestGame().recordResults('single');
        expect(getUsualFielderSequences(createMultipleOutEntry(state, 2))[0]).toEqual([6, 4, 3]);
    });
});

test('a starting pitcher swaps positions with the planned one', () => {
    expect(setStartingPitcher([{ P: 'h1', SS: 'h6' }, { P: 'h1' }], 'h6')).toEqual([{ P: 'h6', SS: 'h1' }, { P: 'h1' }]);
});
