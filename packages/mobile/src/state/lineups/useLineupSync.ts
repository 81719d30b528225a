export function useLineupSync(): void {}
