import { createResultEntry, createDroppedThirdStrikeEntry } from '../createEntries';
import { TestGame } from './testGame';

describe('cases that other scoring programs got wrong', () => {
    test('after a caught stealing for the third out, the same batter leads off at 0-0 without a plate appearance', () => {
        const game = new TestGame().recordResults('flyout', 'flyout', 'single').recordPitches('ball', 'ball', 'calledStrike');
        game.recordRunnerPlay('caughtStealing', 1).recordHalves(0);
        expect(game.batterId).toBe('a4');
        expect(game.state).toMatchObject({ inning: 2, balls: 0, strikes: 0 });
        expect(game.getPlayer('a4').batting.pa).toBe(0);
    });

    test('the plate appearance continues after a wild pitch', () => {
        const game = new TestGame().recordResult('single').recordPitches('ball').recordRunnerPlay('wildPitch');
        expect([game.batterId, game.state.balls, game.bases]).toEqual(['a2', 1, { 2: 'a1' }]);
    });

    test('a home run after a pickoff is one run and one RBI', () => {
        const game = new TestGame().recordResult('single').recordRunnerPlay('pickoff', 1).recordResult('homeRun');
        expect(game.boxScore.away.battingTotals).toMatchObject({ r: 1, rbi: 1 });
    });

    test('a placed runner scores an unearned run without a plate appearance', () => {
        const game = new TestGame({ innings: 1, extraInningRunnerBase: 2 }).recordHalves(0, 0).recordResult('double');
        // The one plate appearance is the flyout that ended the first inning.
        expect(game.getPlayer('a3').batting).toMatchObject({ r: 1, pa: 1 });
        expect(game.getPlayer('h1').pitching).toMatchObject({ r: 1, er: 0 });
    });

    test('each pitch belongs to whoever threw it after a change mid-count', () => {
        const game = new TestGame().recordPitches('ball', 'foul').changeHomePitcher('h10').recordResult('flyout');
        expect(game.boxScore.home.pitching.map(({ pitchCount }) => pitchCount)).toEqual([2, 1]);
    });

    test('a hit batter at 1-2 adds one pitch and the next batter starts at 0-0', () => {
        const game = new TestGame().recordPitches('ball', 'foul', 'foul', 'hitByPitch');
        expect(game.getPlayer('h1').pitching).toMatchObject({ pitchCount: 4, hbp: 1 });
        expect([game.batterId, game.state.balls, game.state.strikes]).toEqual(['a2', 0, 0]);
    });

    test('a dropped third strike is a strikeout with no out and a runner on first', () => {
        const game = new TestGame().recordPitches('foul', 'foul');
        game.append(createDroppedThirdStrikeEntry(game.state));
        expect([game.getPlayer('a1').batting.so, game.state.outs, game.bases]).toEqual([1, 0, { 1: 'a1' }]);
    });

    test('a force at second is an at-bat without a hit and a putout at second', () => {
        const game = new TestGame().recordResult('single');
        game.append({ ...createResultEntry(game.state, 'fieldersChoice', [1]), fielders: [6, 4] });
        expect(game.getPlayer('a2').batting).toMatchObject({ ab: 1, h: 0 });
        expect(game.getPlayer('h4').fielding.po).toBe(1);
    });

    test('the game is final with an X if home leads after the top of the last inning', () => {
        const game = new TestGame({ innings: 2 }).recordHalves(0, 1, 0);
        expect(game.boxScore).toMatchObject({ status: 'final', result: 'W', home: { lineScore: [1, 'X'] } });
    });

    test('the line score holds all of ten innings', () => {
        const game = new TestGame().recordHalves(...Array<number>(18).fill(0), 1, 0);
        expect(game.boxScore.away.lineScore).toEqual([0, 0, 0, 0, 0, 0, 0, 0, 0, 1]);
    });
});
