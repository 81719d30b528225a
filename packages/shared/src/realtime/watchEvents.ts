export type WatchServerEvents = Record<never, never>;
