import { createFoulFlyErrorEntry, createMultipleOutEntry } from '../createEntries';
import { createSafeAdvance, createTestPlayer, TestGame } from './testGame';

describe('runs batted in', () => {
    test('a bases-loaded walk is one', () => {
        expect(new TestGame().recordResults('walk', 'walk', 'walk', 'walk').getPlayer('a4').batting.rbi).toBe(1);
    });

    test('a force double play is none', () => {
        const game = new TestGame().recordResults('walk', 'walk', 'walk');
        expect(game.append(createMultipleOutEntry(game.state, 2)).boxScore.away.battingTotals).toMatchObject({ r: 1, rbi: 0 });
    });

    test('an error is one for a runner from third with fewer than two outs', () => {
        expect(new TestGame().recordResults('triple', 'error').getPlayer('a2').batting.rbi).toBe(1);
    });

    test('an error with two outs is none', () => {
        expect(new TestGame().recordResults('flyout', 'flyout', 'triple', 'error').getPlayer('a4').batting.rbi).toBe(0);
    });

    test('the scorer can override the count', () => {
        expect(new TestGame().recordResult('triple').recordResult('single', { rbi: 0 }).getPlayer('a2').batting.rbi).toBe(0);
    });
});

describe('earned runs', () => {
    test('a batter who reached on an error scores an unearned run', () => {
        expect(new TestGame().recordResults('error', 'homeRun').getPlayer('h1').pitching).toMatchObject({ r: 2, er: 1 });
    });

    test('every run is unearned after an error prevented the third out', () => {
        expect(new TestGame().recordResults('flyout', 'flyout', 'error', 'homeRun').getPlayer('h1').pitching).toMatchObject({
            r: 2,
            er: 0,
        });
    });

    test('a run on a passed ball is unearned if the runner would have been stranded', () => {
        expect(
            new TestGame().recordResult('triple').recordRunnerPlay('passedBall').recordHalves(0).getPlayer('h1').pitching.er
        ).toBe(0);
    });

    test('a run on a passed ball becomes earned if a later hit would have scored it', () => {
        expect(
            new TestGame().recordResult('triple').recordRunnerPlay('passedBall').recordResult('single').getPlayer('h1').pitching.er
        ).toBe(1);
    });

    test('a steal does not force home a runner of the rebuilt inning', () => {
        const game = new TestGame().recordResult('triple').recordRunnerPlay('passedBall').recordResult('walk');
        expect(game.recordRunnerPlay('stolenBase', 1).recordRunnerPlay('stolenBase', 2).getPlayer('h1').pitching.er).toBe(0);
    });

    test('a run on a wild pitch is earned', () => {
        expect(new TestGame().recordResult('triple').recordRunnerPlay('wildPitch').getPlayer('h1').pitching.er).toBe(1);
    });

    test('a home run after a dropped foul fly is unearned', () => {
        expect(new TestGame().append(createFoulFlyErrorEntry()).recordResult('homeRun').getPlayer('h1').pitching.er).toBe(0);
    });

    test('a reliever gets no benefit from an earlier missed out', () => {
        const game = new TestGame().recordResults('flyout', 'flyout', 'error').changeHomePitcher('h10').recordResult('homeRun');
        expect(game.boxScore.home.pitching).toMatchObject([
            { r: 1, er: 0 },
            { r: 1, er: 1 },
        ]);
    });

    test('the scorer can override the decision', () => {
        const game = new TestGame().recordResult('homeRun', { advances: [createSafeAdvance(0, 4, { isEarned: false })] });
        expect(game.getPlayer('h1').pitching).toMatchObject({ r: 1, er: 0 });
    });
});

describe('responsibility after a change', () => {
    test("a fielder's choice passes on the charge for an inherited runner", () => {
        const game = new TestGame().recordResult('single').changeHomePitcher('h10').recordFieldersChoice(1).recordResult('homeRun');
        expect(game.boxScore.home.pitching).toMatchObject([{ r: 1 }, { r: 1 }]);
    });

    test('a walk after a change at 2-0 belongs to the previous pitcher', () => {
        const game = new TestGame().recordPitches('ball', 'ball').changeHomePitcher('h10').recordPitches('ball', 'ball');
        expect(game.boxScore.home.pitching).toMatchObject([{ bb: 1 }, { bb: 0 }]);
    });

    test('a walk after a change at 2-2 belongs to the reliever', () => {
        const game = new TestGame()
            .recordPitches('ball', 'ball', 'foul', 'foul')
            .changeHomePitcher('h10')
            .recordPitches('ball', 'ball');
        expect(game.boxScore.home.pitching).toMatchObject([{ bb: 0 }, { bb: 1 }]);
    });

    test('a strikeout after a pinch hitter enters with two strikes belongs to the previous batter', () => {
        const game = new TestGame().recordPitches('foul', 'foul');
        game.append({ kind: 'substitution', side: 'away', player: createTestPlayer('a10'), battingIndex: 0 }).recordPitches(
            'calledStrike'
        );
        expect([game.getPlayer('a1').batting.so, game.getPlayer('a10').batting.pa]).toEqual([1, 0]);
    });

    test('the first pitch to the last batter is numbered within the pitch count', () => {
        const game = new TestGame().recordPitches('ball').recordResult('flyout').recordPitches('ball', 'foul');
        expect(game.boxScore.home.pitching[0]).toMatchObject({ pitchCount: 4, lastBatterFirstPitchNumber: 3 });
    });
});
