import { randomUUID } from 'node:crypto';
import type { CorrectionChange, ResultEntry } from '../../schemas/playEvent';
import { createDropChanges, createFixChanges, previewCorrection, type CorrectionConflict } from '../corrections';
import { createResultEntry } from '../createEntries';
import { changeResult, getRunnerChoices, setAdvance } from '../editEntries';
import { appendPlayEvents, getStateBefore, getUndoTarget, loadGameLog } from '../gameLog';
import { INITIAL_GAME_STATE } from '../gameState';
import type { ResultType } from '../playTypes';
import { createSafeAdvance, START_TIME, TestGame } from './testGame';

/** `playIndex` 0 is the start entry. */
function createResultChange(game: TestGame, playIndex: number, result: ResultType): CorrectionChange {
    const { id, entry } = game.log.plays[playIndex]!;
    return { type: 'replace', targetId: id, entry: changeResult(getStateBefore(game.log, id)!, entry as ResultEntry, result) };
}

function getConflict(game: TestGame, changes: CorrectionChange[]): CorrectionConflict {
    const preview = previewCorrection(game.log, changes);
    if (preview.ok || !preview.conflict) throw new Error(`Expected a conflict for changes=${JSON.stringify(changes)}`);
    return preview.conflict;
}

describe('undo', () => {
    test('removes ball four and its walk together', () => {
        const game = new TestGame().recordPitches('ball', 'ball', 'ball', 'ball').undoLastEntry();
        expect(game.state).toMatchObject({ balls: 3, runners: [] });
    });

    test('steps back further each time', () => {
        expect(new TestGame().recordPitches('ball', 'ball', 'ball').undoLastEntry().undoLastEntry().state.balls).toBe(1);
    });

    test('of the start returns to the initial state and keeps every event', () => {
        const { log } = new TestGame().recordPitches('ball').undoLastEntry().undoLastEntry();
        expect(log.state).toEqual(INITIAL_GAME_STATE);
        expect(log.events.map(({ kind }) => kind)).toEqual(['start', 'pitch', 'undo', 'undo']);
    });

    test('of the start is refused while a play stands', () => {
        const game = new TestGame().recordPitches('ball');
        expect(game.getRefusalCode({ kind: 'undo', targetId: game.log.events[0]!.id })).toBe('invalidUndoTarget');
    });

    test('of the start allows another start with other rules', () => {
        const nextGame = new TestGame({ innings: 4 });
        const { events } = new TestGame().undoLastEntry().append(nextGame.log.plays[0]!.entry).recordPitches('ball').log;
        expect(loadGameLog(events).state).toMatchObject({ status: 'live', rules: { innings: 4 }, balls: 1 });
    });

    test('has no target once the start is undone', () => {
        expect(getUndoTarget(new TestGame().undoLastEntry().log)).toBeNull();
    });

    test('is refused for any entry but the latest', () => {
        const game = new TestGame().recordPitches('ball', 'ball');
        expect(game.getRefusalCode({ kind: 'undo', targetId: game.log.events[1]!.id })).toBe('invalidUndoTarget');
    });

    test('reverts a correction', () => {
        const game = new TestGame().recordResult('single');
        expect(
            game.append({ kind: 'correction', changes: [createResultChange(game, 1, 'error')] }).undoLastEntry().boxScore.away.hits
        ).toBe(1);
    });
});

describe('appendPlayEvents', () => {
    test('refuses a gap in seq', () => {
        const result = appendPlayEvents(new TestGame().log, [{ kind: 'endHalf', id: randomUUID(), seq: 3, ts: START_TIME }]);
        expect(result).toMatchObject({ ok: false, code: 'seqMismatch', seq: 3 });
    });

    test('refuses an id that is already stored', () => {
        const game = new TestGame();
        expect(appendPlayEvents(game.log, [{ kind: 'endHalf', id: game.lastPlayId, seq: 2, ts: START_TIME }])).toMatchObject({
            code: 'duplicateId',
        });
    });
});

describe('a correction', () => {
    test('from a hit to an error after the final updates hits, errors and earned runs', () => {
        const game = new TestGame({ innings: 1 }).recordResult('double').recordHalves(1, 0);
        game.append({ kind: 'correction', changes: [createResultChange(game, 1, 'error')] });
        expect(game.boxScore).toMatchObject({
            status: 'final',
            away: { hits: 1, runs: 2 },
            home: { errors: 1, pitchingTotals: { er: 1 } },
        });
    });

    test('can delete a pitch', () => {
        const game = new TestGame().recordPitches('ball', 'foul');
        expect(
            game.append({ kind: 'correction', changes: [{ type: 'delete', targetId: game.log.plays[1]!.id }] }).state
        ).toMatchObject({ balls: 0, strikes: 1 });
    });

    test('can insert a missed pitch', () => {
        const game = new TestGame().recordResult('flyout');
        game.append({
            kind: 'correction',
            changes: [
                { type: 'insertBefore', targetId: game.lastPlayId, id: randomUUID(), entry: { kind: 'pitch', pitch: 'ball' } },
            ],
        });
        expect([game.getPlayer('h1').pitching.pitchCount, game.state.balls]).toEqual([2, 0]);
    });

    test('cannot delete the start', () => {
        const game = new TestGame();
        expect(game.getRefusalCode({ kind: 'correction', changes: [{ type: 'delete', targetId: game.lastPlayId }] })).toBe(
            'gameNotStarted'
        );
    });

    test('is refused with the id of the later play that it makes impossible', () => {
        const game = new TestGame().recordResult('single').recordRunnerPlay('stolenBase', 1);
        expect(game.tryAppend({ kind: 'correction', changes: [createResultChange(game, 1, 'flyout')] })).toMatchObject({
            code: 'noRunnerOnBase',
            playId: game.lastPlayId,
        });
    });
});

describe('a conflict in the preview', () => {
    test('can be dropped', () => {
        const game = new TestGame().recordResult('single').recordRunnerPlay('stolenBase', 1);
        const changes = [createResultChange(game, 1, 'double')];
        game.append({ kind: 'correction', changes: [...changes, ...createDropChanges(game.log, getConflict(game, changes))] });
        expect([game.bases, game.getPlayer('a1').batting.sb]).toEqual([{ 2: 'a1' }, 0]);
    });

    test('can be fixed with the usual advances', () => {
        const game = new TestGame().recordResults('single', 'double');
        const changes = [createResultChange(game, 1, 'triple')];
        game.append({ kind: 'correction', changes: [...changes, ...createFixChanges(getConflict(game, changes), randomUUID)!] });
        expect([game.bases, game.state.teams.away.runs]).toEqual([{ 2: 'a2' }, 1]);
    });

    test('names a play that would move to the other team', () => {
        const game = new TestGame().recordResult('homeRun').recordHalves(0);
        expect(getConflict(game, [createResultChange(game, 1, 'flyout')])).toMatchObject({
            code: 'halfInningEndedEarlier',
            play: { id: game.lastPlayId },
        });
    });

    test('is fixed by ending a half-inning that lost its third out', () => {
        const game = new TestGame().recordHalves(0).recordResult('single');
        const changes = [createResultChange(game, 3, 'error')];
        game.append({ kind: 'correction', changes: [...changes, ...createFixChanges(getConflict(game, changes), randomUUID)!] });
        expect(game.boxScore.home.hits).toBe(1);
    });
});

describe('adjusting runners', () => {
    const { state } = new TestGame().recordResult('single');
    const single = createResultEntry(state, 'single');

    test('an extra base for the batter pushes the runner ahead', () => {
        expect(setAdvance(state, single, createSafeAdvance(0, 2)).advances).toEqual([
            createSafeAdvance(1, 3),
            createSafeAdvance(0, 2),
        ]);
    });

    test('an advance by error records an error', () => {
        expect(setAdvance(state, single, createSafeAdvance(1, 3, { isErrorAdvance: true })).errors).toEqual([null]);
    });

    test('a forced runner is not offered staying', () => {
        expect(getRunnerChoices(state, single)[0]?.destinations).not.toContainEqual({ to: 1, out: false });
    });
});
