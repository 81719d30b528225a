import fc from 'fast-check';
import { fillFairly } from '../fillFairly';
import { computeSpread, createRotation, listBenchInnings, listViolations } from './rotationFixtures';

const OPTIONS = { seed: 2027, numRuns: 60 };
/** Four unrestricted players can pitch seven innings, so priorities 1 to 3 can always be met. */
const UNRESTRICTED_PLAYER_COUNT = 4;

const seasonArbitrary = fc.record({ seasonBenchInnings: fc.nat(12) });
const restrictedArbitrary = fc.record({
    seasonBenchInnings: fc.nat(12),
    maximumPitchingInnings: fc.nat(3),
    noCatchingAfterInnings: fc.nat(3),
    noPitchingAfterInnings: fc.nat(4),
});
const rotationArbitrary = fc
    .record({
        playerCount: fc.integer({ min: 8, max: 15 }),
        inningCount: fc.integer({ min: 3, max: 7 }),
        fielderCount: fc.constantFrom(9, 10),
        playerOverrides: fc.tuple(
            ...Array.from({ length: 15 }, (_, index) => (index < UNRESTRICTED_PLAYER_COUNT ? seasonArbitrary : restrictedArbitrary))
        ),
    })
    .map(createRotation);
const slotMaskArbitrary = fc.array(fc.boolean(), { minLength: 70, maxLength: 70 });

function selectSlots(defense, slotMask) {
    return defense.map((inningDefense, inningIndex) =>
        Object.fromEntries(Object.entries(inningDefense).filter((_, slotIndex) => slotMask[inningIndex * 10 + slotIndex]))
    );
}

test('an empty defense is filled within priorities 1 to 3', () => {
    fc.assert(
        fc.property(rotationArbitrary, (rotation) => {
            expect(listViolations(rotation, fillFairly(rotation, []))).toEqual([]);
        }),
        OPTIONS
    );
});

test('priorities 1 to 3 are met around set slots that are known to allow it', () => {
    fc.assert(
        fc.property(rotationArbitrary, slotMaskArbitrary, (rotation, slotMask) => {
            // Other preferences give a solution that the fill under test would not choose by itself.
            const otherPlayers = rotation.players.map((player) => ({
                ...player,
                primaryPos: 'DH',
                secondaryPos: null,
                seasonBenchInnings: 0,
            }));
            const knownSolution = fillFairly({ ...rotation, players: otherPlayers.reverse() }, []);
            expect(listViolations(rotation, knownSolution)).toEqual([]);
            expect(listViolations(rotation, fillFairly(rotation, selectSlots(knownSolution, slotMask)))).toEqual([]);
        }),
        OPTIONS
    );
});

test('set slots are kept, also those that break the rules', () => {
    const playerIdArbitrary = fc.nat(15).map((index) => `p${index}`);
    const inningArbitrary = fc.dictionary(fc.constantFrom('P', 'C', '1B', 'SS', 'LF', 'RF'), playerIdArbitrary, {
        noNullPrototype: true,
    });
    fc.assert(
        fc.property(rotationArbitrary, fc.array(inningArbitrary, { minLength: 7, maxLength: 7 }), (rotation, innings) => {
            const setDefense = innings.slice(0, rotation.inningCount);
            expect(fillFairly(rotation, setDefense)).toMatchObject(setDefense);
        }),
        { ...OPTIONS, numRuns: 25 }
    );
});

test.each([6, 7])('bench totals differ by at most one throughout a 20-game season of %i innings', (inningCount) => {
    let benchTotals = Array(12).fill(0);
    for (let gameIndex = 0; gameIndex < 20; gameIndex += 1) {
        const playerOverrides = benchTotals.map((seasonBenchInnings) => ({ seasonBenchInnings }));
        const defense = fillFairly(createRotation({ inningCount, playerOverrides }), []);
        benchTotals = benchTotals.map((total, index) => total + listBenchInnings(defense, `p${index}`).length);
        expect(computeSpread(benchTotals)).toBeLessThanOrEqual(1);
    }
});
