import fc from 'fast-check';
import { playEventSchema } from '../../schemas/playEvent';
import { computeBoxScore } from '../../stats/boxScore';
import { applyPlayEvent } from '../applyPlayEvent';
import { loadGameLog, type GameLog } from '../gameLog';
import { findPlayer } from '../gameQueries';
import { buildPlayByPlay } from '../playByPlay';
import { getOppositeSide, SIDES } from '../playTypes';
import { REFUSAL_MESSAGES } from '../refusals';
import { replayGame } from '../replayGame';
import { createLogArbitrary, entryArbitrary } from './arbitraries';
import { START_TIME, TestGame } from './testGame';

const PARAMETERS = { seed: 20260418, numRuns: 40 };
const partialLog = createLogArbitrary(['8U', '10U', '14U'], fc.integer({ min: 1, max: 200 }));
const finalLog = createLogArbitrary(['10U', '12U', '14U'], fc.constant(Infinity));
const entries = fc.array(entryArbitrary, { minLength: 60, maxLength: 60 });

function createGameFromLog(log: GameLog): TestGame {
    return Object.assign(new TestGame(), { log });
}

/** A simulated game continued with arbitrary legal entries and undos. */
const editedLog = fc.tuple(partialLog, entries).map(([log, candidates]) => {
    const game = createGameFromLog(log);
    candidates.forEach((entry, index) => {
        if (game.getRefusalCode(entry)) return;
        game.append(entry);
        if (index % 7 === 0) game.undoLastEntry();
    });
    return game.log;
});

test('any entry followed by undo restores the state', () => {
    const property = fc.property(partialLog, entries, (log, candidates) => {
        const game = createGameFromLog(log);
        for (const entry of candidates.filter((candidate) => game.getRefusalCode(candidate) === null)) {
            expect(game.append(entry).undoLastEntry().state).toEqual(log.state);
        }
    });
    fc.assert(property, { ...PARAMETERS, numRuns: 20 });
});

test('the incremental state equals a full replay of the stored JSON', () => {
    const property = fc.property(editedLog, ({ events, state }) => {
        const storedEvents = (JSON.parse(JSON.stringify(events)) as unknown[]).map((event) => playEventSchema.parse(event));
        expect(replayGame(storedEvents)).toEqual(state);
    });
    fc.assert(property, PARAMETERS);
});

test('an entry is applied or refused with a code, and never mutates its input', () => {
    const property = fc.property(editedLog, entries, ({ state }, candidates) => {
        const serializedState = JSON.stringify(state);
        for (const entry of candidates) {
            const result = applyPlayEvent(state, { ...entry, id: 'id', seq: 1, ts: START_TIME });
            expect(result.ok || result.code in REFUSAL_MESSAGES).toBe(true);
        }
        expect(JSON.stringify(state)).toBe(serializedState);
    });
    fc.assert(property, PARAMETERS);
});

test('runners are known players on distinct bases', () => {
    const property = fc.property(editedLog, ({ state }) => {
        const bases = state.runners.filter(({ playerId }) => findPlayer(state, playerId)).map(({ base }) => base);
        expect(new Set(bases).size).toBe(state.runners.length);
    });
    fc.assert(property, PARAMETERS);
});

test('every play has a complete sentence', () => {
    const property = fc.property(editedLog, ({ events }) => {
        const items = buildPlayByPlay(loadGameLog(events), { includesBookkeeping: true }).flatMap((half) => half.items);
        expect(items.map(({ headline, rest }) => headline + rest).filter((text) => /undefined|null|\.\.|[^.]$/.test(text))).toEqual(
            []
        );
    });
    fc.assert(property, PARAMETERS);
});

test('runs agree in the line score, batting and pitching', () => {
    const property = fc.property(finalLog, fc.constantFrom(...SIDES), ({ state }, side) => {
        const boxScore = computeBoxScore(state);
        const { lineScore, battingTotals, runs } = boxScore[side];
        const lineScoreRuns = lineScore.reduce<number>((total, cell) => total + (typeof cell === 'number' ? cell : 0), 0);
        expect([lineScoreRuns, battingTotals.r, boxScore[getOppositeSide(side)].pitchingTotals.r]).toEqual([runs, runs, runs]);
    });
    fc.assert(property, PARAMETERS);
});

test('plate appearances equal outs plus runs plus left on base', () => {
    const property = fc.property(finalLog, fc.constantFrom(...SIDES), ({ state }, side) => {
        const boxScore = computeBoxScore(state);
        const { battingTotals, runs, leftOnBase } = boxScore[side];
        expect(battingTotals.pa).toBe(boxScore[getOppositeSide(side)].pitchingTotals.outs + runs + leftOnBase);
    });
    fc.assert(property, PARAMETERS);
});

test('no pitcher has more earned runs than runs', () => {
    const property = fc.property(finalLog, ({ state }) => {
        expect(SIDES.flatMap((side) => computeBoxScore(state)[side].pitching).filter(({ er, r }) => er > r)).toEqual([]);
    });
    fc.assert(property, PARAMETERS);
});
