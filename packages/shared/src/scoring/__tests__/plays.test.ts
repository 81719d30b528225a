import {
    createDroppedThirdStrikeEntry,
    createFoulFlyErrorEntry,
    createMultipleOutEntry,
    createResultEntry,
} from '../createEntries';
import { getLegalEntries } from '../legalEntries';
import { getPresetRules } from '../rulePresets';
import { createOutAdvance, createSafeAdvance, TestGame } from './testGame';

describe('the count', () => {
    test('ball four puts the batter on first and resets the count', () => {
        const game = new TestGame().recordPitches('ball', 'ball', 'ball', 'calledStrike', 'ball');
        expect([game.bases, game.state.balls, game.getPlayer('a1').batting.bb]).toEqual([{ 1: 'a1' }, 0, 1]);
    });

    test('a foul with two strikes leaves the count', () => {
        expect(new TestGame().recordPitches('foul', 'foul', 'foul').state).toMatchObject({ strikes: 2, outs: 0 });
    });

    test.each(['foulBunt', 'foulTip'] as const)('a %s with two strikes is a strikeout', (pitch) => {
        expect(new TestGame().recordPitches('foul', 'foul', pitch).getPlayer('a1').batting.so).toBe(1);
    });

    test('an automatic call changes the count but not the pitch count', () => {
        const game = new TestGame().recordPitches('automaticBall');
        expect([game.state.balls, game.getPlayer('h1').pitching.pitchCount]).toEqual([1, 0]);
    });
});

describe('results', () => {
    test('a walk advances only forced runners', () => {
        expect(new TestGame().recordResults('triple', 'walk', 'walk').bases).toEqual({ 1: 'a3', 2: 'a2', 3: 'a1' });
    });

    test('an intentional walk adds no pitch', () => {
        expect(new TestGame().recordResult('intentionalWalk').getPlayer('h1').pitching).toMatchObject({ bb: 1, pitchCount: 0 });
    });

    test('a sacrifice fly is an RBI and no at-bat', () => {
        expect(new TestGame().recordResults('triple', 'sacrificeFly').getPlayer('a2').batting).toMatchObject({
            ab: 0,
            sf: 1,
            sh: 0,
            rbi: 1,
        });
    });

    test('a sacrifice bunt is no at-bat', () => {
        expect(new TestGame().recordResults('single', 'sacrificeBunt').getPlayer('a2').batting).toMatchObject({
            ab: 0,
            sf: 0,
            sh: 1,
        });
    });

    test("catcher's interference is the catcher's error and no at-bat", () => {
        const game = new TestGame().recordResult('catcherInterference');
        expect([game.getPlayer('a1').batting.ab, game.getPlayer('h2').fielding.e]).toEqual([0, 1]);
    });

    test('a hit plus an error is a hit and an error', () => {
        const game = new TestGame().recordResult('single', {
            advances: [createSafeAdvance(0, 2, { isErrorAdvance: true })],
            errors: [7],
        });
        expect([game.boxScore.away.hits, game.boxScore.home.errors, game.bases]).toEqual([1, 1, { 2: 'a1' }]);
    });

    test('a triple play ends the half-inning', () => {
        const game = new TestGame().recordResults('single', 'single');
        expect(game.append(createMultipleOutEntry(game.state, 3)).state).toMatchObject({ half: 'bottom', outs: 0, runners: [] });
    });

    test('a dropped foul fly is a strike and an error', () => {
        const game = new TestGame().append(createFoulFlyErrorEntry(3));
        expect([game.state.strikes, game.getPlayer('h3').fielding.e]).toEqual([1, 1]);
    });
});

describe('runners', () => {
    test('a steal into an occupied base is a double steal', () => {
        const game = new TestGame().recordResults('single', 'single').recordRunnerPlay('stolenBase', 1);
        expect([game.bases, game.boxScore.away.battingTotals.sb]).toEqual([{ 2: 'a2', 3: 'a1' }, 2]);
    });

    test.each(['wildPitch', 'passedBall', 'balk'] as const)('a %s moves every runner without an RBI', (reason) => {
        const game = new TestGame().recordResults('triple', 'walk').recordRunnerPlay(reason);
        expect(game.bases).toEqual({ 2: 'a2' });
        expect(game.boxScore.away.battingTotals).toMatchObject({ r: 1, rbi: 0, sb: 0 });
    });

    test.each([
        ['the batter before first', 'groundout', [createSafeAdvance(3, 4), createOutAdvance(0, 1)], 0],
        ['a force', 'fieldersChoice', [createSafeAdvance(3, 4), createOutAdvance(1, 2), createSafeAdvance(0, 1)], 0],
        ['a tag', 'single', [createSafeAdvance(3, 4), createOutAdvance(1, 3), createSafeAdvance(0, 1)], 1],
    ] as const)(
        'when the third out is %s on a %s, the runner from third scores accordingly',
        (_, result, advances, expectedRuns) => {
            const game = new TestGame()
                .recordResults('flyout', 'flyout', 'triple', 'walk')
                .recordResult(result, { advances: [...advances] });
            expect(game.state.teams.away.runs).toBe(expectedRuns);
        }
    );

    test('no run counts on an inning-ending force double play', () => {
        const game = new TestGame().recordResults('flyout', 'triple', 'walk');
        game.recordResult('groundout', { advances: [createSafeAdvance(3, 4), createOutAdvance(1, 2), createOutAdvance(0, 1)] });
        expect(game.boxScore.away).toMatchObject({ runs: 0, leftOnBase: 1 });
    });
});

describe('fielding credits', () => {
    test('a 6-4-3 double play gives two assists and two putouts', () => {
        const game = new TestGame().recordResult('single');
        game.append({ ...createMultipleOutEntry(game.state, 2), fielders: [6, 4, 3] });
        expect(['h6', 'h4', 'h3'].map((id) => game.getPlayer(id).fielding)).toMatchObject([
            { po: 0, a: 1 },
            { po: 1, a: 1 },
            { po: 1, a: 0 },
        ]);
    });

    test('a strikeout is a putout for the catcher', () => {
        expect(new TestGame().recordResult('strikeout').getPlayer('h2').fielding.po).toBe(1);
    });

    test('a dropped throw still gives the thrower an assist', () => {
        expect(new TestGame().recordResult('error', { fielders: [6, 3], errors: [3] }).getPlayer('h6').fielding.a).toBe(1);
    });

    test('a hit location is kept with its result', () => {
        const game = new TestGame().recordResult('double', { hitLocation: { x: -0.4, y: 0.7 } });
        expect(game.boxScore.away.batting[0]?.battedBalls).toEqual([{ x: -0.4, y: 0.7, result: 'double' }]);
    });
});

describe('coach pitch', () => {
    const rules = getPresetRules('8U');

    test('four balls are no walk', () => {
        expect(new TestGame(rules).recordPitches('ball', 'ball', 'ball', 'ball').batterId).toBe('a1');
    });

    test('the batter is out at the pitch cap', () => {
        expect(new TestGame({ ...rules, coachPitchCap: 2 }).recordPitches('ball', 'ball').state.outs).toBe(1);
    });

    test('a foul extends the turn beyond the pitch cap', () => {
        expect(new TestGame({ ...rules, coachPitchCap: 2 }).recordPitches('ball', 'foul').state.outs).toBe(0);
    });

    test('no child is charged with pitches or runs', () => {
        expect(new TestGame(rules).recordPitches('ball').recordResult('homeRun').boxScore.home.pitching).toEqual([]);
    });

    test('hit by pitch is not offered', () => {
        expect(getLegalEntries(new TestGame(rules).state).pitches).not.toContain('hitByPitch');
    });
});

describe('refusals', () => {
    test('ball four without a result', () => {
        expect(new TestGame().recordPitches('ball', 'ball', 'ball').getRefusalCode({ kind: 'pitch', pitch: 'ball' })).toBe(
            'resultRequired'
        );
    });

    test('a dropped third strike with first base occupied and no outs', () => {
        const game = new TestGame().recordResult('single').recordPitches('foul', 'foul');
        expect(game.getRefusalCode(createDroppedThirdStrikeEntry(game.state))).toBe('droppedThirdStrikeNotAllowed');
    });

    test.each([
        ['baseOccupied', [createSafeAdvance(0, 1)]],
        ['runnerPassed', [createSafeAdvance(0, 2)]],
        ['noRunnerOnBase', [createSafeAdvance(2, 3), createSafeAdvance(0, 1)]],
        ['batterAdvanceMismatch', [createSafeAdvance(1, 2)]],
        ['duplicateRunner', [createSafeAdvance(1, 2), createSafeAdvance(1, 3)]],
    ])('%s on a single with a runner on first', (expectedCode, advances) => {
        const game = new TestGame().recordResult('single');
        expect(game.getRefusalCode({ ...createResultEntry(game.state, 'single'), advances })).toBe(expectedCode);
    });

    test('a double play with two outs', () => {
        const game = new TestGame().recordResults('flyout', 'flyout', 'single');
        expect(game.getRefusalCode(createMultipleOutEntry(game.state, 2))).toBe('tooManyOuts');
    });
});

describe('getLegalEntries', () => {
    test('offers no play that needs a runner with the bases empty', () => {
        const legal = getLegalEntries(new TestGame().state);
        expect(legal).toMatchObject({ runnerReasons: [], canDoublePlay: false });
        expect(legal.results.filter((result) => /sacrifice|fieldersChoice/.test(result))).toEqual([]);
    });

    test('offers a sacrifice fly with a runner on third', () => {
        expect(getLegalEntries(new TestGame().recordResult('triple').state).results).toContain('sacrificeFly');
    });

    test('offers no pitch after the final', () => {
        expect(getLegalEntries(new TestGame({ innings: 1 }).recordHalves(1, 0).state).pitches).toEqual([]);
    });
});
