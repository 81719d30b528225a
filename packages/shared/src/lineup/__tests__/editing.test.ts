import { createDefaultLineup, EMPTY_LINEUP, movePlayer, reconcileLineup } from '../battingOrder';
import { createDugoutCardHtml } from '../dugoutCardHtml';
import { assignPlayer, resizeDefense } from '../editDefense';
import { mergeLineups } from '../mergeLineups';
import { findFairnessWarnings, findInningWarnings } from '../warnings';
import { createRotation } from './rotationFixtures';

const BASE = { battingOrder: ['a', 'b', 'c'], bench: ['d'], absent: ['e'], defense: [{ P: 'a' }, {}] };

describe('batting order', () => {
    test('a default lineup keeps the previous order and bench, and bats returning and new players last', () => {
        expect(createDefaultLineup(BASE, ['f', 'e', 'd', 'c', 'a'])).toEqual({
            battingOrder: ['a', 'c', 'f', 'e'],
            bench: ['d'],
            absent: [],
            defense: [],
        });
    });

    test('reconciling drops an archived player and benches a new one', () => {
        expect(reconcileLineup(BASE, ['b', 'c', 'd', 'e', 'f'])).toEqual({
            battingOrder: ['b', 'c'],
            bench: ['d', 'f'],
            absent: ['e'],
            defense: [{}, {}],
        });
    });

    test('a player moved to the bench keeps their positions', () => {
        expect(movePlayer(BASE, 'a', 'bench', 0)).toMatchObject({
            battingOrder: ['b', 'c'],
            bench: ['a', 'd'],
            defense: BASE.defense,
        });
    });

    test('an absent player leaves the defense', () => {
        expect(movePlayer(BASE, 'a', 'absent').defense).toEqual([{}, {}]);
    });
});

describe('defense', () => {
    test('assigning a fielder to another slot swaps the two', () => {
        expect(assignPlayer({ P: 'a', C: 'b' }, 'P', 'b')).toEqual({ P: 'b', C: 'a' });
    });

    test('assigning a fielder to an empty slot empties the old one', () => {
        expect(assignPlayer({ C: 'b' }, 'P', 'b')).toStrictEqual({ P: 'b' });
    });

    test('resizing drops the tenth fielder and adds innings', () => {
        expect(resizeDefense([{ P: 'a', SF: 'b' }], { inningCount: 2, fielderCount: 9 })).toEqual([{ P: 'a' }, {}]);
    });

    test('an inning warns of a missing pitcher, a duplicate and an empty slot', () => {
        const defense = [{ C: 'p1', '1B': 'p1', '2B': 'p3', '3B': 'p4', SS: 'p5', LF: 'p6', CF: 'p7' }];
        expect(findInningWarnings(createRotation(), defense, 0, String)).toEqual([
            'Inning 1 has no pitcher.',
            'p1 has more than one position in inning 1.',
            'Right field is empty in inning 1.',
        ]);
    });

    test('mandatory play needs six defensive outs', () => {
        const defense = [{ SS: 'p0', '2B': 'p1' }, { SS: 'p0' }];
        expect(findFairnessWarnings(createRotation({ playerCount: 2 }), defense, String, true)).toEqual([
            'p1 needs six outs in the field for mandatory play.',
        ]);
    });
});

describe('mergeLineups', () => {
    test('combines one side’s order with the other side’s defense', () => {
        const local = { ...BASE, battingOrder: ['c', 'b', 'a'] };
        const remote = { ...BASE, defense: [{}, { C: 'b' }] };
        expect(mergeLineups(BASE, local, remote)).toEqual({ lineup: { ...local, defense: remote.defense }, conflicts: [] });
    });

    test('combines different slots of one inning', () => {
        const { lineup } = mergeLineups(BASE, { ...BASE, defense: [{ P: 'a', C: 'b' }] }, { ...BASE, defense: [{ P: 'c' }] });
        expect(lineup.defense).toEqual([{ P: 'c', C: 'b' }]);
    });

    test('the same change on both sides is no conflict', () => {
        const edited = { ...BASE, battingOrder: ['b', 'a', 'c'], defense: [{ P: 'b' }] };
        expect(mergeLineups(BASE, edited, edited).conflicts).toEqual([]);
    });

    test.each([
        ['two orders', { battingOrder: ['b', 'a', 'c'] }, { battingOrder: ['c', 'a', 'b'] }, 'batting'],
        ['two players in one slot', { defense: [{ P: 'b' }] }, { defense: [{ P: 'c' }] }, 0],
        ['one player in two slots', { defense: [{ P: 'a' }, { C: 'b' }] }, { defense: [{ P: 'a' }, { SS: 'b' }] }, 1],
    ])('%s conflict, and the local version is kept', (_name, localChanges, remoteChanges, expectedPart) => {
        const local = { ...BASE, ...localChanges };
        expect(mergeLineups(BASE, local, { ...BASE, ...remoteChanges })).toEqual({ lineup: local, conflicts: [expectedPart] });
    });
});

test('the dugout card escapes names', () => {
    const players = [{ id: 'a', jersey: 1, firstName: '<script>', lastInitial: '' }];
    const lineup = { ...EMPTY_LINEUP, battingOrder: ['a'] };
    expect(createDugoutCardHtml({ title: '<script>', subtitle: '<script>', players, lineup })).not.toContain('<script>');
});
