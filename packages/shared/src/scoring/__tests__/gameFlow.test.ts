import { getRunRuleOffer, getTimeLimitOffer } from '../offers';
import { getScoreboardSummary } from '../scoreboardSummary';
import { START_TIME, TestGame } from './testGame';

describe('ending a half-inning', () => {
    test('the third out clears the outs and bases', () => {
        expect(new TestGame().recordResults('single', 'flyout', 'flyout', 'groundout').state).toMatchObject({
            half: 'bottom',
            outs: 0,
            runners: [],
        });
    });

    test('the run cap ends it and cancels the runs beyond the cap', () => {
        const game = new TestGame({ runCap: 2 }).recordResults('walk', 'walk', 'walk', 'triple');
        expect(game.state.half).toBe('bottom');
        expect(game.boxScore.away).toMatchObject({ runs: 2, leftOnBase: 2 });
    });

    test.each([
        [true, 'top'],
        [false, 'bottom'],
    ])(
        'with isRunCapLiftedInLastInning=%s, reaching the cap in the last inning leaves half=%s',
        (isRunCapLiftedInLastInning, expectedHalf) => {
            expect(new TestGame({ innings: 1, runCap: 1, isRunCapLiftedInLastInning }).recordResult('homeRun').state.half).toBe(
                expectedHalf
            );
        }
    );

    test('it can be ended by hand', () => {
        expect(new TestGame().recordResult('single').append({ kind: 'endHalf' }).state).toMatchObject({
            half: 'bottom',
            runners: [],
        });
    });
});

describe('ending a game', () => {
    test('a walk-off counts only the winning run', () => {
        const game = new TestGame({ innings: 1 }).recordHalves(0).recordResults('walk', 'walk', 'walk', 'double');
        expect(getScoreboardSummary(game.state)).toMatchObject({ endReason: 'walkOff', runs: { home: 1 } });
    });

    test('a walk-off home run counts every run', () => {
        expect(new TestGame({ innings: 1 }).recordHalves(0).recordResults('walk', 'homeRun').boxScore).toMatchObject({
            status: 'final',
            home: { runs: 2 },
        });
    });

    test('a tie stands without extra innings', () => {
        expect(new TestGame({ innings: 1, allowsExtraInnings: false }).recordHalves(1, 1).boxScore.result).toBe('T');
    });

    test('the run rule is offered half an inning earlier if home leads', () => {
        expect(getRunRuleOffer(new TestGame().recordHalves(0, 15, 0, 0, 0).state)).toMatchObject({ leadingSide: 'home', lead: 15 });
    });

    test('the run rule waits for home to bat if away leads', () => {
        const game = new TestGame().recordHalves(10, 0, 0, 0, 0, 0, 0);
        expect(getRunRuleOffer(game.state)).toBeNull();
        expect(getRunRuleOffer(game.recordHalves(0).state)).toMatchObject({ leadingSide: 'away' });
    });

    test('the run rule is never forced', () => {
        expect(new TestGame().recordHalves(20, 0, 0, 0, 0, 0, 0, 0).state.status).toBe('live');
    });

    test('the time limit is offered between innings once it has passed', () => {
        const { state } = new TestGame({ timeLimitMinutes: 90 }).recordHalves(1, 0);
        const offers = [89, 90].map((minutes) => getTimeLimitOffer(state, Date.parse(START_TIME) + minutes * 60_000));
        expect(offers).toEqual([null, { kind: 'endGame', reason: 'timeLimit' }]);
    });

    test('a game ended between innings shows no unplayed inning', () => {
        const game = new TestGame({ innings: 3 }).recordHalves(1, 0).append({ kind: 'endGame', reason: 'timeLimit' });
        expect([game.boxScore.away.lineScore, getScoreboardSummary(game.state).inning]).toEqual([[1, null, null], 1]);
    });

    test('a forfeit decides the result against the score', () => {
        expect(
            new TestGame().recordHalves(3).append({ kind: 'endGame', reason: 'forfeit', forfeitingSide: 'away' }).boxScore.result
        ).toBe('W');
    });

    test('a suspended game refuses pitches', () => {
        expect(new TestGame().append({ kind: 'suspend' }).getRefusalCode({ kind: 'pitch', pitch: 'ball' })).toBe('gameSuspended');
    });

    test('a resumed game keeps its count', () => {
        expect(new TestGame().recordPitches('ball').append({ kind: 'suspend' }).append({ kind: 'resume' }).state).toMatchObject({
            status: 'live',
            balls: 1,
        });
    });

    test('a reopened game continues with the next half-inning', () => {
        expect(new TestGame({ innings: 1 }).recordHalves(1, 0).append({ kind: 'reopen' }).state).toMatchObject({
            status: 'live',
            inning: 2,
            half: 'top',
            outs: 0,
        });
    });

    test('a final score alone gives a result', () => {
        expect(new TestGame().append({ kind: 'finalScore', away: 7, home: 4 }).boxScore).toMatchObject({
            result: 'L',
            hasPlays: false,
            away: { runs: 7 },
        });
    });
});

describe('adjustments', () => {
    test('the count, outs and bases can be set', () => {
        const game = new TestGame().append({
            kind: 'adjustSituation',
            balls: 2,
            strikes: 1,
            outs: 2,
            runners: [{ base: 2, playerId: 'a9' }],
        });
        expect(getScoreboardSummary(game.state)).toMatchObject({ balls: 2, strikes: 1, outs: 2, runners: [{ base: 2, id: 'a9' }] });
    });

    test('a score adjusted after the final changes the result', () => {
        expect(
            new TestGame({ innings: 1 }).recordHalves(1, 0).append({ kind: 'adjustScore', side: 'home', inning: 1, runs: 2 })
                .boxScore.result
        ).toBe('W');
    });

    test('later pitches add to an adjusted pitch count', () => {
        const game = new TestGame()
            .append({ kind: 'adjustPitchCount', side: 'home', playerId: 'h1', pitchCount: 20 })
            .recordPitches('ball');
        expect(getScoreboardSummary(game.state).pitcher?.pitchCount).toBe(21);
    });

    test('swapping sides makes our team bat first', () => {
        const game = new TestGame().append({ kind: 'swapSides' });
        expect([game.state.ourSide, game.batterId]).toEqual(['away', 'h1']);
    });

    test('rules changed for this game apply from then on', () => {
        const game = new TestGame();
        expect(
            game.append({ kind: 'changeRules', rules: { ...game.state.rules, innings: 1 } }).recordHalves(1, 0).state.status
        ).toBe('final');
    });
});
