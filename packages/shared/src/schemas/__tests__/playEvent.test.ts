import { createSampleSetup, SAMPLE_PLAYERS } from '../../../dev/sampleSetup';
import { AGE_GROUPS } from '../../roster/ageGroups';
import { createStartEntry } from '../../scoring/createStartEntry';
import { getPresetRules } from '../../scoring/rulePresets';
import { gameRulesSchema } from '../gameRules';
import { playEventSchema } from '../playEvent';

const HEADER = { id: '0b8f6f0e-3c1d-4a57-9d0e-5a1c2b3d4e5f', seq: 1, ts: '2026-04-18T17:00:00.000Z' };
const PLAYER_WITH_NOTES = { ...SAMPLE_PLAYERS[0]!, notes: 'Asthma', birthYear: 2016 };

test.each(AGE_GROUPS)('the %s preset satisfies the rules schema', (ageGroup) => {
    expect(gameRulesSchema.safeParse(getPresetRules(ageGroup)).success).toBe(true);
});

test('the schema removes private fields from a player', () => {
    const playEvent = playEventSchema.parse({ ...HEADER, kind: 'addBatter', side: 'home', player: PLAYER_WITH_NOTES });
    expect(playEvent).toEqual({ ...HEADER, kind: 'addBatter', side: 'home', player: SAMPLE_PLAYERS[0] });
});

test('a start entry holds no private fields', () => {
    expect(createStartEntry(createSampleSetup({}, [PLAYER_WITH_NOTES])).teams.home.players).toEqual([SAMPLE_PLAYERS[0]]);
});

test.each([
    ['an unknown kind', { kind: 'timeout' }],
    ['an id that is not a UUID', { kind: 'endHalf', id: '1' }],
    ['a base beyond home', { kind: 'runner', advances: [{ from: 3, to: 5, out: false }] }],
    ['a NUL character in a name', { kind: 'editPlayer', side: 'home', player: { ...SAMPLE_PLAYERS[0], firstName: 'A\0' } }],
    [
        'an undo inside a correction',
        { kind: 'correction', changes: [{ type: 'replace', targetId: HEADER.id, entry: { kind: 'undo', targetId: HEADER.id } }] },
    ],
])('the schema refuses %s', (_, fields) => {
    expect(playEventSchema.safeParse({ ...HEADER, ...fields }).success).toBe(false);
});
