import type { CorrectionChange, PlayEntry } from '../schemas/playEvent';
import { applyPlay } from './applyPlayEvent';
import { refitEntry } from './editEntries';
import { resolvePlays } from './engine/resolvePlays';
import type { GameLog } from './gameLog';
import { INITIAL_GAME_STATE, type GameState, type Play, type PlayRecord } from './gameState';
import type { Half } from './playTypes';
import type { RefusalCode } from './refusals';

/** The first play that a correction makes impossible. */
export interface CorrectionConflict {
    code: RefusalCode;
    play: Play;
    /** The play as recorded before the correction, for `describePlay`; null for an inserted play. */
    originalRecord: PlayRecord | null;
    /** The corrected state just before `play`. */
    stateBefore: GameState;
}

/** `conflict` is null if a change itself is malformed, for example if its target does not exist. */
type CorrectionPreview =
    { ok: true; state: GameState; plays: PlayRecord[] } | { ok: false; code: RefusalCode; conflict: CorrectionConflict | null };

const HALF_INNING_KINDS: readonly PlayEntry['kind'][] = [
    'pitch',
    'result',
    'runner',
    'automaticOut',
    'courtesyRunner',
    'setBatter',
    'adjustSituation',
    'endHalf',
];

function getHalfIndex({ inning, half }: { inning: number; half: Half }): number {
    return inning * 2 + Number(half === 'bottom');
}

/** A play that moved to another half-inning may be legal, but it would be credited to the other team. */
function detectHalfInningShift(state: GameState, record: PlayRecord | null): RefusalCode | null {
    if (!record || state.status !== 'live' || !HALF_INNING_KINDS.includes(record.entry.kind)) return null;
    const shift = getHalfIndex(state) - getHalfIndex(record);
    if (shift === 0) return null;
    return shift > 0 ? 'halfInningEndedEarlier' : 'halfInningNotEnded';
}

/**
 * Replays the game with `changes` and saves nothing. On a conflict, add the changes of `createFixChanges` or
 * `createDropChanges` and preview again; then append `{ kind: 'correction', changes }` as one event.
 */
export function previewCorrection(
    log: GameLog,
    changes: readonly CorrectionChange[],
    { allowsHalfInningShift = false } = {}
): CorrectionPreview {
    const resolved = resolvePlays(log.events, changes);
    if (!resolved.ok) return { ok: false, code: resolved.code, conflict: null };

    const recordsById = new Map(log.plays.map((record) => [record.id, record]));
    const plays: PlayRecord[] = [];
    let state = INITIAL_GAME_STATE;
    for (const play of resolved.plays) {
        const originalRecord = recordsById.get(play.id) ?? null;
        const shiftCode = allowsHalfInningShift ? null : detectHalfInningShift(state, originalRecord);
        const result = shiftCode ? ({ ok: false, code: shiftCode } as const) : applyPlay(state, play);
        if (!result.ok) return { ...result, conflict: { code: result.code, play, originalRecord, stateBefore: state } };
        state = result.state;
        plays.push(result.record);
    }
    return { ok: true, state, plays };
}

/** Returns the changes that keep the conflicting play in its closest legal form, or null if it has none. */
export function createFixChanges(
    { code, play, stateBefore }: CorrectionConflict,
    createId: () => string
): CorrectionChange[] | null {
    const insertBefore = (entry: PlayEntry): CorrectionChange[] => [
        { type: 'insertBefore', targetId: play.id, id: createId(), entry },
    ];
    if (code === 'halfInningNotEnded') return insertBefore({ kind: 'endHalf' });
    if (code === 'halfInningEndedEarlier') return null;
    if (code === 'gameFinal') return insertBefore({ kind: 'reopen' });
    if (code === 'automaticOutDue') return insertBefore({ kind: 'automaticOut' });
    const entry = refitEntry(stateBefore, play.entry);
    return entry && [{ type: 'replace', targetId: play.id, entry }];
}

/**
 * Returns the changes that drop the conflicting play. If its half-inning or the game now ends earlier, they also drop
 * the rest of that half-inning. Deletions that `changes` already holds are not repeated.
 */
export function createDropChanges(
    log: GameLog,
    { code, play, originalRecord }: CorrectionConflict,
    changes: readonly CorrectionChange[] = []
): CorrectionChange[] {
    const dropsRemainder = originalRecord && (code === 'halfInningEndedEarlier' || code === 'gameFinal');
    const laterPlays = dropsRemainder
        ? log.plays
              .slice(log.plays.indexOf(originalRecord) + 1)
              .filter(
                  (record) => getHalfIndex(record) === getHalfIndex(originalRecord) && HALF_INNING_KINDS.includes(record.entry.kind)
              )
        : [];
    return [play, ...laterPlays]
        .filter(({ id }) => !changes.some((change) => change.type === 'delete' && change.targetId === id))
        .map(({ id }) => ({ type: 'delete', targetId: id }));
}
