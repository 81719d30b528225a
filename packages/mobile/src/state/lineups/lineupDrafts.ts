import type { Schemas } from '@homestand/shared/api/types';
import type { LineupPart } from '@homestand/shared/lineup/mergeLineups';
import type { Lineup } from '@homestand/shared/schemas/lineup';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';

/** Edits to one game's lineup that the server does not have yet. */
export interface LineupDraft {
    id: string;
    teamId: string;
    /** The server's lineup that `lineup` was edited from or last merged with. */
    base: Schemas['GameLineup'];
    lineup: Lineup;
    /** The parts that another coach changed differently. The draft is not sent until each is decided. */
    conflicts: LineupPart[];
    /** The server refused the draft, so it is not sent again until the next edit. */
    isRefused: boolean;
}

interface LineupDraftState {
    /** Null until the signed-in user's drafts have been read from the device. */
    userId: string | null;
    /** By event id. */
    drafts: Readonly<Record<string, LineupDraft>>;
    hasStorageError: boolean;
}

const UNLOADED_STATE: LineupDraftState = { userId: null, drafts: {}, hasStorageError: false };

const listeners = new Set<() => void>();
let state = UNLOADED_STATE;

function setState(nextState: LineupDraftState): void {
    state = nextState;
    listeners.forEach((listener) => listener());
}

function subscribeToDrafts(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

function getStorageKey(userId: string): string {
    return `lineupDrafts.${userId}`;
}

export function getLineupDraftState(): LineupDraftState {
    return state;
}

export function useLineupDraftState(): LineupDraftState {
    return useSyncExternalStore(subscribeToDrafts, getLineupDraftState);
}

export function useUnsentLineupCount(): number {
    return Object.keys(useLineupDraftState().drafts).length;
}

/** Loads a user's drafts. The returned function unloads them; they stay on the device for that user's next sign-in. */
export function loadLineupDrafts(userId: string): () => void {
    let isCurrent = true;
    AsyncStorage.getItem(getStorageKey(userId))
        .then((json) => ({ userId, drafts: JSON.parse(json ?? '{}') as LineupDraftState['drafts'], hasStorageError: false }))
        .catch(() => ({ userId, drafts: {}, hasStorageError: true }))
        .then((loadedState) => isCurrent && setState(loadedState));
    return () => {
        isCurrent = false;
        setState(UNLOADED_STATE);
    };
}

/** Updates the screen at once and then the device's storage. Null removes the draft. */
export function setLineupDraft(eventId: string, draft: LineupDraft | null): void {
    if (state.userId === null) return;
    const otherDrafts = Object.fromEntries(Object.entries(state.drafts).filter(([otherId]) => otherId !== eventId));
    const drafts = draft ? { ...otherDrafts, [eventId]: draft } : otherDrafts;
    setState({ ...state, drafts, hasStorageError: false });
    AsyncStorage.setItem(getStorageKey(state.userId), JSON.stringify(drafts)).catch(() =>
        setState({ ...state, hasStorageError: true })
    );
}
