export type GameServerEvents = Record<never, never>;
export type GameClientEvents = Record<never, never>;
