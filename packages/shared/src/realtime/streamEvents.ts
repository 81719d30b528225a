export type StreamServerEvents = Record<never, never>;
