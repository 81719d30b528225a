import { TestGame } from '../../scoring/__tests__/testGame';
import { computeGameOutings, replaceGameOutings } from '../gameOutings';
import { getPitchLimits, PITCH_PRESETS } from '../presets';
import { computeTeamAvailability } from '../teamAvailability';

const TIME_ZONE = 'America/Los_Angeles';
/** Monday, April 13 at 6:30 PM in the team's time zone. */
const GAME = { id: 'game', start: '2026-04-14T01:30:00.000Z', opponent: 'Otters' };

function listPitchingOutings(game) {
    return computeGameOutings(GAME, TIME_ZONE, game.log).filter(({ pitchCount }) => pitchCount > 0);
}

test('a game that ends after midnight UTC counts on the team’s calendar day', () => {
    expect(listPitchingOutings(new TestGame().recordPitches('ball'))).toMatchObject([{ playerId: 'h1', date: '2026-04-13' }]);
});

test('an outing records the pitches that finished the last batter', () => {
    const game = new TestGame().recordResults('flyout').recordPitches('ball', 'ball', 'ball');
    expect(listPitchingOutings(game)).toMatchObject([{ pitchCount: 4, finishingPitchCount: 2, outs: 1 }]);
});

test('a catcher’s innings are recorded', () => {
    const outings = computeGameOutings(GAME, TIME_ZONE, new TestGame().recordHalves(0, 0, 0).log);
    expect(outings.find(({ playerId }) => playerId === 'h2')).toMatchObject({ catcherInnings: 2, pitchCount: 0 });
});

test('the pitches of a resumed game count on the day of the resumption', () => {
    const game = new TestGame()
        .recordPitches('ball', 'ball')
        .append({ kind: 'suspend' })
        .append({ kind: 'resume' })
        .recordPitches('ball');
    expect(listPitchingOutings(game)).toMatchObject([
        { date: '2026-04-13', pitchCount: 2 },
        { date: '2026-04-18', pitchCount: 1 },
    ]);
});

test('coach pitch charges no child', () => {
    expect(listPitchingOutings(new TestGame({ isCoachPitch: true }).recordResults('flyout'))).toEqual([]);
});

test('a local log replaces the stored outings of its game', () => {
    const game = new TestGame().recordPitches('ball');
    const storedOutings = listPitchingOutings(game);
    const outings = replaceGameOutings(storedOutings, GAME, TIME_ZONE, game.recordPitches('ball').log);
    expect(outings.filter(({ playerId }) => playerId === 'h1')).toMatchObject([{ pitchCount: 2 }]);
});

test.each([
    [12, 'removed'],
    [13, null],
])('at Little League age %i, the restriction on a removed pitcher is %s', (age, expectedRestriction) => {
    const { state } = new TestGame().recordResults('flyout').changeHomePitcher('h10');
    const players = [{ playerId: 'h1', limits: getPitchLimits(PITCH_PRESETS.littleLeague, age) }];
    expect(computeTeamAvailability({ players, outings: [] }, '2026-04-13', state).get('h1').restriction).toBe(expectedRestriction);
});
