import fc from 'fast-check';
import { createSampleSetup, SAMPLE_PLAYERS } from '../../../dev/sampleSetup';
import { simulateGame } from '../../../dev/simulateGame';
import type { AgeGroup } from '../../roster/ageGroups';
import type { PlayEntry } from '../../schemas/playEvent';
import type { GameLog } from '../gameLog';
import { ADVANCE_REASONS, PITCH_TYPES, RESULT_TYPES, SIDES } from '../playTypes';
import { getPresetRules } from '../rulePresets';

/** Simulated games that stop after `eventCount` events or at the final. */
export function createLogArbitrary(ageGroups: AgeGroup[], eventCount: fc.Arbitrary<number>): fc.Arbitrary<GameLog> {
    return fc
        .noShrink(fc.tuple(fc.nat(), fc.constantFrom(...ageGroups), fc.constantFrom(...SIDES), eventCount))
        .map(([seed, ageGroup, ourSide, limit]) =>
            simulateGame({
                seed,
                setup: createSampleSetup({ rules: getPresetRules(ageGroup), ourSide }),
                shouldStop: (_, count) => count >= limit,
            })
        );
}

const side = fc.constantFrom(...SIDES);
const player = fc.constantFrom(...SAMPLE_PLAYERS, { id: 'late', firstName: 'Late', lastInitial: '', jersey: null });
const playerId = player.map(({ id }) => id);
const battingIndex = fc.nat(13);
const base = fc.integer({ min: 1, max: 3 });
const advance = fc.record(
    {
        from: fc.nat(3),
        to: fc.integer({ min: 1, max: 4 }),
        out: fc.boolean(),
        reason: fc.constantFrom(...ADVANCE_REASONS),
        isErrorAdvance: fc.boolean(),
    },
    { requiredKeys: ['from', 'to', 'out'] }
);
const advances = fc.array(advance, { minLength: 1, maxLength: 2 });

function createEntryArbitrary(
    kind: PlayEntry['kind'],
    fields: Record<string, fc.Arbitrary<unknown>> = {}
): fc.Arbitrary<PlayEntry> {
    return fc.record(fields).map((values) => ({ kind, ...values }) as PlayEntry);
}

/** Entries that satisfy the schema; in a given state, many are illegal. */
export const entryArbitrary: fc.Arbitrary<PlayEntry> = fc.oneof(
    { weight: 3, arbitrary: createEntryArbitrary('pitch', { pitch: fc.constantFrom(...PITCH_TYPES) }) },
    {
        weight: 20,
        arbitrary: createEntryArbitrary('result', {
            result: fc.constantFrom(...RESULT_TYPES),
            pitch: fc.constantFrom(null, 'inPlay'),
            advances,
        }),
    },
    { weight: 8, arbitrary: createEntryArbitrary('runner', { advances }) },
    createEntryArbitrary('substitution', { side, player, battingIndex }),
    createEntryArbitrary('courtesyRunner', { base, player }),
    createEntryArbitrary('addBatter', { side, player, battingIndex }),
    createEntryArbitrary('removePlayer', { side, playerId, isAutomaticOut: fc.boolean() }),
    createEntryArbitrary('setBatter', { battingIndex }),
    createEntryArbitrary('closeOrder', { side, batterCount: fc.integer({ min: 1, max: 12 }) }),
    createEntryArbitrary('changePitcher', { side, player }),
    createEntryArbitrary('changeDefense', {
        side,
        defense: fc.record({ P: playerId, C: playerId, SS: playerId }, { requiredKeys: [] }),
    }),
    createEntryArbitrary('adjustSituation', {
        outs: fc.nat(2),
        runners: fc.array(fc.record({ base, playerId }), { maxLength: 2 }),
    }),
    createEntryArbitrary('adjustScore', { side, inning: fc.integer({ min: 1, max: 7 }), runs: fc.nat(9) }),
    createEntryArbitrary('adjustPitchCount', { side, playerId, pitchCount: fc.nat(90) }),
    createEntryArbitrary('endGame', { reason: fc.constantFrom('called', 'forfeit') }),
    fc.constantFrom<PlayEntry>(
        { kind: 'automaticOut' },
        { kind: 'endHalf' },
        { kind: 'swapSides' },
        { kind: 'suspend' },
        { kind: 'resume' },
        { kind: 'reopen' }
    )
);
