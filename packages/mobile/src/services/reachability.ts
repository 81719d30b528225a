import { useSyncExternalStore } from 'react';

const listeners = new Set<() => void>();
let isServerReachable = true;

/** Reachability follows real requests, because one bar of signal counts as "connected" to the phone. */
export function setServerReachable(isReachable: boolean): void {
    if (isReachable === isServerReachable) return;
    isServerReachable = isReachable;
    listeners.forEach((listener) => listener());
}

function subscribeToReachability(listener: () => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
}

export function useIsServerReachable(): boolean {
    return useSyncExternalStore(subscribeToReachability, () => isServerReachable);
}
