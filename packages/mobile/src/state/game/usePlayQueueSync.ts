export function usePlayQueueSync(): void {}
