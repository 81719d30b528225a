export function useUploadQueueSync(): void {}
