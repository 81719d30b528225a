import type { CorrectionChange, PlayEvent } from '../../schemas/playEvent';
import type { Play } from '../gameState';
import type { RefusalCode } from '../refusals';

export interface PlayRefusal {
    ok: false;
    code: RefusalCode;
    /** The play or event that is impossible. After a correction, this can be a later play than the corrected one. */
    playId: string;
}

interface PlayNode {
    play: Play;
    isDeleted: boolean;
    previous: PlayNode | null;
}

/** A linked list with an index by id, so that each change of a correction takes constant time. */
interface PlayList {
    nodesById: Map<string, PlayNode>;
    last: PlayNode | null;
}

function appendPlay(list: PlayList, play: Play): void {
    list.last = { play, isDeleted: false, previous: list.last };
    list.nodesById.set(play.id, list.last);
}

function applyChanges(list: PlayList, changes: readonly CorrectionChange[]): PlayRefusal | null {
    for (const change of changes) {
        const target = list.nodesById.get(change.targetId);
        if (!target || target.isDeleted) return { ok: false, code: 'unknownTarget', playId: change.targetId };
        if (change.type === 'replace') {
            target.play = { ...target.play, entry: change.entry };
        } else if (change.type === 'delete') {
            if (target.previous === null) return { ok: false, code: 'gameNotStarted', playId: change.targetId };
            target.isDeleted = true;
        } else {
            if (list.nodesById.has(change.id)) return { ok: false, code: 'duplicateId', playId: change.id };
            const play = { id: change.id, ts: target.play.ts, entry: change.entry };
            target.previous = { play, isDeleted: false, previous: target.previous };
            list.nodesById.set(change.id, target.previous);
        }
    }
    return null;
}

/** Returns the events that are neither an undo nor undone. Undo works as a stack. */
export function removeUndoneEvents(playEvents: readonly PlayEvent[]): { ok: true; events: PlayEvent[] } | PlayRefusal {
    const events: PlayEvent[] = [];
    for (const playEvent of playEvents) {
        if (playEvent.kind !== 'undo') events.push(playEvent);
        else if (events.pop()?.id !== playEvent.targetId) return { ok: false, code: 'invalidUndoTarget', playId: playEvent.id };
    }
    return { ok: true, events };
}

/** Returns the plays in game order after every undo, every correction and then `pendingChanges`. */
export function resolvePlays(
    playEvents: readonly PlayEvent[],
    pendingChanges: readonly CorrectionChange[] = []
): { ok: true; plays: Play[] } | PlayRefusal {
    const remaining = removeUndoneEvents(playEvents);
    if (!remaining.ok) return remaining;

    const list: PlayList = { nodesById: new Map(), last: null };
    for (const { id, ts, seq, ...entry } of remaining.events) {
        if (entry.kind === 'correction') {
            const refusal = applyChanges(list, entry.changes);
            if (refusal) return refusal;
        } else if (entry.kind !== 'undo') {
            appendPlay(list, { id, ts, entry });
        }
    }
    const refusal = applyChanges(list, pendingChanges);
    if (refusal) return refusal;

    const plays: Play[] = [];
    for (let node = list.last; node; node = node.previous) {
        if (!node.isDeleted) plays.push(node.play);
    }
    return { ok: true, plays: plays.reverse() };
}
