import type { LogEntry } from '@homestand/shared/schemas/playEvent';
import { createUndoEntry, getUndoTarget, type GameLog } from '@homestand/shared/scoring/gameLog';
import type { GameState } from '@homestand/shared/scoring/gameState';
import { REFUSAL_MESSAGES } from '@homestand/shared/scoring/refusals';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { useCallback } from 'react';
import { useConfirm } from '../../hooks/useConfirm';
import { useToast } from '../../hooks/useToast';
import { useScorer } from '../../state/game/useScorer';

/** A function is called with the latest state, so the second of two taps within one frame builds on the first. */
type EntrySource = LogEntry | ((state: GameState, log: GameLog) => LogEntry | null);

export interface Scoring {
    log: GameLog;
    recordEntry: (source: EntrySource) => void;
    undoLastEntry: () => void;
}

/** Adds the feedback of an entry to `useScorer`: a haptic, or the reason for a refusal. Both functions are stable. */
export function useScoring(gameId: string): Scoring {
    const { log, record } = useScorer(gameId);
    const showToast = useToast();
    const confirm = useConfirm();

    const recordEntry = useCallback(
        async (source: EntrySource) => {
            impactAsync(ImpactFeedbackStyle.Medium);
            try {
                const result = await record(typeof source === 'function' ? source : () => source);
                if (result && !result.ok) showToast(REFUSAL_MESSAGES[result.code]);
            } catch {
                showToast('That entry wasn’t recorded. Check it and try again.');
            }
        },
        [record, showToast]
    );

    const undoStart = useCallback(
        async (targetId: string) => {
            const isConfirmed = await confirm({
                title: 'Undo the start of this game?',
                message:
                    'It stops showing as live and goes back on the schedule. Nobody is notified, and you can start it again later.',
                confirmLabel: 'Undo start',
                cancelLabel: 'Keep scoring',
            });
            if (isConfirmed) await recordEntry({ kind: 'undo', targetId });
        },
        [confirm, recordEntry]
    );

    const undoLastEntry = useCallback(
        () =>
            recordEntry((_state, latestLog) => {
                const target = getUndoTarget(latestLog);
                if (target?.kind === 'start') {
                    void undoStart(target.id);
                    return null;
                }
                // Undoing a correction leaves the last play in place, so nothing else would show it.
                if (target?.kind === 'correction') showToast('Your last change was undone.');
                return createUndoEntry(latestLog);
            }),
        [recordEntry, showToast, undoStart]
    );

    return { log, recordEntry, undoLastEntry };
}
