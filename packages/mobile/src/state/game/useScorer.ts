import type { AppendResult } from '@homestand/shared/scoring/gameLog';
import type { CreateEntry } from '@homestand/shared/sync/PlayQueue';
import { useCallback } from 'react';
import { getPlayQueue } from './playSession';
import { useGameKey } from './useGameKey';
import { useGameLog, type GameLogResult } from './useGameLog';

export interface Scorer extends GameLogResult {
    /**
     * Builds the entry from the store's latest state, so that two taps before a render are two entries. Resolves after the
     * storage write, or to null if `createEntry` returns null. Needs `status` to be `ready`.
     */
    record(createEntry: CreateEntry): Promise<AppendResult | null>;
}

export function useScorer(gameId: string): Scorer {
    const key = useGameKey(gameId);
    const record = useCallback((createEntry: CreateEntry) => getPlayQueue().recordEntry(key, createEntry), [key]);
    return { ...useGameLog(gameId), record };
}
