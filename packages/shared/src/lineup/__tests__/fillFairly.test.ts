import { computeAvailability, createEmptyWorkload } from '../../pitching/availability';
import { getPitchLimits, PITCH_PRESETS } from '../../pitching/presets';
import { fillFairly } from '../fillFairly';
import { applyPlannedGames } from '../plannedWorkload';
import { getBatteryLimits } from '../rotation';
import { findRotationWarnings } from '../warnings';
import { createRotation, listBenchInnings, listInnings } from './rotationFixtures';

const listWarnings = (rotation, setDefense) => findRotationWarnings(rotation, fillFairly(rotation, setDefense), String, false);

describe('fillFairly', () => {
    test('three listed pitchers work two innings each', () => {
        const pitcherIds = fillFairly(createRotation(), []).map(({ P }) => P);
        expect(pitcherIds).toEqual([0, 0, 2, 2, 4, 4].map((index) => pitcherIds[index]));
        expect(['p0', 'p2', 'p4', 'p6', 'p9', 'p11']).toEqual(expect.arrayContaining(pitcherIds));
    });

    test('only listed catchers catch', () => {
        expect(['p1', 'p5', 'p10']).toEqual(expect.arrayContaining(fillFairly(createRotation(), []).map(({ C }) => C)));
    });

    test('a fielder plays a primary or secondary position in most innings', () => {
        const rotation = createRotation();
        const defense = fillFairly(rotation, []);
        const preferredInnings = rotation.players.flatMap(({ id, primaryPos, secondaryPos }) =>
            listInnings(defense, id, [primaryPos, secondaryPos])
        );
        expect(preferredInnings.length).toBeGreaterThan(0.75 * 54);
    });

    test('extra bench innings go to those who have sat least this season', () => {
        const playerOverrides = Array.from({ length: 12 }, (_, index) => ({ seasonBenchInnings: index }));
        const defense = fillFairly(createRotation({ playerOverrides }), []);
        expect(playerOverrides.map((_, index) => listBenchInnings(defense, `p${index}`).length)).toEqual([
            2, 2, 2, 2, 2, 2, 1, 1, 1, 1, 1, 1,
        ]);
    });

    test('the pitchers planned for the day before are rested', () => {
        const rotation = createRotation();
        const players = rotation.players.map(({ id }) => ({ playerId: id, limits: getPitchLimits(PITCH_PRESETS.pitchSmart, 10) }));
        const saturday = { date: '2027-04-17', defense: fillFairly(rotation, []) };
        const sundayDefense = fillFairly(applyPlannedGames(rotation, { players, outings: [] }, '2027-04-18', [saturday]), []);
        expect(new Set([...saturday.defense, ...sundayDefense].map(({ P }) => P)).size).toBe(6);
    });

    test('eight players leave right field empty', () => {
        expect(fillFairly(createRotation({ playerCount: 8 }), []).map(({ RF }) => RF)).toEqual(Array(6).fill(undefined));
    });

    test('the mound stays empty when nobody may pitch', () => {
        const rotation = createRotation({ playerOverrides: Array(12).fill({ maximumPitchingInnings: 0 }) });
        expect(fillFairly(rotation, []).map(({ P }) => P)).toEqual(Array(6).fill(undefined));
    });

    test('pitch limits do not apply in coach pitch', () => {
        const rotation = createRotation({ isCoachPitch: true, playerOverrides: Array(12).fill({ maximumPitchingInnings: 0 }) });
        expect(fillFairly(rotation, []).map(({ P }) => P)).not.toContain(undefined);
    });

    test('a game without available players stays empty', () => {
        expect(fillFairly(createRotation({ playerCount: 0, inningCount: 2 }), [])).toEqual([{}, {}]);
    });
});

describe('findRotationWarnings', () => {
    test('reports nothing after an unconstrained fill', () => {
        expect(listWarnings(createRotation(), [])).toEqual([]);
    });

    test('names the bench and infield rules when a player is set in right field all game', () => {
        expect(listWarnings(createRotation(), Array(6).fill({ RF: 'p8' }))).toEqual([
            'Bench time is uneven: p8 sits 0 innings while others sit 2.',
            'p8 has no infield inning.',
        ]);
    });

    test('names a set pitcher who exceeds the remaining pitches', () => {
        const rotation = createRotation({ playerOverrides: [{ maximumPitchingInnings: 1 }] });
        expect(listWarnings(rotation, [{ P: 'p0' }, { P: 'p0' }])).toEqual([
            'p0 can pitch only 1 inning, at about 20 pitches each.',
        ]);
    });

    test('names a set pitcher whose innings are not consecutive', () => {
        expect(listWarnings(createRotation(), [{ P: 'p0' }, { P: 'p4' }, { P: 'p0' }])).toContain(
            'p0 leaves the mound and comes back. Keep a pitcher’s innings together.'
        );
    });

    test('names a set player who is not available', () => {
        expect(listWarnings(createRotation(), [{ LF: 'p14' }])).toEqual(['p14 is in the field but isn’t coming.']);
    });
});

test.each([
    { preset: 'pitchSmart', today: {}, expectedInnings: 3 },
    { preset: 'pitchSmart', today: { pitchCount: 40 }, expectedInnings: 1 },
    { preset: 'pitchSmart', today: { pitchCount: 60 }, expectedInnings: 0 },
    { preset: 'littleLeague', today: { catcherInnings: 4 }, expectedInnings: 0 },
    { preset: 'usssa', today: { outs: 13 }, expectedInnings: 1 },
])('$preset allows $expectedInnings innings after $today', ({ preset, today, expectedInnings }) => {
    const date = '2027-04-12';
    const availability = computeAvailability(
        getPitchLimits(PITCH_PRESETS[preset], 10),
        [{ ...createEmptyWorkload(date), ...today }],
        date
    );
    expect(getBatteryLimits(availability).maximumPitchingInnings).toBe(expectedInnings);
});
