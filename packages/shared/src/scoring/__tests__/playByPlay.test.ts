import { createMultipleOutEntry } from '../createEntries';
import { describeLastPlay } from '../describePlay';
import { buildPlayByPlay } from '../playByPlay';
import { TestGame } from './testGame';

const MAYA = { id: 'a1', firstName: 'Maya', lastInitial: 'R', jersey: 7 };

describe('describeLastPlay', () => {
    test('uses the current name and ends with one period', () => {
        expect(describeLastPlay(new TestGame().recordPitches('ball', 'ball').state, [MAYA])).toBe('Ball 2 to Maya R.');
    });

    test.each<[string, (game: TestGame) => TestGame]>([
        ['A3 singles. A1 scores, A2 to second.', (game) => game.recordResults('triple', 'walk', 'single')],
        ['A1 strikes out swinging.', (game) => game.recordPitches('foul', 'foul', 'swingingStrike')],
        ['A1 doubles to left field.', (game) => game.recordResult('double', { hitLocation: { x: -0.5, y: 0.7 } })],
        ['A1 grounds out (6-3).', (game) => game.recordResult('groundout', { fielders: [6, 3] })],
        ['A1 steals second.', (game) => game.recordResult('walk').recordRunnerPlay('stolenBase', 1)],
        ['A1 scores on a wild pitch.', (game) => game.recordResult('triple').recordRunnerPlay('wildPitch')],
        [
            'A2 grounds into a double play. A1 out at second.',
            (game) => game.recordResult('walk').append(createMultipleOutEntry(game.state, 2)),
        ],
        ['H10 comes in to pitch for H1.', (game) => game.changeHomePitcher('h10')],
    ])('%s', (expectedText, recordPlays) => {
        expect(describeLastPlay(recordPlays(new TestGame()).state)).toBe(expectedText);
    });
});

describe('buildPlayByPlay', () => {
    test('groups by half-inning', () => {
        expect(buildPlayByPlay(new TestGame().recordHalves(0, 0).log).map(({ title }) => title)).toEqual([
            'Top 1st · Otters',
            'Bottom 1st · Hawks',
        ]);
    });

    test('gives a plate appearance the ids and sequence of its pitches', () => {
        const { log } = new TestGame().recordPitches('ball', 'calledStrike', 'ball', 'ball', 'ball');
        const playIds = log.events.slice(1).map(({ id }) => id);
        expect(buildPlayByPlay(log)[0]?.items).toMatchObject([
            { badge: 'BB', detail: 'Ball, strike, ball, ball, ball', playIds, result: 'walk' },
        ]);
    });

    test('shows the score after a run', () => {
        expect(buildPlayByPlay(new TestGame().recordResult('homeRun').log)[0]?.items[0]?.detail).toBe('Otters 1, Hawks 0');
    });

    test('lists the plate appearance in progress', () => {
        expect(buildPlayByPlay(new TestGame().recordPitches('foul').log)[0]?.items).toMatchObject([
            { headline: 'A1 is at bat.', detail: 'Foul' },
        ]);
    });

    test('omits an undone play', () => {
        expect(buildPlayByPlay(new TestGame().recordResult('single').undoLastEntry().log)).toEqual([]);
    });
});
